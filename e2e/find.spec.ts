import { expect, test } from './support/app';

test('search finds words after a relaunch and an edit, and the list sorts by name', async ({
  app,
}) => {
  for (const sheet of [
    '{title: Alpha}\n{artist: Zoë}\n[G]Down by the [C]rivière',
    'Title: Beta\nDb7 Gb',
  ]) {
    await app.pasteSong(sheet);
    await app.tap('Back');
  }
  await app.relaunch();
  await app.tab('Progressions');
  await expect(app.row(/./)).toHaveText([/^Beta/, /^Alpha.*Zoë/]);
  await app.toggle('Sort A–Z').tap();
  await expect(app.row(/./)).toHaveText([/^Alpha/, /^Beta/]);
  await app.field('Search').fill('RIVIERE');
  await app.row('Alpha').tap();
  await app.editAsText((text) => text.replace('rivière', 'harbour'));
  await app.tap('Back');
  await expect(app.text('No match')).toBeVisible();
  await app.field('Search').fill('harbour');
  await expect(app.row(/./)).toHaveText([/^Alpha/]);
});

test('known chords open one copy with a capo, and leave the song alone', async ({ app }) => {
  for (const sheet of ['Title: High\nA D/F# E7 F#m', 'Title: Five\nG C D Em Am']) {
    await app.pasteSong(sheet);
    await app.tap('Back');
  }
  await app.field('Search').fill('G C D Em');
  await expect(app.row(/./)).toHaveText([/^High.*Opens a copy: G C D Em, capo 2/]);
  for (let tap = 0; tap < 2; tap++) {
    await app.doubleTap(app.row(/Opens a copy/));
    await expect(app.field('Progression name')).toHaveValue('High (my chords)');
    await app.tap('Back');
  }
  await app.tap('Add Am for 1 more');
  await expect(app.row(/./)).toHaveText([/^High \(my.*Key A · capo 2/, /^Five/, /^HighA\s+D\/F#/]);
});
