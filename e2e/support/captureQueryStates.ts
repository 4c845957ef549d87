import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import type { Device } from './Device';

/**
 * Captures `<name>-loading` while the requests to `url` hang, and `<name>-error` once they have
 * failed. It then presses Try again, which loads the screen.
 */
export async function captureQueryStates(
  device: Device,
  { name, url, openScreen }: { name: string; url: string; openScreen: () => Promise<void> },
) {
  const { page, t } = device;
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.abort()));
  await openScreen();
  await expect(page.getByLabel(t('common.loading')).last()).toBeVisible();
  await captureScreen(device, `${name}-loading`);

  releaseRequests();
  const retryButton = device.getButton(t('common.tryAgain'));
  await expect(retryButton).toBeVisible();
  await captureScreen(device, `${name}-error`);
  await page.unroute(url);
  await retryButton.click();
}
