import * as v from 'valibot';
import {
  BARS_A_LINE,
  beatsIn,
  cutAtBarLines,
  sungLineOf,
  withoutLooseGaps,
  type Body,
  type Chord,
  type Line,
  type Piece,
  type Shape,
} from '../music';
import { ChordSchema, VoicingSchema, type Listing } from './schema';
import { identityOf } from './song/chordNames';
import { firstVoicing, isSameVoicing } from './song/shapes';

// Up to stored format 3 and backup format 2, a song was one list of steps.

export const OldStepSchema = v.object({
  id: ChordSchema.entries.id,
  chordName: ChordSchema.entries.name,
  beats: ChordSchema.entries.beats,
  voicing: v.nullable(VoicingSchema),
  pinned: v.boolean(),
  /** The section that starts here. */
  section: v.optional(v.string()),
  onlyHere: v.optional(v.boolean()),
  ownFingers: v.optional(v.boolean()),
  /** What is sung from this chord up to the next, with its line ends. */
  words: v.optional(v.string()),
  /** How many characters of `words` come before the chord. */
  pickup: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

export type OldStep = v.InferOutput<typeof OldStepSchema>;

const shapeOfStep = ({ voicing, pinned, ownFingers }: OldStep): Shape => ({
  voicing,
  ...(pinned && { pinned }),
  ...(ownFingers && { ownFingers }),
});

const isOnlyHere = ({ pinned, onlyHere }: OldStep): boolean => pinned && !!onlyHere;

/** A chord's shape for the whole song is that of its first pin, or else of its first step. */
function songShapes(steps: OldStep[], pitches: readonly number[]): Map<string, Shape> {
  const leaders = new Map<string, OldStep>();
  for (const step of steps) {
    const identity = identityOf(step.chordName);
    const leader = leaders.get(identity);
    if (!isOnlyHere(step) && (!leader || (step.pinned && !leader.pinned)))
      leaders.set(identity, step);
  }
  const names = new Set(steps.flatMap(({ chordName }) => chordName ?? []));
  return new Map(
    [...names].map((name) => {
      const leader = leaders.get(identityOf(name));
      return [name, leader ? shapeOfStep(leader) : { voicing: firstVoicing(name, pitches) }];
    }),
  );
}

function chordOfStep(step: OldStep, shapes: Map<string, Shape>): Chord {
  const { id, chordName: name, beats } = step;
  const usual = name === null ? undefined : shapes.get(name);
  const hasOwnShape =
    usual &&
    (isOnlyHere(step) ||
      !isSameVoicing(step.voicing, usual.voicing) ||
      (step.ownFingers && !usual.ownFingers));
  return { id, name, beats, ...(hasOwnShape && { shape: shapeOfStep(step) }) };
}

function barsLines(chords: Chord[], beatsPerBar: number): Line[] {
  const lines: Chord[][][] = [];
  let room = 0;
  for (const bar of cutAtBarLines(chords, beatsPerBar)) {
    if (room <= 0) {
      lines.push([]);
      room = BARS_A_LINE * beatsPerBar;
    }
    lines[lines.length - 1].push(bar);
    room -= beatsIn(bar);
  }
  return lines.map((bars) => ({ kind: 'bars', bars }));
}

/** The line ends in the words make the lines. One with no words is bars, or else a gap. */
function linesOf(steps: OldStep[], shapes: Map<string, Shape>, beatsPerBar: number): Line[] {
  const rows: Piece[][] = [[]];
  function addWords(words: string, chord?: Chord): void {
    const [first, ...later] = words.split('\n');
    rows[rows.length - 1].push({ chord, text: first });
    for (const text of later) rows.push([{ text }]);
  }
  for (const step of steps) {
    const { words = '', pickup = 0 } = step;
    addWords(words.slice(0, pickup));
    addWords(words.slice(pickup), chordOfStep(step, shapes));
  }
  return withoutLooseGaps(
    rows.flatMap((pieces): Line | Line[] => {
      if (pieces.some(({ text }) => text.trim())) return sungLineOf(pieces);
      const chords = pieces.flatMap(({ chord }) => chord ?? []);
      return chords.length > 0 ? barsLines(chords, beatsPerBar) : { kind: 'gap' };
    }),
  );
}

/** The steps' ids must be unique. A section takes its first step's, so that each reading gives the same. */
export function bodyOfOldSteps(
  steps: OldStep[],
  { pitches, beatsPerBar }: Pick<Listing, 'pitches' | 'beatsPerBar'>,
): Body {
  const shapes = songShapes(steps, pitches);
  const starts = steps.flatMap(({ section }, at) => (section || at === 0 ? at : []));
  const sections = starts.map((start, at) => ({
    id: steps[start].id,
    name: steps[start].section ?? '',
    lines: linesOf(steps.slice(start, starts[at + 1]), shapes, beatsPerBar),
  }));
  return {
    sections,
    order: sections.map(({ id }) => ({ id, sectionId: id })),
    shapes: Object.fromEntries(shapes),
  };
}
