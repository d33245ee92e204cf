import type { Chord, Line } from './body';

export const beatsIn = (chords: { beats: number }[]): number =>
  chords.reduce((sum, { beats }) => sum + beats, 0);

/** Cuts a run of chords wherever one ends on a bar line: `C:2 G:2 Am:6 F:2` is `C G` and `Am F`. */
export function cutAtBarLines<Timed extends { beats: number }>(
  run: Timed[],
  beatsPerBar: number,
): Timed[][] {
  const bars: Timed[][] = [];
  let beat = 0;
  for (const chord of run) {
    if (beat === 0) bars.push([]);
    bars[bars.length - 1].push(chord);
    beat = (beat + chord.beats) % beatsPerBar;
  }
  return bars;
}

/** The part of a chord that lies in one bar, `offset` beats into the chord. */
export type Cell = { chord: Chord; beats: number; offset: number };

/** A run of chords as it is drawn, a bar at a time. The last may be short. */
export function intoBars(run: Chord[], beatsPerBar: number): Cell[][] {
  const bars: Cell[][] = [];
  let room = 0;
  for (const chord of run) {
    for (let offset = 0; offset < chord.beats;) {
      if (room === 0) {
        bars.push([]);
        room = beatsPerBar;
      }
      const beats = Math.min(chord.beats - offset, room);
      bars[bars.length - 1].push({ chord, beats, offset });
      offset += beats;
      room -= beats;
    }
  }
  return bars;
}

/**
 * A section as bars. Words have no bar lines, so the chords of sung lines run on until a line of
 * another kind, and become one line of bars.
 */
export function withoutWords(lines: Line[], beatsPerBar: number): Line[] {
  const parts: (Line | Chord[])[] = [];
  for (const line of lines) {
    const last = parts.at(-1);
    if (line.kind === 'sung' && Array.isArray(last)) last.push(...line.chords);
    else if (line.kind === 'sung') parts.push([...line.chords]);
    else if (line.kind !== 'gap' || !Array.isArray(last)) parts.push(line);
  }
  return parts.flatMap((part): Line | [] => {
    if (!Array.isArray(part)) return part;
    return part.length > 0 ? { kind: 'bars', bars: cutAtBarLines(part, beatsPerBar) } : [];
  });
}

/** A section's chords in runs, each of which starts on a bar line. */
export const barsIn = (lines: Line[], beatsPerBar: number): Chord[][] =>
  withoutWords(lines, beatsPerBar).flatMap((line) => (line.kind === 'bars' ? line.bars : []));

/** Shares beats as equally as whole ones allow, earliest first: three in four take 2, 1 and 1. */
export function shareBeats(beats: number, count: number): number[] {
  const unit = count <= beats && Number.isInteger(beats) ? 1 : 0.5;
  const units = Math.max(beats / unit, count);
  return Array.from(
    { length: count },
    (_, at) => unit * (Math.floor(units / count) + Number(at < units % count)),
  );
}
