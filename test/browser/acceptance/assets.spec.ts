import { Scenario } from '@/dev/Scenario';

import { dragByMouse } from '../support/drag';
import { expect, test } from '../support/fixtures';

test('check 3: a fourth primary dropped onto a secondary asset is refused with a toast', async ({ app }) => {
  const scenario = new Scenario();
  const primaries = ['Orders', 'Invoices', 'Contracts', 'Payroll'].map((name) =>
    scenario.add('assets', { name }),
  );
  scenario.add('assets', {
    name: 'ERP',
    kind: 'secondary',
    primaryIds: primaries.slice(0, 3).map(({ id }) => id),
  });
  await app.start(scenario, '/assets');

  await dragByMouse(app.row('Payroll'), app.row('ERP').first());
  await expect(app.message('Link refused')).toContainText('at most three primary assets');
  await expect(app.message('Link refused')).toContainText('override');

  await app.page.reload();
  await expect(app.row('ERP')).toHaveCount(3);
  await app.row('ERP').first().click();
  await app.link('Primary assets', 'Payroll');
  await expect(app.message('Link refused')).toBeVisible();
  await expect(app.detail.getByRole('group', { name: 'Primary assets' }).getByRole('link')).toHaveText([
    /Orders/,
    /Invoices/,
    /Contracts/,
  ]);
});

test('check 4: an asset made from a template carries its type and C/I/A under a new id', async ({ app }) => {
  const scenario = new Scenario();
  const source = scenario.add('assets', {
    name: 'Mail server',
    kind: 'secondary',
    type: 'Server',
    c: 3,
    i: 1,
    a: 4,
  });
  await app.start(scenario, `/assets/${source.id}`);

  await app.press('Save as template');
  await expect(app.message('Template saved')).toBeVisible();
  await app.press('New from template');
  await app.press(/^Mail server/, app.dialog);
  await expect(app.detail.getByRole('heading', { name: 'New asset' })).toBeVisible();
  await app.fill('Name', 'File server');
  await app.save();
  await app.page.reload();

  await expect(app.row('File server')).toContainText('C3I1A4AS-002 · Server');
  await expect(app.row('Mail server')).toContainText('AS-001');
  await expect(app.field('Name')).toHaveValue('File server');
  await expect(app.field('Type')).toHaveValue('Server');
  expect(app.page.url()).not.toContain(source.id);
});
