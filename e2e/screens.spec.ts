import { expect, SAFE_AREAS, test } from './support/app';
import { accessibilityFaults, enlargeText, fixedControls, layoutFaults } from './support/inspect';
import { tour } from './support/tour';

const SIZES = ['320x568', '390x844', '844x390', '820x1180'];
const WAYS = ['dark', 'light', 'dark demanding', 'light demanding large'];
/** With SHOTS set to a folder, every size is toured in every way, and each screen is saved there. */
const TOURS = process.env.SHOTS
  ? SIZES.flatMap((size) => WAYS.map((way) => `${size} ${way}`))
  : [
      '390x844 dark',
      '390x844 light demanding large',
      '320x568 dark demanding',
      '844x390 light demanding',
      '820x1180 dark',
    ];
const MAX_CONTROLS = 16;
/** These are lists that scroll, as sheets are. */
const FORMS = ['tuning', 'settings', 'your data'];
/** The least height of the wood, on a 390 x 844 phone with its safe areas. */
const BOARD_HEIGHTS = {
  chords: 300,
  voicing: 264,
  'voicing chosen': 264,
  'voicing repeated': 264,
  playing: 264,
  transition: 264,
};

for (const name of TOURS) {
  const [size, colorScheme] = name.split(' ');
  const [width, height] = size.split('x').map(Number);

  test.describe(() => {
    test.use({ viewport: { width, height }, colorScheme });
    test(`${name}: every screen and sheet fits, and passes axe`, async ({ app, page }) => {
      test.setTimeout(400_000);
      if (name.includes('large')) {
        await enlargeText(app, 2);
        await app.relaunch();
      }
      if (size === '390x844') await app.addSafeAreas();
      const faults = [];
      let count = 10;
      await tour(app, name.includes('demanding'), async (screen, ...actions) => {
        const buttons = actions.map((action) =>
          page.getByRole('button', { name: action, exact: true }).last(),
        );
        for (const button of buttons) await expect(button).toBeAttached();
        // Sheets slide in, and boards are measured and then drawn.
        await page.waitForTimeout(500);
        const note = (fault) => faults.push(`${screen}: ${fault}`);
        if (process.env.SHOTS)
          await page.screenshot({ path: `${process.env.SHOTS}/${name}/${count++} ${screen}.png` });
        for (const [at, button] of buttons.entries())
          await expect(button)
            .toBeInViewport({ ratio: 0.95, timeout: 2000 })
            .catch(() => note(`${actions[at]} is out of view`));
        const isForm = FORMS.includes(screen) || (await page.getByRole('dialog').count()) > 0;
        if (size !== '820x1180' && !isForm) {
          const controls = await fixedControls(page);
          if (controls.length > MAX_CONTROLS) note(`too many controls: ${controls}`);
        }
        if (name === '390x844 dark' && screen in BOARD_HEIGHTS) {
          const { height: board } = await app.board().locator('rect').first().boundingBox();
          if (board < BOARD_HEIGHTS[screen]) note(`the board is ${board} pt tall`);
        }
        if (name === '390x844 dark' && screen.match(/^stand( playing| in a set)?$/)) {
          const share =
            (await app.part('stand').boundingBox()).height /
            (height - SAFE_AREAS.top - SAFE_AREAS.bottom);
          if (share < 0.8) note(`the song has ${share} of the height`);
        }
        (await layoutFaults(page)).forEach(note);
        (await accessibilityFaults(page)).forEach(note);
      });
      expect(faults).toEqual([]);
    });
  });
}

test.describe('on its side, where Close lies over the edge of Voicing', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  /** Taps Close just above its lower edge, and taps again `below` that edge once the dialog has gone. */
  async function tapTwice(app, below) {
    await app.pasteSong('Title: Song\n[G]la [C]la');
    await app.starting('Key, capo').tap();
    await app.button('Close').tap({ trial: true });
    const { x, y, width, height } = await app.button('Close').boundingBox();
    // The shield must not run out while a busy machine gets to the second tap.
    await app.page.evaluate(() => {
      const start = setTimeout;
      window.setTimeout = (act, ms, ...rest) => start(act, ms > 400 ? 10_000 : ms, ...rest);
    });
    await app.page.touchscreen.tap(x + width / 2, y + height - 8);
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await app.page.touchscreen.tap(x + width / 2, y + height + below);
    await app.page.waitForTimeout(300);
  }

  test('a tap on Voicing straight after Close acts', async ({ app }) => {
    await tapTwice(app, 10);
    await expect(app.option('Voicing')).toBeChecked();
  });

  for (const below of [-8, 1])
    test(`the second half of a double tap, ${below} pt below its edge, does not`, async ({
      app,
    }) => {
      await tapTwice(app, below);
      await expect(app.option('Chart')).toBeChecked();
    });
});

test('a dialog takes a tap away from the press that opened it, while the shield is still up', async ({
  app,
}) => {
  // The shield would otherwise drop before a slow machine could tap.
  await app.page.evaluate(() => {
    const wait = window.setTimeout;
    window.setTimeout = (act, ms, ...rest) => wait(act, ms === 450 ? 60_000 : ms, ...rest);
  });
  await app.guitar().tap();
  await app.button('Close').tap({ timeout: 5000 });
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});
