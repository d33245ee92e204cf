import { expect, test } from './support/app';

const says = (app, words) => expect(app.page.getByText(words).first()).toBeVisible();
const openSetup = (app) => app.page.getByRole('button', { name: /^Key, capo/ }).tap();
const boxes = (app) => app.part('chart-box').evaluateAll((all) => all.map((box) => box.ariaLabel));
const TWO_TOPS = '{x_top: - - G4 B4}\n| Dm7 | G7 | Cmaj7 | Cmaj7 |';

test('Type follows All, and first says which top notes go', async ({ app }) => {
  await app.pasteSong(TWO_TOPS);
  await app.part('chart-chord').nth(2).tap();
  await app.tap('Instead of Cmaj7');
  await app.toggle('All 2 of Cmaj7').tap();
  await app.tap('Type another chord');
  await says(app, 'Replace every Cmaj7');
  await app.addChords(['C6']);
  await says(app, 'This takes 1 top note.');
  await says(app, 'Replaces all 2 of Cmaj7');
  await app.tap('Replace');
  await expect.poll(app.chart).toEqual(['Dm7', 'G7', 'C6', 'C6']);
});

test('Only this time is not offered while All is on', async ({ app }) => {
  await app.pasteSong('[Verse]\n| D7 | G | D7 |\n[Chorus]\n| C |\n[Verse]');
  await app.part('chart-chord').first().tap();
  await app.tap('Instead of D7');
  const offer = app.page.getByRole('dialog').getByRole('button', { name: 'Only this time' });
  await expect(offer).toBeVisible();
  await app.toggle('All 2 of D7').tap();
  await expect(offer).toHaveCount(0);
  await app.tap('Type another chord');
  await says(app, 'Replace every D7');
  await expect(app.button('Only this time')).toHaveCount(0);
});

test('a pin for the whole song says whose top note it hides', async ({ app }) => {
  await app.pasteSong(TWO_TOPS);
  await app.part('chart-chord').nth(3).tap();
  await app.starting('More for').tap();
  await says(app, 'If you pin it everywhere: The top note in bar 3 will not be on top.');
  await app.closeSheet();
  await app.option('Voicing').tap();
  await app.tap('Next voicing');
  await says(app, 'If you pin it everywhere: The top note in bar 3 will not be on top.');
});

test('No pin says that my fingers went, and offers Undo', async ({ app }) => {
  await app.pasteSong('{define: G frets 3 2 0 0 0 3 fingers 3 2 0 0 0 4}\n| G | C |');
  await app.part('chart-chord').first().tap();
  await app.starting('More for').tap();
  await app.option('No pin').tap();
  await says(app, 'That took your fingers for 1 chord.');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Undo that edit' }).tap();
  await expect(app.option('Everywhere')).toBeChecked();
});

test('a melody that had to change octave comes back with its key', async ({ app }) => {
  await app.pasteSong('{x_top: C5 E5 F5 G5}\n| Cmaj7 | Am7 | Dm7 | G7 |');
  const before = await boxes(app);
  await openSetup(app);
  await app.option(/^Key of Eb$/).tap();
  await says(app, 'The top notes move to another octave.');
  await app.tap('Change it');
  await app.closeSheet();
  await expect.poll(app.chart).toEqual(['Ebmaj7', 'Cm7', 'Fm7', 'Bb7']);
  await openSetup(app);
  await app.option(/^Key of C$/).tap();
  await app.closeSheet();
  await expect.poll(() => boxes(app)).toEqual(before);
});
