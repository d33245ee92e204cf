import { mapSame, withFields, type Body, type Section, type WrittenSong } from '../../music';
import { stemOf, stemsOf } from '../copyNames';
import type { Hand } from '../hand';
import { tidyName } from '../names';
import type { Progression } from '../schema';
import { setBeatsPerBar } from './metre';
import { revoice } from './setup';
import { restyle } from './solver';
import { tempoOf, withTempo } from './tempo';
import { fitTitle, nameFromTitle, titleFault, UNTITLED } from './titles';

// What a song takes from a text beside its music: its names, notes and setup.

/** The song with the details that a text states. The others stay as they are. */
export function withDetails(song: Progression, chart: WrittenSong, hand: Hand): Progression {
  const { title, tempo, pitches = song.pitches, beatsPerBar, style = song.style, ...rest } = chart;
  const { sections: _sections, order: _order, shapes: _shapes, notes: _notes, ...details } = rest;
  const timed = setBeatsPerBar(beatsPerBar)(revoice({ id: '', pitches })(song, hand), hand);
  const named = withFields(timed, { ...details, name: nameFromTitle(title ?? '') || song.name });
  const styled = style === song.style ? named : restyle(style)(named, hand);
  return tempo === undefined || tempo === tempoOf(styled) ? styled : withTempo(styled, tempo);
}

export const withNotes = (song: Progression, more: string | undefined): Progression =>
  more ? { ...song, notes: `${song.notes}\n${more}`.trim() } : song;

/** Whether a song's name gives this title in full, as that of a dated copy does too. */
export const showsTitle = (name: string, title: string): boolean =>
  !titleFault(title) && stemsOf(tidyName(title)).includes(stemOf(name));

/** A title or artist that the song did not take, and a name that was cut short, go to its notes. */
export function withNamesKept(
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

export const withFittedNames = (sections: Section[]): Section[] =>
  mapSame(sections, (section) => withFields(section, { name: fitTitle(section.name) }));

export const isUnchanged = (song: Body, chart: Body): boolean =>
  chart.order.length === song.order.length &&
  chart.sections.every((section, at) => section === song.sections[at]);

/** An empty song takes a text's details, and so does any song from a text that is only details. */
export const takesDetails = (song: Body, chart: Body): boolean =>
  song.order.length === 0 || isUnchanged(song, chart);

/** A song that has a name keeps it, unless the text is only details. */
export const takesTitle = (song: Progression, chart: Body): boolean =>
  isUnchanged(song, chart) || (song.order.length === 0 && song.name === UNTITLED);
