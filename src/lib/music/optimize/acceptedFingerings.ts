import { easiestFingering, frettedStrings, INDEX, UNTAUGHT, type Fingering } from '../fingers';
import type { Frets } from '../types';

/** How much harder than the easiest a fingering may be, and still be one that a teacher would accept. */
const ACCEPTED_EFFORT = 16;

/** For the little finger inside the shape, as in a D played with 2, 4 and 3. It must hold two notes to pay. */
const CRAMPED = 14;
const isCramped = ({ fingers }: Fingering): boolean =>
  fingers.includes(4) && fingers.slice(fingers.lastIndexOf(4) + 1).some(Boolean);

/** The most by which two fingers are further apart in frets than in number. */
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

/** The fingerings that a teacher would accept, easiest first. None if the shape has no taught grip. */
export function acceptedFingerings(frets: Frets): Fingering[] {
  const easiest = easiestFingering(frets, UNTAUGHT);
  const all: Fingering[] = [];
  if (easiest) easiestFingering(frets, easiest.effort + ACCEPTED_EFFORT, all);
  // It must also lie the same way: the same barres of the index, no others added, and no wider reach.
  const indexBarres = ({ fingers, barres }: Fingering): string =>
    JSON.stringify(barres.filter(({ fromString }) => fingers[fromString] === INDEX));
  const liesAlike = (own: Fingering): boolean =>
    own.barres.length <= easiest!.barres.length &&
    indexBarres(own) === indexBarres(easiest!) &&
    reachOf(frets, own) <= reachOf(frets, easiest!);
  return all
    .filter(liesAlike)
    .flatMap((own) => [own, ...withIndexTucked(frets, own)])
    .map((own) =>
      isCramped(own) && !isCramped(easiest!) ? { ...own, effort: own.effort + CRAMPED } : own,
    )
    .sort((one, other) => one.effort - other.effort);
}
