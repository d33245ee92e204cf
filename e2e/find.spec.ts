import initSqlJs from 'sql.js';
import { expect, test } from './support/app';
import { launchWith, songbook } from './support/seed';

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

test('a search leaves no other row behind, though the songs share a key', async ({ app }) => {
  const database = new (await initSqlJs()).Database(await songbook(Array(40).fill(4)));
  database.exec("UPDATE progressions SET key = 'G' WHERE id <> '39'");
  await launchWith(app, database.export());
  await app.tab('Progressions');
  await expect(app.row('Song 12')).toBeAttached();
  await app.field('Search').fill('Song 39');
  await expect(app.part('song-label')).toHaveText([/^Song 39/]);
});

test('a song that has changed gets a new copy, and the editor says so', async ({ app, page }) => {
  await app.pasteSong('Title: High\nA D E F#m');
  await app.tap('Back');
  await app.field('Search').fill('G C D Em');
  await app.row(/Opens a copy/).tap();
  await app.tap('Back');
  await app.tap('Clear search');
  await app.row(/^High A/).tap();
  await app.editAsText((text) => `${text}\n| A |`);
  await app.tap('Back');
  await app.field('Search').fill('G C D Em');
  await app.row(/Opens a copy/).tap();
  await expect(app.field('Progression name')).toBeVisible();
  await expect(page.getByText(/^This is a new copy/).filter({ visible: true })).toBeVisible();
});
