import {
  familyFor,
  fitsFilters,
  formatShape,
  hasNote,
  identifyShape,
  isSameTuning,
  parseChord,
  parseShape,
  starredVoicing,
  voicingOf,
  type ChordSpec,
  type Filters,
  type Voicing,
} from '../music';
import { aboveCapo, withCapo } from './capo';
import { myShapes, type Hand } from './hand';
import { RANGES } from './ranges';
import { nameOfShape } from './song/chordNames';
import type { ShownChord } from './song/shownChord';

/** The tuning, and the capo on it. */
export type Guitar = Pick<ShownChord, 'pitches' | 'capo'>;

/** A shape that the player paged to or made. */
export type Choice = {
  voicing: Voicing;
  /** What the open strings sounded. With another tuning or capo, the frets are another chord. */
  openStrings: readonly number[];
  /** Tapped in, typed or fingered, and so shown even if the filters rule it out. */
  isOwn: boolean;
  ownFingers?: boolean;
};

/** What the player asked for on the Chords tab. All that the tab shows is worked out from this. */
export type Request = {
  /** Null once the player has used the board: the field then shows the name of the shape. */
  typed: string | null;
  /** The chord whose voicings are listed. A typing slip leaves it alone. */
  chord: ChordSpec | null;
  choice: Choice | null;
};

/** Why typed text is no chord. */
export type Fault = {
  message: string;
  /** Frets that are still being typed, which is no mistake. */
  isUnfinished?: boolean;
  /** The names that an ambiguous one may mean. */
  readings?: string[];
};

/** What narrows the list. `strings` counts from the highest string, so a seventh shifts nothing. */
export type Narrowing = Pick<
  Filters,
  'minFret' | 'maxFret' | 'rootInBass' | 'family' | 'bass' | 'top'
> & {
  strings: readonly [number, number] | null;
};

function readAfresh(
  text: string,
  openStrings: readonly number[],
  hand: Pick<Hand, 'thumb'>,
): Omit<Request, 'typed'> | Fault {
  if (!text.trim()) return { chord: null, choice: null };
  const count = `Give a fret or an x for each of the ${openStrings.length} strings`;
  const frets = parseShape(text);
  if (!frets) {
    // "x5" is too short to be read as frets until more follows it.
    if (parseShape(`${text}xxx`)) return { message: count, isUnfinished: true };
    const parsed = parseChord(text);
    return parsed.ok
      ? { chord: parsed.chord, choice: null }
      : { message: parsed.summary ?? parsed.error, readings: parsed.readings };
  }
  if (frets.length !== openStrings.length)
    return { message: count, isUnfinished: frets.length < openStrings.length };
  if (frets.some((fret) => fret! > RANGES.maxFret.max))
    return { message: `The last fret is ${RANGES.maxFret.max}` };
  const [best] = identifyShape(frets, openStrings);
  if (!best) return { message: 'These frets are no named chord' };
  return {
    chord: best.chord,
    choice: { voicing: voicingOf(frets, hand), openStrings, isOwn: true },
  };
}

let lastRead: { key: string; read: ReturnType<typeof readAfresh> } | undefined;

/**
 * Reads a name, or frets such as x54030. Only frets give a `choice`. The last reading is kept, since
 * the store and the screen both ask for it at each key.
 */
export const readTyped: typeof readAfresh = (text, openStrings, hand) => {
  const key = `${openStrings} ${hand.thumb} ${text}`;
  if (lastRead?.key !== key) lastRead = { key, read: readAfresh(text, openStrings, hand) };
  return lastRead.read;
};

export type CheckedRequest = Request & { fault: Fault | null };

/** Reads the typed text on the strings as they are now, since a new tuning or capo renames typed frets. */
export function checkRequest(
  request: Request,
  openStrings: readonly number[],
  hand: Pick<Hand, 'thumb'>,
): CheckedRequest {
  const read = request.typed === null ? null : readTyped(request.typed, openStrings, hand);
  if (read && 'message' in read) return { ...request, fault: read };
  return { ...request, ...(read?.choice && read), fault: null };
}

/** The filters in force: cut to the guitar, and without a family, bass or top note that the chord cannot have. */
export function filtersOf(
  narrowing: Narrowing,
  chord: ChordSpec | null,
  { pitches, capo }: Guitar,
  hand: Hand,
): Filters {
  const { strings, bass, top } = narrowing;
  const maxFret = Math.min(narrowing.maxFret, aboveCapo(hand, capo).maxFret);
  const count = pitches.length;
  const hasSlash = !!chord && chord.bass !== null;
  return {
    minFret: Math.min(narrowing.minFret, maxFret),
    maxFret,
    maxStretch: hand.maxStretch,
    thumb: hand.thumb,
    rootInBass: narrowing.rootInBass && !hasSlash,
    bass: !hasSlash && chord?.tones.some((tone) => tone.pitchClass === bass) ? bass : null,
    top: chord && top !== null && hasNote(chord, top) ? top : null,
    family: familyFor(chord, narrowing.family),
    strings: strings && strings[1] <= count ? [count - strings[1], count - strings[0]] : null,
    mine: myShapes(hand.stars, pitches, capo),
  };
}

export type Answer = {
  /** What the name field shows. */
  text: string;
  voicing: Voicing | undefined;
  /** The chord that the shape is, which a tap on the board can change. Null if it has no name. */
  named: ChordSpec | null;
  /** What Star and Add store. Null while the field shows a fault. */
  shown: ShownChord | null;
};

/** The shape for the board and its name. `first` is the chord's voicing 1 under these filters. */
export function answerTo(
  { typed, chord, choice, fault }: CheckedRequest,
  { pitches, capo }: Guitar,
  filters: Filters,
  first: Voicing | undefined,
): Answer {
  const openStrings = withCapo(pitches, capo);
  const isChosen =
    !!chord &&
    !!choice &&
    isSameTuning(choice.openStrings, openStrings) &&
    (choice.isOwn || fitsFilters(choice.voicing, chord, openStrings, filters));
  const named = isChosen ? nameOfShape(choice.voicing.frets, openStrings, chord) : chord;
  const ownFingers = isChosen && !!choice.ownFingers;
  const starred =
    isChosen && named && !ownFingers && starredVoicing(choice.voicing.frets, named, filters.mine);
  const voicing = isChosen ? starred || choice.voicing : first;
  return {
    text: typed ?? named?.display ?? formatShape(voicing?.frets ?? []),
    voicing,
    named,
    shown:
      named && voicing && !fault
        ? { name: named.display, voicing, pitches, capo, isChosen, ownFingers }
        : null,
  };
}
