import type { Progression } from '../schema';

/** Equal for songs that a player could not tell apart, but for their names. */
export function fingerprint(song: Progression): string {
  const { pitches, capo, tempoBpm, beatsPerBar, style, pattern, swing, scrollSpeed, notes } = song;
  const steps = song.steps.map((step) => {
    const { chordName, beats, section, words, pickup, pinned, voicing } = step;
    const choices = [pinned, !!step.onlyHere, !!step.ownFingers];
    return [
      chordName,
      beats,
      section,
      words,
      pickup,
      choices,
      voicing?.frets,
      voicing?.fingers,
    ].join();
  });
  const playing = [tempoBpm, beatsPerBar, style, pattern, swing, scrollSpeed];
  return JSON.stringify([pitches, capo, playing, notes, steps]);
}
