import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { heardNotes, listen, startedCount } from './support/audio';

const song = (name) =>
  `{title: ${name}}\n{define: C base-fret 1 frets x 3 2 0 1 3}\nStrum: D DU UDU\n\n[G]Down by the [C]water\n[D]Carry me [G]home`;
const NAMES = [...'ABCDEFGHIJK'].map((letter) => `Tune ${letter.repeat(3)}`);
const PEDALS = ['ArrowRight', 'PageDown', 'Space', 'Enter', 'ArrowDown'];

async function openFile(app, file, ...said) {
  await app.tab('Progressions');
  if (await app.option('Songs').isVisible()) await app.option('Songs').tap();
  await app.upload('Open files', file);
  for (const words of said) await expect(app.page.getByText(words)).toBeVisible();
  await app.closeSheet();
}

async function openSet(app, name) {
  await app.tab('Progressions');
  await app.option('Sets').tap();
  await app.starting(name).tap();
}

const clearAll = (app, then) =>
  app.inSettings(async () => {
    await app.tap('Clear all data');
    const { path } = await app.download('Back up first');
    await app.tap('Delete everything');
    await then?.(path);
  });

test('a set of twelve, two in another key, is played by keys alone and stays whole', async ({
  app,
  page,
}) => {
  test.setTimeout(120_000);
  const order = [...NAMES, NAMES[0]];
  const keys = order.map((_, at) => ({ 1: 'A', 11: 'Bb' })[at] ?? 'G');
  async function expectWhole() {
    await app.relaunch();
    await openSet(app, 'Friday');
    await expect(app.part('set-song')).toHaveText(
      order.map(
        (name, at) => new RegExp(`^${at + 1}. ${name}${at === 11 ? 'Capo 3' : 'Standard'}`),
      ),
    );
    await expect(app.starting('Key ')).toHaveText(keys.map((key) => `Key ${key}`));
    await app.tap('Print or share');
    const { path } = await app.download('Share as ChordPro');
    await app.relaunch();
    return readFileSync(path, 'utf8');
  }
  const songs = NAMES.map(song);
  songs[4] += `${'\n[G]Over the [D]hill'.repeat(13)}\n[G]Farewell`;
  await openFile(app, Buffer.from(songs.join('\n{new_song}\n')), 'Added 11 songs');
  await app.option('Sets').tap();
  await app.tap('New set');
  await app.field('Set name').fill('Friday');
  await app.tap('Add songs');
  for (const name of order) await app.starting(name).tap();
  await app.closeSheet();
  await app.starting('Key G for 2\\.').tap();
  await app.option(/^Key of A$/).tap();
  await app.closeSheet();
  await app.starting('Key G for 12\\.').tap();
  await app.option('Key of Bb').tap();
  await app.tap('Increase Capo', 3);
  await expect(page.getByText('Shapes in G')).toBeVisible();
  await app.closeSheet();

  await app.tap('Stand');
  for (const at of order.keys()) {
    await expect(page.getByText(new RegExp(`\\b${at + 1} of 12`))).toBeVisible();
    await expect(
      app
        .part('stand')
        .getByText(/^[A-G]$/)
        .first(),
    ).toHaveText(at === 1 ? 'A' : 'G');
    if (at === 10) await expect(app.starting('Next: ')).toHaveText(/Bb.*capo 3/);
    if (at === 4) {
      const last = app.part('stand').getByText('Farewell');
      await expect(last).not.toBeInViewport();
      await page.keyboard.press('Space');
      await expect(last).toBeInViewport();
    }
    await page.keyboard.press(PEDALS[at % PEDALS.length]);
  }
  await expect(app.text('End of the set')).toBeVisible();

  const file = await expectWhole();
  expect(file.match(/\{title:/g)).toHaveLength(11);
  expect(file.match(/\[G\]Down/g)).toHaveLength(11);
  expect(file.match(/frets x 3 2 0 1 3/g)).toHaveLength(11);
  expect(file.match(/x_strum: D.DU.UDU/g)).toHaveLength(11);
  await openFile(app, Buffer.from(file), 'Added 0 songs', 'The set Friday is here already');
  await clearAll(app, async (backup) => {
    await app.tap('Restore');
    await app.upload('Choose a file', backup);
    await app.tap('Add to this app');
    await expect(page.getByText('Restored 11')).toBeVisible();
  });
  expect(await expectWhole()).toBe(file);
  await clearAll(app);
  await openFile(app, Buffer.from(file), 'Added the set Friday · 12 songs', 'Every line was read');
  expect(await expectWhole()).toBe(file);
});

test('a set of one song opens beside a namesake, and prints and sounds in its key', async ({
  app,
  page,
}) => {
  const file = (shift, text) => Buffer.from(`{x_set: Solo}\n{x_entry: 1 ${shift}}\n${text}`);
  await openFile(app, file(2, song('Tune')), 'Added the set Solo · 1 song');
  const other = file(0, song('Tune').replace('water', 'river'));
  await openFile(app, other, 'It differs from Tune', 'It differs from Solo');
  await openFile(app, other, 'Added 0 songs', 'The set Solo is here already');

  await openSet(app, 'Solo(?! \\()');
  await app.tap('Print or share');
  const { paper } = await app.printed('A4');
  await expect(paper.getByText(/Key (of )?A\b/i).first()).toBeAttached();
  await app.tap('Stand');
  await listen(page);
  await app.tap('Play');
  await expect.poll(() => startedCount(page)).toBeGreaterThan(4);
  await app.tap('Stop');
  const chord = (await heardNotes(page)).slice(0, 5).map(({ pitch }) => Math.round(pitch) % 12);
  expect(new Set(chord)).toEqual(new Set([9, 1, 4]));
});

test('deleting a song names its sets, and can be undone from Sets', async ({ app, page }) => {
  const file = Buffer.from(`{x_set: Solo}\n{x_entry: 1 0}\n${song('Tune')}`);
  await openFile(app, file, 'Added the set Solo');
  await app.drag(app.row('Tune'), -180);
  await expect(page.getByText('Taken out of 1 set: Solo')).toBeVisible();
  await app.option('Sets').tap();
  await expect(app.starting('Solo')).toContainText('0 songs');
  await app.tap('Undo deleting Tune');
  await expect(app.starting('Solo')).toContainText('1 song');
});
