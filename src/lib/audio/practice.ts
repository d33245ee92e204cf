import { withCapo } from '../model/capo';
import type { Progression, Settings } from '../model/schema';
import type { Moment, Route } from '../model/song/route';
import { tempoOf } from '../model/song/tempo';
import { survivorOf, traceStep } from '../model/song/timeline';
import { beatsPerCount, soundingPitches, stepsOf } from '../music';
import { click, PULSE, pulseSeconds, strike, strokesOf } from './patterns';
import type { Cue, Showing } from './schedule';

export type Practice = {
  song: Progression;
  route: Route;
  start: Moment;
  /** Starts slowly, and speeds up as the loop comes round. */
  isCoached?: boolean;
  settings: Pick<Settings, 'strumMs' | 'click' | 'countIn' | 'guitarPart'>;
};

/** The coach starts at 60% of the song's tempo, and adds 5% every 3 rounds. */
const COACH = { from: 0.6, step: 0.05, rounds: 3 };

/** `round` counts the times that the loop has come round. */
type Reached = Moment & { round: number };

/** The song as the coach slows it for this round, or the song itself at full speed. */
function pacedSong({ song, isCoached }: Practice, round: number): Progression {
  if (!isCoached) return song;
  const share = COACH.from + COACH.step * Math.floor(round / COACH.rounds);
  if (share >= 1) return song;
  // This tempo is never stored, so it may be below the slowest that a song can have.
  return { ...song, tempoBpm: Math.round(tempoOf(song) * share) * beatsPerCount(song.beatsPerBar) };
}

const paceOf = (song: Progression, paced: Progression): Pick<Showing, 'tempo' | 'strokes'> => ({
  tempo: paced === song ? null : tempoOf(paced),
  strokes: strokesOf(paced),
});

function beatInBar({ song, route }: Practice, { position, beat }: Moment): number {
  // Each chord of a change gets a whole bar, whatever it has in the song.
  const start = route.kind === 'change' ? 0 : stepsOf(song)[position].beat;
  return (start + beat) % song.beatsPerBar;
}

/** The place half a beat later. The song may have been edited since `earlier`, so the step is found by its id. */
function placeAfter(
  { song, route }: Practice,
  earlier: Progression,
  { round, ...moment }: Reached,
): Reached {
  const among = stepsOf(earlier);
  const position = traceStep(song, among, among[moment.position])?.position;
  const beat = moment.beat + PULSE;
  if (
    position !== undefined &&
    beat < (route.kind === 'change' ? song.beatsPerBar : stepsOf(song)[position].beats)
  )
    return { position, beat, round };
  const next = route.after(
    position ?? (survivorOf(song, among, moment.position)?.position ?? stepsOf(song).length) - 1,
  );
  return { position: next, beat: 0, round: next === route.first ? round + 1 : round };
}

function cueAt(read: () => Practice, place: Reached, isArrival = place.beat === 0): Cue | null {
  const practice = read();
  const { song, route, settings } = practice;
  const step = stepsOf(song)[place.position];
  if (!step) return null;
  const [paced, beat] = [pacedSong(practice, place.round), beatInBar(practice, place)];
  const pitches = soundingPitches(step.voicing?.frets ?? [], withCapo(song.pitches, song.capo));
  const notes = strike({ ...settings, song: paced, pitches, beat, isArrival });
  const hasClick = settings.click || settings.guitarPart !== 'all';
  return {
    phrase: {
      notes: hasClick ? [...click(beat, song), ...notes] : notes,
      seconds: pulseSeconds(paced, beat),
      damps: isArrival,
    },
    showing: {
      soundingId: step.id,
      comingId: stepsOf(song)[route.after(place.position)]?.id ?? null,
      beat,
      stepBeat: place.beat,
      count: null,
      ...paceOf(song, paced),
    },
    next: () => cueAt(read, placeAfter(read(), song, place)),
  };
}

function countFrom(read: () => Practice, beats: number): Cue | null {
  const practice = read();
  const { song, start } = practice;
  const step = stepsOf(song)[start.position];
  if (!step) return null;
  if (beats >= song.beatsPerBar) return cueAt(read, { ...start, round: 0 }, true);
  const [paced, beat] = [
    pacedSong(practice, 0),
    (beatInBar(practice, start) + beats) % song.beatsPerBar,
  ];
  const count = 1 + Math.floor(beat / beatsPerCount(song.beatsPerBar));
  return {
    phrase: { notes: click(beat, song), seconds: pulseSeconds(paced, beat) },
    showing: {
      soundingId: null,
      comingId: step.id,
      beat,
      stepBeat: 0,
      count,
      ...paceOf(song, paced),
    },
    next: () => countFrom(read, beats + PULSE),
  };
}

/**
 * The start of a song's chain of half-beat cues. A count-in comes first if it is on, and always for
 * the coach. Each cue calls `read` again, so that an edit is heard at once.
 */
export function firstCue(read: () => Practice): Cue | null {
  const { settings, isCoached } = read();
  return countFrom(read, settings.countIn || isCoached ? 0 : Infinity);
}
