import { type Licence, verdictOn } from '@/domain/licence/licence';
import type { JudgeKey } from '@/lib/licence/deviceLicence';

export const testLicences: ReadonlyMap<string, Licence> = new Map([
  ['TEST-VALID', { id: 'test-valid', licensee: 'Test licensee', validUntil: '2099-12-31' }],
  ['TEST-EXPIRED', { id: 'test-expired', licensee: 'Test licensee', validUntil: '2020-12-31' }],
]);

/** Stands in for the check of the maker's signature. */
export const judgeTestKey: JudgeKey = async (key, today) => verdictOn(testLicences.get(key), today);
