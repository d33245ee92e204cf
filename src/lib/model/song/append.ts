import { BARS_A_LINE, passesOf, type Chord } from '../../music';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { changeSection } from './edit';

/** Adds bars at the end. They go on the last line while it has room, so chords that come one by one share it. */
export function withBarsAppended(song: Progression, bars: Chord[][]): Progression {
  const last = passesOf(song).at(-1);
  if (!last || last.isRepeat) {
    const section = { id: newPartId(), name: '', lines: [{ kind: 'bars' as const, bars }] };
    const pass = { id: newPartId(), sectionId: section.id };
    return { ...song, sections: [...song.sections, section], order: [...song.order, pass] };
  }
  return changeSection(song, last.section.id, ({ lines }) => {
    const line = lines.at(-1);
    return line?.kind === 'bars' && line.bars.length + bars.length <= BARS_A_LINE
      ? { lines: lines.toSpliced(-1, 1, { ...line, bars: [...line.bars, ...bars] }) }
      : { lines: [...lines, { kind: 'bars', bars }] };
  });
}

/** The same song, with its last line of bars on the line before if both fit there. */
export function withLastLineJoined(song: Progression): Progression {
  const last = passesOf(song).at(-1);
  const line = last?.section.lines.at(-1);
  if (!last || last.isRepeat || line?.kind !== 'bars') return song;
  const shorter = changeSection(song, last.section.id, ({ lines }) => ({
    lines: lines.slice(0, -1),
  }));
  return withBarsAppended(shorter, line.bars);
}
