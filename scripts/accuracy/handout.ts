import { join } from 'node:path';
import {
  optimizeVoicings,
  parseChord,
  readChart,
  type ChordSpec,
  type Style,
} from '../../src/lib/music';
import { profileOf, type Profile } from '../../src/lib/music/optimize/profiles';
import { readTable } from './cases';

/** The chords of a song's text, in the order played. */
export function chordsOf(text: string): ChordSpec[] {
  const result = readChart(text);
  return (result.ok ? result.chart.steps : []).flatMap(({ name }) => {
    const parsed = parseChord(name ?? '');
    return parsed.ok ? [parsed.chord] : [];
  });
}

export const readSongs = (folder: string): ChordSpec[][] =>
  readTable(join(folder, 'songs.tsv')).map(([, text]) => chordsOf(text));

/** The different shapes that a style gives a song, in the order in which they first come. */
export function handoutOf(
  chords: ChordSpec[],
  style: Style,
  pitches: readonly number[],
): Profile[] {
  const shapes = new Map<string, Profile>();
  optimizeVoicings(
    chords.map((chord) => ({ chord })),
    pitches,
    {},
    style,
  ).forEach((voicing, at) => {
    if (voicing)
      shapes.set(`${chords[at].display} ${voicing.frets}`, profileOf(voicing, chords[at], pitches));
  });
  return [...shapes.values()];
}
