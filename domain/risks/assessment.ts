import { keysOf } from '@/domain/collections';
import { choice, link, links, rating, type ValuesOfFields } from '@/domain/records/fields';
import { sameAt } from '@/domain/records/values';

const treatments = ['modify', 'retain', 'avoid', 'share'] as const;

/** "The risk's values": what an acceptance vouches for. Changing one of them ends it. */
export const assessmentFields = {
  assetId: link('assets'),
  furtherAssetIds: links('assets'),
  threatId: link('threats'),
  vulnerabilityId: link('vulnerabilities'),
  ownerId: link('users'),
  likelihood: rating('likelihood'),
  impact: rating('impact'),
  treatment: choice('risks.treatments', treatments),
  resLikelihood: rating('likelihood'),
  resImpact: rating('impact'),
};

export type Assessment = ValuesOfFields<typeof assessmentFields>;

export const assessmentNames = keysOf(assessmentFields);

export const sameAssessment = (one: Assessment, other: Assessment): boolean =>
  assessmentNames.every((name) => sameAt(one, other, name));
