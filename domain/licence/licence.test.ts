import { describe, expect, test } from 'vitest';

import { createKeyPair, issueKey, judgeKey } from './key';
import { isReadOnly, standingOf } from './standing';

const licence = { id: 'one', licensee: 'Stadtwerke Müller', validUntil: '2027-12-31' };

describe('a key', () => {
  const { privateKey, publicKey } = createKeyPair();
  const key = issueKey(licence, privateKey);

  test('holds through its last day, also when broken across lines', () => {
    expect(judgeKey(` ${key.slice(0, 40)}\r\n${key.slice(40)} `, publicKey, '2027-12-31')).toEqual({
      licence,
    });
    expect(judgeKey(key, publicKey, '2028-01-01').refusal).toBe('expired');
  });

  test('is refused when altered, signed by someone else, or no key at all', () => {
    const longer = issueKey({ ...licence, validUntil: '2099-12-31' }, createKeyPair().privateKey);
    const altered = [...longer.split('.').slice(0, 2), key.split('.')[2]].join('.');
    for (const bad of [altered, longer, key.slice(0, -2), `${key}.x`, 'BF1..', '']) {
      expect(judgeKey(bad, publicKey, '2027-01-08')).toEqual({ refusal: 'invalid' });
    }
  });

  test('cannot be judged by a build without a public key', () => {
    expect(judgeKey(key, undefined, '2027-01-08')).toEqual({ refusal: 'noPublicKey' });
  });
});

describe('the standing', () => {
  const trialStart = '2027-01-01T12:00:00.000Z';

  test('is a trial for exactly 7 × 24 hours', () => {
    expect(standingOf({ trialStart }, new Date(trialStart))).toEqual({ name: 'trial', daysLeft: 7 });
    expect(standingOf({ trialStart }, new Date('2027-01-08T11:59:59Z'))).toEqual({
      name: 'trial',
      daysLeft: 1,
    });
    expect(standingOf({ trialStart }, new Date('2027-01-08T12:00:00Z')).name).toBe('trialOver');
  });

  test('honours the last positive check for 14 days', () => {
    const status = { trialStart, licence, confirmedAt: new Date('2027-03-01T12:00:00').toISOString() };
    expect(isReadOnly(standingOf(status, new Date('2027-03-15T23:00:00')))).toBe(false);
    expect(standingOf(status, new Date('2027-03-16T01:00:00'))).toEqual({ name: 'unconfirmed', daysLeft: 0 });
  });

  test('is read-only once the licence has run out or is revoked', () => {
    expect(standingOf({ trialStart, licence }, new Date('2028-01-01T08:00:00')).name).toBe('expired');
    expect(standingOf({ trialStart, licence, revoked: true }, new Date('2027-06-01T08:00:00')).name).toBe(
      'revoked',
    );
  });
});
