import { withCapo } from '../model/capo';
import type { Moment, Route } from '../model/progression/route';
import { tempoOf, withTempo } from '../model/progression/tempo';
import { survivorOf, timelineOf } from '../model/progression/timeline';
import type { Progression, Settings } from '../model/schema';
import { beatsPerCount, soundingPitches } from '../music';
import { click, PULSE, pulseSeconds, strike } from './patterns';
import type { Cue } from './schedule';

export type Practice = {
  song: Progression;
  route: Route;
  start: Moment;
  /** Starts slowly, and speeds up as the loop comes round. */
  isCoached?: boolean;
  settings: Pick<Settings, 'strumMs' | 'click' | 'countIn' | 'guitarPart'>;
};

/** The coach's first tempo and each step up, as shares of the song's, and the rounds between steps. */
const COACH = { from: 0.6, step: 0.05, rounds: 3 };

/** `round` counts the times that the loop has come round. */
type Reached = Moment & { round: number };

/** The song at the tempo that this round has. */
function pacedSong({ song, isCoached }: Practice, round: number): Progression {
  if (!isCoached) return song;
  const share = Math.min(1, COACH.from + COACH.step * Math.floor(round / COACH.rounds));
  return withTempo(
    song,
    share < 1 ? Math.min(tempoOf(song), Math.round(tempoOf(song) * share)) : tempoOf(song),
  );
}

function beatInBar({ song, route }: Practice, { position, beat }: Moment): number {
  // Each chord of a change gets a whole bar, whatever it has in the song.
  const start =
    route.kind === 'change' ? 0 : timelineOf(song).places.get(song.steps[position].id)!.beat;
  return (start + beat) % song.beatsPerBar;
}

/** The place half a beat on from one in `earlier`, whatever was moved or removed since. */
function placeAfter(
  { song, route }: Practice,
  earlier: Progression,
  { round, ...moment }: Reached,
): Reached {
  const { id } = earlier.steps[moment.position];
  const position = timelineOf(song).places.get(id)?.position;
  const beat = moment.beat + PULSE;
  if (
    position !== undefined &&
    beat < (route.kind === 'change' ? song.beatsPerBar : song.steps[position].beats)
  )
    return { position, beat, round };
  const next = route.after(position ?? survivorOf(song, earlier.steps, id) - 1);
  return { position: next, beat: 0, round: next === route.first ? round + 1 : round };
}

function cueAt(read: () => Practice, place: Reached, isArrival = place.beat === 0): Cue | null {
  const practice = read();
  const { song, route, settings } = practice;
  const step = song.steps[place.position];
  if (!step) return null;
  const [paced, beat] = [pacedSong(practice, place.round), beatInBar(practice, place)];
  const pitches = soundingPitches(step.voicing?.frets ?? [], withCapo(song.pitches, song.capo));
  const notes = strike({ ...settings, song: paced, pitches, beat, isArrival });
  const hasClick = settings.click || settings.guitarPart !== 'all';
  return {
    phrase: {
      notes: hasClick ? [...click(beat, song.beatsPerBar), ...notes] : notes,
      seconds: pulseSeconds(paced, beat),
      damps: isArrival,
    },
    showing: {
      soundingId: step.id,
      comingId: song.steps[route.after(place.position)]?.id ?? null,
      beat,
      stepBeat: place.beat,
      count: null,
      tempo: paced === song ? null : tempoOf(paced),
    },
    next: () => cueAt(read, placeAfter(read(), song, place)),
  };
}

function countFrom(read: () => Practice, beats: number): Cue | null {
  const practice = read();
  const { song, start } = practice;
  const step = song.steps[start.position];
  if (!step) return null;
  if (beats >= song.beatsPerBar) return cueAt(read, { ...start, round: 0 }, true);
  const [paced, beat] = [
    pacedSong(practice, 0),
    (beatInBar(practice, start) + beats) % song.beatsPerBar,
  ];
  const count = 1 + Math.floor(beat / beatsPerCount(song.beatsPerBar));
  return {
    phrase: { notes: click(beat, song.beatsPerBar), seconds: pulseSeconds(paced, beat) },
    showing: {
      soundingId: null,
      comingId: step.id,
      beat,
      stepBeat: 0,
      count,
      tempo: paced === song ? null : tempoOf(paced),
    },
    next: () => countFrom(read, beats + PULSE),
  };
}

/**
 * A song as cues of half a beat, after a bar of clicks if there is a count-in, as there is for the
 * coach. Each is made from `read` afresh, so that any change is heard at once.
 */
export function firstCue(read: () => Practice): Cue | null {
  const { settings, isCoached } = read();
  return countFrom(read, settings.countIn || isCoached ? 0 : Infinity);
}
