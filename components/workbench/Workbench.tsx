import { clsx } from 'clsx';
import { useCallback } from 'react';
import { View } from 'react-native';

import { useTextScale, useWidth } from '@/context/appearance';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

import { DetailPane } from './detail/DetailPane';
import { ListPane } from './list/ListPane';
import type { Register, RegisterKind } from './register';

/** The split view of every register: the list on the left and the detail on the right, or one at a time on a phone. */
export function Workbench<K extends RegisterKind>({ register }: { register: Register<K> }) {
  const [{ id }, setParams] = useParams();
  const width = useWidth();
  const textScale = useTextScale();
  const select = useCallback((selected: string | undefined) => setParams({ id: selected }), [setParams]);

  const isPhone = width === 'phone';
  const isEmpty = useIsms().records.all(register.list.kind).length === 0;
  // A table, and the prompt for a first record, keep the whole width until a record is opened.
  const showsDetail = id !== undefined || !(isPhone || isEmpty || register.wide);
  const listLeads = !showsDetail || (register.wide && width === 'desk');

  return (
    <View className="flex-1 flex-row bg-canvas">
      <View
        className={clsx(
          'border-line bg-surface dark:bg-canvas',
          listLeads ? 'flex-1' : 'w-[45%]',
          showsDetail && (isPhone ? 'hidden' : 'border-r'),
        )}
        style={!listLeads && { maxWidth: 372 * textScale }}
      >
        <ListPane register={register} selectedId={id} onSelect={select} />
      </View>
      {showsDetail && (
        <View className={listLeads ? 'w-[40%]' : 'flex-1'} style={listLeads && { minWidth: 400 * textScale }}>
          <DetailPane register={register} id={id} onSelect={select} />
        </View>
      )}
    </View>
  );
}
