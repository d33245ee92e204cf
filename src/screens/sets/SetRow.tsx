import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { capoLabel } from '../../lib/model/capo';
import type { Listing } from '../../lib/model/schema';
import { songKeys } from '../../lib/model/song/keys';
import { tuningLabel } from '../../lib/model/tunings';
import { useData } from '../../lib/state/data';
import { layout, MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../../lib/theme';
import { dotted } from '../../lib/wording';

export const SET_ROW_HEIGHT = 60;

const ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

type Props = {
  listing: Listing;
  index: number;
  isDragged: boolean;
  onOpen: () => void;
  onMove: (to: number) => void;
  onRemove: () => void;
};

export function SetRow({
  listing,
  index,
  isDragged,
  onOpen,
  onMove,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const tuning = useData((data) => tuningLabel(listing, data.tunings));
  const { name, capo } = listing;
  const key = useMemo(() => songKeys(listing)?.sounding, [listing]);
  const text = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_TEXT_SCALE };
  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <Touchable
        testID={isDragged ? undefined : 'set-song'}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index + (nativeEvent.actionName === 'later' ? 1 : -1))
        }
        onPress={onOpen}
        style={layout.fill}
      >
        <View style={layout.fill}>
          <Text {...text}>{`${index + 1}. ${name}`}</Text>
          <Text {...text} variant="caption" tone="muted">
            {dotted(key && `Key ${key}`, tuning, capo !== 0 && capoLabel(capo))}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`Take ${name} out of the set`}
        icon="close"
        tone="muted"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  row: {
    height: SET_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
  dragged: { backgroundColor: color.accentWash },
}));
