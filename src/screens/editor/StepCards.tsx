import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { DragHandle, DragList } from '../../components/DragList';
import { ChordDiagram, DIAGRAM } from '../../components/fretboard/ChordDiagram';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { chordOf, type Progression, type Step } from '../../lib/model/progressions';
import { formatShape } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { moveStep, removeStep } from '../../lib/state/progressionActions';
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
  look?: 'selected' | 'sounding' | 'dragged';
  onOpen: (position: number) => void;
  onGrab: () => void;
};

const StepCard = memo(function StepCard({
  id,
  pitches,
  step,
  position,
  look,
  onOpen,
  onGrab,
}: CardProps): ReactElement {
  const leftHanded = useData((data) => data.settings.leftHanded);
  const { chordName, voicing, pinned } = step;
  const chord = useMemo(() => chordOf(chordName), [chordName]);
  const facts = [
    `${position + 1}. ${chordName}`,
    voicing ? formatShape(voicing.frets) : 'no voicing',
    pinned && 'pinned',
    look === 'sounding' && 'playing',
  ];

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'delete') void removeStep(id, step.id);
    else void moveStep(id, position, position + (actionName === 'later' ? 1 : -1));
  }

  return (
    <View style={[styles.card, look && styles[look]]}>
      <DragHandle onGrab={onGrab} onTap={() => onOpen(position)}>
        <Text
          variant={chordName.length > LONG_NAME ? 'caption' : 'action'}
          numberOfLines={3}
          allowFontScaling={false}
          style={styles.name}
        >
          {chordName}
        </Text>
      </DragHandle>
      <Touchable
        testID="card"
        aria-label={facts.filter(Boolean).join(', ')}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
        onPress={() => onOpen(position)}
        style={styles.diagram}
      >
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
      </Touchable>
    </View>
  );
});

type Props = {
  progression: Progression;
  steps: Step[];
  position: number;
  isSounding: boolean;
  onOpen: (position: number) => void;
};

export function StepCards({
  progression: { id, pitches },
  steps,
  position,
  isSounding,
  onOpen,
}: Props): ReactElement {
  const currentLook = isSounding ? 'sounding' : 'selected';

  // A slow tap on the handle arrives as a move to the same place, and opens the card too.
  function move(from: number, to: number): void {
    void moveStep(id, from, to);
    onOpen(to);
  }

  return (
    <DragList
      items={steps}
      itemWidth={CARD_WIDTH + CARD_GAP}
      focusIndex={position}
      onMove={move}
      renderItem={({ item, drag, isActive }) => (
        <StepCard
          {...{ id, pitches, onOpen }}
          step={item}
          position={steps.indexOf(item)}
          look={isActive ? 'dragged' : item === steps[position] ? currentLook : undefined}
          onGrab={drag}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    marginRight: CARD_GAP,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: color.hairline,
    backgroundColor: color.raised,
  },
  selected: { borderColor: color.abalone },
  sounding: { borderColor: color.abalone, backgroundColor: color.abaloneWash },
  dragged: { borderColor: color.pearl },
  name: { flex: 1, minWidth: 0, lineHeight: 14, paddingVertical: 1 },
  pin: { position: 'absolute', bottom: 2, left: 2 },
  diagram: { height: DIAGRAM.height + 2 },
});
