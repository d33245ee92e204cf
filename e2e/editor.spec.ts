import { shape } from '../scripts/accuracy/cases';
import { centreOf, expect, test } from './support/app';

/** The transition cost as the docs state it, summed over the cards. */
function movement(cards) {
  const shapes = cards.map((card) => shape(card.split(', ')[1]));
  const base = (frets) => (frets.some(Boolean) ? Math.min(...frets.filter(Boolean)) : 0);
  return shapes.slice(1).reduce((sum, to, step) => {
    const from = shapes[step];
    const strings = to.map((fret, string) =>
      (fret === null) !== (from[string] === null) ? 2 : Math.abs(fret - from[string]),
    );
    return (
      sum + strings.reduce((one, other) => one + other) + (3 * Math.abs(base(to) - base(from))) / 12
    );
  }, 0);
}

const HOLD_MS = 500;
const names = async (app) => (await app.cards()).map((card) => card.split(/\. |, /)[1]);

test('check 7: Optimize smooths C Am F G, and the Transition view lists held and moved fingers', async ({
  app,
}) => {
  await app.createProgression('Song', ['C', 'Am', 'F', 'G']);
  const before = await app.cards();
  expect(before).toEqual(['1. C, x32010', '2. Am, x02210', '3. F, 133211', '4. G, 320003']);
  await app.part('card').first().tap();
  await app.option('Transition').tap();
  await expect(app.text('C to Am · 2 held, 1 moved')).toBeVisible();
  await expect(app.text('Hold fingers 1, 2 · Move finger 3')).toBeVisible();
  for (const mark of ['held-1', 'held-2', 'left-3', 'arrived-3', 'arrows'])
    await expect(app.part(mark)).toBeVisible();

  await app.optimize();
  expect(movement(await app.cards())).toBeLessThanOrEqual(movement(before));
  await expect(app.page.getByText(/ · \d held, \d moved/)).toBeVisible();
  await app.tap('Optimize voicings');
  await expect(app.page.getByText('Nothing changed')).toBeVisible();
});

test('check 8: a step overridden to voicing 5 is still voicing 5 after Optimize', async ({
  app,
}) => {
  await app.createProgression('Song', ['C', 'Am', 'F', 'G']);
  await app.part('card').nth(1).tap();
  await app.tap('Next voicing', 4);
  const pinned = (await app.cards())[1];
  expect(pinned).toMatch(/pinned$/);
  await app.optimize();
  await expect(app.part('page')).toHaveText(/^5 \//);

  await app.relaunch();
  await app.openProgression('Song');
  expect((await app.cards())[1]).toBe(pinned);
  await app.part('card').nth(1).tap();
  await app.setPin('No pin');
  await app.optimize();
  await expect(app.part('page')).not.toHaveText(/^5 \//);
});

test('cards can be dragged into order and removed, and it is all saved', async ({ app }) => {
  await app.createProgression('Song', ['C', 'Am', 'F', 'G']);
  await app.drag(app.part('card').first(), 180, HOLD_MS);
  await expect.poll(() => names(app)).toEqual(['Am', 'F', 'C', 'G']);
  await app.drag(app.part('card').last(), -90, HOLD_MS);
  await expect.poll(() => names(app)).toEqual(['Am', 'F', 'G', 'C']);
  await app.part('card').nth(1).tap();
  await app.forStep('Remove');
  await app.relaunch();
  await app.openProgression('Song');
  expect(await names(app)).toEqual(['Am', 'G', 'C']);
});

test('shapes far apart both stay in view, and mirror for the left hand', async ({ app, page }) => {
  await app.createProgression('Song', ['C', 'C']);
  while (Math.max(...(await app.frets())) < 12) await app.tap('Next voicing');
  await app.option('Transition').tap();
  await app.tap('Previous change');
  const marks = [app.part('left-1'), app.part('arrived-1'), app.part('arrows')];
  for (const mark of marks) await expect(mark).toBeInViewport({ ratio: 0.999 });
  const right = await Promise.all(marks.map(centreOf));
  await app.inSettings(() => app.toggle('Left-handed').tap());
  const left = await Promise.all(marks.map(centreOf));
  left.forEach(({ x }, mark) =>
    expect(x).toBeCloseTo(page.viewportSize().width - right[mark].x, 0),
  );
});

test('a chord with no voicing stays, marked, and the Transition view bridges it', async ({
  app,
}) => {
  await app.createProgression('Song', ['C', 'C13b9#9#11b5#5', 'Am']);
  await app.optimize();
  await expect(app.text('No voicing')).toBeVisible();
  await app.part('card').first().tap();
  await app.option('Transition').tap();
  await expect(app.page.getByText(/^C to Am · /)).toBeVisible();
});

test('a bad name or a 1,001st chord is refused, and the text is kept', async ({ app }) => {
  await app.createProgression('Long', Array(250).fill(['C', 'Am', 'F', 'G']).flat());
  await expect(app.page.getByRole('button', { name: /^1000\. G/ })).toBeInViewport({ ratio: 0.9 });
  await app.tap('Add chords');
  for (const [name, message] of [
    ['Xm7', "Unknown root 'X': use A to G"],
    ['D', 'A progression can have at most 1000 chords, counting repeats'],
  ]) {
    await app.addChords([name]);
    await expect(app.page.getByRole('alert')).toHaveText(message);
    await expect(app.field('Chords to add')).toHaveValue(name);
    await expect(app.field('Chords to add')).toBeFocused();
  }
  await app.relaunch();
  await app.openProgression('Long', null);
  await app.inMenu('Edit as text');
  await expect(app.field('Chart as text')).toBeVisible();
  expect((await app.field('Chart as text').inputValue()).match(/\b[A-G]m?\b/g)).toHaveLength(1000);
});

test('a name past 60 characters is refused, and an empty one is Untitled', async ({ app }) => {
  await app.createProgression('🎸'.repeat(60), []);
  await app.field('Progression name').fill('🎸'.repeat(61));
  await expect(app.page.getByRole('alert')).toHaveText(
    'A name can have at most 60 characters. This has 61.',
  );
  await app.relaunch();
  await app.openProgression('🎸', null);
  await expect(app.field('Progression name')).toHaveValue('🎸'.repeat(60));
  await app.field('Progression name').fill('  ');
  await app.tap('Back');
  await expect(app.row('Untitled')).toBeVisible();
});

test('in a long song a swipe scrolls, and a drag lands where it was dropped', async ({
  app,
  page,
}) => {
  const song = ['', 'm', '7'].flatMap((quality) => [...'ABCDEFG'].map((root) => root + quality));
  const card = (label) => page.getByRole('button', { name: new RegExp(`^${label},`) });
  await app.createProgression('Song', song);
  await app.relaunch();
  await app.openProgression('Song');
  await card('2. B').tap();
  for (const from of ['4. D', '7. G', '10. Cm']) await app.drag(card(from), -270);
  await expect(card('11. Dm')).toBeInViewport();
  await expect(app.button('More for B')).toBeVisible();
  await app.drag(card('11. Dm'), 90, HOLD_MS);
  await expect(card('12. Dm')).toBeVisible();
  await expect(card('11. Em')).toBeVisible();
  await app.drag(card('11. Em'), 150);
  await expect(app.button('More for Dm')).toBeVisible();
});

test('a double tap on Remove removes one chord, and Undo puts it back', async ({ app }) => {
  await app.createProgression('Song', ['C', 'Am', 'F']);
  await app.part('card').nth(1).tap();
  await app.tap('More for Am');
  await app.doubleTap(app.button('Remove'));
  expect(await names(app)).toEqual(['C', 'F']);
  await app.tap('Undo');
  expect(await names(app)).toEqual(['C', 'Am', 'F']);
});

test('typed chords are not thrown away without a question', async ({ app }) => {
  await app.createProgression('Song', ['C']);
  await app.tap('Add chords');
  await app.field('Chords to add').fill('Dsus4');
  for (const exit of ['Back', 'Stop typing']) {
    await app.tap(exit);
    await app.tap('Cancel');
  }
  await app.tap('Add');
  expect(await names(app)).toEqual(['C', 'Dsus4']);
});

test('a barre that must go is drawn and named', async ({ app }) => {
  await app.createProgression('Song', ['F', 'C']);
  await app.part('card').first().tap();
  await app.option('Transition').tap();
  await expect(app.page.getByText('Release the barre of finger 1')).toBeVisible();
  const height = async (mark) => (await app.part(mark).boundingBox()).height;
  expect(await height('left-1')).toBeGreaterThan(4 * (await height('arrived-1')));
});

test('a card held at the edge scrolls the row, and goes as far as the end', async ({ app }) => {
  await app.createProgression('Song', ['E7', ...Array(23).fill('C')]);
  await app.relaunch();
  await app.openProgression('Song');
  await app.drag(app.part('card').first(), 310, HOLD_MS, 9000);
  await expect(app.page.getByRole('button', { name: /^24\. E7/ })).toBeInViewport();
});
