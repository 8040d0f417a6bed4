const SWIPE_STEP_COUNT = 10;

/** Drags across most of `locator` from right to left. */
export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height / 2, { steps: SWIPE_STEP_COUNT });
  await page.mouse.up();
}
