import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';

import type { Locale, Role } from '@/api/schema';

import type { TestClub } from './club';
import { Device } from './Device';
import { API_URL, VIEWPORTS } from './environment';

type DeviceOptions = Omit<BrowserContextOptions, 'locale'> & { locale?: Locale };

interface Fixtures {
  /** Launches the app, signed out, on a new device. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  signIn: (club: TestClub, role: Role, options?: DeviceOptions) => Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  async openDevice({ browser }, provide) {
    const devices: Device[] = [];
    await provide(async ({ locale = 'en', ...options } = {}) => {
      const context = await browser.newContext({
        viewport: VIEWPORTS.phone,
        colorScheme: 'dark',
        locale: `${locale}-US`,
        // Without it, a page that goOffline has served cannot reach the API's port.
        permissions: ['local-network-access'],
        ...options,
      });
      await context.addInitScript((apiUrl) => {
        if (location.protocol === 'http:') localStorage.setItem('splitline.apiUrl', apiUrl);
      }, API_URL);
      const device = new Device(context, locale);
      devices.push(device);
      await device.launchApp();
      return device;
    });
    const uncaughtErrors = devices.flatMap((device) => device.uncaughtErrors);
    for (const { context } of devices) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(uncaughtErrors).toEqual([]);
  },

  async signIn({ openDevice }, provide) {
    await provide(async (club, role, options) => {
      const device = await openDevice(options);
      await device.submitSignIn(club.clubCode, club.emails[role], club.password);
      await device.waitForTabs();
      return device;
    });
  },
});

export { expect };
