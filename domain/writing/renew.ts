import { dequal } from 'dequal/lite';

import type { Instant } from '@/domain/calendar';
import { shallowCopy } from '@/domain/collections';
import { fieldsOf } from '@/domain/records/descriptions';
import { valueAt } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { inSteps, type Steps } from '@/domain/steps';

import type { Change, WriteContext } from './edit';
import { applied, type Plan, planInSteps } from './plan';

/** Moves the stamp, and whatever else came from the clock, such as an incident's `recordedAt`. */
function restamped({ kind, before, after }: Change, then: Instant, now: Instant): Change {
  const renewed = Object.assign(shallowCopy(after), { updatedAt: now });
  for (const { name, type } of fieldsOf(kind)) {
    if (type === 'instant' && valueAt(after, name) === then && !(before && sameAt(before, after, name)))
      Reflect.set(renewed, name, now);
  }
  return { kind, before, after: renewed };
}

/** An earlier plan, for writing now. It is made again unless the records, the day, the actor and the licence are the same. */
export function* renewPlan(plan: Plan, context: WriteContext): Steps<Plan> {
  const { records, today, actor, now } = plan.context;
  if (records !== context.records || today !== context.today || !dequal(actor, context.actor))
    return yield* planInSteps(plan.edits, context);
  const changes = yield* inSteps(plan.changes, [0, 0.7], (change) => restamped(change, now, context.now));
  const renewed = { ...plan, context, changes, records: applied(records, changes) };
  yield 1;
  return renewed;
}
