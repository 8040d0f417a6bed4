import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCREENSHOT_DIRECTORY, VIEWPORT } from './settings.js';

/** The longest transition of the design system, plus a frame. */
const SETTLE_MS = 400;
const FAILING_IMPACTS = ['serious', 'critical'];

/** Rules about the HTML page and keyboard scrolling, which a phone app does not have. */
const BROWSER_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function findAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter((violation) => FAILING_IMPACTS.includes(violation.impact))
    .flatMap((violation) =>
      violation.nodes.map((node) => `${violation.id}: ${node.failureSummary} ${node.html}`),
    );
}

/**
 * Saves the screen as `<name>.png` and fails the test at its end if the screen has a serious accessibility fault.
 * `isFullLength` extends the viewport until nothing scrolls.
 */
export async function captureScreen(page, name, { isFullLength = false } = {}) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  if (isFullLength) {
    await page.setViewportSize({
      ...VIEWPORT,
      height: VIEWPORT.height + (await page.evaluate(measureHiddenHeight)),
    });
    await page.waitForTimeout(SETTLE_MS);
  }
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) });
  expect.soft(await findAccessibilityFaults(page), `Accessibility faults on "${name}"`).toEqual([]);
  if (isFullLength) await page.setViewportSize(VIEWPORT);
}
