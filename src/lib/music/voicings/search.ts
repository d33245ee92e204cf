import { fretsOfForm } from '../form';
import type { ChordSpec, Voicing } from '../types';
import { explore } from './explore';
import { FAMILY_RULES, hasNotesOf } from './families';
import { createFinisher } from './finish';
import type { Query } from './query';
import { listAll, listIdeas } from './shortlist';

const MAX_REMEMBERED = 2000;

/** Runs a search, unless the query remembers it. `asked` is all else that its result depends on. */
export function searchOnce(query: Query, asked: unknown[], search: () => Voicing[]): Voicing[] {
  if (!query.searches) return search();
  const { searches, mine: _mine, ...limits } = query;
  const key = JSON.stringify([limits, asked]);
  if (searches.size >= MAX_REMEMBERED) searches.clear();
  if (!searches.has(key)) searches.set(key, search());
  return [...searches.get(key)!];
}

/** The best different ideas, whatever their family. */
export function searchIdeas(
  count: number,
  chord: ChordSpec,
  pitches: readonly number[],
  query: Query,
): Voicing[] {
  const finish = createFinisher(pitches.length, query.thumb);
  const { take, result } = listIdeas(count, chord, pitches.length, finish);
  explore(chord, pitches, query, take);
  return result();
}

/** The best shapes that fit the query and pass the test, even those that only mute strings of another. */
export function searchAll(
  count: number,
  chord: ChordSpec,
  pitches: readonly number[],
  query: Query,
  passes: (voicing: Voicing) => boolean = () => true,
): Voicing[] {
  const { family } = query;
  const rule = family ? FAMILY_RULES[family] : undefined;
  if (rule?.suits?.(chord) === false) return [];
  const { take, result } = listAll(
    count,
    createFinisher(pitches.length, query.thumb),
    ({ form, baseFret }) =>
      !family || hasNotesOf(family, fretsOfForm(form, baseFret, pitches.length), chord, pitches),
    (voicing) => (rule?.hasFingers?.(voicing) ?? true) && passes(voicing),
  );
  const voiced = { voices: rule?.voices, isUndoubled: !!rule?.voices };
  explore(chord, pitches, { ...voiced, ...query, ...rule?.narrow?.(query) }, take);
  return result();
}
