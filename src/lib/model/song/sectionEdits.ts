import {
  hasChord,
  passesOf,
  timesPlayed,
  withoutLooseGaps,
  type Line,
  type Section,
  type Step,
} from '../../music';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { spotOf, type Spot } from './barEdits';
import { atStep, changeSection, withUniqueChords, type Edit } from './edit';

/** An edit of one pass, which does nothing if the pass has gone. */
const atPass =
  (id: string, change: (song: Progression, at: number, section: Section) => Progression): Edit =>
  (song) => {
    const at = song.order.findIndex((pass) => pass.id === id);
    return at < 0 ? song : change(song, at, passesOf(song)[at].section);
  };

export const movePass =
  (from: number, to: number): Edit =>
  (song) => {
    const { order } = song;
    if (from === to || !order[from] || !order[to]) return song;
    return { ...song, order: order.toSpliced(from, 1).toSpliced(to, 0, order[from]) };
  };

/** Plays a section once more, straight after this time. */
export const repeatPass = (id: string): Edit =>
  atPass(id, (song, at, section) => ({
    ...song,
    order: song.order.toSpliced(at + 1, 0, { id: newPartId(), sectionId: section.id }),
  }));

/** The section itself goes only with its last pass. */
export const removePass = (id: string): Edit =>
  atPass(id, (song, at) => ({ ...song, order: song.order.toSpliced(at, 1) }));

export const renameSection = (passId: string, name: string): Edit =>
  atPass(passId, (song, _, section) => changeSection(song, section.id, () => ({ name })));

/** "Only this time": the pass gets a copy of its section, so that edits leave the other times alone. */
export const detachPass = (id: string): Edit =>
  atPass(id, (song, at, section) => {
    if (timesPlayed(song, section.id) === 1) return song;
    // A deep copy, since other edits tell lines and chords apart by their objects.
    const copy: Section = { ...JSON.parse(JSON.stringify(section)), id: newPartId() };
    return {
      ...song,
      sections: [...song.sections, copy],
      order: song.order.toSpliced(at, 1, { id, sectionId: copy.id }),
    };
  });

/** A section's lines before a chord's bar or sung line, and from there on. */
function cutAt({ section: { lines }, line, bar }: Spot): [Line[], Line[]] {
  const at = lines.indexOf(line);
  const split = line.kind === 'bars' ? line.bars.indexOf(bar) : 0;
  if (line.kind !== 'bars' || split === 0)
    return [withoutLooseGaps(lines.slice(0, at)), lines.slice(at)];
  return [
    [...lines.slice(0, at), { ...line, bars: line.bars.slice(0, split) }],
    [{ ...line, bars: line.bars.slice(split) }, ...lines.slice(at + 1)],
  ];
}

/** The name of the section that starts in a step's bar or sung line, or null if none does. */
export function sectionStartingAt(song: Progression, step: Step): string | null {
  const spot = spotOf(song, step);
  return hasChord(cutAt(spot)[0]) ? null : spot.section.name;
}

/** A section that is played once joins the one before it, if that is too. Otherwise it only loses its name. */
function withoutHeading(song: Progression, { passId }: Step, section: Section): Progression {
  const at = song.order.findIndex(({ id }) => id === passId);
  const above = at > 0 && passesOf(song)[at - 1].section;
  if (!above || timesPlayed(song, above.id) + timesPlayed(song, section.id) > 2)
    return changeSection(song, section.id, () => ({ name: '' }));
  const lines = withUniqueChords([...above.lines, ...section.lines], above.lines);
  return {
    ...changeSection(song, above.id, () => ({ lines })),
    order: song.order.toSpliced(at, 1),
  };
}

/** Names the section that starts at a step, and starts one there if need be. No name takes the heading away. */
export const nameSectionAt = (id: string, name: string): Edit =>
  atStep(id, (song, step) => {
    const spot = spotOf(song, step);
    const { section } = spot;
    const [above, below] = cutAt(spot);
    if (!hasChord(above))
      return name
        ? changeSection(song, section.id, () => ({ name }))
        : withoutHeading(song, step, section);
    if (!name) return song;
    // The step keeps its id, as the part that it is in keeps the passes.
    const upper = { ...section, id: newPartId(), lines: above };
    return {
      ...song,
      sections: [
        upper,
        ...changeSection(song, section.id, () => ({ name, lines: below })).sections,
      ],
      order: song.order.flatMap((pass) =>
        pass.sectionId === section.id ? [{ id: newPartId(), sectionId: upper.id }, pass] : pass,
      ),
    };
  });
