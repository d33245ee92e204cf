import { expect, test } from './support/app';
import { fixedControls } from './support/inspect';

async function setFingers(app, fingers) {
  for (const [string, finger] of Object.entries(fingers))
    await app.page
      .getByRole('radiogroup', { name: `Finger on string ${string}` })
      .getByRole('radio', { name: finger })
      .tap();
  await app.closeSheet();
}

async function shownFingers(app, card) {
  await app.part('card').nth(card).tap();
  return (await app.dotLabels()).join('');
}

test('starred shapes and fingers lead a new song, and unstarring leaves it alone', async ({
  app,
}) => {
  await app.inSettings(() => app.option('Fingers').tap());
  await app.type('320033');
  await app.tap('Star this shape');
  await app.type('A');
  await app.drag(app.button('String 3, fret 2'), 0, 700);
  await setFingers(app, { 4: '2', 3: '1', 2: '3' });

  await app.relaunch();
  await app.pasteSong('Title: New\nG D\nA Em');
  await app.option('Voicing').tap();
  const cards = ['1. G, 320033', '2. D, xx0232', '3. A, x02220', '4. Em, 022000'];
  expect([await app.cards(), await shownFingers(app, 2)]).toEqual([cards, '02130']);

  await app.inSettings(async () => {
    await app.tap('My shapes');
    await app.tap('Print or share');
    await expect((await app.printed('A4')).paper.locator('figcaption')).toHaveText(['A', 'G']);
    for (const name of ['G', 'A']) await app.tap(`Unstar ${name}`);
    await expect(app.text('No shapes yet')).toBeVisible();
    await app.tap('Back');
    await expect(app.text('No shapes yet')).toHaveCount(0);
  });
  await app.relaunch();
  await app.type('G');
  expect(await app.frets()).toEqual([3, 2, 0, 0, 0, 3]);
  await app.openProgression('New');
  expect([await app.cards(), await shownFingers(app, 2)]).toEqual([cards, '02130']);
});

test('unstarring and Undo leaves the same star leading', async ({ app }) => {
  for (const shape of ['320033', '355433']) {
    await app.type(shape);
    await app.tap('Star this shape');
  }
  await app.inSettings(async () => {
    await app.tap('My shapes');
    await app.button('Unstar G').first().tap();
    await expect(app.part('my-shape')).toHaveAccessibleName('Play G, 355433');
    await app.tap('Undo unstarring G');
    await expect(app.part('my-shape')).toHaveCount(2);
    await app.tap('Back');
    await expect(app.part('my-shape')).toHaveCount(0);
  });
  await app.relaunch();
  await app.type('G');
  expect(await app.frets()).toEqual([3, 5, 5, 4, 3, 3]);
});

test('with the thumb, G to D/F# holds finger 3', async ({ app }) => {
  await app.inSettings(() => app.toggle('Thumb').tap());
  await app.pasteSong('{define: G frets 320033}\n[G]la [D/F#]la');
  await app.option('Transition').tap();
  await expect(app.page.getByText(/^Hold finger 3.*Place the thumb$/)).toBeVisible();
  await expect(app.part('placed-5')).toContainText('T');
});

test('a choice is for one step or the song, can be starred, and one tap takes it back', async ({
  app,
}) => {
  await app.createProgression('Song', ['G', 'C', 'G']);
  await app.tap('Next voicing');
  await app.tap('Only here');
  expect(await app.cards()).toEqual(['1. G, 320003', '2. C, x32010', '3. G, 320033, pinned']);
  await app.setPin('No pin');
  expect((await app.cards())[2]).toBe('3. G, 320003');
  await app.tap('Next voicing');
  await app.tap('Everywhere in this song');
  await app.tap('In all my songs');
  expect(await app.cards()).toEqual([
    '1. G, 320033, pinned',
    '2. C, x32010',
    '3. G, 320033, pinned',
  ]);
  await app.tab('Chords');
  await app.type('G');
  expect(await app.frets()).toEqual([3, 2, 0, 0, 3, 3]);
});

test('Simplify changes nothing until it is accepted, and can be undone', async ({ app }) => {
  await app.pasteSong('F D/F#\nC F');
  await app.inMenu('Simplify');
  await app.page.getByRole('checkbox', { name: /^D\/F# to D/ }).tap();
  expect(await app.chart()).toEqual(['F', 'D/F#', 'C', 'F']);
  await app.tap('Change 1 chord throughout');
  expect(await app.chart()).toEqual(['Fmaj7', 'D/F#', 'C', 'Fmaj7']);
  await app.tap('Undo');
  expect((await app.chart())[0]).toBe('F');
});

test('fingers are kept unless the player says not, and Identify shows them', async ({ app }) => {
  await app.inSettings(() => app.option('Fingers').tap());
  await app.type('A');
  await app.drag(app.button('String 3, fret 2'), 0, 700);
  await setFingers(app, { 4: '2', 3: '1', 2: '3' });
  await expect(app.button('Unstar this shape')).toBeVisible();
  await app.drag(app.button('String 3, fret 2'), 0, 700);
  await app.toggle('Keep in My shapes').tap();
  await setFingers(app, { 2: '4' });
  expect((await app.dotLabels()).join('')).toBe('02140');
  await app.tab('Identify');
  await app.tapShape('x-0-2-2-2-0');
  expect((await app.dotLabels()).join('')).toBe('02130');
});

test('unstarring leaves the shape on the board, and can be undone', async ({ app }) => {
  await app.type('355433');
  await app.tap('Star this shape');
  await app.type('G');
  await app.doubleTap(app.button('Unstar this shape'));
  expect(await app.frets()).toEqual([3, 5, 5, 4, 3, 3]);
  await app.tap('Undo unstarring G');
  for (const name of ['C', 'G']) await app.type(name);
  expect(await app.frets()).toEqual([3, 5, 5, 4, 3, 3]);
});

test('the star gives way to Undo, and comes back for the next shape', async ({ app, page }) => {
  await app.type('G');
  await app.tap('Star this shape');
  await app.tap('Unstar this shape');
  await expect(app.button('Undo unstarring G')).toBeVisible();
  expect(await fixedControls(page)).toHaveLength(16);
  await app.tap('Next voicing');
  await expect(app.button('Star this shape')).toBeVisible({ timeout: 2000 });
  expect(await fixedControls(page)).toHaveLength(16);
});

test("a later star does not reach a saved song through its key's dialog", async ({ app }) => {
  await app.pasteSong('Title: Flats\nBb F Gm Eb');
  await app.starting('Key, capo').tap();
  await app.starting('Capo 3').tap();
  await app.tab('Chords');
  await app.type('355433');
  await app.tap('Star this shape');
  await app.tab('Progressions');
  await app.starting('Key, capo').tap();
  await app.tap('Decrease Beats a bar');
  await app.closeSheet();
  await app.option('Voicing').tap();
  await expect.poll(async () => (await app.cards())[0]).toBe('1. G, 320003');
});
