import fc from 'fast-check';
import { expect } from 'vitest';

import { describe, fieldsOf, kinds } from '@/domain/records/descriptions';
import { parseRecord } from '@/domain/records/validation';
import { problems } from '@/locales/problems';

import { onBothStores } from './support/contract';
import { sampleValues } from './support/samples';
import { adding } from './support/syncing';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
  fc.constantFrom('', '\0', 'scope', 'constructor', 'R-999999999', 1e15, -1, 2.5, [null], [[]], {
    toString: null,
  }),
);

const someOf = (names: string[], maxKeys: number) =>
  fc.dictionary(fc.constantFrom(...names), junk, { maxKeys });

/** A good change to one of a few records, with some of its parts spoilt. */
const spoiltChange = fc.constantFrom(...kinds).chain((kind) =>
  fc.record({
    kind: fc.constant(kind),
    id:
      describe(kind).lifetime === 'single'
        ? fc.constant(kind)
        : fc.constantFrom(`${kind}-1`, `${kind}-2`, 'shared'),
    values: someOf([...fieldsOf(kind).map(({ name }) => name), 'id', 'deleted', 'updatedAt', 'unknown'], 2),
    envelope: fc.option(someOf(['changeId', 'collection', 'id', 'baseRev', 'data'], 1), { freq: 2 }),
  }),
);

onBothStores((test) => {
  test('any push is applied as valid records or clearly refused', async ({ officer, owner }) => {
    const context = await officer.writeContext();
    const rows = new Map((await officer.pull()).map((row) => [row.id, row]));
    const [outcomes, answered] = [new Set(), new Set()];

    async function check(client, plans) {
      const changes = plans.map(({ kind, id, values, envelope }) => ({
        ...adding(kind, { ...sampleValues(kind, context), ...values }, id),
        baseRev: rows.get(id)?.rev ?? null,
        ...envelope,
      }));
      const { status, body } = await client.send('POST /sync/push', { protocol: 1, changes });
      if (status === 400) return void outcomes.add(body.error);

      expect(body.results?.map(({ changeId }) => changeId)).toEqual(changes.map(({ changeId }) => changeId));
      for (const { changeId, outcome, row, reason } of body.results) {
        outcomes.add(outcome);
        if (reason) expect(problems).toHaveProperty(reason.code);
        else expect(parseRecord(row.collection, row.data)).toEqual({ record: row.data });
        if (outcome === 'applied' && !answered.has(changeId)) rows.set(row.id, row);
        answered.add(changeId);
      }
    }
    const pushes = fc.array(spoiltChange, { minLength: 1, maxLength: 8 });
    await fc.assert(fc.asyncProperty(fc.constantFrom(officer, owner), pushes, check), {
      seed: 27_001,
      numRuns: 300,
    });

    expect(outcomes).toEqual(new Set(['applied', 'conflict', 'refused', 'badRequest']));
    expect(new Map((await officer.pull()).map((row) => [row.id, row]))).toEqual(rows);
  });

  test('a small push cannot ask for a huge answer', async ({ officer }) => {
    const parties = Array(100).fill({ name: 'Customers', requirement: 'x'.repeat(50_000) });
    const large = adding('scope', { parties }, 'scope');
    await officer.save(large);
    const conflicts = Array.from({ length: 1_000 }, () => adding('scope', {}, 'scope'));
    await expect(officer.push(...conflicts)).rejects.toThrow('tooLarge');
    await expect(officer.push(...Array(1_000).fill({ changeId: large.changeId }))).rejects.toThrow(
      'tooLarge',
    );
  });
});
