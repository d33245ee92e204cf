import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { VoicingPager } from '../../components/VoicingPager';
import { chordOf, type Step } from '../../lib/model/progressions';
import { findVoicings } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { changeStep, removeStep } from '../../lib/state/progressionActions';

export function StepActions({ id, step }: { id: string; step: Step }): ReactElement {
  const { chordName, pinned } = step;
  return (
    <>
      <IconButton
        label={`${pinned ? 'Unpin' : 'Pin'} ${chordName}`}
        icon="pin"
        tone={pinned ? 'abalone' : 'faded'}
        disabled={!step.voicing}
        onPress={() => changeStep(id, step.id, { pinned: !pinned })}
      />
      <IconButton
        label={`Remove ${chordName}`}
        icon="trash"
        tone="faded"
        onPress={() => removeStep(id, step.id)}
      />
    </>
  );
}

type Props = { id: string; pitches: readonly number[]; step: Step; reservedHeight: number };

/** A step on the full fretboard. Paging to another voicing overrides the step and pins it. */
export const StepBoard = memo(function StepBoard({
  id,
  pitches,
  step,
  reservedHeight,
}: Props): ReactElement {
  const { leftHanded, labelMode, maxFret, maxStretch } = useData((data) => data.settings);
  const { chordName, voicing } = step;
  const chord = useMemo(() => chordOf(chordName), [chordName]);
  const voicings = useMemo(
    () => (chord ? findVoicings(chord, pitches, { maxFret, maxStretch }) : []),
    [chord, pitches, maxFret, maxStretch],
  );
  const paging = {
    index: voicings.findIndex(({ frets }) => frets.join() === voicing?.frets.join()),
    count: voicings.length,
    onChange: (page: number) => changeStep(id, step.id, { voicing: voicings[page], pinned: true }),
  };
  const advice =
    voicings.length > 0
      ? 'Optimize will give it one.'
      : 'A wider stretch or a longer neck in the Filter on Chords may give it one.';

  return (
    <View>
      <Fretboard
        {...{ pitches, leftHanded, maxFret, chord, labelMode, reservedHeight, paging }}
        shape={voicing}
        showGhosts
      />
      {chord && voicing && <VoicingPager {...{ chord, voicing, pitches, paging }} />}
      {!voicing && <Banner message={`${chordName} has no voicing, so it is silent. ${advice}`} />}
    </View>
  );
});
