import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import type { Kind } from '@/domain/records/types';
import { actionOf } from '@/domain/reviews/review';
import { importInto } from '@/test/support/importing';

/** Imports a file with the proposed settings, which must leave nothing open and refuse nothing. */
function imported(kind: Kind, name: string) {
  const text = readFileSync(`test/fixtures/import/${name}`, 'utf8');
  const result = importInto(kind, text);
  expect([...result.open, ...result.remarks('refused')]).toEqual([]);
  expect(importInto(kind, text, { scenario: result.scenario }).changes).toEqual([]);
  return result;
}

test('risks under titles, a header of two rows and headings', () => {
  const { records, counts } = imported('risks', 'risiken-brutto-netto.csv');
  expect(counts).toEqual({ new: 3, skipped: 2 });
  expect(records).toMatchObject([
    { ref: '1', threatId: 'Schadprogramme', likelihood: 4, impact: 5, resLikelihood: 2, resImpact: 4 },
    {
      assetId: 'Abrechnungssystem',
      furtherAssetIds: ['Mailserver'],
      treatment: 'retain',
      ownerId: 'Beck, Anna',
    },
    { treatment: 'modify', ownerId: 'Jan Roth', description: 'Fernwartung ohne zweiten Faktor' },
  ]);
});

test('risks without numbers or titles, rated in words', () => {
  const { records, ignored } = imported('risks', 'risiken-in-worten.csv');
  expect(ignored).toEqual(['Mögliche Auswirkung', 'Risikokategorie']);
  expect(records).toMatchObject([
    {
      likelihood: 2,
      impact: 5,
      measureIds: ['Löschanlage einbauen', 'Brandschotts prüfen, warten und dokumentieren'],
      assessedOn: '2026-03-03',
    },
    { assetId: 'Archiv', threatId: 'Feuer', impact: 2, measureIds: [], assessedOn: '2026-03-03' },
    { vulnerabilityId: 'Keine Verschlüsselung', likelihood: 4, impact: 4, assessedOn: '2026-03-02' },
  ]);
});

test('risks with a repeated header, the same ratings twice and American dates', () => {
  expect(imported('risks', 'risk-log.csv').records).toMatchObject([
    { ref: 'RSK-1', title: 'Phishing', likelihood: 4, resLikelihood: 2, treatment: 'modify' },
    { likelihood: 3, impact: 4, resImpact: 2, treatment: 'share', assessedOn: '2026-12-01' },
    { ownerId: null, resLikelihood: null, treatment: 'retain' },
  ]);
});

test('measures under questions for headers, with a row of totals', () => {
  const { records, scenario } = imported('measures', 'massnahmenplan.csv');
  expect(records).toMatchObject([
    { title: 'Zweiten Faktor einführen', status: 'inProgress', controlIds: ['A.5.17', 'A.8.5'] },
    { due: '2027-06-01', status: 'planned', controlIds: ['A.5.30'] },
    { responsibleId: 'Jan Roth', status: 'done', controlIds: ['A.7.2'] },
  ]);
  expect(scenario.records.all('risks').map(({ ref }) => ref)).toEqual(['R-1', 'R-3', 'R-2']);
});

test('measures with a planned and an actual date', () => {
  expect(imported('measures', 'treatment-plan.csv').records).toMatchObject([
    { title: 'Roll out a password manager, starting with finance', due: '2027-03-15' },
    { due: '2027-01-31', completedOn: '2026-12-18', status: 'done', controlIds: ['A.5.19', 'A.5.23'] },
    { due: '2026-12-01', status: 'planned' },
  ]);
});

test('assets that link to rows further down', () => {
  expect(imported('assets', 'werteverzeichnis.csv').records).toMatchObject([
    { name: 'CRM-Server', kind: 'secondary', type: 'Server', primaryIds: ['Kundendaten', 'Vertrieb'] },
    { ref: 'I-01', kind: 'primary', ownerId: 'Anna Beck', c: 4, i: 3, a: 2 },
    { ref: 'I-02', kind: 'primary' },
  ]);
});

test('assets that do not say which are primary', () => {
  expect(imported('assets', 'asset-inventory.tsv').records).toMatchObject([
    { name: 'Payroll records', kind: 'primary', ownerId: 'Mia Jones', c: 4, i: 3, a: 2 },
    { name: 'Office network', kind: 'secondary' },
  ]);
});

test('a German SoA with numbered chapters', () => {
  expect(imported('controls', 'soa-deutsch.csv').records).toMatchObject([
    {
      ref: '5.1',
      title: 'Eigener Titel eins',
      applicable: true,
      implStatus: 'implemented',
      section: '5 Erstes Thema',
    },
    { ref: '5.10', implStatus: 'partial' },
    {
      ref: '7.6',
      applicable: false,
      justification: 'Wir haben keine solchen Räume',
      section: '7 Zweites Thema',
    },
  ]);
});

test('an English SoA with identifiers inside the titles', () => {
  expect(imported('controls', 'soa-english.csv').records).toMatchObject([
    { ref: 'A.5.1', title: 'Our first title', implStatus: 'implemented', catalogue: 'ISO/IEC 27001' },
    { ref: 'A.5.2', title: 'Our second title', section: 'First theme' },
    { ref: 'A.8.30', title: 'Our third title', applicable: false },
  ]);
});

test('objectives whose targets hold direction and unit', () => {
  expect(imported('objectives', 'ziele.csv').records).toMatchObject([
    { metric: 'Schulungsquote', baseline: 71.5, direction: 'atLeast', target: 95, unit: '%' },
    { baseline: 9, direction: 'atMost', target: 4.5, unit: 'h' },
    { direction: 'atMost', target: 12_500, unit: '€' },
  ]);
});

test('actions with British dates', () => {
  expect(imported('actions', 'capa-log.csv').records).toMatchObject([
    {
      text: 'Add badges to the checklist',
      source: 'audit',
      rootCause: 'No checklist',
      status: 'done',
      effective: true,
    },
    { source: 'incident', raisedOn: '2026-11-02', due: '2027-02-01', status: 'open' },
  ]);
});

test('people with first names in a column of their own', () => {
  expect(imported('users', 'personen.csv').records.slice(1)).toMatchObject([
    { displayName: 'Anna Beck', function: 'Leiterin IT' },
    { displayName: 'Jan Roth' },
    { displayName: 'Eva Roth' },
  ]);
});

test('incidents with local times', () => {
  expect(imported('incidents', 'vorfaelle.csv').records).toMatchObject([
    { occurredAt: new Date(2026, 10, 3, 14, 30).toISOString(), status: 'closed', assetIds: ['Laptops'] },
    { title: 'Phishing-Mail geöffnet', status: 'open' },
  ]);
});

test('rows without a header', () => {
  expect(imported('measures', 'ohne-kopfzeile.tsv').records).toMatchObject([
    { ref: 'M-1', title: 'Sicherung testen', due: '2027-06-30', status: 'planned' },
    { ref: 'M-2', status: 'done' },
  ]);
});

test("a review's decision finds the action that was raised from it", () => {
  const { scenario } = importInto(
    'reviews',
    'Number;Title;Date;Decisions\nMR-1;Autumn;2026-10-01;"Hire\nHold a drill"',
  );
  importInto('actions', 'Number;Action;Raised from\nCA-1;Hold a drill;MR-1', { scenario });
  const { id, decisions } = scenario.records.all('reviews')[0]!;
  expect(decisions.map((decision) => actionOf(decision, id, scenario.records)?.ref)).toEqual([
    undefined,
    'CA-1',
  ]);
});
