import type { AccountLogEntry, Deed } from '@/domain/api/accounts';
import type { Instant } from '@/domain/calendar';
import type { Licence } from '@/domain/licence/licence';
import type { Role } from '@/domain/permissions/actor';

/** Its name is a record like any other. */
export interface Organisation {
  id: string;
  trialStart: Instant | null;
  licence: Licence | null;
  requireSecondFactor: boolean;
  /** The move that was begun last. */
  move: { id: string; finished: boolean } | null;
}

export interface SecondFactor {
  /** In its stored form, like `offeredSecret`: see `auth/totpSecrets.ts`. */
  secret: string;
  /** The time step of the last code taken, so that none is taken twice. */
  lastStep: number;
  recoveryHashes: string[];
}

export interface Account {
  username: string;
  organisationId: string;
  userId: string;
  role: Role;
  active: boolean;
  passwordHash: string;
  mustChangePassword: boolean;
  secondFactor: SecondFactor | null;
  /** Becomes the second factor's once a code confirms it. */
  offeredSecret: string | null;
  created: Deed;
  lastReset: Deed | null;
}

export interface Session {
  tokenHash: string;
  username: string;
  expiresAt: Instant;
}

/** The account behind a token, with what its organisation asks of it. */
export type SignedInAccount = Account & Pick<Organisation, 'requireSecondFactor'>;

/** Guesses at one `subject` from one `source`, counted until `expiresAt`. */
export interface Guesses {
  subject: string;
  source: string;
  count: number;
  expiresAt: Instant;
}

export type LoggedEvent = AccountLogEntry & { number: number };

/** One entry of the append-only log. */
export interface Version {
  /** Milliseconds since 1970. */
  stamp: number;
  recordId: string;
  rev: string;
  /** Null for what the server wrote itself. */
  changeId: string | null;
  /** The `Row` as JSON, ready to be sent. */
  row: string;
  /** The `HistoryEntry[]` that led to this version, as JSON. */
  history: string;
}

export type Tip = Pick<Version, 'stamp' | 'rev'>;

/** What was true of the log at the moment that something was read from it. */
export interface Bearings {
  /** The log holds every anchor that was given. */
  isAnchored: boolean;
  newest: Tip | null;
}

/** A part of the log. */
export interface Stretch extends Bearings {
  /** Its rows or history entries as JSON, oldest first and separated by commas. */
  items: string;
  /** The stamp after which to go on. Null if there was no version to read. */
  next: number | null;
  more: boolean;
}

/** The answer, as JSON, to a change that was not applied. */
export interface Rejection {
  changeId: string;
  result: string;
}

/** The row that a change made, or else the result that it got. */
export interface KnownChange {
  changeId: string;
  isApplied: boolean;
  json: string;
}

/** What a push has to know of the log, read in one go. */
export interface Recollection extends Bearings {
  known: KnownChange[];
}

export interface Revocation {
  licenceId: string;
  revokedAt: Instant;
}
