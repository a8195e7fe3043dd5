import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { VirtualList } from '@/components/ui/VirtualList';
import { useListView } from '@/components/workbench/list/useListView';
import type { ListProps } from '@/components/workbench/register';
import { useTextScale } from '@/context/appearance';
import { markOn } from '@/domain/assets/drop';
import { type TreeRow, treeRows } from '@/domain/assets/tree';
import { toggled } from '@/domain/collections';
import { select, sortNameOf } from '@/domain/lists/select';
import { useIsms } from '@/hooks/useIsms';

import { holdScrolling } from './holdScrolling';
import { LiftedRow } from './LiftedRow';
import { TreeLine } from './TreeLine';
import { useTreeDrag } from './useTreeDrag';

const keyOf = (row: TreeRow) => row.key;
const assetIdOf = (row: TreeRow) => (row.type === 'unlinked' ? null : row.asset.id);
const noGroups: readonly string[] = [];

export function AssetTree({ register, selection, shown, selectedId, onSelect }: ListProps<'assets'>) {
  const isms = useIsms();
  // Every row is equally high, so the one under the pointer follows from a division.
  const rowHeight = Math.round(register.rowHeight * useTextScale());
  const sort = sortNameOf(selection);

  // Each search starts unfolded, so that it hides no match.
  const [folding, setFolding] = useState({ selection, groups: noGroups });
  if (folding.selection !== selection) setFolding({ selection, groups: noGroups });
  const fold = useCallback(
    (group: string) => setFolding((current) => ({ ...current, groups: toggled(current.groups, group) })),
    [],
  );

  const rows = useMemo(
    () =>
      treeRows(
        select({ list: register.list, filters: { sort } }, isms),
        shown,
        new Set(folding.groups),
        isms.records,
      ),
    [register, sort, shown, folding.groups, isms],
  );
  const view = useListView(selection, selectedId, rows, assetIdOf, onSelect);
  const { drag, lifted, drop } = useTreeDrag(view.ref, rows, rowHeight);

  const press = useCallback((id: string) => !drag.isHeld() && onSelect(id), [drag, onSelect]);
  const keepFinger = useCallback((frame: View | null) => holdScrolling(frame, drag.isHeld), [drag]);
  const renderItem = useCallback(
    (row: TreeRow) => (
      <TreeLine
        row={row}
        height={rowHeight}
        selected={assetIdOf(row) === selectedId}
        lifted={row.key === lifted?.key}
        mark={lifted && drop && markOn(row, lifted, drop)}
        onSelect={press}
        onFold={fold}
      />
    ),
    [rowHeight, selectedId, lifted, drop, press, fold],
  );

  return (
    <GestureDetector gesture={drag.gesture} touchAction="pan-y">
      <View
        ref={keepFinger}
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => drag.store.setState({ listHeight: nativeEvent.layout.height })}
      >
        <VirtualList {...view} keyOf={keyOf} renderItem={renderItem} rowHeight={rowHeight} />
        {lifted && <LiftedRow drag={drag} asset={lifted.asset} height={rowHeight} drop={drop} />}
      </View>
    </GestureDetector>
  );
}
