import { expect, test } from './support/app';
import {
  goOffline,
  heardNotes,
  listen,
  renderedPeak,
  secondsLeft,
  startedCount,
} from './support/audio';

async function expectHeard(page, pitches, onsetOf) {
  await expect.poll(() => startedCount(page)).toBe(pitches.length);
  const notes = await heardNotes(page);
  expect(notes.map(({ pitch }) => Math.round(pitch))).toEqual(pitches);
  notes.forEach(({ pitch, onsetMs }, order) => {
    expect(100 * Math.abs(pitch - pitches[order])).toBeLessThan(10);
    expect(Math.abs(onsetMs - onsetOf(order))).toBeLessThan(2);
  });
}

test('check 6: an arpeggio goes low to high to low', async ({ app, page }) => {
  await listen(page);
  await app.type('C');
  await app.tap('Play Arpeggio');
  await expectHeard(page, [48, 52, 55, 60, 64, 60, 55, 52, 48], (order) => order * 180);
});

test('strums are even and within 10 cents, from the lowest recording to the highest', async ({
  app,
  page,
}) => {
  await app.inSettings(async () => {
    await app.option('7 strings').tap();
    await app.tap('Decrease Strum speed', 2);
  });
  await listen(page);
  for (const name of ['D5', 'Em/B', 'F#7', 'A', 'G']) {
    await app.type(name);
    await app.tap('Play Strum');
  }
  await app.tap('Filter');
  await app.slide('Lowest fret', 7);
  await app.closeSheet();
  for (const name of ['C', 'Am7', 'D', 'E']) {
    await app.type(name);
    await app.tap('Play Strum');
  }
  await expect
    .poll(() => page.evaluate(() => new Set(window.sources.map(({ recording }) => recording)).size))
    .toBe(11);
  const cents = (await heardNotes(page)).map(
    ({ pitch }) => 100 * Math.abs(pitch - Math.round(pitch)),
  );
  expect(Math.max(...cents)).toBeLessThan(10);
  console.log(`The furthest note is ${Math.max(...cents).toFixed(1)} cents out`);

  await page.evaluate(() => (window.sources = []));
  await app.tap('Play Strum');
  const open = [35, 40, 45, 50, 55, 59, 64];
  const pitches = (await app.frets()).flatMap((fret, string) =>
    fret === null ? [] : [open[string] + fret],
  );
  await expectHeard(page, pitches, (order) => order * 40);
});

for (const name of ['Em/B', 'B7', 'Bm']) {
  test(`the fastest strum of ${name} on seven strings does not clip`, async ({ app, page }) => {
    await app.inSettings(async () => {
      await app.option('7 strings').tap();
      await app.tap('Increase Strum speed', 4);
    });
    await goOffline(page);
    await listen(page);
    await app.type(name);
    while ((await app.frets()).includes(null)) await app.tap('Next voicing');
    await app.tap('Play Strum');
    await expect.poll(() => startedCount(page)).toBe(7);
    const peak = await renderedPeak(page);
    console.log(`${name} peaks at ${peak.toFixed(2)}`);
    expect(peak).toBeGreaterThan(0.2);
    expect(peak).toBeLessThan(1);
  });
}

test('a failure shows a toast and leaves the rest working', async ({ app, page }) => {
  await page.route('**/*.mp3', (route) => route.fulfill({ body: 'not sound' }));
  await app.type('C');
  await app.tap('Play Strum');
  await expect(app.text('Audio unavailable')).toBeVisible();
  await app.tap('Next voicing');
  await expect(app.part('page')).toHaveText(/^2 \//);
});

test.describe('a progression', () => {
  const wakeLocks = (page) => page.evaluate(() => window.wakeLocks);

  test.beforeEach(async ({ app, page }) => {
    await listen(page);
    await page.evaluate(() => {
      window.wakeLocks = 0;
      navigator.wakeLock.request = async () => (
        window.wakeLocks++,
        { release: () => window.wakeLocks-- }
      );
    });
    await app.createProgression('Song', ['E5', 'A5', 'E5', 'A5', 'E5', 'A5']);
  });

  test('plays four beats a chord at its saved tempo, with the sounding card in view', async ({
    app,
    page,
  }) => {
    await app.starting('Practice').tap();
    await app.button('Increase Tempo').hover();
    await page.mouse.down();
    await expect(app.text('200 BPM')).toBeVisible({ timeout: 30_000 });
    await page.mouse.up();
    await app.closeSheet();
    await app.tap('Play');
    for (const card of ['1. E5', '6. A5']) {
      await expect(
        page.getByRole('button', { name: new RegExp(`^${card}.*playing`) }),
      ).toBeInViewport({ ratio: 0.9 });
    }
    await expect(app.button('Play')).toBeVisible();
    expect(await wakeLocks(page)).toBe(0);
    const pitches = Array(3).fill([40, 47, 52, 45, 52, 57]).flat();
    await expectHeard(page, pitches, (order) => Math.floor(order / 3) * 1200 + (order % 3) * 9);

    await app.relaunch();
    await app.openProgression('Song');
    await expect(app.text('200 BPM')).toBeVisible();
  });

  const hide = ({ page }) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
  const endings = {
    Stop: (app) => app.tap('Stop'),
    'going back': (app) => app.tap('Back'),
    'another tab': (app) => app.tab('Chords'),
    backgrounding: hide,
  };

  for (const [name, end] of Object.entries(endings)) {
    test(`${name} ends the sound and the wake lock`, async ({ app, page }) => {
      await app.tap('Play');
      await expect.poll(() => secondsLeft(page)).toBeGreaterThan(2);
      expect(await wakeLocks(page)).toBe(1);
      await end(app);
      await expect.poll(() => wakeLocks(page)).toBe(0);
      expect(await secondsLeft(page)).toBeLessThan(0.15);
    });
  }
});
