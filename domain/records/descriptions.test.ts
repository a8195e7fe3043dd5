import { expect, test } from 'vitest';

import { wordingFor } from '@/domain/wording/wording';
import { textsIn } from '@/locales';

import { blankValues, fieldsOf, kinds } from './descriptions';
import { parseRecord } from './validation';

const { field: labelOf, option } = wordingFor('en');

test.each(kinds)('every field and option of %s has a label', (kind) => {
  const shown = fieldsOf(kind).filter((field) => !field.internal);
  expect(shown.filter(({ name }) => !labelOf(kind, name)).map(({ name }) => name)).toEqual([]);
  expect(
    shown.flatMap(({ labels, options = [] }) => options.filter((each) => !option(labels, each))),
  ).toEqual([]);
});

test('a text and its translation take the same values', () => {
  const placeholders = (text) => [...new Set(text.match(/\{\{\w+/g))].sort().join();
  const [english, german] = [textsIn('en'), textsIn('de')];
  expect(
    Object.keys(english).filter(
      (key) => !german[key] || placeholders(english[key]) !== placeholders(german[key]),
    ),
  ).toEqual([]);
});

test('a record from outside gets its missing fields and loses unknown ones', () => {
  const stamp = { id: 'a', updatedAt: '2027-01-08T09:00:00.000Z', updatedBy: 'b', deleted: false };
  expect(parseRecord('threats', { ...stamp, title: 'Fire', other: 1 })).toEqual({
    record: { ...blankValues('threats'), ...stamp, title: 'Fire' },
  });
  expect(parseRecord('threats', { ...stamp, title: 7 }).problem).toMatchObject({ field: 'title' });
  expect(parseRecord('threats', { ...stamp, id: '../x', title: 'Fire' }).problem).toMatchObject({
    field: 'id',
  });
  expect(parseRecord('threats', null).problem).toEqual({ code: 'invalid' });
});
