import { expect, onTestFinished, test } from 'vitest';

import { memoryStore } from '@/dev/server/memoryStore';
import { addAccount } from '@/server/accounts/accounts';
import { foundOrganisation } from '@/server/accounts/organisations';
import { hashPassword } from '@/server/auth/passwords';
import { buildServer } from '@/server/buildServer';
import { createContext } from '@/server/context';
import calls from '@/test/fixtures/protocol-1.json';
import { overHttp } from '@/test/support/apiClient';
import { testParts } from '@/test/support/server';

// In the fixture, a text such as "$rev7" stands for a value that the server chooses, and a file is in Base64.
const chosen = new Map<string, unknown>();

function learn(recorded, actual) {
  if (typeof recorded === 'object' && recorded)
    for (const [name, value] of Object.entries(recorded)) learn(value, actual?.[name]);
  else if (/^\$/.test(recorded) && typeof actual === 'string' && !chosen.has(recorded))
    chosen.set(recorded, actual);
}

function filledIn(recorded) {
  if (typeof recorded === 'string')
    return chosen.get(recorded) ?? new Uint8Array(Buffer.from(recorded, 'base64'));
  return recorded && JSON.parse(JSON.stringify(recorded), (_, value) => chosen.get(value) ?? value);
}

async function serverWithAnOfficer() {
  const parts = { ...testParts, store: memoryStore(), now: () => new Date('2027-01-08T10:00Z') };
  const context = createContext(parts);
  const passwordHash = await hashPassword(context, 'only-for-testing');
  await foundOrganisation(context, (locked) =>
    addAccount(locked, { username: 'officer', role: 'officer', passwordHash, mustChangePassword: false }),
  );
  const server = buildServer(parts);
  onTestFinished(() => server.close());
  return overHttp(await server.listen({ host: '127.0.0.1', port: 0 }));
}

test('the calls of the first release get the answers that they got then', { timeout: 60_000 }, async () => {
  const server = await serverWithAnOfficer();
  for (const [index, { route, token, params, input, status, reply }] of calls.entries()) {
    const answer = await server(route, {
      token: filledIn(token),
      params: filledIn(params),
      input: filledIn(input),
    });
    learn(reply, answer.body);
    expect(answer, `call ${index}, ${route}`).toMatchObject({ status, body: filledIn(reply) });
  }
});
