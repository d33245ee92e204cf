import type { Take } from './guitar';
import type { Bar } from './patterns';

/** Time to build the first notes before they are due. */
const LEAD_SECONDS = 0.05;
/** Bars go onto the audio clock this far ahead, so that a busy screen cannot make them late. */
const LOOKAHEAD_SECONDS = 1;

/** A bar, and the way to the one after it. `next` is asked repeatedly, so that edits are heard. */
export type Cue = { id: string; bar: Bar; next: () => Cue | null };

type Booking = { cue: Cue; start: number; cancels: (() => void)[] };

const endOf = ({ start, cue }: Booking): number => start + cue.bar.seconds;

/** Returns a function that books the bars soon due, and says whether any is still to end. */
export function createSchedule(
  take: Take,
  first: () => Cue | null,
  onCue?: (id: string) => void,
): () => boolean {
  const opening = take.now() + LEAD_SECONDS;
  const booked: Booking[] = [];
  let sounding: Booking | undefined;

  function book(cue: Cue, start: number): void {
    booked.push({ cue, start, cancels: cue.bar.notes.map((note) => take.pluck(note, start)) });
  }

  return () => {
    const now = take.now();
    while (booked.length > 0 && booked[0].start <= now) {
      sounding = booked.shift()!;
      onCue?.(sounding.cue.id);
    }
    for (let slot = 0, last = sounding; !last || endOf(last) < now + LOOKAHEAD_SECONDS; slot++) {
      const cue = last ? last.cue.next() : first();
      if (JSON.stringify(cue) !== JSON.stringify(booked.at(slot)?.cue)) {
        booked.splice(slot).forEach(({ cancels }) => cancels.forEach((cancel) => cancel()));
        if (cue) book(cue, Math.max(last ? endOf(last) : opening, now));
      }
      if (!cue) break;
      last = booked[slot];
    }
    return booked.length > 0 || (!!sounding && now < endOf(sounding));
  };
}
