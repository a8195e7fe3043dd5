import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import type { Asset } from '@/domain/assets/asset';
import { starterContent } from '@/domain/starter/content/starterContent';
import { starterOffers } from '@/domain/starter/offers';
import { wordingFor } from '@/domain/wording/wording';
import type { Language } from '@/locales';

import { assetLines, assetsFrom } from './newAssets';
import { risksFrom } from './newRisks';
import { measuresFor, risksToRate, toggleMeasure } from './rating';
import { suggestionsFor } from './suggestions';

const offersIn = (scenario: Scenario, language: Language = 'en') =>
  starterOffers(starterContent, wordingFor(language), scenario.context);

const addServer = (scenario: Scenario, name = 'Alpha') =>
  scenario.add('assets', { name, kind: 'secondary', type: 'Server', ownerId: scenario.actor.id });

function tickFirstThreat(scenario: Scenario, assets: Asset[], language?: Language) {
  const offers = offersIn(scenario, language);
  const first = assets.map((asset) => suggestionsFor(asset, offers)[0]!);
  const ticks = new Map(first.map(({ key, likeliestId }) => [key, likeliestId]));
  return scenario.write(
    risksFrom(
      assets.map(({ id }) => id),
      ticks,
      offers,
      scenario.newId,
    ),
  );
}

test('each template becomes an asset once, also after renaming and a change of language', () => {
  const scenario = new Scenario();
  scenario.add('assetTemplates', { name: 'Substation', kind: 'secondary', a: 4 });
  const ids = assetLines('', offersIn(scenario)).map(({ id }) => id);
  const created = scenario.write(assetsFrom(ids, offersIn(scenario), scenario.newId));
  expect(created).toHaveLength(21);
  expect(created[0]?.after).toMatchObject({ name: 'Substation', kind: 'secondary', a: 4, ref: 'AS-001' });

  scenario.set('assets', created[1]!.after.id, { name: 'CRM records' });
  expect(assetsFrom(ids, offersIn(scenario, 'de'), scenario.newId)).toEqual([]);
  expect(assetLines('crm', offersIn(scenario, 'de'))).toMatchObject([
    { id: 'existing' },
    { name: 'CRM records' },
  ]);
});

test('new assets get an owner, and secondaries their usual primaries or else the ticked ones', () => {
  const scenario = new Scenario();
  scenario.add('assets', { name: 'Grid plans' });
  function adopt(...names: string[]) {
    const ids = names.map((name) => assetLines(name, offersIn(scenario))[1]!.id);
    scenario.write(assetsFrom(ids, offersIn(scenario), scenario.newId));
    const [asset] = scenario.records.where('assets', 'name', names[0]!);
    expect(asset?.ownerId).toBe(scenario.actor.id);
    return scenario.records.getMany('assets', asset!.primaryIds).map(({ name }) => name);
  }

  expect(adopt('Laptops')).toEqual([]);
  expect(adopt('Process control system', 'Grid plans')).toEqual(['Grid plans']);
  expect(adopt('Website and customer portal', 'Personnel records', 'Customer data')).toEqual([
    'Customer data',
  ]);
  expect(adopt('ERP system', 'Financial records')).toEqual([
    'Financial records',
    'Customer data',
    'Personnel records',
  ]);
});

test('linked threats come before those of the type, and a linked vulnerability is preferred', () => {
  const scenario = new Scenario();
  const server = addServer(scenario);
  scenario.add('threats', { title: 'Mice', assetIds: [server.id] });
  const late = scenario.add('vulnerabilities', {
    title: 'Security updates are installed late',
    assetIds: [server.id],
  });

  const [mice, ransomware] = suggestionsFor(server, offersIn(scenario));
  expect(mice).toMatchObject({
    threat: { values: { title: 'Mice' } },
    vulnerabilities: [{ id: late.id }],
    likeliestId: null,
  });
  expect(ransomware).toMatchObject({ threat: { values: { title: 'Ransomware' } }, likeliestId: late.id });
});

test('ticks create each risk, threat and vulnerability once, and link them to the assets', () => {
  const scenario = new Scenario();
  const servers = [addServer(scenario), addServer(scenario, 'Beta')];
  tickFirstThreat(scenario, servers);

  const assetIds = servers.map(({ id }) => id);
  expect(scenario.records.all('threats')).toMatchObject([{ title: 'Ransomware', assetIds }]);
  expect(scenario.records.all('vulnerabilities')).toMatchObject([{ assetIds }]);
  expect(scenario.records.all('risks')).toMatchObject(
    assetIds.map((assetId) => ({ assetId, ownerId: scenario.actor.id })),
  );
  expect(tickFirstThreat(scenario, servers, 'de')).toEqual([]);
});

test('a measure is created on first use, shared afterwards, and keeps its number key', () => {
  const scenario = new Scenario();
  tickFirstThreat(scenario, [addServer(scenario), addServer(scenario, 'Beta')]);

  for (const [index, { id }] of scenario.records.all('risks').entries()) {
    const offers = () => offersIn(scenario, index === 0 ? 'en' : 'de');
    const offered = () => measuresFor(scenario.get('risks', id), offers()).map((measure) => measure.id);
    const before = offered();
    scenario.write(toggleMeasure(id, before[2]!, offers()));
    expect(offered()).toEqual(before);
    expect(scenario.get('risks', id)).toMatchObject({ treatment: 'modify', state: 'inTreatment' });
  }
  expect(scenario.records.all('measures')).toMatchObject([
    { title: 'Install security updates within fixed deadlines' },
  ]);
});

test('only open, unrated risks wait to be rated', () => {
  const scenario = new Scenario();
  const assetId = addServer(scenario).id;
  scenario.add('risks', { assetId, likelihood: 2, impact: 2 });
  scenario.add('risks', { assetId, closedReason: 'Sold' });
  const waiting = [
    scenario.add('risks', { assetId, likelihood: 2 }),
    scenario.add('risks', { furtherAssetIds: [assetId] }),
  ];
  expect(risksToRate([assetId], offersIn(scenario))).toEqual(waiting);
});

test('a risk owner on a server owns what they create, and leaves the officer’s catalogue alone', () => {
  const scenario = new Scenario();
  const [alpha, beta] = [addServer(scenario), addServer(scenario, 'Beta')];
  tickFirstThreat(scenario, [alpha]);
  const { id } = scenario.add('users', { displayName: 'Olaf Owner', role: 'riskOwner' });
  scenario.as({ id, role: 'riskOwner', mode: 'server' });

  expect(tickFirstThreat(scenario, [beta])).toMatchObject([{ kind: 'risks', after: { ownerId: id } }]);
  const [risk, ...others] = risksToRate([alpha.id, beta.id], offersIn(scenario));
  expect(others).toEqual([]);
  scenario.write(toggleMeasure(risk!.id, measuresFor(risk!, offersIn(scenario))[0]!.id, offersIn(scenario)));
  expect(scenario.records.all('measures')).toMatchObject([{ responsibleId: id }]);
});
