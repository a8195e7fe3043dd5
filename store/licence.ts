import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isReadOnly, type LicenceStatus, type Standing, standingOf } from '@/domain/licence/standing';
import type { Actor } from '@/domain/permissions/actor';
import type { LicenceService } from '@/lib/licence/LicenceService';
import type { Services } from '@/lib/services';

import type { Workspace } from './openWorkspace';

const checkIntervalMs = 10 * 60 * 1000;

interface LicenceState {
  status?: LicenceStatus;
  standing?: Standing;
  activate: (key: string) => Promise<void>;
  /** Keeps the workspace's `readOnly` in step with its licence, until the returned function is called. */
  govern: (workspace: Workspace) => () => void;
}

export const createLicenceStore = ({ clock, licence }: Services) =>
  createStore<LicenceState>((set, get) => {
    let governed: { actor: StoreApi<Actor>; service: LicenceService } | undefined;

    function apply(status = get().status) {
      if (!status || !governed) return;
      const standing = standingOf(status, clock.now());
      if (!dequal([status, standing], [get().status, get().standing])) set({ status, standing });
      const readOnly = isReadOnly(standing);
      if (readOnly !== governed.actor.getState().readOnly) governed.actor.setState({ readOnly });
    }

    return {
      activate: async (key) => apply(await governed?.service.activate(key)),

      govern({ actor, sync }) {
        const service = sync?.licence ?? licence;
        const mine = (governed = { actor, service });
        let checkedAt = clock.now().getTime();
        // When asking fails, what is known goes on deciding.
        const learn = (asking: Promise<LicenceStatus>) =>
          asking.then((status) => governed === mine && apply(status)).catch(() => undefined);

        function check() {
          checkedAt = clock.now().getTime();
          void learn(service.check());
        }

        set({ status: undefined, standing: undefined });
        void learn(service.status()).then(check);
        const stops = [
          clock.onTick(() => {
            apply();
            // Whoever cannot edit is waiting for the answer to change.
            if (actor.getState().readOnly || Math.abs(clock.now().getTime() - checkedAt) >= checkIntervalMs)
              check();
          }),
          sync?.status.subscribe(({ error }, before) => {
            if (before.error && !error) check();
          }),
        ];
        return () => stops.forEach((stop) => stop?.());
      },
    };
  });
