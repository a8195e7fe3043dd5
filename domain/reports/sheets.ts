import { present } from '@/domain/collections';
import type { Sheet } from '@/domain/export/sheet';

import { isPhrase, type Report } from './model';

/** A sheet for each of the report's tables. */
export function sheetsOf({ organisation, title, subject, about, blocks }: Report): Sheet[] {
  const titles = [
    present([organisation, title, subject]).join(' · '),
    about.map(([label, value]) => `${label}: ${value.replaceAll('\n', '; ')}`).join(' · '),
  ];
  return blocks
    .filter((block) => block.type === 'table')
    .map(({ name, columns, rows }) => ({
      name,
      titles,
      header: columns.map((column) => column.label),
      rows: rows.map((row) => row.map((cell) => (isPhrase(cell) ? (cell.value ?? cell.text) : cell))),
    }));
}
