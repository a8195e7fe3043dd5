import { type Day, daysBetween, daysLater } from '@/domain/calendar';
import { derived, keysOf, present } from '@/domain/collections';
import type { Isms, Records } from '@/domain/records/Records';

import { type FigureName, figuresByInput } from './figures';
import type { Review, ReviewInput } from './review';

/** `since` is the period's first day. The first review has none, and covers everything up to its date. */
export type Facts = Review['facts'];

export interface Fact {
  /** Its label is the text `reviews.figures.<name>`. */
  name: FigureName;
  current: number | null;
  /** Absent if there was no earlier review, or it was never finalised and the figure is one of its day. */
  previous: number | null;
}

type Dated = Pick<Review, 'id' | 'date'>;

const dayOfReview = (review: Dated | undefined): Day => review?.date ?? '';

/** Oldest first, and one for each day. */
function earlierReviews(review: Dated, records: Records): Review[] {
  const earlier = records
    .all('reviews')
    .filter((other) => other.id !== review.id && dayOfReview(other) < dayOfReview(review));
  return earlier
    .sort((one, other) => daysBetween(dayOfReview(other), dayOfReview(one)))
    .filter(({ date }, index, all) => date !== all[index - 1]?.date);
}

export const previousReview = (review: Dated, records: Records): Review | undefined =>
  earlierReviews(review, records).at(-1);

/** One pass over the records serves every review. */
const tallies = derived((isms: Isms) =>
  Object.values(figuresByInput)
    .flatMap((figures) => Object.entries(figures))
    .map(([name, figure]) => ({
      name,
      tally: 'days' in figure ? present(figure.days(isms)) : figure.counter(isms),
    })),
);

interface Period {
  end: Day;
  /** The figure with which its review was finalised. */
  frozen?: number | null;
}

/** An event that was entered after its own period had been finalised counts in the next. */
function eventsPerPeriod(days: readonly Day[], periods: readonly Period[]): number[] {
  const upTo = (end = '') => days.filter((day) => day <= end).length;
  let counted = 0;
  return periods.map(({ end, frozen }, index) => {
    const count = frozen ?? upTo(end) - Math.min(counted, upTo(periods[index - 1]?.end));
    counted += count;
    return count;
  });
}

/** What the records say today of the time since the previous review, beside that review's own figures. */
export function currentFacts(review: Dated, isms: Isms): Facts {
  const earlier = earlierReviews(review, isms.records);
  const lastDate = earlier.at(-1)?.date;

  return {
    since: lastDate ? daysLater(lastDate, 1) : null,
    figures: tallies(isms).map(({ name, tally }) => {
      const past = earlier.map((each) => ({
        end: dayOfReview(each),
        frozen: each.facts.figures.find((figure) => figure.name === name)?.current,
      }));
      if (typeof tally === 'function')
        return { name, current: tally(dayOfReview(review)), previous: past.at(-1)?.frozen ?? null };
      const counts = eventsPerPeriod(tally, [...past, { end: dayOfReview(review) }]);
      return { name, current: counts.at(-1) ?? null, previous: counts.at(-2) ?? null };
    }),
  };
}

/** Live until the review is finalised, and frozen from then on. */
export const factsOf = (review: Dated & Pick<Review, 'finalisedAt' | 'facts'>, isms: Isms): Facts =>
  review.finalisedAt === null ? currentFacts(review, isms) : review.facts;

export const factsFor = (input: ReviewInput, { figures }: Facts): Fact[] =>
  keysOf(figuresByInput[input]).flatMap((name) =>
    figures.filter((figure) => figure.name === name).map((figure) => ({ ...figure, name })),
  );
