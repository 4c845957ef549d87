import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { TRANSLATED_STRINGS } from './englishTexts';

/** Runs in the page. Members' own text may be truncated, so only `labels` must fit. */
function findProblems({ minTouchSize, labels }: { minTouchSize: number; labels: string[] }) {
  const controlSelector =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link], [role=slider]';
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const listExposed = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'),
    );
  // Icon fonts draw characters of the private use areas.
  const getName = (element: HTMLElement) =>
    (element.ariaLabel ?? element.innerText.replace(/\p{Co}/gu, '')).trim().slice(0, 60);

  const problems: string[] = [];
  for (const control of listExposed(controlSelector)) {
    const { offsetWidth, offsetHeight } = control;
    const description = `${control.role ?? control.localName} "${getName(control)}"`;
    if (!getName(control)) problems.push(`${description} has no name`);
    if (Math.min(offsetWidth, offsetHeight) < minTouchSize)
      problems.push(`${description} measures ${offsetWidth}x${offsetHeight}`);
    if (control.parentElement!.closest(controlSelector))
      problems.push(`${description} is inside another control`);
  }
  for (const element of listExposed('[role=img], [role=progressbar]'))
    if (!element.ariaLabel) problems.push(`${element.role} has no name`);

  for (const text of listExposed('[dir=auto]')) {
    if (!labels.includes(text.textContent!)) continue;
    if (text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight * 1.25)
      problems.push(`"${text.textContent}" is truncated`);
    let container = text.parentElement!;
    while (container !== document.body && getComputedStyle(container).overflowX === 'visible')
      container = container.parentElement!;
    const isScrollable = getComputedStyle(container).overflowX !== 'hidden';
    const overflow = text.getBoundingClientRect().right - container.getBoundingClientRect().right;
    if (!isScrollable && overflow > 1) problems.push(`"${text.textContent}" is clipped`);
  }
  return [...new Set(problems)];
}

/** Lists the controls that are unnamed, nested or too small, and the labels that do not fit. */
export function auditScreen(page: Page) {
  return page.evaluate(findProblems, { minTouchSize: MIN_TOUCH_SIZE, labels: TRANSLATED_STRINGS });
}
