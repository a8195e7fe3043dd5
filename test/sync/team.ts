import { Scenario } from '@/dev/Scenario';
import type { Role } from '@/domain/permissions/actor';

import { Device } from '../support/Device';
import { directServer } from '../support/server';

export const rating = { likelihood: 3, impact: 3, resLikelihood: 2, resImpact: 2 };

/** An organisation with one rated risk, and its officer signed in on a tablet and a laptop. */
export async function team() {
  const scenario = new Scenario();
  const risk = scenario.add('risks', { title: 'Ransomware', ...rating });
  const server = await directServer({ scenario, now: () => scenario.now });
  const deviceOf = (role: Role) => new Device(server.transport).signIn(server.logins[role]);
  const officer = await server.signInAs('officer');

  return {
    server,
    officer,
    id: risk.id,
    deviceOf,
    tablet: await deviceOf('officer'),
    laptop: await deviceOf('officer'),
    versionsOf: async (id: string) =>
      (await officer.call('GET /sync/pull', { history: 'true' })).rows
        .filter((row) => row.id === id)
        .map((row) => row.data),
  };
}
