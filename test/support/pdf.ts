import { readFileSync } from 'node:fs';

import { extractText } from 'unpdf';

const font = (path: string) => readFileSync(`node_modules/@expo-google-fonts/${path}.ttf`);

export const reportFonts = () => ({
  display: font('dm-sans/700Bold/DMSans_700Bold'),
  regular: font('source-sans-3/400Regular/SourceSans3_400Regular'),
  strong: font('source-sans-3/600SemiBold/SourceSans3_600SemiBold'),
  spare: readFileSync('node_modules/dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
});

/** The text of each page as a PDF viewer reads it, on one line. */
export async function pagesOf(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
