import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { PageHeader } from '@/components/ui/Page';
import { useWidth, useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { Selection } from '@/domain/lists/list';
import { sortNameOf } from '@/domain/lists/select';
import { capitalised } from '@/domain/wording/typography';
import { useIsms } from '@/hooks/useIsms';

import { type Register, type RegisterKind, useFrame } from '../register';

interface Props<K extends RegisterKind> {
  register: Register<K>;
  selection: Selection<K>;
  shownCount: number;
  creation: ButtonProps | undefined;
  onSort: (name: string) => void;
}

/** After a longer count, the order would take a second line beside the buttons. */
const shortCount = 13;

export function ListHeader<K extends RegisterKind>({
  register,
  selection,
  shownCount,
  creation,
  onSort,
}: Props<K>) {
  const { list, ListActions, ListMenu } = register;
  const kind: RegisterKind = list.kind;
  const { t } = useWording();
  const { listMenus } = useFrame();
  // Beside the drawer's button, a long title needs the room that "New" and the order would take.
  const isNarrow = useWidth() === 'tablet';
  const total = useIsms().records.all(kind).length;
  const activeSort = list.sorts[sortNameOf(selection)];
  const count =
    shownCount === total
      ? t(`${kind}.count`, { count: total })
      : t('list.filtered', { shown: shownCount, total });
  const namesOrder = shownCount > 1 && !isNarrow && (!creation || count.length <= shortCount);

  return (
    <PageHeader
      inListPane={isNarrow || !register.wide}
      title={t(register.title ?? `${kind}.many`)}
      subtitle={present([count, namesOrder && activeSort && t(activeSort.label)]).join(' · ')}
      actions={
        <>
          <Menu
            label={t('list.actions')}
            trigger={(open) => (
              <IconButton icon="ellipsis-horizontal" label={t('list.actions')} onPress={open} />
            )}
          >
            {ListMenu && <ListMenu selection={selection} />}
            {listMenus.map((Items, index) => (
              <Items key={index} selection={selection} />
            ))}
            <MenuHeading label={t('list.sortBy')} />
            {Object.entries(list.sorts).map(([name, sort]) => (
              <MenuItem
                key={name}
                role="radio"
                label={capitalised(t(sort.label))}
                checked={sort === activeSort}
                onPress={() => onSort(name)}
              />
            ))}
          </Menu>
          {ListActions && <ListActions selection={selection} />}
          {creation && total > 0 && (
            <Button
              {...creation}
              variant="primary"
              icon="add"
              label={isNarrow ? '' : t('common.new')}
              name={creation.label}
            />
          )}
        </>
      }
    />
  );
}
