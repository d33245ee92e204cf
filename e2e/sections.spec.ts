import { expect, test } from './support/app';

const SONG = `[Verse]
[C]Lamps are [G]lit
[Chorus]
[F]Stay a [Am]while
[Bridge]
| Dm | E7 |
{chorus}`;

const passes = (app) =>
  app
    .part('pass')
    .evaluateAll((all) =>
      all.map((row) => row.innerText.replace('\n', '. ').replaceAll('\n', ', ')),
    );
const inDialog = (app, name) =>
  app.page.getByRole('dialog').getByRole('button', { name, exact: true });
const played = async (app) => (await app.chart()).join(' ');

async function textOf(app) {
  await app.inMenu('Edit as text');
  const text = await app.field('Chart as text').inputValue();
  await app.tap('Cancel');
  return text;
}

async function chooseShape(app, shape) {
  await app.caption().tap();
  await app.starting(`${shape},`).tap();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

test('sections are moved, repeated, renamed and removed, and it is all saved', async ({ app }) => {
  await app.pasteSong(SONG);
  await app.inMenu('Sections');
  await expect
    .poll(() => passes(app))
    .toEqual([
      '1. Verse, Lamps are lit',
      '2. Chorus, Stay a while, 1 of 2',
      '3. Bridge, Dm E7',
      '4. Chorus, Stay a while, 2 of 2',
    ]);
  await app.part('pass').nth(2).tap();
  await app.tap('Move earlier', 2);
  await app.field('Section name').fill('Intro');
  await app.doubleTap(app.button('Repeat'));
  await app.drag(app.part('pass').nth(1), [0, 170], 500);
  await app.part('pass').nth(1).tap();
  await expect(app.text('Played once. Removing it takes its words.')).toBeVisible();
  await app.doubleTap(app.button('Remove'));
  await expect(app.page.getByRole('dialog')).toContainText('Removed Verse, with its words');
  await expect(app.part('pass')).toHaveCount(4);
  await inDialog(app, 'Undo removing Verse').tap();
  await app.closeSheet();
  await app.relaunch();
  await app.openProgression('Untitled', null);
  expect(await played(app)).toBe('Dm E7 C G F Am F Am Dm E7');
  await expect(app.page.getByRole('heading').first()).toHaveText('Intro');
});

test('an edit changes every time through and says so, until Only this time', async ({ app }) => {
  await app.pasteSong(SONG);
  const warning = app.text('Played 2 times. An edit changes every time through.');
  await app.part('chart-chord').nth(6).tap();
  await expect(warning).toBeVisible();
  await app.typeInstead('F');
  await expect(warning).toBeVisible();
  await app.addChords(['Bb']);
  expect(await played(app)).toBe('C G Bb Am Dm E7 Bb Am');
  await app.typeInstead('Bb');
  await app.tap('Only this time');
  await expect(warning).toBeHidden();
  await app.addChords(['D']);
  expect(await played(app)).toBe('C G Bb Am Dm E7 D Am');
});

test('a song of words alone has its chart, sections, paper and stand', async ({ app }) => {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Chords to add').fill('[Verse]\nLamps are lit along the quay\nThe boats are in');
  await app.tap('Add');
  await expect(app.part('chart-row').first()).toContainText(/Lamps\sare\slit/);
  await app.inMenu('Sections');
  await app.tap('Repeat');
  await expect(app.part('pass')).toHaveCount(2);
  await app.closeSheet();
  await expect((await app.print('A4')).paper.getByText('The boats are in').first()).toBeAttached();
  await app.tap('Stand');
  await expect(app.part('stand')).toContainText(/The\sboats/);
  await app.tap('Back');
  await app.tap('Add chords');
  await app.addChords(['G']);
  await expect.poll(app.chart).toEqual(['G']);
});

test('a shape for the whole song outlasts Only here, Optimize, a removal and Closest', async ({
  app,
}) => {
  const cs = async () =>
    (await app.cards()).filter((card) => card.includes('. C,')).map((card) => card.slice(6));
  await app.createProgression('Song', ['C', 'G', 'C', 'Am', 'C', 'F']);
  await app.part('card').first().tap();
  await chooseShape(app, 'x35553');
  await app.tap('Everywhere in this song');
  await app.tap('Just this one');
  await app.tap('Next voicing');
  await app.tap('Only here');
  await app.optimize();
  const [own, ...others] = await cs();
  expect(own).not.toContain('x35553');
  expect(others).toEqual(['x35553, pinned', 'x35553, pinned']);
  await app.forStep('Remove');
  await app.starting('Style').tap();
  await app.option('Closest').tap();
  await expect(app.toggle(/^Lift the pin/)).toContainText('Pins keep 1 chord from this style');
  await app.tap('Use Closest');
  expect(await cs()).toEqual(others);

  await app.part('card').nth(3).tap();
  await app.setPin('No pin');
  expect(String(await cs())).not.toContain('pinned');
  await app.tap('Undo');
  await app.starting('Style').tap();
  await app.toggle(/^Lift the pin/).tap();
  await app.tap('Use Closest');
  expect(String(await cs())).not.toMatch(/pinned|x35553/);
});

test('the question of how far a shape goes waits for its answer while the song plays', async ({
  app,
}) => {
  await app.createProgression('Song', ['C', 'G', 'C', 'G', 'Am', 'F', 'Am', 'F']);
  await app.tap('Play');
  await app.part('card').nth(2).tap();
  await app.tap('Next voicing');
  await app.page.waitForTimeout(5000);
  await app.tap('Everywhere in this song');
  await app.tap('Stop');
  expect((await app.cards())[0]).toMatch(/^1\. C, .*pinned/);
});

test('Edit as text leaves a pin in its own chorus', async ({ app }) => {
  const [verse, chorus] = ['[Verse]\n| Am | Em |', '[Chorus]\n| F | G |'];
  await app.pasteSong([verse, chorus, '[Bridge]\n| Dm |', chorus].join('\n\n'));
  await app.part('chart-chord').last().tap();
  await app.starting('More for').tap();
  await app.option('Only here').tap();
  await app.closeSheet();
  await app.editAsText((text) => `${text.replace(verse, '').replace('Dm', 'D7')}\n${verse}`);
  expect(await played(app)).toBe('F G D7 F G Am Em');
  await app.option('Voicing').tap();
  await expect
    .poll(async () => (await app.cards()).filter((card) => card.includes('pinned')))
    .toEqual(['5. G, 320003, pinned']);
});

test('a chord renamed in Edit as text keeps the loop and the start', async ({ app }) => {
  await app.pasteSong('| C | Am |\n| F | G |');
  await app.tap('G, 4 beats');
  await app.tap('Play from here');
  await app.tap('Stop');
  await app.tap('F, 4 beats');
  await app.practise('Loop change');
  await app.editAsText((text) => text.replace('| G |', '| G7 |'));
  await expect(app.button('Loop F to G7')).toBeVisible();
  await app.practise('Loop off');
  await expect(app.button('Play from bar 4')).toBeVisible();
});

test('words pasted over a song are previewed, and keep its capo and beats', async ({ app }) => {
  await app.pasteSong('Capo 2\n| C G | Am |\n{comment: Slowly}\n| F |');
  await app.editAsText(() => '[C]Lamps are [G]lit a[Am]long the [F]quay');
  await expect(app.part('unread')).toContainText('capo 2');
  await expect(app.part('unread')).toContainText('This removes 1 cue.');
  await app.tap('Apply 4 chords');
  await expect(app.button('G, lit a, 2 beats')).toBeVisible();
  await expect(app.starting('Key, capo')).toContainText('capo 2');

  await app.editAsText((text) => text.replace('[Am]', '[Gm7b5 '));
  await expect(app.part('unread')).toContainText('[Gm7b5');
});

test('a section and its words outlast its only chord', async ({ app, page }) => {
  await app.pasteSong('[Verse]\n[C]Lamps are lit\n[Chorus]\n[F]Stay a while');
  await app.tap('C, Lamps are lit, 4 beats');
  await app.forStep('Remove');
  await expect(page.getByRole('heading')).toHaveText(['Verse', 'Chorus']);
  expect(await textOf(app)).toMatch(/\[Verse\]\n.*Lamps are lit\n+\[Chorus\]\n\[F\]Stay/);
});

test('a chord duplicated or split in a shared bar leaves the next bar alone', async ({ app }) => {
  await app.pasteSong('| Dm7 Db7 | Em7 A7 |\n| D |');
  await app.tap('Db7, 2 beats');
  await app.forStep('Duplicate');
  expect(await textOf(app)).toMatch(/\| Dm7\S* Db7\S* Db7\S* \| Em7 A7 \|/);
  await app.tap('Undo');
  await app.typeInstead('Db7');
  await app.addChords(['Ab7', 'G7']);
  expect(await textOf(app)).toMatch(/\| Dm7\S* Ab7\S* G7\S* \| Em7 A7 \|/);
});

test('a repeat that is typed over two lines goes back to where it opened', async ({ app }) => {
  await app.createProgression('Song', []);
  await app.tap('Add chords');
  for (const line of ['| C |', '|: F | G |', '| Em | Am :|']) await app.addChords([line]);
  await app.tap('Stop typing');
  expect(await played(app)).toBe('C F G Em Am F G Em Am');
});
