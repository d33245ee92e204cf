import type { Progression } from '../../lib/model/schema';
import { keyOf } from '../../lib/model/song/keys';
import { isOfTablature } from '../../lib/model/song/tablature';
import {
  allChords,
  changeChords,
  passesOf,
  transposeNames,
  type Line,
  type Section,
} from '../../lib/music';
import type { Reader } from './page';

function atConcertPitch(song: Progression): Progression {
  const names = allChords(song).flatMap(({ name }) => name ?? []);
  const moved = transposeNames(names, song.capo, keyOf(song));
  return changeChords(song, ({ name }) => name !== null && { name: moved[names.indexOf(name)] });
}

const LINES: Record<Reader, (line: Line) => Line | []> = {
  guitar: (line) => line,
  band: (line) => (isOfTablature(line) ? [] : line),
  singer: (line) =>
    line.kind === 'sung'
      ? { ...line, chords: [] }
      : isOfTablature(line) || line.kind === 'bars'
        ? []
        : line,
};

/** The song with only the lines that this reader gets. A repeated section is its heading alone. */
export function forReader(song: Progression, reader: Reader): Progression {
  // With no name, or with another's, a heading would not say what to repeat.
  const hasOwnName = ({ name }: Section): boolean =>
    !!name && song.sections.filter((other) => other.name === name).length === 1;
  const sections = passesOf(reader === 'band' ? atConcertPitch(song) : song).map(
    ({ id, section, isRepeat }) =>
      isRepeat && hasOwnName(section)
        ? { id, name: `${section.name} (repeat)`, lines: [] }
        : { id, name: section.name, lines: section.lines.flatMap(LINES[reader]) },
  );
  return { ...song, sections, order: sections.map(({ id }) => ({ id, sectionId: id })) };
}
