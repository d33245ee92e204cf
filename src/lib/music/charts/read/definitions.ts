import { FINGERS, THUMB } from '../../fingers';
import { soundsChord } from '../../names/chord';
import { parseChord } from '../../names/parseChord';
import { soundingPitches, voicingOf, withFingers } from '../../shapes';
import type { Shape } from '../../song/body';
import type { Finger, Frets, Voicing } from '../../types';
import { bestVoicings } from '../../voicings/findVoicings';
import type { SheetLine } from './sheetLine';

// ChordPro's `{define: G base-fret 1 frets 3 2 0 0 0 3 fingers 2 1 0 0 0 3}`.

const LAST_FRET = 24;
/** More than any definition needs. */
const LONGEST = 300;

type Definition = { line: SheetLine; label: string; value: string; read?: Shape | string };

/** Some files leave out the spaces between positions. */
function positionsIn(list = ''): string[] {
  const parts = list.match(/[^ ,]+/g) ?? [];
  return parts.length === 1 ? [...parts[0]] : parts;
}

const positionsAfter = (value: string, keyword: string): string[] =>
  positionsIn(
    new RegExp(`\\b${keyword}:?((?:[ ,]+(?:-1|[\\dxnot-]+)(?![^ ,]))+)`, 'i').exec(value)?.[1],
  );

function fretsAt(base: number, places: string[]): Frets {
  return places.map((place) =>
    /^[0o]$/i.test(place) ? 0 : /^\d+$/.test(place) ? Number(place) + Math.max(1, base) - 1 : null,
  );
}

/** The old form has no keywords: a base fret, then the strings, which some programs list from the highest. */
function oldFrets(value: string, isChord: (frets: Frets) => boolean): Frets {
  const [, base = '1', list] =
    /^(?:(\d{1,2}) )??((?:[\dxno-]{1,2}(?: |$)){6}|[\dxno-]{6,7})$/i.exec(value) ?? [];
  const frets = fretsAt(Number(base), positionsIn(list));
  const reversed = [...frets].reverse();
  return !isChord(frets) && isChord(reversed) ? reversed : frets;
}

function fretsOf(value: string, isChord: (frets: Frets) => boolean): Frets {
  const places = positionsAfter(value, 'frets');
  const base = Number(/\b(?:base[-_]?fret|offset):? (\d+)/i.exec(value)?.[1] ?? 1);
  return places.length > 0 ? fretsAt(base, places) : oldFrets(value, isChord);
}

function withWrittenFingers(frets: Frets, value: string): Shape {
  const written = positionsAfter(value, 'fingers').map((finger) =>
    /t/i.test(finger) ? THUMB : Number(finger),
  );
  const fingers = frets.map((fret, string) => fret && written[string]) as Voicing['fingers'];
  const isWhole = frets.every(
    (fret, string) => !fret || FINGERS.includes(fingers[string] as Finger),
  );
  return isWhole && frets.some(Boolean)
    ? { voicing: withFingers(frets, fingers), pinned: true, ownFingers: true }
    : { voicing: voicingOf(frets), pinned: true };
}

export type Definitions = {
  /** From this line on, its chord has its shape. */
  reach: (line: SheetLine) => void;
  shapeFor: (label: string, name: string) => Shape | undefined;
};

const definitionsIn = (lines: SheetLine[]): Definition[] =>
  lines.flatMap((line) => {
    const [, label, value] =
      /^\[?(\S+?)\]?:? (.*)$/.exec(line.definition?.slice(0, LONGEST) ?? '') ?? [];
    return label ? { line, label, value } : [];
  });

export const definesSixStrings = (lines: SheetLine[]): boolean =>
  definitionsIn(lines).some(({ value }) => fretsOf(value, () => true).length === 6);

/**
 * A shape belongs to the exact name that it is defined for, and a name's first definition also holds
 * above it. `fault` says why none can be used. `refuse` is told of one that will not do, on first use.
 */
export function createDefinitions(
  lines: SheetLine[],
  pitches: readonly number[],
  fault: string | null,
  refuse: (line: SheetLine, error: string) => void,
): Definitions {
  const byLine = new Map(definitionsIn(lines).map((definition) => [definition.line, definition]));
  const current = new Map(
    [...byLine.values()].reverse().map((definition) => [definition.label, definition]),
  );

  const freeShapes = new Set(lines.flatMap((line) => line.freeShapes ?? []));
  const freeFingers = new Set(lines.flatMap((line) => line.freeFingers ?? []));

  function read({ label, value }: Definition, name: string): Shape | string {
    const source = /\bcopy(?:all)? (\S+)/i.exec(value)?.[1];
    const parsed = parseChord(source ?? name);
    const copied = source && current.get(source)?.value;
    // A copy of a chord that the file does not define has that chord's usual shape.
    const usual =
      source && !copied && parsed.ok ? bestVoicings(1, parsed.chord, pitches).at(0) : undefined;
    const whole = copied && !/\bfrets\b/i.test(value) ? `${value} ${copied}` : value;
    const isChord = (frets: Frets): boolean =>
      parsed.ok && soundsChord(soundingPitches(frets, pitches), parsed.chord);
    const frets = usual?.frets ?? fretsOf(whole, isChord);
    if (frets.every((fret) => fret === null)) return 'Its frets cannot be read';
    if (frets.length !== pitches.length)
      return `It is for ${frets.length} strings, and this guitar has ${pitches.length}`;
    if (frets.some((fret) => fret! > LAST_FRET)) return `It goes past fret ${LAST_FRET}`;
    if (fault) return fault;
    const shape = withWrittenFingers(frets, whole);
    if (freeShapes.has(label)) return { voicing: shape.voicing };
    return freeFingers.has(label) ? { voicing: shape.voicing, pinned: true } : shape;
  }

  return {
    reach(line) {
      const definition = byLine.get(line);
      if (definition) current.set(definition.label, definition);
    },
    shapeFor(label, name) {
      const definition = current.get(label);
      if (definition && !definition.read) {
        definition.read = read(definition, name);
        if (typeof definition.read === 'string') refuse(definition.line, definition.read);
      }
      return typeof definition?.read === 'object' ? definition.read : undefined;
    },
  };
}
