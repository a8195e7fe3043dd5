import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/context/appearance';
import { lateControlLinks } from '@/domain/starter/controlLinks';

import type { Starter } from './useStarter';

export function LateControlLinks({ starter }: { starter: Starter }) {
  const { t } = useWording();
  const count = lateControlLinks(starter.offers).length;
  if (count === 0) return null;
  return (
    <Notice
      text={t('starter.controls.missing', { count })}
      action={
        <Button
          variant="link"
          label={t('starter.controls.link')}
          onPress={() => starter.write(lateControlLinks, t('starter.controls.linked'))}
        />
      }
    />
  );
}
