import { identifyShape, parseChord, type ChordSpec } from '../../src/lib/music';
import { degreeInterval, notePitchClass } from '../../src/lib/music/notes';
import { readTable, STANDARD } from './cases';
import { publishedChords } from './chordsDb';
import { share, type Figure } from './figure';

/** The bass is left aside, since chords-db lists inversions under the plain name. */
function isSameChord(ours: ChordSpec, theirs: ChordSpec): boolean {
  const isSymmetrical = theirs.quality === 'dim7' || theirs.quality === 'aug';
  return (
    ours.intervals.join() === theirs.intervals.join() &&
    (ours.root === theirs.root || isSymmetrical)
  );
}

export function identifyFigures(): Figure[] {
  const named = publishedChords.flatMap(({ chord, shapes }) =>
    shapes.map(({ frets }) => ({ chord, matches: identifyShape(frets, STANDARD) })),
  );
  const places = named.map(({ chord, matches }) =>
    matches.findIndex((match) => isSameChord(match.chord, chord)),
  );
  return [
    share("chords-db's name is first", 0.85, places, (place) => place === 0),
    share("chords-db's name is in the top five", 0.99, places, (place) => place >= 0),
    share(
      'Names shown that parse back',
      1,
      named.flatMap(({ matches }) => matches),
      ({ display, chord }) => {
        const parsed = parseChord(display);
        return parsed.ok && isSameChord(parsed.chord, chord) && parsed.chord.bass === chord.bass;
      },
    ),
  ];
}

/** Reads a table of name, root, bass and degrees. Every listed tone must be allowed, and no other required. */
export function publishedNameFigures(path: string): Figure[] {
  const rows = readTable(path).filter(([name]) => name.replace(/ /g, '').length <= 16);
  const verdicts = rows.map(([name, root, bass, degrees]) => {
    const parsed = parseChord(name);
    if (!parsed.ok) return 'refused';
    const { chord } = parsed;
    const listed = degrees.split(' ').map(degreeInterval);
    const isRight =
      chord.root === notePitchClass(root) &&
      chord.bass === (bass ? notePitchClass(bass) : null) &&
      listed.every((interval) => chord.intervals.includes(interval)) &&
      chord.required.every((interval) => listed.includes(interval));
    return isRight ? 'right' : 'misread';
  });
  return [
    share('Published names read right', 0.95, verdicts, (verdict) => verdict === 'right'),
    share('Published names not misread', 1, verdicts, (verdict) => verdict !== 'misread'),
  ];
}
