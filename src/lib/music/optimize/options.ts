import { MASK_SIZE } from '../notes';
import { isFullCOrGShape } from '../shapes';
import type { ChordSpec, Filters, Voicing } from '../types';
import { isInFamily } from '../voicings/families';
import { bestVoicings } from '../voicings/findVoicings';
import { myVoicings, starredFor } from '../voicings/mine';
import { requiredMask } from '../voicings/position';
import type { Query } from '../voicings/query';
import { searchAll, searchOnce } from '../voicings/search';
import { isPower, type Idiom, type SongFacts, type Variant } from './idioms';
import { isKind, profileOf, type Profile } from './profiles';
import { STYLE_RULES, type StyleRules } from './styles';

/** How many shapes of each chord are weighed when the song has a pin: of any kind, and on the pin's strings. */
const AFTER_PIN = { any: 40, alike: 20 };
/** Only this many different sets of pinned strings are followed, as each costs a search for every chord. */
const MAX_LEADS = 2;
/** A shape that scores this or worse is too awkward to use just to keep an idiom. */
const BEYOND_IDIOM = 9;

export type Setting = SongFacts & { filters: Filters; rules: StyleRules };

const isAdjacent = ({ low, top, voices }: Profile): boolean => top - low + 1 === voices;
const hasWideGap = ({ low, top, voices }: Profile): boolean => top - low - voices > 0;

/** The best shapes that meet the player's filters and each of `variants`. */
function find(
  count: number,
  chord: ChordSpec,
  { pitches, filters }: Setting,
  ...variants: Variant[]
): Profile[] {
  const asked: Partial<Query> = Object.assign({}, ...variants.map(({ query }) => query));
  const query: Query = {
    ...filters,
    ...asked,
    minFret: Math.max(filters.minFret, asked.minFret ?? 0),
    maxFret: Math.min(filters.maxFret, asked.maxFret ?? Infinity),
    maxStretch: Math.min(filters.maxStretch, asked.maxStretch ?? Infinity),
    rootInBass:
      filters.rootInBass || !!asked.rootInBass || (isPower(chord) && filters.bass === null),
    strings: filters.strings ?? asked.strings ?? null,
    family: filters.family ?? asked.family ?? null,
  };
  const tests = variants.flatMap(({ allows }) => allows ?? []);
  const isAllowed = (profile: Profile): boolean => tests.every((test) => test(profile));
  const passes = (voicing: Voicing): boolean =>
    !isFullCOrGShape(voicing) &&
    (!asked.family ||
      asked.family === query.family ||
      isInFamily(asked.family, voicing, chord, pitches)) &&
    (tests.length === 0 || isAllowed(profileOf(voicing, chord, pitches)));
  const search = (): Voicing[] => searchAll(count, chord, pitches, query, passes);
  // A variant's test cannot be written into a key, so such a search is not remembered.
  const found =
    tests.length > 0
      ? search()
      : searchOnce(query, ['style', count, chord, pitches, asked.family], search);
  return found.map((voicing) => profileOf(voicing, chord, pitches));
}

/** Shapes on adjacent strings: as many voices as a pin has, or else four if any chord has four tones. */
function closeProfiles(chord: ChordSpec, setting: Setting): Profile[] {
  const { pitches, rules, pins, chords } = setting;
  const isRich = !isPower(chord) && chords.some(({ tones }) => tones.length > 3);
  const voices = Math.max(3, pins[0]?.voices ?? 3 + Number(isRich), MASK_SIZE[requiredMask(chord)]);
  const close = (tones: number, lowest: number): Profile[] =>
    find(rules.options, chord, setting, rules, {
      query: { voices, strings: [Math.max(0, lowest), pitches.length - 1] },
      allows: (profile) => isAdjacent(profile) && profile.tones >= tones,
    });
  // Close voices are muddy on the bass strings, so only power chords and pins lead there.
  const lowest = isPower(chord)
    ? 0
    : Math.min(pitches.length - voices - 1, pins[0]?.low ?? Infinity);
  const whole = close(Math.min(voices, chord.tones.length), lowest);
  return whole.length > 0 ? whole : close(Math.min(3, chord.tones.length), lowest - 1);
}

/** The shapes of a style. Unlike the list on screen, they include those with strings left out. */
export function styleProfiles(
  chord: ChordSpec,
  setting: Setting,
  ...variants: Variant[]
): Profile[] {
  const { rules, pins } = setting;
  if (rules.leadsVoices) return closeProfiles(chord, setting);
  if (pins.length === 0) return find(rules.options, chord, setting, rules, ...variants);
  const leads = [
    ...new Map(pins.map((pin) => [`${pin.low} ${pin.top} ${pin.voices}`, pin])).values(),
  ];
  const alike = leads.slice(0, MAX_LEADS).flatMap((pin) => {
    const query = {
      strings: [pin.low, pin.top] as const,
      voices: pin.voices,
      minFret: Number(isKind(pin, 'movable')),
    };
    return find(AFTER_PIN.alike, chord, setting, { query }, rules, ...variants);
  });
  const any = find(AFTER_PIN.any, chord, setting, rules, ...variants);
  const isNew = ({ form, voicing }: Profile): boolean =>
    !any.some((other) => other.form === form && other.voicing.baseFret === voicing.baseFret);
  return [...any, ...alike.filter(isNew)];
}

/** The variant of an idiom that gives the song's chords the best shapes. */
function bestVariant(idiom: Idiom, setting: Setting): Variant | undefined {
  const variants = idiom.variants(setting);
  if (variants.length === 0 || (variants.length === 1 && !idiom.worth)) return variants[0];
  const bound = setting.chords.filter((chord) => idiom.binds(chord, setting.pitches));
  const costOf = (...variant: Variant[]): number =>
    bound.reduce((sum, chord) => {
      const score = find(1, chord, setting, ...variant).at(0)?.voicing.score ?? Infinity;
      // A chord that cannot follow the variant costs double, so variants that fit more chords tend to win.
      return sum + (score < BEYOND_IDIOM ? score : 2 * BEYOND_IDIOM);
    }, 0);
  const costs = variants.map((variant) => costOf(variant));
  const least = Math.min(...costs);
  return idiom.worth && least > costOf() + idiom.worth(setting.pitches) * bound.length
    ? undefined
    : variants[costs.indexOf(least)];
}

/** Makes the list of shapes that the solver weighs for a chord. It is empty only if the chord has no voicing at all. */
export function createOptions(song: Setting): (chord: ChordSpec, top?: number) => Profile[] {
  const { pitches, rules } = song;
  const idioms = (rules.idioms ?? []).map((idiom) => ({
    idiom,
    variant: bestVariant(idiom, song),
  }));
  return (chord, top) => {
    const setting = top === undefined ? song : { ...song, filters: { ...song.filters, top } };
    const { filters } = setting;
    const variant = idioms.find(
      (chosen) => chosen.variant && chosen.idiom.binds(chord, pitches),
    )?.variant;
    const [mine] = rules.usesMine ? myVoicings(chord, pitches, filters) : [];
    // A starred shape wins over the style, unless it is outside the family that an idiom asks for.
    // A star moved from another root (a starred F barre, used for G) must also be in the style's family.
    const family =
      variant?.query.family ??
      (starredFor(chord, filters.mine).includes(mine) ? null : rules.query.family);
    if (mine && (!family || isInFamily(family, mine, chord, pitches)))
      return [profileOf(mine, chord, pitches)];

    const idiomatic = variant
      ? styleProfiles(chord, setting, variant).filter(({ voicing }) => voicing.score < BEYOND_IDIOM)
      : [];
    const styled = idiomatic.length > 0 ? idiomatic : styleProfiles(chord, setting);
    const underTop =
      top !== undefined && rules.underTop && styled.every(hasWideGap)
        ? find(rules.options, chord, setting, rules.underTop)
        : [];
    if (underTop.length > 0) return underTop;
    if (styled.length > 0) return styled;
    if (rules.otherwise) {
      const next = STYLE_RULES[rules.otherwise];
      return createOptions({ ...setting, rules: next })(chord)
        .sort((one, other) => next.shapeCost(one) - next.shapeCost(other))
        .slice(0, 1);
    }
    const nextBest = rules.nextBest ? find(rules.options, chord, setting, rules.nextBest) : [];
    if (nextBest.length > 0) return nextBest;
    const ordinary = find(rules.options, chord, setting);
    // The player's filters may leave only a shape that no style would choose.
    return ordinary.length > 0
      ? ordinary
      : bestVoicings(1, chord, pitches, filters).map((voicing) =>
          profileOf(voicing, chord, pitches),
        );
  };
}
