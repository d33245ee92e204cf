import { expect, test } from './support/app';

const shapes = async (app) => (await app.cards()).map((card) => card.split(', ')[1]).join(' ');

test('a style is previewed, saved, and used for new chords', async ({ app }) => {
  await app.createProgression('Song', ['C', 'Am', 'F', 'G']);
  await app.starting('Style').tap();
  await app.option('Easy').tap();
  await expect(app.part('style-box').nth(2)).toHaveAccessibleName(/^F, x+321x?$/);
  await app.option('Jazz').tap();
  await app.tap('Use Jazz');
  await app.relaunch();
  await app.openProgression('Song');
  await expect(app.button('Style: Jazz')).toBeVisible();
  await app.tap('Add chords');
  await app.addChords(['D7']);
  expect(await shapes(app)).toMatch(/^[^0]*x5757x$/);
});

test('Ringing offers chords that ring, which are off until chosen and take one Undo', async ({
  app,
}) => {
  await app.pasteSong('G C\nEm D');
  await app.tap('Style: Familiar');
  await app.option('Ringing').tap();
  await expect(app.toggle(/^Use chords that ring/)).not.toBeChecked();
  await expect(app.part('style-box').nth(1)).toHaveAccessibleName(/^C, /);
  await app.toggle(/^Use chords that ring/).tap();
  await expect(app.part('style-box').nth(1)).toHaveAccessibleName('Cadd9, x32033');
  await app.tap('Use Ringing');
  await expect.poll(app.chart).toEqual(['G', 'Cadd9', 'Em7', 'Dsus4']);
  await app.tap('Undo');
  await expect.poll(app.chart).toEqual(['G', 'C', 'Em', 'D']);
  await expect(app.button('Style: Familiar')).toBeVisible();
});

test('First names the chord that it has no shape for, and offers a plainer one', async ({
  app,
}) => {
  await app.pasteSong('G Em\nD/F# G');
  await app.tap('Style: Familiar');
  await app.option('First').tap();
  await expect(app.text('There is no such shape for D/F#.')).toBeVisible();
  await app.toggle(/^Use plainer chords/).tap();
  await expect(app.text('There is no such shape for D/F#.')).toBeHidden();
  await app.tap('Use First');
  await expect.poll(async () => (await app.chart())[2]).toBe('D');
});

test('a chosen shape can go everywhere, leads Optimize, and is blamed when it holds the rest', async ({
  app,
  page,
}) => {
  await app.createProgression('Song', ['D', 'A', 'Bm', 'G', 'D']);
  await page.getByRole('button', { name: /^Show all/ }).tap();
  await page.getByRole('button', { name: /^x57775,/ }).tap();
  await app.tap('Everywhere in this song');
  await app.tap('Just this one');
  await app.optimize();
  expect(await shapes(app)).toMatch(/^x57775 577655 (799777|x24432) 355433 x57775$/);
  await app.tap('Optimize voicings');
  await expect(page.getByText('unpin a chord')).toBeVisible();
});

test('the hardest changes are listed and jumped to, and no two fingers overlap', async ({
  app,
  page,
}) => {
  await app.createProgression('Song', ['C', 'Am', 'C', 'A', 'F#m', 'Bb']);
  await app.option('Transition').tap();
  await expect(app.text('Hold')).toBeVisible();
  await page.getByRole('button', { name: /^Show all/ }).tap();
  await expect(app.part('change')).toHaveCount(3 + 6);
  await app.part('change').filter({ hasText: 'C to A' }).last().tap();
  await expect(app.part('page')).toHaveText('3 / 6');
  for (const next of [true, true, false]) {
    const boxes = await app
      .board()
      .locator('g[data-testid] > rect:first-child')
      .evaluateAll((all) =>
        all
          .map((rect) => rect.getBBox())
          .map(({ x, y, width, height }) => [x, y, x + width, y + height]),
      );
    const overlaps = boxes.filter((one, at) =>
      boxes
        .slice(at + 1)
        .some(
          (other) =>
            one[0] < other[2] && other[0] < one[2] && one[1] < other[3] && other[1] < one[3],
        ),
    );
    expect([boxes.length >= 5, overlaps]).toEqual([true, []]);
    if (next) await app.tap('Next change');
  }
});

test('the style is in reach from a repeated section, and while the song plays', async ({ app }) => {
  await app.pasteSong('[Verse]\nG C\nEm D\n[Verse]');
  await app.option('Voicing').tap();
  await app.tap('Play');
  await app.inMenu('Style: Familiar');
  await app.option('Barre').tap();
  await app.tap('Use Barre');
  await expect.poll(() => shapes(app)).toMatch(/^355433/);
  await expect(app.button('Stop')).toBeVisible();
});

test('Ringing says that a pin keeps its chord from the offer', async ({ app }) => {
  await app.createProgression('Song', ['G', 'C', 'Em', 'D', 'F']);
  await app.part('card').nth(1).tap();
  await app.setPin('Everywhere');
  await app.tap('Style: Familiar');
  await app.option('Ringing').tap();
  await expect(app.toggle(/^Lift the pin/)).toContainText('A pinned chord keeps its name');
  await app.toggle(/^Lift the pin/).tap();
  await expect(app.toggle(/^Use chords that ring/)).toContainText('C as Cadd9');
});
