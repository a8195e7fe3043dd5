import { CompiledQuery } from 'kysely';

import type { Database } from './Schema';

/** For what every sync runs, where building the query anew would cost more than sending it. */
export const statement =
  <Row>(text: string) =>
  async (db: Database, ...values: unknown[]): Promise<Row[]> =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;

export const first = <Row>([row]: Row[]): Row | undefined => row;

/** For an aggregate, which always gives one row. */
export const only = <Row>([row]: Row[]) => row as Row;
