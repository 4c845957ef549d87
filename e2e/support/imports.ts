import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';

import type { Device } from './Device';

export function readRosterFixture(fileName: string): Buffer {
  return readFileSync(`server/internal/rosterimport/testdata/${fileName}`);
}

/** Taps the button that opens the document picker and picks `contentsByName`. */
export async function pickDocuments(
  device: Device,
  buttonName: string,
  contentsByName: Record<string, string | Buffer>,
): Promise<void> {
  const chooser = device.page.waitForEvent('filechooser');
  await device.getButton(buttonName).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export function getImportRows(device: Device, text = ''): Locator {
  return device.page.getByTestId('import-row').filter({ hasText: text });
}
