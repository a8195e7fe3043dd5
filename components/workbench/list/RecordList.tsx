import { type ComponentType, memo, type ReactElement, useCallback } from 'react';

import { VirtualList } from '@/components/ui/VirtualList';
import type { Kind, RecordOf } from '@/domain/records/types';

import type { ListProps, RecordProps, RegisterKind } from '../register';
import { DraftMark, RowButton } from './Row';
import { useListView } from './useListView';

/** A record, or what a module puts between records, such as a folder. */
type Line<K extends Kind> = RecordOf<K> | { id: string; heading: ReactElement };

export const idOf = ({ id }: { id: string }) => id;

const recordIdOf = (line: { id: string }) => ('heading' in line ? null : line.id);

interface RowProps<K extends Kind> extends RecordProps<K> {
  kind: K;
  Row: ComponentType<RecordProps<K>>;
  selected: boolean;
  onSelect: (id: string) => void;
}

function PressableRow<K extends Kind>({ kind, Row, record, selected, onSelect }: RowProps<K>) {
  return (
    <RowButton recordId={record.id} selected={selected} onPress={() => onSelect(record.id)}>
      <Row record={record} />
      <DraftMark kind={kind} id={record.id} />
    </RowButton>
  );
}

export const RecordRow = memo(PressableRow) as typeof PressableRow;

export function RecordList<K extends RegisterKind>({
  register,
  selection,
  shown,
  lines = shown,
  selectedId,
  onSelect,
}: ListProps<K> & { lines?: readonly Line<K>[] }) {
  const { list, Row, rowHeight } = register;
  const view = useListView(selection, selectedId, lines, recordIdOf, onSelect);

  const renderItem = useCallback(
    (line: Line<K>) =>
      'heading' in line ? (
        line.heading
      ) : (
        <RecordRow
          kind={list.kind}
          Row={Row}
          record={line}
          selected={line.id === selectedId}
          onSelect={onSelect}
        />
      ),
    [list.kind, Row, selectedId, onSelect],
  );
  return <VirtualList {...view} keyOf={idOf} renderItem={renderItem} rowHeight={rowHeight} />;
}
