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

/** "old → new", from shortly before the first difference. */
function contrast(old: string, value: string): string {
  let same = 0;
  while (same < old.length && old[same] === value[same]) same += 1;
  const start = same > 30 ? old.lastIndexOf(' ', same - 15) + 1 : 0;
  return [old, value]
    .map((text) => (start > 0 ? '… ' : '') + (excerpt(text.slice(start)) || '–'))
    .join(' → ');
}

function changeInWords(change: Change, wording: Wording, records: Records): string {
  const { kind, after } = change;
  const before = change.before?.deleted ? undefined : change.before;
  return changedFields({ kind, before, after })
    .filter(
      ({ name, internal }) =>
        !internal && (before || !['ref', titleFieldOf(kind), 'catalogue', 'externalId'].includes(name)),
    )
    .map((field) => {
      const inWords = (record: object) =>
        valueInWords(field, valueAt(record, field.name), wording, records).replaceAll(
          '\n',
          field.type === 'text' ? ' ' : ', ',
        );
      const old = before && inWords(before);
      return `${wording.field(kind, field.name)}: ${old ? contrast(old, inWords(after)) : excerpt(inWords(after))}`;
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

interface Shared {
  records: Records;
  /** An OSCAL file has no lines to point at. */
  withLines: boolean;
}

function Row({ row, records, withLines }: Shared & { row: PreviewRow }) {
  const { line, label, outcome, remarks, change } = row;
  const wording = useWording();
  const { t } = wording;
  const details = change
    ? changeInWords(change, wording, records)
    : outcome === 'changed' && t('importing.gainsLinks');
  return (
    <View className="flex-row flex-wrap gap-x-3 py-2.5">
      {withLines && (
        <Text variant="caption" className="min-w-16 pt-0.5">
          {t('importing.line', { line })}
        </Text>
      )}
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
  first,
  ...shared
}: Shared & { rows: readonly PreviewRow[]; first?: number }) {
  return (
    <ShortList
      first={first}
      items={rows}
      keyOf={(row) => String(row.line)}
      renderItem={(row) => <Row row={row} {...shared} />}
    />
  );
}
