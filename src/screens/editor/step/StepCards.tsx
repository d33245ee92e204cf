import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { DragList } from '../../../components/controls/DragList';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { CHORD_BOX, ChordBox, ChordName } from '../../../components/fretboard/ChordBox';
import type { Cursor } from '../../../components/song/useSong';
import type { Progression } from '../../../lib/model/schema';
import { isMisnamed, labelOf } from '../../../lib/model/song/chordNames';
import { formatShape, stepsOf, type Step } from '../../../lib/music';
import { selectStep } from '../../../lib/state/session';
import { songActions } from '../../../lib/state/songActions';
import { undoEdit } from '../../../lib/state/songEdits';
import { showToast } from '../../../lib/state/toast';
import { size, themedStyles } from '../../../lib/theme';
import { isRepeated } from '../sections/RepeatNote';

// Four cards fit across a 390 pt phone.
const CARD_WIDTH = CHORD_BOX.width + 2;
const CARD_GAP = 3;
/** In a lower window the board needs the height, and cards are only names. */
const ROOM_FOR_BOXES = 800;
const ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
  { name: 'delete', label: 'Remove' },
];

// An edit makes every step anew, so a card takes only the fields that it draws.
type CardProps = Pick<Step, 'chordName' | 'voicing' | 'pinned'> & {
  id: string;
  pitches: readonly number[];
  stepId: string;
  position: number;
  look?: 'selected' | 'dragged';
  isSounding: boolean;
  isComing: boolean;
  isBrief: boolean;
};

const StepCard = memo(function StepCard({
  id,
  pitches,
  stepId,
  chordName,
  voicing,
  pinned,
  position,
  look,
  isSounding,
  isComing,
  isBrief,
}: CardProps): ReactElement {
  const styles = useStyles();
  const name = labelOf({ chordName });
  const hasBadName = isMisnamed({ chordName, voicing }, pitches);
  const blank = chordName === null ? 'Rest' : 'No voicing';
  const title = hasBadName ? ({ name: `${name} ?`, tone: 'danger' } as const) : { name };
  const facts = [
    `${position + 1}. ${name}`,
    voicing ? formatShape(voicing.frets) : blank.toLowerCase(),
    pinned && 'pinned',
    hasBadName && 'name does not match',
    isSounding && 'playing',
    isComing && 'next',
  ];

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const to = position + (actionName === 'later' ? 1 : -1);
    if (actionName === 'delete') songActions.removeChord(id, stepId);
    else songActions.moveChord(id, position, to);
  }

  return (
    <Touchable
      testID={look === 'dragged' ? undefined : 'card'}
      aria-label={facts.filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={act}
      onPress={() => selectStep(stepId)}
      style={[
        styles.card,
        isSounding && styles.sounding,
        isComing && styles.coming,
        look && styles[look],
      ]}
    >
      {isBrief ? <ChordName {...title} /> : <ChordBox {...title} {...{ voicing, blank }} />}
      {pinned && (
        <View style={styles.pin}>
          <Icon name="pin" tone="accent" size={13} />
        </View>
      )}
    </Touchable>
  );
});

export function StepCards({ song, cursor }: { song: Progression; cursor: Cursor }): ReactElement {
  const styles = useStyles();
  const { id, pitches } = song;
  const steps = stepsOf(song);
  const { position, soundingId, comingId } = cursor;
  const isBrief = useWindowDimensions().height < ROOM_FOR_BOXES;
  // A slow tap arrives as a move to the same place, and selects the card too.
  function move(from: number, to: number): void {
    selectStep(steps[from].id);
    const { song: moved, refusal } = songActions.moveChord(id, from, to);
    if (moved !== song && !refusal && [from, to].some((at) => isRepeated(song, steps[at])))
      showToast('That changed every time through', {
        label: 'Undo the move',
        act: () => undoEdit(id),
      });
  }

  return (
    <View style={styles.row}>
      <DragList
        items={steps}
        itemSize={CARD_WIDTH + CARD_GAP}
        focusIndex={position}
        onMove={move}
        renderItem={({ id: stepId, chordName, voicing, pinned }, index, isDragged) => (
          <StepCard
            {...{ id, pitches, stepId, chordName, voicing, pinned, isBrief }}
            position={index}
            isSounding={stepId === soundingId}
            isComing={stepId === comingId}
            look={isDragged ? 'dragged' : index === position ? 'selected' : undefined}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  row: { paddingVertical: 2 },
  card: {
    width: CARD_WIDTH,
    marginRight: CARD_GAP,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: color.divider,
    backgroundColor: color.surface,
  },
  selected: { borderColor: color.accent },
  sounding: { backgroundColor: color.accentWash },
  coming: { borderStyle: 'dashed', borderColor: color.text },
  dragged: { borderColor: color.text },
  pin: { position: 'absolute', bottom: 2, right: 1 },
}));
