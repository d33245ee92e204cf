import {
  allChords,
  barsIn,
  BEATS_RANGE,
  bodyOf,
  changeChords,
  mapSame,
  passesOf,
  pitchClass,
  readSheet,
  shapeOf,
  shareBeats,
  stepsOf,
  transposeNames,
  withFields,
  writeChart,
  type Body,
  type Chord,
  type ReadSheet,
  type Section,
  type WrittenSong,
} from '../../music';
import { stemOf, stemsOf } from '../copyNames';
import type { Hand } from '../hand';
import { newPartId } from '../ids';
import { tidyName } from '../names';
import type { Progression } from '../schema';
import { withLastLineJoined } from './append';
import { changeLines, spotOf, type Side } from './barEdits';
import { insertChords, removeChord, replaceChord, typedOver } from './chordEdits';
import { chordOf, identityOf } from './chordNames';
import { atStep, type Edit } from './edit';
import { isTriedWith } from './instead';
import { mergeText } from './mergeText';
import { setBeatsPerBar } from './metre';
import { keyInNotes, notesInKey, withoutKeyNote } from './movedNotes';
import { pairByKey } from './pairing';
import { detachPass } from './sectionEdits';
import { nearestShift, revoice, transpose } from './setup';
import { restyle } from './solver';
import { tempoOf, withTempo } from './tempo';
import { fitTitle, nameFromTitle, titleFault, UNTITLED } from './titles';
import { toChart } from './toChart';

// What typed or pasted text does to a song, once it has been read.

/** The song with the details that a text states. The others stay as they are. */
function withDetails(song: Progression, chart: WrittenSong, hand: Hand): Progression {
  const { title, tempo, pitches = song.pitches, beatsPerBar, style = song.style, ...rest } = chart;
  const { sections: _sections, order: _order, shapes: _shapes, notes: _notes, ...details } = rest;
  const timed = setBeatsPerBar(beatsPerBar)(revoice({ id: '', pitches })(song, hand), hand);
  const named = withFields(timed, { ...details, name: nameFromTitle(title ?? '') || song.name });
  const styled = style === song.style ? named : restyle(style)(named, hand);
  return tempo === undefined || tempo === tempoOf(styled) ? styled : withTempo(styled, tempo);
}

const withNotes = (song: Progression, more: string | undefined): Progression =>
  more ? { ...song, notes: `${song.notes}\n${more}`.trim() } : song;

/** Whether a song's name gives this title in full, as that of a dated copy does too. */
export const showsTitle = (name: string, title: string): boolean =>
  !titleFault(title) && stemsOf(tidyName(title)).includes(stemOf(name));

/** A title or artist that the song did not take, and a name that was cut short, go to its notes. */
function withNamesKept(
  song: Progression,
  { title = '', artist, sections }: WrittenSong,
): Progression {
  const has = new Set([UNTITLED, song.artist, ...song.notes.split('\n')]);
  const names = [
    !showsTitle(song.name, title) && tidyName(title),
    artist,
    ...sections.map(({ name }) => name).filter(titleFault),
  ].filter((name) => name && !has.has(name));
  return withNotes(song, names.join('\n'));
}

const withFittedNames = (sections: Section[]): Section[] =>
  mapSame(sections, (section) => withFields(section, { name: fitTitle(section.name) }));

const isUnchanged = (song: Body, chart: Body): boolean =>
  chart.order.length === song.order.length &&
  chart.sections.every((section, at) => section === song.sections[at]);

/** An empty song takes a text's details, and so does any song from a text that is only details. */
export const takesDetails = (song: Body, chart: Body): boolean =>
  song.order.length === 0 || isUnchanged(song, chart);

/** A song that has a name keeps it, unless the text is only details. */
export const takesTitle = (song: Progression, chart: Body): boolean =>
  isUnchanged(song, chart) || (song.order.length === 0 && song.name === UNTITLED);

/** `chart` was read as going on from the song, and so includes it. */
export const appendText =
  (chart: WrittenSong, isOneLine: boolean): Edit =>
  (song, hand) => {
    const title = takesTitle(song, chart) ? chart.title : undefined;
    const named = takesDetails(song, chart) ? withDetails(song, { ...chart, title }, hand) : song;
    const set = withNotes(withNamesKept(named, chart), chart.notes);
    if (isUnchanged(song, chart)) return set;
    const longer = { ...set, ...bodyOf(chart), sections: withFittedNames(chart.sections) };
    const lineCount = ({ sections }: Body): number => sections.flatMap(({ lines }) => lines).length;
    const joins = isOneLine && lineCount(chart) === lineCount(song) + 1;
    return joins ? withLastLineJoined(longer) : longer;
  };

/** Chords that were typed with no lengths share the beats of the one that they replace, if they fit. */
function sharing(bars: Chord[][], beats: number): Chord[][] {
  const chords = bars.flat();
  if (chords.length * BEATS_RANGE.min > beats) return bars;
  return [shareBeats(beats, chords.length).map((share, at) => ({ ...chords[at], beats: share }))];
}

type Place = Side | 'replace';

/** Bars go in at the chord. Anything more, such as words, goes in as whole lines beside its bar or sung line. */
const insertOnce = (
  id: string,
  place: Place,
  { chart, untimed }: ReadSheet,
  givesLength: boolean,
): Edit =>
  atStep(id, (song, step, hand) => {
    // A defined shape goes to the new chords only.
    const { lines } = changeChords(chart, (chord) => ({
      id: newPartId(),
      shape: shapeOf(chord, chart),
    })).sections[0];
    if (lines.every(({ kind }) => kind === 'bars' || kind === 'gap')) {
      const bars = barsIn(lines, song.beatsPerBar);
      if (place !== 'replace') return insertChords(id, place, bars)(song, hand);
      const isUntimed = allChords(chart).every((chord) => untimed.has(chord.id));
      const timed = isUntimed ? sharing(bars, step.beats) : bars;
      return replaceChord(id, timed, givesLength)(song, hand);
    }
    const { line: own, bar } = spotOf(song, step);
    const longer = changeLines(song, step.sectionId, (line) => {
      if (line !== own) return line;
      if (line.kind !== 'bars') return place === 'before' ? [...lines, line] : [line, ...lines];
      const cut = line.bars.indexOf(bar) + Number(place !== 'before');
      return [
        { ...line, bars: line.bars.slice(0, cut) },
        ...lines,
        { ...line, bars: line.bars.slice(cut) },
      ];
    });
    return place === 'replace' ? removeChord(id)(longer, hand) : longer;
  });

/** Puts text in at a chord, or with `isThroughout` at every chord of that name. */
export const insertText = (
  id: string,
  place: Place,
  read: ReadSheet,
  { givesLength = false, isThroughout = false },
): Edit =>
  atStep(id, (song, step, hand) => {
    const { chart, untimed } = read;
    const noted = withNotes(withNamesKept(song, chart), chart.notes);
    const [[line, ...more], [chord, ...others]] = [chart.sections[0].lines, allChords(chart)];
    const isOneName =
      line?.kind === 'bars' && more.length + others.length === 0 && untimed.has(chord.id);
    // No bar changes its beats, so one pass over the song will do.
    if (isThroughout && place === 'replace' && isOneName) {
      const written = { ...chord, shape: shapeOf(chord, chart) };
      return changeChords(
        noted,
        (old) => identityOf(old.name) === identityOf(step.chordName) && typedOver(old, written),
      );
    }
    return stepsOf(song)
      .filter((other) => !other.isRepeat && isTriedWith(step, other, isThroughout))
      .reduce(
        (edited, other) => insertOnce(other.id, place, read, givesLength)(edited, hand),
        noted,
      );
  });

/** The sections as the song's text reads in a time, so that a line is still known when `{time}` changes. */
function asWritten(song: Progression, beatsPerBar: number): Section[] {
  const chart = toChart(song);
  const read =
    beatsPerBar !== song.beatsPerBar &&
    readSheet(writeChart(chart), { beatsPerBar, keepsTime: true });
  return (read && read.ok ? read.chart : chart).sections;
}

/** A repeat that a sheet writes out becomes a copy first, so that its chords are there to be kept. */
function withRepeatsAsIn(song: Progression, chart: Body, hand: Hand): Progression {
  const [old, fresh] = [passesOf(song), passesOf(chart)];
  const pairs = new Map<(typeof old)[number], (typeof old)[number]>();
  pairByKey(old, fresh, pairs, ({ section }) => section.name.toLowerCase());
  return [...pairs]
    .filter(([now, was]) => was.isRepeat && !now.isRepeat)
    .reduce((edited, [, was]) => detachPass(was.id)(edited, hand), song);
}

/** How far a text moves all of the song's chords, or 0 if it changes them in some other way. */
function shiftIn(song: Progression, chart: Body, saysTranspose: boolean): number {
  const [old, fresh] = [song, chart].map((body) =>
    allChords(body).flatMap(({ name }) => (chordOf(name) ? name! : [])),
  );
  const had = new Set(old.map(identityOf));
  // `G C` to `C F`, or `C E Ab` to `E Ab C`, is more likely an edit than a new key.
  const isLikely = had.size >= 3 && fresh.some((name) => !had.has(identityOf(name)));
  if (had.size === 0 || old.length !== fresh.length || !(saysTranspose || isLikely)) return 0;
  const up = pitchClass(chordOf(fresh[0])!.root - chordOf(old[0])!.root);
  const isMoved = transposeNames(old, up).every(
    (name, at) => identityOf(name) === identityOf(fresh[at]),
  );
  return isMoved ? nearestShift(up) : 0;
}

/** The song and its new text, with the key and the "Key: G" note moved unless the text changed them. */
function transposed(
  song: Progression,
  chart: WrittenSong,
  shift: number,
  hand: Hand,
): [Progression, WrittenSong] {
  if (shift === 0) return [song, chart];
  const { key = song.key, capo = song.capo, notes = '' } = chart;
  const moved = transpose(shift)(song, hand);
  const hasOldNote = keyInNotes(notes) === keyInNotes(song.notes);
  return [
    { ...moved, notes: notesInKey(song, shift, capo) },
    {
      ...chart,
      key: key === song.key ? moved.key : key,
      notes: hasOldNote ? notesInKey({ ...song, notes }, shift, capo) : notes,
    },
  ];
}

/**
 * Makes the song what its text now says. A text that was pasted over the old one adds its notes to
 * the song's, and its "Key: G" replaces theirs.
 */
export const rewriteText =
  ({ chart: written, untimed }: ReadSheet, { isPastedOver = false, saysTranspose = false }): Edit =>
  (before, hand) => {
    const repeated = isPastedOver ? withRepeatsAsIn(before, written, hand) : before;
    // Transposing comes first, so that pins and top notes follow.
    const shift = shiftIn(repeated, written, saysTranspose);
    const [song, chart] = transposed(repeated, written, shift, hand);
    const set = withDetails(song, chart, hand);
    const [had, given] = [set.notes, chart.notes ?? ''].map(
      (notes): string[] => notes.match(/.+/g) ?? [],
    );
    const kept = keyInNotes(chart.notes)
      ? had.filter((line) => withoutKeyNote(line) || given.includes(line))
      : had;
    const notes = (isPastedOver ? [...new Set([...kept, ...given])] : given).join('\n');
    const fitted = { ...chart, sections: withFittedNames(chart.sections) };
    const body = mergeText(set, asWritten(song, chart.beatsPerBar), fitted, untimed);
    const hasShapes = Object.keys(chart.shapes).length > 0;
    const rewritten = withFields(set, {
      ...body,
      notes: notes === had.join('\n') ? set.notes : notes,
      shapes: hasShapes ? { ...set.shapes, ...chart.shapes } : set.shapes,
    });
    return withNamesKept(rewritten, chart);
  };
