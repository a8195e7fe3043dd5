import { sortedBy } from '@/domain/lists/sorting';
import { holdsAll, searchPatterns } from '@/domain/lists/words';
import type { Wording } from '@/domain/wording/wording';
import type { Edit } from '@/domain/writing/edit';

import { adopt, type Offer, type StarterOffers } from './offers';
import type { StarterKind } from './starter';

/** A starter item as a list to choose from shows it. */
export interface StarterLine {
  id: string;
  exists: boolean;
  title: string;
  facts: string[];
}

const line = ({ id, exists }: Offer<StarterKind>, title: string, ...facts: string[]): StarterLine => ({
  id,
  exists,
  title,
  facts,
});

function allLines(kind: StarterKind, offers: StarterOffers, { t }: Wording): StarterLine[] {
  switch (kind) {
    case 'threats':
      return sortedBy(Object.values(offers.threats), ({ item }) => item.ref ?? null).map((offer) =>
        line(offer, offer.values.title, offer.values.ref, offer.exists ? '' : offer.values.description),
      );
    case 'vulnerabilities':
      return Object.values(offers.vulnerabilities).map((offer) =>
        line(offer, offer.values.title, offer.item.types.map((type) => t(`assets.types.${type}`)).join(', ')),
      );
    case 'measures':
      return Object.values(offers.measures).map((offer) =>
        line(offer, offer.values.title, offer.item.annexA.join(', ')),
      );
    case 'assetTemplates':
      return Object.values(offers.assetTemplates).map((offer) =>
        line(offer, offer.values.name, t(`assets.kinds.${offer.values.kind}`), offer.values.type),
      );
  }
}

export function starterLines(
  kind: StarterKind,
  query: string,
  offers: StarterOffers,
  wording: Wording,
): StarterLine[] {
  const patterns = searchPatterns(query);
  return allLines(kind, offers, wording).filter(({ title, facts }) =>
    holdsAll(patterns, [title, ...facts].join(' ')),
  );
}

export const adoptAll = (kind: StarterKind, ids: readonly string[], offers: StarterOffers): Edit[] =>
  Object.values<Offer<StarterKind>>(offers[kind])
    .filter(({ id }) => ids.includes(id))
    .flatMap(adopt);
