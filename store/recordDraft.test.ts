import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { deviceWith } from '@/test/support/failingDevice';

import { draftKey, unsavedId } from './drafts';
import { recordDraft } from './recordDraft';

async function draftsAfterFirstSave(typedMeanwhile: Record<string, string>) {
  const { workspace } = (await deviceWith(new Scenario())).app;
  const draft = recordDraft(workspace, 'risks', 'flood', draftKey('risks', unsavedId));
  draft.change({ title: 'Flood', likelihood: 2, impact: 3 });
  const saved = draft.current();
  const storing = workspace.writer.write(({ records }) => draft.edits(saved, records));
  draft.change(typedMeanwhile);
  await storing;
  draft.settle(saved);
  return Object.entries(workspace.drafts.getState().drafts).flatMap(([key, kept]) =>
    kept ? [[key, kept.values]] : [],
  );
}

test('a first save leaves no draft', async () => {
  expect(await draftsAfterFirstSave({})).toEqual([]);
});

test('what is typed during a first save stays, as a draft of the record that it created', async () => {
  const typed = { description: 'The cellar' };
  expect(await draftsAfterFirstSave(typed)).toEqual([['risks/flood', typed]]);
});
