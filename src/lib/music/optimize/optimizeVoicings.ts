import { chordKey } from '../names/print';
import { transitionCost } from '../transition';
import type { ChordSpec, Filters, Style, Voicing } from '../types';
import { CHANGE_WEIGHT } from './changeWeights';
import { changeCoster, gripFor, pinFor, type Grip } from './grips';
import { closeVoicings, orAny, styleVoicings, voicesFor, type Setting } from './options';
import { refinger } from './refinger';
import { settleLoop, settlePath, type Problem } from './settle';
import { costAfterPin, STYLE_RULES, type StyleRules } from './styles';

export type SolverStep = { chord: ChordSpec; pinned?: Voicing };

const MAX_PINS_WEIGHED = 8;

const costers = new Map<StyleRules['change'], ReturnType<typeof changeCoster>>();
function costerFor(weights: StyleRules['change']): ReturnType<typeof changeCoster> {
  if (!costers.has(weights)) costers.set(weights, changeCoster(weights));
  return costers.get(weights)!;
}

/** A song as the solver sees it. `places` is each step's unknown, or -1 if its chord has no voicing. */
export type Posed = { problem: Problem; grips: Grip[][]; places: number[] };

export function poseSong(
  steps: SolverStep[],
  pitches: readonly number[],
  filters: Partial<Filters>,
  style: Style,
): Posed {
  const rules = STYLE_RULES[style];
  const keys = new Map(steps.map(({ chord }) => [chord, '']));
  keys.forEach((_, chord) => keys.set(chord, chordKey(chord)));
  const grips: Grip[][] = [];
  const known = new Map<string, number>();
  const placeOf = (key: string, find: () => Grip[]): number => {
    if (!known.has(key)) {
      const found = find();
      known.set(key, found.length > 0 ? grips.push(found) - 1 : -1);
    }
    return known.get(key)!;
  };

  const pinChords: ChordSpec[] = [];
  const pinPlaces = steps.map(({ chord, pinned }) => {
    if (!pinned) return undefined;
    const place = placeOf(`${keys.get(chord)} ${pinned.frets}`, () => [
      gripFor(pinned, chord, pitches),
    ]);
    pinChords[place] = chord;
    return place;
  });
  const pins = grips.flat();
  const setting: Setting = { pitches, filters, rules, pins };
  const voices = rules.leadsVoices ? voicesFor([...keys.keys()], pins) : 0;
  // A free step takes the latest pin on its chord, or the first if none has come yet.
  const pinOfChord = new Map<string, number>();
  const notePin = (step: number): unknown =>
    pinPlaces[step] !== undefined && pinOfChord.set(keys.get(steps[step].chord)!, pinPlaces[step]);
  [...steps.keys()].reverse().forEach(notePin);
  const places = steps.map(({ chord }, step) => {
    notePin(step);
    const key = keys.get(chord)!;
    const find = (): Grip[] =>
      orAny(
        voices ? closeVoicings(chord, voices, setting) : styleVoicings(chord, setting),
        chord,
        setting,
      ).map((voicing) => gripFor(voicing, chord, pitches));
    return pinPlaces[step] ?? (voices ? undefined : pinOfChord.get(key)) ?? placeOf(key, find);
  });

  const [change, follow] = [costerFor(rules.change), costerFor(CHANGE_WEIGHT)];
  const leaders =
    style === 'familiar' && grips.length > pins.length
      ? pins
          .slice(0, MAX_PINS_WEIGHED)
          .map(({ voicing }, at) => pinFor(voicing, pinChords[at], pitches))
      : [];
  const ownCost = (grip: Grip): number =>
    leaders.length === 0
      ? rules.shapeCost(grip)
      : costAfterPin(grip) +
        leaders.reduce((sum, pin) => sum + follow(pin, grip), 0) / leaders.length;
  const problem: Problem = {
    unknowns: grips.map((options) => options.map(ownCost)),
    order: places.filter((place) => place >= 0),
    pairCost: (one, option, other, otherOption) =>
      rules.pull * change(grips[one][option], grips[other][otherOption]),
  };
  return { problem, grips, places };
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
  const { problem, grips, places } = poseSong(steps, pitches, filters, style);
  const { order } = problem;
  if (order.length === 0) return steps.map(() => null);

  const byUnknown = STYLE_RULES[style].leadsVoices ? null : settleLoop(problem);
  const options = byUnknown ? order.map((place) => byUnknown[place]) : settlePath(problem);
  let voicings = order.map((place, step) => grips[place][options[step]].voicing);
  if (style === 'familiar' && !steps.some(({ pinned }) => pinned)) {
    const firsts = order.map((place) => grips[place][0].voicing);
    if (movementOf(voicings) > movementOf(firsts)) voicings = firsts;
  }
  const fingered = refinger(voicings).reverse();
  return places.map((place) => (place < 0 ? null : fingered.pop()!));
}
