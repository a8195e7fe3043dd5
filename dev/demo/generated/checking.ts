import { clauseNumbers } from '@/domain/audits/clauses';
import { instantAt } from '@/domain/calendar';
import { mapValues } from '@/domain/collections';
import type { StoredFile } from '@/domain/records/files';
import { reviewInputs } from '@/domain/reviews/review';

import type { Dice } from './Dice';
import { districts, divisions, measures, nthTitle, placeOf, threats, vulnerabilities } from './words';

export function checking(dice: Dice, evidence: () => StoredFile) {
  dice.fill('objectives', (index) => ({
    text: nthTitle(measures, index),
    metric: 'Share of sites covered',
    target: dice.between(80, 100),
    unit: '%',
    due: dice.day(30, 360),
    ownerId: dice.link('users'),
    plan: dice.prose(),
  }));
  dice.fill('measurements', () => ({
    objectiveId: dice.link('objectives'),
    date: dice.day(-360, -1),
    value: dice.between(20, 100),
  }));
  dice.fill('audits', (index) => ({
    title: `Audit of ${placeOf(index)}`,
    scope: dice.prose(),
    criteria: 'ISO/IEC 27001:2022',
    auditorId: dice.link('users'),
    clauses: dice.several(3, 12, () => dice.oneOf(clauseNumbers)),
    ...(dice.percent(70)
      ? { status: 'done' as const, date: dice.day(-360, -1), conclusion: dice.prose() }
      : { date: dice.day(1, 360) }),
  }));
  dice.fill('findings', (index) => ({
    auditId: dice.link('audits'),
    type: dice.oneOf(['nonconformity', 'observation', 'opportunity']),
    text: nthTitle(vulnerabilities, index),
    controlIds: dice.links('controls', 0, 2),
  }));
  dice.fill('reviews', (index) => ({
    title: `Review of ${placeOf(index)}`,
    date: dice.day(-360, -1),
    attendees: dice.links('users', 3, 6),
    inputs: mapValues(reviewInputs, dice.prose),
    decisions: [{ text: nthTitle(measures, index), actionId: null }],
  }));
  dice.fill('incidents', (index) => ({
    title: nthTitle(threats, index),
    description: dice.prose(),
    awareAt: instantAt(dice.day(-360, -2), '08:00'),
    status: dice.oneOf(['closed', 'closed', 'closed', 'open']),
    ownerId: dice.link('users'),
    assetIds: dice.links('assets', 1, 3),
    riskIds: dice.links('risks', 0, 2),
  }));
  dice.fill('actions', (index) => ({
    text: nthTitle(measures, index),
    sourceId: dice.link(dice.oneOf(['findings', 'findings', 'incidents', 'reviews'])),
    rootCause: dice.prose(),
    responsibleId: dice.link('users'),
    due: dice.day(-30, 180),
    status: dice.oneOf(['open', 'done']),
  }));
  dice.fill('documents', (index) => ({
    title: nthTitle(measures, index),
    folder: `${dice.oneOf(divisions)}/${dice.oneOf(districts)}`,
    kind: dice.oneOf(['topicPolicy', 'procedure', 'evidence', 'evidence']),
    version: `1.${dice.between(0, 9)}`,
    ownerId: dice.link('users'),
    reviewDate: dice.day(-30, 330),
    linkedIds: [...dice.links('measures', 1, 4), ...dice.links('controls', 0, 4)],
    attachments: [evidence()],
  }));
}
