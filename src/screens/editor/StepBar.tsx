import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useRoom } from '../../components/useRoom';
import { labelOf } from '../../lib/model/progression/progression';
import { changeStep, removeStep } from '../../lib/model/progression/stepEdits';
import type { Step } from '../../lib/model/schema';
import { editSong } from '../../lib/state/songEdits';
import { layout, space } from '../../lib/theme';
import type { Purpose } from './entry/purposes';
import { StepForm } from './StepForm';

type Props = {
  id: string;
  step: Step;
  /** Holds the selection on the step, so that playback cannot move it from under the finger. */
  onTouch: (stepId: string) => void;
  onType: (purpose: Purpose) => void;
};

/** Adds chords, and edits the selected one. */
export function StepBar({ id, step, onTouch, onType }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const name = labelOf(step);
  // The button shares a line with four others.
  const { isNarrow } = useRoom();
  const roomyName = isNarrow ? 0 : 6;
  const hold = (): void => onTouch(step.id);
  const close = (): void => setIsOpen(false);
  return (
    <View style={styles.bar}>
      <Button
        label="Add"
        aria-label="Add chords"
        icon={isNarrow ? undefined : 'plus'}
        onPress={() => onType({ kind: 'append' })}
        style={styles.add}
      />
      <Button
        label={name.length > roomyName ? 'Replace' : `Replace ${name}`}
        aria-label={`Replace ${name}`}
        onPressIn={hold}
        onPress={() => onType({ kind: 'replace', step })}
        style={layout.fill}
      />
      <IconButton
        label={`${step.pinned ? 'Unpin' : 'Pin'} ${name}`}
        icon="pin"
        tone={step.pinned ? 'accent' : 'muted'}
        disabled={!step.voicing}
        onPressIn={hold}
        onPress={() => editSong(id, changeStep(step.id, { pinned: !step.pinned }))}
      />
      <IconButton
        label={`Remove ${name}`}
        icon="trash"
        tone="muted"
        onPressIn={hold}
        onPress={() => editSong(id, removeStep(step.id))}
      />
      <IconButton
        label={`More for ${name}`}
        icon="more"
        onPressIn={hold}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={name} visible={isOpen} onClose={close}>
        <StepForm key={step.id} {...{ id, step, onType }} onDone={close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  add: { marginRight: space.s, paddingHorizontal: space.s + 2 },
});
