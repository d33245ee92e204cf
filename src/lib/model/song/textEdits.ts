import {
  barsIn,
  bodyOf,
  changeChords,
  mapSame,
  passesOf,
  readSheet,
  shapeOf,
  withFields,
  writeChart,
  type Body,
  type Section,
  type WrittenSong,
} from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import { withLastLineJoined } from './append';
import { changeLines, spotOf, type Side } from './barEdits';
import { insertChords, removeChord, replaceChord } from './chordEdits';
import { atStep, type Edit } from './edit';
import { mergeText } from './mergeText';
import { setBeatsPerBar } from './metre';
import { pairByKey } from './pairing';
import { detachPass } from './sectionEdits';
import { revoice } from './setup';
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
  const name = nameFromTitle(title ?? '') || song.name;
  const isCut = !!title && name !== song.name && !!titleFault(title);
  const noted = withNotes(timed, isCut ? `Full title: ${title}` : '');
  const named = withFields(noted, { ...details, name });
  const styled = style === song.style ? named : restyle(style)(named, hand);
  return tempo === undefined || tempo === tempoOf(styled) ? styled : withTempo(styled, tempo);
}

const withNotes = (song: Progression, more: string | undefined): Progression =>
  more ? { ...song, notes: `${song.notes}\n${more}`.trim() } : song;

const withFittedNames = (sections: Section[]): Section[] =>
  mapSame(sections, (section) => withFields(section, { name: fitTitle(section.name) }));

const isUnchanged = (song: Body, chart: Body): boolean =>
  chart.order.length === song.order.length &&
  chart.sections.every((section, at) => section === song.sections[at]);

/** An empty song takes a text's details, and so does any song from a text that is only details. */
export const takesDetails = (song: Body, chart: Body): boolean =>
  song.order.length === 0 || isUnchanged(song, chart);

/** `chart` was read as going on from the song, and so includes it. */
export const appendText =
  (chart: WrittenSong, isOneLine: boolean): Edit =>
  (song, hand) => {
    if (isUnchanged(song, chart)) return withNotes(withDetails(song, chart, hand), chart.notes);
    const title = song.name === UNTITLED ? chart.title : undefined;
    const set = takesDetails(song, chart) ? withDetails(song, { ...chart, title }, hand) : song;
    const longer = { ...set, ...bodyOf(chart), sections: withFittedNames(chart.sections) };
    const lineCount = ({ sections }: Body): number => sections.flatMap(({ lines }) => lines).length;
    const joins = isOneLine && lineCount(chart) === lineCount(song) + 1;
    return withNotes(joins ? withLastLineJoined(longer) : longer, chart.notes);
  };

/** Bars go in at the chord. Anything more, such as words, goes in as whole lines beside its bar or sung line. */
export const insertText = (
  id: string,
  place: Side | 'replace',
  chart: WrittenSong,
  givesLength: boolean,
): Edit =>
  atStep(id, (before, step, hand) => {
    const song = withNotes(before, chart.notes);
    // A defined shape goes to the new chords only.
    const { lines } = changeChords(chart, (chord) => ({ shape: shapeOf(chord, chart) }))
      .sections[0];
    if (lines.every(({ kind }) => kind === 'bars' || kind === 'gap')) {
      const bars = barsIn(lines, song.beatsPerBar);
      return (
        place === 'replace' ? replaceChord(id, bars, givesLength) : insertChords(id, place, bars)
      )(song, hand);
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

/**
 * Makes the song what its text now says. `untimed` holds the chords that it gives no length.
 * A text that was pasted over the old one adds its notes to the song's.
 */
export const rewriteText =
  (chart: WrittenSong, untimed: ReadonlySet<string>, isPastedOver: boolean): Edit =>
  (before, hand) => {
    const song = isPastedOver ? withRepeatsAsIn(before, chart, hand) : before;
    const set = withDetails(song, chart, hand);
    const [had, given] = [set.notes, chart.notes ?? ''].map((notes) => notes.match(/.+/g) ?? []);
    const notes = (isPastedOver ? [...new Set([...had, ...given])] : given).join('\n');
    const fitted = { ...chart, sections: withFittedNames(chart.sections) };
    const body = mergeText(set, asWritten(song, chart.beatsPerBar), fitted, untimed);
    const hasShapes = Object.keys(chart.shapes).length > 0;
    return withFields(set, {
      ...body,
      notes: notes === had.join('\n') ? set.notes : notes,
      shapes: hasShapes ? { ...set.shapes, ...chart.shapes } : set.shapes,
    });
  };
