import { CAPO_RANGE } from '../../key/capo';
import type { Body } from '../../song/body';
import { BAR_RANGE, TEMPO_RANGE } from '../../song/limits';
import { isSameTuning } from '../../tunings';
import { beatsPerCount, type WrittenSong } from '../chart';
import type { Detail, DetailName, LineContent, SheetLine } from './sheetLine';
import { readTuning, type SheetTuning } from './tuningLine';

const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
];
const CARDINALS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const ROMANS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** The fret in "on the 2nd fret", "second" or "II". */
function capoFret(value: string): number | undefined {
  for (const word of value
    .toLowerCase()
    .match(/^-?\d+|\d+|[a-z]+/g)
    ?.slice(0, 5) ?? []) {
    if (/\d/.test(word)) return Number(word);
    if (word === 'no' || word === 'none') return 0;
    const place = Math.max(...[ORDINALS, CARDINALS, ROMANS].map((names) => names.indexOf(word)));
    if (place >= 0) return place + 1;
  }
  return undefined;
}

const numberIn = (value: string): number => Number(/\d+(?:\.\d+)?/.exec(value) ?? NaN);

const LABELLED: [DetailName, RegExp][] = [
  ['title', /^(?:title|titel|titolo|t[ií]tulo|titre|název|tytuł) ?:(.*)/i],
  ['artist', /^(?:artist[ae]?|artiest|interpret|wykonawca) ?:(.*)/i],
  ['flow', /^flow ?:(.*)/i],
];
const KEYWORD =
  /\b(title|key|time)(?: signature)? ?:|\b([ck]app?o(?:ed|d?aste?r|tasto|traste)?|cejilla|tempo|bpm|tuning|tuned?)(?![a-z]) ?[:=]?/gi;
const LONGEST_LINE = 120;

/** All that a plain statement of a capo or a tuning is made of, beside notes and numbers. */
const STATING_WORDS = new Set([
  ...`the an on at in to of for is with and this song guitar play played use put place no none key
  chords fret frets fr st nd rd th standard drop dropped open half whole full step steps tone semitone
  down lower flat dadgad eadgbe bund im mit tasto traste casa case al na en el op ª`.split(/\s+/),
  ...ORDINALS,
  ...CARDINALS,
  ...ROMANS,
]);
const ADVICE = /\b(?:can|could|may|might|also|if|or|try|need|not|don.t|without|instead)\b/i;
const CLAUSE_END = /[.,;:(|]|\s[-–—]\s/;

const onlyStates = (text: string): boolean =>
  (text.match(/\p{L}+/gu) ?? []).every(
    (word) => STATING_WORDS.has(word.toLowerCase()) || /^(?:[A-H][bm]?)+e?$|^[a-h]b?$/.test(word),
  );

const nameOf = (word: string): DetailName =>
  (word === 'bpm'
    ? 'tempo'
    : word.startsWith('tun')
      ? 'tuning'
      : word[0] === 'c' || word.startsWith('ka')
        ? 'capo'
        : word) as DetailName;

/** Without a colon, these words are details only beside a value, as they are also sung. */
const IS_VALUE: Partial<Record<DetailName, (text: string) => unknown>> = {
  capo: (text) => {
    const fret =
      /[a-z\d]+/i.exec(
        text.replace(/\b(?:on|at|in|im|al|na|en|el|op|the|fret|traste)\b/gi, ''),
      )?.[0] ?? '';
    return (
      capoFret(fret) !== undefined && (/\d/.test(fret) || onlyStates(text.split(CLAUSE_END)[0]))
    );
  },
  tempo: (text) => /^[^a-z]{0,6}\d/i.test(text),
  tuning: (text) => onlyStates(text.split(CLAUSE_END)[0]) && readTuning(text),
};

/** The value of one detail, which may also come first: "Drop D tuning", "96 bpm", "no capo". */
function valueOf(name: DetailName, before: string, after: string): string | undefined {
  const clause = before.split(CLAUSE_END).at(-1)!;
  if (name === 'tempo') return [after, before].find(IS_VALUE.tempo!);
  if (ADVICE.test(before) || !onlyStates(clause)) return undefined;
  const lead = name === 'capo' ? (/\b(?:no|\w+ fret)$/i.exec(before)?.[0] ?? '') : clause.trim();
  return [after, lead].find((text) => IS_VALUE[name]?.(text));
}

/** "Capo 2", or several at once: "Key: A   Capo: 2". Null if the line states none. */
export function readDetailLine(line: string): LineContent | null {
  for (const [name, pattern] of LABELLED) {
    const value = pattern.exec(line)?.[1];
    if (value !== undefined) return { kind: 'detail', details: [[name, value.trim()]] };
  }
  if (line.length > LONGEST_LINE) return null;
  if (/^\W?(?:drop|open|dadgad|half|whole)/i.test(line) && onlyStates(line) && readTuning(line))
    return { kind: 'detail', details: [['tuning', line]] };

  // Few lines have one, and `matchAll` is slow to start.
  if (line.search(KEYWORD) < 0) return null;
  const found = [...line.matchAll(KEYWORD)];
  const between = (from: number, to?: number): string =>
    line.slice(from, to).replace(/^[\s,;|*([]+|[\s,;|*)\]]+$/g, '');
  const details = found.flatMap(({ 0: whole, 1: labelled, 2: free, index }, at): Detail[] => {
    const name = nameOf((labelled ?? free).toLowerCase());
    const start = at === 0 ? 0 : found[at - 1].index + found[at - 1][0].length;
    const after = between(index + whole.length, found[at + 1]?.index);
    const isLabelled = whole.endsWith(':') && (at > 0 || !/\w/.test(between(start, index)));
    const before = line.slice(start, index).trim();
    const value = valueOf(name, before, after) ?? (isLabelled ? after : undefined);
    return value === undefined ? [] : [[name, value]];
  });
  if (details.length === 0) return null;
  // What else the line says is kept as a note.
  const saysMore = !onlyStates(line.replace(KEYWORD, ' '));
  // "No capo on my heart" sets nothing, so under chords it is sung.
  const setsNothing = details.every(
    ([name, value]) => /^(?:capo|key|time)$/.test(name) && !/\d/.test(value) && !capoFret(value),
  );
  const evidence = saysMore && setsNothing ? { detail: 4, words: 2 } : undefined;
  return { kind: 'detail', details, note: saysMore ? line : undefined, evidence };
}

export const detailOf = ({ details }: LineContent, wanted: DetailName): string | undefined =>
  details?.find(([name]) => name === wanted)?.[1];

/** A sheet's capo, on a guitar that is `lowered` by semitones. A song holds only what they add up to. */
export type LoweredCapo = { lowered: number; capo: number };

export type Details = Partial<Omit<WrittenSong, keyof Body>> & { loweredCapo?: LoweredCapo };

/** The song's details, from its first line that gives each. `refuse` is told of any that will not do. */
export function gatherDetails(
  lines: SheetLine[],
  usualBeats: number,
  refuse: (line: SheetLine, error: string) => void,
): Details {
  const stating = lines.filter(({ details }) => details);
  const given = (wanted: DetailName): [SheetLine, string][] =>
    stating.flatMap((line) =>
      (line.details ?? []).flatMap(([name, value]): [SheetLine, string][] =>
        name === wanted && value ? [[line, value]] : [],
      ),
    );
  function number(
    name: DetailName,
    noun: string,
    { min, max }: typeof BAR_RANGE,
    read = numberIn,
  ): number | undefined {
    let first: number | undefined;
    for (const [line, value] of given(name)) {
      const found = read(value);
      if (!(found >= min && found <= max))
        refuse(line, `${noun} must be a number from ${min} to ${max}`);
      else if ((first ??= found) !== found)
        refuse(line, `${noun} cannot change within a song, and stays ${first}`);
    }
    return first;
  }

  let tuning: SheetTuning | undefined;
  for (const [line, value] of given('tuning')) {
    const found = readTuning(value);
    if (!found) refuse(line, 'This tuning is not known. Give its notes, as in D A D G A D');
    else if (!isSameTuning((tuning ??= found).pitches, found.pitches))
      refuse(line, 'The tuning cannot change within a song');
  }
  for (const [line] of given('flow').slice(1)) refuse(line, 'Only the first order is followed');
  const capo = number('capo', 'The capo', CAPO_RANGE, (value) => capoFret(value) ?? NaN);
  const beatsPerBar = number('time', 'The beats in a bar', BAR_RANGE, (value) =>
    Math.floor(numberIn(value)),
  );
  const count = beatsPerCount(beatsPerBar ?? usualBeats);
  const range = { min: Math.floor(TEMPO_RANGE.min / count), max: TEMPO_RANGE.max * count };
  const tempo = number('tempo', 'The tempo', range);
  // A tempo in 6/4, or one too fast for dotted quarters, counts every beat.
  const countsBeats = given('time')[0]?.[1].endsWith('/4') || tempo! > TEMPO_RANGE.max;
  return {
    ...Object.fromEntries(lines.flatMap(({ playing = {} }) => Object.entries(playing))),
    title: given('title')[0]?.[1],
    artist:
      given('artist')
        .map(([, name]) => name)
        .join(', ') || undefined,
    capo: tuning?.lowered ? Math.max(CAPO_RANGE.min, (capo ?? 0) - tuning.lowered) : capo,
    loweredCapo: tuning?.lowered && capo ? { lowered: tuning.lowered, capo } : undefined,
    tempo: tempo && (countsBeats ? tempo / count : tempo),
    pitches: tuning?.pitches,
    beatsPerBar,
  };
}
