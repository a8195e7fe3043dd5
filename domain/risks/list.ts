import { present } from '@/domain/collections';
import { frameworkFacets } from '@/domain/frameworks/facets';
import { type ListSpec, optionsOf } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';
import type { Isms } from '@/domain/records/Records';

import { levelOf, levels, residualScoreOf, scoreOf } from './rating';
import { type Risk, riskFields } from './risk';
import { acceptanceStanding, isClosed, stateOf } from './state';

const levelOptions = { labels: 'risks.levels', options: levels } as const;
const levelFor = (score: number | null) => (score === null ? null : levelOf(score));

export const cellName = (likelihood: number | null, impact: number | null) =>
  likelihood === null || impact === null ? null : `${likelihood}x${impact}`;

export const riskFlags = (risk: Risk, isms: Isms) =>
  isClosed(risk)
    ? []
    : present([
        acceptanceStanding(risk, isms) === 'renew' && 'renew',
        risk.treatmentRequest !== '' && 'requested',
      ] as const);

export const riskList: ListSpec<'risks'> = {
  kind: 'risks',
  facets: {
    level: { label: 'risks.level', values: levelOptions, of: (risk) => levelFor(scoreOf(risk)) },
    owner: { label: 'risks.owner', values: 'users', of: (risk) => risk.ownerId },
    state: {
      label: 'risks.fields.state',
      values: optionsOf(riskFields.state),
      of: (risk, { records }) => stateOf(risk, records),
    },
    open: {
      label: 'risks.notClosed',
      values: { labels: 'answers', options: ['yes', 'no'] },
      of: (risk) => (isClosed(risk) ? 'no' : 'yes'),
      rare: true,
    },
    residual: {
      label: 'risks.residualLevel',
      values: levelOptions,
      of: (risk) => levelFor(residualScoreOf(risk)),
      rare: true,
    },
    treatment: {
      label: 'risks.fields.treatment',
      values: optionsOf(riskFields.treatment),
      of: (risk) => risk.treatment,
      rare: true,
    },
    flag: {
      label: 'list.flag',
      values: { labels: 'risks.flags', options: ['renew', 'requested'] },
      of: riskFlags,
      rare: true,
    },
    cell: {
      label: 'risks.firstRating',
      values: 'text',
      of: (risk) => cellName(risk.likelihood, risk.impact),
      rare: true,
    },
    residualCell: {
      label: 'risks.residual',
      values: 'text',
      of: (risk) => cellName(risk.resLikelihood, risk.resImpact),
      rare: true,
    },
    ...frameworkFacets('risks'),
  },
  sorts: {
    score: { label: 'risks.sorts.score', key: scoreOf, descending: true },
    residual: { label: 'risks.sorts.residual', key: residualScoreOf, descending: true },
    ...commonSorts('risks'),
  },
};
