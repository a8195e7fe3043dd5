import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { usualTypes } from '@/domain/assets/usualTypes';
import { annexARefs, completeAnnexA } from '@/domain/controls/annexA';
import { wordingFor } from '@/domain/wording/wording';
import { planUndo } from '@/domain/writing/undo';
import type { Language } from '@/locales';

import { starterContent } from './content/starterContent';
import { lateControlLinks } from './controlLinks';
import { adoptAll, starterLines } from './lines';
import { adopt, starterOffers } from './offers';
import { type StarterItem, type StarterKind, starterKinds } from './starter';

const offersIn = (scenario: Scenario, language: Language = 'en') =>
  starterOffers(starterContent, wordingFor(language), scenario.context);

function addAll(scenario: Scenario, kind: StarterKind, language: Language = 'en') {
  const offers = offersIn(scenario, language);
  const ids = starterLines(kind, '', offers, wordingFor(language)).map(({ id }) => id);
  return scenario.write(adoptAll(kind, ids, offers));
}

describe('the content', () => {
  const { threats, vulnerabilities, measures, threatsByType } = starterContent;

  test('names each of BSI’s 47 numbers once, and every Annex A identifier', () => {
    const numbers = Object.values(threats).flatMap(({ ref }) => ref ?? []);
    expect(numbers.sort()).toEqual(Array.from({ length: 47 }, (_, index) => `G 0.${index + 1}`).sort());
    expect(new Set(Object.values(measures).flatMap(({ annexA }) => annexA))).toEqual(new Set(annexARefs));
  });

  test('leads from each type through a threat and a vulnerability to a measure, and leaves nothing out', () => {
    const ways = usualTypes.flatMap((type) =>
      threatsByType[type].map((threat) => ({
        type,
        threat,
        through: threats[threat]!.vulnerabilities.filter((key) => vulnerabilities[key]!.types.includes(type)),
      })),
    );
    const reached = ways.flatMap(({ through }) => through);
    expect(ways.filter(({ through }) => through.length === 0)).toEqual([]);
    expect(new Set(ways.map(({ threat }) => threat))).toEqual(new Set(Object.keys(threats)));
    expect(new Set(reached)).toEqual(new Set(Object.keys(vulnerabilities)));
    expect(new Set(reached.flatMap((key) => vulnerabilities[key]!.measures))).toEqual(
      new Set(Object.keys(measures)),
    );
  });

  test.each(starterKinds)('gives no two %s the same title', (kind) => {
    const titles = Object.values<StarterItem>(starterContent[kind]).flatMap(({ title }) => [
      ...new Set(title),
    ]);
    expect(new Set(titles).size).toBe(titles.length);
  });
});

describe('adding it', () => {
  test.each([
    ['threats', 51],
    ['vulnerabilities', 50],
    ['measures', 61],
    ['assetTemplates', 20],
  ] as const)('creates the %s once, whatever the language', (kind, amount) => {
    const scenario = new Scenario();
    expect(addAll(scenario, kind, 'de')).toHaveLength(amount);
    expect(addAll(scenario, kind, 'en')).toEqual([]);
  });

  test('knows a renamed item, a typed one and an imported one', () => {
    const scenario = new Scenario();
    const { fire } = offersIn(scenario).threats;
    scenario.write(adopt(fire!));
    scenario.set('threats', fire!.id, { title: 'Blaze', ref: 'X-1' });
    scenario.add('threats', { title: 'Stromausfall' });
    scenario.add('threats', { title: 'Wasser', ref: 'G 0.3' });
    expect(addAll(scenario, 'threats')).toHaveLength(48);
  });

  test('keeps the BSI numbers after an undo, and revives no old links', () => {
    const scenario = new Scenario();
    const added = addAll(scenario, 'threats');
    const { fire, water } = offersIn(scenario).threats;
    scenario.add('risks', { threatId: water!.id });
    scenario.write(planUndo(added, scenario.records).edits);

    expect(addAll(scenario, 'threats', 'de')).toHaveLength(51);
    expect(scenario.get('threats', fire!.id)).toMatchObject({ ref: 'G 0.1', title: 'Brand', deleted: false });
    expect(scenario.get('threats', water!.id).deleted).toBe(true);
    expect(addAll(scenario, 'threats')).toEqual([]);
  });

  test('links a measure to the controls that exist, and offers to link the others later', () => {
    const scenario = new Scenario();
    const control = scenario.add('controls', { ref: '8.13', catalogue: 'ISO 27001' });
    scenario.add('controls', { ref: '8.13', catalogue: 'House rules' });
    addAll(scenario, 'measures');
    const { backup, mfa } = offersIn(scenario).measures;
    expect(backup?.values.controlIds).toEqual([control.id]);
    expect(mfa?.values.controlIds).toEqual([]);

    scenario.write(completeAnnexA);
    scenario.write(lateControlLinks(offersIn(scenario)));
    const linked = scenario.records.getMany('controls', scenario.get('measures', mfa!.id).controlIds);
    expect(linked.map(({ ref }) => ref)).toEqual(['A.5.17', 'A.8.5']);
    expect(lateControlLinks(offersIn(scenario))).toEqual([]);
  });
});
