import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChipRow } from '../../../components/controls/Chip';
import { Touchable } from '../../../components/controls/Touchable';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { steady } from '../../../components/layout/steady';
import { Text } from '../../../components/text/Text';
import { clamp } from '../../../lib/model/ranges';
import type { Offer } from '../../../lib/model/song/keys';
import { size, space, themedStyles } from '../../../lib/theme';
import { KEEPS_FOCUS } from './KeyRow';

const A_ROW = 6;
const GAP = 4;
const KEY_WIDTH = { min: size.touch, max: 64 };

type KeyProps = Offer & { adds: boolean; isLikely: boolean; minWidth: number; onPress: () => void };

const OfferKey = steady(function OfferKey(props: KeyProps): ReactElement {
  const { name, numeral, adds, isLikely, minWidth, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${adds ? 'Add' : 'Type'} ${name}, ${numeral}`}
      // Adding puts another chord under the finger, so a double tap counts once.
      repeats={!adds}
      onPress={onPress}
      style={[styles.key, { minWidth }, isLikely && styles.likely]}
    >
      <Text
        variant="action"
        tone={isLikely ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {name}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
        {` ${numeral} `}
      </Text>
    </Touchable>
  );
});

/** The keys that must be scrolled to are drawn a frame later. */
function OfferRow({
  inView,
  children,
}: {
  inView: number;
  children: ReactElement[];
}): ReactElement {
  return <ChipRow>{useAfterPaint(true) ? children : children.slice(0, inView)}</ChipRow>;
}

type Props = {
  offers: Offer[];
  /** Each holds six, and the last scrolls through the rest. */
  rows: number;
  /** A tap adds the chord at once, and does not type its name. */
  adds: boolean;
  onAdd: (name: string) => void;
  onType: (name: string) => void;
};

/** The chords that may come next, each over its numeral. The likeliest six stand out. */
export const Offers = steady(function Offers({
  offers,
  rows,
  adds,
  onAdd,
  onType,
}: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const minWidth = clamp((width - 2 * space.l + 2) / A_ROW - GAP, KEY_WIDTH);
  const keys = offers.map((offer, at) => (
    <OfferKey
      key={at}
      {...offer}
      {...{ adds, minWidth }}
      isLikely={at < A_ROW}
      onPress={() => (adds ? onAdd : onType)(offer.name)}
    />
  ));
  return (
    <View testID="keys" {...KEEPS_FOCUS} style={styles.offers}>
      {Array.from({ length: rows }, (_, row) => (
        // A lone row scrolls back to the likeliest chords when they change.
        <OfferRow key={rows === 1 ? offers[0].name : row} inView={Math.ceil(width / minWidth)}>
          {keys.slice(row * A_ROW, row < rows - 1 ? (row + 1) * A_ROW : undefined)}
        </OfferRow>
      ))}
    </View>
  );
});

const useStyles = themedStyles((color) => ({
  offers: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0, gap: GAP, paddingTop: 2 },
  key: {
    // Closer than other chips, so that six fit the narrowest phone.
    marginRight: -2,
    flexDirection: 'column',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: 17,
    borderColor: color.divider,
    backgroundColor: color.surface,
  },
  likely: { borderColor: color.accent, backgroundColor: color.accentWash },
}));
