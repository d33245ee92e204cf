import { centreOf, expect, STANDARD, test } from './support/app';

const pitchesOf = (frets) =>
  frets.flatMap((fret, string) => (fret === null ? [] : [STANDARD[string] + fret]));

/** The "string:fret" places of the ghosts on the strip, read from where they are drawn. */
function ghostsOnStrip(app, id) {
  return app.page.getByRole('slider').evaluate((strip, testId) => {
    const wood = strip.querySelector('rect').getBBox();
    const centres = strip
      .querySelector(`[data-testid=${testId}]`)
      .getAttribute('d')
      .matchAll(/M([\d.]+) ([\d.]+)/g);
    return [...centres]
      .map(
        ([, x, y]) =>
          `${5 - Math.floor((6 * y) / wood.height)}:${Math.max(0, Math.ceil((15 * (x - wood.x)) / wood.width))}`,
      )
      .sort();
  }, id);
}

function placesOf(pitchClasses) {
  const frets = [...Array(16).keys()];
  return STANDARD.flatMap((open, string) =>
    frets
      .filter((fret) => pitchClasses.includes((open + fret) % 12))
      .map((fret) => `${string}:${fret}`),
  ).sort();
}

test('an empty app shows the open strings and a hint', async ({ app }) => {
  await expect(app.text('Type a chord, e.g. Cmaj7')).toBeVisible();
  expect(await app.dotLabels()).toEqual(['E', 'A', 'D', 'G', 'B', 'E']);
});

test('check 2: Cmaj7 draws only its tones, over a ghost map up to fret 15', async ({ app }) => {
  await app.type('Cmaj7');
  expect(await app.frets()).toEqual([null, 3, 2, 0, 0, 0]);
  expect(await app.dotLabels()).toEqual(['C', 'E', 'G', 'B', 'E']);
  expect(await ghostsOnStrip(app, 'ghost-root')).toEqual(placesOf([0]));
  expect(await ghostsOnStrip(app, 'ghost-tones')).toEqual(placesOf([4, 7, 11]));
  await app.toggle('ghost map').tap();
  await expect(app.part('ghost-tones')).toHaveCount(0);
});

test('check 3: every voicing of G/B has B lowest', async ({ app }) => {
  await app.type('G/B');
  const count = Number((await app.part('page').textContent()).split('/')[1]);
  expect(count).toBeGreaterThan(10);
  for (let page = 1; page <= count; page++) {
    await expect(app.part('page')).toHaveText(`${page} / ${count}`);
    expect(Math.min(...pitchesOf(await app.frets())) % 12).toBe(11);
    if (page < count) await app.tap('Next voicing');
  }
  await expect(app.button('Next voicing')).toBeDisabled();
});

test('check 4: Hm7 shows an inline error and leaves the board as it was', async ({ app }) => {
  await app.type('Am');
  await app.tap('Next voicing');
  const look = async () => [await app.board().innerHTML(), await app.board().boundingBox()];
  const before = await look();
  await app.type('Hm7');
  await expect(app.page.getByRole('alert')).toContainText('For H type B, as in Bm7');
  expect(await look()).toEqual(before);
});

test('check 5: the degrees of F#m7b5 read 1, b3, b5 and b7', async ({ app }) => {
  await app.type('F#m7b5');
  await app.option('Degrees').tap();
  expect(new Set(await app.dotLabels())).toEqual(new Set(['1', 'b3', 'b5', 'b7']));
  await app.type('F');
  await app.option('Fingers').tap();
  expect(await app.dotLabels()).toEqual(['1', '3', '4', '2', '1', '1']);
});

test('swiping the board pages, and the window follows the voicing', async ({ app }) => {
  await app.type('C');
  await app.drag(app.board(), -120);
  await expect(app.part('page')).toHaveText(/^2 \//);
  await app.drag(app.board(), 120);
  await expect(app.part('page')).toHaveText(/^1 \//);
  for (let page = 0; page < 12; page++) {
    await app.tap('Next voicing');
    expect(await app.dotLabels()).toHaveLength(pitchesOf(await app.frets()).length);
  }
});

test('touching the strip moves the window, and open and muted marks stay', async ({
  app,
  page,
}) => {
  await app.type('C');
  const { x, y } = await centreOf(page.getByRole('slider'));
  await page.touchscreen.tap(x + 160, y);
  await expect(app.board().getByTestId('fret-number')).toHaveText([
    '9',
    '10',
    '11',
    '12',
    '13',
    '14',
    '15',
  ]);
  expect(await app.dotLabels()).toEqual(['G', 'E']);
  await expect(app.part('muted-0')).toBeVisible();
});

test('filters narrow the voicings, and Relax filters leads back to one', async ({ app }) => {
  await app.type('C');
  await app.tap('Filter');
  await app.slide('Lowest fret', 7);
  await app.option('Root in the bass').tap();
  await app.closeSheet();
  expect(await app.frets()).toEqual([8, 10, 10, 9, 8, 8]);

  await app.tap('Filter on');
  await app.slide('Highest fret', -8);
  await app.option('Any note in the bass').tap();
  await app.closeSheet();
  await expect(app.text('No voicing within frets 7–7 and span 4')).toBeVisible();
  await app.tap('Relax filters');
  expect(await app.frets()).toEqual([null, 3, 2, 0, 1, 0]);
  await expect(app.button('Filter')).toBeVisible();
});

test('a chord that no setting can voice says so', async ({ app }) => {
  await app.type('C13b9#9#11b5#5');
  await expect(app.page.getByText('no playable voicing in this tuning')).toBeVisible();
  await expect(app.button('Relax filters')).toHaveCount(0);
});

test('a tap outside a sheet closes it', async ({ app, page }) => {
  await app.tap('Filter');
  await app.slide('Lowest fret', 1);
  await page.touchscreen.tap(100, 100);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('typing a slip and deleting it keeps the page', async ({ app }) => {
  await app.type('Am');
  await app.tap('Next voicing', 2);
  for (const name of ['Amx', 'Am']) await app.type(name);
  await expect(app.part('page')).toHaveText(/^3 \//);
  for (const name of ['Am7', 'Am']) await app.type(name);
  await expect(app.part('page')).toHaveText(/^1 \//);
});

test('Relax filters says first when it will change a saved setting', async ({ app }) => {
  await app.tap('Filter');
  await app.tap('Decrease Maximum stretch');
  await app.closeSheet();
  await app.type('C7b9#9#11/G');
  await expect(app.page.getByText('Relaxing also sets your saved')).toBeVisible();
});

test('frets can be typed, and the picker stays a tap away', async ({ app }) => {
  await app.type('x54030');
  expect(await app.frets()).toEqual([null, 5, 4, 0, 3, 0]);
  await expect(app.caption()).toContainText(/D\S+ · x54030/);
  await app.tap('Pick a chord');
  await app.option(/^Root A$/).tap();
  await app.tap('Am7');
  await expect(app.field('Chord name')).toHaveValue('Am7');
});

test('filters still act after a tap on the board, and a family can be seen and cleared', async ({
  app,
}) => {
  await app.type('C');
  await app.tap('String 1, fret 3');
  await app.tap('Filter');
  await app.slide('Lowest fret', 7);
  await app.closeSheet();
  expect(await app.frets()).toEqual([8, 10, 10, 9, 8, 8]);
  await app.caption().tap();
  await app.option('Triads').tap();
  await app.closeSheet();
  await app.type('G7alt');
  await expect(app.page.getByText('Triads: none here')).toBeVisible();
  await app.caption().tap();
  await expect(app.option('Shells')).toHaveCount(0);
});

test("an edited shape keeps its chord's spelling, and its new name is the large one", async ({
  app,
}) => {
  await app.type('G#7');
  await app.tap('String 4, fret 6');
  await expect(app.field('Chord name')).toHaveValue('G#');
  expect(await app.dotLabels()).toContain('G#');
});

test('the grid opens at the shape on the board', async ({ app }) => {
  await app.type('Am7');
  await app.tap('Next voicing', 30);
  const frets = (await app.caption().textContent()).split(' · ')[1];
  await app.caption().tap();
  await expect(app.starting(`${frets},`)).toBeInViewport({ ratio: 0.9 });
});

test('the name follows the board through a capo and a new lookup', async ({ app }) => {
  await app.type('Am7');
  await app.tap('String 3, nut');
  await expect(app.field('Chord name')).toHaveValue('Am');
  await app.guitar().tap();
  await app.tap('Increase Capo', 2);
  await expect(app.page.getByLabel('Chord name')).toHaveValue('Am7');
  await app.tap('Decrease Capo', 2);
  await app.closeSheet();
  for (const name of ['G', 'Am7']) await app.type(name);
  expect(await app.frets()).toEqual([null, 0, 2, 0, 1, 0]);
});

test('typing frets begins with a hint, and no error', async ({ app }) => {
  await app.type('x5');
  await expect(app.text('Give a fret or an x for each of the 6 strings')).toBeVisible();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('the grid offers only families that the filters allow', async ({ app }) => {
  await app.type('C');
  await app.tap('Filter');
  await app.slide('Lowest fret', 5);
  await app.closeSheet();
  await app.caption().tap();
  await expect(app.option('Triads')).toBeVisible();
  await expect(app.option(/^Open$/)).toHaveCount(0);
});

test('the smallest phone shows the key and the chord box', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.type('F');
  for (const part of [
    ...["Don't play", 'Play open', 'One flat finger'].map(app.text),
    app.part('chord-box'),
    app.button('Star this shape'),
  ])
    await expect(part).toBeInViewport({ ratio: 0.99 });
});
