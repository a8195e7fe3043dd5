import { describe, expect, test } from 'vitest';

import { soaSubject } from '@/domain/approvals/approval';
import { approvalStanding } from '@/domain/approvals/standing';
import { filesIn } from '@/domain/backup/contents';
import { annexARefs } from '@/domain/controls/annexA';
import { metCount, readinessOf } from '@/domain/readiness/results';
import { kinds } from '@/domain/records/descriptions';
import { riskStates } from '@/domain/risks/risk';
import { stateOf } from '@/domain/risks/state';
import { backupOf, restoreInMemory } from '@/test/support/backups';
import { directServer } from '@/test/support/server';

import type { Scenario } from '../Scenario';
import { demoScenario } from './demoScenario';
import { generatedScenario } from './generatedScenario';

const today = '2028-02-29';
const demo = await demoScenario(today);
const emptyKinds = ({ records }: Scenario) => kinds.filter((kind) => records.all(kind).length === 0);

describe('the demo', { timeout: 60_000 }, () => {
  test('has something of every kind, risks in every state, and a released SoA of all Annex A', () => {
    const { records } = demo;
    expect(emptyKinds(demo)).toEqual([]);
    expect(new Set(records.all('risks').map((risk) => stateOf(risk, records)))).toEqual(new Set(riskStates));
    expect(records.all('controls').map(({ ref }) => ref)).toEqual(annexARefs);
    expect(approvalStanding(soaSubject, records)).toBe('approved');
  });

  test('meets most readiness checks and leaves a few open', () => {
    const results = readinessOf(demo.isms);
    expect(metCount(results)).toBeGreaterThan(results.length * 0.8);
    expect(metCount(results)).toBeLessThan(results.length - 2);
  });

  test('has a history in order that spans the year before its day', () => {
    const times = demo.history.map(({ at }) => at);
    expect(times).toEqual([...times].sort());
    expect([times[0], times.at(-1)].map((time) => time?.slice(0, 4))).toEqual(['2027', '2028']);
    expect(demo.isms.today).toBe(today);
  });

  test('comes back from a backup with every record and file', async () => {
    const { records, blobs } = await restoreInMemory(
      await backupOf(demo, { files: [...demo.files.values()] }),
    );
    for (const kind of kinds) expect(records.all(kind)).toEqual(demo.records.all(kind));
    for (const { hash } of filesIn(records)) expect(await blobs.has(hash)).toBe(true);
  });

  test('is served with its files, and its logins are its people', async () => {
    const owner = await (await directServer({ scenario: demo })).signInAs('riskOwner');
    const hashes = filesIn(demo.records).map(({ hash }) => hash);
    expect(owner.displayName).toBe('IT Manager');
    expect(await owner.call('POST /attachments/missing', { hashes })).toEqual({ hashes: [] });
  });
});

describe('a generated workspace', { timeout: 60_000 }, () => {
  test('of the usual size has about 5,000 records, of every kind', async () => {
    const usual = await generatedScenario({ size: 'usual', today });
    expect(emptyKinds(usual)).toEqual([]);
    expect(usual.records.all('risks')).toHaveLength(2_000);
    expect(Math.abs(usual.entries.length - 5_000)).toBeLessThan(100);
  });

  test('depends on its seed alone', async () => {
    const entriesOf = async (seed: number) =>
      (await generatedScenario({ size: 'floor', seed, today })).entries;
    expect(await entriesOf(1)).toHaveLength(10);
    expect(await entriesOf(1)).toEqual(await entriesOf(1));
    expect(await entriesOf(2)).not.toEqual(await entriesOf(1));
  });

  test('changes each risk and measure in every quarter of its history', async () => {
    const { history } = await generatedScenario({ size: 'floor', years: 3, today });
    expect(history.filter(({ event }) => event === 'changed')).toHaveLength(3 * 12);
  });
});
