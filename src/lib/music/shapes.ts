import { fingerName, FINGERS, fingerShape, THUMB } from './fingers';
import type { Finger, Frets, Voicing } from './types';

/** The MIDI pitches of a shape, in string order. */
export function soundingPitches(frets: Frets, pitches: readonly number[]): number[] {
  const sounding: number[] = [];
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret !== null) sounding.push(pitches[string] + fret);
  }
  return sounding;
}

/** The MIDI pitch of a shape's bass. */
export function lowestPitch(frets: Frets, pitches: readonly number[]): number {
  let lowest = Infinity;
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret !== null && pitches[string] + fret < lowest) lowest = pitches[string] + fret;
  }
  return lowest;
}

/** The string with the lowest pitch, which is not always the lowest string, or -1. */
export function bassString(frets: Frets, pitches: readonly number[]): number {
  const lowest = lowestPitch(frets, pitches);
  return frets.findIndex((fret, string) => fret !== null && pitches[string] + fret === lowest);
}

/** `'x32010'`, with dashes between the frets when one is above 9. */
export function formatShape(frets: Frets): string {
  const separator = frets.some((fret) => fret !== null && fret > 9) ? '-' : '';
  return frets.map((fret) => fret ?? 'x').join(separator);
}

export function isSameShape(one: Frets | undefined, other: Frets | undefined): boolean {
  if (one === other) return true;
  return !!one && one.length === other?.length && one.every((fret, at) => fret === other[at]);
}

/** The lowest fret that is pressed, or 0 if none is. */
export function baseFretOf(frets: Frets): number {
  const fretted = frets.filter((fret): fret is number => !!fret);
  return fretted.length > 0 ? Math.min(...fretted) : 0;
}

/** Whether one finger lies across more than two strings. */
export function hasWideBarre({ barres }: Pick<Voicing, 'barres'>): boolean {
  return barres.some(({ fromString, toString }) => toString - fromString > 1);
}

/** A C or G shape in full, as in `476454`: one of the lowest three notes is three frets above the barre. */
export function isFullCOrGShape(voicing: Pick<Voicing, 'frets' | 'barres'>): boolean {
  if (!hasWideBarre(voicing)) return false;
  const sounding = voicing.frets.filter((fret) => fret !== null);
  const far = baseFretOf(voicing.frets) + 3;
  return sounding.length >= 5 && sounding.slice(0, 3).some((fret) => fret >= far);
}

/** A shape that no search found, such as one tapped in. If no hand can play it, it has no fingers. */
export function voicingOf(frets: Frets, hand?: { thumb: boolean }): Voicing {
  const fingering = fingerShape(frets, hand) ?? {
    fingers: frets.map((fret) => (fret === 0 ? 0 : null)),
    barres: [],
  };
  return { frets, ...fingering, baseFret: baseFretOf(frets), score: 0 };
}

/** A shape with the fingers given. A finger on several strings at one fret is a barre, if no lower note lies between. */
export function withFingers(frets: Frets, fingers: Voicing['fingers']): Voicing {
  const barres = FINGERS.flatMap((finger) => {
    const [fromString, toString] = [fingers.indexOf(finger), fingers.lastIndexOf(finger)];
    const fret = frets[fromString]!;
    const liesFlat = frets.every((under, string) =>
      fingers[string] === finger
        ? under === fret
        : string < fromString || string > toString || (under ?? fret) >= fret,
    );
    return fromString < toString && liesFlat ? { fret, fromString, toString } : [];
  });
  return { frets, fingers, barres, baseFret: baseFretOf(frets), score: 0 };
}

/** The widest span that any setting allows. */
export const MAX_SPAN = 6;

export function spanOf(frets: Frets): number {
  const fretted = frets.filter((fret): fret is number => !!fret);
  return fretted.length > 0 ? Math.max(...fretted) - Math.min(...fretted) : 0;
}

/** The same shape further along the neck. Null if it has an open string, or would leave the neck. */
export function slid(voicing: Voicing, by: number, maxFret: number): Voicing | null {
  if (by === 0) return voicing;
  const frets: Frets = voicing.frets.map((fret) => fret && fret + by);
  if (frets.some((fret) => fret !== null && (fret < 1 || fret > maxFret))) return null;
  const barres = voicing.barres.map((barre) => ({ ...barre, fret: barre.fret + by }));
  return { ...voicing, frets, barres, baseFret: voicing.baseFret + by };
}

/** Why a hand could hardly take these fingers, or null. It is only a warning: the fingers are kept. */
export function fingeringRemark({ frets, fingers, barres }: Voicing): string | null {
  const fretOf = (finger: Finger): number | null => frets[fingers.indexOf(finger)] ?? null;
  for (const finger of FINGERS) {
    const isSplit =
      fingers.indexOf(finger) !== fingers.lastIndexOf(finger) &&
      !barres.some(({ fromString }) => fingers[fromString] === finger);
    if (isSplit) return `Finger ${fingerName(finger)} is in two places at once`;
    const crossed = FINGERS.find(
      (lower) =>
        lower < finger && finger !== THUMB && fretOf(lower)! > (fretOf(finger) ?? Infinity),
    );
    if (crossed) return `Fingers ${crossed} and ${finger} cross`;
  }
  return fingers.lastIndexOf(THUMB) > 1 ? 'The thumb can hardly reach that string' : null;
}

/** Reads `x54030`, or frets parted by dashes, spaces, commas or dots. Null if the text is no list of frets. */
export function parseShape(text: string): Frets | null {
  const plain = text.normalize('NFKC').trim().toLowerCase().replace(/[×✕]/g, 'x');
  if (!/^[x\d][xo\d\s,.\-–—]{3,40}$/.test(plain)) return null;
  const cells = /[^xo\d]/.test(plain) ? plain.match(/[xo]|\d+/g)! : [...plain];
  return cells.map((cell) => (cell === 'x' ? null : cell === 'o' ? 0 : Number(cell)));
}
