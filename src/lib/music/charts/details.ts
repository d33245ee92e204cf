import { CAPO_RANGE } from '../key/capo';
import { BAR_RANGE, TEMPO_RANGE, type Chart } from './chart';

export type Details = Partial<Omit<Chart, 'steps' | 'pitches'>>;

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

const firstNumber = (value: string): number | undefined =>
  /\d/.test(value) ? Number(/\d+/.exec(value)) : undefined;

const NUMBERS = {
  capo: { field: 'capo', read: capoFret, range: CAPO_RANGE, noun: 'The capo' },
  tempo: { field: 'tempo', read: firstNumber, range: TEMPO_RANGE, noun: 'The tempo' },
  time: { field: 'beatsPerBar', read: firstNumber, range: BAR_RANGE, noun: 'The beats in a bar' },
} as const;

export type DetailName = 'title' | keyof typeof NUMBERS;

export const DETAIL_NAMES: Record<string, DetailName> = {
  t: 'title',
  title: 'title',
  capo: 'capo',
  tempo: 'tempo',
  bpm: 'tempo',
  time: 'time',
};

/** Records a detail such as the capo. Returns why not, if it cannot. */
export function setDetail(details: Details, name: DetailName, value: string): string | null {
  if (name === 'title') {
    if (value) details.title ??= value;
    return null;
  }
  const { field, read, range, noun } = NUMBERS[name];
  const number = read(value);
  if (number === undefined || number < range.min || number > range.max)
    return `${noun} must be a number from ${range.min} to ${range.max}`;
  details[field] ??= number;
  return details[field] === number
    ? null
    : `${noun} cannot change within a song, and stays ${details[field]}`;
}
