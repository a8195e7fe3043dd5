import { criteriaSubject } from '@/domain/approvals/approval';
import { approvalStanding } from '@/domain/approvals/standing';
import type { Asset } from '@/domain/assets/asset';
import { highestNeed, primariesOf, secondariesOf } from '@/domain/assets/protection';
import { derived, unique } from '@/domain/collections';
import { among, rule, stateFor } from '@/domain/readiness/rule';
import type { Isms, Records } from '@/domain/records/Records';
import { perRecord } from '@/domain/records/remembered';
import { isCurrent } from '@/domain/risks/criteria';
import { scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { isClosed } from '@/domain/risks/state';

export const liveRisks = among('risks', (risk) => !isClosed(risk));

const idsAmong = derived((lists: readonly string[]) => new Set(unique(lists).join().split(',')));

/** Tells whether an asset has an open risk of some sort. */
export function concernedBy(isOfSort: (risk: Risk) => boolean) {
  // As text, which stays equal through a save that leaves the assets alone.
  const assetIds = perRecord('risks', (risk) =>
    !isClosed(risk) && isOfSort(risk) ? [risk.assetId, ...risk.furtherAssetIds].join() : '',
  );
  const concerned = derived((records: Records) => idsAmong(assetIds({ records })));
  return ({ id }: Asset, { records }: Pick<Isms, 'records'>) => concerned(records).has(id);
}

export const hasRisk = concernedBy(() => true);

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
