import type { Source } from '@/domain/import/table';

/** One of several readers that take the same workbook side by side. */
export type Share = readonly [index: number, of: number];

export const whole: Share = [0, 1];

export const isZip = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

/** A sheet's XML with only that reader's rows. A merged cell may span two shares, so the first reader takes such a sheet. */
export function shareOfSheet(xml: string, [index, of]: Share): string {
  const start = xml.indexOf('<row ');
  const end = xml.lastIndexOf('</sheetData>');
  if (start < 0 || end < start || xml.includes('mergeCell', end) || xml.includes('<!'))
    return index === 0 ? xml : '<worksheet><sheetData/></worksheet>';

  function boundary(share: number): number {
    const next = xml.indexOf('<row ', start + ((end - start) * share) / of);
    return next < 0 ? end : Math.min(next, end);
  }
  return xml.slice(0, start) + xml.slice(boundary(index), boundary(index + 1)) + xml.slice(end);
}

export const joined = (first: Source, next: Source): Source => ({
  ...first,
  tables: first.tables.map(({ name, rows }, at) => ({
    name,
    rows: rows.concat(next.tables[at]?.rows ?? []),
  })),
});
