import { pdfOf } from '@/test/support/files';

import type { Bergfried } from './support/Bergfried';
import { downloadFrom, pickFiles } from './support/files';
import { expect, test } from './support/team';

async function attach(app: Bergfried, name: string, buffer: Buffer) {
  await pickFiles(app, 'Add file', { [name]: buffer });
  await app.button(`Remove ${name}`).waitFor();
  await app.save();
}

test('a colleague sees who approved a policy and what changed since, and gets its earlier file', async ({
  startTeam,
}) => {
  const { device, logins } = await startTeam();
  const approved = Buffer.from(pdfOf(500));

  const manager = await device(logins.management);
  await manager.openModule('Documents & evidence');
  await manager.press('New document');
  await manager.fill('Title', 'Security policy');
  await attach(manager, 'First.pdf', approved);
  await manager.press('Approve');
  await manager.press('Sign and approve');
  await manager.press('Remove First.pdf');
  await attach(manager, 'Second.pdf', Buffer.from(pdfOf(600)));
  await expect(manager.row('Security policy').getByRole('img', { name: 'Pending' })).toBeHidden();

  const auditor = await device(logins.auditor);
  await auditor.openModule('Documents & evidence');
  await auditor.row('Security policy').click();
  await expect(auditor.detail.getByRole('group', { name: 'Changed since version 1' })).toContainText(
    /Removed.*First\.pdf.*Added.*Second\.pdf/,
  );
  expect((await downloadFrom(auditor, 'Save a copy of First.pdf')).bytes).toEqual(approved);

  await auditor.openTab('History');
  await expect(auditor.detail.getByRole('article').filter({ hasText: 'Management' })).toHaveCount(3);
  await expect(auditor.detail).toContainText('Version 1 approved');
});
