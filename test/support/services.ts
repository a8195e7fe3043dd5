import { randomUUID } from 'node:crypto';

import { memoryStorage } from '@/dev/memoryStorage';
import { judgeTestKey } from '@/dev/testLicences';
import { isLoopback } from '@/lib/backend/address';
import type { Network } from '@/lib/backend/Backend';
import { createHttp } from '@/lib/backend/httpBackend';
import { createDeviceLicence } from '@/lib/licence/deviceLicence';
import type { Services } from '@/lib/services';

import { nodeCipher } from './cipher';

export function testClock(start = '2027-01-08T09:00:00') {
  const listeners = new Set<() => void>();
  let now = new Date(start);
  return {
    now: () => now,
    onTick(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    moveTo(moment: string | Date) {
      now = new Date(moment);
      listeners.forEach((listener) => listener());
    },
  };
}

/** It never says that a sync is due. */
export const testNetwork: Network = {
  connect: createHttp({ proxy: false }),
  allowsPlainHttp: isLoopback,
  suggestedAddress: '',
  isOnline: async () => true,
  onSyncDue: () => () => {},
};

/** Services for a test outside the browser: everything in memory, and a clock that stands still. */
export function testServices<Own extends Partial<Services>>(own = {} as Own) {
  const device = { ...memoryStorage(), clock: testClock(), ...own };
  return {
    licence: createDeviceLicence(device, judgeTestKey),
    createCipher: nodeCipher,
    files: {
      pick: async () => [],
      takePhoto: async () => [],
      save: async () => {},
      view: async () => {},
      removeCopies() {},
    },
    network: testNetwork,
    pdf: {
      render: async (report) => new TextEncoder().encode(JSON.stringify(report)),
      checkLogo: async () => {},
    },
    newId: () => randomUUID(),
    keyboard: { label: () => '', listen: () => () => {} },
    writerLock: { acquire: async () => true },
    systemLanguage: 'en',
    ...device,
  } satisfies Services;
}
