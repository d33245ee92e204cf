import { expect, test } from './support/app';
import { goFast, heardNotes, listen, renderFast, startedCount } from './support/audio';

const SONG = 'Tempo: 200\n[Verse]\n| G | D |\n[Chorus]\n| C | Am | Em |';

async function setUp(app, ...choices) {
  await app.page.getByRole('button', { name: /^Practice/ }).tap();
  for (const name of choices) await app.option(name).or(app.toggle(name)).tap();
  await app.closeSheet();
}

/** Collects each chord that the chart marks as playing. */
async function watchChart(page) {
  await page.evaluate(() => {
    window.played = [];
    new MutationObserver(() => {
      const name = document.querySelector('[aria-label$=playing]')?.textContent;
      if (name && name !== window.played.at(-1)) window.played.push(name);
    }).observe(document.body, { subtree: true, attributes: true });
  });
  return () => page.evaluate(() => window.played.join(' '));
}

test('it plays from the bar that is tapped, and then from the top', async ({ app, page }) => {
  await app.pasteSong(SONG);
  const played = await watchChart(page);
  await app.part('chart-chord').nth(3).tap();
  await app.tap('Play from bar 4');
  await expect(app.button('Stop')).toBeVisible();
  await expect(app.button('Play from bar 4')).toBeVisible();
  expect(await played()).toBe('Am Em');
  await page.getByRole('button', { name: /^Practice/ }).tap();
  await app.tap('Play from the top');
  await expect.poll(played).toBe('Am Em G D');
});

test('a section loops, and the loop moves to another that is tapped', async ({ app, page }) => {
  await app.pasteSong(SONG);
  await setUp(app, 'Loop section');
  const played = await watchChart(page);
  await app.tap('Loop section');
  await expect.poll(played).toMatch(/^G D G/);
  await app.part('chart-chord').nth(3).tap();
  await expect.poll(played).toMatch(/C Am Em C/);
});

test('the board shows the chord that sounds and the next, round the join too', async ({ app }) => {
  await app.pasteSong(SONG.replace('200', '120'));
  await app.part('chart-chord').nth(3).tap();
  await setUp(app, 'Loop change', 'Count-in');
  await app.option('Voicing').tap();
  await app.tap('Loop change');
  await expect(app.part('coming')).toHaveText('Am, then Em');
  await expect(app.part('coming')).toHaveText('Em, then Am');
  expect(await app.frets()).toEqual([0, 2, 2, 0, 0, 0]);
  await expect(app.part('coming-shape').locator('text')).toHaveCount(3);
});

test('choosing a shape sounds it, at the pitch of the capo', async ({ app, page }) => {
  await app.pasteSong('Capo 2\nC G');
  await app.option('Voicing').tap();
  await listen(page);
  await app.tap('Next voicing');
  const pitches = (await app.frets()).flatMap((fret, string) =>
    fret === null ? [] : [42, 47, 52, 57, 61, 66][string] + fret,
  );
  await expect.poll(() => startedCount(page)).toBe(pitches.length);
  expect((await heardNotes(page)).map(({ pitch }) => Math.round(pitch))).toEqual(pitches);
});

test('200 bars of a loop keep time to the millisecond, and hold few nodes', async ({
  app,
  page,
}) => {
  const [tempo, seconds] = [197, 248];
  const beat = 60 / tempo;
  await app.pasteSong(`Tempo: ${tempo}\n| N.C. | G | C | N.C. |`);
  await setUp(app, 'Loop song', 'Down-up', 'Click');
  await goFast(page, seconds);
  await app.tap('Loop song');
  await expect.poll(() => page.evaluate(() => window.connected.size)).toBeGreaterThan(1);
  const { onsets, nodes } = await renderFast(page);

  // The clicks of the two silent bars, which lie either side of the join, are heard alone.
  const errors = [];
  for (let count = 0; count <= 800; count++) {
    if (count % 16 > 3 && count % 16 < 14) continue;
    const due = onsets[0] + count * beat;
    errors.push(1000 * Math.min(...onsets.map((onset) => Math.abs(onset - due))));
  }
  const [early, late] = [nodes.slice(0, 100), nodes.slice(-100)].map((own) => Math.max(...own));
  console.log(`Worst beat ${Math.max(...errors).toFixed(2)} ms; ${early}, then ${late} nodes`);
  expect(Math.max(...errors)).toBeLessThan(1);
  expect(late).toBeLessThan(Math.min(early * 1.2, 80));
  await expect.poll(() => page.evaluate(() => window.connected.size)).toBe(0);
});

for (const pattern of ['Each beat', 'Down-up', 'Picking']) {
  test(`${pattern} on seven strings, with the click, does not clip`, async ({ app, page }) => {
    await app.inSettings(async () => {
      await app.option('7 strings').tap();
      await app.tap('Increase Strum speed', 4);
    });
    await app.pasteSong(`{define: Em/B frets 0 0 2 2 0 0 0}
      {define: Bm frets 0 2 2 4 4 3 2}
      {define: B frets 7 7 9 9 8 7 7}
      Tempo: 200
      | Em/B | Bm B |`);
    await setUp(app, 'Loop song', pattern, 'Click');
    await goFast(page, 10);
    await app.tap('Loop song');
    await expect.poll(() => page.evaluate(() => window.connected.size)).toBeGreaterThan(1);
    const { peak } = await renderFast(page);
    console.log(`${pattern} peaks at ${peak.toFixed(2)}`);
    expect(peak).toBeGreaterThan(0.2);
    expect(peak).toBeLessThan(1);
  });
}

test('a loop plays on through edits, and ends when the last chord goes', async ({ app, page }) => {
  await app.pasteSong('Tempo: 200\n| G | D | C |');
  await setUp(app, 'Loop song', 'Count-in', 'Picking');
  const played = await watchChart(page);
  await app.doubleTap(app.button('Loop song'));
  await expect.poll(played).toMatch(/^G D/);
  await app.part('chart-chord').nth(1).tap();
  await app.tap('Remove D');
  await expect.poll(played).toMatch(/C G C/);
  await app.tap('Undo');
  await expect.poll(played).toMatch(/C G D$/);
  for (let left = 3; left > 0; left--) await page.getByRole('button', { name: /^Remove/ }).tap();
  await expect(app.text('No chords yet')).toBeVisible();
  await page.waitForTimeout(500);
  await app.tap('Undo');
  await expect(app.button('Loop song')).toBeVisible();
});
