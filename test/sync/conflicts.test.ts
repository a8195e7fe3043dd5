import { expect, test } from 'vitest';

import { accept } from '@/domain/risks/signing';
import { isAccepted } from '@/domain/risks/state';
import { chosenValues, differencesOf } from '@/domain/sync/merge';
import { overtaken, rebased } from '@/domain/sync/openForm';
import { draftKey } from '@/store/drafts';
import { recordDraft } from '@/store/recordDraft';

import type { Device } from '../support/Device';
import { team } from './team';

async function clash(theirs: object, mine: object) {
  const story = await team();
  await story.laptop.set('risks', story.id, theirs);
  await story.laptop.sync();
  await story.tablet.set('risks', story.id, mine);
  await story.tablet.sync();
  return story;
}

const sign = (device: Device, id: string) =>
  device.workspace.writer.write((context) => [accept(device.get('risks', id), 'Bearable', context)]);

test('the second device keeps its draft, and what it chooses reaches both', async () => {
  const { tablet, laptop, id } = await clash(
    { title: 'Theirs', impact: 5, measureIds: ['a'] },
    { title: 'Mine', description: 'Only mine', measureIds: ['b'] },
  );
  await tablet.restart();
  expect(tablet.stateOf(id)).toBe('conflict');
  expect(tablet.get('risks', id).title).toBe('Mine');

  await tablet.resolve(id, { title: 'theirs' });
  await tablet.sync();
  await laptop.sync();
  expect(laptop.get('risks', id)).toMatchObject({
    title: 'Theirs',
    impact: 5,
    description: 'Only mine',
    measureIds: ['a', 'b'],
  });
  expect(tablet.get('risks', id)).toEqual(laptop.get('risks', id));
});

test('the same edit on both sides leaves nothing to choose', async () => {
  const { tablet, id } = await clash({ impact: 5 }, { impact: 5 });
  expect(tablet.stateOf(id)).toBe('synced');
});

test('choosing only the server’s values sends nothing', async () => {
  const { tablet, id } = await clash({ title: 'Theirs' }, { title: 'Mine' });
  await tablet.resolve(id, { title: 'theirs' });
  expect(tablet.status).toMatchObject({ pending: 0, conflict: [] });
});

test('a deletion against an edit is a conflict, and the record can be kept', async () => {
  const { tablet, laptop, id } = await clash({ deleted: true }, { title: 'Still needed' });
  await tablet.resolve(id, { deleted: 'mine' });
  await tablet.sync();
  await laptop.sync();
  expect(laptop.records.get('risks', id)?.title).toBe('Still needed');
});

test('a choice about a version that has been replaced since is not taken', async () => {
  const { tablet, laptop, id } = await clash({ title: 'Theirs' }, { title: 'Mine' });
  const shown = tablet.conflictOf(id);
  await laptop.set('risks', id, { title: 'Theirs again' });
  await laptop.sync();
  await tablet.sync();
  await expect(tablet.workspace.sync!.resolve(shown, { title: 'Mine' })).rejects.toThrow('changedAgain');
});

test('merged links that break the limit of three are refused, and the conflict stays', async () => {
  const { tablet, laptop } = await team();
  const primaryIds = ['p1', 'p2', 'p3', 'p4'];
  for (const id of primaryIds) await tablet.set('assets', id, { kind: 'primary', name: id });
  const { id } = await tablet.add('assets', { kind: 'secondary', name: 'Server' });
  await tablet.sync();
  await laptop.sync();
  await laptop.set('assets', id, { primaryIds: primaryIds.slice(0, 2) });
  await laptop.sync();
  await tablet.set('assets', id, { primaryIds: primaryIds.slice(2) });
  await tablet.sync();

  await expect(tablet.resolve(id)).rejects.toThrow('tooManyPrimaries');
  expect(tablet.stateOf(id)).toBe('conflict');
});

test('two first saves of the scope conflict, and every version gets its own number', async () => {
  const { tablet, laptop } = await team();
  await laptop.set('scope', 'scope', { statement: 'The grid' });
  await laptop.sync();
  await tablet.set('scope', 'scope', { issuesInt: 'Few staff' });
  await tablet.sync();
  await tablet.resolve('scope');
  await tablet.sync();

  const versions = tablet.records.all('scopeVersions');
  expect(versions.map(({ version }) => version).sort()).toEqual([1, 2, 3]);
  expect(versions.find(({ version }) => version === 3)).toMatchObject({
    statement: 'The grid',
    issuesInt: 'Few staff',
  });
});

test('one device accepts offline while another re-rates: the signature is history, the risk not accepted', async () => {
  const { tablet, laptop, id } = await team();
  await sign(tablet, id);
  await laptop.set('risks', id, { resImpact: 3 });
  for (const device of [laptop, tablet, laptop]) await device.sync();

  for (const device of [tablet, laptop]) {
    expect(device.records.where('acceptances', 'riskId', id)).toHaveLength(1);
    expect(isAccepted(device.get('risks', id), device.records)).toBe(false);
  }
});

test('a risk that was re-rated and accepted offline stays accepted when a colleague only mended its title', async () => {
  const { tablet, laptop, id } = await clash({ title: 'Mended' }, { resImpact: 3 });
  await sign(tablet, id);
  await tablet.sync();
  await tablet.resolve(id);
  await tablet.sync();
  await laptop.sync();

  expect(laptop.get('risks', id)).toMatchObject({ title: 'Mended', resImpact: 3 });
  expect(isAccepted(laptop.get('risks', id), laptop.records)).toBe(true);
});

function formOn(device: Device, id: string) {
  const form = recordDraft(device.workspace, 'risks', id, draftKey('risks', id));
  return { ...form, versions: () => overtaken('risks', form.current(), device.get('risks', id)) };
}

test('a form whose record a pull changed asks before it is saved', async () => {
  const { tablet, laptop, id } = await team();
  const form = formOn(tablet, id);
  form.change({ title: 'Typed', measureIds: ['b'] });
  await laptop.set('risks', id, { title: 'Theirs', measureIds: ['a'] });
  await laptop.sync();
  await tablet.sync();

  const versions = form.versions()!;
  form.keep(rebased('risks', form.current(), versions.theirs, chosenValues(differencesOf(versions))));
  expect(form.current().values).toEqual({ title: 'Typed', measureIds: ['a', 'b'] });
  expect(form.versions()).toBeUndefined();
});

test('neither a new number nor a write on the same device makes a form ask', async () => {
  const { tablet, laptop } = await team();
  await laptop.add('risks');
  await laptop.sync();
  const { id } = await tablet.add('risks');
  const form = formOn(tablet, id);
  form.change({ title: 'Typed' });
  await tablet.set('risks', id, { closedReason: 'From the menu' });
  await tablet.sync();

  expect(tablet.get('risks', id).ref).toBe('R-003');
  expect(form.versions()).toBeUndefined();
});
