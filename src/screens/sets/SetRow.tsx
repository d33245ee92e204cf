import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { capoLabel } from '../../lib/model/capo';
import { entryListing, isAsWritten } from '../../lib/model/entryKey';
import type { Listing, SetEntry } from '../../lib/model/schema';
import { songKeys } from '../../lib/model/song/keys';
import { tuningLabel } from '../../lib/model/tunings';
import { useData } from '../../lib/state/data';
import { layout, MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../../lib/theme';
import { capitalised, dotted } from '../../lib/wording';

export const SET_ROW_HEIGHT = 60;

const ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

type Props = {
  listing: Listing;
  entry: SetEntry;
  index: number;
  isDragged: boolean;
  onOpen: (index: number) => void;
  onKey: (index: number) => void;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
};

export const SetRow = memo(function SetRow({
  listing,
  entry,
  index,
  isDragged,
  onOpen,
  onKey,
  onMove,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const tuning = useData((data) => tuningLabel(listing, data.tunings));
  const { name } = listing;
  const capo = entry.capo ?? listing.capo;
  const [own, key] = useMemo(
    () => [listing, entryListing(listing, entry)].map((one) => songKeys(one)?.sounding),
    [listing, entry],
  );
  const keyLabel = key ? `Key ${key}` : 'Capo';
  const text = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_TEXT_SCALE };
  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <Touchable
        testID={isDragged ? undefined : 'set-song'}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index, index + (nativeEvent.actionName === 'later' ? 1 : -1))
        }
        onPress={() => onOpen(index)}
        style={layout.fill}
      >
        <View style={layout.fill}>
          <Text {...text}>{`${index + 1}. ${name}`}</Text>
          <Text {...text} variant="caption" tone="muted">
            {dotted(
              capo !== 0 && capitalised(capoLabel(capo)),
              tuning,
              key !== own && `from ${own}`,
            )}
          </Text>
        </View>
      </Touchable>
      <Chip
        label={keyLabel}
        aria-label={`${keyLabel} for ${index + 1}. ${name}`}
        isOn={!isAsWritten(listing, entry)}
        onPress={() => onKey(index)}
      />
      <IconButton
        label={`Take ${name} out of the set`}
        icon="close"
        tone="muted"
        onPress={() => onRemove(index)}
      />
    </View>
  );
});

const useStyles = themedStyles((color) => ({
  row: {
    height: SET_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
  dragged: { backgroundColor: color.accentWash },
}));
