import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { VoicingPager } from '../../components/VoicingPager';
import { chordOf, isMisnamed, type Step } from '../../lib/model/progressions';
import { findVoicings, isSameShape } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { changeStep } from '../../lib/state/progressionActions';

/** `onTouch` holds the board on the step, so that playback cannot move it from under the finger. */
type StepProps = { id: string; step: Step; onTouch: (stepId: string) => void };

export function StepActions({
  id,
  step,
  onTouch,
  onRemove,
}: StepProps & { onRemove: () => void }): ReactElement {
  const { chordName, pinned } = step;
  return (
    <>
      <IconButton
        label={`${pinned ? 'Unpin' : 'Pin'} ${chordName}`}
        icon="pin"
        tone={pinned ? 'abalone' : 'faded'}
        disabled={!step.voicing}
        onPressIn={() => onTouch(step.id)}
        onPress={() => changeStep(id, step.id, { pinned: !pinned })}
      />
      <IconButton
        label={`Remove ${chordName}`}
        icon="trash"
        tone="faded"
        onPressIn={() => onTouch(step.id)}
        onPress={onRemove}
      />
    </>
  );
}

type Props = StepProps & { pitches: readonly number[]; reservedHeight: number };

/** A step on the full fretboard. Paging to another voicing overrides the step, and pins any but the first. */
export const StepBoard = memo(function StepBoard({
  id,
  pitches,
  step,
  onTouch,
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
    index: voicings.findIndex(({ frets }) => isSameShape(frets, voicing?.frets)),
    count: voicings.length,
    onChange(page: number) {
      onTouch(step.id);
      void changeStep(id, step.id, { voicing: voicings[page], pinned: page > 0 });
    },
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
      {voicing && isMisnamed(step, pitches) && (
        <Banner
          message={`${chord ? `This shape is not ${chordName}` : `${chordName} cannot be read as a chord`}. It still plays, and Optimize leaves it alone.`}
        />
      )}
      {!voicing && <Banner message={`${chordName} has no voicing, so it is silent. ${advice}`} />}
    </View>
  );
});
