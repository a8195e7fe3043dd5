import { type Day, daysLater } from '@/domain/calendar';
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

export function previousReview(review: Dated, records: Records): Review | undefined {
  return records
    .all('reviews')
    .filter((other) => other.id !== review.id && dayOfReview(other) < dayOfReview(review))
    .reduce<Review | undefined>(
      (latest, other) => (dayOfReview(other) > dayOfReview(latest) ? other : latest),
      undefined,
    );
}

/** One pass over the records serves every review. */
const tallies = derived((isms: Isms) =>
  Object.values(figuresByInput)
    .flatMap((figures) => Object.entries(figures))
    .map(([name, figure]) => ({
      name,
      tally: 'days' in figure ? present(figure.days(isms)) : figure.count(isms),
    })),
);

/** What the records say today of the time since the previous review, beside that review's own figures. */
export function currentFacts(review: Dated, isms: Isms): Facts {
  const previous = previousReview(review, isms.records);
  const beforeThat = previous && previousReview(previous, isms.records);
  const between = (days: Day[], from: Dated | undefined, to: Dated) =>
    days.filter((day) => day > dayOfReview(from) && day <= dayOfReview(to)).length;

  return {
    since: previous?.date ? daysLater(previous.date, 1) : null,
    figures: tallies(isms).map(({ name, tally }) => {
      const frozen = previous?.facts.figures.find((figure) => figure.name === name)?.current;
      if (typeof tally === 'number') return { name, current: tally, previous: frozen ?? null };
      return {
        name,
        current: between(tally, previous, review),
        previous: frozen ?? (previous ? between(tally, beforeThat, previous) : null),
      };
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
