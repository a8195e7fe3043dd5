import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/universal-single-thread';

import { readBytes } from './readBytes';
import { joined } from './shares';

const rowAt = (at: number) =>
  at % 7 === 3
    ? []
    : [
        { value: `R-${at} <row > Größe` },
        { value: at / 100, format: '0%' },
        { value: new Date(Date.UTC(2027, 0, at + 1)), format: 'dd.mm.yyyy' },
      ];

const sheets = [
  { sheet: 'Long', data: Array.from({ length: 40 }, (_, at) => rowAt(at)) },
  { sheet: 'One row', data: [rowAt(0)] },
  { sheet: 'Empty', data: [] },
  {
    sheet: 'Merged',
    data: [
      [{ value: 'Site', rowSpan: 3 }, 'a'],
      [null, 'b'],
      [null, 'c'],
    ],
  },
];

test.each([2, 3])('%i readers together read what one does', async (length) => {
  const bytes = new Uint8Array(await writeWorkbook(sheets).toArrayBuffer());
  const shares = await Promise.all(
    Array.from({ length }, (_, index) => readBytes('Risks', bytes, [index, length])),
  );
  const alone = await readBytes('Risks', bytes);

  expect(alone.tables.map(({ rows }) => rows.length)).toEqual([34, 1, 0, 3]);
  expect(shares.reduce(joined)).toEqual(alone);
  for (const { tables } of shares) expect(tables[0].rows.length).toBeGreaterThan(30 / length);
});
