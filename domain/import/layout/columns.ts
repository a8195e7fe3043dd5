import { present } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

import { type Table, textAt } from '../table';
import { hasField, type Target, titleFieldOf } from '../targets';
import { optionNamedBy } from '../values/ticks';
import { isGenericWord, isGoalWord, isNoteWord, isNumberWord } from '../vocabulary/headers';
import { isTotalWord, isYesOrNo, saysNothing } from '../vocabulary/values';
import { wordsOf } from '../words';
import { offeredTargets } from './frameworks';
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
      hasHeaderRow: headerRow !== noHeader,
    };
  });
}

/** Two columns for one field: "Asset ID" with "Asset name", several reasons, or impacts of several sorts. */
function belongTogether(kind: Kind, target: Target, pair: readonly [Column, Column]): boolean {
  const { name, field } = target;
  if (name === 'justification' || name === 'rationale') return true;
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

/** Gives each column a target. The surest signs come first, and each step works with what is left over. */
class Proposal {
  readonly chosen: (string | null)[];
  private readonly targets: readonly Target[];
  private readonly title: string;
  /** What a header names best, even where another column has taken that. */
  private readonly firstChoices = new Map<Column, Target>();

  constructor(
    private readonly kind: Kind,
    private readonly columns: readonly Column[],
    private readonly records: Records,
  ) {
    this.chosen = columns.map(() => null);
    this.targets = offeredTargets(kind, columns, records);
    this.title = titleFieldOf(kind);
  }

  takeByHeaders(): void {
    const { kind, targets, records } = this;
    const pairs = this.columns
      .flatMap((column) =>
        targets.map((target) => ({ column, target, score: scoreByHeader(kind, target, column, records) })),
      )
      .filter(({ score }) => score > 0)
      .sort((one, other) => other.score - one.score);
    for (const { column, target } of pairs) {
      if (!this.firstChoices.has(column)) this.firstChoices.set(column, target);
      if (this.holdersOf(target.name).every((holder) => belongTogether(kind, target, [holder, column])))
        this.chosen[column.index] ??= target.name;
    }
  }

  takeTicks(): void {
    for (const { name, field } of this.targets) {
      const holdsTicks = ({ text, sample }: Column) => sample.every(isYesOrNo) && optionNamedBy(text, field);
      const ticked = [...this.holdersOf(name), ...this.leftOver().filter(holdsTicks)];
      if (ticked.length > 1 && ticked.every(holdsTicks))
        for (const { index } of ticked) this.chosen[index] = name;
    }
  }

  takeByValues(): void {
    const { title, chosen } = this;
    const lacks = (...names: string[]) => !names.some((name) => chosen.includes(name));
    const [naming] = this.holdersOf(lacks('ref') ? title : 'ref');
    if (hasField(this.kind, 'ref') && naming && holdsLabels(naming)) chosen[naming.index] = 'refAndTitle';
    if (lacks('ref', 'refAndTitle')) this.takeSuiting('ref');
    if (lacks('ref', 'refAndTitle', title)) this.takeSuiting('refAndTitle');
    if (lacks(title, 'refAndTitle', 'threatId') && this.holdersOf('description').every(holdsNotes))
      this.takeSuiting(title);
    for (const { name } of this.targets)
      if (lacks(name) && !['ref', 'refAndTitle', title].includes(name)) this.takeSuiting(name);
  }

  /** A second title or description, such as "Scenario" or "Notes", joins the description. */
  takeFurtherTexts(): void {
    const freeText = ['description', 'note'].find((name) => hasField(this.kind, name));
    if (!freeText) return;
    for (const column of this.leftOver()) {
      const target = this.firstChoices.get(column);
      const isTitle = target?.name === this.title && isNameOf(this.kind, target, column.text);
      if (isTitle || target?.name === freeText) this.chosen[column.index] = freeText;
    }
  }

  private takeSuiting(name: string): void {
    const target = this.targets.find((each) => each.name === name);
    if (!target) return;
    const suiting = this.leftOver().filter((each) => suitsByValues(this.kind, target, each, this.records));
    const column = suiting.find(({ text }) => matchHeader(this.kind, target, text)) ?? suiting[0];
    if (column) this.chosen[column.index] = name;
  }

  private holdersOf(name: string): Column[] {
    return this.columns.filter(({ index }) => this.chosen[index] === name);
  }

  private leftOver(): Column[] {
    return this.columns.filter(({ index, sample }) => !this.chosen[index] && sample.length > 0);
  }
}

/** The name of each column's target, or null. */
export function proposeColumns(kind: Kind, table: Table, headerRow: number, records: Records) {
  const proposal = new Proposal(kind, columnsOf(kind, table, headerRow), records);
  if (headerRow !== noHeader) proposal.takeByHeaders();
  proposal.takeTicks();
  proposal.takeByValues();
  proposal.takeFurtherTexts();
  return proposal.chosen;
}
