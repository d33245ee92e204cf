import { expect, test } from './support/app';
import { goFast, heardNotes, listen, onsets, renderFast, startedCount } from './support/audio';

const SONG = 'Tempo: 200\n[Verse]\n| G | D |\n[Chorus]\n| C | Am | Em |';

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
  await app.tap('Play from here');
  await expect(app.button('Stop')).toBeVisible();
  await expect(app.button('Play from bar 4')).toBeVisible();
  expect(await played()).toBe('Am Em');
  await page.getByRole('button', { name: /^Practice/ }).tap();
  await app.tap('Play from the top');
  await expect.poll(played).toBe('Am Em G D');
});

test('a section loops, wherever the player taps or edits', async ({ app, page }) => {
  await app.pasteSong(SONG);
  await app.practise('Loop section');
  const played = await watchChart(page);
  await app.tap('Loop Verse');
  await app.part('chart-chord').nth(3).tap();
  await app.forStep('Remove');
  await expect.poll(played).toMatch(/^G D G D G/);
});

test('the grid holds still while the song plays, and its tap is for the chord that it shows', async ({
  app,
}) => {
  await app.pasteSong('Tempo: 100\nG D\nEm C');
  await app.practise('Loop song');
  await app.option('Voicing').tap();
  await app.tap('Loop song');
  await app.caption().tap();
  await expect.poll(async () => (await app.cards())[2], { timeout: 15_000 }).toContain('playing');
  await app.starting('355433,').tap();
  await expect
    .poll(async () => (await app.cards()).filter((card) => card.includes('pinned')))
    .toEqual([expect.stringContaining('1. G, 355433')]);
});

test('tapping sets the tempo', async ({ app, page }) => {
  await app.pasteSong('| G | / |\n| C |');
  await app.starting('Practice').tap();
  await app.button('Tap tempo').tap({ trial: true });
  const start = Date.now();
  for (let tap = 0; tap < 4; tap++) {
    await page.clock.setFixedTime(start + 400 * tap);
    await app.tap('Tap tempo');
  }
  await expect(page.getByRole('group', { name: 'Tempo' })).toHaveText('150 BPM');
});

test('the count-in, the bar of a long chord and the strokes are shown', async ({ app }) => {
  await app.pasteSong('| G | / |\n| C |');
  await app.practise('Count-in', 'Down-up');
  await app.tap('Play');
  await expect(app.part('coming')).toHaveText(/^Count-in: \d/);
  await expect(app.part('coming')).toHaveText('G, then C · bar 2 of 2');
  await expect(app.part('strokes')).toHaveText('↓·↓↑·↑↓↑');
});

test("a strum's middle is on the click, and swung half beats fall at two thirds", async ({
  app,
  page,
}) => {
  await app.pasteSong('Tempo: 100\n| G |');
  await app.practise('Down-up', 'Swing', 'Click');
  await listen(page);
  await app.tap('Play');
  await expect(app.button('Stop')).toBeVisible();
  await expect(app.button('Play')).toBeVisible();
  const { clicks, strums } = await onsets(page);
  const errors = [0, 1, 5 / 3, 8 / 3, 3, 11 / 3].map((beat, at) =>
    Math.abs(strums[at] - clicks[0] - 0.6 * beat),
  );
  expect([strums.length, Math.max(...errors) < 0.01]).toEqual([6, true]);
});

test("the coach's steps up in tempo join in time, and the song's tempo is left alone", async ({
  app,
  page,
}) => {
  await app.pasteSong('Tempo: 200\nTime: 2/4\n| C | Am |');
  await app.practise('Each beat', 'Click');
  await app.option('Transition').tap();
  await app.caption().tap();
  await listen(page);
  await app.button('Coach C to Am').first().tap();
  await expect(app.part('held-1')).toBeVisible();
  await expect(app.part('coming')).toContainText('140 of 200 BPM', { timeout: 20_000 });
  await app.tap('Stop');
  const { clicks } = await onsets(page);
  const tempos = clicks.slice(1).map((time, at) => Number((60 / (time - clicks[at])).toFixed(1)));
  expect(tempos.slice(0, 26)).toEqual([...Array(14).fill(120), ...Array(12).fill(130)]);
  await expect(app.text('200 BPM')).toBeVisible();
});

test('Loop shows the change while the coach runs, and then what it was', async ({ app }) => {
  await app.pasteSong('Tempo: 80\n| C | Am |');
  await app.option('Transition').tap();
  await app.tap('Coach this change');
  await app.starting('Practice').tap();
  await expect(app.option('Loop change')).toBeChecked();
  await expect(app.text('Looping C to Am')).toBeVisible();
  await app.closeSheet();
  await app.tap('Stop');
  await app.starting('Practice').tap();
  await expect(app.option('Loop off')).toBeChecked();
});

for (const part of ['Click only', 'Bass and click']) {
  test(`${part} is named beside Play and on the stand`, async ({ app }) => {
    await app.pasteSong('Tempo: 80\n| C | Am |');
    await app.practise(part);
    await expect(app.button(`Practice: 80 BPM, ${part}`)).toContainText(part);
    await app.tap('Stand');
    await expect(app.text(part)).toBeVisible();
  });
}

test('the board shows the chord that sounds and the next, round the join too', async ({ app }) => {
  await app.pasteSong(SONG.replace('200', '120'));
  await app.part('chart-chord').nth(3).tap();
  await app.practise('Loop change', 'Count-in');
  await app.option('Voicing').tap();
  await app.tap('Loop Am to Em');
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
  await goFast(page, seconds);
  await app.pasteSong(`Tempo: ${tempo}\n| N.C. | G | C | N.C. |`);
  await app.practise('Loop song', 'Down-up', 'Click');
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
  const [early, late] = [nodes.slice(0, 100), nodes.slice(-100)].map((part) => Math.max(...part));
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
    await goFast(page, 10);
    await app.pasteSong(`{define: Em/B frets 0 0 2 2 0 0 0}
      {define: Bm frets 0 2 2 4 4 3 2}
      {define: B frets 7 7 9 9 8 7 7}
      Tempo: 200
      | Em/B | Bm B |`);
    await app.practise('Loop song', pattern, 'Click');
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
  await app.practise('Loop song', 'Count-in', 'Picking');
  const played = await watchChart(page);
  await app.doubleTap(app.button('Loop song'));
  await expect.poll(played).toMatch(/^G D/);
  await app.part('chart-chord').nth(1).tap();
  await app.forStep('Remove');
  await expect.poll(played).toMatch(/C G C/);
  await app.tap('Undo');
  await expect.poll(played).toMatch(/C G D$/);
  for (let left = 3; left > 0; left--) {
    await app.part('chart-chord').first().tap();
    await app.forStep('Remove');
  }
  await expect(app.text('No chords yet')).toBeVisible();
  await page.waitForTimeout(500);
  await app.tap('Undo');
  await expect(app.button('Loop song')).toBeVisible();
});
