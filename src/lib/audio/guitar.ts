import { AudioContext, AudioManager } from 'react-native-audio-api';
import { locateRecordings } from './recordings';
import { createTake, type Instrument, type Sample, type Take } from './take';

const ONSET_LEVEL = 0.02;
const CLICK_TONE = { pitch: 81, hertz: 880, seconds: 0.06, level: 0.9 };

let context: AudioContext | undefined;
let instrument: Promise<Instrument> | undefined;

/** A tone that dies at once, like a wood block. */
function makeClick(audio: AudioContext): Sample {
  const { pitch, hertz, seconds, level } = CLICK_TONE;
  const { sampleRate } = audio;
  const length = Math.round(seconds * sampleRate);
  const wave = Float32Array.from(
    { length },
    (_, at) => level * Math.sin((2 * Math.PI * hertz * at) / sampleRate) * (1 - at / length) ** 3,
  );
  const buffer = audio.createBuffer(1, length, sampleRate);
  buffer.copyToChannel(wave, 0);
  return { pitch, buffer, onset: 0 };
}

async function loadInstrument(audio: AudioContext): Promise<Instrument> {
  const recordings = await locateRecordings();
  const strings = await Promise.all(
    recordings.map(async ({ pitch, uri }) => {
      const buffer = await audio.decodeAudioData(uri);
      // MP3 pads the start with silence, which would make a strum uneven.
      const first = buffer.getChannelData(0).findIndex((level) => Math.abs(level) > ONSET_LEVEL);
      return { pitch, buffer, onset: Math.max(0, first) / buffer.sampleRate };
    }),
  );
  return { strings, click: makeClick(audio) };
}

function openContext(): AudioContext {
  if (!context) {
    // The ambient category obeys the iOS silent switch, and must be set before the context exists.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'ambient',
      iosMode: 'default',
      iosOptions: [],
    });
    context = new AudioContext();
  }
  return context;
}

/** Decodes the recordings ahead of the first Play. It makes no sound, and leaves any failure for Play to report. */
export async function prepareAudio(): Promise<void> {
  try {
    await (instrument ??= loadInstrument(openContext()));
  } catch {
    // Play starts afresh on a new context.
  }
}

async function startOnContext(): Promise<Take> {
  const audio = openContext();
  try {
    const [loaded] = await Promise.all([(instrument ??= loadInstrument(audio)), audio.resume()]);
    return createTake(audio, loaded);
  } catch (error) {
    if (context === audio) discardAudio();
    throw error;
  }
}

/**
 * Starts the audio, and decodes the recordings if need be. A context whose Android stream has died
 * can never resume, so a failure is tried once more on a new one.
 */
export function startTake(): Promise<Take> {
  return startOnContext().catch(startOnContext);
}

/** Gives up on the context, so that the next take makes another. */
export function discardAudio(): void {
  context?.close().catch(() => {});
  context = instrument = undefined;
}

/** Calls back when headphones are unplugged or disconnect. Only iOS reports this. */
export function onHeadphonesLost(listener: () => void): void {
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') listener();
  });
}

/** Lets go of the speaker, which would otherwise drain the battery in the background. */
export function restAudio(): void {
  // Playback has already stopped, so a failure to suspend can be ignored.
  context?.suspend().catch(() => {});
}
