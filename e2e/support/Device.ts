import { type BrowserContext, expect, type Page } from '@playwright/test';

import type { Locale } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import type { TabParamList } from '@/navigation/types';

import { PREVIEW_URL } from './environment';

/** One phone: a browser context whose storage outlives its page. */
export class Device {
  page!: Page;
  readonly uncaughtErrors: string[] = [];
  /** Translates into the device's language. */
  readonly t;

  constructor(
    readonly context: BrowserContext,
    readonly locale: Locale,
  ) {
    this.t = i18n.getFixedT(locale);
  }

  async launchApp() {
    this.page = await this.context.newPage();
    this.page.on('pageerror', (error) => this.uncaughtErrors.push(error.stack || error.message));
    // React only logs an error that the app's error boundary catches.
    this.page.on('console', (message) => {
      if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
        this.uncaughtErrors.push(message.text());
    });
    await this.page.goto('/');
  }

  async forceCloseApp() {
    await this.page.close();
  }

  async relaunchApp() {
    await this.forceCloseApp();
    await this.launchApp();
  }

  /** Blocks the API. The app's own files stay available, as those of an installed app do. */
  async goOffline() {
    await this.context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.context.setOffline(true);
  }

  async goOnline() {
    await this.context.setOffline(false);
  }

  async submitSignIn(clubCode: string, email: string, password: string) {
    await this.getField(this.t('auth.clubCode')).fill(clubCode);
    await this.getField(this.t('auth.email')).fill(email);
    await this.getField(this.t('auth.password')).fill(password);
    await this.getButton(this.t('auth.signIn'), { exact: true }).click();
  }

  async waitForTabs() {
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async openTab(name: keyof TabParamList) {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  async openFromMore(title: string) {
    await this.openTab('More');
    await this.getButton(new RegExp(`^${title}`)).click();
  }

  async goBack() {
    await this.getButton(this.t('common.back'), { exact: true }).click();
  }

  getButton(name: string | RegExp, options: { exact?: boolean } = {}) {
    return this.page.getByRole('button', { name, ...options });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Ignores text on the screens that the current one covers. */
  getText(text: string | RegExp, options: { exact?: boolean } = {}) {
    return this.page
      .getByText(text, options)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }
}
