import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { wordingFor } from '@/domain/wording/wording';
import { languages } from '@/locales';

import { saveAsTemplate } from './assetTemplate';
import { effectiveNeeds, isOrphaned, needOf, orphanedWithout } from './protection';
import { usualTypeOf, usualTypes } from './usualTypes';

function sharedServer() {
  const scenario = new Scenario();
  const orders = scenario.add('assets', { name: 'Orders', c: 4, i: 2, a: 4 });
  const invoices = scenario.add('assets', { name: 'Invoices', c: 3, i: 3, a: 3 });
  const server = scenario.add('assets', {
    name: 'Server',
    kind: 'secondary',
    c: 1,
    i: 4,
    a: 1,
    primaryIds: [orders.id, invoices.id],
  });
  return { scenario, orders, invoices, server };
}

describe('protection needs', () => {
  test('a secondary inherits each maximum, follows deletions, and ends with its own values', () => {
    const { scenario, orders, invoices, server } = sharedServer();
    expect(effectiveNeeds(server, scenario.records)).toEqual({ c: 4, i: 3, a: 4 });
    expect(needOf(server, 'i', scenario.records)).toEqual({ value: 3, origin: 'inherited', from: invoices });
    expect(orphanedWithout(orders, scenario.records)).toEqual([]);

    scenario.set('assets', orders.id, { deleted: true });
    expect(effectiveNeeds(server, scenario.records)).toEqual({ c: 3, i: 3, a: 3 });
    expect(orphanedWithout(invoices, scenario.records)).toEqual([server]);

    scenario.set('assets', invoices.id, { deleted: true });
    expect(effectiveNeeds(server, scenario.records)).toEqual({ c: 1, i: 4, a: 1 });
    expect(isOrphaned(server, scenario.records)).toBe(true);
  });

  test('an override needs a reason, and may lower the need', () => {
    const { scenario, server } = sharedServer();
    expect(() => scenario.set('assets', server.id, { aOverride: 2 })).toThrow('overrideNeedsReason');
    const overridden = scenario.set('assets', server.id, { aOverride: 2, aOverrideReason: 'distribution' });
    expect(needOf(overridden, 'a', scenario.records)).toEqual({ value: 2, origin: 'override' });
  });

  test('an override that has no reason yet goes with the last link', () => {
    const { scenario, server } = sharedServer();
    expect(scenario.set('assets', server.id, { aOverride: 2, primaryIds: [] }).aOverride).toBeNull();
  });
});

describe('links', () => {
  test('a fourth is refused, and restoring a deleted primary cannot make one', () => {
    const { scenario, orders, server } = sharedServer();
    const primaryIds = [
      ...server.primaryIds,
      ...['Third', 'Fourth'].map((name) => scenario.add('assets', { name }).id),
    ];
    expect(() => scenario.set('assets', server.id, { primaryIds })).toThrow('tooManyPrimaries');

    scenario.set('assets', orders.id, { deleted: true });
    scenario.set('assets', server.id, { primaryIds });
    scenario.set('assets', orders.id, { deleted: false });
    expect(scenario.get('assets', server.id).primaryIds).toEqual(primaryIds.slice(1));
  });

  test('they lead only from a secondary to a primary', () => {
    const { scenario, orders, invoices, server } = sharedServer();
    expect(() => scenario.set('assets', orders.id, { primaryIds: [invoices.id] })).toThrow(
      'primaryCannotLink',
    );
    expect(() =>
      scenario.add('assets', { name: 'Rack', kind: 'secondary', primaryIds: [server.id] }),
    ).toThrow('notAPrimary');
    expect(() => scenario.set('assets', orders.id, { kind: 'secondary' })).toThrow('hasSecondaries');
  });
});

test('a template holds the type, the details and the effective needs, without owner or links, and is saved once', () => {
  const { scenario, server } = sharedServer();
  const fields = [{ name: 'Rack', value: '7' }];
  scenario.set('assets', server.id, { type: 'Linux', fields, ownerId: scenario.actor.id });
  const [saved] = scenario.write((context) => saveAsTemplate(server.id, context));

  expect(saved?.after).toMatchObject({ kind: 'secondary', type: 'Linux', fields, c: 4, i: 3, a: 4 });
  expect(saved?.after).not.toHaveProperty('ownerId');
  expect(saved?.after).not.toHaveProperty('primaryIds');
  expect(saveAsTemplate(server.id, scenario.context)).toEqual([]);
});

describe('usual types', () => {
  test.each(languages)('each suggestion in %s is known again', (language) => {
    const read = usualTypes.map((type) =>
      usualTypeOf({ kind: 'secondary', name: '', type: wordingFor(language).t(`assets.types.${type}`) }),
    );
    expect(read).toEqual(usualTypes);
  });

  test.each([
    ['secondary', 'Serverraum', '', 'site'],
    ['secondary', 'DATENBANK', '', 'server'],
    ['secondary', 'SaaS', '', 'cloud'],
    ['secondary', 'Website', '', 'application'],
    ['secondary', 'Netzleitsystem', '', 'ot'],
    ['primary', 'Personaldaten', '', 'information'],
    ['secondary', '', 'Field service laptops', 'device'],
    ['primary', '', 'Supplier contracts', 'information'],
    ['secondary', 'Vehicle', 'Van', undefined],
  ] as const)('a %s of type "%s" named "%s" is %s', (kind, type, name, expected) => {
    expect(usualTypeOf({ kind, type, name })).toBe(expected);
  });
});
