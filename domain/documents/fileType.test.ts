import { expect, test } from 'vitest';

import { fileTypeOf } from './fileType';

const typeOf = (text: string) => fileTypeOf(Uint8Array.from(text, (letter) => letter.charCodeAt(0)));

test.each([
  ['%PDF-1.7\n', 'application/pdf'],
  ['\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['\xff\xd8\xff\xe0\0\x10JFIF', 'image/jpeg'],
  ['GIF89a', 'image/gif'],
  ['RIFF\n\x01\0\0WEBPVP8 ', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x1cftypavif', 'image/avif'],
  ['II*\0\x08', 'image/tiff'],
  ['BM6\x10\0\0\0\0\0\0', 'image/bmp'],
])('%j begins a file of type %s', (beginning, mime) => {
  expect(typeOf(beginning)).toBe(mime);
});

test.each([
  '',
  '<svg xmlns="http://www.w3.org/2000/svg"/>',
  '<html>%PDF-1.7</html>',
  'PK\x03\x04',
  'RIFF\0\0\0\0WAVEfmt ',
  'BMW fleet;2027;12',
])('%j is neither a PDF nor an image', (beginning) => {
  expect(typeOf(beginning)).toBeUndefined();
});
