import type { BrowserContext } from '@playwright/test';

import type { Scenario } from '@/dev/Scenario';
import type { Parts } from '@/server/context';
import { databaseUrl, postgresStore, startServer } from '@/test/support/server';

import { Bergfried } from './Bergfried';
import { expect, test as base, webRoot } from './fixtures';

interface Login {
  username: string;
  password: string;
}

export async function submitSignIn(app: Bergfried, { username, password }: Login) {
  await app.fill('User name', username);
  await app.fill('Password', password);
  await app.press('Sign in');
}

type Team = Awaited<ReturnType<typeof startServer>> & {
  /** Another browser profile. With a login, it has been through the first launch up to signing in. */
  device: (login?: Login) => Promise<Bergfried>;
};

/** The real server with the web build: on PostgreSQL where there is one, as under CI, and in memory otherwise. */
export const test = base.extend<{
  startTeam: (scenario?: Scenario, parts?: Partial<Parts>) => Promise<Team>;
}>({
  startTeam: async ({ browser }, provide) => {
    const opened: Pick<BrowserContext, 'close'>[] = [];
    const errors: string[] = [];

    await provide(async (scenario, parts) => {
      const server = await startServer({
        ...parts,
        scenario,
        webRoot,
        store: databaseUrl ? await postgresStore() : undefined,
      });
      opened.push(server);
      async function device(login?: Login) {
        const context = await browser.newContext();
        opened.unshift(context);
        const app = new Bergfried(await context.newPage(), server.origin);
        app.page.on('pageerror', (error) => errors.push(error.message));
        if (!login) return app;
        await app.goto('/');
        await app.choose('Mode', 'Server');
        await submitSignIn(app, login);
        return app;
      }
      return { ...server, device };
    });
    for (const each of opened) await each.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
