import { expect } from '@playwright/test';

import type { AttendanceStatus } from '@/api/schema';

import type { Device } from './Device';

/** Returns the cell for `status` in the roll call's row at `rowIndex`. */
export function getStatusCell({ page, t }: Device, rowIndex: number, status: AttendanceStatus) {
  return page.getByRole('radio', { name: `: ${t(`practice.statuses.${status}`)}` }).nth(rowIndex);
}

export function getOfflineBanner({ page }: Device) {
  return page.getByRole('button').and(page.getByTestId('offline-banner'));
}

/** Counts the keys of the preview's storage that contain `keyPart`. */
export function countStorageKeys({ page }: Device, keyPart: string) {
  return page.evaluate(async (part) => {
    const readResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await readResult(indexedDB.open('keyval-store'));
    const keys = await readResult(
      database.transaction('keyval').objectStore('keyval').getAllKeys(),
    );
    database.close();
    return keys.filter((key) => String(key).includes(part)).length;
  }, keyPart);
}

/** After this, the device can go offline and restart with all of the club's rows. */
export async function waitForStoredPull(device: Device) {
  await expect
    .poll(() => countStorageKeys(device, ':cursor'), { timeout: 120_000 })
    .toBeGreaterThan(0);
}
