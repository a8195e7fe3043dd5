import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';

import { useEditor } from './editor';

/** Rarely used fields. They unfold by themselves when the form has an error, which might be theirs. */
export function More({ children }: { children: ReactNode }) {
  const { t } = useWording();
  const { errors } = useFormState({ control: useEditor().control });
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && Object.keys(errors).length > 0) setOpen(true);

  return (
    <>
      <Tap
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-1 self-start rounded-xl px-1"
      >
        <Text variant="label" color="accent">
          {t('common.more')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
      </Tap>
      {isOpen && children}
    </>
  );
}
