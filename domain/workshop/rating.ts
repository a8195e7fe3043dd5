import { usualTypeOf } from '@/domain/assets/usualTypes';
import { present, toggled, unique } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import { mayEdit } from '@/domain/permissions/grants';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import { entryOf } from '@/domain/records/types';
import { scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { isAccepted, isClosed } from '@/domain/risks/state';
import { adopt, type Offer, offerOf, type StarterOffers } from '@/domain/starter/offers';
import { type Edit, edit } from '@/domain/writing/edit';

import { distinct, risksOn, waysIn } from './suggestions';

/** One for each digit key. */
const mostMeasures = 5;
const mostBorrowed = 2;

/** The assets' unrated risks. An accepted one is left out, because rating it would end its acceptance. */
export function risksToRate(assetIds: readonly string[], { records, actor }: StarterOffers): Risk[] {
  const risks = records
    .getMany('assets', assetIds)
    .flatMap((asset) => sortedBy(risksOn(asset, records), refOf));
  return distinct(risks).filter(
    (risk) =>
      scoreOf(risk) === null &&
      !isClosed(risk) &&
      !isAccepted(risk, records) &&
      mayEdit(actor, entryOf('risks', risk), records),
  );
}

function usedAgainstSameThreat({ id, threatId }: Risk, records: Records): Offer<'measures'>[] {
  const others = threatId
    ? records.where('risks', 'threatId', threatId).filter((risk) => risk.id !== id)
    : [];
  return sortedBy(records.getMany('measures', unique(others.flatMap((risk) => risk.measureIds))), refOf).map(
    (measure) => offerOf('measures', measure),
  );
}

/**
 * What closes the risk's vulnerability, what the organisation already does against the same threat, and what closes
 * the threat's other ways in. The risk's own links come last, so linking one never moves a number under the fingers.
 */
export function measuresFor(risk: Risk, offers: StarterOffers): Offer<'measures'>[] {
  const { records } = offers;
  const asset = records.get('assets', risk.assetId);
  const closing = (vulnerabilities: ReturnType<typeof waysIn>) =>
    present(vulnerabilities.flatMap(({ item }) => item.measures).map((key) => offers.measures[key]));

  const direct = closing(
    Object.values(offers.vulnerabilities).filter(({ id }) => id === risk.vulnerabilityId),
  );
  const borrowed = usedAgainstSameThreat(risk, records).filter(
    ({ id }) => !direct.some((each) => each.id === id),
  );
  const further = closing(waysIn(risk.threatId, asset && usualTypeOf(asset), offers));
  return distinct([
    ...distinct([...direct, ...borrowed.slice(0, mostBorrowed), ...further, ...borrowed]).slice(
      0,
      mostMeasures,
    ),
    ...records.getMany('measures', risk.measureIds).map((measure) => offerOf('measures', measure)),
  ]);
}

/** Links or unlinks a measure, adding a starter one on first use. A risk that gets one is being modified. */
export function toggleMeasure(
  riskId: string,
  measureId: string,
  { records, measures }: StarterOffers,
): Edit[] {
  const risk = records.get('risks', riskId);
  if (!risk) return [];
  const measureIds = toggled(risk.measureIds, measureId);
  const treatment = risk.treatment ?? (measureIds.includes(measureId) ? 'modify' : null);
  return [
    ...Object.values(measures)
      .filter(({ id }) => id === measureId)
      .flatMap(adopt),
    edit('risks', riskId, { measureIds, treatment }),
  ];
}
