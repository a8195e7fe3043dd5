import { kindOfType } from '@/domain/assets/usualTypes';
import { pick } from '@/domain/collections';
import { annexACatalogue, annexARefs } from '@/domain/controls/annexA';
import { measureStatuses } from '@/domain/measures/measure';
import { roles } from '@/domain/permissions/actor';
import type { StarterTemplate } from '@/domain/starter/starter';
import { wordingFor } from '@/domain/wording/wording';

import type { Dice } from './Dice';
import { measures, nth, nthTitle, placeOf, templates, threats, vulnerabilities } from './words';

const { t } = wordingFor('en');
const controlsPerSection = 20;

function assets(dice: Dice) {
  const like = (some: StarterTemplate[], index: number) => {
    const { type } = nth(some, index);
    const [c, i, a] = [dice.between(1, 4), dice.between(1, 4), dice.between(1, 4)];
    return { name: nthTitle(some, index), kind: kindOfType(type), type: t(`assets.types.${type}`), c, i, a };
  };
  const asset = (kind: string, index: number) => ({
    ...like(
      templates.filter(({ type }) => kindOfType(type) === kind),
      index,
    ),
    ownerId: dice.link('users'),
    description: dice.prose(),
    modules: dice.scenario.records
      .getMany('controls', dice.links('controls', 1, 1))
      .map((each) => pick(each, ['section', 'catalogue'])),
  });
  const { assets: count = 0 } = dice.counts;

  dice.fill('assetTemplates', (index) => like(templates, index));
  dice.fill('assets', (index) => asset('primary', index), Math.ceil(count / 5));
  const primaries = dice.scenario.records.all('assets');
  dice.fill(
    'assets',
    (index) => ({
      ...asset('secondary', index),
      primaryIds: dice.several(1, 3, () => dice.oneOf(primaries).id),
    }),
    count - primaries.length,
  );
}

function control(dice: Dice, index: number) {
  const section = Math.floor(index / controlsPerSection) + 1;
  const applicable = dice.percent(90) ? dice.percent(90) : null;
  return {
    ref: annexARefs[index] ?? `GR.${section}.${(index % controlsPerSection) + 1}`,
    catalogue: index < annexARefs.length ? annexACatalogue : 'Group rules',
    section: annexARefs[index]?.slice(0, 'A.5'.length) ?? `GR.${section}`,
    title: nthTitle(measures, index),
    description: dice.prose(),
    applicable,
    justification: applicable === null ? '' : dice.prose(),
    implStatus: applicable ? dice.oneOf(['notStarted', 'partial', 'implemented']) : undefined,
  };
}

function risk(dice: Dice) {
  const identified = {
    assetId: dice.link('assets'),
    threatId: dice.link('threats'),
    vulnerabilityId: dice.link('vulnerabilities'),
    ownerId: dice.link('users'),
    description: dice.prose(),
  };
  if (dice.percent(5)) return identified;
  const rated = { ...identified, likelihood: dice.between(1, 5), impact: dice.between(1, 5) };
  if (dice.percent(20)) return rated;
  return {
    ...rated,
    treatment: dice.oneOf(['modify', 'modify', 'modify', 'share', 'avoid']),
    measureIds: dice.links('measures', 1, 3),
    resLikelihood: dice.between(1, rated.likelihood),
    resImpact: dice.between(1, rated.impact),
    closedReason: dice.percent(4) ? 'The system was taken out of service.' : '',
  };
}

export function planning(dice: Dice) {
  dice.fill('users', (index) => {
    const role = roles[index] ?? 'riskOwner';
    return { displayName: `${placeOf(index)} Lead ${index + 1}`, function: t(`users.roles.${role}`), role };
  });
  dice.fill('controls', (index) => control(dice, index));
  assets(dice);
  for (const [kind, items] of [
    ['threats', threats],
    ['vulnerabilities', vulnerabilities],
  ] as const)
    dice.fill(kind, (index) => ({
      title: nthTitle(items, index),
      description: dice.prose(),
      assetIds: dice.links('assets', 1, 20),
    }));
  dice.fill('measures', (index) => ({
    title: nthTitle(measures, index),
    description: dice.prose(),
    responsibleId: dice.link('users'),
    due: dice.day(-30, 330),
    status: dice.oneOf(measureStatuses),
    controlIds: dice.links('controls', 1, 3),
  }));
  dice.fill('risks', () => risk(dice));
}
