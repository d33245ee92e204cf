import { useEffect, useMemo, useState } from 'react';
import { strum } from '../../../lib/audio/phrases';
import { audition } from '../../../lib/audio/player';
import { withCapo } from '../../../lib/model/capo';
import type { Progression } from '../../../lib/model/schema';
import { songWith, stepsAround } from '../../../lib/model/song/instead';
import { soundingPitches, type Step } from '../../../lib/music';
import { useHand, useSetting } from '../../../lib/state/data';
import { beginTrial } from '../../../lib/state/session';

/** Long enough to hear a chord, and short enough to try ten. */
const CHORD_SECONDS = 0.8;

/** With no name, the chord is as the song has it. */
type Choice = { name?: string; isThroughout: boolean };
type Trial = Choice & { tried: Progression; choose: (change: Partial<Choice>) => void };

/** Tries other chords in a step's place. Nothing is stored. */
export function useTrial(song: Progression, step: Step): Trial {
  const hand = useHand();
  const strumMs = useSetting('strumMs');
  const [choice, setChoice] = useState<Choice>();
  const { name, isThroughout = false } = choice ?? {};
  const tried = useMemo(
    () => (name ? songWith(song, hand, step, name, isThroughout) : song),
    [song, hand, step, name, isThroughout],
  );
  useEffect(() => beginTrial(song, tried), [song, tried]);
  // Each tap makes a new choice, so a second tap on one chord plays it again.
  useEffect(() => {
    // Playing nothing starts the audio, so that the first trial need not wait for it.
    if (!choice) return audition();
    const pitches = withCapo(tried.pitches, tried.capo);
    const phrases = stepsAround(tried, step.position).flatMap((other) =>
      other?.voicing ? strum(soundingPitches(other.voicing.frets, pitches), strumMs) : [],
    );
    audition(
      ...phrases.map((phrase, at) => ({
        ...phrase,
        damps: true,
        seconds: at < phrases.length - 1 ? CHORD_SECONDS : phrase.seconds,
      })),
    );
  }, [choice, tried, step.position, strumMs]);
  return {
    ...{ name, isThroughout, tried },
    choose: (change) => setChoice({ name, isThroughout, ...change }),
  };
}
