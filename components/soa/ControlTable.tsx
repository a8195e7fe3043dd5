import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { RecordList } from '@/components/workbench/list/RecordList';
import { RowText } from '@/components/workbench/list/Row';
import type { ListProps, RecordProps } from '@/components/workbench/register';
import { useWidth, useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { cataloguesOf, lacksInclusionReason, lacksMeasure } from '@/domain/controls/control';
import { controlFlags } from '@/domain/controls/list';
import { answerOf } from '@/domain/wording/values';
import { useIsms } from '@/hooks/useIsms';

import { ControlStatus } from './ControlTags';

const narrowestTable = 620;

export function ControlRow({ record }: RecordProps<'controls'>) {
  const { t, label } = useWording();
  const isms = useIsms();
  const count = isms.records.where('measures', 'controlIds', record.id).length;
  return (
    <RowText
      title={label('controls', record, isms.records)}
      caption={[record.catalogue, count > 0 && t('measures.count', { count })]}
    >
      <ControlStatus record={record} />
      {controlFlags(record, isms).map((flag) => (
        <Tag
          key={flag}
          tone={flag === 'noMeasure' ? 'danger' : 'warning'}
          label={t(`controls.flags.${flag}`)}
        />
      ))}
    </RowText>
  );
}

function Cells(cells: Record<'identifier' | 'title' | 'applicable' | 'status' | 'measures', ReactNode>) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="w-[11%] min-w-[72px]">{cells.identifier}</View>
      <View className="flex-1">{cells.title}</View>
      <View className="w-[78px]">{cells.applicable}</View>
      <View className="w-[130px] items-start">{cells.status}</View>
      <View className="w-20 items-start">{cells.measures}</View>
    </View>
  );
}

function TableRow({ record }: RecordProps<'controls'>) {
  const { t, number } = useWording();
  const { records } = useIsms();
  const count = records.where('measures', 'controlIds', record.id).length;
  const caption = present([
    cataloguesOf(records).length > 1 && record.catalogue,
    lacksInclusionReason(record) && t('controls.flags.noReason'),
  ]).join(' · ');
  return (
    <View className="min-h-14 justify-center">
      <Cells
        identifier={<Text variant="strong">{record.ref}</Text>}
        title={
          <>
            <Text color={record.title ? 'ink' : 'faint'} numberOfLines={2}>
              {record.title || t('controls.untitled')}
            </Text>
            {caption ? (
              <Text variant="caption" color={lacksInclusionReason(record) ? 'warning' : 'faint'}>
                {caption}
              </Text>
            ) : null}
          </>
        }
        applicable={
          <Text color={record.applicable === null ? 'accent' : 'ink'}>
            {t(`answers.${answerOf(record.applicable)}`)}
          </Text>
        }
        status={record.applicable ? <ControlStatus record={record} /> : <Text>–</Text>}
        measures={
          lacksMeasure(record, records) ? (
            <Tag tone="danger" label={t('controls.table.none')} />
          ) : (
            <Text>{count > 0 ? number(count) : '–'}</Text>
          )
        }
      />
    </View>
  );
}

function TableHead() {
  const { t } = useWording();
  const head = (label: string) => <Text variant="caption">{label}</Text>;
  return (
    <View className="border-b border-line bg-drawer">
      <Cells
        identifier={head(t('controls.fields.ref'))}
        title={head(t('fields.title'))}
        applicable={head(t('controls.fields.applicable'))}
        status={head(t('controls.table.status'))}
        measures={head(t('measures.many'))}
      />
    </View>
  );
}

/** A table where its pane has room for the columns, and the usual rows where not. */
export function ControlTable({ register, ...list }: ListProps<'controls'>) {
  const [isTable, setIsTable] = useState(useWidth() !== 'phone');
  const asTable = useMemo(() => ({ ...register, Row: TableRow, rowHeight: 57 }), [register]);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setIsTable(layout.width >= narrowestTable)}
    >
      {isTable && <TableHead />}
      <RecordList key={String(isTable)} register={isTable ? asTable : register} {...list} />
    </View>
  );
}
