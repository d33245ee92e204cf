import { expect, test } from './support/app';

async function saveSongs(app, ...names) {
  for (const name of names) {
    await app.createProgression(name, ['C', 'G']);
    await app.tap('Back');
    await expect(app.field('Progression name')).toHaveCount(0);
  }
}

async function relaunchToList(app) {
  await app.relaunch();
  await app.tab('Progressions');
}

test('check 1: a fresh install has no progressions', async ({ app }) => {
  await app.tab('Progressions');
  await expect(app.text('No progressions yet')).toBeVisible();
  await expect(app.button('Create')).toBeVisible();
});

test('check 12: a progression survives a relaunch, and a swipe deletes it for good', async ({
  app,
}) => {
  await saveSongs(app, `Rock 'n' "roll"; -- 🎸`);
  await relaunchToList(app);
  await expect(app.row(`Rock 'n' "roll"; -- 🎸`)).toContainText('C G');
  await app.drag(app.row('Rock'), -180);
  await expect(app.text('Undo')).toBeVisible();
  await expect(app.text('No progressions yet')).toBeVisible();
  await expect(app.text('Undo')).toBeHidden();
  await relaunchToList(app);
  await expect(app.text('No progressions yet')).toBeVisible();
});

test('closing the app inside the Undo window keeps the delete', async ({ app }) => {
  await saveSongs(app, 'One', 'Two');
  await app.drag(app.row('One'), -180);
  await expect(app.text('Undo')).toBeVisible();
  await relaunchToList(app);
  await expect(app.row(/./)).toHaveText([/^Two/]);
});

test('after two quick deletes, one Undo brings back just its own', async ({ app }) => {
  await saveSongs(app, 'One', 'Two');
  await app.drag(app.row('One'), -180);
  await app.drag(app.row('Two'), -180);
  await app.tap('Undo deleting One');
  await expect(app.row(/./)).toHaveText([/^One/]);
  await expect(app.text('Undo')).toBeHidden();
  await relaunchToList(app);
  await expect(app.row(/./)).toHaveText([/^One/]);
  await app.openProgression('One');
  expect(await app.cards()).toHaveLength(2);
});

test('a short swipe neither deletes nor opens a row', async ({ app }) => {
  await saveSongs(app, 'One');
  await app.drag(app.row('One'), -40);
  await app.page.waitForTimeout(500);
  await expect(app.row('One')).toBeVisible();
  await expect(app.field('Progression name')).toHaveCount(0);
  // The same gesture, made longer, is enough: so the short one did reach the row.
  await app.drag(app.row('One'), -180);
  await expect(app.text('Undo')).toBeVisible();
});

test('Create then Back leaves nothing', async ({ app }) => {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.tap('Back');
  await expect(app.text('No progressions yet')).toBeVisible();
});

for (const gapMs of [150, 330]) {
  test(`a second tap on Add to progression after ${gapMs} ms does nothing`, async ({ app }) => {
    await saveSongs(app, 'One', 'Two', 'Three');
    await app.tab('Chords');
    await app.type('D');
    await app.doubleTap(app.button('Add to progression'), gapMs);
    await expect(app.page.getByRole('dialog').getByText('C G', { exact: true })).toHaveCount(3);
  });
}

test('Add to progression stores only what is on screen, or says so first', async ({ app }) => {
  await saveSongs(app, 'Song');
  await app.tab('Chords');
  for (const name of ['Amx', 'C13b9#9#11b5#5']) {
    await app.type('Am');
    await app.type(name);
    await expect(app.button('Add to progression')).toBeDisabled();
  }
  await app.type('Am');
  await app.tap('Filter');
  await app.slide('Lowest fret', 5);
  await app.closeSheet();
  await app.tap('Add to progression');
  await app.row('Song').tap();
  await app.inSettings(() => app.option(/^Drop D/).tap());
  await app.tap('Add to progression');
  await expect(app.row('Song')).toContainText('gets Am, x02210');
  await app.row('Song').tap();
  await app.openProgression('Song');
  expect((await app.cards()).slice(2)).toEqual(['3. Am, 577555, pinned', '4. Am, x02210']);
});

test('Add to progression stores the voicing on screen, pinned only if paged to', async ({
  app,
}) => {
  await app.type('C');
  await app.tap('Add to progression');
  await app.tap('New progression');
  await app.field("New progression's name").fill('Idea');
  await app.tap('Create and add');
  await expect(app.text('Added C to Idea')).toBeVisible();

  await app.relaunch();
  await app.type('G');
  await app.tap('Next voicing');
  const shape = (await app.frets()).map((fret) => fret ?? 'x').join('');
  await app.tap('Add to progression');
  await app.row('Idea').tap();
  await app.openProgression('Idea');
  expect(await app.cards()).toEqual(['1. C, x32010', `2. G, ${shape}, pinned`]);
});

test('a progression outlives its tuning, and can be re-voiced for the current one', async ({
  app,
}) => {
  await app.inSettings(async () => {
    await app.tap('New tuning');
    await app.field('Tuning name').fill('Low');
    await app.tap('Decrease String 6 note', 2);
    await app.tap('Save tuning');
    await expect(app.field('Tuning name')).toHaveCount(0);
  });
  await app.createProgression('Song', ['D']);
  await app.setPin('Everywhere');
  await expect(app.button('Re-voice for current tuning')).toHaveCount(0);
  await app.inSettings(async () => {
    await app.tap('Delete Low');
    await app.tap('Delete tuning');
    await expect(app.option(/^Standard/)).toBeChecked();
  });

  await app.relaunch();
  await app.openProgression('Song');
  expect(await app.cards()).toEqual(['1. D, 000232, pinned']);
  expect((await app.dotLabels())[0]).toBe('D');
  await app.tap('Re-voice for current tuning');
  await expect(app.page.getByText('This takes 1 pin')).toBeVisible();
  await app.tap('Re-voice');
  await expect.poll(app.cards).toEqual(['1. D, xx0232']);
  await expect(app.button('Re-voice for current tuning')).toHaveCount(0);
});

test('the list shows first chords, tuning and capo, and can search and duplicate', async ({
  app,
}) => {
  await saveSongs(app, 'One');
  await app.pasteSong('Title: Café\nCapo 2\nEm C Em D');
  await app.tap('Back');
  await expect(app.row('Café')).toContainText(/Em\s+C\s+D.*Key \S+ · capo 2/);
  await app.tap('Duplicate Café');
  await app.field('Search').fill('cafe');
  await expect(app.row(/./)).toHaveText([/^Café copy/, /^Café/]);
  await app.field('Search').fill('zz');
  await expect(app.text('No match')).toBeVisible();
  await app.relaunch();
  await app.openProgression('Café copy', 'Chart');
  expect(await app.chart()).toEqual(['Em', 'C', 'Em', 'D']);
});

test('the empty list offers an example, with words', async ({ app }) => {
  await app.tab('Progressions');
  await app.tap('Try an example song');
  await expect(app.button('Show bars')).toBeVisible();
  expect((await app.chart()).length).toBeGreaterThan(7);
});

test('the example stays in reach beside other songs, and is added only once', async ({ app }) => {
  await app.createProgression('Mine', ['C', 'G']);
  for (let time = 0; time < 2; time++) {
    await app.tap('Back');
    await app.tap('Try an example song');
    await expect(app.button('Show bars')).toBeVisible();
  }
  await app.tap('Back');
  await expect(app.page.getByText('Lantern on the Water')).toHaveCount(1);
});

test('rows of songs in one key stay apart through a search, a sort and a delete', async ({
  app,
}) => {
  await saveSongs(app, 'One', 'Two', 'Three', 'Four');
  await app.field('Search').fill('Two');
  await expect(app.row(/./)).toHaveText([/^Two/]);
  await app.tap('Clear search');
  await app.toggle('Sort A–Z').tap();
  await expect(app.row(/./)).toHaveText([/^Four/, /^One/, /^Three/, /^Two/]);
  await app.drag(app.row('One'), -180);
  await expect(app.row(/./)).toHaveText([/^Four/, /^Three/, /^Two/]);
  await expect(app.row('Three')).toBeInViewport({ ratio: 1 });
});
