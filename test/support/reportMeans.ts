import { createStore } from 'zustand/vanilla';

import { memoryBlobStore } from '@/dev/memoryStorage';
import type { Scenario } from '@/dev/Scenario';
import type { Subject } from '@/domain/approvals/approval';
import type { Bytes } from '@/lib/blobs/BlobStore';
import { prepareApproval } from '@/store/approvals';
import type { ReportMeans } from '@/store/reportFiles';

import { testServices } from './services';

/** What exporting needs, over a scenario's records. A "PDF" here is its report as JSON. */
export function reportMeans(scenario: Scenario) {
  const stored = new Map<string, Bytes>();
  const saved = new Map<string, Buffer>();
  const blobs = memoryBlobStore(stored);
  const { pdf, files } = testServices();

  const means = (): ReportMeans => ({
    services: {
      pdf,
      files: {
        ...files,
        async save({ name, parts }) {
          const all = [];
          for await (const part of parts) all.push(part);
          saved.set(name, Buffer.concat(all));
        },
      },
    },
    workspace: {
      blobs,
      isms: createStore(() => scenario.isms),
      history: {
        async *all() {
          yield scenario.history;
        },
      },
    },
  });

  async function approveAsManagement(subject: Subject) {
    scenario.as({ role: 'management' }).write(await prepareApproval(subject, '', scenario.records, blobs));
  }

  return { means, blobs, stored, saved, approveAsManagement };
}
