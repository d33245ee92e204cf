import { fingerName } from '../fingers';
import type { Body, Chord, Shape } from '../song/body';
import { allChords } from '../song/lines';
import type { Voicing } from '../types';
import { SILENCE } from './chart';

/** A shape that ends within these frets is written from the nut. */
const NUT_FRETS = 4;

/** For each step, which of its chord's different shapes it has, from 1. */
export function numberShapes<Step>(
  steps: Step[],
  describe: (step: Step) => [name: string | null, shape: string | undefined],
): number[] {
  const chords = new Map<string | null, Map<string, number>>();
  return steps.map(describe).map(([name, shape]) => {
    if (shape === undefined) return 1;
    const shapes = chords.get(name) ?? new Map<string, number>();
    if (!shapes.has(shape)) chords.set(name, shapes.set(shape, shapes.size + 1));
    return shapes.get(shape)!;
  });
}

function writeDefinition(label: string, { frets, fingers, baseFret }: Voicing): string {
  const top = Math.max(...frets.map(Number));
  // ChordSheetJS, which many songbooks use, reads only one digit of each number.
  const base = top <= NUT_FRETS ? 1 : top < 2 * 9 ? Math.min(baseFret, 9) : baseFret;
  const places = frets.map((fret) => (fret === null ? 'x' : fret && fret - base + 1));
  const hand = fingers.some(Boolean)
    ? ` fingers ${fingers.map((finger) => fingerName(finger ?? 0)).join(' ')}`
    : '';
  return `{define: ${label} base-fret ${base} frets ${places.join(' ')}${hand}}`;
}

/**
 * A `{define}` for each shape, and the label of each chord. The song's shape for G is `G`, and one
 * that a chord has to itself is `G(v2)`. `spell` gives the name as it is written.
 */
export function defineShapes(
  song: Body,
  spell: (name: string) => string,
): { labelOf: (chord: Chord) => string; definitions: string[] } {
  const labels = new Map<Chord, string>();
  const variants = new Map<string, Map<string, string>>();
  const defined = new Map<string, Shape>();
  function labelFor(name: string, shape: Shape | undefined, isOwn: boolean): string {
    const { voicing, pinned, ownFingers } = shape ?? {};
    const key = [isOwn, voicing?.frets, voicing?.fingers, pinned, ownFingers].join();
    const known = variants.get(name) ?? new Map<string, string>();
    if (!known.has(key)) {
      const label = known.size > 0 ? `${name}(v${known.size + 1})` : name;
      variants.set(name, known.set(key, label));
      if (shape?.voicing) defined.set(label, shape);
    }
    return known.get(key)!;
  }
  for (const chord of allChords(song)) {
    if (chord.name === null) continue;
    const name = spell(chord.name);
    const usual = labelFor(name, song.shapes[chord.name], false);
    labels.set(chord, chord.shape ? labelFor(name, chord.shape, true) : usual);
  }

  // A definition is read as pinned, with its fingers, unless one of these lists has it.
  const listing = (directive: string, has: (shape: Shape) => unknown): string[] => {
    const listed = [...defined].flatMap(([label, shape]) => (has(shape) ? label : []));
    return listed.length > 0 ? [`{${directive}: ${listed.join(' ')}}`] : [];
  };
  return {
    labelOf: (chord) => labels.get(chord) ?? SILENCE,
    definitions: [
      ...[...defined].map(([label, { voicing }]) => writeDefinition(label, voicing!)),
      ...listing('x_free_shapes', ({ pinned }) => !pinned),
      ...listing('x_free_fingers', ({ pinned, ownFingers }) => pinned && !ownFingers),
    ],
  };
}
