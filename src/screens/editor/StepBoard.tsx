import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { VoicingPager } from '../../components/VoicingPager';
import { aboveCapo } from '../../lib/model/capo';
import { changeStep } from '../../lib/model/progression/stepEdits';
import { chordOf, isMisnamed } from '../../lib/model/progression/steps';
import type { Progression, Step } from '../../lib/model/schema';
import { findVoicings, isSameShape, transposeNames } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { editSong } from '../../lib/state/songEdits';

function troubleWith(step: Step, pitches: readonly number[], canBeVoiced: boolean): string | null {
  const { chordName, voicing } = step;
  if (chordName === null) return 'N.C. is a rest, with no chord to play.';
  if (!voicing) {
    const advice = canBeVoiced
      ? 'Optimize will give it one.'
      : 'A wider stretch or a longer neck in the Filter on Chords may give it one.';
    return `${chordName} has no voicing, so it is silent. ${advice}`;
  }
  if (!isMisnamed(step, pitches)) return null;
  const fault = chordOf(chordName)
    ? `This shape is not ${chordName}`
    : `${chordName} cannot be read as a chord`;
  return `${fault}. It still plays, and Optimize leaves it alone.`;
}

type Props = { song: Progression; step: Step; onTouch: (stepId: string) => void };

/** A step on the full fretboard. Paging overrides the step, and pins any voicing but the first. */
export function StepBoard({ song: { id, pitches, capo }, step, onTouch }: Props): ReactElement {
  const settings = useData((data) => data.settings);
  const { leftHanded, labelMode } = settings;
  const { maxFret, maxStretch } = aboveCapo(settings, capo);
  const { chordName, voicing } = step;
  const chord = useMemo(() => chordOf(chordName), [chordName]);
  const voicings = useMemo(
    () => (chord ? findVoicings(chord, pitches, { maxFret, maxStretch }) : []),
    [chord, pitches, maxFret, maxStretch],
  );
  const paging = {
    index: voicings.findIndex(({ frets }) => isSameShape(frets, voicing?.frets)),
    count: voicings.length,
    onChange(page: number) {
      onTouch(step.id);
      editSong(
        id,
        changeStep(step.id, { voicing: voicings[page], pinned: page > 0 }),
        `page ${step.id}`,
      );
    },
  };
  const trouble = troubleWith(step, pitches, voicings.length > 0);

  return (
    <>
      <Fretboard
        {...{ pitches, leftHanded, maxFret, capo, chord, labelMode, paging }}
        shape={voicing}
        showGhosts
      />
      {chord && voicing && (
        <VoicingPager
          {...{ chord, voicing, pitches, paging }}
          underCapo={
            capo === 0 ? undefined : `sounds as ${transposeNames([chord.display], capo)[0]}`
          }
        />
      )}
      {trouble && <Banner message={trouble} />}
    </>
  );
}
