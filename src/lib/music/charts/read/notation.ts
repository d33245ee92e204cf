import { parseChord } from '../../names/parseChord';
import { remembering } from '../../remembering';
import { SECTION_WORDS_WITH_H } from './vocabulary';

export const NOTATIONS = ['letters', 'german', 'solfege'] as const;
export type Notation = (typeof NOTATIONS)[number];

const SOLFEGE = /^(do|r[eé]|mi|fa|sol|la|si)([#b♭♯]?)/i;
const SOLFEGE_NOTES: Record<string, string> = {
  do: 'C',
  re: 'D',
  ré: 'D',
  mi: 'E',
  fa: 'F',
  sol: 'G',
  la: 'A',
  si: 'B',
};
/** Asus is A and sus, where Assus is As and sus. */
const GERMAN = /^([ae](?=s(?!us))|[a-h])(is|es|s(?!us)|[#b♭♯])?/i;
const GERMAN_ONLY = /^(?:[Hh]|[ACDFG]is|[CDG]es|[AE]s(?!us))|\/H/;
const ALSO_WORDS = /^(?:As|Es|Des|Dis|Ho|Hm|Halt|A|Am|[a-z].*)$/;

const HEADING_WITH_H = new RegExp(
  `^[\\W\\d]{0,4}(?:c\\w*: ?)?(?:${SECTION_WORDS_WITH_H})[\\W\\d]*$`,
  'i',
);

type Root = { note: string; rest: string };

function germanRoot(name: string): Root | null {
  const [whole, typed = '', sign = ''] = GERMAN.exec(name) ?? [];
  if (!whole) return null;
  const letter = typed.toUpperCase();
  const accidental = sign === 'is' ? '#' : /s/i.test(sign) ? 'b' : sign;
  const note = letter === 'B' && !accidental ? 'Bb' : letter.replace('H', 'B') + accidental;
  return { note, rest: name.slice(whole.length) };
}

function solfegeRoot(name: string): Root | null {
  const [whole, syllable = '', sign = ''] = SOLFEGE.exec(name) ?? [];
  if (!whole) return null;
  return {
    note: SOLFEGE_NOTES[syllable.toLowerCase()] + sign.toLowerCase(),
    rest: name.slice(whole.length),
  };
}

function germanQuality(name: string, rest: string): string {
  const quality = rest
    .replace(/^-?dur/i, '')
    .replace(/^(?:mi(?!n)|-?moll)/, 'm')
    .replace(/^7maj/, 'maj7');
  return /^[a-h]/.test(name) && !/^(?:m(?!aj)|dim|-)/.test(quality) ? `m${quality}` : quality;
}

/** Where chords are named in solfège, a minor is often "-", and "7+" is the major seventh. */
const solfegeQuality = (rest: string): string =>
  rest.replace(/^-(?!5)/, 'm').replace(/^7\+(?!\d)/, 'maj7');

/** A name in letters: `'fis7'` in German is `'F#m7'`. Null if it has no root in the notation. */
export function inLetters(name: string, notation: Notation): string | null {
  if (notation === 'letters') return name;
  const rootOf = notation === 'german' ? germanRoot : solfegeRoot;
  const slash = name.lastIndexOf('/');
  const bass = slash > 0 ? rootOf(name.slice(slash + 1)) : null;
  const hasBass = bass?.rest === '';
  const root = rootOf(hasBass ? name.slice(0, slash) : name);
  if (!root) return null;
  const quality =
    notation === 'german' ? germanQuality(name, root.rest) : solfegeQuality(root.rest);
  return root.note + quality + (hasBass ? `/${bass.note}` : '');
}

/** Sheets share most of their chords, and many of their words. */
export const parseName = remembering(parseChord);

/** DO, Do or do. A sheet keeps to one, which tells its chords from a sung "la". */
export const caseOf = (name: string): string =>
  name
    .slice(0, 2)
    .replace(/\p{Lu}/gu, 'A')
    .replace(/[^A]/g, 'a');

export type Guess = {
  notation: Notation;
  /** A B in it could be either note, so the player is asked. */
  isUnsure: boolean;
  /** The `caseOf` its solfège names. */
  solfegeCase?: string;
};

/** The different words of each line that may be chords: those in brackets, or else all of them. */
function candidatesOf(line: string): string[] {
  const bracketed = line.match(/\[[^[\]]{1,20}\]/g);
  const text = bracketed?.join(' ') ?? line.replace(/^[^:]{1,30}:(?!\|)/, '');
  return [...new Set(text.match(/[^\s|,[\]():]+/g))].filter((word) => /^(?!x\d)\p{L}/u.test(word));
}

const chordTest = (notation: Notation): ((word: string) => boolean) =>
  remembering((word) => parseName(inLetters(word, notation) ?? '').ok);
const IS_CHORD = {
  letters: chordTest('letters'),
  german: chordTest('german'),
  solfege: chordTest('solfege'),
};

/** The one notation that a whole sheet is in. */
export function guessNotation(lines: string[]): Guess {
  const [letters, german] = [new Set<string>(), new Set<string>()];
  const solfege: Record<string, Set<string>> = {};
  for (const line of new Set(lines)) {
    if (/^\s*[{#]/.test(line)) continue;
    const isBracketed = line.includes(']');
    const words = candidatesOf(line);
    const chordsIn = (notation: Notation): string[] =>
      isBracketed || words.every(IS_CHORD[notation]) ? words.filter(IS_CHORD[notation]) : [];
    const syllables = chordsIn('solfege');
    if (new Set(syllables.map(caseOf)).size === 1)
      syllables.forEach((word) => (solfege[caseOf(word)] ??= new Set()).add(word));
    const names = chordsIn('german').filter((word) => !syllables.includes(word));
    if (isBracketed || !names.every((word) => ALSO_WORDS.test(word)))
      names.forEach((word) => (GERMAN_ONLY.test(word) ? german : letters).add(word));
    else chordsIn('letters').forEach((word) => letters.add(word));
  }

  const [[solfegeCase, syllables] = ['', new Set<string>()]] = Object.entries(solfege).sort(
    ([, one], [, other]) => other.size - one.size,
  );
  // One plain syllable, however often, is only singing.
  const isSinging = syllables.size === 1 && /^(?:[A-Z]?[a-z]{1,2}|[Ss]ol)$/.test([...syllables][0]);
  if (syllables.size > letters.size + german.size && !isSinging)
    return { notation: 'solfege', isUnsure: false, solfegeCase };
  if (german.size > 0) return { notation: 'german', isUnsure: false };

  const has = (pattern: RegExp): boolean => [...letters].some((word) => pattern.test(word));
  if (!has(/^B(?![b♭])/) || has(/^B[b♭]/)) return { notation: 'letters', isUnsure: false };
  const isFlatKey = has(/^(?:F(?!#)|[DG]mi)/) && !has(/^.#/);
  // A Bm shows that B is natural here, and one line is typed by a player, who means what they type.
  const isAmongFlats =
    isFlatKey &&
    !has(/^Bm(?!aj)/) &&
    lines.filter((line) => line.trim()).length > 1 &&
    has(/^B(?:$|\/|maj)/) &&
    [/^F(?![#m])/, /^Dm(?!aj)/, /^Gm(?!aj)/].filter(has).length > 1;
  // Many German sheets write B in the English way, so the headings count only in a flat key.
  if (isFlatKey && !has(/^Bm(?!aj)|^B7/) && lines.some((line) => HEADING_WITH_H.test(line.trim())))
    return { notation: 'german', isUnsure: false };
  // Czech sheets write "mi" for minor. Until the player answers, B suits the other chords.
  const isCzech = has(/^.#?mi(?!n)/);
  return {
    notation: isCzech && isFlatKey ? 'german' : 'letters',
    isUnsure: isCzech || isAmongFlats,
  };
}

const NUMBERED = /^[b#]?[1-7](?:m|-|maj7|sus[24]?|add9|7|°)*(?:\/[b#]?[1-7])?$/;

/** Why a sheet in a notation that names no notes cannot be read, or null. */
export function foreignFault(lines: string[], chordLines: number): string | null {
  if (lines.some((line) => /irealb(?:ook)?:\/\//i.test(line)))
    return "This is iReal Pro's own text, which cannot be read. Type or paste the chords by name";
  const numbered = lines.filter((line) => {
    if (!/(?<![b#])\d/.test(line)) return false;
    const words = line.match(/(?<=\[)[^[\]]{1,9}(?=\])/g) ?? line.match(/[^\s|,]+/g) ?? [];
    return words.length > 1 && words.every((word) => NUMBERED.test(word));
  });
  return numbered.length > 0 && numbered.length >= chordLines
    ? 'These are Nashville numbers, which cannot be read. Write the chords by name, as in G C D'
    : null;
}
