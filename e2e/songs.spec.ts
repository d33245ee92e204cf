import { expect, test } from './support/app';
import { heardNotes, listen, startedCount } from './support/audio';

const SHEET = `Title: Long road\r
Capo 3\r
Tempo: 200\r
\r
[Verse]\r
C          G\r
A long road, a slow day\r
Am   Fxyz    Em\r
Am I on it\r
\r
[Chorus]\r
| F G | C |\r
`;

const setup = (app) => app.page.getByRole('button', { name: /^Key, capo/ });
const pitchesHeard = async (page) => (await heardNotes(page)).map(({ pitch }) => Math.round(pitch));

test('a pasted sheet is a playing chart in five taps, at its true pitch, and is kept', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((sheet) => navigator.clipboard.writeText(sheet), SHEET);
  await listen(page);
  await app.tab('Progressions');

  await app.tap('Create');
  await app.field('Chords to add').tap();
  // On a phone this is a tap on Paste.
  await page.keyboard.press('Control+V');
  await expect(app.text('7 chords · 2 sections · Standard · capo 3 · 200 BPM · 4/4')).toBeVisible();
  await expect(app.part('unread')).toContainText('Long road');
  await expect(app.part('unread')).toContainText("Line 8: Fxyz · Unknown quality 'xyz'");
  await app.tap('Add 7 chords');
  await app.tap('Play');

  await expect(app.button('G, 2 beats, playing')).toBeVisible();
  await expect(app.button('Play')).toBeVisible();
  const notes = await heardNotes(page);
  expect(notes.slice(0, 5).map(({ pitch }) => Math.round(pitch))).toEqual([51, 55, 58, 63, 67]);
  const strums = notes.filter((note, at) => at === 0 || note.onsetMs - notes[at - 1].onsetMs > 100);
  expect(strums.map(({ onsetMs }) => Math.round(onsetMs / 50) * 50)).toEqual([
    0, 1200, 2400, 3600, 4800, 5400, 6000,
  ]);

  await app.relaunch();
  await app.openProgression('Long road', null);
  expect(await app.chart()).toEqual(['C', 'G', 'Am', 'Em', 'F', 'G', 'C']);
  await expect(app.part('chart-box')).toHaveCount(5);
  await expect(page.getByRole('heading')).toHaveText(['Verse', 'Chorus']);
  await expect(setup(app)).toHaveText('Eb · capo 3');
  await expect(app.part('chart-row').first()).toHaveText(
    /^VerseC\s+A\slong\sroadG\s+,\sa\sslow\sday$/,
  );
  await expect(app.text('200 BPM')).toBeVisible();
});

test('one wrong chord is corrected in four taps and its name', async ({ app, page }) => {
  await app.pasteSong(SHEET);
  await app.tap('F, 2 beats');
  await app.typeInstead('F');
  await page.keyboard.type('Dm7');
  await app.tap('Replace');
  await app.relaunch();
  await app.openProgression('Long road', null);
  expect(await app.chart()).toEqual(['C', 'G', 'Am', 'Em', 'Dm7', 'G', 'C']);
  await expect(app.button('Dm7, 2 beats')).toBeVisible();
});

test('the key row and the chips type at the caret', async ({ app, page }) => {
  await app.createProgression('Song', ['Am']);
  await app.tap('Add chords');
  await app.field('Chords to add').tap();
  await page.keyboard.type('F');
  for (const key of ['sharp', '7']) await app.tap(`Type ${key}`);
  await page.keyboard.press('ArrowLeft');
  await app.tap('Type minor');
  await page.keyboard.press('End');
  await app.starting('Type Am,').tap();
  await app.tap('Type bar line');
  await page.keyboard.type('G');
  await expect(app.field('Chords to add')).toHaveValue('F#m7 Am | G');
  await page.keyboard.press('Enter');
  await app.tap('Stop typing');
  await app.option('Chart').tap();
  expect(await app.chart()).toEqual(['Am', 'F#m7', 'Am', 'G']);
});

test('steps are edited one by one or as text, and Undo and Redo retrace it all', async ({
  app,
  page,
}) => {
  await app.pasteSong('C G\nAm F');
  await app.tap('Am, 4 beats');
  await app.starting('More for').tap();
  await app.option('Everywhere').tap();
  await app.field('Section name').fill('Bridge');
  await app.tap('Decrease Beats', 2);
  await app.tap('Duplicate');
  await app.forStep('Insert before');
  await expect(app.field('Chords to add')).toBeFocused();
  await app.addChords(['E7']);
  await app.inMenu('Edit as text');
  const text = await app.field('Chart as text').inputValue();
  expect(text).toContain('| C | G |\n\n[Bridge]\n| E7 Am Am / | F |');
  await app.field('Chart as text').fill(text.replace('| C | G |', '| D |'));
  await app.tap('Apply');
  expect(await app.chart()).toEqual(['D', 'E7', 'Am', 'Am', 'F']);

  await app.tap('Undo', 6);
  expect(await app.chart()).toEqual(['C', 'G', 'Am', 'F']);
  await expect(page.getByRole('heading')).toHaveCount(0);
  await app.tap('Song menu');
  await app.tap('Redo', 6);
  await expect(app.button('Redo')).toBeDisabled();
  await app.closeSheet();
  await app.option('Voicing').tap();
  expect((await app.cards()).slice(2, 4)).toEqual([
    '3. Am, x02210, pinned',
    '4. Am, x02210, pinned',
  ]);
});

test('a capo offer marks the shapes that it leaves out, and keeps its count whole', async ({
  app,
}) => {
  await app.pasteSong('Bb F Gm\nEb Cm Dm');
  await setup(app).tap();
  await expect(app.starting('Capo 3')).toHaveText(/^Capo 3: G D Em C Am… · 1\u00a0barre$/);
});

test('Eb Bb Cm Ab offers capo 3 in one tap, and can be transposed', async ({ app }) => {
  await app.pasteSong('Eb Bb\nCm Ab');
  await setup(app).tap();
  await app.tap('Capo 3: C G Am F · 1 barre');
  expect(await app.chart()).toEqual(['C', 'G', 'Am', 'F']);
  await setup(app).tap();
  await app.option(/^Key of F$/).tap();
  await app.toggle('Keep the sound').tap();
  await app.tap('Decrease Capo', 4);
  await app.tap('Decrease Beats a bar');
  await app.closeSheet();
  expect(await app.chart()).toEqual(['D', 'A', 'Bm', 'G']);
  await expect(app.button('G, 3 beats')).toBeVisible();
  await expect(setup(app)).toHaveText('Db · down ½');
  await expect(setup(app)).toHaveAccessibleName(/Sounds in Db · half step down/);
});

test('stepping through other Beats a bar and back leaves an uneven bar as it was', async ({
  app,
}) => {
  await app.pasteSong('| C G |\n| Am / / F |');
  for (const way of ['Decrease', 'Increase']) {
    await setup(app).tap();
    await app.tap(`${way} Beats a bar`, 2);
    await app.closeSheet();
  }
  await app.inMenu('Edit as text');
  await expect(app.field('Chart as text')).toHaveValue(/\| C G \|\n\| Am \/ \/ F \|/);
});

test('a song in Gb has that key chosen among the twelve', async ({ app }) => {
  await app.pasteSong('Gb Ebm\nCb Db');
  await setup(app).tap();
  await expect(app.option(/^Key of Gb$/)).toBeChecked();
  await app.option(/^Key of G$/).tap();
  await app.option(/^Key of F#$/).tap();
  await expect(app.option(/^Key of Gb$/)).toBeChecked();
});

test('a 32-bar tune fits a screen, and a long one draws only what is near and is followed', async ({
  app,
}) => {
  await app.pasteSong(`{tempo: 200}\n${'| Gm7b5 C7b9 | Fm7 | Bb7 Ab7 | Ebmaj7 |\n'.repeat(8)}`);
  await expect(app.part('chart-row')).toHaveCount(8);
  await expect(app.part('chart-row').last()).toBeInViewport({ ratio: 0.99 });
  const isCut = (cells) => cells.some((name) => name.scrollWidth > name.clientWidth);
  expect(await app.part('chart-chord').evaluateAll(isCut)).toBe(false);

  await app.inMenu('Edit as text');
  await app
    .field('Chart as text')
    .fill(
      `{tempo: 200}\n{time: 2/4}\n${'[A1 part]\n| C:0.5 |\n'.repeat(12)}| E7 |\n${'G '.repeat(987)}`,
    );
  await app.tap('Apply');
  await app.tap('Apply 1000 chords');
  expect(await app.part('chart-row').count()).toBeLessThan(30);
  await app.tap('Play');
  await expect(app.page.getByRole('button', { name: /^E7.*playing/ }).first()).toBeInViewport();
});

test('with a capo on Chords and Identify, a name is what sounds', async ({ app, page }) => {
  await listen(page);
  await app.guitar().tap();
  await app.tap('Increase Capo', 2);
  await app.closeSheet();
  await app.type('D');
  await expect(app.text('D · x32010 · C shape, capo 2 · root position')).toBeVisible();
  await expect(app.part('capo')).toBeVisible();
  await app.tap('Play Strum');
  await expect.poll(() => startedCount(page)).toBe(5);
  expect(await pitchesHeard(page)).toEqual([50, 54, 57, 62, 66]);
  await app.tap('Add to progression');
  await app.tap('New progression');
  await app.tap('Create and add');

  await app.tab('Identify');
  await app.tapShape('x-0-2-2-1-0');
  await expect(app.part('match').first()).toHaveText('Bm');
  await app.guitar().tap();
  await app.option('Eb Standard').tap();
  await app.closeSheet();
  await expect(app.part('match').first()).toHaveText('Bbm');

  await app.relaunch();
  await expect(app.guitar()).toHaveAccessibleName(/Eb Standard, no capo/);
  await app.openProgression('Untitled');
  expect(await app.cards()).toEqual(['1. C, x32010']);
  await app.option('Chart').tap();
  await expect(setup(app)).toHaveText('D · capo 2 · Standard');
});

test("the chart's boxes mirror for the left hand", async ({ app }) => {
  const dots = async () =>
    [
      ...(await app.part('chart-box').first().locator('path').nth(2).getAttribute('d')).matchAll(
        /M(\d+) /g,
      ),
    ].map(([, x]) => Number(x));
  await app.pasteSong('C\nG');
  expect(await dots()).toEqual([10, 20, 40]);
  await app.inSettings(() => app.toggle('Left-handed').tap());
  expect(await dots()).toEqual([40, 30, 10]);
});

test('Edit as text shows a line that it cannot read before it is lost', async ({ app }) => {
  await app.pasteSong('| C | G |\n| Am | F | Am |');
  await app.editAsText((text) => `${text}\n| Am | Fmja7 | Am |`);
  await expect(app.part('unread')).toContainText('Fmja7');
  await expect(app.button('Undo')).toHaveCount(0);
  await app.tap('Edit text');
  await expect(app.field('Chart as text')).toHaveValue(/Fmja7/);
});

test('Edit as text brackets an offer among words, and asks about a line that may be sung', async ({
  app,
}) => {
  await app.pasteSong('[Chorus]\n[C]comes in [D]grey\n[Verse]\n| G |\n[Chorus]');
  await app.inMenu('Edit as text');
  const field = app.field('Chart as text');
  await field.fill(`${await field.inputValue()}A B C, easy as that\nStay on`);
  await field.press('ArrowLeft');
  await field.press('ArrowLeft');
  await app.starting('Type Am,').tap();
  await expect(field).toHaveValue(/Stay \[Am\]on$/);
  await app.tap('Apply');
  await app.starting('Read as words').tap();
  await app.starting('Apply').tap();
  expect(await app.chart()).toEqual(['C', 'D', 'G', 'C', 'D', 'Am']);
});

test('a capo that would drop pins says so first, and there and back leaves the song whole', async ({
  app,
}) => {
  await app.pasteSong('{define: G frets 320033}\n[G]la [C]la');
  const boxes = () => app.part('chart-box').evaluateAll((all) => all.map((box) => box.ariaLabel));
  await setup(app).tap();
  await app.tap('Increase Capo');
  await expect(app.page.getByText('This takes 1 pin')).toBeVisible();
  expect(await app.chart()).toEqual(['G', 'C']);
  await app.tap('Change it');
  await expect.poll(app.chart).toEqual(['F#', 'B']);
  await app.tap('Decrease Capo');
  await app.closeSheet();
  await expect.poll(boxes).toEqual(['G, 320033', 'C, x32010']);
});

test('a Czech sheet is named as such, and its notation can be changed', async ({ app }) => {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Chords to add').fill('Dmi   B\nla la la la\nF   C\nla la la');
  await expect(app.page.getByText('Is its B a B')).toBeVisible();
  await expect(app.option('German')).toBeChecked();
  await app.option('Letters').tap();
  await app.tap('Add 4 chords');
  expect((await app.chart())[1]).toBe('B');
});

test('a line continues the song, and a capo or a heading alone is taken', async ({ app }) => {
  await app.tab('Progressions');
  await app.tap('Create');
  for (const line of ['Capo 2', '[Verse]', '| C7 |', '| % | F7 |']) await app.addChords([line]);
  await app.tap('Stop typing');
  expect(await app.chart()).toEqual(['C7', 'C7', 'F7']);
  await expect(app.text('Verse')).toBeVisible();
  await expect(setup(app)).toContainText('capo 2');
});
