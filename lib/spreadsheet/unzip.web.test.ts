import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { unzip } from './unzip.web';

test.each(['', '\r\n'])('a browser unpacks an archive that is followed by %j', async (trailer) => {
  const files = { 'sheet.xml': strToU8('<row/>') };
  const bytes = new Uint8Array([...zipSync(files, { level: 0 }), ...strToU8(trailer)]);
  expect(await unzip(bytes, () => true)).toEqual(files);
});
