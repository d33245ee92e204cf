import { withCapo } from '../model/capo';
import type { Route } from '../model/progression/route';
import { survivorOf, timelineOf } from '../model/progression/timeline';
import type { Progression, Settings } from '../model/schema';
import { soundingPitches } from '../music';
import { click, PULSE, strike } from './patterns';
import type { Cue } from './schedule';

export type Practice = {
  song: Progression;
  route: Route;
  settings: Pick<Settings, 'strumMs' | 'click' | 'countIn'>;
};

/** `beat` counts from the start of the step. */
export type Spot = { position: number; beat: number };

const secondsOf = ({ tempoBpm }: Progression): number => (PULSE * 60) / tempoBpm;

function beatInBar({ song, route }: Practice, { position, beat }: Spot): number {
  const start = route.isBarEach ? 0 : timelineOf(song).places.get(song.steps[position].id)!.beat;
  return (start + beat) % song.beatsPerBar;
}

/** The spot half a beat on from one in `earlier`, whatever was moved or removed since. */
function spotAfter({ song, route }: Practice, earlier: Progression, spot: Spot): Spot {
  const { id } = earlier.steps[spot.position];
  const position = timelineOf(song).places.get(id)?.position;
  if (position === undefined)
    return { position: route.after(survivorOf(song, earlier.steps, id) - 1), beat: 0 };
  const beat = spot.beat + PULSE;
  const length = route.isBarEach ? song.beatsPerBar : song.steps[position].beats;
  return beat < length ? { position, beat } : { position: route.after(position), beat: 0 };
}

function cueAt(read: () => Practice, spot: Spot, isArrival = spot.beat === 0): Cue | null {
  const practice = read();
  const { song, route, settings } = practice;
  const step = song.steps.at(spot.position);
  if (!step) return null;
  const [beat, seconds] = [beatInBar(practice, spot), secondsOf(song)];
  const pitches = soundingPitches(step.voicing?.frets ?? [], withCapo(song.pitches, song.capo));
  const { pattern, beatsPerBar } = song;
  const { strumMs } = settings;
  const notes = strike({ pitches, pattern, beatsPerBar, beat, isArrival, seconds, strumMs });
  return {
    phrase: {
      notes: settings.click ? [...click(beat), ...notes] : notes,
      seconds,
      damps: isArrival,
    },
    showing: { soundingId: step.id, comingId: song.steps[route.after(spot.position)]?.id ?? null },
    next: () => cueAt(read, spotAfter(read(), song, spot)),
  };
}

/**
 * A song as cues of half a beat, after a bar of clicks if there is a count-in. Each is made from
 * `read` afresh, so that any change is heard at once.
 */
export function firstCue(read: () => Practice, start: Spot): Cue | null {
  const opening = read();
  const { steps, beatsPerBar } = opening.song;
  if (!steps[start.position]) return null;
  const startBeat = beatInBar(opening, start);
  const count = (beats: number): Cue | null =>
    beats === beatsPerBar
      ? cueAt(read, start, true)
      : {
          phrase: {
            notes: click((startBeat + beats) % beatsPerBar),
            seconds: secondsOf(read().song),
          },
          showing: { soundingId: null, comingId: steps[start.position].id },
          next: () => count(beats + PULSE),
        };
  return count(opening.settings.countIn ? 0 : beatsPerBar);
}
