import { type SelectQueryBuilder, sql } from 'kysely';

import type { Version } from '../model';
import type { OrganisationTables, Range } from '../Store';
import type { Database, Schema } from './Schema';

type Versions = SelectQueryBuilder<Schema, 'versions', object>;

const isCurrent = sql<boolean>`stamp = (
  select max(same.stamp) from versions same
  where same.record_id = versions.record_id and same.organisation_id = versions.organisation_id
)`;

export function logTable(db: Database, organisationId: string): OrganisationTables['log'] {
  const versions = (): Versions => db.selectFrom('versions').where('organisationId', '=', organisationId);

  function page(chosen: Versions, column: 'row' | 'history', { since, rows, bytes }: Range) {
    const size = sql`octet_length(${sql.ref(column)})`;
    const next = chosen
      .select(['stamp', 'row', 'history'])
      .select(sql<number>`sum(${size}) over (order by stamp rows unbounded preceding) - ${size}`.as('start'))
      .where('stamp', '>', since)
      .orderBy('stamp')
      .limit(rows);
    return db.selectFrom(next.as('next')).where('start', '<', bytes).orderBy('stamp');
  }

  return {
    append(added) {
      // Neither an id nor JSON holds a line break, and a column sent as lines needs no escaping.
      const column = (name: keyof Version) =>
        sql`string_to_array(${added.map((version) => version[name]).join('\n')}, chr(10), '')`;
      return sql`
        insert into versions (organisation_id, stamp, record_id, rev, change_id, "row", history)
        select ${organisationId}, * from unnest(
          ${column('stamp')}::bigint[], ${column('recordId')}, ${column('rev')},
          ${column('changeId')}, ${column('row')}, ${column('history')}
        )`.execute(db);
    },

    rows: (range, which) =>
      page(which === 'all' ? versions() : versions().where(isCurrent), 'row', range)
        .select(['stamp', 'row'])
        .execute(),

    history: (range, recordId) =>
      page(recordId ? versions().where('recordId', '=', recordId) : versions(), 'history', range)
        .select(['stamp', 'history'])
        .execute(),

    current: (recordId) =>
      versions()
        .select(['stamp', 'row'])
        .where('recordId', '=', recordId)
        .orderBy('stamp', 'desc')
        .limit(1)
        .executeTakeFirst(),

    has: async (rev) =>
      (await versions().select('rev').where('rev', '=', rev).executeTakeFirst()) !== undefined,

    madeBy: (changeIds) =>
      versions()
        .select(['changeId', 'row'])
        .where('changeId', '=', sql<string>`any(${changeIds})`)
        .$narrowType<{ changeId: string }>()
        .execute(),
  };
}
