import { expect, test } from './support/app';

const VERSE = `I [G]set a paper [D/F#]lantern on the [Em7]river after [Cadd9]dark
And [G]watched it [D]wander [C]out of sight
The [Am]ferry lights were [Em]fading one by [D]one
So [C]I walked [D]home a[G]lone`;
const songOf = (number) => `{title: Song ${number}}\n{artist: Ann Lee}\n{capo: ${number % 4}}
[Intro]\n| G | D/F# | Em7:3 C:1 | D |\n[Verse 1]\n${VERSE}
[Chorus]\n${'[C]Row me [G]over, [Am]row me [D]home\n'.repeat(4)}{comment: Softly}
[Verse 2]\n${VERSE.replace('paper', 'yellow')}\n[Chorus]\n[Verse 3]\n${VERSE.replace('paper', 'little')}\n[Chorus]`;

test('a set of twelve prints on at most 14 pages, for each reader', async ({ app }) => {
  const numbers = Array.from({ length: 12 }, (_, at) => at + 11);
  await app.tab('Progressions');
  await app.upload('Open files', Buffer.from(numbers.map(songOf).join('\n{new_song}\n')));
  await expect(app.text('Added 12 songs')).toBeVisible();
  await app.closeSheet();
  await app.option('Sets').tap();
  await app.tap('New set');
  await app.tap('Add songs');
  for (const number of numbers) await app.starting(`Song ${number}`).tap();
  await app.closeSheet();

  for (const [reader, size, boxes, chords] of [
    ['Guitar', 'Letter', 96, /^G.*D\/F#/],
    ['Band', 'A4', 0, /^Bb.*F\/A/],
    ['Singer', 'A4', 0, /^$/],
  ] as const) {
    await app.tap('Print or share');
    await app.option(reader).tap();
    const { paper, sizes } = await app.printed(size);
    expect(sizes.length).toBeLessThanOrEqual(14);
    // The printer cut no page of its own.
    await expect(paper.locator('.page')).toHaveCount(sizes.length);
    await expect(paper.locator('h1')).toHaveCount(12);
    await expect(paper.locator('figure')).toHaveCount(boxes);
    const first = paper.locator('article').first();
    expect((await first.locator('.sung b').allTextContents()).join()).toMatch(chords);
  }
});
