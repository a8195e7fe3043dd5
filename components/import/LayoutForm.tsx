import { useMemo } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { Select } from '@/components/ui/Select';
import { useWidth, useWording } from '@/context/appearance';
import { offeredTargets } from '@/domain/import/layout/frameworks';
import { headerDepth, headersAt, noHeader } from '@/domain/import/layout/headerRow';
import { type Layout, layoutOf, shownColumns, withColumn } from '@/domain/import/layout/layout';
import type { ImportRequest } from '@/domain/import/preview';
import { filledCells } from '@/domain/import/table';
import { excerpt } from '@/domain/import/words';
import { useIsms } from '@/hooks/useIsms';

export function LayoutForm({
  request,
  onChange,
}: {
  request: ImportRequest;
  onChange: (layout: Layout) => void;
}) {
  const { kind, source, layout } = request;
  const wording = useWording();
  const { t } = wording;
  const { records } = useIsms();
  const isPhone = useWidth() === 'phone';
  const columns = useMemo(() => shownColumns(layout, wording), [layout, wording]);
  const tables = source.tables.filter((table) => table.rows.length > 0);
  const headerRows = layout.table.rows.slice(0, headerDepth).map((row, index) => ({
    value: index,
    label: `${t('importing.line', { line: row.line })}: ${excerpt(filledCells(row).join(', '))}`,
  }));
  const targets = offeredTargets(kind, headersAt(layout.table, layout.headerRow), records).map((target) => ({
    value: target.name,
    label: target.label(wording),
  }));

  return (
    <>
      <Columns>
        {tables.length > 1 && (
          <Select
            label={t('importing.sheet')}
            options={tables.map((table) => ({ value: table, label: table.name }))}
            value={layout.table}
            onChange={(table) => onChange(layoutOf(kind, table, records))}
          />
        )}
        <Select
          label={t('importing.headerRow')}
          options={[{ value: noHeader, label: t('importing.noHeader') }, ...headerRows]}
          value={layout.headerRow}
          onChange={(headerRow) => onChange(layoutOf(kind, layout.table, records, headerRow))}
        />
      </Columns>
      <View className="border-t border-line" />
      <View className="-mx-2 flex-row flex-wrap gap-y-4">
        {columns.map(({ index, name, target, examples }) => (
          <View key={index} className={isPhone ? 'w-full px-2' : 'w-1/2 px-2'}>
            <Select
              label={name}
              note={excerpt(examples.join(' · '))}
              options={[{ value: null, label: t('importing.ignore') }, ...targets]}
              value={target}
              onChange={(chosen) => onChange(withColumn(kind, layout, index, chosen))}
            />
          </View>
        ))}
      </View>
    </>
  );
}
