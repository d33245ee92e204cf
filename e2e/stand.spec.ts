import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { expect, test } from './support/app';
import { launchWith } from './support/seed';

const HOLD_MS = 500;
const SONGS = ['One', 'Two', 'Three', 'Four'].map(
  (name, at) => `{title: ${name}}\n{capo: ${at}}\n{tempo: 200}\n[G]Song [C]${name}`,
);

const columns = (app) => app.part('stand').getByTestId('chart');
const lines = (count) =>
  Array.from({ length: count }, (_, line) => `[G]line${line} and [C]on it goes to the end`).join(
    '\n',
  );
/** The numbers of the lines on the page. */
const shown = async (app) =>
  [...(await app.part('stand').innerText()).matchAll(/line(\d+)/g)].map(([, line]) => Number(line));
const topLine = (app) => expect.poll(async () => (await shown(app))[0], { timeout: 8000 });

async function openStand(app, sheet) {
  await app.pasteSong(sheet);
  await app.tap('Stand');
  await expect(app.button('Scroll')).toBeVisible();
  await app.page.waitForTimeout(600);
}

/** Opens the stand on a set of these songs. */
async function openSet(app, ...songs) {
  const file = songs.map((song, at) => `{x_set: Gig}\n{x_entry: ${at + 1} 0}\n${song}`);
  await app.tab('Progressions');
  await app.upload('Open files', Buffer.from(file.join('\n{new_song}\n')));
  await expect(app.text(`Added ${songs.length} songs`)).toBeVisible();
  await app.closeSheet();
  await app.option('Sets').tap();
  await app.starting('Gig').tap();
  await app.tap('Stand');
  await app.page.waitForTimeout(600);
}

test('a set of four is made, reordered, played through, printed and kept', async ({
  app,
  page,
}) => {
  const order = [/^1. Two/, /^2. Three/, /^3. One/, /^4. Four/];
  async function expectWhole() {
    await app.tab('Progressions');
    await app.option('Sets').tap();
    await app.starting('Friday').tap();
    await expect(app.part('set-song')).toHaveText(order);
  }
  await app.tab('Progressions');
  await app.upload('Open files', Buffer.from(SONGS.join('\n{new_song}\n')));
  await expect(app.text('Added 4 songs')).toBeVisible();
  await app.closeSheet();
  await app.option('Sets').tap();
  await app.tap('New set');
  await app.field('Set name').fill('Friday');
  await app.tap('Add songs');
  for (const name of ['One', 'Two', 'Three', 'Four']) await app.tap(name);
  await app.closeSheet();
  await app.drag(app.part('set-song').first(), [0, 125], HOLD_MS);
  await expect(app.part('set-song')).toHaveText(order);

  await app.tap('Print or share');
  const { paper, sizes } = await app.printed('A4');
  await expect(paper.locator('h1')).toHaveText(['Two', 'Three', 'One', 'Four']);
  expect(sizes).toHaveLength(4);

  await app.tap('Stand');
  for (const next of ['Three, capo 2', 'One, no capo', 'Four, capo 3']) {
    await app.tap('Play');
    await expect(app.part('stand').getByRole('button', { name: /^C.*playing/ })).toBeVisible();
    await app.tap(`Next: ${next}`);
  }
  await expect(app.text('Capo 3 · Standard · 4 of 4')).toBeVisible();
  await expect(app.text('End of the set')).toBeVisible();

  await app.relaunch();
  await expectWhole();
  await app.relaunch();
  await app.inSettings(async () => {
    await app.tap('Clear all data');
    const { path } = await app.download('Back up first');
    await app.tap('Delete everything');
    await app.tap('Restore');
    await app.upload('Choose a file', path);
    await app.tap('Add to this app');
    await expect(page.getByText('Restored 4')).toBeVisible();
  });
  await app.relaunch();
  await expectWhole();
});

test('a tap shows a box or turns the page, and no touch changes the song', async ({
  app,
  page,
}) => {
  await openStand(app, lines(75));
  const first = await shown(app);
  await app.part('stand').getByTestId('chart-chord').first().tap();
  await expect(app.part('stand-box')).toHaveAccessibleName(/^G, 320003/);
  await app.part('stand-box').tap();
  await page.touchscreen.tap(370, 600);
  await topLine(app).toBe(first.length);
  await page.waitForTimeout(600);
  await page.touchscreen.tap(370, 100);
  await topLine(app).toBe(0);
  for (let touch = 0; touch < 30; touch++)
    await page.touchscreen.tap(20 + ((touch * 97) % 350), 70 + ((touch * 211) % 680));
  await app.drag(app.part('stand'), -200, HOLD_MS);
  await app.tap('Back');
  await app.tap('Undo');
  await expect(app.text('No chords yet')).toBeVisible();
});

test('it scrolls by itself, at a speed that is saved with the song', async ({ app, page }) => {
  await openStand(app, `Title: Long\n${lines(75)}`);
  await app.tap('View and speed');
  await app.tap('Increase Scroll speed', 5);
  await app.closeSheet();
  await app.tap('Scroll');
  await topLine(app).toBeGreaterThan(0);
  const before = await shown(app);
  await page.touchscreen.tap(380, 600);
  await topLine(app).toBeGreaterThan(before[3]);
  await app.tap('Pause');
  const paused = await shown(app);
  await page.waitForTimeout(500);
  expect(await shown(app)).toEqual(paused);
  await app.relaunch();
  await app.openProgression('Long', null);
  await app.tap('Stand');
  await app.tap('View and speed');
  await expect(page.getByRole('group', { name: 'Scroll speed' })).toHaveText('10');
});

test('it follows playback, with the next line in view', async ({ app }) => {
  const lines = Array.from({ length: 30 }, (_, line) => `[${line % 2 ? 'C' : 'G'}:1]line${line}`);
  await openStand(app, `{tempo: 120}\n${lines.join('\n')}`);
  await app.tap('Play');
  const stand = app.part('stand');
  for (const line of [10, 20]) {
    await stand
      .getByRole('button', { name: new RegExp(`line${line}.*playing`) })
      .evaluate(() => {});
    await expect(stand.getByText(`line${line + 1}`)).toBeInViewport({ timeout: 700 });
  }
});

test('a tablet on its side has two columns, and the second goes on from the first', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openStand(app, lines(150));
  await expect(columns(app)).toHaveCount(2);
  const first = await shown(app);
  expect(first).toEqual([...first.keys()]);
  await expect(columns(app).first().getByTestId('chart-row').last()).toBeInViewport({ ratio: 1 });
  await page.touchscreen.tap(570, 600);
  await topLine(app).toBe(first.length);
});

test('keys turn the page, but press no button and rest under a dialog', async ({ app, page }) => {
  await openStand(app, lines(150));
  for (const key of ['Enter', 'Space', 'ArrowDown', 'ArrowRight', 'PageDown']) {
    const last = (await shown(app)).at(-1);
    await page.keyboard.press(key);
    await topLine(app).toBe(last + 1);
    await app.button('Play').focus();
  }
  const [top] = await shown(app);
  await app.tap('View and speed');
  await page.keyboard.press('PageDown');
  await app.tap('Increase Text size', 3);
  await app.closeSheet();
  await page.setViewportSize({ width: 844, height: 390 });
  await topLine(app).toBe(top);
  await page.keyboard.press('PageUp');
  await topLine(app).toBeLessThan(top);
});

test('in bars, a tap beside a name turns the page', async ({ app, page }) => {
  await openStand(app, `| D | A | E | B |\n${'| G | C | G | C |\n'.repeat(40)}`);
  await page.touchscreen.tap(180, 500);
  await expect(app.part('stand').getByTestId('chart-chord').first()).toHaveText('G');
  await expect(app.part('stand-box')).toHaveCount(0);
});

test('Play passes through lines with no chords, and ends on the last', async ({ app }) => {
  const plain = (from) =>
    Array.from({ length: 30 }, (_, line) => `line${from + line} of words`).join('\n');
  await openStand(app, `{tempo: 120}\n[G:8]line0\n${plain(1)}\n[C:8]line31\n${plain(32)}`);
  await app.tap('Play');
  const seen = new Set();
  while (!seen.has(61)) for (const line of await shown(app)) seen.add(line);
  expect(seen.size).toBe(62);
  await expect(app.button('Play')).toBeVisible();
  expect((await shown(app)).at(-1)).toBe(61);
});

test('a key pressed as the stand opens turns one page, and skips no line', async ({
  app,
  page,
}) => {
  await app.tab('Progressions');
  await app.upload(
    'Open files',
    Buffer.from(`{title: Long}\n{x_set: Gig}\n{x_entry: 1 0 0}\n${lines(75)}`),
  );
  await expect(app.text('Added 1 song')).toBeVisible();
  await app.relaunch();
  await app.tab('Progressions');
  await app.option('Sets').tap();
  await app.starting('Gig').tap();
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid=stand]')) return;
      observer.disconnect();
      window.dispatchEvent(new KeyboardEvent('keydown', { key: 'PageDown' }));
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await app.tap('Stand');
  await topLine(app).toBeGreaterThan(0);
  const [top] = await shown(app);
  await page.keyboard.press('PageUp');
  await expect.poll(() => shown(app)).toEqual([...Array(top).keys()]);
});

test('a pedal pressed once too often goes back to the page that it left', async ({ app, page }) => {
  await openSet(app, `{title: Long}\n${lines(40)}`, SONGS[1]);
  let last;
  while (await app.text('Long').isVisible()) {
    last = await shown(app);
    await page.keyboard.press('PageDown');
    await page.waitForTimeout(200);
  }
  await page.keyboard.press('PageUp');
  await expect.poll(() => shown(app)).toEqual(last);
  await app.tap('Next song');
  await app.tap('Previous song');
  await topLine(app).toBe(0);
});

test('Next says to tune back up, and the buttons stay put through a set', async ({ app }) => {
  await openSet(app, '{title: Low}\n{capo: -1}\n[G]la', SONGS[0], SONGS[1]);
  const play = await app.button('Play').boundingBox();
  for (const next of ['One, tune back up', 'Two, capo 1']) {
    await app.tap(`Next: ${next}`);
    expect(await app.button('Play').boundingBox()).toEqual(play);
  }
  await expect(app.button('Next song')).toBeDisabled();
});

test('the header has the whole title and the only key', async ({ app, page }) => {
  const title = 'The Night They Drove the Old Harbour Lights Down to the Sea';
  await page.setViewportSize({ width: 320, height: 568 });
  await openStand(app, `{title: ${title}}\n{key: G}\n{capo: 2}\n[G]la [C]la [D]la [G]la`);
  await expect(page.getByText('In A ·')).toBeVisible();
  await expect(app.part('stand')).not.toContainText('Key');
  const heading = page.getByRole('heading', { name: title });
  expect(await heading.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
});

test('a swipe sideways stays on the stand', async ({ app, page }) => {
  await openStand(app, lines(40));
  await app.drag(app.part('stand').getByTestId('chart-chord').first(), 280);
  await page.waitForTimeout(1000);
  await expect(app.button('Scroll')).toBeVisible();
});

test('a pedal passes a song that cannot be read', async ({ app, page }) => {
  const fixture = Uint8Array.from(readFileSync('src/lib/storage/fixtures/format-4.db'));
  const database = new (await initSqlJs()).Database(fixture);
  const [{ values }] = database.exec('SELECT id FROM progressions WHERE deletedAt IS NULL');
  const [[good], [bad]] = values;
  const entries = [good, bad, good].map((songId) => ({ songId, shift: 0, capo: null }));
  database.run("UPDATE progressions SET body = '{' WHERE id = ?", [bad]);
  database.run("UPDATE sets SET name = 'Gig', entries = ?", [JSON.stringify(entries)]);
  await launchWith(app, database.export());
  await app.tab('Progressions');
  await app.option('Sets').tap();
  await app.starting('Gig').first().tap();
  await app.tap('Stand');
  await app.tap('Next song');
  for (const [key, place] of [
    ['PageDown', '3 of 3'],
    ['PageUp', '2 of 3'],
    ['PageUp', '1 of 3'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByText(place)).toBeVisible();
    await expect(app.text('This song could not be read')).toBeVisible({
      visible: place === '2 of 3',
    });
  }
});

test('a second shape of a chord is marked as on paper, and a parted word has a hyphen', async ({
  app,
}) => {
  await openStand(app, '{define: G* frets 3 5 5 4 3 3}\n[Cmaj7]ev[G*]ery [G]day\n| G | G* | G |');
  const chords = app.part('stand').getByTestId('chart-chord');
  await expect(chords).toHaveText(['Cmaj7', 'G[2]', 'G', 'G', 'G[2]', 'G']);
  await expect(app.part('stand')).toContainText('ev-');
  await chords.nth(1).tap();
  await expect(app.part('stand-box')).toHaveAccessibleName(/^G\[2\], 355433/);
});
