import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { FORMAT_1, launchWith } from './support/seed';
import { sheetOf } from './support/sheets';

const TITLE = '<i>R&B</i> "live" } 🎸';
const SECTION = '</h2><img src=x> & }';
const SONG = `{title: ${TITLE}}\n{capo: 2}\n{tempo: 96}\n{define: G* frets 3 5 5 4 3 3}
  {start_of_verse: ${SECTION}}\n| G | D/F# | Em7 C | G* |\n[Chorus]\n| C:3 Bm:1 | N.C. | Am7 | / |`;
const BACKUP = readFileSync('src/lib/storage/fixtures/backup-1.json');

test('a song prints on one A4 page, with its names as text and a box for each shape', async ({
  app,
}) => {
  await app.pasteSong(SONG);
  const { paper, sizes } = await app.print('A4');
  expect(sizes).toEqual(['595 x 842']);
  await expect(paper.locator('h1, h2')).toHaveText([TITLE, SECTION, 'Chorus']);
  await expect(paper.locator('p')).toHaveText(
    'Tuning: Standard (E A D G B E) · capo 2 · sounds in A · 96 BPM · 4/4',
  );
  expect((await paper.locator('figcaption').allTextContents()).join(' ')).toBe(
    'G D/F# Em7 C G[2] Bm Am7',
  );
  expect((await paper.locator('.bar').allTextContents()).join('|')).toBe(
    'G////|D/F#////|Em7//C//|G[2]////|C///Bm/|N.C.////|Am7////|////',
  );
});

test('300 chords print on Letter pages, mirrored for the left hand', async ({ app }) => {
  const fingerAt = async ({ paper }) =>
    parseFloat((await paper.locator('.numbers').first().getAttribute('d')).slice(1)) + 2;
  await app.pasteSong(sheetOf(300));
  const right = await fingerAt(await app.print('Letter'));
  await app.inSettings(() => app.toggle('Left-handed').tap());
  const left = await app.print('Letter');
  expect(left.sizes.length).toBeGreaterThan(1);
  expect(left.sizes).toEqual(Array(await left.paper.locator('.page').count()).fill('612 x 792'));
  await expect(left.paper.locator('.sung b')).toHaveCount(300);
  expect([right, await fingerAt(left)]).toEqual([0, 50]);
});

test('a song goes out as ChordPro, and opens the same on a guitar in another tuning', async ({
  app,
}) => {
  await app.pasteSong(SONG);
  const chart = await app.chart();
  const boxes = () => app.part('chart-box').evaluateAll((all) => all.map((box) => box.ariaLabel));
  const shapes = await boxes();
  await app.inMenu('Print or share');
  const { name, path } = await app.download('Share as ChordPro');
  expect(name).toBe('i R&B i live 🎸.cho');
  await app.closeSheet();
  await app.inSettings(() => app.option('DADGAD').tap());
  await app.tap('Back');
  await app.upload('Open files', path);
  await expect(app.part('toast')).toContainText('is here already');
  await app.drag(app.row('live'), -180);

  await app.upload('Open files', path);
  await expect(app.page.getByText('1 shape to pin · Standard · capo 2')).toBeVisible();
  await app.tap('Add 9 chords');
  await expect(app.field('Progression name')).toHaveValue(TITLE);
  await expect.poll(boxes).toEqual(shapes);
  expect(await app.chart()).toEqual(chart);
});

test('words stay text, on screen and on paper', async ({ app, page }) => {
  const words = ['<img src=x> &amp; {a}', 'שלום עולם 🎸'];
  await app.pasteSong(
    `[G]${words[0].replace(/[{}]/g, '\\$&')}\n[C]${words[1]}\n{comment: <b>note</b>}`,
  );
  const { paper } = await app.print('A4');
  for (const place of [app.part('chart'), paper])
    for (const text of [...words, '<b>note</b>']) await expect(place).toContainText(text);
  await expect(page.locator('img[src=x]')).toHaveCount(0);
});

test('a song of words alone, after {new_song}, can be added', async ({ app }) => {
  await app.tab('Progressions');
  await app.upload('Open files', Buffer.from('{new_song}\n{title: Words}\nla la'));
  await app.page.getByRole('button', { name: /^Add/ }).last().tap();
  await expect(app.part('chart')).toContainText('la la');
});

test('a file that differs from the song that is here comes as a dated copy', async ({ app }) => {
  const lesson = (tempo) => `{title: Blues}\n{tempo: ${tempo}}\n| A7 | D7 |`;
  await app.pasteSong(lesson(80));
  await app.tap('Back');
  await app.upload('Open files', Buffer.from(lesson(100)));
  await app.tap('Add 2 chords');
  await expect(app.field('Progression name')).toHaveValue(/^Blues \(\d{4}-\d\d-\d\d\)$/);
  await app.tap('Back');
  await app.upload('Open files', Buffer.from(lesson(100)));
  await expect(app.part('toast')).toContainText('is here already');
  await expect(app.row(/Blues/)).toHaveCount(2);
});

test('a file that is not a song gets a message', async ({ app }) => {
  await app.tab('Progressions');
  await app.upload('Open files', Buffer.from('%PDF-1.7'));
  await expect(app.part('toast')).toContainText('not plain text');
});

async function everything(app) {
  if (await app.button('Song menu').isVisible()) await app.tap('Back');
  await app.tap('Settings');
  await app.tap('Back up');
  const { path } = await app.download('Save or send the file');
  await app.closeSheet();
  await app.tap('Back');
  return { ...JSON.parse(readFileSync(path, 'utf8')), createdAt: 0 };
}

test('back up, clear, restore and relaunch leave everything equal', async ({ app }) => {
  const shown = async () => {
    await app.relaunch();
    await app.tab('Progressions');
    await expect(app.row(/./)).toHaveCount(3);
    return [await app.row(/./).allTextContents(), await everything(app)];
  };
  await launchWith(app, FORMAT_1);
  await app.pasteSong(SONG);
  const before = await shown();
  await app.tap('Settings');
  await app.tap('Clear all data');
  const { name, path } = await app.download('Back up first');
  expect(name).toMatch(/^Guitar Chord Finder \d{4}-\d\d-\d\d\.json$/);
  await app.tap('Delete everything');
  await expect(app.text('All data cleared')).toBeVisible();
  await expect(app.toggle('Left-handed')).not.toBeChecked();

  await app.tap('Restore');
  await app.upload('Choose a file', path);
  await expect(app.page.getByText(/^3 new: /)).toBeVisible();
  await app.doubleTap(app.button('Add to this app'));
  await expect(app.page.getByText(/^Restored 3 progressions, .*\d settings?$/)).toBeVisible();
  await app.tap('Restore');
  await app.upload('Choose a file', path);
  await expect(app.button('Nothing to add')).toBeDisabled();
  expect(await shown()).toEqual(before);
});

test('a backup that cannot be used names the cause and changes nothing', async ({ app }) => {
  const huge = test.info().outputPath('huge.json');
  writeFileSync(huge, Buffer.alloc(50_000_001));
  await app.createProgression('Mine', ['C']);
  const before = await everything(app);
  await app.tap('Settings');
  await app.tap('Restore');
  for (const [file, cause] of [
    [BACKUP.subarray(0, 900), 'cut short'],
    [Buffer.from('{"songs": []}'), 'not a Guitar Chord Finder backup'],
    [Buffer.from(String(BACKUP).replace('"version":1', '"version":4')), 'newer version'],
    [huge, 'over the limit of 50 MB'],
  ]) {
    await app.upload('Choose a file', file);
    await expect(app.page.getByRole('dialog').getByRole('alert')).toContainText(cause);
  }
  await app.relaunch();
  expect(await everything(app)).toEqual(before);
});
