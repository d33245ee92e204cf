import { passesOf, type Chord } from '../song/body';
import { changeChords, chordsIn, hasChord, piecesOf } from '../song/lines';
import { stepIdOf, stepsOf } from '../song/steps';
import type { ChartStep, WrittenSong } from './chart';

/** Each step's words. Those before a section's first chord go to that chord, and others to the last. */
function wordsByStep(song: WrittenSong): Map<string, string> {
  const words = new Map<string, string>();
  let [last, waiting] = ['', ''];
  for (const { id, section } of passesOf(song)) {
    if (hasChord(section.lines)) last = '';
    const add = (text: string): unknown =>
      last ? words.set(last, (words.get(last) ?? '') + text) : (waiting += text);
    const reach = (chord: Chord): void => {
      last = stepIdOf(id, chord);
      add(waiting);
      waiting = '';
    };
    for (const line of section.lines) {
      if (line.kind === 'bars') chordsIn(line).forEach(reach);
      if (line.kind === 'gap' && words.get(last)) add('\n');
      if (line.kind !== 'sung') continue;
      for (const { chord, text } of piecesOf(line)) {
        if (chord) reach(chord);
        add(text);
      }
      add('\n');
    }
  }
  return words;
}

/** Numbers the ids in the song's own order, so that two texts of one song give equal charts. */
export function renumbered(song: WrittenSong): WrittenSong {
  let count = 0;
  const ids = new Map(song.sections.map(({ id }, at) => [id, `s${at + 1}`]));
  return {
    ...song,
    sections: changeChords(song, () => ({ id: `c${++count}` })).sections.map((section) => ({
      ...section,
      id: ids.get(section.id)!,
    })),
    order: song.order.map(({ sectionId }, at) => ({
      id: `p${at + 1}`,
      sectionId: ids.get(sectionId)!,
    })),
  };
}

/** `implied` holds the ids of the chords that the text did not write. */
export function chartSteps(song: WrittenSong, implied: ReadonlySet<string>): ChartStep[] {
  const words = wordsByStep(song);
  const names = new Map(song.sections.map(({ id, name }) => [id, name]));
  return stepsOf(song).map((step, at, steps) => {
    const given = Object.entries({
      section: step.passId !== steps[at - 1]?.passId && names.get(step.sectionId),
      words: words.get(step.id),
      implied: step.isRepeat || implied.has(step.chordId),
      shape: step.voicing,
    }).filter(([, value]) => value);
    return { name: step.chordName, beats: step.beats, ...Object.fromEntries(given) };
  });
}
