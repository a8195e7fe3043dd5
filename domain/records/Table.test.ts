import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Table } from './Table';

const tag = fc.constantFrom('a', 'b', 'c');
const row = fc.record({ id: fc.nat(400).map(String), tags: fc.uniqueArray(tag), deleted: fc.boolean() });
const ids = (rows) => rows.map(({ id }) => id).sort();

test('a table answers as a plain map would, and earlier tables stay as they were', () => {
  const property = fc.property(
    fc.array(fc.array(row, { maxLength: 150, size: 'max' }), { maxLength: 8 }),
    (writes) => {
      let table = new Table();
      const model = new Map();
      const versions = writes.map((rows) => {
        table = table.with(rows);
        rows.forEach((each) => model.set(each.id, each));
        return { table, rows: [...model.values()] };
      });

      for (const version of versions) {
        expect(version.table.stored).toEqual(version.rows);
        expect(version.table.live).toEqual(version.rows.filter(({ deleted }) => !deleted));
        expect(ids(version.table.where('tags', 'a'))).toEqual(
          ids(version.rows.filter(({ tags }) => tags.includes('a'))),
        );
      }
    },
  );
  fc.assert(property, { seed: 27001, numRuns: 40 });
});
