import { mkdir, writeFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { auditScreen } from './auditScreen';
import type { Device } from './Device';
import { VIEWPORTS } from './environment';

export const LOCALES = ['en', 'es'] as const;

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SETTLE_ATTEMPT_COUNT = 4;
const LARGE_TEXT_SCALE = 1.3;
const SIZES = { ...VIEWPORTS, largeText: VIEWPORTS.phone };
// This order changes the theme, which renders every mounted screen again, as rarely as possible.
const THEMES_BY_SIZE = [
  ['phone', ['light', 'dark']],
  ['largeText', ['dark']],
  ['small', ['dark', 'light']],
  ['tablet', ['light', 'dark']],
] as const;
const QUICK_VARIANTS = ['en.dark.phone', 'en.light.tablet', 'es.light.small', 'es.dark.largeText'];

async function takeSettledScreenshot(page: Page) {
  await page.waitForTimeout(300);
  let screenshot = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(100);
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

/** A browser has no font scale, so `maxFontSizeMultiplier` and `fontScale` take no effect here. */
function enlargeText(page: Page) {
  return page.addStyleTag({
    content: `div[dir=auto]:not([aria-hidden]), h1 { zoom: ${LARGE_TEXT_SCALE} }`,
  });
}

/**
 * Audits the screen, and writes screenshots/<name>.<locale>.<theme>.<size>.png for each of
 * `THEMES_BY_SIZE`, or only for `QUICK_VARIANTS` with SCREENSHOTS=quick.
 */
export async function captureScreen({ page, locale }: Device, name: string) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const isQuick = process.env.SCREENSHOTS === 'quick';
  const originalViewport = page.viewportSize()!;
  for (const [size, allThemes] of THEMES_BY_SIZE) {
    const themes = allThemes.filter(
      (theme) => !isQuick || QUICK_VARIANTS.includes(`${locale}.${theme}.${size}`),
    );
    if (themes.length === 0) continue;
    await page.setViewportSize(SIZES[size]);
    const largeTextStyle = size === 'largeText' ? await enlargeText(page) : undefined;
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await writeFile(
        `${OUTPUT_DIRECTORY}/${name}.${locale}.${theme}.${size}.png`,
        await takeSettledScreenshot(page),
      );
    }
    if (largeTextStyle) await largeTextStyle.evaluate((style: Element) => style.remove());
    else expect.soft(await auditScreen(page), `${name}.${locale}.${size}`).toEqual([]);
  }
  await page.setViewportSize(originalViewport);
}
