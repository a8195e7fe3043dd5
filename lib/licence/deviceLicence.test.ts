import { expect, test } from 'vitest';

import { testServices } from '@/test/support/services';

test('an unreadable licence gives way to a trial, and a key can be entered again', async () => {
  const { licence, openDatabase } = testServices();
  await openDatabase('bergfried').setItem('licence', 'undecryptable "c2VhbGVk"');

  const { trialStart, licence: none } = await licence.status();
  expect(none).toBeUndefined();
  await licence.activate('TEST-VALID');
  expect(await licence.check()).toMatchObject({ trialStart, licence: { licensee: 'Test licensee' } });
});
