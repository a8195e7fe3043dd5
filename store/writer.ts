import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import { dayOf } from '@/domain/calendar';
import { Failure } from '@/domain/failure';
import type { Actor } from '@/domain/permissions/actor';
import type { Isms } from '@/domain/records/Records';
import { type Change, type Edit, Refusal, type WriteContext } from '@/domain/writing/edit';
import { type Plan, planInSteps } from '@/domain/writing/plan';
import { renewPlan } from '@/domain/writing/renew';
import { inSlices, type OnProgress } from '@/lib/pause';
import type { Services } from '@/lib/services';

/** As a function, the edits are worked out when it is their turn, from the records as they stand then. */
export type Edits = readonly Edit[] | ((context: WriteContext) => readonly Edit[]);

interface WriterParts {
  services: Pick<Services, 'clock' | 'newId'>;
  isms: StoreApi<Isms>;
  actor: StoreApi<Actor>;
  store: (changes: readonly Change[], onProgress: OnProgress) => Promise<void>;
}

function planFor(wanted: Edits | Plan, context: WriteContext) {
  if ('edits' in wanted) return renewPlan(wanted, context);
  return planInSteps(typeof wanted === 'function' ? wanted(context) : wanted, context);
}

/** Runs what touches the records, one task at a time. */
export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The one way in which the app changes a record. */
export function createWriter({ services, isms, actor, store }: WriterParts) {
  const oneAtATime = pLimit(1);
  let isClosed = false;
  const inTurn: InTurn = (task) => (isClosed ? Promise.reject(new Failure('sync.closed')) : oneAtATime(task));

  /** Another tab may own the storage from now on, so a late reply must not be written. */
  function close(): Promise<void> {
    isClosed = true;
    return oneAtATime(() => undefined);
  }

  function context(): WriteContext {
    const now = services.clock.now();
    return {
      records: isms.getState().records,
      actor: actor.getState(),
      now: now.toISOString(),
      today: dayOf(now),
      newId: services.newId,
    };
  }

  /** The screens see the new records only once they are stored. A refusal or a failure changes nothing. */
  const write = (wanted: Edits | Plan, onProgress?: OnProgress): Promise<Change[]> =>
    inTurn(async () => {
      const current = context();
      const { records, changes, problems } = await inSlices(planFor(wanted, current), (share) =>
        onProgress?.(share / 4),
      );
      if (problems.length > 0) throw new Refusal(problems);
      if (changes.length === 0) return changes;
      await store(changes, (share) => onProgress?.((1 + 3 * share) / 4));
      isms.setState({ records, today: current.today });
      return changes;
    });

  return { write, context, inTurn, close };
}
