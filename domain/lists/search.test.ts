import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';

import { findIn, search } from './search';

test.each(['strasse süd', 'saeule', 'straße a.5'])(
  'typing and deleting “%s” finds what a fresh search does',
  (text) => {
    const scenario = new Scenario();
    for (const title of ['Straße Süd', 'Strasse A.5', 'Strasbourg', 'Säule', 'Saal'])
      scenario.add('risks', { title });
    const { records } = scenario;
    const risks = records.all('risks');
    const typed = [...text].map((_letter, index) => text.slice(0, index + 1));

    for (const query of [...typed, ...[...typed].reverse()])
      expect(findIn('risks', query, records)).toEqual(search('risks', risks, query, records));
    expect(findIn('risks', text, records)).toHaveLength(1);
  },
);
