import type {
  AudioBuffer,
  AudioBufferSourceNode,
  AudioContext,
  GainNode,
} from 'react-native-audio-api';
import { CLICK, headStartOf, type Note, type Phrase } from './phrases';

/** Leaves room for seven strings and the click at once. */
const MASTER_GAIN = 0.22;
const DAMP_TIME_CONSTANT = 0.015;
const DAMP_SECONDS = 0.12;
/** After playback ends, finished notes are freed this often. */
const RELEASE_MS = 250;
/** The audio thread needs a few blocks to see that a note is over. */
const FINISH_SECONDS = 0.03;

export type Sample = { pitch: number; buffer: AudioBuffer; onset: number };
export type Instrument = { strings: Sample[]; click: Sample };

/** The notes of one playback, from Play to Stop, timed by the audio clock. */
export type Take = {
  now: () => number;
  /** Returns a function that cancels the phrase. Cancel later phrases first. */
  book: (phrase: Phrase, start: number) => () => void;
  damp: () => void;
};

type Sound = {
  voice: number;
  source: AudioBufferSourceNode;
  gain: GainNode;
  start: number;
  /** When the recording runs out, or 0 once the note is cancelled. */
  end: number;
  dampedAt: number;
};

const silentAt = ({ end, dampedAt }: Sound): number => Math.min(end, dampedAt + DAMP_SECONDS);

function nearest(all: Sample[], pitch: number): Sample {
  return all.reduce((best, sample) =>
    Math.abs(sample.pitch - pitch) < Math.abs(best.pitch - pitch) ? sample : best,
  );
}

function fadeOut(node: GainNode, at: number): void {
  node.gain.setTargetAtTime(0, at, DAMP_TIME_CONSTANT);
}

/** Fades a note out at a time. A time of Infinity cancels the fade. */
function dampAt(sound: Sound, at: number): void {
  if (at === Infinity) sound.gain.gain.cancelScheduledValues(sound.dampedAt);
  else fadeOut(sound.gain, at);
  sound.dampedAt = at;
  sound.source.stop(silentAt(sound));
}

export function createTake(audio: AudioContext, { strings, click }: Instrument): Take {
  const master = audio.createGain();
  master.gain.value = MASTER_GAIN;
  master.connect(audio.destination);
  const sounds = new Set<Sound>();

  // On a phone each note holds a copy of its recording. The copy leaks if the note is disconnected
  // before the clock has passed its start and its stop, so wait for both.
  function releaseFinished(now: number): void {
    for (const sound of sounds) {
      if (Math.max(sound.start, silentAt(sound)) + FINISH_SECONDS > now) continue;
      sounds.delete(sound);
      sound.source.buffer = null;
      sound.gain.disconnect();
    }
  }

  function releaseAll(before: number): void {
    setTimeout(() => {
      const now = audio.currentTime;
      // The clock stops in the background. Then free everything, or this would wait for ever.
      releaseFinished(now === before ? Infinity : now);
      if (sounds.size > 0) releaseAll(now);
      else master.disconnect();
    }, RELEASE_MS);
  }

  function endAt(sound: Sound, end: number): void {
    sound.end = Math.min(sound.end, end);
    sound.source.stop(silentAt(sound));
  }

  function pluck({ voice, pitch, level = 1 }: Note, at: number): Sound {
    const sample = voice === CLICK ? click : nearest(strings, pitch);
    const rate = 2 ** ((pitch - sample.pitch) / 12);
    const [source, gain] = [audio.createBufferSource(), audio.createGain()];
    const sound = {
      voice,
      source,
      gain,
      start: at,
      end: at + sample.buffer.duration / rate,
      dampedAt: Infinity,
    };
    source.buffer = sample.buffer;
    source.playbackRate.value = rate;
    gain.gain.value = level;
    source.connect(gain);
    gain.connect(master);
    source.start(at, sample.onset);
    source.stop(sound.end);
    sounds.add(sound);
    return sound;
  }

  return {
    now: () => audio.currentTime,
    book(phrase, start) {
      const { notes, damps } = phrase;
      releaseFinished(audio.currentTime);

      const damped: Sound[] = [];
      function dampStrings(at: number, voice?: number): void {
        for (const sound of sounds) {
          const isRinging = sound.dampedAt === Infinity && at < sound.end;
          if (!isRinging || sound.voice !== (voice ?? sound.voice)) continue;
          dampAt(sound, at);
          damped.push(sound);
        }
      }
      if (damps) dampStrings(start - headStartOf(phrase));
      const plucked = notes.map((note) => {
        dampStrings(start + note.at, note.voice);
        return pluck(note, start + note.at);
      });
      return () => {
        for (const sound of damped) dampAt(sound, Infinity);
        for (const sound of plucked) endAt(sound, 0);
      };
    },
    damp() {
      const now = audio.currentTime;
      fadeOut(master, now);
      for (const sound of sounds) endAt(sound, now + DAMP_SECONDS);
      releaseAll(now);
    },
  };
}
