import { randomUUID } from 'node:crypto';

import type { LimitFunction } from 'p-limit';

import type { Day } from '@/domain/calendar';
import type { KeyVerdict } from '@/domain/licence/licence';

import type { Store } from './storage/Store';
import { Ledgers } from './sync/Ledgers';
import type { PushGroup } from './sync/push';

/** What is handed in to the server. */
export interface Parts {
  store: Store;
  judgeKey: (key: string, today: Day) => Promise<KeyVerdict>;
  now?: () => Date;
  /** For revs and ids. Tokens and secrets never come from it. */
  newId?: () => string;
  /** Argon2id's cost: memory in KiB, and passes. */
  hashing?: { memoryCost: number; timeCost: number };
  /** The first encrypts the secrets of second factors, and each may open one. */
  secondFactorKeys?: readonly Uint8Array[];
}

export interface Context extends Required<Parts> {
  ledgers: Ledgers;
  /** The queue of each organisation's writers. */
  writers: Map<string, LimitFunction>;
  /** By organisation, the group that a push can still join. */
  pushGroups: Map<string, PushGroup>;
}

export const createContext = ({
  store,
  judgeKey,
  now = () => new Date(),
  newId = randomUUID,
  hashing = { memoryCost: 65_536, timeCost: 3 },
  secondFactorKeys = [],
}: Parts): Context => ({
  store,
  judgeKey,
  now,
  newId,
  hashing,
  secondFactorKeys,
  ledgers: new Ledgers({ now, newId }),
  writers: new Map(),
  pushGroups: new Map(),
});
