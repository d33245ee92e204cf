import { expect, test } from './support/app';
import { sheetOf } from './support/sheets';

const HOLD_MS = 500;
const SONGS = ['One', 'Two', 'Three', 'Four'].map(
  (name, at) => `{title: ${name}}\n{capo: ${at}}\n{tempo: 200}\n[G]Song [C]${name}`,
);

const columns = (app) => app.part('stand').getByTestId('chart');
const offsets = (app) => columns(app).evaluateAll((all) => all.map(({ scrollTop }) => scrollTop));

async function openStand(app, sheet) {
  await app.pasteSong(sheet);
  await app.tap('Stand');
  await expect(app.button('Scroll')).toBeVisible();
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
  await openStand(app, sheetOf(150));
  await app.part('stand').getByTestId('chart-chord').first().tap();
  await expect(app.part('stand-box')).toHaveAccessibleName(/^G, 320003/);
  await app.part('stand-box').tap();
  await page.touchscreen.tap(370, 600);
  await expect.poll(async () => (await offsets(app))[0]).toBeGreaterThan(550);
  await page.waitForTimeout(600);
  await page.touchscreen.tap(370, 100);
  await expect.poll(() => offsets(app)).toEqual([0]);
  for (let touch = 0; touch < 30; touch++)
    await page.touchscreen.tap(20 + ((touch * 97) % 350), 70 + ((touch * 211) % 680));
  await app.drag(app.part('stand'), -200, HOLD_MS);
  await app.tap('Back');
  await app.tap('Undo');
  await expect(app.text('No chords yet')).toBeVisible();
});

test('it scrolls by itself, at a speed that is saved with the song', async ({ app, page }) => {
  await openStand(app, `Title: Long\n${sheetOf(150)}`);
  await app.tap('View and speed');
  await app.tap('Increase Scroll speed', 5);
  await app.closeSheet();
  await app.tap('Scroll');
  await expect.poll(async () => (await offsets(app))[0]).toBeGreaterThan(40);
  await app.tap('Pause');
  const paused = await offsets(app);
  await page.waitForTimeout(500);
  expect(await offsets(app)).toEqual(paused);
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
  await openStand(app, sheetOf(300));
  const { height } = await app.part('stand').boundingBox();
  expect(await offsets(app)).toEqual([0, height]);
  await page.touchscreen.tap(570, 600);
  await expect.poll(async () => (await offsets(app))[0]).toBeGreaterThan(1.8 * height);
  await expect
    .poll(async () => (await offsets(app)).reduce((first, second) => second - first))
    .toBe(height);
});
