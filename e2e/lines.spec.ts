import { expect, test } from './support/app';

const STRINGS = [
  'e|-----0-----0-----|-----3-----3-----|--10--12--10-----|-----0-----------|-----2-----2-----|',
  'B|---1---1-----1---|---0---0-----0---|--------------13-|---1---1---------|---3---3-----3---|',
  'G|-2---------------|-0---------------|-----------------|-2---------------|-2---------------|',
  'D|-----------------|-----------------|-----------------|-----------------|-0---------------|',
];
const TAB = ['{start_of_tab}', '  Am                G', ...STRINGS, '{end_of_tab}'].join('\n');
const CUE = 'Hold the last chord <b>softly</b> & let it ring until the singer has come back in';
const SONG = `{title: Lines}
{artist: Ann <i>Lee</i>}
[Intro]
${TAB}
| Am | G | F | E | Am |
[Verse]
[Am]Down by the [G]water
{comment_italic: ${CUE}}
Nobody plays on this line
[F]Over the [E]hill`;
const WORDS_ALONE = `{title: Lines}\n[Verse]\nOnly words so far\nAnd some more of them\n[Solo]\n${TAB}`;

const plain = (text) => text.replaceAll('\u00a0', ' ');

async function open(app, sheet) {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.field('Chords to add').fill(sheet);
  await app.page.getByRole('button', { name: /^Add( \d+ chords)?$/ }).tap();
  await expect(app.button('Stand')).toBeVisible();
}

async function printed(app) {
  await app.inMenu('Print or share');
  return (await app.printed('A4')).paper;
}

/** Each staff ends on a bar line, and together they are the strings as they were written. */
function expectWhole(staves) {
  expect(staves.length).toBeGreaterThan(1);
  STRINGS.forEach((string, at) => {
    const parts = staves.map((staff) =>
      plain(staff)
        .split('\n')
        .at(at - STRINGS.length),
    );
    for (const part of parts) expect(part).toMatch(new RegExp(`^${string[0]}\\|.*\\|$`));
    expect(parts.map((part) => part.slice(2)).join('')).toBe(string.slice(2));
  });
}

async function expectOnScreen(view) {
  await expect(view.getByText('Ann <i>Lee</i>')).toBeVisible();
  const staves = view.getByTestId('chart-staff');
  await expect(view.getByTestId('chart-row').last()).toContainText('hill');
  expectWhole(await staves.allInnerTexts());
  const drawn = await staves.first().evaluate(({ children, clientWidth }) => ({
    room: clientWidth,
    widths: [...children].slice(1).map((string) => {
      const range = document.createRange();
      range.selectNodeContents(string);
      return Math.round(range.getBoundingClientRect().width);
    }),
  }));
  expect(new Set(drawn.widths).size).toBe(1);
  expect(drawn.widths[0]).toBeLessThanOrEqual(drawn.room);
  const cues = view.getByTestId('chart-cue');
  expect((await cues.allTextContents()).join('')).toBe(CUE);
  await expect(cues.first()).toHaveCSS('font-style', 'italic');
  expect(plain(await view.textContent())).toMatch(/Intro.*e\|.*Verse.*water.*Hold.*Nobody.*hill/s);
}

for (const width of [390, 320]) {
  test(`cues and tablature are in place on the chart and the stand, at ${width}`, async ({
    app,
    page,
  }) => {
    // Tall enough that every row is drawn.
    await page.setViewportSize({ width, height: 1400 });
    await open(app, SONG);
    await expectOnScreen(app.part('chart'));
    await app.tap('Stand');
    await expectOnScreen(app.part('stand'));
  });
}

test('bars leave out the words, and keep cues and tablature', async ({ app }) => {
  await open(app, SONG);
  await app.tap('Show bars');
  await expect(app.part('chart')).not.toContainText('water');
  await expect(app.part('chart')).toContainText(/e\|.*Verse.*Am.*G.*Hold.*F.*E/s);
});

test('paper has them too, and markup in them stays text', async ({ app }) => {
  await open(app, SONG);
  const paper = await printed(app);
  await expect(paper.locator('address')).toHaveText('Ann <i>Lee</i>');
  expectWhole(await paper.locator('section pre').allTextContents());
  expect((await paper.locator('.cue').allTextContents()).join('')).toBe(CUE);
  await expect(paper.locator('article')).toContainText(/Intro.*e\|.*Verse.*water.*Hold.*Nobody/s);
});

test('a song with no chords is drawn everywhere, and has nothing to play', async ({ app }) => {
  const whole = /Verse.*Only\swords.*Solo.*e\|/s;
  await open(app, WORDS_ALONE);
  await expect(app.part('chart')).toContainText(whole);
  await expect(app.part('chart-box')).toHaveCount(0);
  await expect(app.button('Show bars')).toHaveCount(0);
  await expect((await printed(app)).locator('article')).toContainText(whole);
  await app.tap('Stand');
  await expect(app.part('stand')).toContainText(whole);
  await expect(app.button('Play')).toBeDisabled();
});

test('the chart opens on the tablature above the first chord, and follows once it plays', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(app, SONG);
  await page.waitForTimeout(600);
  await expect(app.part('chart').getByText('Intro')).toBeInViewport();
  await app.tap('Play');
  await expect(app.part('chart').getByRole('button', { name: /playing$/ })).toBeInViewport();
});
