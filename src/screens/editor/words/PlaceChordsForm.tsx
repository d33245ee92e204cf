import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/controls/Button';
import { LiveText } from '../../../components/feedback/LiveText';
import type { Progression } from '../../../lib/model/schema';
import { labelOf } from '../../../lib/model/song/chordNames';
import { offersAfter } from '../../../lib/model/song/keys';
import { syllableAt, type Place } from '../../../lib/model/song/syllables';
import { stepOf } from '../../../lib/model/song/timeline';
import { namesBefore } from '../../../lib/model/song/wordEdits';
import { stepIdOf, type Step } from '../../../lib/music';
import { showStep } from '../../../lib/state/session';
import { songActions } from '../../../lib/state/songActions';
import { undoEdit } from '../../../lib/state/songEdits';
import { soundShape } from '../../../lib/state/soundShape';
import { layout, MAX_CONTROL_TEXT_SCALE } from '../../../lib/theme';
import { Offers } from '../entry/Offers';
import { ChordField } from './ChordField';
import { movePrompt } from './MoveChordForm';
import { SyllablePicker } from './SyllablePicker';

type Props = {
  song: Progression;
  place: Place;
  onPlace: (place: Place) => void;
  canUndo: boolean;
};

function stepAt(song: Progression, place: Place): Step | undefined {
  const chord = syllableAt(song, place).chords.at(-1);
  return chord && stepOf(song, stepIdOf(place.passId, chord));
}

type OffersProps = Pick<Props, 'song' | 'place'> & { onAdd: (name: string) => void };

function OffersAt({ song, place, onAdd }: OffersProps): ReactElement {
  // Found once, so that they stay under the finger while several are tried.
  const [offers] = useState(() => offersAfter(song, namesBefore(song, place)));
  return (
    <View style={layout.row}>
      <Offers offers={offers} rows={1} adds onAdd={onAdd} onType={onAdd} />
    </View>
  );
}

/** Tap a syllable, then its chord. The syllable stays chosen, so another tap tries another chord there. */
export function PlaceChordsForm({ song, place, onPlace, canUndo }: Props): ReactElement {
  const [isMoving, setIsMoving] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const { at, text } = syllableAt(song, place);
  const step = stepAt(song, place);
  const moving = isMoving && step;

  function put(name: string): void {
    const { song: after, refusal } = step
      ? songActions.renameChord(song.id, step.id, name)
      : songActions.placeChord(song.id, { ...place, at }, name);
    const added = after && !refusal && stepAt(after, place);
    setIsMoving(false);
    if (!added) return;
    showStep(added.id);
    if (added.voicing) soundShape(song, added.voicing);
  }

  function pick(next: Place): void {
    if (moving) songActions.moveToSyllable(song.id, moving.id, next);
    setIsMoving(false);
    onPlace(next);
  }

  const where = text ? `on “${text.trim()}”` : 'after the line';
  return (
    <>
      <SyllablePicker {...{ song, place }} onPick={pick} onTurn={moving ? undefined : onPlace} />
      <View style={[layout.row, { gap: 0 }]}>
        <LiveText
          variant="caption"
          tone={moving ? 'accent' : 'muted'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={layout.fill}
        >
          {moving ? movePrompt(moving) : `${step ? labelOf(step) : 'Put a chord'} ${where}`}
        </LiveText>
        {step && (
          <Button
            label={moving ? 'Cancel' : 'Move'}
            aria-label={moving ? 'Cancel the move' : `Move ${labelOf(step)}`}
            variant="plain"
            onPress={() => setIsMoving(!moving)}
          />
        )}
        {step && !moving && (
          <IconButton
            label={`Remove ${labelOf(step)}`}
            icon="trash"
            onPress={() => songActions.removeChord(song.id, step.id)}
          />
        )}
        {!moving && !isTyping && (
          <Button
            label="Other"
            aria-label="Other chord"
            variant="plain"
            onPress={() => setIsTyping(true)}
          />
        )}
        <IconButton
          label="Undo"
          icon="undo"
          repeats
          disabled={!canUndo || !!moving}
          onPress={() => undoEdit(song.id)}
        />
      </View>
      {isTyping ? (
        <ChordField onChoose={put} onClose={() => setIsTyping(false)} />
      ) : (
        <OffersAt key={`${place.passId} ${place.line} ${at}`} {...{ song, place }} onAdd={put} />
      )}
    </>
  );
}
