import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { directServer } from '../support/server';

test('the server takes a finalised review only from its signer, and no change to it afterwards', async () => {
  const management = await (await directServer()).signInAs('management');
  async function push(data: Record<string, unknown>, baseRev: string | null = null) {
    const change = { changeId: randomUUID(), collection: 'reviews', id: 'review', baseRev, data };
    const { body } = await management.send('POST /sync/push', { protocol: 1, changes: [change] });
    return body.results[0];
  }
  const finalised = {
    date: '2027-01-08',
    finalisedAt: '2027-01-08T10:00:00.000Z',
    finalisedBy: management.userId,
    finalisedRole: 'management',
  };

  for (const other of [{ finalisedBy: 'someone-else' }, { finalisedRole: 'officer' }])
    expect((await push({ ...finalised, ...other })).reason).toEqual({ code: 'notYourSignature' });

  const { outcome, row } = await push(finalised);
  expect(outcome).toBe('applied');
  for (const change of [{ title: 'Other' }, { finalisedAt: null }, { deleted: true }])
    expect((await push({ ...row.data, ...change }, row.rev)).reason).toEqual({ code: 'frozen' });
});
