import { useShowDialog } from '@/components/ui/DialogHost';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { filledBox } from '@/components/ui/Labelled';
import { ShortcutHint } from '@/components/ui/ShortcutHint';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWidth, useWording } from '@/context/appearance';

import { Palette } from './Palette';

/** Opens the palette by touch: a field where there is room for one, and otherwise an icon. */
export function SearchEverything({ compact }: { compact?: boolean }) {
  const label = useWording().t('palette.title');
  const showDialog = useShowDialog();
  const open = () => showDialog((close) => <Palette onClose={close} />);
  if (useWidth() === 'phone' || compact)
    return <IconButton icon="search-outline" label={label} onPress={open} />;
  return (
    <Tap
      aria-label={label}
      onPress={open}
      className={`${filledBox()} w-[340px] max-w-[45%] flex-row items-center gap-2 px-4`}
    >
      <Icon name="search-outline" color="faint" />
      <Text color="faint" className="flex-1">
        {label}
      </Text>
      <ShortcutHint shortcut="palette" />
    </Tap>
  );
}
