export async function slowDown({ page }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
}

/** Milliseconds from the key, touch or turn to the frame after `selector` shows something new. */
export async function time({ page }, selector, act) {
  await page.waitForTimeout(800);
  await page.evaluate((watched) => {
    const look = () =>
      [...document.querySelectorAll(watched)]
        .map((part) => part.ariaLabel ?? (part.textContent || part.tagName))
        .join();
    const before = look();
    let start;
    for (const type of ['keydown', 'pointerup', 'resize'])
      addEventListener(type, (event) => (start ??= event.timeStamp), { capture: true, once: true });
    window.elapsed = new Promise((resolve) => {
      const observer = new MutationObserver(() => {
        if (look() === before) return;
        observer.disconnect();
        requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - start)));
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
    });
  }, selector);
  await act();
  return page.evaluate(() => window.elapsed);
}

/** Finds the target first, so that Playwright's own work in the page is not timed. */
export async function timeTap(app, selector, target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return time(app, selector, () => app.page.touchscreen.tap(x + width / 2, y + height / 2));
}

export function report(label, times) {
  const sorted = times.map(Math.round).sort((one, other) => one - other);
  console.log(
    `${label}: ${sorted.length > 1 ? `median ${sorted[sorted.length >> 1]} ms, worst ${sorted.at(-1)}` : sorted[0]} ms`,
  );
}

export const BOARD = '[data-testid=board]';
