import type { Filters } from '../types';
import type { Weights } from './weights';

/** The cost of what the rules forbid. A small integer, since Infinity is slower without a JIT. */
export const NEVER = 1_000_000;

export type Kind = 'power' | 'triad' | 'larger';

/** What decides which strings may sound. `voices` fixes how many do. */
export type StringRules = {
  count: number;
  kind: Kind;
  strings: Filters['strings'];
  voices?: number;
};

function muteCost(
  isMuted: boolean[],
  { kind, strings, voices }: StringRules,
  weight: Weights,
): number {
  const first = isMuted.indexOf(false);
  const last = isMuted.lastIndexOf(false);
  const sounding = isMuted.filter((muted) => !muted).length;
  const gaps = isMuted.filter(
    (muted, string) => muted && string < last && isMuted[string - 1] === false,
  );
  if (gaps.length > 1 || sounding < (kind === 'power' ? 2 : 3)) return NEVER;
  if (sounding !== (voices ?? sounding) || (strings && (first < strings[0] || last > strings[1])))
    return NEVER;

  const stringCost = (string: number): number => {
    if (string < first) {
      if (kind === 'power') return string < isMuted.length - 5 ? 0 : weight.powerBassMute;
      return string < isMuted.length - 5 ? weight.lowestMute : weight.bassMute;
    }
    if (string < last) {
      if (string > first + 1) return weight.innerMute;
      if (first > isMuted.length - 6) return weight.muteAfterBass;
      return kind === 'larger' ? weight.jazzMute : weight.muteAfterSixthString;
    }
    if (kind === 'power') return 0;
    if (string < isMuted.length - 1) return weight.trebleMute;
    if (kind !== 'larger') return weight.topMute;
    return isMuted[first + 1] ? weight.jazzTopMute : weight.topMuteOfSeventhChord;
  };
  let cost = isMuted.reduce((sum, muted, string) => sum + (muted ? stringCost(string) : 0), 0);
  if (kind === 'power') return cost + Math.abs(sounding - 3) * weight.powerSize;
  if (isMuted.length === 7) cost += first === 0 ? SEVENTH_STRING : -weight.lowestMute;
  return cost + (sounding < 4 ? weight.fewerThanFourStrings : 0);
}

/** Keeps the usual six-string shapes first on seven strings. Set by hand, as there is no seven-string data. */
const SEVENTH_STRING = 35;

/** A choice of muted strings so far. The next string leads to `sounded` or `muted`, and after the last both are null. */
export type MuteTree = {
  /** How many strings sound so far. */
  voices: number;
  /** The least that all the muted strings can cost, whatever is chosen next. */
  least: number;
  sounded: MuteTree | null;
  muted: MuteTree | null;
};

const trees = new WeakMap<Weights, Record<string, MuteTree>>();

export function muteTreeFor(rules: StringRules, weight: Weights): MuteTree {
  const { count, kind, strings } = rules;
  function build(isMuted: boolean[], voices: number): MuteTree {
    if (isMuted.length === count)
      return { voices, least: muteCost(isMuted, rules, weight), sounded: null, muted: null };
    const sounded = build([...isMuted, false], voices + 1);
    const muted = build([...isMuted, true], voices);
    return { voices, least: Math.min(sounded.least, muted.least), sounded, muted };
  }
  if (!trees.has(weight)) trees.set(weight, {});
  return (trees.get(weight)![`${count} ${kind} ${strings} ${rules.voices}`] ??= build([], 0));
}
