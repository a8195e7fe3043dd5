import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { reportHtml } from './html/reportHtml';
import { stampFooters } from './html/stampFooters';
import type { Pdf } from './Pdf';
import { margins, pageSize } from './theme';

export { checkLogo } from './logo';

export const renderPdf: Pdf['render'] = async (report, logo) => {
  // iOS takes the margins from here, and Android from the style sheet.
  const { uri } = await printToFileAsync({ html: reportHtml(report, logo), ...pageSize(report), margins });
  const printed = new File(uri);
  try {
    return await stampFooters(await printed.bytes(), report);
  } finally {
    printed.delete();
  }
};
