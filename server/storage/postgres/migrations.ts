import { type Migration, sql } from 'kysely';

// Records are kept as JSON text: `jsonb` cannot hold a NUL character, and text is sent on without parsing.
const first = sql`
  create table organisations (
    id text collate "C" primary key,
    trial_start timestamptz,
    licence json,
    require_second_factor boolean not null,
    move json
  );

  create table accounts (
    username text collate "C" primary key,
    organisation_id text collate "C" not null references organisations on delete cascade,
    user_id text not null,
    role text not null,
    active boolean not null,
    password_hash text not null,
    must_change_password boolean not null,
    second_factor json,
    offered_secret text,
    created json not null,
    last_reset json,
    unique (organisation_id, user_id)
  );

  create table sessions (
    token_hash text collate "C" primary key,
    username text collate "C" not null references accounts on delete cascade,
    expires_at timestamptz not null
  );
  create index on sessions (username);
  create index on sessions (expires_at);

  create table guesses (
    subject text collate "C",
    source text collate "C",
    count integer not null,
    expires_at timestamptz not null,
    primary key (subject, source)
  );

  create table revocations (
    licence_id text primary key,
    revoked_at timestamptz not null
  );

  -- Without a foreign key, which would be checked for each row: a writer holds its organisation's lock.
  create table versions (
    organisation_id text collate "C",
    stamp bigint,
    record_id text collate "C" not null,
    rev text collate "C" not null,
    change_id text collate "C",
    "row" text not null,
    history text not null,
    primary key (organisation_id, stamp)
  );
  create unique index versions_by_rev on versions ((rev || '/' || organisation_id));
  create unique index versions_by_change on versions ((change_id || '/' || organisation_id));
  create index versions_by_record on versions ((record_id || '/' || organisation_id), stamp);

  create table rejections (
    organisation_id text collate "C" references organisations on delete cascade,
    change_id text collate "C",
    result text not null,
    primary key (organisation_id, change_id)
  );

  create table attachments (
    organisation_id text collate "C" references organisations on delete cascade,
    hash text collate "C",
    bytes bytea not null,
    primary key (organisation_id, hash)
  );
  -- PDFs and images are compressed already.
  alter table attachments alter bytes set storage external;

  create table move_parts (
    organisation_id text collate "C" references organisations on delete cascade,
    index integer,
    "json" text not null,
    primary key (organisation_id, index)
  );

  create table events (
    organisation_id text collate "C" references organisations on delete cascade,
    number bigint generated always as identity,
    at timestamptz not null,
    by text,
    event text not null,
    username text not null,
    role text not null,
    address text not null,
    primary key (organisation_id, number)
  );
`;

// A part is kept for seconds, and compressing it took most of the time of storing it.
const plainMoveParts = sql`alter table move_parts alter "json" set storage external`;

// Nor need it outlast a crash: a move that lacks a part is refused as incomplete, and is sent again.
const movePartsAsLines = sql`
  truncate move_parts;
  alter table move_parts set unlogged;
  alter table move_parts rename "json" to lines;
`;

/** Run in the order of their names. One that has been released is never changed. */
export const migrations: Record<string, Migration> = {
  '001-first': { up: async (db) => void (await first.execute(db)) },
  '002-plain-move-parts': { up: async (db) => void (await plainMoveParts.execute(db)) },
  '003-move-parts-as-lines': { up: async (db) => void (await movePartsAsLines.execute(db)) },
};
