/** How each type begins, with a character for each byte. SVG is left out, since it can carry a script. */
const signatures: readonly (readonly [mime: string, beginning: RegExp])[] = [
  // Some scanners and mail gateways put a byte order mark or blank lines before a PDF's header.
  ['application/pdf', /^(?:\xef\xbb\xbf)?\s*%PDF-/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/avif', /^[^]{4}ftypavi[fs]/],
  ['image/heic', /^[^]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/],
  ['image/tiff', /^(?:II\*\0|MM\0\*)/],
  ['image/bmp', /^BM[^]{4}\0{4}/],
];

/** The media type of a PDF or an image, judged by content and never by name. Undefined for anything else. */
export function fileTypeOf(bytes: Uint8Array): string | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, 32));
  return signatures.find(([, beginning]) => beginning.test(head))?.[0];
}
