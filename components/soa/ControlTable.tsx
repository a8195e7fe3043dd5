import { clsx } from 'clsx';
import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { RecordList } from '@/components/workbench/list/RecordList';
import { RowText } from '@/components/workbench/list/Row';
import { TicksContext } from '@/components/workbench/list/ticks';
import type { ListProps, RecordProps } from '@/components/workbench/register';
import { useTextScale, useWidth, useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { cataloguesOf, lacksInclusionReason, lacksMeasure } from '@/domain/controls/control';
import { controlFlags } from '@/domain/controls/list';
import { answerOf } from '@/domain/wording/values';
import { useIsms } from '@/hooks/useIsms';

import { ControlStatus } from './ControlTags';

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

type Column = 'identifier' | 'title' | 'applicable' | 'justification' | 'status' | 'measures';

function Cells(cells: Record<Column, ReactNode>) {
  const textScale = useTextScale();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="w-[11%]" style={{ minWidth: 72 * textScale }}>
        {cells.identifier}
      </View>
      <View className="flex-[1.6] pr-1">{cells.title}</View>
      <View style={{ width: 86 * textScale }}>{cells.applicable}</View>
      {cells.justification && <View className="flex-[1.6] pr-2">{cells.justification}</View>}
      <View className="items-start" style={{ width: 130 * textScale }}>
        {cells.status}
      </View>
      <View className="items-start" style={{ width: 80 * textScale }}>
        {cells.measures}
      </View>
    </View>
  );
}

function TableRow({ record, isWide }: RecordProps<'controls'> & { isWide?: boolean }) {
  const { t, number } = useWording();
  const { records } = useIsms();
  const count = records.where('measures', 'controlIds', record.id).length;
  const answer = t(`answers.${answerOf(record.applicable)}`);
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
          <Text
            aria-label={`${t('controls.fields.applicable')}: ${answer}`}
            color={record.applicable === null ? 'accent' : 'ink'}
          >
            {answer}
          </Text>
        }
        justification={
          isWide && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {record.justification ||
                record.inclusionReasons.map((reason) => t(`controls.inclusionReasons.${reason}`)).join(', ')}
            </Text>
          )
        }
        status={record.applicable ? <ControlStatus record={record} /> : <Text>–</Text>}
        measures={
          lacksMeasure(record, records) ? (
            <Tag tone="danger" label={t('controls.table.none')} />
          ) : (
            <Text aria-label={t('measures.count', { count })}>{count > 0 ? number(count) : '–'}</Text>
          )
        }
      />
    </View>
  );
}

const WideTableRow = ({ record }: RecordProps<'controls'>) => <TableRow record={record} isWide />;

function TableHead({ isWide }: { isWide: boolean }) {
  const { t } = useWording();
  const head = (label: string) => <Text variant="caption">{label}</Text>;
  const hasTicks = useContext(TicksContext)?.ids !== undefined;
  return (
    <View className={clsx('border-b border-line bg-drawer', hasTicks && 'pl-[38px]')}>
      <Cells
        identifier={head(t('controls.fields.ref'))}
        title={head(t('fields.title'))}
        applicable={head(t('controls.fields.applicable'))}
        justification={isWide && head(t('fields.justification'))}
        status={head(t('controls.table.status'))}
        measures={head(t('measures.many'))}
      />
    </View>
  );
}

const layouts = {
  rows: {},
  table: { Row: TableRow, rowHeight: 57 },
  wide: { Row: WideTableRow, rowHeight: 57 },
};

function layoutFor(width: number): keyof typeof layouts {
  if (width < 620) return 'rows';
  return width < 960 ? 'table' : 'wide';
}

/** What fits until the pane has been measured, which mostly spares drawing the list twice. */
const likelyLayouts = { phone: 'rows', tablet: 'table', desk: 'wide' } as const;

/** A table with as many columns as its pane has room for, and the usual rows where that is too few. */
export function ControlTable({ register, ...list }: ListProps<'controls'>) {
  const textScale = useTextScale();
  const [layout, setLayout] = useState<keyof typeof layouts>(likelyLayouts[useWidth()]);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setLayout(layoutFor(nativeEvent.layout.width / textScale))}
    >
      {layout !== 'rows' && <TableHead isWide={layout === 'wide'} />}
      <RecordList key={String(layout === 'rows')} register={{ ...register, ...layouts[layout] }} {...list} />
    </View>
  );
}
