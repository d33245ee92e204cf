import { App, centreOf, expect, test } from './support/app';
import { FORMAT_1, launchWith } from './support/seed';

test('check 10: left-handed puts the nut on the right, and mirrors frets, dots and barres', async ({
  app,
  page,
}) => {
  await app.type('Bm');
  const parts = [
    app.part('nut'),
    app.part('barre').first(),
    app.part('dot-2'),
    app.board().getByTestId('fret-number').last(),
  ];
  const measure = () => Promise.all(parts.map(centreOf));
  const right = await measure();
  await app.inSettings(() => app.toggle('Left-handed').tap());
  const left = await measure();

  expect(left[0].x).toBeGreaterThan(300);
  left.forEach(({ x, y }, part) => {
    expect(x).toBeCloseTo(page.viewportSize().width - right[part].x, 0);
    expect(y).toBeCloseTo(right[part].y, 0);
  });
  expect(await app.frets()).toEqual([null, 2, 4, 4, 3, 2]);
  const scales = await app
    .board()
    .locator('text')
    .evaluateAll((labels) => labels.map((label) => label.getScreenCTM().a));
  expect(new Set(scales)).toEqual(new Set([1]));

  await app.tab('Identify');
  await page.touchscreen.tap(320, (await centreOf(app.board())).y);
  await expect.poll(() => app.frets()).toContain(1);
});

test('check 11: seven strings show the low B, and E5 may use it', async ({ app }) => {
  await app.inSettings(async () => {
    await app.option('7 strings').tap();
    await expect(app.option('7-string Standard')).toBeChecked();
  });
  expect(await app.dotLabels()).toEqual(['B', 'E', 'A', 'D', 'G', 'B', 'E']);
  await app.type('E5');
  await expect(app.board().getByTestId('string')).toHaveCount(7);
  for (let page = 1; page < 10 && (await app.frets())[0] === null; page++)
    await app.tap('Next voicing');
  expect([0, 5]).toContain((await app.frets())[0]);
});

test('settings and a custom tuning survive a relaunch', async ({ app }) => {
  await app.tap('Filter');
  await app.tap('Increase Neck length', 2);
  await app.slide('Lowest fret', 1);
  await app.closeSheet();
  await app.inSettings(async () => {
    await app.toggle('Left-handed').tap();
    await app.option('Fingers').tap();
    await app.tap('New tuning');
    await app.field('Tuning name').fill("Nick's 🎸");
    await app.tap('Decrease String 6 note', 4);
    await app.tap('Save tuning');
    await expect(app.field('Tuning name')).toHaveCount(0);
  });

  await app.relaunch();
  await expect(app.guitar()).toContainText("Nick's 🎸");
  expect((await app.dotLabels()).join(' ')).toBe('C A D G B E');
  await app.type('C');
  await expect(app.option('Fingers')).toBeChecked();
  expect((await centreOf(app.part('nut'))).x).toBeGreaterThan(300);
  await app.tap('Filter');
  await expect(app.page.getByRole('group', { name: 'Neck length' })).toHaveText('17');
  await expect(app.page.getByRole('slider', { name: 'Lowest fret' })).toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test('the tuning editor names the string at fault, and asks before discarding', async ({ app }) => {
  await app.tap('Settings');
  await app.tap('New tuning');
  await app.tap('Save tuning');
  await expect(app.page.getByRole('alert')).toHaveText('Give the tuning a name.');
  await app.field('Tuning name').fill('Wide');
  await app.tap('Increase String 1 octave');
  await app.tap('Save tuning');
  await expect(app.page.getByRole('alert')).toHaveText('String 1 (E5) must be from E1 to C5.');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.field('Tuning name')).toHaveCount(0);
  await expect(app.option('Wide')).toHaveCount(0);
  await expect(app.page.getByRole('button', { name: /^Delete/ })).toHaveCount(0);
});

test('Clear all data asks first, then clears progressions and settings for good', async ({
  app,
}) => {
  await app.createProgression('Song', ['C']);
  await app.inSettings(async () => {
    await app.option('DADGAD').tap();
    await app.tap('Clear all data');
    await app.tap('Cancel');
    await expect(app.option('DADGAD')).toBeChecked();
    await app.tap('Clear all data');
    await app.tap('Delete everything');
    await expect(app.option(/^Standard/)).toBeChecked();
  });
  await expect(app.text('No progressions yet')).toBeVisible();
  await app.relaunch();
  await expect(app.guitar()).toContainText('Standard');
  await app.tab('Progressions');
  await expect(app.text('No progressions yet')).toBeVisible();
});

test('a second tab, which cannot open the database, runs in memory under a banner', async ({
  app,
  context,
}) => {
  await app.createProgression('Kept', ['C']);
  const second = new App(await context.newPage());
  await second.launch();
  await expect(second.page.getByText('open in another tab')).toBeVisible();
  await second.createProgression('Not kept', ['G']);
  expect(await second.cards()).toEqual(['1. G, 320003']);
  await second.page.close();

  await app.relaunch();
  await app.tab('Progressions');
  await expect(app.row(/./)).toHaveText([/^Kept/]);
});

test('a format 1 database opens', async ({ app }) => {
  await launchWith(app, FORMAT_1);
  expect((await app.dotLabels()).join(' ')).toBe('C G C G C E');
  await app.openProgression('Evening song');
  expect((await app.cards())[1]).toBe('2. Am, 577555, pinned');
});

test('a double tap on Discard or Delete tuning presses nothing beneath', async ({ app }) => {
  const choices = () => app.page.locator('#root').ariaSnapshot();
  await app.tap('Settings');
  const before = await choices();
  await app.tap('New tuning');
  await app.field('Tuning name').fill('Mine');
  await app.tap('Back');
  await app.doubleTap(app.button('Discard'), 300);
  expect(await choices()).toBe(before);
  await app.tap('New tuning');
  await app.field('Tuning name').fill('Mine');
  await app.tap('Save tuning');
  await app.tap('Delete Mine');
  await app.doubleTap(app.button('Delete tuning'), 300);
  expect(await choices()).toBe(before);
});

test('Clear all data replaces a database that cannot be opened', async ({ app }) => {
  await launchWith(app, Buffer.from('not a database'.repeat(500)));
  await expect(app.page.getByText("couldn't be opened")).toBeVisible();
  await app.inSettings(async () => {
    await app.tap('Clear all data');
    await app.tap('Delete everything');
    await expect(app.text('All data cleared')).toBeVisible();
  });
  await app.createProgression('Kept', ['C']);
  await app.relaunch();
  await app.openProgression('Kept');
});

test('a tuning of your own outlives a built-in one of its name, and can be edited', async ({
  app,
}) => {
  await launchWith(app, FORMAT_1);
  await app.inSettings(async () => {
    await expect(app.option('Open C')).toHaveCount(2);
    await app.tap('Edit Open C');
    await app.tap('Decrease String 1 note');
    await app.tap('Save tuning');
    await app.tap('Edit Open C');
    await app.field('Tuning name').fill('Open Cm');
    await app.tap('Save tuning');
    await expect(app.field('Tuning name')).toHaveCount(0);
  });
  await app.relaunch();
  await expect(app.guitar()).toContainText('Open Cm');
  expect((await app.dotLabels()).at(-1)).toBe('Eb');
});
