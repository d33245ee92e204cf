import { MASK_SIZE, pitchMask } from '../notes';
import { isSameShape, soundingPitches } from '../shapes';
import type { ChordSpec, Filters, Frets, Voicing } from '../types';
import { FAMILY_RULES } from '../voicings/families';
import { bestVoicings, search } from '../voicings/findVoicings';
import { requiredMask } from '../voicings/regions';
import { listAll } from '../voicings/shortlist';
import { gripFor, isKind, type Grip } from './grips';
import type { StyleRules } from './styles';

/** Beside a pin, how many more shapes are weighed: of any kind, and on the pin's own strings. */
const AFTER_PIN = { any: 40, alike: 20 };
/** Each different set of pinned strings is another search for every chord. */
const MAX_LEADS = 2;

export type Setting = {
  pitches: readonly number[];
  filters: Partial<Filters>;
  rules: StyleRules;
  pins: Grip[];
};

const isAdjacent = (frets: Frets): boolean =>
  /^x*o+x*$/.test(frets.map((fret) => (fret === null ? 'x' : 'o')).join(''));

/** The fewest voices that can play every chord, or as many as a pin has. */
export function voicesFor(chords: ChordSpec[], pins: Grip[]): number {
  return Math.max(
    3,
    pins[0]?.voices ?? 0,
    ...chords.map((chord) => MASK_SIZE[requiredMask(chord)]),
  );
}

/** Shapes of so many voices on adjacent strings, with as many of the chord's tones as they can hold. */
export function closeVoicings(
  chord: ChordSpec,
  voices: number,
  { pitches, filters, rules, pins }: Setting,
): Voicing[] {
  const tones = Math.min(
    voices,
    Math.max(MASK_SIZE[requiredMask(chord)], Math.min(chord.tones.length, 3)),
  );
  const isFull = ({ frets }: { frets: Frets }): boolean =>
    isAdjacent(frets) && MASK_SIZE[pitchMask(soundingPitches(frets, pitches))] >= tones;
  // Close voices are muddy on the bass strings, so they go there only after a pin.
  const lowest = Math.max(0, Math.min(pitches.length - voices - 1, pins[0]?.low ?? Infinity));
  const find = (query: Partial<Filters>): Voicing[] =>
    search(chord, pitches, query, listAll(rules.options, isFull), voices);
  const high = find({ strings: [lowest, pitches.length - 1], ...filters });
  return high.length > 0 ? high : find(filters);
}

/** The shapes of a style. Unlike the list on screen, they include those with strings left out. */
export function styleVoicings(
  chord: ChordSpec,
  { pitches, filters, rules, pins }: Setting,
): Voicing[] {
  const query = {
    ...rules.query,
    ...filters,
    rootInBass: !!(rules.query.rootInBass || filters.rootInBass),
  };
  query.family ??= rules.query.family;
  const hasGrip = query.family ? FAMILY_RULES[query.family].hasGrip : undefined;
  const passes = (voicing: Voicing): boolean =>
    (hasGrip?.(voicing) ?? true) && (rules.allows?.(gripFor(voicing, chord, pitches)) ?? true);
  const find = (count: number, more?: Partial<Filters>, voices?: number): Voicing[] =>
    search(
      chord,
      pitches,
      { ...query, ...more },
      listAll(count, () => true, passes),
      voices,
    );
  if (pins.length === 0) return find(rules.options);

  const leads = [
    ...new Map(pins.map((pin) => [`${pin.low} ${pin.top} ${pin.voices}`, pin])).values(),
  ];
  const alike = leads.slice(0, MAX_LEADS).flatMap((pin) => {
    const minFret = Math.max(query.minFret ?? 0, Number(isKind(pin, 'movable')));
    return find(
      AFTER_PIN.alike,
      { strings: filters.strings ?? [pin.low, pin.top], minFret },
      pin.voices,
    );
  });
  const any = find(AFTER_PIN.any);
  return [
    ...any,
    ...alike.filter((own) => !any.some(({ frets }) => isSameShape(frets, own.frets))),
  ];
}

/** Empty only if the chord has no voicing at all. */
export function orAny(
  voicings: Voicing[],
  chord: ChordSpec,
  { pitches, filters, rules }: Setting,
): Voicing[] {
  return voicings.length > 0 ? voicings : bestVoicings(rules.options, chord, pitches, filters);
}
