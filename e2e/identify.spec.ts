import { shape } from '../scripts/accuracy/cases';
import { centreOf, expect, test } from './support/app';

test.beforeEach(({ app }) => app.tab('Identify'));

test('check 9: x-0-2-2-1-0 is Am, and opens in Chords', async ({ app }) => {
  await expect(app.text('Add more notes')).toBeVisible();
  await app.tapShape('x-0-2-2-1-0');
  await expect(app.part('match').first()).toHaveText('Am');
  await expect(app.option('Am 1 b3 5')).toBeVisible();
  await expect(app.text('missing G')).toHaveCount(0);
  await app.starting('Show \\d near names').tap();
  await expect(app.text('missing G')).toBeVisible();
  await app.tap('Open in Chords');
  await expect(app.field('Chord name')).toHaveValue('Am');
});

test('a string holds one dot, and the nut cycles it through open and muted', async ({ app }) => {
  const lowString = [];
  for (const place of ['fret 3', 'fret 5', 'fret 5', 'fret 2', 'nut', 'nut', 'nut']) {
    await app.tap(`String 6, ${place}`);
    lowString.push((await app.frets())[0]);
  }
  expect(lowString).toEqual([3, 5, null, 2, 0, null, 0]);
  await expect(app.text('Add more notes')).toBeVisible();
});

test('a cluster lists its notes, and Clear empties the board', async ({ app }) => {
  await app.tapShape('7-3-x-6-3-x');
  await app.tap('String 4, fret 1');
  await app.tap('String 1, nut');
  await expect(app.text('No named chord')).toBeVisible();
  await expect(app.text('B C D# C# D E')).toBeVisible();
  await app.tap('Clear');
  expect(await app.frets()).toEqual(Array(6).fill(null));
});

test('fret 24 is in reach and 44 pt wide on the smallest phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(app.board().getByTestId('fret-number')).toHaveCount(6);
  for (let swipe = 0; swipe < 5; swipe++) await app.drag(app.board(), -120);
  await app.tapShape('x-x-x-24-24-24');
  await expect(app.part('match').first()).toHaveText('Em/G');
  await expect(app.part('match').first()).toBeInViewport({ ratio: 0.9 });
  const { width, height } = await app.button('String 1, fret 24').boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('it follows the tuning', async ({ app }) => {
  await app.tapShape('0-0-0-x-x-x');
  await app.inSettings(() => app.option(/^Drop D/).tap());
  await expect(app.part('match').first()).toHaveText('D5');
});

for (const frets of ['x-5-7-7-7-x', '3-x-3-4-x-x', '3-5-x-x-x-x', '14-16-16-15-14-14']) {
  test(`${frets} opens in Chords as it was tapped`, async ({ app, page }) => {
    const { x, y } = await centreOf(page.getByRole('slider'));
    if (frets.startsWith('14')) await page.touchscreen.tap(x + 40, y);
    await app.tapShape(frets);
    await app.tap('Open in Chords');
    await expect.poll(app.frets.bind(app)).toEqual(shape(frets));
  });
}

test('it uses the default labels, and Clear all data empties it', async ({ app }) => {
  await app.tapShape('x-0-2-2-1-0');
  await app.inSettings(() => app.option('Fingers').tap());
  expect(await app.dotLabels()).toEqual(['0', '2', '3', '1', '0']);
  await app.inSettings(async () => {
    await app.tap('Clear all data');
    await app.tap('Delete everything');
  });
  await expect(app.text('Add more notes')).toBeVisible();
});

test('one tap opens the strings that were not touched', async ({ app }) => {
  await app.tapShape('x-2-2-x-x-x');
  await app.tap('Open the rest of the strings');
  await expect(app.part('match').first()).toHaveText('Em');
});

test('turning keeps the shape in view', async ({ app, page }) => {
  const { x, y } = await centreOf(page.getByRole('slider'));
  await page.touchscreen.tap(x + 40, y);
  await app.tapShape('14-16-16-15-14-14');
  for (const [width, height, frets] of [
    [844, 390, 12],
    [390, 844, 7],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(app.board().getByTestId('fret-number')).toHaveCount(frets);
    await expect.poll(app.dotLabels).toHaveLength(6);
  }
});

test('a near name cannot be added to a song, as the frets are not that chord', async ({ app }) => {
  await app.tab('Identify');
  await app.tapShape('x-0-2-2-1-0');
  await expect(app.button('Add to progression')).toBeEnabled();
  await app.starting('Show \\d near names').tap();
  await app
    .option(/missing G/)
    .first()
    .tap();
  await expect(app.button('Add to progression')).toBeDisabled();
});
