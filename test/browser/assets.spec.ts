import { Scenario } from '@/dev/Scenario';
import { edit } from '@/domain/writing/edit';

import type { Bergfried } from './support/Bergfried';
import { dragByMouse, pointOn, touchAt } from './support/drag';
import { expect, test } from './support/fixtures';

function estate(furtherPrimaries = 0) {
  const scenario = new Scenario();
  scenario.add('assets', { name: 'Orders', c: 4, i: 2, a: 4 });
  scenario.add('assets', { name: 'Invoices', c: 3, i: 3, a: 3 });
  scenario.write(
    Array.from({ length: furtherPrimaries }, (_, index) =>
      edit('assets', scenario.newId(), { name: `File ${index}` }),
    ),
  );
  scenario.add('assets', { name: 'ERP', kind: 'secondary' });
  return scenario;
}

const heightOf = async (app: Bergfried, name: string) => (await pointOn(app.row(name))).y;

test('the record’s menu reorders without dragging', async ({ app }) => {
  await app.start(estate(), '/assets');
  await app.row('Invoices').click();
  const isOnTop = async () => (await heightOf(app, 'Invoices')) < (await heightOf(app, 'Orders'));
  await app.fromMenu('Record actions', 'Move up');
  await expect.poll(isOnTop).toBe(true);
  await app.fromMenu('Record actions', 'Move down');
  await expect.poll(isOnTop).toBe(false);
});

test('dragging links in both directions and reorders, and deleting warns of orphans', async ({ app }) => {
  await app.start(estate(), '/assets');
  await dragByMouse(app.row('ERP'), app.row('Orders'));
  await expect(app.row('ERP')).toContainText('C4I2A4');
  await dragByMouse(app.row('Invoices'), app.row('ERP'));
  await expect(app.row('ERP')).toContainText(['C4I3A4', 'C4I3A4']);
  await expect(app.detail).toBeHidden();

  await dragByMouse(app.row('Invoices'), app.row('Orders'));
  const isReordered = async () => (await heightOf(app, 'Invoices')) < (await heightOf(app, 'Orders'));
  await expect.poll(isReordered).toBe(true);
  await app.page.reload();
  await expect.poll(isReordered).toBe(true);

  await app.row('Orders').click();
  await app.fromMenu('Record actions', 'Delete');
  await expect(app.dialog).not.toContainText('orphaned');
  await app.press('Delete');
  await expect(app.row('ERP')).toHaveText([/C3I3A3/]);
  await app.row('Invoices').click();
  await app.fromMenu('Record actions', 'Delete');
  await expect(app.message('will be orphaned')).toContainText('ERP');
});

test('the form links, names where a need comes from, and wants a reason for an override', async ({ app }) => {
  await app.start(estate(), '/assets');
  await app.row('ERP').click();
  await app.link('Primary assets', 'Invoices');
  await app.link('Threats', 'Fire');
  await expect(app.detail.getByText('Inherited from Invoices')).toHaveCount(3);

  await app.choose('Availability', 4);
  await app.press('Save');
  await expect(app.detail.getByRole('alert')).toHaveText(/Choose a reason for the override/);
  await app.press('Reason for the override (A)');
  await app.dialog.getByRole('radio', { name: 'Cumulation' }).click();
  await app.save();
  await expect(app.row('ERP')).toContainText('C3I3A4');

  await app.openModule('Threats & vulnerabilities');
  await expect(app.row('Fire')).toContainText('1 asset');
  await app.openTab('Vulnerabilities');
  await expect(app.main).toContainText('No vulnerabilities yet');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

  test('a finger drags at once on the grip', async ({ app }) => {
    await app.start(estate(), '/assets');
    const finger = await touchAt(app.page, await pointOn(app.row('ERP'), 22));
    await finger.moveTo(await pointOn(app.row('Orders')));
    await expect(app.message('Link to Orders')).toBeVisible();
    await finger.lift();
    await expect(app.row('ERP')).toContainText('C4I2A4');
  });

  test('a held row lifts, and the list scrolls while it is at the edge', async ({ app }) => {
    await app.start(estate(40), '/assets');
    const finger = await touchAt(app.page, await pointOn(app.row('Invoices')));
    await expect(app.message('Drag to link or reorder')).toBeVisible();
    await finger.moveTo({ x: 150, y: 835 });
    await expect(app.row('ERP')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => heightOf(app, 'ERP')).toBeLessThan(720);
    await finger.moveTo(await pointOn(app.row('ERP')));
    await finger.lift();
    await expect(app.message('ERP linked to Invoices')).toBeVisible();
  });

  test('a swipe scrolls and moves nothing', async ({ app }) => {
    await app.start(estate(40), '/assets');
    const from = await pointOn(app.row('Invoices'));
    const finger = await touchAt(app.page, from);
    await finger.moveTo({ ...from, y: from.y - 200 }, 4);
    await finger.lift();
    await expect(app.row('Orders')).not.toBeInViewport();
    await app.page.reload();
    expect(await heightOf(app, 'Orders')).toBeLessThan(await heightOf(app, 'Invoices'));
  });
});

test('neither a template nor a duplicate overwrites a new asset that was begun', async ({ app }) => {
  const scenario = new Scenario();
  scenario.add('assets', { name: 'Billing' });
  scenario.add('assetTemplates', { name: 'Mail server' });
  await app.start(scenario, '/assets/new');
  await app.fill('Name', 'Half done');
  async function applyTemplate() {
    await app.press('New from template');
    await app.press(/^Mail server/, app.dialog);
  }

  await applyTemplate();
  await expect(app.message('Save or discard this draft first.')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Half done');
  await app.row('Billing').click();
  await app.fromMenu('Record actions', 'Duplicate');
  await expect(app.field('Name')).toHaveValue('Half done');

  await app.press('Discard');
  await applyTemplate();
  await expect(app.field('Name')).toHaveValue('Mail server');
});
