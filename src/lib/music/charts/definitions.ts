import { soundsChord } from '../names/chord';
import { parseChord } from '../names/parseChord';
import { chordKey } from '../names/print';
import { baseFretOf, formatShape, soundingPitches, voicingOf } from '../shapes';
import { FINGERS, gripOf } from '../transition';
import type { ChordSpec, Finger, Frets, Voicing } from '../types';
import type { Unread } from './chart';
import { VARIANT } from './tokens';

// ChordPro's `{define: G base-fret 1 frets 3 2 0 0 0 3 fingers 2 1 0 0 0 3}`.

const LAST_FRET = 24;
/** A shape that ends within these frets is written from the nut. */
const NUT_FRETS = 4;

/** The positions after a keyword. Some files leave out the spaces between them. */
function positions(value: string, keyword: string): string[] {
  const list = new RegExp(`\\b${keyword}:?((?:[ ,]+(?:-1|[\\dxnot-]+)(?![^ ,]))+)`, 'i').exec(
    value,
  );
  const parts = list?.[1].match(/[^ ,]+/g) ?? [];
  return parts.length === 1 ? [...parts[0]] : parts;
}

function fretsOf(value: string): Frets {
  const base = Math.max(1, Number(/\bbase[-_]?fret:? (\d+)/i.exec(value)?.[1] ?? 1));
  return positions(value, 'frets').map((place) =>
    /^[0o]$/i.test(place) ? 0 : /^\d+$/.test(place) ? Number(place) + base - 1 : null,
  );
}

/** The written fingers, if they press every fret and each lies along one. */
function withFingers(frets: Frets, written: string[]): Voicing | null {
  const fingers = frets.map(
    (fret, string) => fret && Number(written[string]),
  ) as Voicing['fingers'];
  if (frets.some((fret, string) => fret && !FINGERS.includes(fingers[string] as Finger)))
    return null;
  const voicing: Voicing = { frets, fingers, barres: [], baseFret: baseFretOf(frets), score: 0 };
  for (const finger of FINGERS) {
    const grip = gripOf(voicing, finger);
    if (!grip || grip.fromString === grip.toString) continue;
    const { fret, fromString, toString } = grip;
    const isFlat = frets.every((own, string) =>
      fingers[string] === finger
        ? own === fret
        : string < fromString || string > toString || (own ?? fret) >= fret,
    );
    if (!isFlat) return null;
    voicing.barres.push(grip);
  }
  return voicing;
}

/** The shape, or why it cannot be the chord's. */
function shapeOf(value: string, chord: ChordSpec, pitches: readonly number[]): Voicing | string {
  const frets = fretsOf(value);
  if (frets.length === 0) return 'Its frets cannot be read';
  if (frets.length !== pitches.length)
    return `It is for ${frets.length} strings, and this guitar has ${pitches.length}`;
  if (frets.some((fret) => fret! > LAST_FRET)) return `It goes past fret ${LAST_FRET}`;
  if (!soundsChord(soundingPitches(frets, pitches), chord))
    return `${formatShape(frets)} is not ${chord.display} in this tuning`;
  return withFingers(frets, positions(value, 'fingers')) ?? voicingOf(frets);
}

function identify(label: string): { key: string; chord: ChordSpec } | undefined {
  const [, name = label, variant = ''] = VARIANT.exec(label) ?? [];
  const parsed = parseChord(name);
  return parsed.ok ? { key: chordKey(parsed.chord) + variant, chord: parsed.chord } : undefined;
}

type Definition = { line: number; label: string; value: string; shape?: Voicing | string };

export type Definitions = {
  /** From this line on, the chord has that line's shape. */
  reach: (at: number) => void;
  /** A definition that does not fit is put in `unread` when it is first asked for. */
  shapeFor: (label: string) => Voicing | undefined;
};

/** `values` has an entry for each line of the text. A chord's first definition also holds above it. */
export function createDefinitions(
  values: (string | undefined)[],
  pitches: readonly number[],
  unread: Unread[],
): Definitions {
  const identities = new Map<string, ReturnType<typeof identify>>();
  function identityOf(label: string): ReturnType<typeof identify> {
    if (!identities.has(label)) identities.set(label, identify(label));
    return identities.get(label);
  }
  const byLine = values.map((value, at): Definition | undefined =>
    value ? { line: at + 1, label: value.split(' ', 1)[0].replace(/:$/, ''), value } : undefined,
  );
  const current = new Map<string, Definition>();
  function reach(at: number): void {
    const definition = byLine[at];
    const identity = definition && identityOf(definition.label);
    if (identity) current.set(identity.key, definition);
  }
  for (let at = values.length - 1; at >= 0; at--) reach(at);

  return {
    reach,
    shapeFor(label) {
      const identity = current.size > 0 ? identityOf(label) : undefined;
      const definition = identity && current.get(identity.key);
      if (!definition) return undefined;
      if (!definition.shape) {
        const shape = (definition.shape = shapeOf(definition.value, identity.chord, pitches));
        if (typeof shape === 'string')
          unread.push({
            line: definition.line,
            token: `{define: ${definition.label}}`,
            error: shape,
          });
      }
      return typeof definition.shape === 'object' ? definition.shape : undefined;
    },
  };
}

export function writeDefinition(label: string, { frets, fingers, baseFret }: Voicing): string {
  const top = Math.max(...frets.map(Number));
  // ChordSheetJS, which many songbooks use, reads only one digit of each number.
  const base = top <= NUT_FRETS ? 1 : top < 2 * 9 ? Math.min(baseFret, 9) : baseFret;
  const places = frets.map((fret) => (fret === null ? 'x' : fret && fret - base + 1));
  const hand = fingers.some(Boolean) ? ` fingers ${fingers.map((own) => own ?? 0).join(' ')}` : '';
  return `{define: ${label} base-fret ${base} frets ${places.join(' ')}${hand}}`;
}
