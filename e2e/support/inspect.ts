import axe from 'axe-core';

/** What axe-core finds serious or critical. */
export async function accessibilityFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run(document.querySelector('[role=dialog]') ?? document, {
      resultTypes: ['violations'],
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

/** The controls that stay put: not the tabs, the board, a song's own chords, keys to type with, or a banner that can be dismissed. */
export function fixedControls(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[role=button], [role=radio], [role=switch], input, textarea')]
      .filter((part) => part.checkVisibility() && !part.closest('[aria-hidden=true], [inert]'))
      .filter(
        (part) =>
          !part.closest(
            '[data-testid=card], [data-testid^=chart], [data-testid=keys], [data-testid=sheet-line], [data-testid=stand-turn]',
          ),
      )
      .filter((part) => !part.closest('div:has(> [aria-label=Dismiss])'))
      .map((part) => part.ariaLabel ?? part.textContent)
      .filter((name) => !/^String \d, /.test(name)),
  );
}

/** Text that leaves its control or the screen, and pieces of text or controls that overlap. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const CONTROLS = '[role=button], [role=radio], [role=switch], [role=tab], input, textarea';
    const nameOf = (part) => (part.ariaLabel ?? part.textContent).slice(0, 30);
    const faults = [];

    function seen(part) {
      let { left, right, top, bottom } = part.getBoundingClientRect();
      let scrollsAcross = false;
      for (let outer = part.parentElement; outer; outer = outer.parentElement) {
        const { overflowX } = getComputedStyle(outer);
        const box = outer.getBoundingClientRect();
        scrollsAcross ||= overflowX === 'auto';
        const holds = overflowX !== 'visible' || outer.matches(CONTROLS);
        if (holds && !scrollsAcross && (left < box.left - 1 || right > box.right + 1))
          faults.push(`${nameOf(part)} is cut off`);
        if (overflowX === 'visible') continue;
        [left, right] = [Math.max(left, box.left), Math.min(right, box.right)];
        [top, bottom] = [Math.max(top, box.top), Math.min(bottom, box.bottom)];
      }
      return { part, left, right, top, bottom };
    }

    const parts = [...root.querySelectorAll(`${CONTROLS}, [dir=auto], [data-testid=board]`)]
      .filter((part) => part.checkVisibility() && !part.closest('[aria-hidden=true], [inert]'))
      .filter((part) => !/^String \d, /.test(part.ariaLabel))
      // The box is meant to lie over the song, and a screen reader's page turners under it.
      .filter((part) => !part.closest('[data-testid=stand-box], [data-testid=stand-turn]'))
      .map(seen);
    parts.forEach((one, at) => {
      for (const other of parts.slice(at + 1)) {
        const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
        const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
        if (across > 1 && down > 1 && !one.part.contains(other.part))
          faults.push(`${nameOf(one.part)} overlaps ${nameOf(other.part)}`);
      }
    });
    return [...new Set(faults)];
  });
}

/**
 * A browser has no text size setting that the app can read, so this does what a phone would: it
 * scales each text by the props that it was given, and reports the scale as the window's.
 */
export async function enlargeText({ page }, scale) {
  await page.route('**/_expo/static/js/web/index*.js', async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body: body.replaceAll('fontScale:1', `fontScale:${scale}`) });
  });
  await page.addInitScript((wanted) => {
    function enlarge(part) {
      let fiber = part[Object.keys(part).find((key) => key.startsWith('__reactFiber'))].return;
      while (!fiber.type?.render) fiber = fiber.return;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      const factor =
        allowFontScaling === false ? 1 : Math.min(wanted, maxFontSizeMultiplier ?? wanted);
      const { fontSize, lineHeight } = getComputedStyle(part);
      part.style.fontSize = `${factor * parseFloat(fontSize)}px`;
      part.style.lineHeight = `${factor * parseFloat(lineHeight)}px`;
      part.dataset.isEnlarged = true;
    }
    new MutationObserver(() =>
      document.querySelectorAll('[dir=auto]:not([data-is-enlarged])').forEach(enlarge),
    ).observe(document, { subtree: true, childList: true });
  }, scale);
}
