import { routes } from '@/constants/routes';
import { reportScenario } from '@/test/support/reportScenario';

import { downloadFrom } from './support/files';
import { expect, test } from './support/fixtures';

test('every screen and the PDF export run under the content policy, and a foreign script does not', async ({
  app,
}) => {
  test.slow();
  const { page } = app;
  const violations: string[] = [];
  await page.exposeFunction('report', (violation: string) => violations.push(violation));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => report(event.effectiveDirective + ' ' + event.blockedURI))`,
  );

  await app.start(reportScenario().scenario, '/soa');
  await downloadFrom(app, 'Export PDF');
  for (const { path } of Object.values(routes)) await app.goto(`/${path.split('/:')[0]}`);
  expect(violations).toEqual([]);

  await page.evaluate(
    `document.body.append(Object.assign(document.createElement('script'), { text: 'window.ran = true' }))`,
  );
  await expect.poll(() => violations).toEqual(['script-src-elem inline']);
  expect(await page.evaluate('window.ran')).toBeUndefined();
});

test('a page that came over plain HTTP says that it needs HTTPS', async ({ page, origin }) => {
  const plain = 'http://isms.test';
  await page.route(`${plain}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ url: route.request().url().replace(plain, origin) }) }),
  );
  await page.goto(plain);
  await expect(page.getByText('Open Bergfried at an https:// address')).toBeVisible();
  // The app is still fetching its modules through the route.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.waitForLoadState('networkidle');
});
