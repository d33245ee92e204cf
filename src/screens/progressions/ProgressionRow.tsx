import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { IconButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { ProgressionLabel } from '../../components/song/ProgressionLabel';
import { Row } from '../../components/controls/Row';
import type { Listing, Tuning } from '../../lib/model/schema';
import { layout, space, themedStyles, useColors } from '../../lib/theme';

const DELETE_DISTANCE = 96;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = {
  listing: Listing;
  tunings: Tuning[];
  remark?: string;
  canSwipe: boolean;
  onOpen: (id: string) => void;
  onDuplicate: (listing: Listing) => void;
  onDelete: (id: string) => void;
};

export const ProgressionRow = memo(function ProgressionRow({
  listing,
  tunings,
  remark,
  canSwipe,
  onOpen,
  onDuplicate,
  onDelete,
}: Props): ReactElement {
  const color = useColors();
  const styles = useStyles();
  const remove = (): void => onDelete(listing.id);
  const label = <ProgressionLabel {...{ listing, tunings, remark }} />;
  const content = (
    <View testID="progression" style={styles.content}>
      <Row>
        {canSwipe ? (
          // Unlike a Pressable, this gives way to the swipe.
          <RectButton
            accessible
            accessibilityRole="button"
            accessibilityActions={ACTIONS}
            onAccessibilityAction={remove}
            onPress={() => onOpen(listing.id)}
            underlayColor={color.text}
            rippleColor={color.outline}
            style={[layout.fill, layout.row]}
          >
            {label}
          </RectButton>
        ) : (
          label
        )}
        <IconButton
          label={`Duplicate ${listing.name}`}
          icon="copy"
          tone="muted"
          onPress={() => onDuplicate(listing)}
        />
      </Row>
    </View>
  );
  if (!canSwipe) return content;
  return (
    <Swipeable
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="trash" tone="background" />
        </View>
      )}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableWillOpen={remove}
    >
      {content}
    </Swipeable>
  );
});

const useStyles = themedStyles((color) => ({
  content: { paddingLeft: space.l, paddingRight: space.xs, backgroundColor: color.background },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: color.danger,
  },
}));
