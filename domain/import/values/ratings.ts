import type { Field } from '@/domain/records/fields';

import type { Job } from '../job';
import { headersAt } from '../layout/headerRow';
import { namesOnScaleOf, type Target } from '../targets';
import { ratingLookUp, stepsOf } from './meanings';
import { questionsAbout } from './questions';

/** The highest step, where a header of that scale says so: 3 for "Impact (1-3)", and 0 for "Impact in €". */
function statedTop(target: Target, { kind, layout }: Job): number | undefined {
  const names = namesOnScaleOf(kind, target);
  const headers = headersAt(layout.table, layout.headerRow)
    .filter((_, index) => names.includes(layout.columns[index] ?? ''))
    .flatMap(({ text, group }) => [text, group]);
  if (/(?:in |[([])[kt]?(?:[%€$£]|eur|chf)/i.test(headers.join())) return 0;
  return Number(/(?<!\d)1 ?(?:[-–_…]|\.\.+|to|bis) ?(\d\d?)(?!\d)/i.exec(headers.join())?.[1]) || undefined;
}

export function ratingReader(
  target: Target & { field: Extract<Field, { type: 'rating' }> },
  texts: readonly string[],
  job: Job,
) {
  const { field } = target;
  const ask = questionsAbout(target, job);
  const { own, foreign, numberIn } = ratingLookUp(field, job.records);
  const steps = stepsOf(field.steps);
  const top = statedTop(target, job) ?? field.steps;
  // On a scale up to ten, a 4 is not our 4. Nor need "rare" be ours among words that we lack.
  const hasOtherNumbers = top !== field.steps || texts.some((text) => (numberIn(text) ?? 0) > top);
  const hasOtherWords = texts.some((text) => foreign(text) && !own(text));
  const stretched = (step: number) => 1 + Math.round(((step - 1) * (field.steps - 1)) / (top - 1 || 1));

  function readStep(text: string) {
    const numbered = stepsOf(top).find((each) => each === numberIn(text));
    const step = numbered ? stretched(numbered) : own(text);
    const isDoubtful = numbered ? hasOtherNumbers : hasOtherWords;
    return step && !isDoubtful ? step : ask.meaning(text, steps, step ?? foreign(text));
  }

  // Of several columns, the highest holds.
  return (text: string) => {
    const found = text.split('\n').map(readStep);
    return found.includes(undefined) ? undefined : Math.max(...found.map(Number)) || null;
  };
}
