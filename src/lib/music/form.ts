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
  const frets: (number | null)[] = [];
  for (let shift = 4 * (strings - 1); shift >= 0; shift -= 4) {
    const code = (form >> shift) & 15;
    frets.push(code === MUTED ? null : code === OPEN ? 0 : baseFret + code - AT_BASE);
  }
  return frets;
}

const frettedBits = (form: number): number =>
  ((form >> 1) | (form >> 2) | (form >> 3)) & EACH_STRING;

export const hasOpenString = (form: number): boolean =>
  (form & EACH_STRING & ~((form >> 1) | (form >> 2) | (form >> 3))) !== 0;

export const hasMutedString = (form: number, strings: number): boolean =>
  ((form | (form >> 1) | (form >> 2) | (form >> 3)) & EACH_STRING) !==
  EACH_STRING >> (4 * (7 - strings));

type Placed = { form: number; baseFret: number };

/** Those of `shapes` that become `part` when some of their strings are muted, or none. */
export function wholesOf<Shape extends Placed>(
  { form, baseFret }: Placed,
  shapes: Shape[],
): Shape[] {
  const fretted = frettedBits(form);
  const sounding = (fretted | (form & EACH_STRING)) * 15;
  const wholes: Shape[] = [];
  for (let at = 0; at < shapes.length; at++) {
    const whole = shapes[at];
    // Muting a whole's lowest finger leaves a part that lies further up.
    const above = fretted && baseFret - whole.baseFret;
    if (above < 0 || above > 7) continue;
    if ((whole.form & sounding) === form + above * fretted) wholes.push(whole);
  }
  return wholes;
}
