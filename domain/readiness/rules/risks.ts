import { criteriaSubject } from '@/domain/approvals/approval';
import { approvalStanding } from '@/domain/approvals/standing';
import type { Asset } from '@/domain/assets/asset';
import { highestNeed, primariesOf, secondariesOf } from '@/domain/assets/protection';
import { derived } from '@/domain/collections';
import { among, rule, stateFor } from '@/domain/readiness/rule';
import type { Isms } from '@/domain/records/Records';
import { isCurrent } from '@/domain/risks/criteria';
import { scoreOf } from '@/domain/risks/rating';
import { isClosed } from '@/domain/risks/state';

export const liveRisks = among('risks', (risk) => !isClosed(risk));

const assetIdsAtRisk = derived((isms: Isms) => {
  const ids = new Set<string | null>();
  for (const { assetId, furtherAssetIds } of liveRisks.members(isms)) {
    ids.add(assetId);
    for (const id of furtherAssetIds) ids.add(id);
  }
  return ids;
});

export const hasRisk = (asset: Asset, isms: Isms): boolean => assetIdsAtRisk(isms).has(asset.id);

const linkedAssets = (asset: Asset, { records }: Isms) =>
  asset.kind === 'primary' ? secondariesOf(asset, records) : primariesOf(asset, records);

export const keyAssets = among('assets', (asset, { records }) => highestNeed(asset, records) >= 3);

export const riskRules = {
  // Every step of the scales has a built-in definition, so only the approval can be missing.
  criteriaApproved: rule('criteria', ({ records }) => {
    const isApproved = approvalStanding(criteriaSubject, records) === 'approved';
    const inUse = records.all('criteria').length + records.all('risks').length > 0;
    return { state: stateFor(inUse || isApproved, isApproved), failing: [] };
  }),
  risksOwned: liveRisks.every((risk) => risk.ownerId !== null),
  risksRated: liveRisks.every((risk) => scoreOf(risk) !== null),
  keyAssetsAssessed: keyAssets.every(
    (asset, isms) => hasRisk(asset, isms) || linkedAssets(asset, isms).some((each) => hasRisk(each, isms)),
  ),
  assessmentsCurrent: liveRisks.every(
    (risk, isms) => scoreOf(risk) !== null && isCurrent(risk.assessedOn, isms),
  ),
};
