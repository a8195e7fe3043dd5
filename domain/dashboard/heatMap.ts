import { derived, mapValues } from '@/domain/collections';
import { noValue, selection } from '@/domain/lists/list';
import { facetCounts } from '@/domain/lists/select';
import type { Isms } from '@/domain/records/Records';
import { cellName, riskList } from '@/domain/risks/list';
import { levelOf, ratingSteps } from '@/domain/risks/rating';

const notClosed = { open: 'yes' };

function heatMapBy(facet: string, isms: Isms) {
  const counts = facetCounts(selection(riskList, notClosed), facet, isms);
  const risksAt = (value: string) => ({
    count: counts.get(value) ?? 0,
    selection: selection(riskList, { ...notClosed, [facet]: value }),
  });
  return {
    /** In reading order, with the highest likelihood first. */
    cells: [...ratingSteps].reverse().flatMap((likelihood) =>
      ratingSteps.map((impact) => ({
        likelihood,
        impact,
        level: levelOf(likelihood * impact),
        ...risksAt(cellName(likelihood, impact) ?? noValue),
      })),
    ),
    unrated: risksAt(noValue),
  };
}

export type HeatMap = ReturnType<typeof heatMapBy>;

export const heatMaps = mapValues({ firstRating: 'cell', residual: 'residualCell' }, (facet) =>
  derived((isms: Isms) => heatMapBy(facet, isms)),
);
