import { expect, type Locator, type Page } from '@playwright/test';

import { Scenario } from '@/dev/Scenario';
import { seedBrowser } from '@/dev/seedBrowser';

const exactly = (name: string | RegExp) => ({ name, exact: true });

/** The app as a user meets it: everything is found by role and name. */
export class Bergfried {
  readonly detail: Locator;
  readonly dialog: Locator;
  readonly main: Locator;

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {
    this.main = page.getByRole('main');
    this.detail = page.getByRole('region', exactly('Details'));
    this.dialog = page.getByRole('dialog').last();
  }

  /** A fresh install, through the first launch. */
  async launch() {
    await this.page.goto(this.origin);
    await this.fill('Organisation', 'Example Utilities');
    await this.fill('Your name', 'Erika Example');
    await this.press('Create workspace');
    await expect(this.button('Create workspace')).toBeHidden();
  }

  /** Starts with the scenario's records, at the scenario's time. */
  async start(scenario = new Scenario(), path = '/') {
    await this.page.clock.setSystemTime(scenario.now);
    await seedBrowser(this.page, this.origin, scenario);
    await this.goto(path);
  }

  async goto(path: string) {
    await this.page.goto(this.origin + path);
    await this.main.waitFor();
  }

  async openModule(name: string) {
    if (await this.button('Open menu').isVisible()) await this.press('Open menu');
    await this.page.getByRole('navigation').getByRole('link', exactly(name)).click();
  }

  list = (name: string) => this.page.getByRole('region', exactly(name));
  row = (text: string | RegExp) =>
    this.page
      .locator('[role=region] button[aria-current]')
      .filter({ hasText: text })
      .filter({ visible: true });
  button = (name: string | RegExp, within: Page | Locator = this.page) =>
    within.getByRole('button', exactly(name)).last();
  field = (label: string) => this.page.getByRole('textbox', exactly(label)).last();
  message = (text: string | RegExp) =>
    this.page.locator('[role=alert], [role=status]').filter({ hasText: text }).last();

  press = (name: string | RegExp, within?: Locator) => this.button(name, within).click();
  fill = (label: string, text: string) => this.field(label).fill(text);
  openTab = (name: string) => this.page.getByRole('tab', { name }).click();

  /** Picks a segment. A number picks that step of a rating. */
  choose(label: string, option: string | number) {
    const name = typeof option === 'number' ? new RegExp(`^${option} `) : option;
    return this.page.getByRole('radiogroup', exactly(label)).last().getByRole('radio', exactly(name)).click();
  }

  /** Sets a link field to the record with this title, creating it if there is none. */
  async link(label: string, title: string) {
    await this.press(new RegExp(`^(Link or create: ${label}|${label}(: .*)?)$`));
    const picker = this.page.getByRole('dialog', exactly(label));
    await picker.getByRole('searchbox').fill(title);
    const create = this.button(`Create “${title}”`, picker);
    const match = picker
      .locator('[aria-checked]')
      .filter({ hasText: title })
      .filter({ visible: true })
      .first();
    await match.or(create).first().waitFor();
    const staysOpen = (await match.isVisible()) && (await this.button('Done', picker).isVisible());
    await picker.getByRole('searchbox').press('Enter');
    if (staysOpen) await this.press('Done', picker);
    await expect(picker).toBeHidden();
  }

  async fromMenu(menu: 'Record actions' | 'List actions', item: string) {
    await this.press(menu);
    await this.press(item, this.dialog);
  }

  async save() {
    await this.press('Save');
    await expect(this.button('Save')).toBeDisabled();
  }

  async actAs(role: string) {
    await this.press(/, Acting as /);
    await this.dialog.getByRole('radio', exactly(role)).click();
  }
}
