import { toneAt, withBass, withPlainNotes } from '../names/chord';
import { MASK_SIZE, pitchClass, pitchMask } from '../notes';
import { soundingPitches } from '../shapes';
import type { ChordSpec, Frets } from '../types';
import { allTemplates, chordOn, usualRoot, type Template } from './templates';

export type IdentifyMatch = {
  display: string;
  /** Pitch classes, as are `missing` and `extra`. */
  root: number;
  bass: number;
  missing: number[];
  extra: number[];
  /** 1 is the best. */
  rank: number;
  chord: ChordSpec;
};

const POINTS = {
  missing: -10,
  extra: -5,
  rootInBass: 3,
  slash: -1,
  foreignBass: -2.5,
  omittedFifth: -1,
  omittedThird: -1,
  omittedRoot: -4,
  complexity: -1.5,
  /** A complete triad beats a name that lacks a tone, so E G# C# is C#m/E and not E6. */
  wholeTriad: 2,
};
const CUT_OFF = -10;
const MAX_MATCHES = 5;

const [ROOT, THIRDS, FIFTH] = [pitchMask([0]), pitchMask([3, 4]), pitchMask([7])];

type RootMatch = {
  template: Template;
  root: number;
  missing: number;
  extra: number;
  score: number;
};

/** A rootless name is only worth showing for a full shape that keeps the chord's third. */
const canBeRootless = (notes: number): boolean => MASK_SIZE[notes] >= 4 && !!(notes & THIRDS);

function matchFromRoot(root: number, sounding: number, bass: number, matches: RootMatch[]): void {
  const notes = ((sounding >> root) | (sounding << (12 - root))) & 0xfff;
  if (!(notes & ROOT) && !canBeRootless(notes)) return;
  const bassBit = 1 << pitchClass(bass - root);
  const base =
    (root === bass ? POINTS.rootInBass : POINTS.slash) + (notes & ROOT ? 0 : POINTS.omittedRoot);
  const all = allTemplates();
  for (let at = 0; at < all.length; at++) {
    const template = all[at];
    const missing = template.required & ~notes;
    if (MASK_SIZE[missing] > 1) continue;
    const { allowed } = template;
    const extra = notes & ~allowed & ~bassBit;
    const omitted = allowed & ~notes & ~missing;
    let score = base + MASK_SIZE[missing] * POINTS.missing + MASK_SIZE[extra] * POINTS.extra;
    if (score <= CUT_OFF) continue;
    const hasForeignBass = !(allowed & bassBit);
    if (omitted & ROOT && !canBeRootless(notes & allowed)) continue;
    // A chord needs its root and fifth when the bass is not one of its notes.
    if (hasForeignBass && omitted & (ROOT | FIFTH)) continue;
    // C5 over E is just C/E.
    if (allowed === (ROOT | FIFTH) && bassBit & THIRDS) continue;
    const isWholeTriad = template.isTriad && notes === allowed;
    score += isWholeTriad ? POINTS.wholeTriad : template.complexity * POINTS.complexity;
    if (hasForeignBass) score += POINTS.foreignBass;
    if (omitted & FIFTH) score += POINTS.omittedFifth;
    if (omitted & THIRDS) score += POINTS.omittedThird;
    if (!(missing | extra) || score > CUT_OFF)
      matches.push({ template, root, missing, extra, score });
  }
}

const isExact = (match: RootMatch): number => Number(!(match.missing | match.extra));

function pitchClassesOf(intervalMask: number, root: number): number[] {
  const found: number[] = [];
  for (let interval = 0; intervalMask >> interval; interval++) {
    if ((intervalMask >> interval) & 1) found.push((root + interval) % 12);
  }
  return found;
}

function toMatch(
  { template, root, missing, extra }: RootMatch,
  bass: number,
  rank: number,
  spelling: ChordSpec,
): IdentifyMatch {
  const plain = chordOn(toneAt(spelling, root).note, template);
  const chord = bass === root ? plain : withBass(plain, toneAt(spelling, bass).note);
  return {
    display: chord.display,
    root,
    bass,
    missing: pitchClassesOf(missing, root),
    extra: pitchClassesOf(extra, root),
    rank,
    chord,
  };
}

/** The best five names for a shape, exact ones first: `x02210` is Am, then C6/A. Notes are spelled as `like` has them. */
export function identifyShape(
  frets: Frets,
  pitches: readonly number[],
  like?: ChordSpec,
): IdentifyMatch[] {
  const sounding = soundingPitches(frets, pitches);
  const notes = pitchMask(sounding);
  if (MASK_SIZE[notes] < 2) return [];
  const bass = pitchClass(Math.min(...sounding));

  const matches: RootMatch[] = [];
  for (let root = 0; root < 12; root++) matchFromRoot(root, notes, bass, matches);
  const best = matches
    .sort(
      (one, other) =>
        isExact(other) - isExact(one) ||
        other.score - one.score ||
        one.template.order - other.template.order ||
        one.root - other.root,
    )
    .slice(0, MAX_MATCHES);
  if (best.length === 0) return [];
  // All names share one spelling, so that they agree with the notes on the board.
  const [{ root, template }] = best;
  const spelling = withPlainNotes(like ?? chordOn(usualRoot(root, template), template));
  return best.map((match, index) => toMatch(match, bass, index + 1, spelling));
}
