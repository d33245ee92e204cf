import { expect, test } from './support/app';
import { sheetOf } from './support/sheets';

const line = (app, text) => app.part('sheet-line').getByRole('button', { name: new RegExp(text) });

async function paste(app, sheet) {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Chords to add').fill(sheet);
}

async function say(app, text, kind) {
  await line(app, text).tap();
  await app.page.getByRole('dialog').getByRole('radio', { name: kind }).first().tap();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

test('an overrule lasts through Edit text, and can be taken back', async ({ app }) => {
  await paste(app, '[Verse]\n[G]Lamps are [C]lit\n\nA E\n\n| D |');
  await say(app, 'A E', 'Words');
  await expect(app.button('Add 3 chords')).toBeVisible();
  await app.tap('Edit text');
  await app
    .field('Chords to add')
    .fill('[Intro]\n| F |\n[Verse]\n[G]Lamps are [C]lit\n\nA E\n\n| D |');
  await app.tap('Add');
  await expect(line(app, 'Words Your choice A E')).toBeVisible();
  await line(app, 'A E').tap();
  await app.tap('Take back my choice');
  await expect(app.button('Add 6 chords')).toBeVisible();
});

test('a named song keeps a title, and a line that is called a note, in its notes', async ({
  app,
}) => {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Progression name').fill('Mine');
  await app.field('Chords to add').fill('Harbour Lamps\n\n[Verse]\n[G]Lamps are [C]lit\n\nA E');
  await expect(app.page.getByText("The sheet's title goes in this song's notes.")).toBeVisible();
  await say(app, 'A E', 'Note');
  await app.tap('Add 2 chords');
  await expect.poll(app.chart).toEqual(['G', 'C']);
  await expect(app.part('chart')).toContainText(/Harbour Lamps.*A E/s);
  await expect(app.field('Progression name')).toHaveValue('Mine');
});

test('an overrule that leaves nothing is taken back, and the preview says so', async ({ app }) => {
  await app.tab('Progressions');
  await app.upload('Open files', Buffer.from('G C D'));
  await say(app, 'G C D', 'Title');
  await expect(app.page.getByText(/your choice was taken back/)).toBeVisible();
  await app.tap('Add 3 chords');
  await expect.poll(app.chart).toEqual(['G', 'C', 'D']);
});

test('what needs a look is found at the end of a long sheet', async ({ app }) => {
  await paste(app, `${sheetOf(150)}\n[G]la [Fmja7]la`);
  await app.toggle('1 to check').tap();
  await expect(app.part('sheet-line')).toHaveText([/Not read: \[?Fmja7/]);
});

test('a doubt is overruled in one tap', async ({ app }) => {
  await paste(
    app,
    '[Verse]\nG       C\nLamps are lit\nA\nAm I\nMi manchi\nE la\nslowly now x2\nEm',
  );
  const chips = app.starting('Read as');
  const number = (await chips.first().getAttribute('aria-label')).match(/\d+$/)[0];
  await app.doubleTap(chips.first());
  await expect(line(app, 'Your choice')).toHaveCount(1);
  await expect(app.starting(`Read as .*line ${number}$`)).toHaveCount(0);
});

test('a song in the summary is replaced from its preview, and the summary waits', async ({
  app,
}) => {
  await app.tab('Progressions');
  await app.upload(
    'Open files',
    Buffer.from('{title: One}\n[C]la\n{new_song}\n{title: Two}\n[G]la [Fmja7]la\n\n| A | E |'),
  );
  const row = app.page.getByRole('dialog').getByRole('button', { name: /^Two/ });
  await row.tap();
  await app.tap('Back');
  await row.tap();
  await say(app, 'A . E', 'Cue');
  await app.tap('Use this reading');
  await expect.poll(app.chart).toEqual(['G']);
  await app.tap('Back');
  await expect(row).toContainText('Checked');
  await app.relaunch();
  await app.tab('Progressions');
  await expect(app.row(/./)).toHaveText([/^TwoGKey/, /One/]);
});

test('an older file is opened in the alphabet that is picked, or not at all', async ({ app }) => {
  const file = Buffer.from('{title: \xcf\xe5\xf1\xed\xff}\n[C]la', 'latin1');
  await app.tab('Progressions');
  await app.upload('Open files', file);
  await app.closeSheet();
  await app.upload('Open files', file);
  await app.starting('Cyrillic.*Песня').tap();
  await app.tap('Add 1 chord');
  await expect(app.field('Progression name')).toHaveValue('Песня');
});

test('a # comment is kept, but neither shown nor printed', async ({ app }) => {
  await app.pasteSong('{title: Song}\n# secret\n{comment: Gently}\n\n[Verse]\n[G]la');
  const { paper } = await app.print('A4');
  for (const place of [app.part('chart'), paper]) {
    await expect(place).toContainText('Gently');
    await expect(place).not.toContainText('secret');
  }
  await app.inMenu('Edit as text');
  await expect(app.field('Chart as text')).toHaveValue(/secret/);
});

test('a capo on a guitar that is tuned down is explained', async ({ app }) => {
  await paste(app, 'Tune down a half step\nCapo 2\n\n[G]Lamps are [C]lit');
  await expect(app.part('unread')).toContainText(
    'The sheet is tuned a half step down, with capo 2. The song gets capo 1 in Standard',
  );
});

test('the reason for a refusal outlasts a new line, but not a change', async ({ app }) => {
  await paste(app, '| 1 | 4 |\n| 5 | 1 |');
  const reason = app.page.getByText(/Nashville numbers/);
  await expect(reason).toBeVisible();
  await app.field('Chords to add').press('Enter');
  await expect(app.field('Chords to add')).toHaveValue(/\n$/);
  await expect(reason).toBeVisible();
  await app.field('Chords to add').press('G');
  await expect(reason).toHaveCount(0);
});
