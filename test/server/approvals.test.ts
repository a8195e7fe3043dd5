import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { soaSubject } from '@/domain/approvals/approval';
import { approve } from '@/domain/approvals/approve';
import { writeSnapshot } from '@/domain/approvals/snapshot';
import type { Role } from '@/domain/permissions/actor';
import { sha256 } from '@/server/auth/secrets';

import { reportScenario } from '../support/reportScenario';
import { directServer } from '../support/server';

test('the server takes a release of the SoA only from management, and never gives its number twice', async () => {
  const { scenario } = reportScenario();
  const server = await directServer({ scenario });
  const bytes = writeSnapshot(soaSubject, scenario.records);
  const hash = sha256(bytes);

  async function release(role: Role, signerRole = role) {
    const user = await server.signInAs(role);
    await user.call('PUT /attachments/:hash', bytes, { hash });
    const { id, values } = approve(soaSubject, '', { hash, size: bytes.length }, scenario.context);
    const data = { ...values, approvedBy: user.userId, signerName: user.displayName, signerRole };
    const change = { changeId: randomUUID(), collection: 'approvals', id, baseRev: null, data };
    return (await user.send('POST /sync/push', { protocol: 1, changes: [change] })).body.results[0];
  }

  expect((await release('officer')).reason).toEqual({ code: 'managementApproves' });
  expect((await release('officer', 'management')).reason).toEqual({ code: 'notYourSignature' });
  expect((await release('riskOwner')).reason).toEqual({ code: 'forbidden' });
  expect((await release('management')).row.data.version).toBe(1);
  expect((await release('management')).row.data.version).toBe(2);
});
