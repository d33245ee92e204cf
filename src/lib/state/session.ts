import { create } from 'zustand';
import { play, stopPlayback } from '../audio/player';
import { firstCue, type Practice } from '../audio/practice';
import type { Showing } from '../audio/schedule';
import { keepAwake } from '../device/keepAwake';
import type { Progression } from '../model/schema';
import {
  loopAt,
  momentOf,
  NO_LOOP,
  reaches,
  routeOf,
  startOf,
  type Bookmark,
  type Loop,
  type LoopKind,
  type Route,
} from '../model/song/route';
import { stepOf } from '../model/song/timeline';
import { EMPTY_BODY, stepsOf, type Step } from '../music';
import { useData } from './data';

/** After a chord is touched, the screen waits this long before it follows the music again. */
const HOLD_MS = 4000;

/**
 * The song in the editor or on the stand. The step being edited, where Play starts and what is looped
 * are three things, and no action changes more than the one that it names.
 */
export type Session = {
  songId: string;
  selected: Bookmark | null;
  /** The selected step is only brought into view, as a chord that was just typed is, and was not tapped. */
  isOnlyShown: boolean;
  start: Bookmark | null;
  loop: Loop;
  /** This run's own loop: the coach's change, or none when playing from outside the loop. */
  detour: Loop | null;
  /** Null while nothing plays. */
  showing: Showing | null;
  /** While this is above 0, the screen stays on the selected step and does not follow the music. */
  holds: number;
};

export const useSession = create<Session>(() => ({
  songId: '',
  selected: null,
  isOnlyShown: false,
  start: null,
  loop: NO_LOOP,
  detour: null,
  showing: null,
  holds: 0,
}));

const STARTING: Showing = {
  soundingId: null,
  comingId: null,
  beat: 0,
  stepBeat: 0,
  count: null,
  tempo: null,
  strokes: '',
};

const currentSong = (): Progression | undefined =>
  useData.getState().opened[useSession.getState().songId];

let trial: { song: Progression; tried: Progression } | undefined;

/** Playback takes `tried` for the song, without missing a beat, until the returned function is called. */
export function beginTrial(song: Progression, tried: Progression): () => void {
  trial = { song, tried };
  return () => (trial = undefined);
}

function heardSong(): Progression | undefined {
  const song = currentSong();
  return trial && trial.song === song ? trial.tried : song;
}

export function enterSong(songId: string): void {
  if (songId === useSession.getState().songId) return;
  stopPlayback();
  useSession.setState(({ holds }) => ({ ...useSession.getInitialState(), songId, holds }));
}

/** The loop in force: this run's own if it has one, or else the player's. */
export const loopOf = ({ detour, loop }: Session): Loop => detour ?? loop;

/** The step that the music is at, or is counting in to. */
const playingIdOf = ({ showing }: Pick<Session, 'showing'>): string | null =>
  showing && (showing.soundingId ?? showing.comingId);

/** Whether the music will play any of these steps before it ends. */
export function willPlay(song: Progression, session: Session, steps: Step[]): boolean {
  const from = stepOf(song, playingIdOf(session))?.position ?? 0;
  const route = routeOf(song, loopOf(session));
  return steps.some(({ position }) => reaches(route, from, position));
}

/** The position of the step on the board: the music's, unless the player is at work on another. */
export function focusOf(
  song: Progression,
  session: Pick<Session, 'selected' | 'showing' | 'holds'>,
): number {
  const { selected, holds } = session;
  const playing = holds > 0 && selected ? undefined : stepOf(song, playingIdOf(session));
  return playing?.position ?? (selected ? momentOf(song, selected).position : 0);
}

/** Keeps the screen on the selected step until the returned function is called. */
export function holdFocus(): () => void {
  const count = (change: number): void =>
    useSession.setState(({ holds }) => ({ holds: holds + change }));
  count(1);
  return () => count(-1);
}

function bookmarkOf(id: string, beat: number): Bookmark | null {
  const song = currentSong();
  const step = song && stepOf(song, id);
  return step ? { among: stepsOf(song), beat, position: step.position } : null;
}

export function selectStep(id: string, beat = 0): void {
  useSession.setState({ selected: bookmarkOf(id, beat), isOnlyShown: false });
  if (useSession.getState().showing) setTimeout(holdFocus(), HOLD_MS);
}

export function showStep(id: string): void {
  useSession.setState({ selected: bookmarkOf(id, 0), isOnlyShown: true });
}

/** Loops the song, or the section or change that the board is at. */
export function setLoop(kind: LoopKind): void {
  const song = currentSong();
  if (song)
    useSession.setState((session) => ({
      loop: loopAt(song, kind, focusOf(song, session)),
      detour: null,
    }));
}

function begin(detour: Loop | null, isFromTop = false): void {
  const first = currentSong();
  if (!first) return;
  let known: { song: Progression; loop: Loop; route: Route } | undefined;
  function read(): Practice {
    const session = useSession.getState();
    const [song, loop] = [heardSong() ?? { ...first!, ...EMPTY_BODY }, loopOf(session)];
    // The player asks many times a second.
    if (known?.song !== song || known.loop !== loop)
      known = { song, loop, route: routeOf(song, loop) };
    const { route } = known;
    const isCoached = !!session.detour && route.kind === 'change';
    return {
      song,
      route,
      isCoached,
      start: startOf(song, route, isFromTop ? null : session.start),
      settings: useData.getState().settings,
    };
  }
  stopPlayback();
  useSession.setState({ detour, showing: STARTING });
  const letSleep = keepAwake();
  void play({
    first: () => firstCue(read),
    onCue: ({ showing }) => useSession.setState({ showing }),
    onEnd() {
      letSleep();
      useSession.setState({ showing: null, detour: null });
    },
  });
}

/** From the top to the end, whatever the editor has looped or chosen. */
export function playThrough(): void {
  begin(NO_LOOP, true);
}

export const startPlaying = (): void => begin(null);

export function playFromTop(): void {
  useSession.setState({ start: null });
  startPlaying();
}

/** Makes this where Play starts, and plays from it. A loop that is elsewhere waits for the next Play. */
export function playFrom(id: string, beat: number): void {
  const [song, start] = [currentSong(), bookmarkOf(id, beat)];
  if (!song || !start) return;
  useSession.setState({ start });
  const route = routeOf(song, useSession.getState().loop);
  begin(route.has(start.position) && route.kind !== 'change' ? null : NO_LOOP);
}

/** Loops the change that comes next from a step, slowly at first. The song's own tempo is not touched. */
export function coach(position: number): void {
  const song = currentSong();
  if (!song) return;
  showStep(stepsOf(song)[position].id);
  begin(loopAt(song, 'change', position));
}
