import { type RawBuilder, sql } from 'kysely';

import type { Excerpt, Version } from '../model';
import type { Log, Range } from '../Store';
import type { Database } from './Schema';

/**
 * As the indexes spell it. Given the organisation as a condition of its own, PostgreSQL reads that
 * organisation's whole log for as long as its statistics take it for a short one.
 */
const keyOf = (column: string) => sql`(${sql.raw(column)} || '/' || organisation_id)`;

export function logTable(db: Database, organisationId: string): Log {
  const keyFor = (value: string) => `${value}/${organisationId}`;
  const select = async <Row>(query: RawBuilder<Row>) => (await query.execute(db)).rows;
  const isOurs = sql`organisation_id = ${organisationId}`;
  const isOf = (recordId: string) => sql`${keyOf('record_id')} = ${keyFor(recordId)}`;
  const isSuperseded = sql`exists (
    select from versions where ${keyOf('record_id')} = page.record_id || ${keyFor('')} and stamp > page.stamp
  )`;

  // The page's end is found first, from the stamps alone, so that no plan reads or sorts the rows beyond it.
  const page = (
    chosen: RawBuilder<unknown>,
    column: 'row' | 'history',
    { since, rows, bytes }: Range,
    isLeftOut = sql`false`,
  ) =>
    select(sql<Excerpt>`
      select stamp, rev, size, case when not ${isLeftOut} then text end as text
      from (
        select stamp, rev, record_id, text, size,
          sum(size) over (order by stamp rows unbounded preceding) as total
        from versions, lateral (select ${sql.ref(column)} as text, octet_length(${sql.ref(column)}) as size) excerpt
        where ${chosen} and stamp > ${since} and stamp <= (
          select max(stamp)
          from (select stamp from versions where ${chosen} and stamp > ${since} order by stamp limit ${rows}) stamps
        )
      ) page
      where total - size < ${bytes}
      order by stamp`);

  return {
    append(added) {
      // Neither an id nor JSON holds a line break, and a column sent as lines needs no escaping.
      const column = (name: keyof Version) =>
        sql`string_to_array(${added.map((version) => version[name]).join('\n')}, chr(10), '')`;
      return select(sql`
        insert into versions (organisation_id, stamp, record_id, rev, change_id, "row", history)
        select ${organisationId}, * from unnest(
          ${column('stamp')}::bigint[], ${column('recordId')}, ${column('rev')},
          ${column('changeId')}, ${column('row')}, ${column('history')}
        )`);
    },

    rows: (range, which) => page(isOurs, 'row', range, which === 'current' ? isSuperseded : undefined),

    history: (range, recordId) => page(recordId ? isOf(recordId) : isOurs, 'history', range),

    async current(recordId) {
      const [version] = await select(
        sql<{ row: string }>`select "row" from versions where ${isOf(recordId)} order by stamp desc limit 1`,
      );
      return version?.row;
    },

    has: async (rev) =>
      (await select(sql`select from versions where ${keyOf('rev')} = ${keyFor(rev)}`)).length > 0,

    reject: (rejections) =>
      db
        .insertInto('rejections')
        .values(rejections.map((each) => ({ ...each, organisationId })))
        .execute(),

    known: (changeIds) =>
      select(sql`
        select change_id, true as is_applied, "row" as json
        from versions where ${keyOf('change_id')} = any(${changeIds.map(keyFor)})
        union all
        select change_id, false, result from rejections where ${isOurs} and change_id = any(${changeIds})`),
  };
}
