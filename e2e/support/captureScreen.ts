import { mkdir, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Device } from './Device';
import { VIEWPORTS } from './environment';

export const LOCALES = ['en', 'es'] as const;

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SETTLE_ATTEMPT_COUNT = 6;
const SIZES = ['phone', 'small', 'tablet'] as const;
const ALL_VARIANTS = (['dark', 'light'] as const).flatMap((theme) =>
  SIZES.map((size) => ({ theme, size })),
);
const QUICK_VARIANTS = {
  en: [{ theme: 'dark', size: 'phone' }],
  es: [{ theme: 'light', size: 'small' }],
} as const;

async function takeSettledScreenshot(page: Page) {
  await page.waitForTimeout(350);
  let screenshot = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(150);
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

/**
 * Writes screenshots/<name>.<locale>.<theme>.<size>.png in both themes and three sizes. With
 * SCREENSHOTS=quick, English is dark on a phone and Spanish is light on a small phone.
 */
export async function captureScreen({ page, locale }: Device, name: string) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const isQuick = process.env.SCREENSHOTS === 'quick';
  const originalViewport = page.viewportSize()!;
  for (const { theme, size } of isQuick ? QUICK_VARIANTS[locale] : ALL_VARIANTS) {
    await page.emulateMedia({ colorScheme: theme });
    await page.setViewportSize(VIEWPORTS[size]);
    await writeFile(
      `${OUTPUT_DIRECTORY}/${name}.${locale}.${theme}.${size}.png`,
      await takeSettledScreenshot(page),
    );
  }
  await page.setViewportSize(originalViewport);
}
