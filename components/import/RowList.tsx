import { View } from 'react-native';

import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { PreviewRow } from '@/domain/import/preview';
import { titleFieldOf } from '@/domain/import/targets';
import { excerpt } from '@/domain/import/words';
import type { Records } from '@/domain/records/Records';
import { valueAt } from '@/domain/records/types';
import { valueInWords } from '@/domain/wording/values';
import type { Wording } from '@/domain/wording/wording';
import { changedFields } from '@/domain/writing/changedFields';
import type { Change } from '@/domain/writing/edit';

function changeInWords(change: Change, wording: Wording, records: Records): string {
  const { kind, after } = change;
  const before = change.before?.deleted ? undefined : change.before;
  return changedFields({ kind, before, after })
    .filter(
      ({ name, internal }) =>
        !internal && (before || !['ref', titleFieldOf(kind), 'catalogue', 'externalId'].includes(name)),
    )
    .map((field) => {
      const [old, value] = [before, after].map(
        (record) => record && excerpt(valueInWords(field, valueAt(record, field.name), wording, records)),
      );
      return `${wording.field(kind, field.name)}: ${old && old !== value ? `${old} → ` : ''}${value || '–'}`;
    })
    .join(' · ');
}

const remarkColors = {
  new: 'warning',
  changed: 'warning',
  unchanged: 'warning',
  skipped: 'faint',
  refused: 'danger',
} as const;

function Row({
  row: { line, label, outcome, remarks, change },
  records,
}: {
  row: PreviewRow;
  records: Records;
}) {
  const wording = useWording();
  const { t } = wording;
  const details = change
    ? changeInWords(change, wording, records)
    : outcome === 'changed' && t('importing.gainsLinks');
  return (
    <View className="flex-row flex-wrap gap-x-3 py-2.5">
      <Text variant="caption" className="min-w-16 pt-0.5">
        {t('importing.line', { line })}
      </Text>
      <View className="shrink grow basis-72 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {change ? wording.label(change.kind, change.after, records) : label}
        </Text>
        {remarks.length > 0 && (
          <Text variant="caption" color={remarkColors[outcome]}>
            {remarks.join(' ')}
          </Text>
        )}
        {details ? <Text variant="caption">{details}</Text> : null}
      </View>
    </View>
  );
}

export function RowList({
  rows,
  records,
  first,
}: {
  rows: readonly PreviewRow[];
  records: Records;
  first?: number;
}) {
  return (
    <ShortList
      first={first}
      items={rows}
      keyOf={(row) => String(row.line)}
      renderItem={(row) => <Row row={row} records={records} />}
    />
  );
}
