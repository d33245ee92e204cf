import { useState, type ReactElement } from 'react';
import { Field } from '../../components/Field';
import {
  countChords,
  progressionNameFault,
  UNTITLED,
  type Progression,
} from '../../lib/model/progressions';
import { spellTuning } from '../../lib/model/tunings';
import { renameProgression } from '../../lib/state/progressionActions';

/** Saves as it is typed. A name that is too long stays in the field, and the last good one is kept. */
export function NameField({ progression }: { progression: Progression }): ReactElement {
  const { id, name, stepCount, pitches } = progression;
  const [text, setText] = useState(name === UNTITLED ? '' : name);

  function change(typed: string): void {
    setText(typed);
    if (!progressionNameFault(typed)) void renameProgression(id, typed);
  }

  return (
    <Field
      label="Progression name"
      placeholder={UNTITLED}
      value={text}
      onChangeText={change}
      error={progressionNameFault(text)}
      hint={`${countChords(stepCount)} · ${spellTuning(pitches)}`}
    />
  );
}
