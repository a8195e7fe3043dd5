import { registerSheet } from '@/domain/export/registerSheet';
import type { Selection } from '@/domain/lists/list';
import type { Isms } from '@/domain/records/Records';
import type { Wording } from '@/domain/wording/wording';
import type { OutgoingFile } from '@/lib/files/Files';
import { inSlices } from '@/lib/pause';

import { writeXlsx } from './background';
import { writeCsv } from './csv';
import { type SpreadsheetFormat, spreadsheetMimes } from './formats';

export async function registerFile(
  selection: Selection,
  format: SpreadsheetFormat,
  isms: Isms,
  wording: Wording,
) {
  const sheet = await inSlices(registerSheet(selection, isms, wording));
  const { language } = wording;
  const bytes = await (format === 'csv' ? inSlices(writeCsv(sheet, language)) : writeXlsx([sheet], language));
  return {
    name: `${sheet.name} ${isms.today}.${format}`,
    mime: spreadsheetMimes[format],
    parts: [bytes] as const,
  } satisfies OutgoingFile;
}
