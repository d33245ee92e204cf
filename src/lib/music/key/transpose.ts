import { parseChord } from '../names/parseChord';
import { printName } from '../names/print';
import { everydayNote, pitchClass, pitchMask, spellDegree } from '../notes';
import type { ChordSpec } from '../types';
import { findKey, moveKey, rootInKey, scaleOf, triadOf, type Key } from './findKey';

/** How a chord stands to the next, if that decides its spelling: F#m before B, and Ebdim7 before Dm. */
function degreeAbove(chord: ChordSpec, next: ChordSpec): string | false {
  const fall = pitchClass(chord.root - next.root);
  if (fall === 1) return triadOf(chord) === 'dim' && 'b2';
  return fall === 7 && (triadOf(chord) !== 'major' || chord.intervals.includes(10)) && '5';
}

/**
 * Moves a progression, spelled for its new key: D G A up 3 is F Bb C. Each quality stays as typed,
 * and so does a name that cannot be read. Without `from`, the key that it leaves is found from the chords.
 */
export function transposeNames(names: string[], semitones: number, from?: Key | null): string[] {
  const chords = new Map<string, ChordSpec>();
  for (const name of new Set(names)) {
    const parsed = parseChord(name);
    if (parsed.ok) chords.set(name, parsed.chord);
  }
  if (chords.size === 0 || semitones % 12 === 0) return names;
  const played = names.flatMap((name) => chords.get(name) ?? []);
  const key = moveKey(from ?? findKey(played), semitones);

  const changes = played.filter((chord, at) => chord !== played[at - 1]);
  // From the end, since a chord from outside the key is spelled for the one that it leads to.
  const roots = new Map<ChordSpec, string>();
  changes.reverse().forEach((chord, at) => {
    if (roots.has(chord)) return;
    const isInKey = !(pitchMask(chord.intervals, chord.root + semitones) & ~scaleOf(key));
    const degree = at > 0 && !isInKey && degreeAbove(chord, changes[at - 1]);
    roots.set(
      chord,
      degree
        ? everydayNote(spellDegree(roots.get(changes[at - 1])!, degree))
        : rootInKey(chord.root + semitones, chord, key),
    );
  });

  const moved = new Map<string, string>();
  chords.forEach((chord, name) => {
    const root = roots.get(chord)!;
    const bass = chord.bassTone
      ? everydayNote(spellDegree(root, chord.bassTone.degree))
      : undefined;
    moved.set(name, printName({ root, quality: chord.quality, bass }));
  });
  return names.map((name) => moved.get(name) ?? name);
}
