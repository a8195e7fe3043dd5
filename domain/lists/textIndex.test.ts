import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Records } from '@/domain/records/Records';

import { textIndex } from './textIndex';
import { holdsAll, searchPatterns } from './words';

const text = fc.string({ unit: fc.constantFrom(...'aäeBs ß.\n'), maxLength: 6 });
const threat = (title, id) => ({
  kind: 'threats',
  record: { id: String(id), title, deleted: title === '.' },
});

test('the index finds what reading every text finds, also after a save', () => {
  const index = textIndex((_kind, { title }) => title);
  let records = new Records().with(fc.sample(text, { seed: 1, numRuns: 1_200 }).map(threat));
  fc.assert(
    fc.property(text, text, fc.nat(1_300), (query, title, id) => {
      records = records.with([threat(title, id)]);
      const words = searchPatterns(query);
      const expected = records.all('threats').flatMap((each, at) => (holdsAll(words, each.title) ? at : []));
      expect(index.holding(words, 'threats', records)).toEqual(expected);
    }),
    { seed: 27001 },
  );
});
