import { unique } from '@/domain/collections';
import { valueInWords } from '@/domain/wording/values';

import type { Answer } from '../Inquiry';
import type { Job } from '../job';
import type { Target } from '../targets';
import { saysNothing } from '../vocabulary/values';
import { excerpt, nameKey } from '../words';

/** What can be asked about the cells of one target. Each gives undefined while its question is open. */
export function questionsAbout(target: Target, { inquiry, wording, records }: Job) {
  const { field, name } = target;
  const { t } = wording;
  const subject = field.type === 'rating' ? field.scale : name;
  const about = (text: string) => ({ field: target.label(wording), value: excerpt(text) });
  const leaveEmpty = { value: null, label: t('importing.leaveEmpty') };

  function meaning<Value extends Answer = null>(
    text: string,
    values: readonly Value[] = [],
    proposed?: Value,
  ) {
    if (saysNothing(text) && !text.startsWith('#')) return null;
    return inquiry.ask<Value | null>(`${subject}=${nameKey(text)}`, () => ({
      text: t('importing.questions.meaning', about(text)),
      options: [
        ...values.map((value) => ({ value, label: valueInWords(field, value, wording, records) })),
        leaveEmpty,
      ],
      proposed,
    }));
  }

  const endOfPeriod = (text: string) =>
    inquiry.ask(`${name}/period`, () => ({
      text: t('importing.questions.period', about(text)),
      options: [
        ...(['last', 'first'] as const).map((value) => ({
          value,
          label: t(`importing.periodEnds.${value}`),
        })),
        leaveEmpty,
      ],
    }));

  const topOfScale = (tops: readonly number[], proposed: number | undefined) =>
    inquiry.ask(`${subject}/top`, () => ({
      text: t('importing.questions.scale', { field: target.label(wording) }),
      options: tops.map((top) => ({ value: top, label: t('importing.scaleUpTo', { top }) })),
      proposed,
    }));

  /** For spellings that can be read in two ways. The other texts decide, or else the user. Null if neither fits. */
  function spelling<Way extends string, Value>(
    texts: readonly string[],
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
    return (text: string) => {
      const found = readings(text);
      if (found.every(({ value }) => value === found[0]?.value)) return found[0]?.value ?? null;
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

  return { meaning, endOfPeriod, topOfScale, spelling };
}
