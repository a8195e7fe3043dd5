import { Scenario } from '@/dev/Scenario';
import { smallIsms } from '@/test/support/backups';
import { onePixelPng, pdfOf } from '@/test/support/files';

import { downloadFrom, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

test('a document is filed in a folder, and its attachments open after a restart', async ({ app }) => {
  await app.start(new Scenario(), '/documents');
  await app.press('New document');
  await app.fill('Title', 'Password policy');
  await app.fill('Folder', 'Policies / IT');
  await pickFiles(app, 'Add file', { 'Policy.pdf': pdfOf(500), 'Poster.png': onePixelPng });
  await expect(app.button('Open Poster.png')).toBeVisible();
  await app.save();
  await app.page.reload();

  await app.press('Open Poster.png');
  await expect(app.dialog.getByRole('img', { name: 'Poster.png' })).toHaveJSProperty('naturalWidth', 1);
  await app.press('Close');
  expect((await downloadFrom(app, 'Save a copy of Policy.pdf')).bytes).toEqual(Buffer.from(pdfOf(500)));

  await app.press('Actions for folder Policies');
  await app.press('Rename or move');
  await app.fill('Folder', 'Rules');
  await app.press('Save', app.dialog);
  await expect(app.field('Folder')).toHaveValue('Rules/IT');
  await app.press('Rules, 1 document');
  await expect(app.row('Password policy')).toBeHidden();
  await app.page.getByRole('searchbox').fill('password');
  await expect(app.row('Password policy')).toBeVisible();

  const hasViewer = await app.page.evaluate(() => navigator.pdfViewerEnabled);
  const opening = hasViewer ? app.page.waitForEvent('popup') : app.page.waitForEvent('download');
  await app.press('Open Policy.pdf');
  expect((await opening).url()).toMatch(/^blob:/);
});

test('a removed file is kept until it is erased, and the others stay', async ({ app }) => {
  await app.start(new Scenario(), '/documents/new');
  await app.fill('Title', 'Contract');
  await pickFiles(app, 'Add file', {
    'Kept.pdf': pdfOf(100),
    'Wrong.pdf': pdfOf(200),
    'Slip.pdf': pdfOf(300),
  });
  for (const name of ['Slip.pdf', 'Wrong.pdf']) {
    await app.press(`Remove ${name}`);
    await app.save();
  }

  await app.openModule('Settings');
  await app.press('Erase removed files');
  await expect(app.dialog).toContainText('1 file that was added and never saved');
  expect((await downloadFrom(app, 'Save a copy of Wrong.pdf')).bytes).toHaveLength(200);
  await app.press('Erase for good');
  await expect(app.message('2 files erased')).toBeVisible();
  await app.press('Erase removed files');
  await expect(app.dialog).toContainText('There are no removed files.');

  await app.goto('/documents');
  await app.row('Contract').click();
  expect((await downloadFrom(app, 'Save a copy of Kept.pdf')).bytes).toHaveLength(100);
});

test('markup stays text, and only a web address can be opened', async ({ app }) => {
  const [scenario, title] = [new Scenario(), '<b>R&amp;D</b><img src=x>'];
  scenario.add('documents', { title, address: 'https://intranet.example/plan' });
  await app.start(scenario, '/documents');
  await app.row(title).click();
  await expect(app.detail.getByRole('heading', { name: title })).toBeVisible();

  await expect(app.button('Open the address')).toBeVisible();
  for (const address of ['javascript:void 0', 'data:text/html,https://', 'file:///plan.pdf']) {
    await app.fill('External address', address);
    await expect(app.button('Open the address')).toBeHidden();
  }
});

test('another type, a larger file, denied access and a missing file each show an error and keep the record', async ({
  app,
}) => {
  await app.start(smallIsms(), '/documents');
  await app.row('Policy').click();

  await pickFiles(app, 'Add file', {
    'Page.pdf': '<!doctype html>',
    'Scan.pdf': pdfOf(25 * 1024 * 1024 + 1),
  });
  await expect(
    app.message(
      '“Page.pdf” is neither a PDF nor a supported image, such as a PNG or JPEG. “Scan.pdf” is larger than 25 MB.',
    ),
  ).toBeVisible();

  await app.page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new DOMException('Denied', 'NotReadableError'));
  });
  await pickFiles(app, 'Add file', { 'Locked.pdf': pdfOf(100) });
  await expect(app.message('“Locked.pdf” could not be read')).toBeVisible();

  await app.press('Open Policy.pdf');
  await expect(app.message('“Policy.pdf” is missing')).toBeVisible();
  await expect(app.row('Policy')).toContainText('1 file');
  await expect(app.button('Save')).toBeDisabled();
});

test('a file or a photo becomes evidence in one step, and a document can be linked and unlinked', async ({
  app,
}) => {
  await app.start(smallIsms(), '/measures');
  await app.row('Second factor').click();
  await app.openTab('Evidence');
  await expect(app.detail).toContainText('No evidence yet');

  await pickFiles(app, 'Add file', { 'Rollout report.pdf': pdfOf(100) });
  await expect(app.button('Open Rollout report.pdf')).toBeVisible();
  await pickFiles(app, 'Take photo', { 'image.png': onePixelPng });
  await expect(app.button(/^Open Photo 8 Jan 2027/)).toBeVisible();
  await app.link('Link document', 'Policy');
  await expect(app.page.getByRole('tab', { name: 'Evidence · 3' })).toBeVisible();
  await app.press('Unlink Policy');
  await expect(app.page.getByRole('tab', { name: 'Evidence · 2' })).toBeVisible();

  await app.detail.getByRole('link', { name: 'Rollout report' }).click();
  await expect(app.field('Folder')).toHaveValue('Evidence/Measures');
  await expect(app.detail.getByRole('group', { name: 'Evidence for' })).toContainText('Second factor');
  await expect(app.row('Policy')).toBeVisible();
});
