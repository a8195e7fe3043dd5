import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/universal-single-thread';

import { importLimits, maxLines } from '@/domain/import/table';
import { importInto, sourceOf } from '@/test/support/importing';

import { readSource } from './readSource';
import { writeXlsx } from './writeXlsx';

const controlsIn = async (bytes: Uint8Array) => importInto('controls', await sourceOf(bytes)).records;

describe('text', () => {
  test('with a byte order mark, CRLF and quotes keeps its commas', async () => {
    const bytes = Buffer.from('\ufeff"Ref";"Title";"Note"\r\n"A.5.1";"Policy, general";\r\n');
    expect(await controlsIn(bytes)).toMatchObject([{ ref: 'A.5.1', title: 'Policy, general' }]);
  });

  test.each([
    ['latin1', ''],
    ['utf8', ''],
    ['utf16le', '\ufeff'],
  ] as const)('reads the same in %s', async (encoding, mark) => {
    const bytes = Buffer.from(`${mark}Ref;Title\r\nA.7.2;Zutrittsprüfung §8\r\n`, encoding);
    expect(await controlsIn(bytes)).toMatchObject([{ title: 'Zutrittsprüfung §8' }]);
  });

  test.each([
    ['latin1', 'K\xf6ln \x80'],
    ['utf8', 'Köln €'],
  ] as const)('in %s keeps an umlaut that follows a megabyte of English', async (encoding, last) => {
    const text = `${'The loss of the data in the office and the effect of it on the staff\n'.repeat(15_000)}${last}`;
    const { tables } = await sourceOf(Buffer.from(text, encoding));
    expect(tables[0]?.rows.at(-1)?.cells).toEqual(['Köln €']);
  });

  test.each([
    'ID,Title\nX-1,"Größe, grob"\nX-2,Two\n',
    'ID\tTitle\rX-1\tGröße, grob\rX-2\tTwo',
    'sep=|\nID|Title\nX-1|Größe, grob\nX-2|Two',
    'ID, Title\nX-1, "Größe, grob"\nX-2, Two',
    'Controls, as of May\n\nID;TITLE ;\r\n;;\nX-1; Gro\u0308ße,\u00a0grob\t;\n   \nX-2;Two;\n;;\n',
  ])('%j is the same table', async (text) => {
    expect(await controlsIn(Buffer.from(text))).toMatchObject([
      { ref: 'X-1', title: 'Größe, grob' },
      { ref: 'X-2', title: 'Two' },
    ]);
  });
});

describe('a workbook', () => {
  const workbook = async (sheets: Parameters<typeof writeWorkbook>[0]) =>
    sourceOf(new Uint8Array(await writeWorkbook(sheets).toArrayBuffer()));

  test('gives each register its own sheet, and a merged cell to each of its rows', async () => {
    const source = await workbook([
      {
        sheet: 'Deckblatt',
        data: [
          ['Titel', 'ISMS'],
          ['Verantwortlich', 'Anna Beck'],
        ],
      },
      {
        sheet: 'Risiken',
        data: [
          ['Asset', 'Risiko', 'Maßnahme'],
          [{ value: 'ERP', rowSpan: 2 }, 'Ausfall', 'Sichern'],
          [null, 'Diebstahl', null],
          [null, 'Streik', null],
        ],
      },
      {
        sheet: 'Maßnahmen',
        data: [
          ['Maßnahme', 'Termin'],
          ['Sichern', { value: new Date('2027-03-15'), format: 'dd.mm.yyyy' }],
        ],
      },
    ]);
    expect(importInto('risks', source).records).toMatchObject([
      { assetId: 'ERP' },
      { assetId: 'ERP' },
      { assetId: null },
    ]);
    expect(importInto('measures', source).records).toMatchObject([{ title: 'Sichern', due: '2027-03-15' }]);
  });

  test('gives numbers and percentages as they are shown', async () => {
    const source = await workbook([
      {
        data: [
          ['Objective', 'Target'],
          ['Uptime', { value: 0.995, format: '0.0%' }],
          ['Delay', 1.234],
        ],
      },
    ]);
    expect(importInto('objectives', source).records).toMatchObject([
      { target: 99.5, unit: '%' },
      { target: 1.234, unit: '' },
    ]);
  });

  const small = () => writeXlsx([{ name: 'Risks', header: ['Risk'], rows: [['Fire']] }], 'en');

  test.each([
    ['XFD2', 'tooManyColumns'],
    ['A1048576', 'tooManyRows'],
  ])('with a cell at %s is refused', async (address, cause) => {
    const files = unzipSync(await small());
    const path = 'xl/worksheets/sheet1.xml';
    files[path] = strToU8(strFromU8(files[path]!).replace('r="A2"', `r="${address}"`));
    await expect(sourceOf(zipSync(files))).rejects.toThrow(cause);
  });

  test('that would unpack to more than the limit is refused', async () => {
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }, { level: 0 }));
    const unpackedSizeOfFirstPart = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(2 ** 30, unpackedSizeOfFirstPart);
    await expect(sourceOf(bytes)).rejects.toThrow('tooLargeUnpacked');
  });

  test('with too many parts is refused', async () => {
    const parts = Array.from({ length: importLimits.parts + 1 }, (_, index) => [index, new Uint8Array()]);
    await expect(sourceOf(zipSync(Object.fromEntries(parts), { level: 0 }))).rejects.toThrow('tooManyParts');
  });

  test('that declares an entity loads nothing from outside', async () => {
    const files = unzipSync(await small());
    const [path, bytes] = Object.entries(files).find(([, each]) => strFromU8(each).includes('>Fire<'))!;
    const declaration = `<!DOCTYPE part [<!ENTITY outside SYSTEM "${import.meta.url}">]>`;
    files[path] = strToU8(strFromU8(bytes).replace('?>', `?>${declaration}`).replace('Fire', '&outside;'));
    expect((await sourceOf(zipSync(files))).tables[0]?.rows.at(-1)?.cells).toEqual(['&outside;']);
  });

  test('that is cut off is called damaged', async () => {
    await expect(sourceOf((await small()).slice(0, 500))).rejects.toThrow('damaged');
  });
});

test.each([
  ['%PDF-1.7\n', 'notATable'],
  ['<!DOCTYPE html><html></html>', 'notATable'],
  ['\x7fELF\x02\x01\x01\0\0\0\x03\x05 some program', 'notATable'],
  ['\xd0\xcf\x11\xe0\xa1\xb1', 'oldExcel'],
  ['{"catalog": {"groups": [', 'damaged'],
  ['ID;Title\nX-1;"Open\nX-2;Two', 'quotes'],
  ['', 'empty'],
])('%j is refused as %s', async (content, cause) => {
  await expect(controlsIn(Buffer.from(content, 'latin1'))).rejects.toThrow(`importing.errors.${cause}`);
});

test('a file past the limits is refused, a large one without being read', async () => {
  const size = importLimits.megabytes * 2 ** 20 + 1;
  await expect(
    readSource({ name: 'big.csv', size, read: () => Promise.reject(new Error('read')) }),
  ).rejects.toThrow('tooLarge');
  expect(() => importInto('threats', 'Fire\n'.repeat(maxLines + 1))).toThrow('tooManyRows');
});
