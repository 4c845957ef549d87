import type { Locator } from '@playwright/test';

import type { Device } from './Device';

const CHANGE_TIMEOUT_MS = 60_000;

export interface ClickTiming {
  elapsedMs: number;
  /** Unlike elapsed time, the main thread's CPU time hardly depends on the machine's other work. */
  cpuMs: number;
}

/** Times a click on `control` until the painted frame in which `selector` has new text and nothing is loading. */
export async function measureClick(
  { context, page }: Device,
  control: Locator,
  { selector, idleDelayMs }: { selector: string; idleDelayMs: number },
): Promise<ClickTiming> {
  const handle = (await control.elementHandle())!;
  const devTools = await context.newCDPSession(page);
  await devTools.send('Performance.enable');
  async function readCpuMs() {
    const { metrics } = await devTools.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'ThreadTime')!.value * 1000;
  }
  await page.waitForTimeout(idleDelayMs);

  const startCpuMs = await readCpuMs();
  const elapsedMs = await handle.evaluate(
    async (element: HTMLElement, { textSelector, timeoutMs }) => {
      const readText = () => document.querySelector(textSelector)?.textContent;
      const previousText = readText();
      const startMs = performance.now();
      element.click();
      do {
        await new Promise(requestAnimationFrame);
        if (performance.now() - startMs > timeoutMs)
          throw new Error(`${textSelector} did not load new text within ${timeoutMs} ms`);
      } while (readText() === previousText || document.querySelector('[aria-busy="true"]'));
      // A task that is queued from an animation frame runs after that frame's layout and paint.
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - startMs;
    },
    { textSelector: selector, timeoutMs: CHANGE_TIMEOUT_MS },
  );
  const cpuMs = (await readCpuMs()) - startCpuMs;
  await devTools.detach();
  return { elapsedMs, cpuMs };
}
