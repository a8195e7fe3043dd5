import { present } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

import { beforeItBecameADate, isRefLike, splitLabel } from '../identifiers';
import { Directory } from '../links/Directory';
import { type Table, textAt } from '../table';
import { hasField, shownTargetsOf, type Target, titleFieldOf } from '../targets';
import { recogniserOf } from '../values/readers';
import { goalWords, numberWords } from '../vocabulary/headers';
import { isYesOrNo, saysNothing } from '../vocabulary/values';
import { isOneOf, shareOf, wordsOf } from '../words';
import { type Header, headersAt, matchColumn, noHeader } from './headerRow';

interface Column extends Header {
  /** Some of its values. */
  sample: string[];
}

const sampleRows = 300;
const isNumber = (text: string) => /^\d+$/.test(text);
const isNumberWord = isOneOf(numberWords);
const isGoalWord = isOneOf(goalWords);
const distinctness = ({ sample }: Column) => new Set(sample).size / sample.length;
const holdsLabels = (column: Column) =>
  shareOf(column.sample, splitLabel) > 0.7 && distinctness(column) > 0.9;

/** How well the values suit the target, from 0 to 1. Any text suits a text field by half. */
function fitOf(kind: Kind, target: Target, column: Column, records: Records): number {
  const { sample } = column;
  if (sample.length === 0) return 1;
  const recognises = recogniserOf(target.field, records);
  if (recognises) return shareOf(sample, recognises);
  if (target.name === 'ref') {
    const isCode = (text: string) => /\d/.test(text.slice(0, 12)) || !/\p{Ll}{3}/u.test(text);
    return distinctness(column) * shareOf(sample, isCode);
  }
  const isTitle = target.name === titleFieldOf(kind);
  const holdsAmounts = sample.every(isNumber) && !wordsOf(column.text).some(isNumberWord);
  if (holdsAmounts && (isTitle || 'targets' in target.field)) return 0;
  return isTitle ? Math.min(0.5, distinctness(column) * 0.7) : 0.5;
}

function scoreByHeader(kind: Kind, target: Target, column: Column, records: Records): number {
  const match = matchColumn(kind, target, column);
  if (!match) return 0;
  const fit = fitOf(kind, target, column, records);
  const isTyped = recogniserOf(target.field, records) !== undefined;
  const isProse = shareOf(column.sample, (text) => text.length > 30) > 0.5;
  const holds = {
    whole: fit > 0 || (isTyped ? !isProse : match.score === 1 || isNumberWord(column.text)),
    head: (isTyped ? fit > 0 : fit >= 0.5) && column.sample.length > 0,
    part: fit >= 0.5 && column.sample.length > 0 && isTyped,
  };
  // A record's own fields come first: in a German SoA, "Maßnahme" is the control's title.
  const score = target.backlink ? match.score * 0.9 : match.score;
  return holds[match.extent] ? score + (column.sample.length > 0 ? fit - 0.5 : 0) / 5 : 0;
}

function suitsByValues(kind: Kind, target: Target, column: Column, index: number, records: Records): boolean {
  const { name, field } = target;
  const { sample, text: header } = column;
  if (name === 'ref') {
    // Further right, a column such as "CVE" or "Ticket" holds the numbers of other things.
    const mayLead = index === 0 || kind === 'controls';
    const isIdentifier = (text: string) => isRefLike(text) && !beforeItBecameADate(text, '');
    return mayLead && shareOf(sample, isIdentifier) > 0.6 && distinctness(column) > 0.6;
  }
  if (name === 'refAndTitle') return holdsLabels(column);
  if (name === titleFieldOf(kind))
    return distinctness(column) > 0.6 && shareOf(sample, (text) => /\p{L}/u.test(text)) > 0.8;
  if (field.type === 'choice') return !sample.every(isYesOrNo) && fitOf(kind, target, column, records) > 0.8;
  // A header that is not understood still says that these dates, numbers or people are some other ones.
  if (header) return false;
  if (field.type === 'date' || field.type === 'rating') return fitOf(kind, target, column, records) > 0.8;
  if (!('targets' in field) || field.targets === 'any' || sample.every(isNumber)) return false;
  return field.targets.some((linked) => {
    const directory = new Directory(linked, records.all(linked));
    return shareOf(sample, (text) => directory.find(text).length > 0) > 0.5;
  });
}

/** Two columns for one field: "Asset ID" with "Asset name", or an impact for each of C, I and A. */
function belongTogether({ name, field }: Target, pair: readonly (Column | undefined)[]): boolean {
  const [one = [], other = []] = pair.map((column) => wordsOf(`${column?.group} ${column?.text}`));
  if (field.type === 'link')
    return !field.targets.includes('users') && one.some(isNumberWord) !== other.some(isNumberWord);
  const withoutGoal = (words: string[]) => words.filter((word) => !isGoalWord(word)).join();
  return /impact$/i.test(name) && one.join() !== other.join() && withoutGoal(one) === withoutGoal(other);
}

function columnsOf(table: Table, headerRow: number): Column[] {
  const rows = table.rows.slice(headerRow + 1, headerRow + 1 + sampleRows);
  return headersAt(table, headerRow).map(({ text, group }, index, headers) => ({
    text,
    // A rating that is asked for a second time is the one after treatment.
    group: headers.slice(0, index).some((earlier) => earlier.text === text && earlier.group === group)
      ? 'residual'
      : group,
    sample: present(rows.map((row) => textAt(row, index))).filter(
      (value) => value !== text && !saysNothing(value),
    ),
  }));
}

/** The name of each column's target: by its header where that is understood, and else by its values. */
export function proposeColumns(
  kind: Kind,
  table: Table,
  headerRow: number,
  records: Records,
): (string | null)[] {
  const columns = columnsOf(table, headerRow);
  const targets = shownTargetsOf(kind, records);
  const chosen: (string | null)[] = columns.map(() => null);
  const title = titleFieldOf(kind);
  const lacks = (...names: string[]) => !names.some((name) => chosen.includes(name));

  const pairs = (headerRow === noHeader ? [] : columns).flatMap((column, index) =>
    targets.map((target) => ({ index, target, score: scoreByHeader(kind, target, column, records) })),
  );
  for (const { index, target, score } of pairs.sort((one, other) => other.score - one.score)) {
    if (score <= 0 || chosen[index]) continue;
    const holder = columns[chosen.indexOf(target.name)];
    if (!holder || belongTogether(target, [holder, columns[index]])) chosen[index] = target.name;
  }

  const takeByValues = (name: string) => {
    const target = targets.find((each) => each.name === name);
    const index = columns.findIndex(
      (column, at) =>
        target && !chosen[at] && column.sample.length > 0 && suitsByValues(kind, target, column, at, records),
    );
    if (index >= 0) chosen[index] = name;
  };
  const naming = chosen.indexOf(lacks('ref') ? title : 'ref');
  if (hasField(kind, 'ref') && columns[naming] && holdsLabels(columns[naming]))
    chosen[naming] = 'refAndTitle';
  if (lacks('ref', 'refAndTitle')) takeByValues('ref');
  if (lacks('ref', 'refAndTitle', title)) takeByValues('refAndTitle');
  if (lacks(title, 'refAndTitle', 'description', 'threatId')) takeByValues(title);
  for (const { name } of targets)
    if (lacks(name) && !['ref', 'refAndTitle', title].includes(name)) takeByValues(name);

  return chosen;
}
