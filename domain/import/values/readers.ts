import { present, unique } from '@/domain/collections';
import type { Field } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import { valueInWords } from '@/domain/wording/values';

import type { Answer } from '../Inquiry';
import type { Job } from '../job';
import type { Target } from '../targets';
import { isNotApplicable, isOverdueWord, saysNothing } from '../vocabulary/values';
import { excerpt, nameKey } from '../words';
import { dayWith, instantOn, periodIn } from './dates';
import { optionLookUp, ratingLookUp, yesOrNo } from './meanings';
import { numberWith, splitQuantity } from './numbers';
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
  const { inquiry, wording, records } = job;
  const { field, name } = target;
  const { t } = wording;
  const about = (text: string) => ({ field: target.label(wording), value: excerpt(text) });
  const leaveEmpty = { value: null, label: t('importing.leaveEmpty') };

  function askAbout(text: string, values: readonly Answer[] = [], proposed?: Answer) {
    if (saysNothing(text) && !text.startsWith('#')) return null;
    return inquiry.ask(`${field.type === 'rating' ? field.scale : name}=${nameKey(text)}`, () => ({
      text: t('importing.questions.meaning', about(text)),
      options: [
        ...values.map((value) => ({ value, label: valueInWords(field, value, wording, records) })),
        leaveEmpty,
      ],
      proposed,
    }));
  }

  /** For spellings that can be read in two ways. The column's other cells decide, or else the user does. */
  function either<Way extends string, Value>(
    ways: readonly Way[],
    read: (way: Way, text: string) => Value | undefined,
    show: (value: Value) => string,
  ) {
    const readings = (text: string) =>
      ways.flatMap((way) => {
        const value = read(way, text);
        return value === undefined ? [] : { way, value };
      });
    const proven = unique(
      texts.map(readings).flatMap((found) => (found.length === 1 ? found.map(({ way }) => way) : [])),
    );
    return (text: string, otherwise: () => Value | null | undefined) => {
      const found = readings(text);
      if (found.every(({ value }) => value === found[0]?.value)) return found[0]?.value ?? otherwise();
      const chosen =
        proven.length === 1
          ? proven[0]
          : inquiry.ask(`${name}/spelling`, () => ({
              text: t('importing.questions.spelling', about(text)),
              options: found.map(({ way, value }) => ({ value: way, label: show(value) })),
            }));
      return found.find(({ way }) => way === chosen)?.value;
    };
  }

  function dayInPeriod(text: string) {
    const period = periodIn(text);
    if (!period) return askAbout(text) as null | undefined;
    const end = inquiry.ask(`${name}/period`, () => ({
      text: t('importing.questions.period', about(text)),
      options: [
        ...(['last', 'first'] as const).map((value) => ({
          value,
          label: t(`importing.periodEnds.${value}`),
        })),
        leaveEmpty,
      ],
    }));
    return end === 'first' || end === 'last' ? period[end] : (end as null | undefined);
  }

  switch (field.type) {
    case 'date':
    case 'instant': {
      const readDay = either(dateOrders, dayWith, wording.longDate);
      return (text) => {
        const day = readDay(text, () => dayInPeriod(text));
        return day && field.type === 'instant' ? (instantOn(day, text) ?? askAbout(text)) : day;
      };
    }
    case 'number': {
      const show = (value: number) =>
        Number.isInteger(value) ? String(value) : t('importing.fraction', { value: wording.number(value) });
      const readNumber = either(decimalMarks, numberWith, show);
      return (text) => readNumber(text, () => askAbout(text) as null | undefined);
    }
    case 'flag':
    case 'answer':
      return (text) =>
        name === 'applicable' && isNotApplicable(text)
          ? false
          : (yesOrNo(text) ?? askAbout(text, [true, false]));
    case 'rating':
      return ratingReader({ ...target, field }, texts, askAbout, job);
    case 'choice':
    case 'choices': {
      const optionFor = optionLookUp(field);
      // "In progress – waiting for the supplier", "Internal audit 2026"
      const mentionedIn = (text: string) => {
        const [option, ...others] = unique(present(text.split(/ [-–—] |[(:]| (?=\d)/).map(optionFor)));
        return others.length === 0 ? option : undefined;
      };
      const readOption = (text: string) =>
        optionFor(text) ?? (isOverdueWord(text) ? null : askAbout(text, field.options, mentionedIn(text)));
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
