import { expect, test } from './support/app';
import { listen, startedCount } from './support/audio';
import { accessibilityFaults, layoutFaults } from './support/inspect';

const WORDS = `Amazing grace, how sweet the sound
That saved a wretch like me
I once was lost, but now am found
Was blind, but now I see`;

const dialogOf = ({ page }) => page.getByRole('dialog');
const syllable = (app, name) => app.page.getByRole('radio', { name, exact: true }).first();
const offer = (app) =>
  dialogOf(app)
    .getByRole('button', { name: /^Add .+, / })
    .first();

/** Taps the middle of some letters in the chart, which are no element of their own. */
async function tapWord(app, letters) {
  const piece = app.part('chart').getByText(letters).first();
  await piece.tap({ trial: true });
  const { x, y, width, height } = await piece.evaluate(({ lastChild }, wanted) => {
    const [range, at] = [new Range(), lastChild.data.indexOf(wanted)];
    range.setStart(lastChild, at);
    range.setEnd(lastChild, at + wanted.length);
    return range.getBoundingClientRect().toJSON();
  }, letters);
  await app.page.touchscreen.tap(x + width / 2, y + height / 2);
}

async function write(app, words) {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Chords to add').fill(words);
  await app.page.getByRole('button', { name: /^Add( \d+ chords?)?$/ }).tap();
}

async function typeChord(app, name) {
  await app.tap('Other chord');
  await app.field('Chord for this syllable').fill(name);
  await app.field('Chord for this syllable').press('Enter');
}

test('four lines of words get their chords in two taps each, heard as they come', async ({
  app,
  page,
}) => {
  await listen(page);
  await write(app, WORDS);
  await expect(app.text('Tap a word to put a chord on it.')).toBeVisible();
  await tapWord(app, 'zing');
  await expect(syllable(app, 'zing')).toBeChecked();
  for (const name of ['ma', 'sweet', 'saved', 'me', 'once', 'found', 'blind,', 'see']) {
    const sounds = await startedCount(page);
    await syllable(app, name).tap();
    await offer(app).tap();
    await expect.poll(() => startedCount(page)).toBeGreaterThan(sounds);
  }
  for (const target of await dialogOf(app).getByRole('radio').all()) {
    const { width, height } = await target.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
  expect([...(await accessibilityFaults(page)), ...(await layoutFaults(page))]).toEqual([]);
  await dialogOf(app).getByRole('button', { name: 'Undo' }).tap();
  await expect(syllable(app, 'see')).toBeChecked();
  await app.closeSheet();
  expect(await app.chart()).toHaveLength(7);
  await expect(app.text('Tap a word to put a chord on it.')).toHaveCount(0);
  expect([...(await accessibilityFaults(page)), ...(await layoutFaults(page))]).toEqual([]);
});

test('any chord is typed, and moves to another line', async ({ app, page }) => {
  await write(app, WORDS);
  await app.starting('Place chords on That saved').press('Enter');
  await typeChord(app, 'Xyz');
  await expect(dialogOf(app).getByRole('alert')).toBeVisible();
  await app.field('Chord for this syllable').fill('F#m7b5');
  await dialogOf(app).getByRole('button', { name: 'Add' }).tap();
  await app.tap('Move F#m7b5');
  await syllable(app, 'lost,').tap();
  await expect(syllable(app, 'F#m7b5, lost,')).toBeChecked();
  // Turning the phone keeps the dialog and its syllable.
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(syllable(app, 'F#m7b5, lost,')).toBeInViewport();
  await app.closeSheet();
  await app.part('chart-chord').tap();
  await expect(app.starting('F#m7b5, lost.*selected')).toBeVisible();
  await expect(dialogOf(app)).toHaveCount(0);
});

test('a wrapped word of a repeated section, and words from right to left', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const long = '[G]Down by the water and over the hill and [C]under the moon';
  await write(app, `[Chorus]\n${long}\n[Verse]\nשלום עולם יפה\n[Chorus]`);
  await tapWord(app, 'moon');
  await expect(syllable(app, 'moon')).toBeChecked();
  await expect(dialogOf(app).getByText(/changes every time through/)).toBeVisible();
  await typeChord(app, 'D');
  await app.tap('Later lines');
  const [first, second] = [syllable(app, 'שלום'), syllable(app, 'עולם')];
  expect((await first.boundingBox()).x).toBeGreaterThan((await second.boundingBox()).x);
  await second.tap();
  await typeChord(app, 'Em');
  await app.closeSheet();
  expect(await app.chart()).toEqual(['G', 'C', 'D', 'Em', 'G', 'C', 'D']);
});

test('lines typed one by one on a tablet keep the dialog through their first chord', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.tab('Progressions');
  await app.tap('Create');
  for (const line of WORDS.split('\n')) await app.addChords([line]);
  await app.tap('Stop typing');
  await expect(app.field('Progression name')).not.toHaveValue(/Amazing/);
  await tapWord(app, 'wretch');
  await expect(dialogOf(app).getByRole('radiogroup')).toHaveCount(4);
  await app.doubleTap(offer(app));
  await expect(app.option(/, wretch$/)).toBeChecked();
  await app.closeSheet();
  expect(await app.chart()).toHaveLength(1);
});

test('More moves a chord to another syllable, and Undo takes it back', async ({ app }) => {
  await write(app, '[G]Down by the [C]water\n[D]Under the moon');
  await app.part('chart-chord').nth(1).tap();
  await app.starting('More for').tap();
  await dialogOf(app).getByRole('button', { name: 'Move', exact: true }).tap();
  await syllable(app, 'moon').tap();
  await expect(dialogOf(app)).toHaveCount(0);
  expect(await app.chart()).toEqual(['G', 'D', 'C']);
  await app.tap('Undo');
  await expect.poll(app.chart).toEqual(['G', 'C', 'D']);
});
