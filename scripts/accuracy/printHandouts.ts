// Prints each shape of a song as its name, frets and fingers, for a teacher to read:
//   npm run handout -- --chords 'Dm7 G7 Cmaj7' --styles jazz,closest --tunings standard,drop-d
//   npm run handout -- --songs <folder> --rows 1,3,5
import { parseArgs } from 'node:util';
import { formatShape, STYLES, type Style } from '../../src/lib/music';
import { fingerName } from '../../src/lib/music/fingers';
import { BUILT_IN_TUNINGS } from '../../src/lib/music/tunings';
import { chordsOf, handoutOf, readSongs } from './handout';

const { chords, songs, rows, styles, tunings } = parseArgs({
  options: {
    chords: { type: 'string', default: '' },
    songs: { type: 'string' },
    rows: { type: 'string', default: '0' },
    styles: { type: 'string', default: STYLES.join() },
    tunings: { type: 'string', default: 'standard' },
  },
}).values;

const all = songs ? readSongs(songs) : [chordsOf(chords)];
for (const id of tunings.split(',')) {
  const tuning = BUILT_IN_TUNINGS.find((known) => known.id === id);
  if (!tuning) throw new Error(`No tuning has the id ${id}`);
  for (const style of styles.split(',') as Style[]) {
    for (const row of rows.split(',').map(Number)) {
      const shapes = handoutOf(all[row], style, tuning.pitches).map(({ chord, voicing }) => {
        const fingers = voicing.fingers.map((finger) => (finger ? fingerName(finger) : '.'));
        return `${chord.display} ${formatShape(voicing.frets)} ${fingers.join('')}`;
      });
      console.log(`${tuning.name}, ${style}, row ${row}: ${shapes.join(' | ')}`);
    }
  }
}
