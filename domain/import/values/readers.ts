import { present, unique } from '@/domain/collections';
import type { Field } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';

import type { Job } from '../job';
import type { Target } from '../targets';
import { isNotApplicable, isOverdueWord } from '../vocabulary/values';
import { dayWith, instantOn, periodIn } from './dates';
import { optionLookUp, ratingLookUp, yesOrNo } from './meanings';
import { numberWith, splitQuantity } from './numbers';
import { questionsAbout } from './questions';
import { ratingReader } from './ratings';

/** Gives null for a text that says nothing, and undefined while a question about it is open. */
type Reader = (text: string) => unknown;

const dateOrders = ['dayFirst', 'monthFirst'] as const;
const decimalMarks = ['.', ','] as const;

/** Whether a text looks like a value of the field. Absent for fields that take any text. */
export function recogniserOf(field: Field, records: Records): ((text: string) => unknown) | undefined {
  switch (field.type) {
    case 'date':
    case 'instant':
      return (text) => dateOrders.some((order) => dayWith(order, text)) || periodIn(text);
    case 'number':
      return (text) =>
        decimalMarks.some((mark) => numberWith(mark, String(splitQuantity(text).amount)) !== undefined);
    case 'flag':
    case 'answer':
      return (text) => yesOrNo(text) !== undefined;
    case 'rating': {
      const { own, foreign, numberIn } = ratingLookUp(field, records);
      return (text) =>
        own(text) ?? foreign(text) ?? ((numberIn(text) ?? Infinity) <= 10 || /\d ?%$/.test(text));
    }
    case 'choice':
    case 'choices': {
      const optionFor = optionLookUp(field);
      return (text) => isOverdueWord(text) || [text, ...text.split(/[\n;,]/)].some(optionFor);
    }
    default:
      return undefined;
  }
}

/** Reads the cells of one column. `texts` are all texts of it, or of its scale: they settle what one alone leaves open. */
export function createReader(target: Target, texts: readonly string[], job: Job): Reader {
  const { wording } = job;
  const { field, name } = target;
  const ask = questionsAbout(target, job);

  function dayInPeriod(text: string) {
    const period = periodIn(text);
    if (!period) return ask.meaning(text);
    const end = ask.endOfPeriod(text);
    return end && period[end];
  }

  switch (field.type) {
    case 'date':
    case 'instant': {
      const readDay = ask.spelling(texts, dateOrders, dayWith, wording.longDate);
      return (text) => {
        const spelled = readDay(text);
        const day = spelled === null ? dayInPeriod(text) : spelled;
        return day && field.type === 'instant' ? (instantOn(day, text) ?? ask.meaning(text)) : day;
      };
    }
    case 'number': {
      const show = (value: number) =>
        Number.isInteger(value)
          ? String(value)
          : wording.t('importing.fraction', { value: wording.number(value) });
      const readNumber = ask.spelling(texts, decimalMarks, numberWith, show);
      return (text) => {
        const number = readNumber(text);
        return number === null ? ask.meaning(text) : number;
      };
    }
    case 'flag':
    case 'answer':
      return (text) =>
        name === 'applicable' && isNotApplicable(text)
          ? false
          : (yesOrNo(text) ?? ask.meaning(text, [true, false]));
    case 'rating':
      return ratingReader({ ...target, field }, texts, job);
    case 'choice':
    case 'choices': {
      const optionFor = optionLookUp(field);
      // "In progress – waiting for the supplier", "Internal audit 2026"
      const mentionedIn = (text: string) => {
        const [option, ...others] = unique(present(text.split(/ [-–—] |[(:]| (?=\d)/).map(optionFor)));
        return others.length === 0 ? option : undefined;
      };
      const readOption = (text: string) =>
        optionFor(text) ?? (isOverdueWord(text) ? null : ask.meaning(text, field.options, mentionedIn(text)));
      if (field.type === 'choice') return readOption;
      return (text) => {
        const parts = text.split('\n').flatMap((line) => (optionFor(line) ? line : line.split(/[;,]/)));
        const options = present(parts.map((part) => part.trim())).map(readOption);
        return options.includes(undefined) ? undefined : unique(present(options));
      };
    }
    default:
      return (text) => text;
  }
}
