import type { Field, Scale } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import { criteriaOf } from '@/domain/risks/criteria';
import { builtInStep, stepMeaning } from '@/domain/wording/values';
import { wordingFor } from '@/domain/wording/wording';
import { languages } from '@/locales';

import { affirmations, denials, isFiller, optionWords, stepWords } from '../vocabulary/values';
import { phrases, wordKey, wordsOf } from '../words';
import { numberWith } from './numbers';

/** Looks a text up among the words for each value. The first value to claim a word keeps it. */
function lookUp<Value>(entries: readonly (readonly [Value, readonly string[]])[]) {
  const meanings = new Map(
    entries.flatMap(([value, words]) => words.map((word) => [wordKey(word), value] as const)).reverse(),
  );
  return (text: string): Value | undefined =>
    meanings.get(wordKey(text)) ??
    meanings.get(
      wordsOf(text)
        .filter((word) => !isFiller(word))
        .join(''),
    );
}

const wordings = () => languages.map(wordingFor);

export const yesOrNo = lookUp([
  [true, phrases(affirmations)],
  [false, phrases(denials)],
]);

export const optionLookUp = ({ labels, options }: Extract<Field, { options: unknown }>) =>
  lookUp([
    ...options.map(
      (option) => [option, wordings().map((wording) => wording.option(labels, option))] as const,
    ),
    ...options.map((option) => [option, [option, ...phrases(optionWords[option])]] as const),
  ]);

export const stepsOf = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);

export function ratingLookUp({ scale, steps }: { scale: Scale; steps: number }, records: Records) {
  const byStep = (words: (step: number) => string[]) =>
    lookUp(stepsOf(steps).map((step) => [step, words(step)]));
  const own = byStep((step) =>
    wordings().map((wording) => stepMeaning(scale, step, wording, criteriaOf(records)).label),
  );
  const foreign = byStep((step) => [
    ...wordings().map((wording) => builtInStep(scale, step, wording).label),
    ...phrases(stepWords[scale][step - 1]),
  ]);

  /** The number in "4", "4.0", "4 - high", "4 high" and "high (4)", but not in "4 times a year". */
  function numberIn(text: string): number | undefined {
    const [, leading, word] = /^(\d+) (\D+)$/.exec(text) ?? [];
    if (word && (own(word) ?? foreign(word))) return Number(leading);
    const [, digits] = /^(\d+) ?[-–:=(]\D+$/.exec(text) ?? /^\D+\((\d+)\)$/.exec(text) ?? [];
    return numberWith('.', digits ?? text.replace(',', '.'));
  }
  return { own, foreign, numberIn };
}
