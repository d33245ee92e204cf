import { shape } from '../scripts/accuracy/cases';
import { centreOf, expect, test } from './support/app';
import { listen, startedCount } from './support/audio';

const box = (app, frets) => app.page.getByRole('button', { name: new RegExp(`^${frets},`) });

test('every top-string triad of G is on screen two taps after typing it', async ({ app }) => {
  await app.type('G');
  await app.caption().tap();
  await expect(app.option('Shells')).toHaveCount(0);
  await app.option('Triads').tap();
  for (const frets of ['xxx433', 'xxx787', 'x-x-x-12-12-10'])
    await expect(box(app, frets)).toBeInViewport({ ratio: 0.99 });
  await box(app, 'xxx787').tap();
  await expect(app.caption()).toContainText('G · xxx787 · triad, fret 7 · 2nd inversion');
});

test('an edited shape is renamed, fingered, and reaches a progression unchanged', async ({
  app,
}) => {
  await app.type('Cmaj7');
  await app.tap('String 2, fret 1');
  await expect(app.caption()).toContainText('C · x32010');
  await app.tap('String 1, fret 7');
  await app.tap('String 3, fret 4');
  await app.tap('String 6, fret 7');
  await expect(app.caption()).toContainText('too hard for one hand');
  await app.tap('String 6, fret 7');
  await app.tap('String 1, fret 7');
  await app.option('Fingers').tap();
  expect(await app.dotLabels()).toEqual(['3', '2', '4', '1']);
  await app.tap('Add to progression');
  await app.tap('New progression');
  await app.tap('Create and add');
  await app.relaunch();
  await app.openProgression('Untitled');
  expect(await app.cards()).toEqual(['1. Cmaj7, x3241x, pinned']);
});

test('a step is edited on its board, and chosen from the grid', async ({ app }) => {
  await app.createProgression('Song', ['A7']);
  await app.tap('String 3, fret 2');
  expect(await app.cards()).toEqual(['1. A, x02220, pinned']);
  await app.tap('String 1, fret 3');
  expect(await app.cards()).toEqual(['1. A7, x02223, pinned']);
  await app.caption().tap();
  await app.option('Shells').tap();
  await box(app, '5x56xx').tap();
  await expect.poll(app.cards).toEqual(['1. A7, 5x56xx, pinned']);
});

test('a common chord takes two taps, and is then a recent one', async ({ app }) => {
  await app.option('Root F#').tap();
  await app.tap('F#m');
  expect(await app.frets()).toEqual(shape('244222'));
  await app.page.waitForTimeout(2200);
  await app.relaunch();
  await app.tap('Recent: F#m');
  await expect(app.field('Chord name')).toHaveValue('F#m');
});

test('an ambiguous name offers its readings', async ({ app }) => {
  await app.type('E9+');
  await expect(app.button('E9#5')).toBeVisible();
  await app.tap('E7#9');
  await expect(app.caption()).toContainText('E7#9');
});

test('one drag sets the fret range, with a string set and a bass, and Reset clears them', async ({
  app,
}) => {
  await app.type('C');
  await app.tap('Filter');
  await app.drag(app.part('fret-range'), 102);
  await app.option('Strings 1 to 3').tap();
  await app.option(/^E in the bass/).tap();
  await expect(app.page.getByRole('slider', { name: 'Highest fret' })).toHaveAttribute(
    'aria-valuenow',
    '12',
  );
  await app.closeSheet();
  expect(await app.frets()).toEqual(shape('xxx988'));
  await app.tap('Filter on');
  await app.tap('Reset');
  await app.closeSheet();
  expect(await app.frets()).toEqual(shape('x32010'));
});

test('ghosts carry the chosen labels, on open strings too', async ({ app }) => {
  await app.type('G5');
  await app.option('Degrees').tap();
  await app.tap('Filter');
  await app.toggle('Label the ghosts').tap();
  await app.closeSheet();
  const labels = app.board().getByTestId('ghost-label');
  expect(new Set(await labels.allTextContents())).toEqual(new Set(['1', '5']));
  expect((await centreOf(labels.first())).x).toBeLessThan((await centreOf(app.part('nut'))).x);
});

test('in Identify any name can be chosen, played and added, and a swipe moves the board', async ({
  app,
  page,
}) => {
  await listen(page);
  await app.tab('Identify');
  await app.drag(app.button('String 3, fret 5'), -120);
  await expect(app.board().getByTestId('fret-number').first()).toHaveText('5');
  // The buttons follow the drawing, and until then "fret 7" is at its old place.
  await expect(app.button('String 3, fret 11')).toBeVisible();
  await app.tapShape('x-x-7-9-8-8');
  await app.option(/^C6\/A/).tap();
  await app.tap('Play');
  await expect.poll(() => startedCount(page)).toBe(4);
  await app.tap('Add to progression');
  await app.tap('New progression');
  await app.tap('Create and add');
  await app.openProgression('Untitled');
  expect(await app.cards()).toEqual(['1. C6/A, xx7988, pinned']);
});
