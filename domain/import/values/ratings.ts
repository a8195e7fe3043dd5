import { present, unique } from '@/domain/collections';
import type { Field } from '@/domain/records/fields';

import type { Job } from '../job';
import { headersAt } from '../layout/headerRow';
import { type Row, textAt } from '../table';
import { namesOnScaleOf, type Target, targetsOf } from '../targets';
import { ratingLookUp, stepsOf } from './meanings';
import { questionsAbout } from './questions';

type RatingTarget = Target & { field: Extract<Field, { type: 'rating' }> };

const amount = /(?:in |[([])[kt]?(?:[%€$£]|(?:euros?|eur|chf)\b)/i;
/** Neither "Q1-4" nor "next 1-3 years". */
const range = /(?<![a-z\d])1 ?(?:[-–_…]|\.\.+|to|bis) ?(\d\d?)(?! ?(?!scale|skala)[a-z\d])/i;
const usualTops = [3, 4, 5, 6, 10];
/** Fewer rows than this may well all keep clear of the highest step. */
const tellingRows = 8;

/** The highest step, where a header of that scale says so: 3 for "Impact (1-3)", and 0 for "Impact in €". */
function statedTop(target: Target, { kind, layout }: Job): number | undefined {
  const names = namesOnScaleOf(kind, target);
  const headers = headersAt(layout.table, layout.headerRow)
    .filter((_, index) => names.includes(layout.columns[index] ?? ''))
    .flatMap(({ text, group }) => [text, group]);
  return amount.test(headers.join()) ? 0 : Number(range.exec(headers.join())?.[1]) || undefined;
}

/** No rating of any sort reaches our highest step, as in a matrix of three by three. */
function staysBelow(steps: number, { kind, layout: { table, headerRow, columns } }: Job): boolean {
  const rated = columns.flatMap((name, column) =>
    targetsOf(kind).some((target) => target.name === name && target.field.type === 'rating') ? column : [],
  );
  const rows = table.rows.slice(headerRow + 1);
  const reachesTop = (row: Row) => rated.some((column) => parseInt(textAt(row, column), 10) >= steps);
  return rows.length >= tellingRows && !rows.some(reachesTop);
}

/** The highest step of the file's scale. It is asked for where the header or the numbers suggest another than ours. */
function topOfScale(target: RatingTarget, numbers: readonly number[], job: Job): number | undefined {
  const { steps } = target.field;
  const stated = statedTop(target, job);
  if (stated === 0) return 0;
  if (stated === steps || numbers.length === 0) return steps;
  const fitting = usualTops.filter((top) => numbers.every((number) => number <= top));
  const isLonger = fitting.length > 0 && numbers.filter((number) => number > steps).length > 1;
  const mayBeShorter = fitting.some((top) => top < steps) && staysBelow(steps, job);
  if (!stated && !isLonger && !mayBeShorter) return steps;
  const tops = unique(present([...fitting, steps, stated])).sort((one, other) => one - other);
  return questionsAbout(target, job).topOfScale(tops, stated ?? (isLonger ? undefined : steps));
}

export function ratingReader(target: RatingTarget, texts: readonly string[], job: Job) {
  const { field } = target;
  const ask = questionsAbout(target, job);
  const { own, foreign, numberIn } = ratingLookUp(field, job.records);
  const steps = stepsOf(field.steps);
  const numbers = unique(present(texts.map(numberIn)));
  const top = topOfScale(target, numbers, job);
  if (top === undefined) return () => undefined;
  // On a scale up to ten, a 4 is not our 4. Nor need "rare" be ours among words that we lack.
  const hasOtherNumbers = top !== field.steps || numbers.some((number) => number > top);
  const hasOtherWords = texts.some((text) => foreign(text) && !own(text));
  const stretched = (step: number) => 1 + Math.round(((step - 1) * (field.steps - 1)) / (top - 1 || 1));

  const readStep = (text: string) => {
    const numbered = stepsOf(top).find((each) => each === numberIn(text));
    const step = numbered ? stretched(numbered) : own(text);
    const isDoubtful = numbered ? hasOtherNumbers : hasOtherWords;
    return step && !isDoubtful ? step : ask.meaning(text, steps, step ?? foreign(text));
  };

  // Of several columns, the highest holds.
  return (text: string) => {
    const found = text.split('\n').map(readStep);
    return found.includes(undefined) ? undefined : Math.max(...found.map(Number)) || null;
  };
}
