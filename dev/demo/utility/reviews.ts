import { finalise } from '@/domain/reviews/finalising';
import type { Review } from '@/domain/reviews/review';

import { action } from './actions';
import type { Year } from './Year';

const inputs: Review['inputs'] = {
  earlierDecisions:
    'This is the first review. The budget that was granted at the start has been spent as planned.',
  contextChanges: 'The fibre network joined the scope. Two utilities in the region were hit by ransomware.',
  partyNeeds: 'The insurer now asks for a second factor and offline backups. We have both.',
  deviations: 'Of three nonconformities, two are remedied and verified. The supplier assessments are slow.',
  measurements: 'Phishing clicks have more than halved. Critical updates still take nearly three weeks.',
  auditResults:
    'Two internal audits covered every clause. The one major finding concerned leavers’ accounts.',
  objectives: 'Training is nearly there. The substations will miss their date at the present pace.',
  feedback: 'The council welcomed the report. Fitters find signing in on tablets slow.',
  risks: 'The highest open risk is the path from the office network to the control system.',
  opportunities: 'Share drills and on-call duty with the neighbouring utility.',
};

const decisions = [
  ['Hire a second telecontrol engineer', 'staff', 110],
  ['Hold a blackout drill with the neighbouring utility', 'grid', 18],
] as const;

export function reviews(year: Year) {
  const id = year.id('reviews', 'first');
  const attendees = (['director', 'officer', 'it', 'grid', 'finance'] as const).map(year.person);

  year.set(-35, 'officer', 'reviews', 'first', {
    title: 'Review of the first year',
    date: year.day(-30),
    attendees,
    inputs,
  });
  for (const [text, who, due] of decisions)
    action(year, text, { who, raised: -30, due }, { sourceId: id, kind: 'improvement' });
  year.set(-30, 'director', 'reviews', 'first', {
    decisions: [
      ...decisions.map(([text]) => ({ text, actionId: year.id('actions', text) })),
      { text: 'Apply for certification', actionId: null },
    ],
  });
  year.at(-30, 'director', (scenario) => {
    scenario.write((context) => [finalise(scenario.get('reviews', id), context)]);
    scenario.approve({ kind: 'reviews', id });
  });
  year.set(-29, 'officer', 'reviews', 'next', {
    title: 'Review after stage 1',
    date: year.day(85),
    attendees,
  });
}
