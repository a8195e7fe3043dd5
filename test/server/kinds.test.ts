import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { roles } from '@/domain/permissions/actor';
import { describe, fieldsOf, kinds } from '@/domain/records/descriptions';
import { linkFieldsOf } from '@/domain/records/links';
import { edit } from '@/domain/writing/edit';
import { planWrite } from '@/domain/writing/plan';

import { onBothStores } from './support/contract';
import { sampleValues } from './support/samples';
import { adding, changing, syncing, verdictOf } from './support/syncing';

/** Sends what the app would make of the values, even where the app would refuse, and compares the verdicts. */
async function attempt(client, kind, id, valuesFor) {
  const context = await client.writeContext();
  const { changes, problems } = planWrite([edit(kind, id, valuesFor(context))], context);
  const stored = (await client.all(kind)).find((row) => row.id === id);
  const [result] = await client.push({ ...adding(kind, changes[0].after, id), baseRev: stored?.rev ?? null });

  expect(verdictOf(result), client.role).toBe(problems[0]?.code ?? 'applied');
  expect((await client.all(kind)).find((row) => row.id === id)).toEqual(result.row ?? stored);
  return result.row;
}

async function addSample(client, kind) {
  const { lifetime, idOf = () => (lifetime === 'single' ? kind : randomUUID()) } = describe(kind);
  const values = sampleValues(kind, await client.writeContext());
  return attempt(client, kind, idOf(values), () => values);
}

/** Each role tries to add a record, after those that it has to link to. Gives the rows that were applied. */
async function addSamples(clients, kind) {
  for (const { required, targets } of linkFieldsOf(kind))
    if (required && targets !== 'any' && targets[0] !== 'users') await addSamples(clients, targets[0]);
  const rows = new Map();
  for (const client of clients) {
    const row = await addSample(client, kind);
    if (row) rows.set(row.id, row);
  }
  expect(rows.size, `some role can add ${kind}`).toBeGreaterThan(0);
  return [...rows.values()];
}

const everyRole = (organisation) =>
  Promise.all(roles.map((role) => organisation.signInAs(role).then(syncing)));

onBothStores((test) => {
  test.for(kinds)(
    '%s: each role may add, edit and delete just what the app allows',
    async (kind, { organisation }) => {
      const clients = await everyRole(organisation);
      const rows = await addSamples(clients, kind);
      const { name } = fieldsOf(kind).find(
        ({ type, managed }) => ['line', 'text', 'rows', 'group'].includes(type) && !managed,
      );

      for (const client of clients.reverse()) {
        for (const { id } of rows) {
          await attempt(client, kind, id, (context) => ({ [name]: sampleValues(kind, context)[name] }));
          await attempt(client, kind, id, ({ records }) => ({
            deleted: records.get(kind, id) !== undefined,
          }));
        }
      }
    },
  );

  test.for(kinds)(
    '%s: another organisation neither sees nor touches them',
    async (kind, { organisation, stranger }) => {
      const clients = await everyRole(organisation);
      const [row] = await addSamples(clients, kind);
      const log = await clients[0].pull({ history: 'true' });

      const seen = JSON.stringify([
        await stranger.pull({ history: 'true' }),
        await stranger.call('GET /sync/history', { id: row.id }),
        await stranger.push(changing(row, { deleted: true }), adding(kind, {}, row.id)),
      ]);
      expect(JSON.stringify(row)).toContain('Größe');
      expect(seen).not.toContain('Größe');
      expect(seen).not.toContain(row.rev);
      expect(await clients[0].pull({ history: 'true' })).toEqual(log);
    },
  );
});
