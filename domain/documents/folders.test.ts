import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { count } from '@/domain/lists/select';

import { folderPaths, folderTree, moveFolder } from './folders';
import { documentsPastReview } from './list';

function filed(folders: Record<string, string>) {
  const scenario = new Scenario();
  for (const [title, folder] of Object.entries(folders)) scenario.add('documents', { title, folder });
  return scenario;
}

const outline = ({ records }: Scenario, isOpen?: (path: string) => boolean) =>
  folderTree(records.all('documents'), isOpen).map((line) =>
    'path' in line ? `${line.path} (${line.count})` : line.title,
  );

test('folders come before documents, and a closed one still counts what lies below it', () => {
  const scenario = filed({ Loose: '', Policy: 'Rules', Passwords: 'Rules/IT', Minutes: 'Änderungen' });

  expect(outline(scenario)).toEqual([
    'Änderungen (1)',
    'Minutes',
    'Rules (2)',
    'Rules/IT (1)',
    'Passwords',
    'Policy',
    'Loose',
  ]);
  expect(outline(scenario, (path) => path !== 'Rules')).toEqual([
    'Änderungen (1)',
    'Minutes',
    'Rules (2)',
    'Loose',
  ]);
});

test('a path is the same folder however it was typed', () => {
  const { records } = filed({ One: 'Rules/IT', Two: ' /Rules / IT/ ', Three: 'Rules\\IT' });
  expect(folderPaths(records)).toEqual(['Rules/IT']);
});

test('moving a folder takes its subfolders along, and leaves one that merely starts alike', () => {
  const scenario = filed({ One: 'Rules', Two: 'Rules/IT', Three: 'Rules 2026' });
  scenario.write(moveFolder('Rules', 'ISMS/Policies', scenario.records));
  expect(folderPaths(scenario.records)).toEqual(['ISMS/Policies', 'ISMS/Policies/IT', 'Rules 2026']);
});

test('a document is past review from the day after its date', () => {
  const scenario = filed({ Undated: '' });
  scenario.add('documents', { title: 'Policy', reviewDate: '2027-03-15' });

  expect(count(documentsPastReview, scenario.on('2027-03-15').isms)).toBe(0);
  expect(count(documentsPastReview, scenario.on('2027-03-16').isms)).toBe(1);
});
