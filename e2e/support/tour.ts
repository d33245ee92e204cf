import { expect } from './app';

const PLAIN = {
  title: 'Evening song',
  sheet: `Capo 2\n[Verse]\n| G | D/F# | Em7 | Cadd9 |\n| G | D/F# | Am7 C | D |
    [Chorus]\n| C | G/B | Am7 | Em7 |\n| C | G | Dsus4 | D |\n[Bridge]\n| Em7 | Bm | C D | G | E9+ |`,
  chord: 'C#m7',
  shape: 'x-0-2-2-1-0',
};

const DEMANDING = {
  title: 'Wwwwwwwwwwwwwwwwwwwwwwwwwwwwww and the longest name allowed',
  tuning: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
  sheet: `Capo 2\nTempo: 120\n[The second pre-chorus, with the horns coming in at the end]
    | F#m7b5/C# B7(b9,#11) | Em(maj9) Ebdim7 Dm11 G13 | Cmaj7#11 | F#m7b5/C# |
    [Chorus]\n| Am9 | D7alt | Gmaj9 | % | E9+ |`,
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
  await inSheet(/^Show all/, 'grid');

  await app.tab('Identify');
  await visit('identify empty');
  await app.tapShape(shape);
  await visit('identify', 'Open in Chords');

  await app.tab('Progressions');
  await visit('list empty', 'Create', 'Open a file');
  await app.tap('Create');
  await app.field('Progression name').fill(title);
  await visit('typing', 'Add', 'Type sharp');
  await app.field('Chords to add').fill(sheet);
  await visit('preview', /^Add \d/);
  await button(/^Add \d/).tap();
  await visit('chart', 'Play', 'Add chords', 'Print or share');
  await app.option('Voicing').tap();
  await visit('voicing', 'Play', 'Next voicing');
  await app.tap('Next voicing');
  await visit('voicing chosen', 'Next voicing', 'Only here');
  await app.tap('Play');
  await expect(app.part('coming-shape')).toBeVisible();
  await visit('playing', 'Stop');
  await app.tap('Stop');
  await app.option('Transition').tap();
  await visit('transition', 'Play', 'Next change');
  await app.optimize();
  await visit('message', 'Play');
  await inSheet(/^Show all/, 'changes');
  await inSheet(/^Key, capo/, 'key');
  await inSheet(/^Style/, 'style', 'Use Familiar');
  await inSheet(/^More for/, 'step');
  await inSheet(/^Practice/, 'practice', 'Play from the top');
  await inSheet('Print or share', 'share', 'Print or save as PDF', 'Share as ChordPro');
  await app.tap('Edit as text');
  await app.field('Chart as text').press('G');
  await visit('text', 'Apply');
  await app.tap('Cancel');
  await visit('discard', 'Discard');
  await app.tap('Discard');
  await app.tap('Back');
  await visit('list', 'Create');

  await app.tab('Chords');
  await inSheet('Add to progression', 'add', 'New progression');
  await app.tap('Settings');
  await inSheet('Clear all data', 'clear', 'Back up first', 'Delete everything');
  await inSheet(/^Back up$/, 'back up', 'Save or send the file');
  await visit('your data');
  await app.tap('Restore');
  await app.upload('Choose a file', 'src/lib/storage/fixtures/backup-1.json');
  await visit('restore', 'Close', 'Add to this app');
}
