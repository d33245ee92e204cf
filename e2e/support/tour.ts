import { expect } from './app';

const PLAIN = {
  title: 'Evening song',
  sheet: `Capo 2\n[Verse]\n[G]Lamps are lit a[D/F#]long the quay, the [Em7]boats are coming [Cadd9]in
    [G]Someone's singing [D/F#]down the lane as [Am7]evening [C]settles [D]in
    [Chorus]\n[C]Stay a [G/B]while, the [Am7]night is [Em7]young\n[C]All the [G]songs are [Dsus4]not yet [D]sung
    [Bridge]\n| Em7 | Bm | C D | G | E9+ |`,
  chord: 'C#m7',
  shape: 'x-0-2-2-1-0',
};

const DEMANDING = {
  title: 'Wwwwwwwwwwwwwwwwwwwwwwwwwwwwww and the longest name allowed',
  tuning: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
  sheet: `Capo 2\nTempo: 120\n[The second pre-chorus, with the horns coming in at the end]
    | F#m7b5/C# B7(b9,#11) | Em(maj9) Ebdim7 Dm11 G13 | Cmaj7#11 | F#m7b5/C# |
    [Chorus]\n[Am9]Supercalifragilisticexpialidociousnesses [D7alt][Gmaj9]שלום עולם 🎸 <b>&\n| Gmaj9 | % | E9+ |`,
  chord: 'F#m7b5/C#',
  shape: 'x-3-x-3-4-4-4',
};

/**
 * Goes through every screen and sheet. `visit` gets a name for each, and the buttons that must be
 * in view there. A demanding player is left-handed, with seven strings, a capo and long names.
 */
export async function tour(app, isDemanding, visit) {
  const { page } = app;
  const { title, tuning, sheet, chord, shape } = isDemanding ? DEMANDING : PLAIN;
  const button = (name) => page.getByRole('button', { name }).last();
  async function inSheet(opener, name, ...actions) {
    await button(opener).tap();
    await visit(name, 'Close', ...actions);
    await app.closeSheet();
  }

  await app.tap('Settings');
  if (isDemanding) {
    await app.toggle('Left-handed').tap();
    await app.option('7 strings').tap();
  }
  await app.tap('New tuning');
  await app.field('Tuning name').fill(tuning ?? 'Mine');
  await visit('tuning', 'Save tuning');
  await app.tap('Back');
  await visit('discard tuning', 'Discard', 'Cancel');
  await app.tap('Cancel');
  await app.tap('Save tuning');
  await inSheet(/^Delete /, 'delete tuning', 'Delete tuning', 'Cancel');
  if (!isDemanding) await app.option(/^Standard/).tap();
  await app.toggle('Left-handed').scrollIntoViewIfNeeded();
  await visit('settings', 'Back');
  await app.tap('Back');

  await app.guitar().tap();
  if (isDemanding) await app.tap('Increase Capo', 2);
  await visit('guitar', 'Close');
  await app.closeSheet();
  await visit('chords empty');
  await app.type('E9+');
  await visit('chords error', 'E7#9');
  await app.type(chord);
  await visit('chords', 'Next voicing', 'Play Strum', 'Play Arpeggio');
  await inSheet('Filter', 'filter', 'Reset');
  await inSheet('Pick a chord', 'pick');
  await button(/^Show all/).tap();
  await visit('grid', 'Close', 'Set the fingers');
  await inSheet('Set the fingers', 'fingers');
  await app.tap('Star this shape');

  await app.tab('Identify');
  await visit('identify empty');
  await app.tapShape(shape);
  await visit('identify', 'Open in Chords');

  await app.tab('Progressions');
  await visit('list empty', 'Create', 'Open files');
  await app.tap('Create');
  await app.field('Progression name').fill(title);
  await visit('offers', 'Add G, I');
  await app.field('Chords to add').tap();
  await visit('typing', 'Add', 'Type sharp');
  await app.field('Chords to add').fill(sheet);
  await visit('preview', /^Add \d/);
  await app.part('sheet-line').nth(1).getByRole('button').first().tap();
  await visit('line', 'Close');
  await app.closeSheet();
  await button(/^Add \d/).tap();
  const hasTabs = await app.option('Chart').isVisible();
  await visit('chart', 'Play', 'Add chords', 'Stand');
  await app.tap('Show bars');
  await app.part('chart-chord').nth(1).tap();
  await visit('bars', 'Play', /^More for/);
  await app.tap('Show words');
  await app.starting('Place chords on').first().press('Enter');
  await visit('syllables', 'Close', 'Other chord');
  await app.tap('Other chord');
  await visit('other chord', 'Close');
  await app.closeSheet();
  await app
    .part('chart-chord')
    .filter({ hasText: /^(Em7|Am9)/ })
    .first()
    .tap();
  await app.starting('More for').tap();
  await inSheet(/^Move$/, 'move');
  await inSheet(/^Key, capo/, 'key');
  await app.option('Voicing').tap();
  await visit('voicing', 'Play', 'Next voicing');
  await app.part('card').first().tap();
  await app.tap('Next voicing');
  await visit('voicing chosen', 'Next voicing', 'Only here');
  await app.tap('Only here');
  await app.tap('Play');
  await expect(app.part('coming-shape')).toBeVisible();
  await visit('playing', 'Stop');
  await app.tap('Stop');
  await app.option('Transition').tap();
  await visit('transition', 'Play', 'Next change');
  await app.optimize();
  await visit('message', 'Play');
  await inSheet(/^Show all/, 'changes');
  await app.tap('Coach this change');
  await visit('coach', 'Stop');
  await app.tap('Stop');
  await app.option('Voicing').tap();
  await inSheet(/^More for/, 'step');
  await app.starting('More for').tap();
  await inSheet('Instead', 'instead', 'Type another chord');
  await app.starting('More for').tap();
  await inSheet('Top note', 'top note', 'Done');
  await app.starting('More for').tap();
  await inSheet('Fingers', 'step fingers');
  await inSheet(/^Show all/, 'step grid');
  await app.tap('Style: Familiar');
  await visit('style', 'Close', 'Use Familiar');
  await app.option('Easy').tap();
  await visit('style easy', 'Close', 'Use Easy');
  await app.closeSheet();
  await button(/^Practice/).tap();
  await visit('practice', 'Close', 'Play from the top');
  await app.option('Your own').tap();
  await app.part('strum-bar').scrollIntoViewIfNeeded();
  await visit('own strum', 'Close', 'Play from the top');
  await app.closeSheet();
  await app.tap('Song menu');
  await visit('menu');
  await button('Sections').tap();
  await app.tap('Repeat');
  await visit('sections', 'Close', 'Move later', 'Only this time', 'Remove');
  await app.closeSheet();
  await visit('voicing repeated', 'Play', 'Next voicing', 'Only this time');
  if (hasTabs) {
    await app.option('Chart').tap();
    await app.part('chart-chord').nth(2).tap();
    await visit('chart repeated', 'Play', 'Only this time');
  }
  await app.tap('Song menu');
  await inSheet('Simplify', 'simplify');
  await app.tap('Song menu');
  await inSheet('Print or share', 'share', 'Print or save as PDF', 'Share as ChordPro');
  await app.inMenu('Edit as text');
  await expect(app.field('Chart as text')).toBeFocused();
  await page.keyboard.press('G');
  await visit('text', 'Apply');
  await app.tap('Cancel');
  await visit('discard', 'Discard');
  await app.tap('Discard');

  if (hasTabs) await app.option('Chart').tap();
  await app.tap('Stand');
  await visit('stand', 'Scroll', 'Play');
  await app.part('stand').getByTestId('chart-chord').first().tap();
  await app.tap('Play');
  await visit('stand playing', 'Stop');
  await app.tap('Stop');
  await inSheet('View and speed', 'stand view');
  await app.tap('Back');
  await expect(app.part('stand')).toHaveCount(0);
  await app.tap('Back');
  await app.upload(
    'Open files',
    Buffer.from('{title: One}\n[C]la\n{new_song}\n{title: Two}\n[G]l\xe0 [Fmja7]la', 'latin1'),
  );
  await visit('alphabet', 'Close', /^Western/);
  await button(/^Western/).tap();
  await visit('files opened', 'Close', /^Two Not read/);
  await button(/^Two Not read/).tap();
  await visit('preview again', 'Use this reading');
  await app.tap('Back');
  await visit('files opened again', 'Close');
  await app.closeSheet();
  await visit('list', 'Create');
  await app.field('Search').fill('G D Em Am');
  await visit('known chords', 'Clear search');
  await app.field('Search').fill('zither');
  await visit('no match', 'Clear search');
  await app.tap('Clear search');

  await app.option('Sets').tap();
  await visit('sets empty', 'New set');
  await app.tap('New set');
  await app.field('Set name').fill(title);
  await app.tap('Add songs');
  for (const name of ['One', title.slice(0, 10), 'Two']) await button(new RegExp(`^${name}`)).tap();
  await visit('set songs', 'Close');
  await app.closeSheet();
  await visit('set', 'Stand', 'Add songs');
  await inSheet(/^Key .* for 1\./, 'key and capo');
  await inSheet('Print or share', 'share set', 'Print or save as PDF');
  await inSheet('Delete the set', 'delete set', 'Delete set');
  await app.tap('Stand');
  await visit('stand in a set', /^Next: /, 'Next song');
  await app.tap('Back');
  await expect(app.part('stand')).toHaveCount(0);
  await app.tap('Back');
  await visit('sets', 'New set');

  await app.inSettings(() => app.option(isDemanding ? '6 strings' : /^Drop D/).tap());
  await app.option('Songs').tap();
  await app.row('One').tap();
  await visit('other tuning', 'Play', 'Re-voice for current tuning');
  await inSheet('Re-voice for current tuning', 're-voice', 'Re-voice');
  await app.tap('Back');

  await app.tab('Chords');
  await app.tap('Star this shape');
  await inSheet('Add to progression', 'add', 'New progression');
  await app.tap('Settings');
  await app.tap('My shapes');
  await visit('my shapes', 'Print or share');
  await inSheet('Print or share', 'share shapes', 'Print or save as PDF');
  await app.tap('Back');
  await inSheet('Clear all data', 'clear', 'Back up first', 'Delete everything');
  await inSheet(/^Back up$/, 'back up', 'Save or send the file');
  await visit('your data');
  await app.tap('Restore');
  await app.upload('Choose a file', 'src/lib/storage/fixtures/backup-1.json');
  await visit('restore', 'Close', 'Add to this app');
}
