import type { ChordSpec } from '../types';
import { readingsOf } from './ambiguity';
import { spellChord, withBass } from './chord';
import { buildFormula } from './formula';
import { readQuality } from './grammar';
import { tidyWords, typedLength } from './tidy';
import { tokenize } from './tokenize';

export type ParseResult =
  | { ok: true; chord: ChordSpec }
  | {
      ok: false;
      error: string;
      /** The names that an ambiguous one may mean. */
      readings?: string[];
      /** The error without those names, for a screen that offers them as buttons. */
      summary?: string;
    };

const MAX_NAME_LENGTH = 16;
/** Leaves room for "sharp" and "flat" as words, which count as one character. */
const MAX_TYPED_LENGTH = 64;
const ROOT = /^[a-g][#b]?/i;
const BASS = /\/([a-g](?:##?|bb?)?)$/i;
// A slash may also join the parts of a quality, as in C6/9 and Cm/maj7.
const INNER_SLASH = /[^/]\/([#b+-]?\d|m|add|sus|[Δ^])[^/]*$/i;

const fail = (error: string): ParseResult => ({ ok: false, error });
const asNote = (typed: string): string => typed[0].toUpperCase() + typed.slice(1).toLowerCase();

function punctuationFault(quality: string): string | null {
  if (quality.includes('/') && !INNER_SLASH.test(quality)) {
    const after = quality.slice(quality.lastIndexOf('/') + 1);
    if (BASS.test(quality)) return 'A chord can have only one bass note';
    return after ? `Unknown bass note '${after}'` : "A bass note must follow '/'";
  }
  const unpaired = /[()[\]{}]/.exec(quality.replace(/[([{][^()[\]{}]*[)\]}]/g, ''))?.[0];
  if (!unpaired) return null;
  return `'${unpaired}' ${'([{'.includes(unpaired) ? 'is not closed' : 'has no opening bracket'}`;
}

/** German and Nordic charts write H for B, and then B for Bb. */
function germanFault(name: string): ParseResult | null {
  const english = name.replace(/(^|\/)h(?=[^b]|$)/gi, '$1B');
  if (english === name || !parseWord(english).ok) return null;
  return {
    ok: false,
    error: `For H type B, as in ${english}. For a German B type Bb`,
    readings: [english],
  };
}

function parseWord(word: string): ParseResult {
  const name = word.replace(/♭/g, 'b');
  const german = germanFault(name);
  if (german) return german;
  // A flat sign is not the root b.
  const root = word[0] !== '♭' && ROOT.exec(name)?.[0];
  if (!root) return fail(`Unknown root '${[...word][0]}': use A to G`);
  const bass = BASS.exec(name);
  const typedQuality = name.slice(root.length, bass?.index);

  const fault = punctuationFault(typedQuality);
  if (fault) return fail(fault);
  const plainQuality = typedQuality.replace(/[[{]/g, '(').replace(/[\]}]/g, ')');
  const readings = readingsOf(asNote(root), plainQuality).map(
    (reading) => reading + (bass?.[0] ?? ''),
  );
  if (readings.length > 0) {
    const summary = `${name} has two meanings`;
    return { ok: false, error: `${summary}: type ${readings.join(' or ')}`, readings, summary };
  }
  const tokens = tokenize(plainQuality);
  if (!tokens) return fail(`Unknown quality '${typedQuality}'`);
  const quality = readQuality(tokens);
  const formula = typeof quality === 'string' ? quality : buildFormula(quality);
  if (typeof formula === 'string') return fail(`${formula} in '${typedQuality}'`);

  const chord = spellChord(asNote(root), tokens.map((token) => token.text).join(''), formula);
  return { ok: true, chord: bass ? withBass(chord, asNote(bass[1])) : chord };
}

/** Joined up, "G Bm" would be Gbm and "Em A7" would be Emaj7. */
function isTwoChords(before: string, after: string): boolean {
  const isFlatDegree = before.length > 1 && /^b\d/.test(after);
  return !isFlatDegree && !after.startsWith('♭') && parseWord(before).ok && parseWord(after).ok;
}

/** Reads a chord name as people type it: `' b♭M7/f'` is Bb D F A over F. Never throws. */
export function parseChord(name: string): ParseResult {
  const tooLong = fail(`A name can have at most ${MAX_NAME_LENGTH} characters`);
  if (typedLength(name) > MAX_TYPED_LENGTH) return tooLong;
  const words = tidyWords(name.replace(/(\S)\s+chord\s*$/i, '$1'));
  if (words.length === 0) return fail('Type a chord, e.g. Cmaj7');
  if (words.join('').length > MAX_NAME_LENGTH) return tooLong;

  for (let split = 1; split < words.length; split++) {
    const before = words.slice(0, split).join('');
    const after = words.slice(split).join('');
    if (isTwoChords(before, after)) return fail(`'${before}' and '${after}' are two chords`);
  }
  // A "b" after a space is never the root's flat.
  if (/^[a-g] b/i.test(words.join(' '))) return fail(`Unknown quality '${words[1]}'`);
  const result = parseWord(words.join(''));
  const isList = !result.ok && words.length > 1 && words.every((word) => parseWord(word).ok);
  return isList ? fail('Type one chord at a time') : result;
}
