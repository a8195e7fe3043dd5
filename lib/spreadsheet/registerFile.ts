import { registerSheet } from '@/domain/export/registerSheet';
import type { Selection } from '@/domain/lists/list';
import type { Isms } from '@/domain/records/Records';
import type { Wording } from '@/domain/wording/wording';
import type { OutgoingFile } from '@/lib/files/Files';

import { csvMime, writeCsv } from './csv';
import { writeXlsx, xlsxMime } from './writeXlsx';

export type SpreadsheetFormat = 'xlsx' | 'csv';

export async function registerFile(
  selection: Selection,
  format: SpreadsheetFormat,
  isms: Isms,
  wording: Wording,
) {
  const sheet = registerSheet(selection, isms, wording);
  const { language } = wording;
  const [mime, bytes] =
    format === 'csv' ? [csvMime, writeCsv(sheet, language)] : [xlsxMime, await writeXlsx([sheet], language)];
  return {
    name: `${sheet.name} ${isms.today}.${format}`,
    mime,
    parts: [bytes] as const,
  } satisfies OutgoingFile;
}
