import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import type { Device } from './Device';
import { API_URL } from './environment';
import { holdRequests } from './holdRequests';

interface QueryScreen {
  name: string;
  pathPattern: string;
  openScreen: () => Promise<void>;
}

/**
 * Captures `<name>-loading` while the requests that match `pathPattern` hang, and `<name>-error`
 * once they have failed. It then presses Try again, which loads the screen.
 */
export async function captureQueryStates(
  device: Device,
  { name, pathPattern, openScreen }: QueryScreen,
) {
  const { context, page, t } = device;
  const failRequests = await holdRequests(device, pathPattern);
  await openScreen();
  await expect(page.getByLabel(t('common.loading')).last()).toBeVisible();
  await captureScreen(device, `${name}-loading`);

  failRequests();
  const retryButton = device.getButton(t('common.tryAgain'));
  await expect(retryButton).toBeVisible();
  await captureScreen(device, `${name}-error`);

  await context.unroute(`${API_URL}${pathPattern}`);
  // The sync engine also retries by itself, which disables or removes the button.
  await expect(async () => {
    await retryButton.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
    await expect(retryButton).toBeHidden({ timeout: 2000 });
  }).toPass({ timeout: 60_000 });
}
