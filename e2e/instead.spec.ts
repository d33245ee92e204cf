import { expect, test } from './support/app';
import { listen, startedCount } from './support/audio';

const offers = (app) => app.page.getByRole('dialog').getByRole('radio');
const shown = (app) => app.page.getByRole('dialog').getByRole('img').first();

async function openInstead(app, at) {
  await app.part('chart-chord').nth(at).tap();
  await app.starting('Instead of').tap();
}

test('ten trials are heard, and leave the song and Undo as they were', async ({ app, page }) => {
  await listen(page);
  await app.pasteSong('[Verse]\n| C | G | Am | F | C |');
  await openInstead(app, 1);
  for (let at = 1; at <= 10; at++) {
    const before = await startedCount(page);
    await offers(app)
      .nth(1 + (at % 8))
      .tap();
    await expect.poll(() => startedCount(page)).toBeGreaterThan(before);
  }
  await app.closeSheet();
  expect(await app.chart()).toEqual(['C', 'G', 'Am', 'F', 'C']);
  await app.tap('Undo');
  expect(await app.chart()).toEqual([]);
});

test('Use gives the shape that was shown, after saying that a pin goes', async ({ app, page }) => {
  await app.pasteSong('[Verse]\n| C | G | Am | G | C |');
  await app.part('chart-chord').nth(1).tap();
  await app.setPin('Only here');
  await app.tap('Instead of G');
  await app.option('E7, secondary dominant').tap();
  await expect(page.getByText('This takes 1 pin.')).toBeVisible();
  await expect(shown(app)).toHaveAttribute('aria-label', 'C x32010, E7 020100, Am x02210');
  await app.doubleTap(app.button('Use E7'));
  expect(await app.chart()).toEqual(['C', 'E7', 'Am', 'G', 'C']);
  await app.option('Voicing').tap();
  expect((await app.cards())[1]).toBe('2. E7, 020100');
});

test('an easier chord is marked, and can be used throughout', async ({ app }) => {
  await app.pasteSong('[Verse]\n| C | F | G | F | C |');
  await openInstead(app, 1);
  await app.option('Fmaj7, richer, easier').tap();
  await app.toggle('All 2 of F').tap();
  await app.tap('Use Fmaj7');
  await expect.poll(app.chart).toEqual(['C', 'Fmaj7', 'G', 'Fmaj7', 'C']);
});

test('a song that is playing goes on, and plays the trial', async ({ app, page }) => {
  await listen(page);
  await app.pasteSong('Tempo: 200\n| C | G |');
  await app.practise('Loop song');
  await app.tap('Loop song');
  await openInstead(app, 1);
  const pitches = () =>
    page.evaluate(() => {
      const recordings = [...new Set(window.sources.map(({ recording }) => recording))];
      const pitchOf = (note) => `${recordings.indexOf(note.recording)} ${note.playbackRate.value}`;
      return new Set(window.sources.map(pitchOf)).size;
    });
  await page.waitForTimeout(4000);
  const before = await pitches();
  await app.option('Db7, tritone').tap();
  await expect.poll(pitches).toBeGreaterThan(before);
  await app.closeSheet();
  await expect(app.button('Stop')).toBeVisible();
});

test('a trial that the music has passed says so', async ({ app, page }) => {
  await app.pasteSong('Tempo: 120\n| C | G | Am | F | Dm | G | Em | Am | F | G | C | C |');
  await app.tap('Play');
  await openInstead(app, 0);
  await app.option('Am, relative').tap();
  await expect(page.getByText(/^The song will not come to this chord/)).toBeVisible();
});

test('More leads to Top note, and to Move for a chord over words', async ({ app, page }) => {
  await app.pasteSong('[Verse]\nC        G\nDown the road we go\n[Outro]\n| F |');
  await app.part('chart-chord').nth(1).tap();
  for (const [action, title] of [
    ['Top note', 'Top note of G'],
    ['Move', 'Move G'],
  ]) {
    await app.forStep(action);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await app.closeSheet();
  }
  await app.part('chart-chord').nth(2).tap();
  await app.tap('More for F');
  await expect(app.button('Duplicate')).toBeVisible();
  await expect(app.button('Move')).toHaveCount(0);
});
