import { mapSame, withFields, type Body, type Line } from '../../music';
import { capoLabel } from '../capo';
import type { Progression } from '../schema';
import { songKeys } from './keys';

const LEAD = 'Tablature for ';

const isTab = (line: Line): boolean => line.kind === 'tab';
const isTabCue = (line: Line): boolean => line.kind === 'cue' && line.text.startsWith(LEAD);
const staffRows = (lines: Line[]): string[] =>
  lines.flatMap((line) => (line.kind === 'tab' ? line.text : []));

/** Whether a line is tablature, or the cue about it. */
export const isOfTablature = (line: Line): boolean => isTab(line) || isTabCue(line);

export const hasTablature = ({ sections }: Body): boolean =>
  sections.some(({ lines }) => lines.some(isTab));

/**
 * `moved` is `song` in other shapes, which its tablature cannot follow. A cue above each section's
 * tablature says so, since long notes are shown only after the song. An earlier cue is still true.
 */
export function withTablatureCues(moved: Progression, song: Progression): Progression {
  const key = hasTablature(song) && songKeys(song)?.written;
  if (!key) return moved;
  const cue: Line = { kind: 'cue', text: `${LEAD}${key} shapes, ${capoLabel(song.capo)}` };
  const old = new Set(song.sections.flatMap(({ lines }) => staffRows(lines)));
  const sections = mapSame(moved.sections, (section) => {
    const { lines } = section;
    const first = lines.findIndex(isTab);
    if (first < 0 || lines.some(isTabCue) || !staffRows(lines).every((row) => old.has(row)))
      return section;
    return { ...section, lines: [...lines.slice(0, first), cue, ...lines.slice(first)] };
  });
  return withFields(moved, { sections });
}
