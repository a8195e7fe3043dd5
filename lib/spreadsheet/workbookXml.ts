import { strFromU8, type Unzipped } from 'fflate';

import { maxLines, tooManyColumns, tooManyRows } from '@/domain/import/table';

import { type Share, shareOfSheet } from './shares';

/** Counted from zero. */
export type Place = readonly [row: number, column: number];

const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name} [^<>]*>`, 'g')) ?? [];

const attributeOf = (tag: string, name: string) => new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

function placeOf(address: string): Place {
  const [, letters = '', digits] = /([A-Z]*)(\d*)/.exec(address) ?? [];
  return [
    Number(digits) - 1,
    [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1,
  ];
}

/** The reader fills the whole rectangle up to the farthest cell, so one stray cell could use up the memory. */
function refuseFarCells(xml: string): void {
  for (const [tag, address = ''] of xml.matchAll(/\sr=["']([A-Z]{3,}\d+|[A-Z]*\d{6,})["'][^<>]*>(?:<\/)?/g)) {
    const [row, column] = placeOf(address);
    const isFilled = column >= 0 && !/\/>|<\//.test(tag);
    if (row >= (isFilled ? maxLines : 2 ** 20)) throw tooManyRows();
    if (isFilled && /^[A-Z]{3}/.test(address)) throw tooManyColumns();
  }
}

function percentStylesIn(xml: string): number[] {
  const custom = tagsIn(xml, 'numFmt').filter((tag) =>
    attributeOf(tag, 'formatCode')
      .replace(/&quot;.*?&quot;|\\./g, '')
      .includes('%'),
  );
  const formats = new Set(['9', '10', ...custom.map((tag) => attributeOf(tag, 'numFmtId'))]);
  return tagsIn(xml.split('cellXfs')[1] ?? '', 'xf').flatMap((tag, index) =>
    formats.has(attributeOf(tag, 'numFmtId')) ? index : [],
  );
}

/** What a person sees in each sheet and read-excel-file does not report: merged cells and percentages. */
export function sheetLooks(files: Unzipped, share: Share) {
  const textOf = (path: string) => (files[path] ? strFromU8(files[path]) : '');
  const relations = tagsIn(textOf('xl/_rels/workbook.xml.rels'), 'Relationship');
  const percentStyles = percentStylesIn(textOf('xl/styles.xml')).join('|');
  const percentCell = new RegExp(`<(?:\\w+:)?c [^<>]*\\bs="(?:${percentStyles})"[^<>]*>`, 'g');

  return tagsIn(textOf('xl/workbook.xml'), 'sheet').map((sheet) => {
    const relation = relations.find((tag) => attributeOf(tag, 'Id') === attributeOf(sheet, 'id')) ?? '';
    const path = `xl/${attributeOf(relation, 'Target').replace(/^\/xl\//, '')}`;
    const xml = shareOfSheet(textOf(path), share);
    refuseFarCells(xml);
    return {
      path,
      xml,
      merged: tagsIn(xml.slice(xml.lastIndexOf('sheetData')), 'mergeCell').map((tag) =>
        attributeOf(tag, 'ref').split(':').map(placeOf),
      ),
      percentages: ((percentStyles && xml.match(percentCell)) || []).map((tag) =>
        placeOf(attributeOf(tag, 'r')),
      ),
    };
  });
}
