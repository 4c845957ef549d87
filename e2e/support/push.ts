import { expect } from '@playwright/test';

import type { PushData } from '@/api/schema';

import type { Device } from './Device';
import { API_URL } from './environment';
import type {} from '../../dev/fakePushGateway';

export interface RecordedPush {
  tokens: string[];
  title: string;
  body: string;
  data: PushData;
}

/** Resolves once the server has answered the current page's registration in each of its clubs. */
export async function waitForPushRegistration({ page }: Device) {
  await page.waitForFunction(() => globalThis.fakePushGateway?.registeredToken);
}

/** Returns the pushes that the server has sent to `device`, oldest first. */
async function listPushes({ page }: Device) {
  const { token } = await page.evaluate(() => fakePushGateway.getToken());
  const response = await fetch(`${API_URL}/dev/pushes`);
  const { items } = (await response.json()) as { items: RecordedPush[] };
  return items.filter((push) => push.tokens.includes(token));
}

export async function waitForPush(device: Device, bodyText: string) {
  const findPush = async () =>
    (await listPushes(device)).find((push) => push.body.includes(bodyText));
  await expect.poll(findPush, { timeout: 60_000 }).toBeDefined();
  return (await findPush())!;
}

export async function tapPush({ page }: Device, { data }: RecordedPush) {
  await page.evaluate((pushData) => fakePushGateway.tapPush(pushData), data);
}

/** Closes the app and starts it by a tap on a push. */
export async function launchAppFromPush(device: Device, { data }: RecordedPush) {
  await device.page.addInitScript((pushData) => void (globalThis.launchPush = pushData), data);
  await device.page.reload();
}
