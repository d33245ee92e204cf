import { CAPO_RANGE } from '../../key/capo';
import type { Body } from '../../song/body';
import { BAR_RANGE, TEMPO_RANGE } from '../../song/limits';
import { beatsPerCount, type WrittenSong } from '../chart';
import type { Detail, DetailName, LineContent, SheetLine } from './sheetLine';
import { readTuning } from './tuningLine';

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

const KEYWORD = /\b(title|key|time)(?: signature)? ?:|\b(capo|tempo|bpm|tuning|tuned?)\b ?[:=]?/gi;
const LONGEST_LINE = 120;
/** A line with more words than this also says something else, which is kept as a note. */
const PLAIN_WORDS = 6;

/** Without a colon, these words are details only beside a value, as they are also sung. */
const IS_VALUE: Partial<Record<DetailName, (text: string) => unknown>> = {
  capo: (text) =>
    capoFret(/[a-z\d]+/i.exec(text.replace(/\b(?:on|at|in|the|fret)\b/gi, ''))?.[0] ?? '') !==
    undefined,
  tempo: (text) => /^[^a-z]{0,6}\d/i.test(text),
  tuning: readTuning,
};

/** The value of one detail, which may also come first: "Drop D tuning", "96 bpm", "no capo". */
function valueOf(
  name: DetailName,
  before: string,
  after: string,
  isLabelled: boolean,
): string | undefined {
  const lead = name === 'capo' ? (/\b(?:no|\w+ fret)$/i.exec(before)?.[0] ?? '') : before;
  return [after, lead].find((text) => IS_VALUE[name]?.(text)) ?? (isLabelled ? after : undefined);
}

/** "Capo 2", or several at once: "Key: A   Capo: 2". Null if the line gives none. */
export function readDetailLine(line: string): LineContent | null {
  const title = /^title ?:(.*)$/i.exec(line);
  if (title) return { kind: 'detail', details: [['title', title[1].trim()]] };
  const found = line.length > LONGEST_LINE ? [] : [...line.matchAll(KEYWORD)];
  const between = (from: number, to?: number): string =>
    line.slice(from, to).replace(/^[\s,;|*([]+|[\s,;|*)\]]+$/g, '');
  const details = found.flatMap(({ 0: whole, 1: labelled, 2: free, index }, at): Detail[] => {
    const word = (labelled ?? free).toLowerCase();
    const name = (
      word === 'bpm' ? 'tempo' : word.startsWith('tun') ? 'tuning' : word
    ) as DetailName;
    const before = between(at === 0 ? 0 : found[at - 1].index + found[at - 1][0].length, index);
    const isLabelled = whole.endsWith(':') && (at > 0 || !/\w/.test(before));
    const value = valueOf(
      name,
      before,
      between(index + whole.length, found[at + 1]?.index),
      isLabelled,
    );
    return value === undefined ? [] : [[name, value]];
  });
  if (details.length === 0) return null;
  const saysMore =
    (line.replace(/\b[A-G]b\b/g, '').match(/[a-z]{2,}/gi)?.length ?? 0) >
    PLAIN_WORDS * details.length;
  return { kind: 'detail', details, note: saysMore ? line : undefined };
}

export type Details = Partial<Omit<WrittenSong, keyof Body>>;

/** The song's details, from its first line that gives each. `refuse` is told of any that will not do. */
export function gatherDetails(
  lines: SheetLine[],
  usualBeats: number,
  refuse: (line: SheetLine, error: string) => void,
): Details {
  const given = (wanted: DetailName): [SheetLine, string][] =>
    lines.flatMap((line) =>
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

  const tunings = given('tuning').map(([line, value]) => {
    const tuning = readTuning(value);
    if (!tuning) refuse(line, 'This tuning is not known. Give its notes, as in D A D G A D');
    return tuning;
  });
  const tuning = tunings.find(Boolean);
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
    tempo: tempo && (countsBeats ? tempo / count : tempo),
    pitches: tuning?.pitches,
    beatsPerBar,
  };
}
