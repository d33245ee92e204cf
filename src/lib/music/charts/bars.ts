/** The part of a step that lies in one bar, `offset` beats into the step. */
export type Cell<Step> = { step: Step; beats: number; offset: number; isStart: boolean };

export type ChartBar<Step> = { section?: string; cells: Cell<Step>[] };

/** Cuts steps at the bar lines. A section starts a new bar, so the one before it may be short. */
export function intoBars<Step extends { beats: number; section?: string }>(
  steps: Step[],
  beatsPerBar: number,
): ChartBar<Step>[] {
  const bars: ChartBar<Step>[] = [];
  let room = 0;
  for (const step of steps) {
    if (step.section) room = 0;
    for (let left = step.beats; left > 0;) {
      const isStart = left === step.beats;
      if (room === 0) {
        bars.push({ section: isStart ? step.section : undefined, cells: [] });
        room = beatsPerBar;
      }
      const beats = Math.min(left, room);
      bars[bars.length - 1].cells.push({ step, beats, offset: step.beats - left, isStart });
      left -= beats;
      room -= beats;
    }
  }
  return bars;
}

/** Shares beats as equally as whole ones allow, earliest first: three in four take 2, 1 and 1. */
export function shareBeats(beats: number, count: number): number[] {
  const unit = count <= beats && Number.isInteger(beats) ? 1 : 0.5;
  const units = Math.max(beats / unit, count);
  return Array.from(
    { length: count },
    (_, at) => unit * (Math.floor(units / count) + Number(at < units % count)),
  );
}
