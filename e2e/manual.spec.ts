import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { camera } from './support/pictures';

test.use({ colorScheme: 'dark' });

test('"Your first song" works as it is written', async ({ app, page }) => {
  const { shoot, save } = camera(app);
  const [, sheet] = readFileSync('docs/first-song.md', 'utf8').split('```');
  await app.type('G');
  await app.field('Chord name').blur();
  expect(await app.frets()).toEqual([3, 2, 0, 0, 0, 3]);
  await shoot();

  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Chords to add').fill(sheet);
  await shoot();
  await app.tap('Add 8 chords');
  await expect(app.field('Progression name')).toHaveValue('Paper Boats');
  await app.text('Key Bb').tap();
  await shoot();
  await save('first-song-1');
  await app.starting('Capo 3').tap();
  await expect(app.part('chart-chord').first()).toHaveText(/^G/);
  await shoot();

  await app.tap('Style: Familiar');
  await app.option('First').tap();
  await app.tap('Use First');
  await app.tap('Undo');
  await expect(app.button('Style: Familiar')).toBeVisible();
  await app.tap('Play');
  await app.text('80 BPM').tap();
  await app.starting('Decrease').tap();
  await app.closeSheet();
  await app.tap('Stop');

  await app.part('chart-chord').nth(2).tap();
  await app.option('Transition').tap();
  await expect(page.getByText(/^Em to C/)).toBeVisible();
  await shoot();
  await app.tap('Coach this change');
  await app.tap('Stop');

  await app.option('Chart').tap();
  await app.tap('Stand');
  await app.part('stand').getByTestId('chart-chord').first().tap();
  await expect(app.part('stand-box')).toBeVisible();
  await shoot();
  await save('first-song-2');
});

test("the README's picture shows a chord, a song, a change and the stand", async ({
  app,
  page,
}) => {
  const { shoot, save } = camera(app);
  await app.type('Bm7');
  await app.field('Chord name').blur();
  await shoot();
  await app.tab('Progressions');
  await app.tap('Try an example song');
  await app.part('chart-chord').nth(3).tap();
  await shoot();
  await app.part('chart-chord').nth(13).tap();
  await app.option('Transition').tap();
  await expect(page.getByText(/^Hold finger/)).toBeVisible();
  await shoot();
  await app.option('Chart').tap();
  await page.emulateMedia({ colorScheme: 'light' });
  await app.tap('Stand');
  await app.tap('Play');
  await expect(app.part('coming')).toHaveText('G, then D/F#');
  await shoot();
  await save('screens');
});
