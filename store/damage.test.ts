import { expect, test } from 'vitest';

import { edit } from '@/domain/writing/edit';
import { SyncLedger } from '@/lib/storage/SyncLedger';
import { restoreInMemory, smallIsms } from '@/test/support/backups';
import { deviceWith } from '@/test/support/failingDevice';

async function restartedAfter(spoil: (disk: Map<string, string>, riskId: string) => void) {
  const { device, app } = await deviceWith(smallIsms());
  const disk = device.databases.get(app.workspace.info.database)!;
  const riskId = app.records.all('risks')[0]!.id;
  spoil(disk, riskId);
  const restarted = await device.start();

  async function backUp() {
    await restarted.backups.getState().exportFrom(restarted.workspace);
    return restoreInMemory(device.saved[0]!);
  }
  return { workspace: restarted.workspace, disk, riskId, backUp };
}

test.each(['[{"id":"cut', '', 'null', '[7]'])(
  'a shard that reads %j is named and kept, and the rest works',
  async (text) => {
    const { workspace, disk, backUp } = await restartedAfter((stored) => stored.set('records/risks/0', text));
    await workspace.writer.write([edit('risks', 'later', { title: 'Later' })]);

    expect(workspace.storage.damaged).toEqual([{ part: 'risks', key: 'records/risks/0' }]);
    expect(disk.get('records/risks/0')).toBe(text);
    const { records } = await backUp();
    expect([...records.all('risks'), ...records.all('measures')].map(({ title }) => title)).toEqual([
      'Later',
      'Second factor',
    ]);
  },
);

test('a history page that was cut off costs only its last line', async () => {
  let page = '';
  const { workspace, riskId, backUp } = await restartedAfter((disk, id) => {
    const [key, text] = [...disk].find(([name, value]) => name.startsWith('history/') && value.includes(id))!;
    disk.set((page = key), text.slice(0, -20));
  });
  await workspace.writer.write([edit('risks', riskId, { title: 'Renamed' })]);

  const history = await (await backUp()).storage.history.of(riskId);
  expect(history.map(({ fields }) => Object.keys(fields))).toEqual([[], ['title']]);
  expect(workspace.storage.damaged).toEqual([{ part: 'history', key: page }]);
});

test('a damaged shard of the sync queue is named', async () => {
  const { workspace } = await restartedAfter((disk) => disk.set('sync/queue/0', '[{"id":"cut'));
  await SyncLedger.open(workspace.storage);

  expect(workspace.storage.damaged).toEqual([{ part: 'queue', key: 'sync/queue/0' }]);
});

test('damaged drafts stop neither the start nor a backup', async () => {
  const { workspace, backUp } = await restartedAfter((disk) => disk.set('drafts', '{"state":{"dra'));

  expect(workspace.drafts.getState().drafts).toEqual({});
  expect((await backUp()).records.all('risks')).toHaveLength(1);
});
