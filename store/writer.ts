import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import { dayOf } from '@/domain/calendar';
import { historyEntry } from '@/domain/history/entry';
import type { Actor } from '@/domain/permissions/actor';
import type { Isms } from '@/domain/records/Records';
import { entryOf } from '@/domain/records/types';
import type { Change, Edit, WriteContext } from '@/domain/writing/edit';
import { planOrRefuse } from '@/domain/writing/plan';
import type { Services } from '@/lib/services';
import type { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

/** As a function, the edits are worked out when it is their turn, from the records as they stand then. */
export type Edits = readonly Edit[] | ((context: WriteContext) => readonly Edit[]);

interface WriterParts {
  services: Pick<Services, 'clock' | 'newId'>;
  storage: WorkspaceStorage;
  isms: StoreApi<Isms>;
  actor: StoreApi<Actor>;
}

/** The one way in which the app changes a record. */
export function createWriter({ services, storage, isms, actor }: WriterParts) {
  const inTurn = pLimit(1);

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
  const write = (edits: Edits): Promise<Change[]> =>
    inTurn(async () => {
      const current = context();
      const { records, changes } = planOrRefuse(
        typeof edits === 'function' ? edits(current) : edits,
        current,
      );
      if (changes.length === 0) return changes;
      await storage.save(
        changes.map(({ kind, after }) => entryOf(kind, after)),
        changes.map((change) => historyEntry(change, current.actor.role)),
      );
      isms.setState({ records, today: current.today });
      return changes;
    });

  return { write, context };
}

export type Writer = ReturnType<typeof createWriter>;
