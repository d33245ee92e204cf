import type { Frets } from './types';

// A form is a shape wherever it lies on the neck, as one small integer: four bits a string, lowest
// string first, for muted, open, or the frets above the lowest finger. So x35553 is 0x024442.

export const MUTED = 0;
export const OPEN = 1;
export const AT_BASE = 2;
const EACH_STRING = 0x1111111;

export function formOf(frets: Frets, baseFret: number): number {
  let form = 0;
  for (const fret of frets)
    form = (form << 4) | (fret === null ? MUTED : fret === 0 ? OPEN : AT_BASE + fret - baseFret);
  return form;
}

export function fretsOfForm(form: number, baseFret: number, strings: number): Frets {
  const frets = new Array<number | null>(strings);
  for (let string = strings - 1; string >= 0; string--, form >>= 4) {
    const code = form & 15;
    frets[string] = code === MUTED ? null : code === OPEN ? 0 : baseFret + code - AT_BASE;
  }
  return frets;
}

/** A 1 for each string that sounds, so x35553 gives 0x011111. */
export const soundingOf = (form: number): number =>
  (form | (form >> 1) | (form >> 2) | (form >> 3)) & EACH_STRING;

export const hasOpenString = (form: number): boolean =>
  (form & EACH_STRING & ~((form >> 1) | (form >> 2) | (form >> 3))) !== 0;

/** As in `x32010`, but not `x02210`. */
export function hasOpenBetweenFingers(form: number): boolean {
  const fretted = ((form >> 1) | (form >> 2) | (form >> 3)) & EACH_STRING;
  const between = (1 << (31 - Math.clz32(fretted))) - (fretted & -fretted);
  return (form & EACH_STRING & ~fretted & between) !== 0;
}

/** Whether the finger on the bass note mutes the next string, as in `3x343x`. */
export function skipsAfterBass(form: number): boolean {
  const bassShift = (31 - Math.clz32(form)) & ~3;
  return form >> bassShift !== OPEN && ((form >> (bassShift - 4)) & 15) === MUTED;
}

type Placed = { form: number; baseFret: number };

type Sounded = Placed & { bass: number };

/** Whether any of `shapes` becomes this one when some of its strings are muted, and if so, whether one keeps its bass. */
export function partOf(
  { form, baseFret, bass }: Sounded,
  shapes: Sounded[],
): 'none' | 'sameBass' | 'otherBass' {
  const fretted = ((form >> 1) | (form >> 2) | (form >> 3)) & EACH_STRING;
  const sounding = (fretted | (form & EACH_STRING)) * 15;
  // Muting a whole's lowest finger leaves a part that lies further up, so both are seen from the nut.
  const fromNut = form + baseFret * fretted;
  let isPart = false;
  for (let at = shapes.length - 1; at >= 0; at--) {
    const whole = shapes[at];
    if ((whole.form & sounding) + whole.baseFret * fretted !== fromNut) continue;
    if (fretted && (whole.baseFret > baseFret || baseFret - whole.baseFret > 7)) continue;
    if (whole.bass === bass) return 'sameBass';
    isPart = true;
  }
  return isPart ? 'otherBass' : 'none';
}

/** One number for a string and its fret, or MUTED. The top string is 1 here. */
export function noteOn({ form, baseFret }: Placed, stringNumber: number): number {
  const code = (form >> (4 * stringNumber - 4)) & 15;
  return code && 32 * stringNumber + (code === OPEN ? code : code + baseFret);
}

/** The shape with the lower fret on the lowest string that differs comes first, and a mute last. */
export function byFrets(one: Placed, other: Placed): number {
  for (let shift = 24; shift >= 0; shift -= 4) {
    const ours = (one.form >> shift) & 15;
    const theirs = (other.form >> shift) & 15;
    const order =
      ours === MUTED || theirs === MUTED
        ? theirs - ours
        : ours - theirs + (ours === OPEN || theirs === OPEN ? 0 : one.baseFret - other.baseFret);
    if (order !== 0) return order;
  }
  return 0;
}
