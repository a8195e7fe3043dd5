import { mapValues } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';

export type Counts = Partial<Record<Kind, number>>;

const usual = {
  assets: 500,
  risks: 2_000,
  measures: 1_000,
  controls: 1_000,
  users: 20,
  assetTemplates: 10,
  threats: 50,
  vulnerabilities: 50,
  acceptances: 100,
  requirementChecks: 60,
  objectives: 10,
  measurements: 40,
  audits: 10,
  findings: 30,
  reviews: 4,
  incidents: 20,
  actions: 40,
  documents: 50,
} satisfies Counts;

/** Every workspace also has its organisation, its officer, a scope and a version of it. */
export const sizes = {
  floor: { assets: 2, risks: 2, measures: 1, controls: 1 },
  usual,
  large: mapValues(usual, (count) => count * 10),
} satisfies Record<string, Counts>;

export type Size = keyof typeof sizes;
