import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { DragList } from '../../components/DragList';
import { CHORD_BOX, ChordBox, ChordName } from '../../components/fretboard/ChordBox';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRoom } from '../../components/useRoom';
import { labelOf } from '../../lib/model/progression/progression';
import { moveStep, removeStep } from '../../lib/model/progression/stepEdits';
import { isMisnamed } from '../../lib/model/progression/steps';
import type { Progression, Step } from '../../lib/model/schema';
import { formatShape } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { editSong } from '../../lib/state/songEdits';
import { size, themedStyles } from '../../lib/theme';

// Four cards fit across a 390 pt phone.
const CARD_WIDTH = CHORD_BOX.width + 2;
const CARD_GAP = 3;
export const CARDS_PADDING = 6;
const ROOM_FOR_BOXES = 740;
const ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
  { name: 'delete', label: 'Remove' },
];

type CardProps = {
  id: string;
  pitches: readonly number[];
  step: Step;
  position: number;
  look?: 'selected' | 'dragged';
  isSounding: boolean;
  isComing: boolean;
  /** Only the name, where the chart's boxes are in view too, or the board needs the height. */
  isBrief: boolean;
  onSelect: (stepId: string) => void;
};

const StepCard = memo(function StepCard({
  id,
  pitches,
  step,
  position,
  look,
  isSounding,
  isComing,
  isBrief,
  onSelect,
}: CardProps): ReactElement {
  const styles = useStyles();
  const leftHanded = useData((data) => data.settings.leftHanded);
  const { chordName, voicing, pinned } = step;
  const name = labelOf(step);
  const hasBadName = isMisnamed(step, pitches);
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
    editSong(id, actionName === 'delete' ? removeStep(step.id) : moveStep(position, to));
  }

  return (
    <Touchable
      testID={look === 'dragged' ? undefined : 'card'}
      aria-label={facts.filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={act}
      onPress={() => onSelect(step.id)}
      style={[
        styles.card,
        isSounding && styles.sounding,
        isComing && styles.coming,
        look && styles[look],
      ]}
    >
      {isBrief ? (
        <ChordName {...title} />
      ) : (
        <ChordBox {...title} {...{ voicing, blank, leftHanded }} />
      )}
      {pinned && (
        <View style={styles.pin}>
          <Icon name="pin" tone="accent" size={13} />
        </View>
      )}
    </Touchable>
  );
});

type Props = Pick<CardProps, 'onSelect'> & {
  song: Progression;
  position: number;
  soundingId: string | null;
  comingId: string | null;
};

export function StepCards({
  song: { id, pitches, steps },
  position,
  soundingId,
  comingId,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { height, isSideways, isWide } = useRoom();
  const isBrief = isWide || height < ROOM_FOR_BOXES;
  // A slow tap arrives as a move to the same place, and selects the card too.
  function move(from: number, to: number): void {
    editSong(id, moveStep(from, to));
    onSelect(steps[from].id);
  }

  return (
    <View style={!isSideways && styles.row}>
      <DragList
        items={steps}
        itemWidth={CARD_WIDTH + CARD_GAP}
        focusIndex={position}
        onMove={move}
        renderItem={(step, index, isDragged) => (
          <StepCard
            {...{ id, pitches, step, isBrief, onSelect }}
            position={index}
            isSounding={step.id === soundingId}
            isComing={step.id === comingId}
            look={isDragged ? 'dragged' : step === steps[position] ? 'selected' : undefined}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  row: { paddingVertical: CARDS_PADDING },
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
