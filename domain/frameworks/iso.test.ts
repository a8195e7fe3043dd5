import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { wordingFor } from '@/domain/wording/wording';
import { saveReport } from '@/store/reportFiles';
import { tablesOf, verdictOn, withAllFrameworks } from '@/test/support/frameworks';
import { reportMeans } from '@/test/support/reportMeans';

import { otInventory } from './iso27019/otInventory';
import { lossBandOf } from './iso31000/lossBands';
import { managementSummary } from './iso31000/managementSummary';

const wording = wordingFor('en');

test('ISO/IEC 27005 doubts a low impact only on a goal whose need is very high, inherited or not', () => {
  const scenario = withAllFrameworks();
  const data = scenario.add('assets', { name: 'Data', c: 4 });
  const assetId = scenario.add('assets', { name: 'Server', kind: 'secondary', primaryIds: [data.id] }).id;
  scenario.add('risks', { title: 'Outage', assetId, impact: 1, affectedGoals: ['a'] });
  scenario.add('risks', { title: 'Theft', assetId, impact: 3, affectedGoals: ['c'] });
  scenario.add('risks', { title: 'Leak', assetId, impact: 2, affectedGoals: ['c'] });
  scenario.add('risks', { title: 'Vague', furtherAssetIds: [assetId], impact: 2, approach: 'eventBased' });
  expect(verdictOn('iso27005.impact', scenario)).toEqual(['open', 'Leak', 'Vague']);
  expect(verdictOn('iso27005.events', scenario)).toEqual(['open', 'Vague']);
});

test('ISO 31000 has money bands once all four limits rise', () => {
  const scenario = withAllFrameworks();
  scenario.set('criteria', 'criteria', { lossUpTo1: 10, lossUpTo2: 100, lossUpTo3: 100, lossUpTo4: 5000 });
  expect(verdictOn('iso31000.bands', scenario)[0]).toBe('open');
  const criteria = scenario.set('criteria', 'criteria', { lossUpTo3: 1000 });
  expect(verdictOn('iso31000.bands', scenario)).toEqual(['met']);
  expect([1, 2, 5].map((impact) => lossBandOf(impact, criteria, wording))).toEqual([
    'up to 10 EUR',
    'over 10 up to 100 EUR',
    'over 5,000 EUR',
  ]);
});

test('the summary for management shows the ten highest risks and how they moved in the interval', async () => {
  const scenario = withAllFrameworks(new Scenario({ today: '2025-01-01' }));
  const [rising, falling, steady] = [1, 5, 1].map(
    (likelihood) => scenario.add('risks', { likelihood, impact: 5 }).id,
  );
  scenario.set('risks', steady, { likelihood: 3 });
  for (let count = 0; count < 10; count += 1) scenario.add('risks', { likelihood: 1, impact: 1 });
  scenario.on('2027-01-08');
  for (const likelihood of [2, 5]) scenario.set('risks', rising, { likelihood });
  scenario.set('risks', falling, { likelihood: 4 });
  scenario.add('risks', { likelihood: 2, impact: 5 });
  scenario.add('risks', { likelihood: 5, impact: 5, closedReason: 'Gone' });

  const { means, saved } = reportMeans(scenario);
  const name = await saveReport(managementSummary, 'pdf', { isms: scenario.isms, wording }, means());
  const { rows } = JSON.parse(String(saved.get(name))).blocks.at(-1);
  expect(rows).toHaveLength(10);
  expect(rows.slice(0, 4).map((row) => row.at(-2))).toEqual([
    'up from 5',
    'down from 25',
    'unchanged',
    'new',
  ]);
});

test('ISO/IEC 27019 lists what operation needs, and wants an open risk for each', () => {
  const scenario = withAllFrameworks();
  scenario.add('assets', { name: 'Mail', technology: 'it' });
  const radio = scenario.add('assets', { name: 'Radio', technology: 'it', neededForOperation: true });
  const relay = scenario.add('assets', { name: 'Relay', technology: 'ot', neededForOperation: true });
  scenario.add('risks', { furtherAssetIds: [radio.id] });
  scenario.add('risks', { assetId: relay.id, closedReason: 'Replaced' });
  expect(verdictOn('iso27019.risks', scenario)).toEqual(['open', 'Relay']);
  expect(tablesOf(otInventory, scenario)).toMatchObject([
    [
      { Name: 'Radio', Risks: 'R-001' },
      { Name: 'Relay', Risks: '' },
    ],
  ]);
});
