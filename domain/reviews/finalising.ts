import type { Day } from '@/domain/calendar';
import { Failure } from '@/domain/failure';
import type { Actor } from '@/domain/permissions/actor';
import type { Verdict } from '@/domain/records/problem';
import { type Change, type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import { isFinalised, type Review } from './review';

/** Finalising is signing, so "Acting as" counts in standalone mode too. */
export const mayFinalise = ({ role, readOnly }: Actor): boolean =>
  !readOnly && (role === 'officer' || role === 'management');

export function finalisingVerdict({ before, after }: Change<'reviews'>, actor: Actor): Verdict {
  if (!isFinalised(after) || before?.finalisedAt) return false;
  if (!mayFinalise(actor)) return { code: 'cannotFinalise' };
  return (
    (after.finalisedBy !== actor.id || after.finalisedRole !== actor.role) && { code: 'notYourSignature' }
  );
}

export const isHeld = ({ date }: Pick<Review, 'date'>, today: Day): boolean => date !== null && date <= today;

export function finalise(review: Pick<Review, 'id' | 'date'>, { now, today }: WriteContext): Edit {
  // What happened between today and its date would be missing from this review and from the next.
  if (!isHeld(review, today)) throw new Failure('reviews.notHeldYet');
  return edit('reviews', review.id, { finalisedAt: now });
}
