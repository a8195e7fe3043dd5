import {
  type ComponentType,
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';

import { VirtualList, type VirtualListRef } from '@/components/ui/VirtualList';
import { useWidth } from '@/context/appearance';
import type { Kind, RecordOf } from '@/domain/records/types';

import type { ListProps, RecordProps, RegisterKind } from '../register';
import { DraftMark, RowButton } from './Row';

/** A record, or what a module puts between records, such as a folder. */
type Line<K extends Kind> = RecordOf<K> | { id: string; heading: ReactElement };

export const idOf = ({ id }: { id: string }) => id;

interface RowProps<K extends Kind> extends RecordProps<K> {
  kind: K;
  Row: ComponentType<RecordProps<K>>;
  selected: boolean;
  onSelect: (id: string) => void;
}

function RecordRow<K extends Kind>({ kind, Row, record, selected, onSelect }: RowProps<K>) {
  return (
    <RowButton selected={selected} onPress={() => onSelect(record.id)}>
      <Row record={record} />
      <DraftMark kind={kind} id={record.id} />
    </RowButton>
  );
}

const MemoisedRow = memo(RecordRow) as typeof RecordRow;

export function RecordList<K extends RegisterKind>({
  register,
  selection,
  shown,
  lines = shown,
  selectedId,
  onSelect,
}: ListProps<K> & { lines?: readonly Line<K>[] }) {
  const { list, Row, rowHeight } = register;
  const view = useRef<VirtualListRef>(null);
  const isPhone = useWidth() === 'phone';

  const revealSelected = useEffectEvent(() => {
    const index = selectedId ? lines.findIndex((line) => line.id === selectedId) : -1;
    if (index >= 0 && !isPhone) void view.current?.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => {
    if (view.current?.getState().scroll) void view.current.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);
  useEffect(() => revealSelected(), [selectedId]);

  const renderItem = useCallback(
    (line: Line<K>) =>
      'heading' in line ? (
        line.heading
      ) : (
        <MemoisedRow
          kind={list.kind}
          Row={Row}
          record={line}
          selected={line.id === selectedId}
          onSelect={onSelect}
        />
      ),
    [list.kind, Row, selectedId, onSelect],
  );
  return (
    <VirtualList
      ref={view}
      items={lines}
      keyOf={idOf}
      renderItem={renderItem}
      rowHeight={rowHeight}
      endSpace={isPhone ? 96 : 0}
    />
  );
}
