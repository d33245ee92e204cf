import {
  AudioContext,
  AudioManager,
  type AudioBuffer,
  type AudioBufferSourceNode,
  type GainNode,
} from 'react-native-audio-api';
import type { Note } from './patterns';
import { locateRecordings } from './recordings';

/** Leaves room for seven strings at once. */
const MASTER_GAIN = 0.22;
const ONSET_LEVEL = 0.02;
const DAMP_TIME_CONSTANT = 0.015;
const DAMP_SECONDS = 0.12;

type Sample = { pitch: number; buffer: AudioBuffer; onset: number };

/** One play's notes, on the audio clock. */
export type Take = {
  now: () => number;
  /** Returns a function that takes the note back, if it has not yet sounded. */
  pluck: (note: Note, barStart: number) => () => void;
  damp: () => void;
};

let context: AudioContext | undefined;
let samples: Promise<Sample[]> | undefined;

async function decodeSamples(audio: AudioContext): Promise<Sample[]> {
  const recordings = await locateRecordings();
  return Promise.all(
    recordings.map(async ({ pitch, uri }) => {
      const buffer = await audio.decodeAudioData(uri);
      // MP3 pads the start with silence, which would make a strum uneven.
      const first = buffer.getChannelData(0).findIndex((level) => Math.abs(level) > ONSET_LEVEL);
      return { pitch, buffer, onset: Math.max(0, first) / buffer.sampleRate };
    }),
  );
}

function nearest(all: Sample[], pitch: number): Sample {
  return all.reduce((best, sample) =>
    Math.abs(sample.pitch - pitch) < Math.abs(best.pitch - pitch) ? sample : best,
  );
}

function fadeOut(node: GainNode, at: number): void {
  node.gain.setTargetAtTime(0, at, DAMP_TIME_CONSTANT);
}

function createTake(audio: AudioContext, all: Sample[]): Take {
  const master = audio.createGain();
  master.gain.value = MASTER_GAIN;
  master.connect(audio.destination);
  let ringing: { source: AudioBufferSourceNode; end: number }[] = [];

  return {
    now: () => audio.currentTime,
    pluck({ pitch, at, until }, barStart) {
      const sample = nearest(all, pitch);
      const source = audio.createBufferSource();
      const string = audio.createGain();
      const end = barStart + until + DAMP_SECONDS;
      source.buffer = sample.buffer;
      source.playbackRate.value = 2 ** ((pitch - sample.pitch) / 12);
      source.connect(string);
      string.connect(master);
      source.start(barStart + at, sample.onset);
      fadeOut(string, barStart + until);
      source.stop(end);
      // On a phone each source holds its own copy of the recording, so finished ones are let go.
      ringing = [...ringing.filter((note) => note.end > audio.currentTime), { source, end }];
      return () => {
        string.disconnect();
        source.stop(0);
        ringing = ringing.filter((note) => note.source !== source);
      };
    },
    damp() {
      const now = audio.currentTime;
      fadeOut(master, now);
      ringing.forEach(({ source, end }) => source.stop(Math.min(end, now + DAMP_SECONDS)));
    },
  };
}

async function startOnContext(): Promise<Take> {
  if (!context) {
    // The ambient category obeys the iOS silent switch, and must be set before the context exists.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'ambient',
      iosMode: 'default',
      iosOptions: [],
    });
    context = new AudioContext();
  }
  const audio = context;
  try {
    const [decoded] = await Promise.all([(samples ??= decodeSamples(audio)), audio.resume()]);
    return createTake(audio, decoded);
  } catch (error) {
    if (context === audio) discardAudio();
    throw error;
  }
}

/**
 * Starts the audio and decodes the recordings on first use. A context whose Android stream has died
 * can never resume, so a failure is tried once more on a new one.
 */
export function startTake(): Promise<Take> {
  return startOnContext().catch(startOnContext);
}

/** Gives up on the context, so that the next take makes another. */
export function discardAudio(): void {
  context?.close().catch(() => {});
  context = samples = undefined;
}

/** Only iOS reports this. Other changes of route, such as our own choice of category, are harmless. */
export function onHeadphonesLost(listener: () => void): void {
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') listener();
  });
}

/** Lets go of the speaker, which would otherwise drain the battery in the background. */
export function restAudio(): void {
  // Nothing is sounding by now, so a refusal loses nothing.
  context?.suspend().catch(() => {});
}
