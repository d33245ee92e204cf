import type { Voicing } from '../types';
import { barsIn } from './bars';
import { passesOf, shapeOf, type Body, type Chord, type Section } from './body';

/** A chord as it is played. Steps are worked out from the song, and are never stored or edited. */
export type Step = {
  /** The same through any edit that leaves the chord in its section. */
  id: string;
  passId: string;
  sectionId: string;
  chordId: string;
  /** Its index among the steps. */
  position: number;
  /** Where it starts, both from 0. */
  bar: number;
  beat: number;
  /** Its section has been played before. */
  isRepeat: boolean;
  chordName: string | null;
  beats: number;
  top?: number;
  voicing: Voicing | null;
  pinned: boolean;
  /** The pin is the chord's own, and not the song's. */
  onlyHere: boolean;
  ownFingers: boolean;
};

export type Timed = Body & { beatsPerBar: number };

export const stepIdOf = (passId: string, { id }: Chord): string => `${passId}/${id}`;

function deriveSteps(song: Timed): Step[] {
  const { beatsPerBar } = song;
  const steps: Step[] = [];
  let bar = 0;
  for (const { id: passId, section, isRepeat } of passesOf(song)) {
    for (const run of barsIn(section.lines, beatsPerBar)) {
      let beats = 0;
      for (const chord of run) {
        const shape = shapeOf(chord, song);
        steps.push({
          id: stepIdOf(passId, chord),
          passId,
          sectionId: section.id,
          chordId: chord.id,
          position: steps.length,
          bar: bar + Math.floor(beats / beatsPerBar),
          beat: beats % beatsPerBar,
          isRepeat,
          chordName: chord.name,
          beats: chord.beats,
          top: chord.top,
          voicing: shape?.voicing ?? null,
          pinned: !!shape?.pinned,
          onlyHere: !!chord.shape?.pinned,
          ownFingers: !!shape?.ownFingers,
        });
        beats += chord.beats;
      }
      bar += Math.ceil(beats / beatsPerBar);
    }
  }
  return steps;
}

// Playback asks many times a second, and a new tempo or name leaves the steps as they are.
const derived = new WeakMap<Section[], { from: Timed; steps: Step[] }>();

/** The song's chords in playing order, for the solver, playback and the cards. */
export function stepsOf(song: Timed): Step[] {
  const known = derived.get(song.sections);
  const { order, shapes, beatsPerBar } = known?.from ?? {};
  if (known && order === song.order && shapes === song.shapes && beatsPerBar === song.beatsPerBar)
    return known.steps;
  const steps = deriveSteps(song);
  derived.set(song.sections, { from: song, steps });
  return steps;
}
