import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import DejaVuSans from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf';
import { Asset } from 'expo-asset';

import { drawReport } from './draw/drawReport';
import type { FontFiles } from './draw/Typeface';
import type { Pdf } from './Pdf';

export { checkLogo } from './logo';

async function download(font: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(font).uri);
  if (!response.ok) throw new Error(`${response.url}: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function downloadFonts(): Promise<FontFiles> {
  const [display, regular, strong, spare] = await Promise.all([
    download(DMSans_700Bold),
    download(SourceSans3_400Regular),
    download(SourceSans3_600SemiBold),
    download(DejaVuSans),
  ]);
  return { display, regular, strong, spare };
}

let fonts: FontFiles | undefined;

/** A browser cannot print HTML into a file, so the pages are drawn here. */
export const renderPdf: Pdf['render'] = async (report, logo) =>
  drawReport(report, (fonts ??= await downloadFonts()), logo);
