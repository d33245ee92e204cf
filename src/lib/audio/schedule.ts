import { headStartOf, type Phrase } from './phrases';
import type { Take } from './take';

/** Time to build notes before they are due. A phrase this near can no longer be changed. */
const LEAD_SECONDS = 0.05;
/** Phrases go onto the audio clock this far ahead, so that a busy screen cannot make them late. */
const LOOKAHEAD_SECONDS = 1;
/** A cancelled note holds its memory until it was due. One edit often follows another, so book less after one. */
const AFTER_EDIT = { lookahead: 0.3, lastsSeconds: 0.5 };

/** What to show while a cue sounds. */
export type Showing = {
  soundingId: string | null;
  comingId: string | null;
  /** `beat` counts from the start of the bar, and `stepBeat` from the start of the step. */
  beat: number;
  stepBeat: number;
  /** The number being counted in, from 1. */
  count: number | null;
  /** The coach's tempo, or null at the song's own. */
  tempo: number | null;
  /** The bar's strokes at the tempo being played. */
  strokes: string;
};

/** A phrase to play. `next` gives the following one, and is called on every tick so that edits are heard. */
export type Cue = { phrase: Phrase; showing?: Showing; next: () => Cue | null };

type Booking = { cue: Cue; start: number; cancel: () => void };

const endOf = ({ start, cue }: Booking): number => start + cue.phrase.seconds;

/** Returns a function that books the phrases soon due, and says whether any is still to end. */
export function createSchedule(
  take: Take,
  first: () => Cue | null,
  onCue?: (cue: Cue) => void,
): () => boolean {
  const booked: Booking[] = [];
  let sounding: Booking | undefined;
  let editedAt = -Infinity;

  function soundNext(): void {
    sounding = booked.shift()!;
    onCue?.(sounding.cue);
  }

  return () => {
    const now = take.now();
    while (
      booked.length > 0 &&
      booked[0].start - headStartOf(booked[0].cue.phrase) <= now + LEAD_SECONDS
    )
      soundNext();
    const horizon = (): number =>
      now + (now - editedAt < AFTER_EDIT.lastsSeconds ? AFTER_EDIT.lookahead : LOOKAHEAD_SECONDS);
    for (let slot = 0, last = sounding; !last || endOf(last) < horizon(); slot++) {
      const cue = last ? last.cue.next() : first();
      if (JSON.stringify(cue?.phrase) !== JSON.stringify(booked.at(slot)?.cue.phrase)) {
        if (slot < booked.length) editedAt = now;
        for (const { cancel } of booked.splice(slot).reverse()) cancel();
        // Each phrase starts where the last one ends, never by a timer, so nothing drifts.
        const start = last
          ? Math.max(endOf(last), now)
          : now + LEAD_SECONDS + (cue ? headStartOf(cue.phrase) : 0);
        if (cue) booked.push({ cue, start, cancel: take.book(cue.phrase, start) });
      }
      if (!cue) break;
      last = Object.assign(booked[slot], { cue });
    }
    // The first phrase is booked to start at once, so it is shown without waiting for the next tick.
    if (!sounding && booked.length > 0) soundNext();
    return booked.length > 0 || (!!sounding && now < endOf(sounding));
  };
}
