// A stand-in for react-native-audio-api whose clock is Date.now. The browser tests use the real one.

export const speaker = { calls: [], sources: [], decodeFails: false };

export const AudioManager = {
  setAudioSessionOptions: ({ iosCategory }) => speaker.calls.push(iosCategory),
};

export class AudioContext {
  constructor() {
    speaker.calls.push('context');
  }

  get currentTime() {
    return Date.now() / 1000;
  }

  resume = async () => {};
  suspend = async () => {};
  createGain = () => ({ gain: { setTargetAtTime() {} }, connect() {} });

  async decodeAudioData() {
    if (speaker.decodeFails) throw new Error('Failed to decode audio data.');
    return { sampleRate: 1000, getChannelData: () => Float32Array.of(0, 0, 0, 0.5) };
  }

  createBufferSource() {
    const source = {
      playbackRate: {},
      connect() {},
      start: (at, offset) => Object.assign(source, { at, offset }),
      stop: (end) => Object.assign(source, { end }),
    };
    speaker.sources.push(source);
    return source;
  }
}
