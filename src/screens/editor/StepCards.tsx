import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { DragList } from '../../components/DragList';
import { ChordDiagram, DIAGRAM } from '../../components/fretboard/ChordDiagram';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { chordOf, isMisnamed, type Progression, type Step } from '../../lib/model/progressions';
import { formatShape } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { moveStep } from '../../lib/state/progressionActions';
import { color, size, space } from '../../lib/theme';

// Four cards fit across a 390 pt phone.
const CARD_WIDTH = DIAGRAM.width + space.s;
const CARD_GAP = 5;
const LONG_NAME = 5;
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
  onOpen: (stepId: string) => void;
  onRemove: (step: Step, position: number) => void;
};

const StepCard = memo(function StepCard({
  id,
  pitches,
  step,
  position,
  look,
  isSounding,
  onOpen,
  onRemove,
}: CardProps): ReactElement {
  const leftHanded = useData((data) => data.settings.leftHanded);
  const { chordName, voicing, pinned } = step;
  const chord = useMemo(() => chordOf(chordName), [chordName]);
  const hasBadName = useMemo(() => isMisnamed(step, pitches), [step, pitches]);
  const facts = [
    `${position + 1}. ${chordName}`,
    voicing ? formatShape(voicing.frets) : 'no voicing',
    pinned && 'pinned',
    hasBadName && 'name does not match',
    isSounding && 'playing',
  ];

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'delete') onRemove(step, position);
    else void moveStep(id, position, position + (actionName === 'later' ? 1 : -1));
  }

  return (
    <Touchable
      testID={look === 'dragged' ? undefined : 'card'}
      aria-label={facts.filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={act}
      onPress={() => onOpen(step.id)}
      style={[styles.card, isSounding && styles.sounding, look && styles[look]]}
    >
      <Text
        variant={chordName.length > LONG_NAME ? 'caption' : 'action'}
        tone={hasBadName ? 'coral' : 'pearl'}
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.name}
      >
        {hasBadName ? `${chordName} ?` : chordName}
      </Text>
      <View style={styles.diagram}>
        {voicing ? (
          <ChordDiagram {...{ voicing, chord, pitches, leftHanded }} />
        ) : (
          <Text variant="caption" tone="coral">
            No voicing
          </Text>
        )}
        {pinned && (
          <View style={styles.pin}>
            <Icon name="pin" tone="abalone" size={13} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

type Props = Pick<CardProps, 'onOpen' | 'onRemove'> & {
  progression: Progression;
  steps: Step[];
  position: number;
  soundingId: string | null;
};

export function StepCards({
  progression: { id, pitches },
  steps,
  position,
  soundingId,
  ...events
}: Props): ReactElement {
  // A slow tap arrives as a move to the same place, and opens the card too.
  function move(from: number, to: number): void {
    void moveStep(id, from, to);
    events.onOpen(steps[from].id);
  }

  return (
    <DragList
      items={steps}
      itemWidth={CARD_WIDTH + CARD_GAP}
      focusIndex={position}
      onMove={move}
      renderItem={(step, index, isDragged) => (
        <StepCard
          {...{ id, pitches, step, ...events }}
          position={index}
          isSounding={step.id === soundingId}
          look={isDragged ? 'dragged' : step === steps[position] ? 'selected' : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    flexDirection: 'column',
    marginRight: CARD_GAP,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: color.hairline,
    backgroundColor: color.raised,
  },
  selected: { borderColor: color.abalone },
  sounding: { backgroundColor: color.abaloneWash },
  dragged: { borderColor: color.pearl },
  name: { height: 34, paddingTop: space.xs + 2, lineHeight: 14, textAlign: 'center' },
  pin: { position: 'absolute', bottom: 2, left: 2 },
  diagram: {
    height: DIAGRAM.height + 2,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
