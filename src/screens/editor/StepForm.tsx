import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { StepperRow } from '../../components/Row';
import { tidyName } from '../../lib/model/names';
import { titleFault } from '../../lib/model/progression/progression';
import { changeStep, duplicateStep } from '../../lib/model/progression/stepEdits';
import type { Step } from '../../lib/model/schema';
import { BEATS_RANGE } from '../../lib/music';
import { editSong } from '../../lib/state/songEdits';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';
import type { Purpose } from './entry/purposes';

type Props = { id: string; step: Step; onType: (purpose: Purpose) => void; onDone: () => void };

/** A step's length and section, and the ways to add chords beside it. */
export function StepForm({ id, step, onType, onDone }: Props): ReactElement {
  const [section, setSection] = useState(step.section ?? '');

  function nameSection(text: string): void {
    setSection(text);
    if (!titleFault(text))
      editSong(
        id,
        changeStep(step.id, { section: tidyName(text) || undefined }),
        `section ${step.id}`,
      );
  }

  function duplicate(): void {
    const refusal = editSong(id, duplicateStep(step.id));
    if (refusal) showToast(refusal);
    onDone();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
      <Field
        label="Section name"
        placeholder="Verse, Chorus…"
        variant="body"
        value={section}
        onChangeText={nameSection}
        error={titleFault(section)}
        hint="Names a section that starts at this chord"
      />
      <StepperRow
        label="Beats"
        value={step.beats}
        range={BEATS_RANGE}
        onChange={(beats) => editSong(id, changeStep(step.id, { beats }), `beats ${step.id}`)}
      />
      <View style={layout.row}>
        {(['before', 'after'] as const).map((kind) => (
          <Button
            key={kind}
            label={`Insert ${kind}`}
            onPress={() => onType({ kind, step })}
            style={layout.fill}
          />
        ))}
      </View>
      <Button label="Duplicate" icon="copy" onPress={duplicate} />
    </ScrollView>
  );
}
