import type { Barre, Finger, Frets, Voicing } from './types';

/** What makes one fingering harder than another, in tenths of a point of a voicing's score. */
export const EFFORT = {
  /** For each fret of stretch beyond one finger a fret. Fingers 1 and 2 on frets 1 and 3 pay it once. */
  stretch: 13,
  littleFinger: 7,
  /** The middle and ring fingers part less easily than the others. */
  middleRingSpread: 6,
  /** The ring finger on the top string, where the little finger falls more naturally. */
  ringOnTop: 2,
  ringOnTopAfterIndex: 8,
  /** In the open position finger 1 belongs on fret 1, and so on. On a bass string, each fret higher costs this. */
  offHome: 1,
  /** The middle finger at fret 3 of a treble string, in the open position. */
  middleOnThirdFret: 6,
  middleBarre: 16,
  ringBarre: 15,
  littleBarre: 22,
  /** Each string beyond two under the little finger. */
  wideLittleBarre: 14,
  /** A ring barre two frets above the index, while the middle finger reaches over to the bass. */
  farRingBarre: 15,
  /** A barre that must bend to let a string on its treble side ring. */
  barreBesideOpen: 10,
  barreBesideLower: 5,
  barreOverMute: 10,
  /** A barre under other fingers, in a compact shape that four fingertips could play. */
  needlessBarre: 15,
  thumb: 5,
};

/**
 * The effort of a grip that no teacher would show. It outweighs any other, so such a grip is chosen
 * only for a shape that has no better one.
 */
export const UNTAUGHT = 10_000;
/** The least effort of a barre by any finger but the index. */
export const LEAST_BARRE = Math.min(EFFORT.middleBarre, EFFORT.ringBarre, EFFORT.littleBarre);
/** The ring and little fingers may barre only within this many top strings. */
const UPPER_STRINGS = 4;

export const OPEN_POSITION = 3;

export const [INDEX, MIDDLE, RING, LITTLE, THUMB] = [1, 2, 3, 4, 5] as const;
export const FINGERS: Finger[] = [INDEX, MIDDLE, RING, LITTLE, THUMB];

/** 1 to 4, or T for the thumb. */
export const fingerName = (finger: number): string => (finger === THUMB ? 'T' : String(finger));

export type Fingering = Pick<Voicing, 'fingers' | 'barres'> & { effort: number };

/** The fretted strings by fret, then string. Sorted by hand, as this is the hottest path. */
export function frettedStrings(frets: Frets): number[] {
  const strings: number[] = [];
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (!fret) continue;
    let at = strings.length;
    for (; at > 0 && frets[strings[at - 1]]! > fret; at--) strings[at] = strings[at - 1];
    strings[at] = string;
  }
  return strings;
}

/** The effort of a barre. It is Infinity across an open or lower note. Only the index may cross a muted string. */
function barreEffort(
  frets: Frets,
  finger: number,
  from: number,
  to: number,
  isCompact: boolean,
): number {
  const fret = frets[from]!;
  let effort = 0;
  let isUnderFingers = false;
  let isOverMute = false;
  let notes = 2;
  for (let string = from + 1; string < to; string++) {
    const under = frets[string];
    if (under === null ? finger !== INDEX : under < fret) return Infinity;
    if (under === null) {
      effort += EFFORT.barreOverMute;
      isOverMute = true;
    } else if (under !== fret) isUnderFingers = true;
    else notes++;
  }
  // A barre that plays three notes earns its place, as in `xx1211`.
  if (((isUnderFingers && notes < 3) || isOverMute) && isCompact) effort += EFFORT.needlessBarre;

  let lowestBeside = fret;
  for (let string = to + 1; string < frets.length; string++) {
    const beside = frets[string] ?? fret;
    if (beside < lowestBeside) lowestBeside = beside;
  }
  if (lowestBeside < fret) {
    // Other fingers pin a barre flat, so it cannot bend clear of the next string.
    if (isUnderFingers) return UNTAUGHT;
    effort += lowestBeside ? EFFORT.barreBesideLower : EFFORT.barreBesideOpen;
  }
  if (finger >= RING && from < frets.length - UPPER_STRINGS) return UNTAUGHT;

  if (finger === LITTLE)
    return effort + EFFORT.littleBarre + (to - from - 1) * EFFORT.wideLittleBarre;
  return effort + (finger === RING ? EFFORT.ringBarre : finger === MIDDLE ? EFFORT.middleBarre : 0);
}

/** `chosen` has three bits for each of `strings`: the finger that starts there, or 0 under a barre. */
function readFingering(frets: Frets, strings: number[], chosen: number, effort: number): Fingering {
  const fingers = frets.slice() as Voicing['fingers'];
  const barres: Barre[] = [];
  for (let note = 0, fromString = 0, finger = 0; note < strings.length; note++, chosen >>= 3) {
    const string = strings[note];
    if (chosen & 7) {
      finger = chosen & 7;
      fromString = string;
    } else if ((chosen >> 3) & 7 || note === strings.length - 1)
      barres.push({ fret: frets[string]!, fromString, toString: string });
    fingers[string] = finger as Finger;
  }
  return { fingers, barres, effort };
}

/** `gap` is how many frets this note is above the last finger's. `above` is how many strings are higher. */
function fingertipEffort(
  finger: number,
  lastFinger: number,
  fret: number,
  gap: number,
  above: number,
  isOpenPosition: boolean,
): number {
  if (gap >= 3 && lastFinger >= MIDDLE && finger === lastFinger + 1) return UNTAUGHT;
  let effort = finger === LITTLE ? EFFORT.littleFinger : 0;
  if (gap > finger - lastFinger) effort += (gap - finger + lastFinger) * EFFORT.stretch;
  if (above === 0 && finger === RING)
    effort += lastFinger === INDEX ? EFFORT.ringOnTopAfterIndex : EFFORT.ringOnTop;
  if (!isOpenPosition) {
    if (gap === 1 && finger === RING && lastFinger === MIDDLE) effort += EFFORT.middleRingSpread;
  } else if (above >= 3) {
    if (fret > finger) effort += (fret - finger) * EFFORT.offHome;
  } else if (finger === MIDDLE && fret === 3) {
    effort += EFFORT.middleOnThirdFret;
  }
  return effort;
}

/**
 * Tries every fingering in which a higher finger is never on a lower fret: each finger takes the
 * next note, or bars the next few. Ties go to the lowest fingers. Null if none takes less effort
 * than the limit. Given `all`, it instead puts there every fingering under the limit.
 */
export function easiestFingering(
  frets: Frets,
  effortLimit: number,
  all?: Fingering[],
): Fingering | null {
  const strings = frettedStrings(frets);
  const count = strings.length;
  const lowFret = frets[strings[0]] ?? 0;
  const highFret = frets[strings[count - 1]] ?? 0;
  const isCompact = count <= 4 && highFret - lowFret <= 1;
  const isOpenPosition = highFret <= OPEN_POSITION && frets.includes(0);
  let easiest = 0;
  let leastEffort = effortLimit;

  // Fingers the notes from `first` on. It must leave one finger for each fret that is still to be played.
  function place(
    first: number,
    lastFinger: number,
    lastFret: number,
    chosen: number,
    spent: number,
    fretsLeft: number,
  ): void {
    if (first === count) {
      if (all) return void all.push(readFingering(frets, strings, chosen, spent));
      leastEffort = spent;
      easiest = chosen;
      return;
    }
    const from = strings[first];
    const fret = frets[from]!;
    const gap = fret - lastFret;
    const above = frets.length - 1 - from;
    const highestFinger = LITTLE + 1 - fretsLeft;
    let end = first;
    while (end + 1 < count && frets[strings[end + 1]] === fret) end++;
    // With two fingertips far apart on the lowest fret, a third cannot reach two frets higher.
    const isOutOfReach =
      gap >= 2 &&
      first === 2 &&
      chosen > 7 &&
      lastFret === lowFret &&
      strings[1] - strings[0] >= 3 &&
      from < strings[1];

    // A lone note at the third fret takes the ring finger, as in G `xxx003`, so the hand stays in place.
    const lowestFinger = count === 1 && isOpenPosition && fret === 3 ? RING : lastFinger + 1;
    for (let finger = lowestFinger; finger <= highestFinger; finger++) {
      const effort =
        spent +
        (isOutOfReach
          ? UNTAUGHT
          : fingertipEffort(finger, lastFinger, fret, gap, above, isOpenPosition));
      const shortest = finger === highestFinger ? end : first;
      for (let last = end; last >= shortest && effort < leastEffort; last--) {
        let total = effort;
        if (last > first) {
          total += barreEffort(frets, finger, from, strings[last], isCompact);
          if (finger === RING && gap === 0 && fret > lowFret + 1 && strings[first - 1] < strings[0])
            total += EFFORT.farRingBarre;
        }
        // The notes that are left may force a barre or the little finger.
        const spare = LITTLE - finger - (count - 1 - last);
        const ahead =
          spare < 0 ? LEAST_BARRE : spare === 0 && finger < LITTLE ? EFFORT.littleFinger : 0;
        if (total + ahead >= leastEffort) continue;
        const left = last === end ? fretsLeft - 1 : fretsLeft;
        place(last + 1, finger, fret, chosen | (finger << (3 * first)), total, left);
      }
    }
  }

  let distinctFrets = 0;
  for (let note = 0; note < count; note++) {
    if (note === 0 || frets[strings[note]] !== frets[strings[note - 1]]) distinctFrets++;
  }
  place(0, 0, lowFret, 0, 0, distinctFrets);
  return leastEffort === effortLimit ? null : readFingering(frets, strings, easiest, leastEffort);
}

/** With the thumb on the lowest string, if it lies within a fret of the index and the palm can reach round. */
function thumbFingering(frets: Frets, effortLimit: number): Fingering | null {
  const rest = frets[0]
    ? easiestFingering([null, ...frets.slice(1)], effortLimit - EFFORT.thumb)
    : null;
  const indexFret = rest && frets[rest.fingers.indexOf(INDEX)];
  if (!indexFret || Math.abs(indexFret - frets[0]!) > 1) return null;
  if (rest.barres.some(({ fromString }) => fromString < frets.length - UPPER_STRINGS + 1))
    return null;
  return {
    ...rest,
    fingers: [THUMB, ...rest.fingers.slice(1)],
    effort: rest.effort + EFFORT.thumb,
  };
}

/** The fingering of least effort under the limit, with the thumb if that is allowed and easier. */
export function usualFingering(frets: Frets, effortLimit: number, thumb = false): Fingering | null {
  const plain = easiestFingering(frets, effortLimit);
  return (thumb && thumbFingering(frets, plain?.effort ?? effortLimit)) || plain;
}

/** `xx0211` is fingered `xx0211`, with an index barre. Null when no hand can play the shape. */
export function fingerShape(
  frets: Frets,
  hand?: { thumb: boolean },
): Pick<Voicing, 'fingers' | 'barres'> | null {
  const fingering = usualFingering(frets, Infinity, hand?.thumb);
  return fingering && { fingers: fingering.fingers, barres: fingering.barres };
}
