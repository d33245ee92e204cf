const LETTERS = 'CDEFGAB';
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const PLAIN_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];

export function pitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

function shiftOf(accidentals: string): number {
  return accidentals[0] === 'b' ? -accidentals.length : accidentals.length;
}

/** `'Eb'` is 3. */
export function notePitchClass(note: string): number {
  return pitchClass(MAJOR_SCALE[LETTERS.indexOf(note[0])] + shiftOf(note.slice(1)));
}

/** `'b13'` is 13. */
export function degreeNumber(degree: string): number {
  return Number(degree.replace(/\D/g, ''));
}

/** `'b13'` is 8: semitones above the root, within the octave. */
export function degreeInterval(degree: string): number {
  const natural = MAJOR_SCALE[(degreeNumber(degree) - 1) % 7];
  return pitchClass(natural + shiftOf(degree.replace(/\d/g, '')));
}

/** `spellDegree('C', 'bb7')` is `'Bbb'`. */
export function spellDegree(root: string, degree: string): string {
  const letter = LETTERS[(LETTERS.indexOf(root[0]) + degreeNumber(degree) - 1) % 7];
  const target = notePitchClass(root) + degreeInterval(degree);
  const shift = pitchClass(target - notePitchClass(letter) + 6) - 6;
  return letter + (shift < 0 ? 'b' : '#').repeat(Math.abs(shift));
}

const PLAIN_DEGREES = ['1', 'b2', '2', 'b3', '3', '4', '#4', '5', 'b6', '6', 'b7', '7'];

/** The usual degree of an interval that no chord tone has named: 6 is `'#4'`. */
export function plainDegree(interval: number): string {
  return PLAIN_DEGREES[pitchClass(interval)];
}

/** The usual name of a note outside any chord: 70 is `'Bb'`. */
export function plainNoteName(pitch: number): string {
  return PLAIN_NAMES[pitchClass(pitch)];
}

const FLAT_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];
const SHARP_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** Steps from C round the circle of fifths: `'D'` is 2 and `'Bb'` is -2. */
export function fifthsFromC(note: string): number {
  return 'FCGDAEB'.indexOf(note[0]) - 1 + 7 * shiftOf(note.slice(1));
}

/** The note that `fifthsFromC` gives this number for. */
export function noteAtFifths(fifths: number): string {
  const shift = Math.floor((fifths + 1) / 7);
  return 'FCGDAEB'[fifths + 1 - 7 * shift] + (shift < 0 ? 'b' : '#').repeat(Math.abs(shift));
}

/** The note itself, unless it is one that charts avoid, such as Cb, E# or F##. */
export function everydayNote(note: string): string {
  return /Cb|Fb|B#|E#|.../.test(note) ? plainNoteName(notePitchClass(note)) : note;
}

/** Names notes all with flats or all with sharps, whichever keeps them nearer to one key. */
export function spellTogether(pitches: readonly number[]): string[] {
  const [flats, sharps] = [FLAT_NAMES, SHARP_NAMES].map((names) => {
    const notes = pitches.map((pitch) => names[pitchClass(pitch)]);
    const fifths = notes.map(fifthsFromC);
    return { notes, spread: Math.max(...fifths) - Math.min(...fifths) };
  });
  // A lone note, or its octaves, has no key to be near.
  if (flats.spread === 0) return pitches.map(plainNoteName);
  return sharps.spread < flats.spread ? sharps.notes : flats.notes;
}

export function octaveOf(pitch: number): number {
  return Math.floor(pitch / 12) - 1;
}

/** MIDI 40 is `'E2'`. */
export function pitchName(pitch: number): string {
  return plainNoteName(pitch) + String(octaveOf(pitch));
}

/** `'E2'` is 40, and anything but a note and its octave is NaN. */
export function pitchOfName(name: string): number {
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  if (!letter) return NaN;
  return 12 * (Number(octave) + 1) + notePitchClass(letter) + shiftOf(accidental);
}

/** A set of pitch classes as twelve bits, which keeps the searches fast without a JIT. */
export function pitchMask(semitones: readonly number[], root = 0): number {
  return semitones.reduce((mask, above) => mask | (1 << ((root + above) % 12)), 0);
}

export const MASK_SIZE = new Uint8Array(1 << 12);
for (let mask = 1; mask < MASK_SIZE.length; mask++) {
  MASK_SIZE[mask] = MASK_SIZE[mask >> 1] + (mask & 1);
}

export const STANDARD_TUNING = [40, 45, 50, 55, 59, 64];

/** Whether the top six strings are as far apart as in Standard, so that the usual shapes hold. */
export function hasUsualIntervals(pitches: readonly number[]): boolean {
  const top = pitches.slice(-STANDARD_TUNING.length);
  return STANDARD_TUNING.every(
    (pitch, string) => top[string] - pitch === top[0] - STANDARD_TUNING[0],
  );
}
