import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { Button, IconButton } from '../../components/Button';
import { ChordField } from '../../components/ChordField';
import { parseChord } from '../../lib/music';
import { addStep } from '../../lib/state/progressionActions';

export type AddChordHandle = { submit: () => void };

type Props = { id: string; ref: Ref<AddChordHandle>; onAdded: () => void; onClose: () => void };

/** Takes one name, and stays open for the next. */
export function AddChordField({ id, ref, onAdded, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function change(typed: string): void {
    setText(typed);
    setError(null);
  }

  function submit(): void {
    if (!text.trim()) return onClose();
    const parsed = parseChord(text);
    const refusal = parsed.ok ? addStep(id, parsed.chord) : parsed.error;
    if (refusal) return setError(refusal);
    change('');
    onAdded();
  }
  useImperativeHandle(ref, () => ({ submit }));

  return (
    <ChordField
      label="Chord to add"
      value={text}
      onChangeText={change}
      onSubmitEditing={submit}
      // react-native-web does not know its successor, submitBehavior.
      blurOnSubmit={false}
      returnKeyType="next"
      autoFocus
      error={error}
      hint="One chord at a time, e.g. Am7"
    >
      <Button label="Add" variant="plain" disabled={!text.trim()} onPress={submit} />
      <IconButton label="Stop adding chords" icon="close" tone="faded" onPress={onClose} />
    </ChordField>
  );
}
