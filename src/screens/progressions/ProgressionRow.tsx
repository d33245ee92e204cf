import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { ProgressionLabel } from '../../components/ProgressionLabel';
import { Row } from '../../components/Row';
import type { Progression } from '../../lib/model/progressions';
import { color, space } from '../../lib/theme';

const DELETE_DISTANCE = 96;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

const renderBin = (): ReactElement => (
  <View style={styles.bin}>
    <Icon name="trash" tone="ground" />
  </View>
);

type Props = {
  progression: Progression;
  canSwipe: boolean;
  onOpen: (id: string) => void;
  onDelete: (id: string) => void;
};

export const ProgressionRow = memo(function ProgressionRow({
  progression,
  canSwipe,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const remove = (): void => onDelete(progression.id);
  const content = (
    <View testID="progression" style={styles.content}>
      <Row>
        <ProgressionLabel progression={progression} />
        <Icon name="right" tone="faded" size={18} />
      </Row>
    </View>
  );
  if (!canSwipe) return content;
  return (
    <Swipeable
      renderRightActions={renderBin}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableWillOpen={remove}
    >
      {/* Unlike a Pressable, this gives way to the swipe. */}
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={remove}
        onPress={() => onOpen(progression.id)}
        underlayColor={color.pearl}
        rippleColor={color.outline}
        style={styles.button}
      >
        {content}
      </RectButton>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l },
  button: { backgroundColor: color.ground },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: color.coral,
  },
});
