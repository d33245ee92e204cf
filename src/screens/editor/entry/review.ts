import { capoLabel } from '../../../lib/model/capo';
import type { Hand } from '../../../lib/model/hand';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { enterText, isPastedOver, type Typed } from '../../../lib/model/song/entry';
import { choicesLost, hasChoices, lossWords } from '../../../lib/model/song/losses';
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

function notesLost(before: Progression, after: Progression): string[] {
  const kept = new Set(after.notes.split('\n'));
  const { length } = before.notes.split('\n').filter((line) => line && !kept.has(line));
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

/** A sheet of words alone takes every chord with it. */
function chordsLost(before: Body, after: Body): string[] {
  const { length } = allChords(before);
  return length > 0 && allChords(after).length === 0 ? [counted(length, 'chord')] : [];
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
  const lost = mayLoseText
    ? [...chordsLost(song, chart), ...textLost(song, chart), ...notesLost(song, resultFor(song))]
    : [];
  const replacesKey =
    !!song.key && (isPasted || allChords(song).length === 0) && resultFor(song).key !== song.key;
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
      ...(replacesKey ? ['This is in another key, which replaces the one that you chose.'] : []),
      ...(mayLoseText && song.order.length > 0 ? guitarChanges(song, chart) : []),
    ],
    resultFor,
  };
}
