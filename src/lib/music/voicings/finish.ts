import { LITTLE, OPEN_POSITION, UNTAUGHT, usualFingering, type Fingering } from '../fingers';
import { fretsOfForm, hasOpenString } from '../form';
import { isFullCOrGShape } from '../shapes';
import type { Barre, Frets, Voicing } from '../types';
import type { Found } from './score';
import { WEIGHT, type Weights } from './weights';

type CostedFingering = Fingering & { cost: number };

/** A shape with the fingering of its form, which its cost includes. */
export type Candidate = Omit<Found, 'least'> & { fingering: CostedFingering; isDemoted: boolean };

/**
 * Null if the shape has no fingering that a teacher would show, or costs `ceiling` or more with it.
 * `isUnwanted` is asked only before a new form is fingered, which is the slow part.
 */
export type Finish = (
  shape: Found,
  ceiling: number,
  isUnwanted?: (shape: Found) => boolean,
) => Candidate | null;

export function fingeringCost(
  frets: Frets,
  { barres, effort, fingers }: Fingering,
  weight: Weights = WEIGHT,
): number {
  let cost = (effort * weight.effort) / 10;
  const first = frets.findIndex(Boolean);
  for (let at = 0; at < barres.length; at++) {
    const { fret, fromString, toString } = barres[at];
    let string = fromString;
    while (string < toString && frets[string] === fret) string++;
    if (string === toString) cost += weight.flatBarre;
    else if (frets.some((other) => other && other < fret)) cost += weight.buriedBarre;
    else cost += first < fromString ? weight.barreBehindBass : weight.fullBarre;
    const isFarReach = frets[first]! - fret >= 2 && fromString - first >= 4;
    if (isFarReach && frets.slice(first, fromString).includes(0)) cost += weight.reachOverOpen;
  }
  if (barres.length > 0 && isFullCOrGShape({ frets, barres })) cost += weight.farFromBarre;
  const isLittleWithOpen = barres.length === 0 && fingers.includes(LITTLE) && frets.includes(0);
  return isLittleWithOpen ? cost + weight.littleFingerWithOpen : cost;
}

/** The size of the cache, which is enough for a few hundred chords. */
const MAX_REMEMBERED = 30_000;
const known: Map<number, CostedFingering | null>[] = [];

/** A form is fingered and costed once, and then slid along the neck. */
export function createFinisher(strings: number, thumb: boolean): Finish {
  const hand = (2 * strings + Number(thumb)) * (OPEN_POSITION + 1);
  return (shape, ceiling, isUnwanted) => {
    const { form, baseFret, bass, cost: soFar } = shape;
    // Only in the open position does a fingering depend on its frets.
    const place = baseFret <= OPEN_POSITION && hasOpenString(form) ? baseFret : 0;
    const forms = (known[hand + place] ??= new Map());
    let fingering = forms.get(form);
    if (fingering === undefined) {
      if (isUnwanted?.(shape)) return null;
      if (forms.size === MAX_REMEMBERED) forms.clear();
      const frets = fretsOfForm(form, baseFret, strings);
      const found = usualFingering(frets, UNTAUGHT, thumb);
      fingering = found && {
        fingers: found.fingers,
        barres: found.barres,
        effort: found.effort,
        cost: Math.round(fingeringCost(frets, found)),
      };
      forms.set(form, fingering);
    }
    if (!fingering || soFar + fingering.cost >= ceiling) return null;
    return { form, baseFret, bass, cost: soFar + fingering.cost, fingering, isDemoted: false };
  };
}

export function listed({ form, baseFret, cost, fingering }: Candidate): Voicing {
  const { fingers } = fingering;
  const frets = fretsOfForm(form, baseFret, fingers.length);
  const barres =
    fingering.barres.length === 0
      ? fingering.barres
      : fingering.barres.map(({ fromString, toString }: Barre) => ({
          fret: frets[fromString]!,
          fromString,
          toString,
        }));
  return { frets, fingers, barres, baseFret, score: cost / 10 };
}
