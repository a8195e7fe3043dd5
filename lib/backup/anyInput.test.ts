import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { kinds } from '@/domain/records/descriptions';
import { parseRecord } from '@/domain/records/validation';
import { backupOf, restoreInMemory, smallIsms } from '@/test/support/backups';

import { ItemParser } from './ItemParser';

fc.configureGlobal({ seed: 27_001, numRuns: 200, timeout: 5_000 });
vi.setConfig({ testTimeout: 60_000 });

const whole = await backupOf(smallIsms());
const position = fc.noBias(fc.nat(whole.length - 3));

/** Either a refusal in words, or just the records that an ordinary JSON parser finds in the bytes. */
async function expectRightOrRefused(bytes: Uint8Array) {
  const outcome = await restoreInMemory(Buffer.from(bytes)).catch((error: Error) => error);
  if (outcome instanceof Error) return void expect(outcome.message).toMatch(/^backup\.errors\./);
  const file = JSON.parse(Buffer.from(bytes).toString());
  for (const kind of kinds) {
    const records = (file[kind] ?? []).map((data: unknown) => parseRecord(kind, data).record);
    expect(outcome.records.stored(kind).stored).toEqual(records);
  }
}

test('any bytes, and any JSON', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.uint8Array(),
        fc.json().map((json) => Buffer.from(json)),
      ),
      expectRightOrRefused,
    ),
  ));

test('a backup with any bytes cut out or put in', () => {
  const inserted = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc.stringMatching(/^[{}[\],:"\n\\1a]{0,3}$/).map((text) => Buffer.from(text)),
  );
  return fc.assert(
    fc.asyncProperty(position, fc.nat(3), inserted, (at, removed, bytes) =>
      expectRightOrRefused(Buffer.concat([whole.subarray(0, at), bytes, whole.subarray(at + removed)])),
    ),
    { numRuns: 1_000 },
  );
});

test('a backup with any value in place of another', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('risks', 'documents', 'history', 'files'),
      fc.nat(),
      fc.jsonValue(),
      (list, index, value) => {
        const file = JSON.parse(whole.toString());
        const names = Object.keys(file[list][0]);
        file[list][0][names[index % names.length]!] = value;
        return expectRightOrRefused(Buffer.from(JSON.stringify(file)));
      },
    ),
  ));

test('a backup that ends anywhere early is refused', () =>
  fc.assert(
    fc.asyncProperty(position, async (end) => {
      await expect(restoreInMemory(whole.subarray(0, end))).rejects.toThrow(/truncated|notABackup/);
    }),
  ));

test('the items are the same wherever the file is cut into parts', () => {
  const expected = new ItemParser().write(whole);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 600 }), (size) => {
      const parser = new ItemParser();
      const starts = Array.from({ length: Math.ceil(whole.length / size) }, (_, index) => index * size);
      expect(starts.flatMap((start) => parser.write(whole.subarray(start, start + size)))).toEqual(expected);
    }),
  );
});

test('any text comes back unchanged', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit: 'binary' }), { minLength: 3 }), async (titles) => {
      const scenario = new Scenario();
      for (const title of titles) scenario.add('risks', { title });
      const { records } = await restoreInMemory(await backupOf(scenario));
      expect(records.all('risks')).toEqual(scenario.records.all('risks'));
    }),
    { numRuns: 50, examples: [[['a\ufeffb', 'a\ufeffb', '"},\n', 'half \ud83d of a pair']]] },
  ));
