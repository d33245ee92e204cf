import { expect, STANDARD, test } from './support/app';

const topOnBoard = async (app) =>
  Math.max(
    ...(await app.frets()).map((fret, string) => (fret === null ? 0 : STANDARD[string] + fret)),
  );

test('Filter puts a note on top, and names the chord that has one from outside', async ({
  app,
}) => {
  await app.type('D7');
  await app.tap('Filter');
  await app.option('C5 on top').tap();
  await app.doubleTap(app.button('B4 · D13, on top'));
  await app.closeSheet();
  await expect(app.field('Chord name')).toHaveValue('D13');
  expect(await topOnBoard(app)).toBe(71);
  await app.type('F');
  await expect(app.page.getByText('B4 on top: not in this chord')).toBeVisible();
});

test('a tap on the frets moves the nearer end', async ({ app }) => {
  await app.tap('Filter');
  const { width } = await app.part('fret-range').boundingBox();
  for (const fret of [5, 12])
    await app.part('fret-range').tap({ position: { x: (width * (fret + 0.5)) / 16, y: 20 } });
  await expect(app.text('Frets 5 to 12, no open strings')).toBeVisible();
});

test('a chord in a song takes a top note, which Transition shows and a style can refuse', async ({
  app,
}) => {
  await app.createProgression('Song', ['Am7', 'D7', 'Gmaj7']);
  await app.part('card').nth(1).tap();
  await app.starting('More for').tap();
  await app.tap('Top note');
  await app.option('C5 on top').tap();
  await app.doubleTap(app.button('B4 · D13, on top'));
  await expect(app.part('top-note').nth(1)).toHaveText('B4');
  await app.tap('Done');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect(await topOnBoard(app)).toBe(71);
  await app.option('Transition').tap();
  await expect(app.page.getByText(/^Top line: B4 down to/)).toBeVisible();
  await app.option('Voicing').tap();
  await app.part('card').first().tap();
  await app.starting('More for').tap();
  await app.tap('Top note');
  await app.option('G5 on top').tap();
  await app.tap('Done');
  await app.starting('Style').tap();
  await app.option('First').tap();
  await expect(app.page.getByText(/The top note in bar 1 will not be on top/)).toBeVisible();
  await app.tap('Use First');
  await expect(app.text('This style has no Am7 with G5 on top.')).toBeVisible();
});
