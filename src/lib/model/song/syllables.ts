import { passesOf, type Body, type Section, type SungChord, type SungLine } from '../../music';

const WIDE = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\u{20000}-\\u{3ffff}';
/** A Chinese, Japanese or Korean character with the punctuation after it, or else text up to a space. */
const WORD = new RegExp(`\\s*(?:[${WIDE}][\\p{M}\\p{P}]*|[^\\s${WIDE}]+)\\s*|\\s+`, 'gu');
/** A letter with its accents. Whatever else lies between two letters, such as an emoji, is never cut. */
const LETTER = /\p{L}\p{M}*|\P{L}+/gu;
const VOWEL = /[aeiouyæøœıаеиоуыэюяіαεηιουω]/;
/** The consonants that start a syllable: all after a hyphen, a pair as in "no-thing", or else one. */
const ONSET = /(?:-[^-]*|[cpstw]h|[bcdfgpt]r|[bcfgp]l|.)$/;
/** Other languages sing a last e, as in "amore", so it is silent only in a line with these signs. */
const ENGLISH =
  /\b(?:and|you|my|of|is|it|to|we|be|on|i|how|now)\b|th|wh|some|(?:ing|ful|ess|[^aeiou ]y)\b/i;
/** Some of those signs are Czech or Polish words too, but English has hardly any accents. */
const ACCENTED = /[à-èê-ž]/i;
/** What follows a silent e inside a word: an ending, or a sound that starts a word of its own. */
const AFTER_E =
  '(?:ly|ful|less|ness|some|(?<!\\bele)ments?)\\b|thing|time|day|w[aho]|well|h[aeiou]|f(?:l|or)|b[ao]';
/** Where an English word parts into pieces that are cut like words: "lone-ly", "some-one", "go-ing". */
const JOINT = new RegExp(
  `(?<=[aeiouy][b-df-hj-np-tv-z]e)(?=${AFTER_E})|(?<=\\beve)(?=ning|ry)|(?<=some|y)(?=one)|(?<=[aeoy])(?=ing\\b)`,
  'i',
);
/** A last e that is not sung, as in "grace", "saved" and "times", but not "table" or "wanted". */
const SILENT_E = /(?:[aeiouy][^aeiou]|[cgsv])e$|[^dt]ed$|[aeiouy][^aeioucgsxz]es$/;

/** Text in words, which join up to the same text. */
const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** A word is cut before the consonant that leads into each later vowel: "A-ma-zing". */
function cutWord(word: string, isEnglish: boolean): string[] {
  const letters = word.match(LETTER)!;
  // One plain character a letter, and a dash for anything else, so that both have the same indexes.
  const plain = letters
    .map((letter) => (/^\p{L}/u.test(letter) ? letter.normalize('NFD').toLowerCase()[0] : '-'))
    .join('')
    // Between vowels a y is a consonant, as in "be-yond".
    .replace(/([aeiou])y(?=[aeiou])/g, '$1j');
  const isSilent = isEnglish && SILENT_E.test(word.toLowerCase().replace(/[^\p{L}\p{M}]/gu, ''));
  const last = isSilent ? plain.lastIndexOf('e') : -1;
  const cuts = [0];
  let vowel = -1;
  plain.split('').forEach((letter, at) => {
    if (!VOWEL.test(letter) || at === last) return;
    const between = plain.slice(vowel + 1, at);
    if (vowel >= 0 && between) cuts.push(at - ONSET.exec(between)![0].replace('-', '').length);
    vowel = at;
  });
  return cuts.map((cut, at) => letters.slice(cut, cuts[at + 1]).join(''));
}

/** `at` is its index in the line's words, and `chords` are those over any part of it. */
export type Syllable = { at: number; text: string; chords: SungChord[] };

/** A line's syllables, and then an empty one for a chord that comes after the words. */
export function syllablesOf({ words, chords }: SungLine): Syllable[] {
  let end = 0;
  const isEnglish = ENGLISH.test(words) && !ACCENTED.test(words);
  const parts = wordsOf(words).flatMap((word) => (isEnglish ? word.split(JOINT) : word));
  return [...parts.flatMap((word) => cutWord(word, isEnglish)), ''].map((text) => {
    const at = end;
    end += text.length;
    return { at, text, chords: chords.filter((one) => one.at >= at && (one.at < end || !text)) };
  });
}

/** A place in the words. `line` is an index in the section's lines, and `at` in that line's words. */
export type Place = { passId: string; line: number; at: number };

export const sectionAt = (song: Body, { passId }: Pick<Place, 'passId'>): Section =>
  passesOf(song).find(({ id }) => id === passId)!.section;

export const syllableAt = (song: Body, place: Place): Syllable =>
  syllablesOf(sectionAt(song, place).lines[place.line] as SungLine).findLast(
    ({ at }) => at <= place.at,
  )!;
