import {
  easiestFingering,
  frettedStrings,
  RING,
  THUMB,
  UNTAUGHT,
  usualFingering,
  type Fingering,
} from '../fingers';
import { baseFretOf, isSameShape, spanOf } from '../shapes';
import type { Frets } from '../types';
import { crowdsFingertips } from './faults';

/** How much harder than the easiest a fingering may be, and still be one that a teacher would accept. */
const ACCEPTED_EFFORT = 16;

/** The little finger inside the shape, as in a D played with 2, 4 and 3. */
const isCramped = ({ fingers }: Fingering): boolean =>
  fingers.includes(4) && fingers.slice(fingers.lastIndexOf(4) + 1).some(Boolean);

/** How many fingers are left out between those in use, as the middle is in an A played with 1, 3 and 4. */
function idleWithin({ fingers }: Fingering): number {
  const used = fingers.flatMap((finger) => finger || []);
  return Math.max(...used) - Math.min(...used) + 1 - used.length;
}

/** The widest stretch beyond one finger a fret. Fingers 1 and 2 on frets 1 and 3 give 1. */
function reachOf(frets: Frets, { fingers }: Fingering): number {
  const strings = frettedStrings(frets);
  const gaps = strings
    .slice(1)
    .map(
      (string, at) =>
        frets[string]! - frets[strings[at]]! - (fingers[string]! - fingers[strings[at]]!),
    );
  return Math.max(0, ...gaps);
}

/** Fingers 1, 2 and 3 in a row at one fret can also go 2, 1, 3, as is taught for A. */
function withIndexTucked(frets: Frets, fingering: Fingering): Fingering[] {
  const first = fingering.fingers.indexOf(1);
  const isRow =
    fingering.barres.length === 0 &&
    [1, 2].every(
      (next) =>
        fingering.fingers[first + next] === next + 1 && frets[first + next] === frets[first],
    );
  if (!isRow) return [];
  const fingers = fingering.fingers.map((finger) => (finger === 1 ? 2 : finger === 2 ? 1 : finger));
  return [{ ...fingering, fingers, effort: fingering.effort + 1 }];
}

/** A short barre can also be played with fingertips, as x5777x is with 1, 2, 3 and 4. */
function withFingertips(frets: Frets, usual: Fingering, all: Fingering[]): Fingering[] {
  return all
    .filter(
      (other) =>
        other.barres.length === 0 &&
        !isCramped(other) &&
        !crowdsFingertips({ ...other, frets, baseFret: baseFretOf(frets) }) &&
        reachOf(frets, other) <= Math.max(1, reachOf(frets, usual)),
    )
    .sort((one, other) => one.effort - other.effort)
    .slice(0, 1);
}

/**
 * The usual fingering, then any others that books teach: the whole hand a finger higher in E and Am,
 * the little finger in Dm, and any easy one for a shape that leaves the first fret free, such as G,
 * A and Em. None if the shape has no taught fingering.
 */
export function acceptedFingerings(frets: Frets, thumb: boolean): Fingering[] {
  const usual = usualFingering(frets, UNTAUGHT, thumb);
  if (!usual) return [];
  if (usual.fingers.includes(THUMB)) return [usual];
  const all: Fingering[] = [];
  easiestFingering(frets, usual.effort + ACCEPTED_EFFORT, all);
  if (usual.barres.length > 0) return [usual, ...withFingertips(frets, usual, all)];
  const isFull =
    frets.filter(Boolean).length === 3 && frets.filter((fret) => fret !== null).length >= 5;
  const isShifted = ({ fingers }: Fingering): boolean =>
    new Set(fingers.flatMap((finger, string) => (finger ? finger - usual.fingers[string]! : [])))
      .size === 1;
  const savesRing = ({ fingers }: Fingering): boolean =>
    frets.includes(0) &&
    frets.includes(3) &&
    fingers.every((finger, string) => Math.min(finger!, RING) === (usual.fingers[string] ?? 0));
  // Nobody is taught the little finger for one or two notes at the first two frets.
  const isSmall = frets.filter(Boolean).length <= 2 && frets.every((fret) => (fret ?? 0) <= 2);
  const liesAlike = (other: Fingering): boolean =>
    other.barres.length === 0 &&
    !(isSmall && other.fingers.includes(4)) &&
    (!frets.includes(1) ||
      isSameShape(other.fingers, usual.fingers) ||
      (isFull ? spanOf(frets) <= 1 && isShifted(other) : savesRing(other))) &&
    (frets.includes(1) || !isFull || idleWithin(other) <= idleWithin(usual)) &&
    reachOf(frets, other) <= reachOf(frets, usual) &&
    (isCramped(usual) || !isCramped(other) || frets.includes(1));
  return all
    .filter(liesAlike)
    .flatMap((other) => [other, ...withIndexTucked(frets, other)])
    .sort((one, other) => one.effort - other.effort);
}
