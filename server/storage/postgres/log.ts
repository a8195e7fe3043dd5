import { present, unique } from '@/domain/collections';

import type { Recollection, Stretch } from '../model';
import type { Log, Range } from '../Store';
import type { Database } from './Schema';
import { first, only, statement } from './statement';

// In every statement, $1 is the organisation.

/**
 * As the indexes spell it. Given the organisation as a condition of its own, PostgreSQL reads that
 * organisation's whole log for as long as its statistics take it for a short one.
 */
const keyOf = (column: string) => `(${column} || '/' || organisation_id)`;
const is = (column: string, value: string) => `${keyOf(column)} = ${value} || '/' || $1`;
const isOurs = 'organisation_id = $1';
const isCurrent = `not exists (select from versions where ${is('record_id', 'page.record_id')} and stamp > page.stamp)`;
const keysIn = (organisationId: string, values: readonly string[]) =>
  unique(values).map((value) => `${value}/${organisationId}`);
const bearings = (anchorKeys: string) => `
  (select count(*) from versions where ${keyOf('rev')} = any(${anchorKeys})) = cardinality(${anchorKeys}) as is_anchored,
  (select json_build_object('stamp', stamp, 'rev', rev) from versions where ${isOurs} order by stamp desc limit 1) as newest`;

/**
 * Its end is found first, from the stamps alone, so that no plan reads or sorts the rows beyond it. The limit is
 * a subquery for the same reason: a planner that saw it exceed its estimate would sort the rest of the log.
 */
function stretchOf(chosen: string, column: '"row"' | 'history', isShown = 'true') {
  const items = column === 'history' ? `nullif(left(substr(text, 2), -1), '')` : 'text';
  const read = statement<Stretch>(`
    select
      coalesce(string_agg(${items}, ',') filter (where is_shown), '') as items,
      coalesce(max(stamp) filter (where is_shown), max(stamp)) as next,
      count(*) >= $3 or coalesce(max(total), 0) >= $4 as more,
      ${bearings('$5')}
    from (
      select stamp, text, total, ${isShown} as is_shown
      from (
        select stamp, record_id, ${column} as text,
          sum(octet_length(${column})) over (order by stamp rows unbounded preceding) as total
        from versions
        where ${chosen} and stamp > $2 and stamp <= (
          select max(stamp)
          from (select stamp from versions where ${chosen} and stamp > $2 order by stamp limit (select $3::bigint)) stamps
        )
      ) page
      where total - octet_length(text) < $4
      order by stamp
    ) stretch`);
  return (db: Database, organisationId: string, { since, rows, bytes, anchor }: Range, ...rest: string[]) =>
    read(db, organisationId, since, rows, bytes, keysIn(organisationId, present([anchor])), ...rest).then(
      only,
    );
}

const rows = { all: stretchOf(isOurs, '"row"'), current: stretchOf(isOurs, '"row"', isCurrent) };
const wholeHistory = stretchOf(isOurs, 'history');
const recordHistory = stretchOf(is('record_id', '$6'), 'history');

// Neither an id nor JSON holds a line break, and a column sent as lines needs no escaping.
const columns = ['stamp', 'recordId', 'rev', 'changeId', 'row', 'history'] as const;
const lines = (place: number) => `string_to_array($${place}, chr(10), '')`;
const append = statement(`
  insert into versions (organisation_id, stamp, record_id, rev, change_id, "row", history)
  select $1, unnest(${lines(2)}::bigint[]), ${[3, 4, 5, 6, 7].map((place) => `unnest(${lines(place)})`).join()}`);

const current = statement<{ row: string }>(
  `select "row" from versions where ${is('record_id', '$2')} order by stamp desc limit 1`,
);

const recall = statement<Recollection>(`
  select coalesce(json_agg(known), '[]') as known, ${bearings('$4')}
  from (
    select change_id as "changeId", true as "isApplied", "row" as json
    from versions where ${keyOf('change_id')} = any($3)
    union all
    select change_id, false, result from rejections where ${isOurs} and change_id = any($2)
  ) known`);

export const logTable = (db: Database, organisationId: string): Log => ({
  append: (added) =>
    append(db, organisationId, ...columns.map((name) => added.map((version) => version[name]).join('\n'))),
  rows: (range, which) => rows[which](db, organisationId, range),
  history: (range, recordId) =>
    recordId ? recordHistory(db, organisationId, range, recordId) : wholeHistory(db, organisationId, range),
  current: async (recordId) => first(await current(db, organisationId, recordId))?.row,
  reject: (rejections) =>
    db
      .insertInto('rejections')
      .values(rejections.map((each) => ({ ...each, organisationId })))
      .execute(),
  recall: (changeIds, anchors) =>
    recall(
      db,
      organisationId,
      changeIds,
      keysIn(organisationId, changeIds),
      keysIn(organisationId, anchors),
    ).then(only),
});
