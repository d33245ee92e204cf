import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { StepperRow } from '../../../components/controls/Row';
import { Segmented } from '../../../components/controls/Segmented';
import { StarButton } from '../../../components/controls/StarButton';
import { Touchable } from '../../../components/controls/Touchable';
import { SectionHeading, Text } from '../../../components/text/Text';
import { tidyName } from '../../../lib/model/names';
import type { Progression } from '../../../lib/model/schema';
import { spotOf } from '../../../lib/model/song/barEdits';
import { chordOf, isMisnamed } from '../../../lib/model/song/chordNames';
import type { Purpose } from '../../../lib/model/song/entry';
import { sectionStartingAt } from '../../../lib/model/song/sectionEdits';
import { titleFault } from '../../../lib/model/song/titles';
import { BEATS_RANGE, type Step } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { playFrom } from '../../../lib/state/session';
import { songActions } from '../../../lib/state/songActions';
import { layout } from '../../../lib/theme';
import type { EditorDialog } from '../parts';
import { RepeatNote } from '../sections/RepeatNote';
import { SectionNameField } from '../sections/SectionNameField';
import { everywhereWarning } from './everywhereWarning';

type Props = {
  song: Progression;
  step: Step;
  /** How far into it the player tapped. */
  beat: number;
  onDialog: (dialog: EditorDialog) => void;
  onType: (purpose: Purpose) => void;
  onDone: () => void;
};

const PINS = ['none', 'here', 'everywhere'] as const;
// "Everywhere in this song" does not fit beside the other two on a small phone.
const PIN_WORDS = { none: 'No pin', here: 'Only here', everywhere: 'Everywhere' };
const pinWords = (pin: keyof typeof PIN_WORDS): string => PIN_WORDS[pin];

/** All that can be done to one step. */
export function StepForm({ song, step, beat, onDialog, onType, onDone }: Props): ReactElement {
  const { id, pitches } = song;
  const { chordName, voicing, pinned } = step;
  const isOverWords = spotOf(song, step).line.kind === 'sung';
  const [section, setSection] = useState(() => sectionStartingAt(song, step) ?? '');
  const hand = useHand();
  const warning = useMemo(() => everywhereWarning(song, step, hand), [song, step, hand]);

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
        <Button label="Instead" variant="filled" isTight onPress={() => onDialog('instead')} />
        <Button
          label="Play from here"
          icon="play"
          isTight
          onPress={closing(() => playFrom(step.id, beat))}
        />
      </View>
      {chordName && voicing && (
        <>
          <SectionHeading>Shape</SectionHeading>
          <View style={layout.row}>
            <Button
              label="Top note"
              isTight
              disabled={!chordOf(chordName)}
              onPress={() => onDialog('top')}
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
          <Segmented<keyof typeof PIN_WORDS>
            label="Pin"
            options={PINS}
            value={!pinned ? 'none' : step.onlyHere ? 'here' : 'everywhere'}
            describe={pinWords}
            onChange={(pin) =>
              pin === 'none'
                ? songActions.unpin(id, step.id)
                : songActions.setScope(id, step.id, pin)
            }
          />
          {!!warning && (
            <Text variant="caption" tone="muted">
              {warning}
            </Text>
          )}
        </>
      )}
      <SectionHeading>In the song</SectionHeading>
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
        {isOverWords && <Button label="Move" isTight onPress={() => onDialog('move')} />}
      </View>
      <StepperRow
        label="Beats"
        value={step.beats}
        range={BEATS_RANGE}
        onChange={(beats) => songActions.setBeats(id, step.id, beats)}
      />
      <SectionNameField
        value={section}
        onChangeText={nameSection}
        hint="Names a section that starts at this chord's bar or line"
      />
      <Touchable onPress={closing(() => songActions.removeChord(id, step.id))}>
        <Text variant="action" tone="muted">
          Remove
        </Text>
      </Touchable>
    </ScrollView>
  );
}
