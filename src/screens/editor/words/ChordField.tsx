import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../../components/controls/Button';
import { Field } from '../../../components/controls/Field';
import { parseChord } from '../../../lib/music';

type Props = { onChoose: (name: string) => void; onClose: () => void };

/** For a chord that is not among the offers. */
export function ChordField({ onChoose, onClose }: Props): ReactElement {
  const [{ text, error }, setTyped] = useState<{ text: string; error?: string }>({ text: '' });

  function submit(): void {
    const parsed = parseChord(text);
    if (!parsed.ok) return setTyped({ text, error: parsed.error });
    onChoose(parsed.chord.display);
    onClose();
  }

  return (
    <Field
      label="Chord for this syllable"
      placeholder="Chord name"
      value={text}
      error={error ?? null}
      autoFocus
      submitBehavior="submit"
      onChangeText={(typed) => setTyped({ text: typed })}
      onSubmitEditing={submit}
    >
      <Button label="Add" variant="plain" disabled={!text.trim()} onPress={submit} />
      <IconButton label="Stop typing" icon="close" tone="muted" onPress={onClose} />
    </Field>
  );
}
