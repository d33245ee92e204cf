// A stand-in for react-native-audio-api whose clock is Date.now. The browser tests use the real one.

const cutAt = (node) => (node ? Math.min(node.cutAt ?? Infinity, cutAt(node.output)) : Infinity);

/** A source finishes only if it is connected, and not emptied, when the clock passes its start and its stop. */
const hasFinished = (source) =>
  Math.min(cutAt(source), source.emptiedAt ?? Infinity, Date.now() / 1000) >
  Math.max(source.at, source.end);

const connectable = () => ({
  connect(output) {
    this.output = output;
  },
  disconnect() {
    this.cutAt ??= Date.now() / 1000;
  },
});

export const speaker = {
  routeListeners: [],

  /** On a phone a source holds a copy of its recording until it has finished or is emptied. */
  copiesHeld() {
    return this.sources.filter((source) => source.buffer && !hasFinished(source)).length;
  },

  /** Sources that were cut off before they could finish, and so are never freed. */
  stranded() {
    return this.sources.filter((source) => cutAt(source) < Infinity && !hasFinished(source)).length;
  },

  reset() {
    Object.assign(this, { calls: [], sources: [], contexts: [], decodeFails: false });
  },
};
speaker.reset();

export const AudioManager = {
  setAudioSessionOptions: ({ iosCategory }) => speaker.calls.push(iosCategory),
  addSystemEventListener: (name, listener) =>
    name === 'routeChange' && speaker.routeListeners.push(listener),
};

export class AudioContext {
  /** Android: once the stream is lost and cannot be reopened, every resume is refused. */
  isDead = false;
  /** iOS: an interruption stops the clock, while the context still says that it is running. */
  frozenAt = null;
  isClosed = false;

  constructor() {
    speaker.calls.push('context');
    speaker.contexts.push(this);
  }

  get currentTime() {
    return this.frozenAt ?? Date.now() / 1000;
  }

  async resume() {
    if (this.isDead || this.isClosed) throw new Error('Failed to resume audio context.');
  }

  suspend = async () => {};
  close = async () => void (this.isClosed = true);
  sampleRate = 1000;
  createBuffer = () => ({ duration: 0.06, isClick: true, copyToChannel() {} });
  createGain = () => ({
    gain: { setTargetAtTime() {}, cancelScheduledValues() {} },
    ...connectable(),
  });

  async decodeAudioData() {
    if (speaker.decodeFails) throw new Error('Failed to decode audio data.');
    return { sampleRate: 1000, duration: 3, getChannelData: () => Float32Array.of(0, 0, 0, 0.5) };
  }

  createBufferSource() {
    const source = {
      playbackRate: {},
      get buffer() {
        return this.emptiedAt === undefined ? this.recording : null;
      },
      set buffer(buffer) {
        Object.assign(this, buffer ? { recording: buffer } : { emptiedAt: Date.now() / 1000 });
      },
      ...connectable(),
      start: (at, offset) => Object.assign(source, { at, offset }),
      stop: (end) => Object.assign(source, { end }),
    };
    speaker.sources.push(source);
    return source;
  }
}
