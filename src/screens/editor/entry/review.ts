import { capoLabel } from '../../../lib/model/capo';
import type { Hand } from '../../../lib/model/hand';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { enterText, isPastedOver, type Typed } from '../../../lib/model/song/entry';
import { songKeys } from '../../../lib/model/song/keys';
import { choicesLost, hasChoices, lossWords } from '../../../lib/model/song/losses';
import { keyInNotes, withoutKeyNote } from '../../../lib/model/song/movedNotes';
import { beforeRewrite } from '../../../lib/model/song/rewriteText';
import { takesDetails } from '../../../lib/model/song/textDetails';
import { spellTuning } from '../../../lib/model/tunings';
import {
  allChords,
  EMPTY_BODY,
  isSameTuning,
  passesOf,
  shapeOf,
  stepsOf,
  type Body,
  type Line,
  type ReadSheet,
  type Timed,
} from '../../../lib/music';
import { counted } from '../../../lib/wording';

/** What was read, and what it would do to the song. The counts leave out what an Add goes on from. */
export type Review = ReadSheet & {
  chords: number;
  sections: number;
  shapes: number;
  takesDetails: boolean;
  /** What the player must hear of first. */
  warnings: string[];
  resultFor: (song: Progression) => Progression;
};

const TEXT_KINDS = [
  ['sung', 'line', ' of words'],
  ['cue', 'cue', ''],
  ['tab', 'line', ' of tablature'],
] as const;

function textsIn({ sections }: Body, kind: Line['kind']): string[] {
  return sections
    .flatMap(({ lines }) => lines.filter((line) => line.kind === kind))
    .map((line) => ('words' in line ? line.words : 'text' in line ? line.text : ''))
    .filter(Boolean);
}

/** The words, cues and tablature that `after` no longer has. */
function textLost(before: Body, after: Body): string[] {
  return TEXT_KINDS.flatMap(([kind, noun, ending]) => {
    const kept = new Set(textsIn(after, kind));
    const { length } = textsIn(before, kind).filter((text) => !kept.has(text));
    return length > 0 ? counted(length, noun) + ending : [];
  });
}

/** A "Key: G" that moves with the chords is not lost. */
function notesLost(before: Progression, after: Progression, shift: number): string[] {
  const kept = new Set(after.notes.split('\n'));
  const had = shift !== 0 && keyInNotes(after.notes) ? withoutKeyNote(before.notes) : before.notes;
  const { length } = had.split('\n').filter((line) => line && !kept.has(line));
  return length > 0 ? [`${counted(length, 'line')} of notes`] : [];
}

/** A pasted sheet may bring a capo or tuning that the player did not notice. */
function guitarChanges(song: Progression, { capo, pitches }: ReadSheet['chart']): string[] {
  return [
    capo !== undefined &&
      capo !== song.capo &&
      `This changes ${capoLabel(song.capo)} to ${capoLabel(capo)}.`,
    !!pitches &&
      !isSameTuning(pitches, song.pitches) &&
      `This changes the tuning to ${spellTuning(pitches)}, and re-voices the song.`,
  ].flatMap((change) => change || []);
}

/** How many fewer chords and sections are played. */
function musicLost(before: Timed, after: Timed): string[] {
  const chords = stepsOf(before).length - stepsOf(after).length;
  const sections = namedPasses(before) - namedPasses(after);
  return [
    ...(chords > 0 ? [counted(chords, 'chord')] : []),
    ...(sections > 0 ? [counted(sections, 'section')] : []),
  ];
}

/** A sheet that names no capo keeps the song's, so it may not sound in the key that it is written in. */
function transposition(
  before: Progression,
  after: Progression,
  chart: ReadSheet['chart'],
): string[] {
  const [from, to] = [before, after].map((song) => songKeys(song)?.sounding);
  const still =
    after.capo !== 0 && chart.capo === undefined ? `, still at ${capoLabel(after.capo)}` : '';
  return from === to ? [] : [`This transposes the song from ${from} to ${to}${still}.`];
}

function pinnedShapes(body: Body): Set<string> {
  return new Set(
    allChords(body).flatMap((chord) => {
      const shape = shapeOf(chord, body);
      return shape?.pinned ? `${chord.name} ${shape.voicing?.frets}` : [];
    }),
  );
}

const namedPasses = (body: Body): number =>
  passesOf(body).filter(({ section }) => section.name).length;

export function reviewOf(song: Progression, typed: Typed, read: ReadSheet, hand: Hand): Review {
  const { chart } = read;
  const { kind } = typed.purpose;
  let last: [Progression, Progression] | undefined;
  function resultFor(before: Progression): Progression {
    if (last?.[0] !== before) last = [before, applyEdit(enterText(typed, read), before, hand)];
    return last[1];
  }

  const hasDetails = kind === 'rewrite' || (kind === 'append' && takesDetails(song, chart));
  const taken = hasChoices(song) && lossWords(choicesLost(song, resultFor(song)));
  const isPasted = isPastedOver(typed);
  // What the player deletes by hand, they see go.
  const mayLoseText = isPasted || (kind === 'rewrite' && !!typed.hasPaste);
  const shift = mayLoseText ? beforeRewrite(song, read, isPasted, hand).shift : 0;
  const lost = mayLoseText
    ? [
        ...musicLost(song, chart),
        ...textLost(song, chart),
        ...notesLost(song, resultFor(song), shift),
      ]
    : [];
  const replacesKey =
    !!song.key &&
    shift === 0 &&
    (isPasted || allChords(song).length === 0) &&
    resultFor(song).key !== song.key;
  const base = kind === 'append' ? song : { ...EMPTY_BODY, beatsPerBar: song.beatsPerBar };
  const pinned = pinnedShapes(base);
  return {
    ...read,
    chords: stepsOf(chart).length - stepsOf(base).length,
    sections: namedPasses(chart) - namedPasses(base),
    shapes: [...pinnedShapes(chart)].filter((shape) => !pinned.has(shape)).length,
    takesDetails: hasDetails,
    warnings: [
      ...(taken ? [taken] : []),
      ...(lost.length > 0 ? [`This removes ${lost.join(', ')}.`] : []),
      ...(shift === 0 ? [] : transposition(song, resultFor(song), chart)),
      ...(replacesKey ? ['This is in another key, which replaces the one that you chose.'] : []),
      ...(mayLoseText && song.order.length > 0 ? guitarChanges(song, chart) : []),
    ],
    resultFor,
  };
}
