import { useShowDialog } from '@/components/ui/DialogHost';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { ShortList } from '@/components/ui/ShortList';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { countOf, type Figure, figures } from '@/domain/dashboard/figures';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

function FigureLine({ figure }: { figure: Figure }) {
  const { t, number } = useWording();
  const open = useOpen();
  const count = countOf(figure, useIsms());
  const label = t(`dashboard.figures.${figure}`);
  return (
    <Tap
      role="link"
      aria-label={`${label}: ${number(count)}`}
      onPress={() => open.list(figures[figure])}
      className="flex-row items-center gap-3 rounded-lg py-2.5"
    >
      <IconTile name={routes[figures[figure].list.kind].icon} tone={count > 0 ? 'accent' : 'neutral'} />
      <Text className="flex-1">{label}</Text>
      <Text variant="heading" color={count > 0 ? 'ink' : 'faint'}>
        {number(count)}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}

/** Opens what a sum counts: the list itself if all of it lies in one, and otherwise a line for each. */
export function useOpenSum() {
  const isms = useIsms();
  const open = useOpen();
  const showDialog = useShowDialog();
  return (title: string, parts: readonly Figure[]) => {
    const [first, second] = parts.filter((part) => countOf(part, isms) > 0);
    if (first && !second) return open.list(figures[first]);
    showDialog((close) => (
      <Sheet title={title} size="small" light onClose={close}>
        <ShortList items={parts} keyOf={(part) => part} renderItem={(part) => <FigureLine figure={part} />} />
      </Sheet>
    ));
  };
}
