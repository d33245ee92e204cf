import { mapSame, withFields, type Body, type Line } from '../../music';
import { capoLabel } from '../capo';
import type { Progression } from '../schema';
import { songKeys } from './keys';

const CUE = /^Tablature for [A-G][#b]?m? shapes, /;

const isTab = (line: Line): boolean => line.kind === 'tab';
const isTabCue = (line: Line): boolean => line.kind === 'cue' && CUE.test(line.text);
const staffRows = (lines: Line[]): string[] =>
  lines.flatMap((line) => (line.kind === 'tab' ? line.text : []));

/** Whether a line is tablature, or the cue about it. */
export const isOfTablature = (line: Line): boolean => isTab(line) || isTabCue(line);

export const hasTablature = ({ sections }: Body): boolean =>
  sections.some(({ lines }) => lines.some(isTab));

function cueFor(song: Progression): string | undefined {
  const key = songKeys(song)?.written;
  return key && `Tablature for ${key} shapes, ${capoLabel(song.capo)}`;
}

/**
 * `moved` is `song` in other shapes, which its tablature cannot follow. A cue above each section's
 * tablature says so, since long notes are shown only after the song. An earlier cue is still true,
 * and goes once the song is back in its shapes.
 */
export function withTablatureCues(moved: Progression, song: Progression): Progression {
  const text = hasTablature(song) && cueFor(song);
  if (!text) return moved;
  const needless = cueFor(moved);
  const old = new Set(song.sections.flatMap(({ lines }) => staffRows(lines)));
  function withCue(lines: Line[], cue: Line): Line[] {
    const earlier = lines.findIndex((line) => line.kind === 'cue' && line.text === needless);
    if (earlier >= 0) return lines.toSpliced(earlier, 1);
    const first = lines.findIndex(isTab);
    const isOld = first >= 0 && staffRows(lines).every((row) => old.has(row));
    return isOld && !lines.some(isTabCue) ? lines.toSpliced(first, 0, cue) : lines;
  }
  const sections = mapSame(moved.sections, (section) =>
    withFields(section, { lines: withCue(section.lines, { kind: 'cue', text }) }),
  );
  return withFields(moved, { sections });
}
