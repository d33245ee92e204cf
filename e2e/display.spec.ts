import { centreOf, expect, test } from './support/app';
import { listen } from './support/audio';
import { sheetOf } from './support/sheets';

const [DARK, LIGHT] = ['rgb(7, 13, 12)', 'rgb(252, 251, 247)'];
const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };

const fretCount = (app) => app.board().getByTestId('fret-number').count();

test('the theme follows the system unless Settings says otherwise, from the first frame', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.ground = () => {
      const clear = 'rgba(0, 0, 0, 0)';
      const colors = document
        .elementsFromPoint(2, 2)
        .map((part) => getComputedStyle(part).backgroundColor);
      return colors.find((color) => color !== clear);
    };
    window.grounds = new Set();
    (function watch() {
      if (document.body) window.grounds.add(window.ground());
      requestAnimationFrame(watch);
    })();
  });
  const ground = () => page.evaluate(() => window.ground());
  async function groundsAtLaunch() {
    await app.relaunch();
    return page.evaluate(() => [...window.grounds]);
  }

  expect(await groundsAtLaunch()).toEqual([LIGHT]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(ground).toBe(DARK);
  expect(await groundsAtLaunch()).toEqual([DARK]);
  await app.inSettings(() => app.option('Light').tap());
  expect(await groundsAtLaunch()).toEqual([LIGHT]);
  await page.emulateMedia({ colorScheme: 'light' });
  await app.inSettings(() => app.option('Dark').tap());
  expect(await groundsAtLaunch()).toEqual([DARK]);
});

test('turned sideways, every board shows twelve frets and keeps its shape', async ({
  app,
  page,
}) => {
  await app.type('Bm7');
  await app.tap('Next voicing', 2);
  const frets = await app.frets();
  await page.setViewportSize(SIDEWAYS);
  await expect.poll(() => fretCount(app)).toBe(12);
  expect(await app.frets()).toEqual(frets);
  await expect(app.field('Chord name')).toHaveValue('Bm7');
  await app.tab('Identify');
  await app.tap('String 1, fret 12');
  await app.createProgression('Song', ['C', 'G']);
  await expect.poll(() => fretCount(app)).toBe(12);
  await app.option('Transition').tap();
  await expect.poll(() => fretCount(app)).toBe(12);
});

test('turning keeps the place in a long song, the playback and typed text', async ({
  app,
  page,
}) => {
  await app.pasteSong(`Tempo: 200\n${sheetOf(300)}`);
  await app.tap('Show bars');
  await app.part('chart').evaluate((chart) => (chart.scrollTop = 2000));
  await expect(app.text('Verse 8')).toBeVisible();
  await app.part('chart-row').filter({ hasText: 'Verse 8' }).getByRole('button').first().tap();
  await listen(page);
  await app.tap('Play from here');
  const playing = page.getByRole('button', { name: /playing$/ });
  for (const size of [SIDEWAYS, UPRIGHT, SIDEWAYS]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(700);
    await expect(playing).toBeInViewport();
  }
  await app.tap('Stop');
  await expect(page.getByRole('button', { name: /selected$/ })).toBeInViewport();
  await expect(app.button('Play from bar 169')).toBeVisible();
  const lateness = await page.evaluate(() =>
    window.sources.map(({ when }) => (when - window.sources[0].when + 0.05) % 1.2),
  );
  expect(Math.max(...lateness)).toBeLessThan(0.11);

  await app.option('Voicing').tap();
  await app.tap('Add chords');
  await app.field('Chords to add').fill('Am F');
  await page.setViewportSize(UPRIGHT);
  await expect(app.field('Chords to add')).toHaveValue('Am F');
});

test('sideways, the field and its keys fit above a keyboard', async ({ app, page }) => {
  await app.createProgression('Song', ['C', 'G']);
  await page.setViewportSize({ ...SIDEWAYS, height: 180 });
  await app.tap('Add chords');
  await app.field('Chords to add').tap();
  for (const part of [app.field('Chords to add'), app.button('Add'), app.starting('Add C,')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await app.tap('Stop typing');
  await app.inMenu('Edit as text');
  await expect(app.button('Apply')).toBeInViewport({ ratio: 1 });
  expect((await app.field('Chart as text').boundingBox()).height).toBeGreaterThan(100);
});

for (const viewport of [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
]) {
  test(`a tablet ${viewport.width} wide has the chart beside the board`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.pasteSong('C G\nAm F');
    await app.part('chart-chord').nth(2).tap();
    await expect.poll(() => app.frets()).toEqual([null, 0, 2, 2, 1, 0]);
    expect((await centreOf(app.part('chart'))).x).toBeLessThan((await app.board().boundingBox()).x);
  });
}

test("turning keeps the selected chord's box in view", async ({ app, page }) => {
  await app.inSettings(() => app.toggle('Left-handed').tap());
  await app.pasteSong('C D E F G A B Cm Dm Em\nFm Gm Am Bm C7 D7 E7 F7 G7 A7');
  await app.part('chart-chord').last().tap();
  for (const size of [UPRIGHT, SIDEWAYS, UPRIGHT, SIDEWAYS]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(700);
    await expect(app.part('chart-box').filter({ hasText: 'A7' })).toBeInViewport({ ratio: 0.9 });
  }
});

test('on its side, a tab has its whole name, even while it holds the editor', async ({
  app,
  page,
}) => {
  await app.pasteSong('Title: Two\n| G | C |');
  await app.tab('Chords');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.waitForTimeout(500);
  const label = page.getByRole('tab').getByText('Progressions');
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('left-handed, the arrow keys move a slider the way that they point', async ({ app, page }) => {
  await app.inSettings(() => app.toggle('Left-handed').tap());
  await app.type('Bm');
  const slider = (name) => page.getByRole('slider', { name });
  await app.slide('Whole neck', -2);
  await expect(slider('Whole neck')).toHaveAttribute('aria-valuenow', '7');
  await app.starting('Filter').tap();
  await app.slide('Lowest fret', -2);
  await expect(slider('Lowest fret')).toHaveAttribute('aria-valuenow', '2');
  const [low, high] = await Promise.all(
    ['Lowest fret', 'Highest fret'].map((name) => slider(name).boundingBox()),
  );
  expect(low.x).toBeGreaterThan(high.x);
});
