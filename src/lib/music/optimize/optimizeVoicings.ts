import { chordKey } from '../names/print';
import { transitionCost } from '../transition';
import type { ChordSpec, Filters, Style, Voicing } from '../types';
import { queryOf } from '../voicings/query';
import { createOptions } from './options';
import { changeCoster, pinFor, profileOf, type Profile } from './profiles';
import { refinger } from './refinger';
import { solveLoop, solvePath, type Problem } from './solve';
import { costAfterPin, fitsStyle, STYLE_RULES, type StyleRules } from './styles';

export type SolverStep = {
  chord: ChordSpec;
  pinned?: Voicing;
  /** The pin is for this step only. It is not copied to the same chord elsewhere, and other chords need not resemble it. */
  onlyHere?: boolean;
  /** The pin's fingers are kept too. */
  ownFingers?: boolean;
  /** The highest note that is wanted, as a MIDI pitch. The step's own pin outranks it. */
  top?: number;
};

const MAX_PINS_WEIGHED = 8;

const costers = new Map<StyleRules['change'], ReturnType<typeof changeCoster>>();
function costerFor(weights: StyleRules['change']): ReturnType<typeof changeCoster> {
  if (!costers.has(weights)) costers.set(weights, changeCoster(weights));
  return costers.get(weights)!;
}

/** A song as the solver sees it. `places` is each step's unknown, or -1 if its chord has no voicing. */
export type SongProblem = { problem: Problem; profiles: Profile[][]; places: number[] };

export function poseSong(
  steps: SolverStep[],
  pitches: readonly number[],
  filters: Partial<Filters>,
  style: Style,
): SongProblem {
  const rules = STYLE_RULES[style];
  const keys = new Map(steps.map(({ chord }) => [chord, '']));
  keys.forEach((_, chord) => keys.set(chord, chordKey(chord)));
  const profiles: Profile[][] = [];
  const known = new Map<string, number>();
  const placeFor = (key: string, find: () => Profile[]): number => {
    if (!known.has(key)) {
      const found = find();
      known.set(key, found.length > 0 ? profiles.push(found) - 1 : -1);
    }
    return known.get(key)!;
  };

  const leaders = new Map<number, SolverStep>();
  const pinPlaces = steps.map((step) => {
    const { chord, pinned, onlyHere } = step;
    if (!pinned) return undefined;
    const place = placeFor(`${keys.get(chord)} ${pinned.frets}`, () => [
      profileOf(pinned, chord, pitches),
    ]);
    if (!onlyHere) leaders.set(place, step);
    return place;
  });
  // An unpinned step copies the nearest earlier pin on the same chord, or else the first later one.
  const pinOfChord = new Map<string, number>();
  const notePin = (at: number): unknown =>
    steps[at].pinned &&
    !steps[at].onlyHere &&
    !rules.leadsVoices &&
    pinOfChord.set(keys.get(steps[at].chord)!, pinPlaces[at]!);
  [...steps.keys()].reverse().forEach(notePin);

  const hasFreeChord = steps.some(
    ({ chord, pinned, top }) => !pinned && (top !== undefined || !pinOfChord.has(keys.get(chord)!)),
  );
  const pins = [...leaders.values()]
    .slice(0, hasFreeChord ? MAX_PINS_WEIGHED : 0)
    .map(({ pinned, chord }) => pinFor(pinned!, chord, pitches));
  const chords = [...new Map([...keys].map(([chord, key]) => [key, chord])).values()];
  const optionsOf = hasFreeChord
    ? createOptions({ chords, pitches, pins, filters: queryOf(filters), rules })
    : () => [];
  function placeWithTop(chord: ChordSpec, top: number): number | undefined {
    const fits = ({ voicing }: Profile): boolean => fitsStyle(style, voicing, chord, pitches);
    // Where the style has no shape for the chord anyway, there is nothing to give way to.
    const place = placeFor(`${keys.get(chord)} top ${top}`, () =>
      rules.outranksTop && optionsOf(chord).some(fits)
        ? optionsOf(chord, top).filter(fits)
        : optionsOf(chord, top),
    );
    return place < 0 ? undefined : place;
  }
  const places = steps.map(({ chord, top }, at) => {
    notePin(at);
    const key = keys.get(chord)!;
    return (
      pinPlaces[at] ??
      (top === undefined ? undefined : placeWithTop(chord, top)) ??
      pinOfChord.get(key) ??
      placeFor(key, () => optionsOf(chord))
    );
  });

  const change = costerFor(rules.change);
  const ownCost = (profile: Profile): number =>
    rules.followsPins && pins.length > 0
      ? costAfterPin(profile) +
        pins.reduce((sum, pin) => sum + change(pin, profile), 0) / pins.length
      : rules.shapeCost(profile);
  const problem: Problem = {
    unknowns: profiles.map((options) => options.map(ownCost)),
    order: places.filter((place) => place >= 0),
    pairCost: (one, option, other, otherOption) =>
      rules.pull * change(profiles[one][option], profiles[other][otherOption]),
  };
  return { problem, profiles, places };
}

function movementOf(voicings: Voicing[]): number {
  return voicings.reduce(
    (sum, to, step) => (step > 0 ? sum + transitionCost(voicings[step - 1], to) : 0),
    0,
  );
}

/**
 * Picks a song's shapes in a style, then its fingers. Pins keep their frets. A chord with no voicing
 * gets null, and its neighbours are joined across it.
 */
export function optimizeVoicings(
  steps: SolverStep[],
  pitches: readonly number[],
  filters: Partial<Filters> = {},
  style: Style = 'familiar',
): (Voicing | null)[] {
  const { problem, profiles, places } = poseSong(steps, pitches, filters, style);
  const { order } = problem;
  if (order.length === 0) return steps.map(() => null);

  const byUnknown = STYLE_RULES[style].leadsVoices ? null : solveLoop(problem);
  const options = byUnknown ? order.map((place) => byUnknown[place]) : solvePath(problem);
  let voicings = order.map((place, step) => profiles[place][options[step]].voicing);
  if (STYLE_RULES[style].startsFromFirst && !steps.some(({ pinned }) => pinned)) {
    const firsts = order.map((place) => profiles[place][0].voicing);
    if (movementOf(voicings) > movementOf(firsts)) voicings = firsts;
  }
  const solved = steps.filter((_, at) => places[at] >= 0);
  const fingered = refinger(
    solved.map(({ chord, pinned, ownFingers, onlyHere }, at) => ({
      chord,
      voicing: pinned ?? voicings[at],
      ownFingers: !!pinned && ownFingers,
      onlyHere,
    })),
    pitches,
    queryOf(filters),
    STYLE_RULES[style].keepsUsualFingers,
  ).reverse();
  return places.map((place) => (place < 0 ? null : fingered.pop()!));
}
