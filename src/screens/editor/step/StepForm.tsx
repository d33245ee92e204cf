import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Field } from '../../../components/controls/Field';
import { StepperRow } from '../../../components/controls/Row';
import { Segmented } from '../../../components/controls/Segmented';
import { StarButton } from '../../../components/controls/StarButton';
import { tidyName } from '../../../lib/model/names';
import type { Progression } from '../../../lib/model/schema';
import { chordOf, isMisnamed } from '../../../lib/model/song/chordNames';
import type { Purpose } from '../../../lib/model/song/entry';
import type { Scope } from '../../../lib/model/song/pins';
import { sectionStartingAt } from '../../../lib/model/song/sectionEdits';
import { titleFault } from '../../../lib/model/song/titles';
import { BEATS_RANGE, type Step } from '../../../lib/music';
import { playFrom } from '../../../lib/state/session';
import { songActions, togglePin } from '../../../lib/state/songActions';
import { layout } from '../../../lib/theme';
import type { EditorDialog } from '../parts';
import { RepeatNote } from '../sections/RepeatNote';

type Props = {
  song: Progression;
  step: Step;
  /** How far into it the player tapped. */
  beat: number;
  onDialog: (dialog: EditorDialog) => void;
  onType: (purpose: Purpose) => void;
  onDone: () => void;
};

const SCOPES: Scope[] = ['everywhere', 'here'];

/** All that can be done to one step. */
export function StepForm({ song, step, beat, onDialog, onType, onDone }: Props): ReactElement {
  const { id, pitches } = song;
  const { chordName, voicing, pinned } = step;
  const [section, setSection] = useState(() => sectionStartingAt(song, step) ?? '');

  function nameSection(text: string): void {
    setSection(text);
    if (!titleFault(text)) songActions.nameSectionAt(id, step.id, tidyName(text));
  }

  const closing = (act: () => unknown) => (): void => {
    onDone();
    act();
  };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
      <RepeatNote {...{ song, step }} />
      <View style={layout.row}>
        <Button label="Replace" isTight onPress={() => onType({ kind: 'replace', step })} />
        <Button
          label="Simplify"
          isTight
          disabled={!chordOf(chordName)}
          onPress={() => onDialog('simplifyStep')}
        />
        <Button
          label="Remove"
          variant="danger"
          isTight
          onPress={closing(() => songActions.removeChord(id, step.id))}
        />
      </View>
      <View style={layout.row}>
        <Button label="Insert before" isTight onPress={() => onType({ kind: 'before', step })} />
        <Button label="Insert after" isTight onPress={() => onType({ kind: 'after', step })} />
      </View>
      <View style={layout.row}>
        <Button
          label="Duplicate"
          icon="copy"
          isTight
          onPress={closing(() => songActions.duplicateChord(id, step.id))}
        />
        <Button
          label="Play from here"
          icon="play"
          isTight
          onPress={closing(() => playFrom(step.id, beat))}
        />
      </View>
      {chordName && voicing && (
        <View style={layout.row}>
          <Button
            label={pinned ? 'Unpin' : 'Pin'}
            icon="pin"
            variant={pinned ? 'active' : 'outlined'}
            isTight
            onPress={() => togglePin(id, step)}
          />
          <Button
            label="Fingers"
            isTight
            disabled={!voicing.frets.some(Boolean)}
            onPress={() => onDialog('fingers')}
          />
          <StarButton
            hasLabel
            capo={song.capo}
            shape={isMisnamed(step, pitches) ? null : { chordName, voicing, pitches }}
          />
        </View>
      )}
      <StepperRow
        label="Beats"
        value={step.beats}
        range={BEATS_RANGE}
        onChange={(beats) => songActions.setBeats(id, step.id, beats)}
      />
      <Field
        label="Section name"
        placeholder="Verse, Chorus…"
        variant="body"
        value={section}
        onChangeText={nameSection}
        error={titleFault(section)}
        hint="Names a section that starts at this chord's bar or line"
      />
      {chordName && voicing && (
        <Segmented
          label="Its pin holds"
          options={SCOPES}
          value={pinned ? SCOPES[Number(!!step.onlyHere)] : undefined}
          describe={(scope) => (scope === 'here' ? 'Pin only here' : 'Pin throughout')}
          onChange={(scope) => songActions.setScope(id, step.id, scope!)}
        />
      )}
    </ScrollView>
  );
}
