import { present } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

import { type Table, textAt } from '../table';
import { hasField, shownTargetsOf, type Target, titleFieldOf } from '../targets';
import { isGenericWord, isGoalWord, isNoteWord, isNumberWord } from '../vocabulary/headers';
import { isTotalWord, saysNothing } from '../vocabulary/values';
import { wordsOf } from '../words';
import { isNameOf, matchHeader, namesAnotherKind } from './headerNames';
import { type Header, headersAt, noHeader } from './headerRow';
import { beforeOrAfter } from './secondRating';
import { type Column, holdsLabels, scoreByHeader, suitsByValues } from './suitability';

const sampleRows = 300;

/** "Name" under the heading "Asset" is the asset's name, and not the risk's. */
const inFull = (kind: Kind, { text, group }: Header): Header | false =>
  isGenericWord(text) &&
  group !== '' &&
  namesAnotherKind(kind, group) && { text: `${group} ${text}`, group: '' };

const holdsNotes = ({ text }: Column) => wordsOf(text).some(isNoteWord);

function columnsOf(kind: Kind, table: Table, headerRow: number): Column[] {
  const rows = table.rows.slice(headerRow + 1, headerRow + 1 + sampleRows);
  return headersAt(table, headerRow).map((header, index, headers) => {
    const sample = present(rows.map((row) => textAt(row, index))).filter(
      (value) => value !== header.text && !saysNothing(value),
    );
    return {
      ...(inFull(kind, header) || beforeOrAfter(header, headers)),
      index,
      sample,
      fill: sample.length / rows.length,
    };
  });
}

/** Two columns for one field: "Asset ID" with "Asset name", reasons for and against, or impacts of several sorts. */
function belongTogether(kind: Kind, target: Target, pair: readonly [Column, Column]): boolean {
  const { name, field } = target;
  if (name === 'justification') return true;
  const [one = [], other = []] = pair.map(({ group, text }) => wordsOf(`${group} ${text}`));
  if (field.type === 'link')
    return !field.targets.includes('users') && one.some(isNumberWord) !== other.some(isNumberWord);
  if (!/impact$/i.test(name) || one.join() === other.join()) return false;
  const withoutGoal = (words: string[]) => words.filter((word) => !isGoalWord(word)).join();
  return (
    withoutGoal(one) === withoutGoal(other) ||
    pair.every(({ group, text }) => isNameOf(kind, target, group) && !isTotalWord(text))
  );
}

/** The name of each column's target: by its header where that is understood, and else by its values. */
export function proposeColumns(
  kind: Kind,
  table: Table,
  headerRow: number,
  records: Records,
): (string | null)[] {
  const columns = columnsOf(kind, table, headerRow);
  const targets = shownTargetsOf(kind, records);
  const chosen: (string | null)[] = columns.map(() => null);
  const title = titleFieldOf(kind);
  const lacks = (...names: string[]) => !names.some((name) => chosen.includes(name));
  const holdersOf = (name: string) => columns.filter(({ index }) => chosen[index] === name);
  const leftOver = () => columns.filter(({ index, sample }) => !chosen[index] && sample.length > 0);

  const pairs = (headerRow === noHeader ? [] : columns)
    .flatMap((column) =>
      targets.map((target) => ({ column, target, score: scoreByHeader(kind, target, column, records) })),
    )
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score);
  for (const { column, target } of pairs) {
    if (holdersOf(target.name).every((holder) => belongTogether(kind, target, [holder, column])))
      chosen[column.index] ??= target.name;
  }

  const takeByValues = (name: string) => {
    const target = targets.find((each) => each.name === name);
    if (!target) return;
    const suiting = leftOver().filter((each) => suitsByValues(kind, target, each, records));
    const column = suiting.find(({ text }) => matchHeader(kind, target, text)) ?? suiting[0];
    if (column) chosen[column.index] = name;
  };
  const naming = columns[chosen.indexOf(lacks('ref') ? title : 'ref')];
  if (hasField(kind, 'ref') && naming && holdsLabels(naming)) chosen[naming.index] = 'refAndTitle';
  if (lacks('ref', 'refAndTitle')) takeByValues('ref');
  if (lacks('ref', 'refAndTitle', title)) takeByValues('refAndTitle');
  if (lacks(title, 'refAndTitle', 'threatId') && holdersOf('description').every(holdsNotes))
    takeByValues(title);
  for (const { name } of targets)
    if (lacks(name) && !['ref', 'refAndTitle', title].includes(name)) takeByValues(name);

  // A second title or description, such as "Scenario" or "Notes", joins the description.
  const [freeText] = ['description', 'note'].filter((name) => hasField(kind, name));
  if (!freeText) return chosen;
  for (const column of leftOver()) {
    const target = pairs.find((pair) => pair.column === column)?.target;
    if (target && [title, freeText].includes(target.name) && isNameOf(kind, target, column.text))
      chosen[column.index] = freeText;
  }

  return chosen;
}
