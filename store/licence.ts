import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isReadOnly, type LicenceStatus, type Standing, standingOf } from '@/domain/licence/standing';
import type { Actor } from '@/domain/permissions/actor';
import type { Clock } from '@/lib/clock';
import type { LicenceService } from '@/lib/licence/LicenceService';

const checkIntervalMs = 10 * 60 * 1000;

interface LicenceState {
  status?: LicenceStatus;
  standing?: Standing;
  activate: (key: string) => Promise<void>;
  /** Keeps the actor's `readOnly` in step with a service, until the returned function is called. */
  govern: (actor: StoreApi<Actor>, service: LicenceService) => () => void;
}

export const createLicenceStore = (clock: Clock) =>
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

      govern(actor, service) {
        const mine = (governed = { actor, service });
        let checkedAt = clock.now().getTime();
        // When asking fails, what is known goes on deciding.
        const learn = (asking: Promise<LicenceStatus>) =>
          asking.then((status) => governed === mine && apply(status)).catch(() => undefined);

        set({ status: undefined, standing: undefined });
        void learn(service.status()).then(() => learn(service.check()));
        return clock.onTick(() => {
          apply();
          if (Math.abs(clock.now().getTime() - checkedAt) < checkIntervalMs) return;
          checkedAt = clock.now().getTime();
          void learn(service.check());
        });
      },
    };
  });
