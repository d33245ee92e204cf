import { fingerName, FINGERS, THUMB } from './fingers';
import type { Barre, Finger, Voicing } from './types';

export type Reshape = 'flatten' | 'extend' | 'release' | 'shorten';

export type FingerMove = {
  finger: Finger;
  fromString: number;
  fromFret: number;
  toString: number;
  toFret: number;
  /** Set when the finger stays at its fret, but must cover more strings or fewer. */
  reshape?: Reshape;
};

export type Transition = {
  held: Finger[];
  moved: FingerMove[];
  lifted: Finger[];
  placed: Finger[];
  cost: number;
};

const MUTE_CHANGE_COST = 2;
const SHIFT_COST_PER_FRET = 3 / 12;

/** Where a finger lies. A fingertip is a barre over one string. */
export function placeOf({ fingers, frets }: Voicing, finger: Finger): Barre | null {
  const fromString = fingers.indexOf(finger);
  if (fromString < 0) return null;
  const toString = fingers.lastIndexOf(finger);
  // The player can put one finger on two frets. Then only its lowest string counts.
  return {
    fret: frets[fromString]!,
    fromString,
    toString: frets[toString] === frets[fromString] ? toString : fromString,
  };
}

/** Voices are paired by string, so a voice moves as many semitones as its string moves frets. */
export function transitionCost(from: Voicing, to: Voicing): number {
  let cost = 0;
  for (let string = 0; string < from.frets.length; string++) {
    const before = from.frets[string];
    const after = to.frets[string];
    if (before === after) continue;
    if (before === null || after === null) cost += MUTE_CHANGE_COST;
    else cost += before > after ? before - after : after - before;
  }
  return cost + Math.abs(from.baseFret - to.baseFret) * SHIFT_COST_PER_FRET;
}

function covers(outer: Barre, inner: Barre): boolean {
  return (
    outer.fret === inner.fret &&
    outer.fromString <= inner.fromString &&
    outer.toString >= inner.toString
  );
}

function reshapeOf(before: Barre, after: Barre): Reshape | undefined {
  if (covers(after, before)) return before.fromString === before.toString ? 'flatten' : 'extend';
  if (covers(before, after)) return after.fromString === after.toString ? 'release' : 'shorten';
  return undefined;
}

/** C (x32010) to Am (x02210) holds fingers 1 and 2, and moves finger 3. */
export function describeTransition(from: Voicing, to: Voicing): Transition {
  const transition: Transition = {
    held: [],
    moved: [],
    lifted: [],
    placed: [],
    cost: transitionCost(from, to),
  };
  for (const finger of FINGERS) {
    const before = placeOf(from, finger);
    const after = placeOf(to, finger);
    if (!before || !after) {
      if (before) transition.lifted.push(finger);
      if (after) transition.placed.push(finger);
    } else if (covers(before, after) && covers(after, before)) {
      transition.held.push(finger);
    } else {
      transition.moved.push({
        finger,
        fromString: before.fromString,
        fromFret: before.fret,
        toString: after.fromString,
        toFret: after.fret,
        reshape: reshapeOf(before, after),
      });
    }
  }
  return transition;
}

/** "2 held, 1 moved", with lifted and placed fingers when there are any. */
export function countLine({ held, moved, lifted, placed }: Transition): string {
  const parts = [`${held.length} held`, `${moved.length} moved`];
  if (lifted.length > 0) parts.push(`${lifted.length} lifted`);
  if (placed.length > 0) parts.push(`${placed.length} placed`);
  return parts.join(', ');
}

const RESHAPE_WORDS: Record<Reshape, (finger: Finger) => string> = {
  flatten: (finger) => `Flatten finger ${fingerName(finger)}`,
  extend: (finger) => `Extend the barre of finger ${fingerName(finger)}`,
  release: (finger) => `Release the barre of finger ${fingerName(finger)}`,
  shorten: (finger) => `Shorten the barre of finger ${fingerName(finger)}`,
};

/** "Hold fingers 1, 2 · Move finger 3" */
export function fingerLine({ held, moved, lifted, placed }: Transition): string {
  function phrase(verb: string, digits: Finger[]): string[] {
    const fingers = digits.filter((finger) => finger !== THUMB);
    const parts = [
      fingers.length > 0 && `finger${fingers.length > 1 ? 's' : ''} ${fingers.join(', ')}`,
      digits.includes(THUMB) && 'the thumb',
    ];
    return digits.length > 0 ? [`${verb} ${parts.filter(Boolean).join(' and ')}`] : [];
  }
  return [
    ...phrase('Hold', held),
    ...moved.flatMap(({ finger, reshape }) => (reshape ? RESHAPE_WORDS[reshape](finger) : [])),
    ...phrase(
      'Move',
      moved.flatMap(({ finger, reshape }) => (reshape ? [] : finger)),
    ),
    ...phrase('Lift', lifted),
    ...phrase('Place', placed),
  ].join(' · ');
}
