import type { Goal } from '@/domain/assets/asset';
import type { UsualType } from '@/domain/assets/usualTypes';
import type { Pair } from '@/locales/pair';

export interface StarterItem {
  title: Pair;
  description?: Pair;
  /** BSI's number for the elementary threat that corresponds. */
  ref?: string;
}

export interface StarterThreat<VulnerabilityKey = string> extends StarterItem {
  /** What lets it in, the most usual first. */
  vulnerabilities: readonly VulnerabilityKey[];
}

export interface StarterVulnerability<MeasureKey = string> extends StarterItem {
  types: readonly UsualType[];
  /** What helps against it, the most direct first. */
  measures: readonly MeasureKey[];
}

export interface StarterMeasure extends StarterItem {
  annexA: readonly string[];
}

export interface StarterTemplate<PrimaryKey = string> extends StarterItem, Record<Goal, number> {
  type: UsualType;
  /** The primary templates that a secondary one usually serves, the closest first. */
  supports?: readonly PrimaryKey[];
}

/** The keys become part of record ids, so they never change. */
export interface StarterContent {
  threats: Readonly<Record<string, StarterThreat>>;
  vulnerabilities: Readonly<Record<string, StarterVulnerability>>;
  measures: Readonly<Record<string, StarterMeasure>>;
  assetTemplates: Readonly<Record<string, StarterTemplate>>;
  threatsByType: Readonly<Record<UsualType, readonly string[]>>;
}

export const starterKinds = ['threats', 'vulnerabilities', 'measures', 'assetTemplates'] as const;

export type StarterKind = (typeof starterKinds)[number];

export const isStarterKind = (kind: string): kind is StarterKind =>
  starterKinds.some((each) => each === kind);

export const loadStarterContent = async (): Promise<StarterContent> =>
  (await import('./content/starterContent')).starterContent;
