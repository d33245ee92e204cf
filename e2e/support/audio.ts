/** Notes each source that is started on the page's real audio graph. */
export function listen(page) {
  return page.evaluate(() => {
    window.sources = [];
    const { start, stop } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (when, offset, duration) {
      if (this.context instanceof AudioContext)
        window.sources.push(Object.assign(this, { when, offset, recording: this.buffer }));
      start.call(this, when, offset, duration);
    };
    AudioBufferSourceNode.prototype.stop = function (when) {
      this.end = when;
      stop.call(this, when);
    };
  });
}

export const startedCount = (page) => page.evaluate(() => window.sources.length);

/** How many seconds more anything will sound. */
export const secondsLeft = (page) =>
  page.evaluate(() =>
    Math.max(...window.sources.map(({ end, context }) => end - context.currentTime)),
  );

/** Renders each started source offline, and measures its MIDI pitch and when it is first audible. */
export function heardNotes(page) {
  return page.evaluate(async () => {
    const RATE = 96000;

    // The YIN method: the first lag at which the wave nearly repeats.
    function period(wave) {
      const difference = [1];
      for (let lag = 1, total = 0; lag < RATE / 35; lag++) {
        let sum = 0;
        for (let at = RATE / 10; at < RATE / 4; at += 4) sum += (wave[at] - wave[at + lag]) ** 2;
        total += sum;
        difference.push((sum * lag) / total);
        const [before, dip, after] = difference.slice(-3);
        if (dip < 0.05 && after > dip)
          return lag - 1 + (before - after) / (2 * (before - 2 * dip + after));
      }
      return NaN;
    }

    const notes = [];
    for (const { recording: buffer, playbackRate, when, offset } of window.sources) {
      const offline = new OfflineAudioContext(1, RATE / 2, RATE);
      const source = new AudioBufferSourceNode(offline, {
        buffer,
        playbackRate: playbackRate.value,
      });
      source.connect(offline.destination);
      source.start(0, offset);
      const wave = (await offline.startRendering()).getChannelData(0);
      notes.push({
        pitch: 69 + 12 * Math.log2(RATE / period(wave) / 440),
        onsetMs:
          1000 *
          (when -
            window.sources[0].when +
            wave.findIndex((level) => Math.abs(level) > 0.01) / RATE),
      });
    }
    return notes;
  });
}

/** Makes the app build its graph in an offline context, for `renderedPeak`. */
export function goOffline(page) {
  return page.evaluate(() => {
    window.AudioContext = class extends OfflineAudioContext {
      constructor() {
        super(1, 4 * 44100, 44100);
        window.offline = this;
      }
      async resume() {}
      // Barely moving, since the app gives up on a clock that has stalled.
      get currentTime() {
        return performance.now() / 1e7;
      }
    };
  });
}

export function renderedPeak(page) {
  return page.evaluate(async () => {
    const wave = (await window.offline.startRendering()).getChannelData(0);
    return wave.reduce((peak, level) => Math.max(peak, Math.abs(level)), 0);
  });
}

/**
 * Makes the app play into an offline context, whose clock `renderFast` runs half a second for each
 * of the player's ticks. It also counts the nodes that are connected.
 */
export function goFast(page, seconds) {
  return page.evaluate((length) => {
    window.AudioContext = class extends OfflineAudioContext {
      constructor() {
        super(1, length * 22050, 22050);
        window.offline = this;
      }
      async resume() {}
    };
    window.connected = new Set();
    const { connect, disconnect } = GainNode.prototype;
    GainNode.prototype.connect = function (to) {
      window.connected.add(this);
      return connect.call(this, to);
    };
    GainNode.prototype.disconnect = function () {
      window.connected.delete(this);
      disconnect.call(this);
    };
  }, seconds);
}

/** The peak level, the times at which sound follows silence, and the nodes held at each pause. */
export function renderFast(page) {
  return page.evaluate(async () => {
    const { offline } = window;
    const { sampleRate, length } = offline;
    const nodes = [];
    for (let at = 0.5; at < length / sampleRate; at += 0.5)
      offline.suspend(at).then(async () => {
        await new Promise((resolve) => setTimeout(resolve, 45));
        nodes.push(window.connected.size);
        OfflineAudioContext.prototype.resume.call(offline);
      });
    const wave = (await offline.startRendering()).getChannelData(0);
    const onsets = [];
    let [peak, lastLoud] = [0, -Infinity];
    wave.forEach((level, at) => {
      peak = Math.max(peak, Math.abs(level));
      if (Math.abs(level) < 0.01) return;
      if (at - lastLoud > sampleRate / 10) onsets.push(at / sampleRate);
      lastLoud = at;
    });
    return { peak, onsets, nodes };
  });
}

/** In seconds: when each click that sounded began, and the middle of each strum. */
export async function onsets(page) {
  const sources = await page.evaluate(() =>
    window.sources
      .filter(({ when, end }) => !(end <= when))
      .map(({ when, recording }) => ({ when, isClick: recording.duration < 1 })),
  );
  const timesOf = (clicks) =>
    sources
      .filter(({ isClick }) => isClick === clicks)
      .map(({ when }) => when)
      .sort((one, other) => one - other);
  const strums = [];
  for (const time of timesOf(false))
    if (time - strums.at(-1)?.at(-1) < 0.04) strums.at(-1).push(time);
    else strums.push([time]);
  return { clicks: timesOf(true), strums: strums.map((strum) => (strum[0] + strum.at(-1)) / 2) };
}
