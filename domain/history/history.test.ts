import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { kinds } from '@/domain/records/descriptions';
import { criteriaOf } from '@/domain/risks/criteria';
import { accept } from '@/domain/risks/signing';
import { wordingFor } from '@/domain/wording/wording';
import type { Language } from '@/locales';

import { deletedRecords, mayRestore } from './deleted';
import { differencesOf } from './differences';
import { acceptanceAt, endOf, pastMonths, recordAt } from './past';
import { timelineOf } from './timeline';

const historyOf = (scenario: Scenario, id: string) => scenario.history.filter((entry) => entry.id === id);

function timeline(scenario: Scenario, id: string, language: Language = 'en') {
  const { records } = scenario;
  const wording = wordingFor(language);
  return timelineOf(records.findStored(id)!, historyOf(scenario, id), records, wording).map((item) => ({
    ...item,
    lines: (item.comparison ? differencesOf(item.comparison, wording, records) : []).map(
      ({ label, before, after }) => `${label}: ${before} → ${after}`,
    ),
  }));
}

function riskOverAYear() {
  const scenario = new Scenario({ today: '2026-02-10' });
  const risk = scenario.add('risks', { likelihood: 4, impact: 4, resLikelihood: 2, resImpact: 3 });
  scenario.on('2026-03-05').write((context) => [accept(risk, 'Insured', context)]);
  scenario.on('2026-04-01').as({ role: 'riskOwner' }).set('risks', risk.id, { likelihood: 5 });
  scenario.on('2026-05-01').set('risks', risk.id, { likelihood: 4 });
  scenario.on('2026-06-01').set('risks', risk.id, { deleted: true });
  scenario.on('2026-07-01').set('risks', risk.id, { deleted: false });
  const history = historyOf(scenario, risk.id);
  const on = (day: string) => recordAt(endOf(day), scenario.get('risks', risk.id), history);
  return { scenario, id: risk.id, history, on };
}

test('the timeline says who did what in which role, newest first, with the signatures among the edits', () => {
  const { scenario, id } = riskOverAYear();
  expect(timeline(scenario, id).map(({ label, who, lines }) => [label, who.signerRole, ...lines])).toEqual([
    ['Restored', 'riskOwner'],
    ['Deleted', 'riskOwner'],
    [
      'Changed',
      'riskOwner',
      'Likelihood: 5 Almost certain → 4 Likely',
      'Date assessed: 1 Apr 2026 → 1 May 2026',
    ],
    [
      'Changed',
      'riskOwner',
      'Likelihood: 4 Likely → 5 Almost certain',
      'Date assessed: 10 Feb 2026 → 1 Apr 2026',
    ],
    ['Residual score 6 accepted', 'officer'],
    ['Created', 'officer'],
  ]);
});

test('a record can be read as it stood on any day', () => {
  const { on } = riskOverAYear();
  expect(on('2026-02-09')).toBeUndefined();
  expect(on('2026-03-31')).toMatchObject({ likelihood: 4, deleted: false });
  expect(on('2026-04-01')).toMatchObject({ likelihood: 5, deleted: false });
  expect(on('2026-06-15')).toMatchObject({ likelihood: 4, deleted: true });
});

test('an acceptance stands from its signing to the next rating, and changing back revives none', () => {
  const { scenario, history, on } = riskOverAYear();
  const acceptedOn = (day: string) =>
    acceptanceAt(endOf(day), on(day)!, history, scenario.records) !== undefined;
  expect(['2026-02-28', '2026-03-31', '2026-04-30', '2026-05-31'].map(acceptedOn)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('the months on offer have ended, and begin with the record', () => {
  const { history } = riskOverAYear();
  expect(pastMonths(history, '2026-05-31', 12)).toEqual(['2026-04-01', '2026-03-01', '2026-02-01']);
  expect(pastMonths([], '2026-05-31', 12)).toEqual([]);
});

test('a changed list names only what left and what came, even if it has been deleted since', () => {
  const scenario = new Scenario();
  const [kept, old, fresh] = ['Kept', 'Old', 'Fresh'].map((title) => scenario.add('measures', { title }).id);
  const { id } = scenario.add('risks', { measureIds: [kept!, old!] });
  scenario.set('risks', id, { measureIds: [kept!, fresh!] });
  scenario.set('measures', old!, { deleted: true });
  expect(timeline(scenario, id)[0]?.lines).toEqual(['Measures: M-002 Old → M-003 Fresh']);
});

test('the first save of the criteria shows how they left the built-in ones', () => {
  const scenario = new Scenario();
  const impact = { ...criteriaOf(scenario.records).impact, step5: { label: 'Ruinös', definition: '' } };
  scenario.set('criteria', 'criteria', { acceptThreshold: 4, impact });
  expect(timeline(scenario, 'criteria', 'de')[0]?.lines).toEqual([
    'Akzeptanzschwelle: 6 → 4',
    'Schadensausmaß › Stufe 5 › Bezeichnung:  → Ruinös',
  ]);
});

test('deleted records are found by their words, and restored by those who may delete them', () => {
  const scenario = new Scenario();
  const { actor } = scenario;
  scenario.add('risks', { title: 'Flood' });
  scenario.set('risks', scenario.add('risks', { title: 'Fire', ownerId: actor.id }).id, { deleted: true });
  scenario.set('threats', scenario.add('threats', { title: 'Wildfire' }).id, { deleted: true });

  const found = deletedRecords(kinds, 'fire', scenario.records);
  expect(found.map(({ kind }) => kind)).toEqual(['threats', 'risks']);
  expect(deletedRecords(kinds, 'flood', scenario.records)).toEqual([]);

  const may = (other: object) =>
    mayRestore({ ...actor, mode: 'server', ...other }, found[1]!, scenario.records);
  expect([may({}), may({ role: 'riskOwner' }), may({ readOnly: true })]).toEqual([true, false, false]);
});
