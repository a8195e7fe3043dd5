import type { Day, Instant } from '@/domain/calendar';
import type { Actor } from '@/domain/permissions/actor';
import type { Problem } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import type { Kind, RecordOf, Values } from '@/domain/records/types';

export type EditValues<K extends Kind> = Partial<Values<K>> & { deleted?: boolean };

/** A wish to set some fields of a record. An unknown id creates the record. */
export type Edit<K extends Kind = Kind> = {
  [Each in K]: {
    kind: Each;
    id: string;
    values: EditValues<Each>;
    /** The stored record only held this one's place, so nothing is dated or planned as if it changed today. */
    arrives?: boolean;
    /** Only keeps a link current. Nobody decided anything, so no other value follows from it. */
    isUpkeep?: boolean;
  };
}[K];

export const edit = <K extends Kind>(kind: K, id: string, values: EditValues<K>) =>
  ({ kind, id, values }) as Edit;

/** What an edit did to a record. */
export interface Change<K extends Kind = Kind> {
  kind: K;
  before: RecordOf<K> | undefined;
  after: RecordOf<K>;
}

export interface WriteContext {
  /** As they stood before the write. */
  records: Records;
  actor: Actor;
  now: Instant;
  today: Day;
  newId: () => string;
}

export type RecordProblem = Problem & { kind: Kind; id: string };

/** A write that broke a rule. Nothing of it was applied. */
export class Refusal extends Error {
  constructor(readonly problems: readonly RecordProblem[]) {
    super(
      problems
        .slice(0, 5)
        .map(({ kind, field, code }) => `${kind}${field ? `.${field}` : ''}: ${code}`)
        .join(', '),
    );
    this.name = 'Refusal';
  }
}
