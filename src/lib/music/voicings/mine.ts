import { bassOf, soundsChord } from '../names/chord';
import { chordKey } from '../names/print';
import { pitchClass } from '../notes';
import { bassString, isSameShape, slid, soundingPitches, spanOf } from '../shapes';
import type { ChordSpec, Filters, Frets, MyShape, Voicing } from '../types';
import { isInFamily } from './families';
import { queryOf } from './query';
import { searchIdeas } from './search';

/** Equal for one kind of chord on any root. */
function qualityKey({ root, bass, ...chord }: ChordSpec): string {
  return chordKey({ ...chord, root: 0, bass: bass === null ? null : pitchClass(bass - root) });
}

// A player may have hundreds, and each lookup needs only those of one quality.
const indexes = new WeakMap<readonly MyShape[], Map<string, MyShape[]>>();

function ofQuality(mine: readonly MyShape[], chord: ChordSpec): MyShape[] {
  if (mine.length === 0) return [];
  if (!indexes.has(mine)) {
    const index = new Map<string, MyShape[]>();
    for (const shape of mine) {
      const key = qualityKey(shape.chord);
      index
        .set(key, index.get(key) ?? [])
        .get(key)!
        .push(shape);
    }
    indexes.set(mine, index);
  }
  return indexes.get(mine)!.get(qualityKey(chord)) ?? [];
}

/** Whether a shape sounds the chord and is within the filters, without a search. */
export function fitsFilters(
  voicing: Voicing,
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Filters,
): boolean {
  const { minFret, maxFret, maxStretch, rootInBass, family, strings, bass, top } = filters;
  const { frets } = voicing;
  const [low, high] = strings ?? [0, pitches.length];
  const notes = soundingPitches(frets, pitches);
  const lowest = pitchClass(Math.min(...notes));
  return (
    frets.length === pitches.length &&
    soundsChord(notes, chord) &&
    frets.every(
      (fret, string) =>
        fret === null || (fret >= minFret && fret <= maxFret && string >= low && string <= high),
    ) &&
    spanOf(frets) <= maxStretch &&
    (top === null || Math.max(...notes) === top) &&
    lowest === (bass ?? lowest) &&
    (!rootInBass || lowest === bassOf(chord)) &&
    (!family || isInFamily(family, voicing, chord, pitches))
  );
}

/** The shapes starred for this chord, latest first. With `lowered`, for the chord that many semitones down. */
export const starredFor = (chord: ChordSpec, mine: readonly MyShape[], lowered = 0): Voicing[] =>
  ofQuality(mine, chord).flatMap((shape) =>
    shape.chord.root === pitchClass(chord.root - lowered) ? shape.voicing : [],
  );

/** These frets with the fingers of their star, if they are starred for this chord. */
export const starredVoicing = (
  frets: Frets,
  chord: ChordSpec,
  mine: readonly MyShape[],
): Voicing | undefined =>
  starredFor(chord, mine).find((starred) => isSameShape(starred.frets, frets));

/**
 * The chord's starred shapes that fit the filters. If it has no star, one from another root is slid
 * to where its usual shape is: Bb `x1333x` gives B `x2444x`. Both must have no open string, and
 * their bass on the same string.
 */
export function myVoicings(
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Filters,
): Voicing[] {
  const fits = (voicing: Voicing | null): voicing is Voicing =>
    !!voicing && fitsFilters(voicing, chord, pitches, filters);
  const starred = starredFor(chord, filters.mine);
  if (starred.length > 0) return starred.filter(fits);
  const movable = ofQuality(filters.mine, chord).filter(
    ({ voicing }) => !voicing.frets.includes(0),
  );
  const { maxFret, maxStretch, thumb } = filters;
  const [usual] =
    movable.length > 0
      ? searchIdeas(1, chord, pitches, queryOf({ maxFret, maxStretch, thumb }))
      : [];
  if (!usual || usual.frets.includes(0)) return [];
  const string = bassString(usual.frets, pitches);
  return movable
    .filter(({ voicing }) => bassString(voicing.frets, pitches) === string)
    .map(({ voicing }) => slid(voicing, usual.frets[string]! - voicing.frets[string]!, maxFret))
    .filter(fits)
    .slice(0, 1);
}
