import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { steady } from '../../../components/layout/steady';
import { Text } from '../../../components/text/Text';
import { PULSE, strokeMarks, strokesOf } from '../../../lib/audio/patterns';
import type { Progression } from '../../../lib/model/schema';
import { beatsPerCount, countAt } from '../../../lib/music';
import { useSession } from '../../../lib/state/session';
import { songActions } from '../../../lib/state/songActions';
import { size, space, themedStyles } from '../../../lib/theme';

const STROKE_NAMES: Record<string, string> = { D: 'down', U: 'up', '.': 'rest' };
/** The order of taps on a beat and between beats, so that a rest's first tap gives the usual stroke. */
const TAPS = ['.DU.', '.UD.'];

/** Rows are even, and 6/8 breaks between its threes. */
function beatsInRow(beatsPerBar: number, width: number): number {
  const group = beatsPerCount(beatsPerBar);
  const groups = beatsPerBar / group;
  const rows = Math.ceil(groups / Math.max(1, Math.floor(width / (2 * size.touch * group))));
  return group * Math.ceil(groups / rows);
}

type StrokeProps = {
  pulse: number;
  stroke: string;
  mark: string;
  width: number;
  isLit: boolean;
  onPress: () => void;
};

const Stroke = steady(function Stroke(props: StrokeProps): ReactElement {
  const { pulse, stroke, mark, width, isLit, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${pulse % 2 ? 'After beat' : 'Beat'} ${countAt(pulse - (pulse % 2))}: ${STROKE_NAMES[stroke]}`}
      repeats
      onPress={onPress}
      style={[styles.cell, { width }]}
    >
      <Text variant="caption" tone={pulse % 2 ? 'muted' : 'text'} allowFontScaling={false}>
        {countAt(pulse)}
      </Text>
      <View style={[styles.pad, stroke !== '.' && styles.struck, isLit && styles.lit]}>
        <Text
          tone={stroke === '.' ? 'muted' : 'accent'}
          allowFontScaling={false}
          style={styles.mark}
        >
          {mark}
        </Text>
      </View>
    </Touchable>
  );
});

/** The player's own strum under its counts. A tap changes a stroke, and the one that sounds is lit. */
export function StrumBar({ song }: { song: Progression }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const sounding = useSession(({ showing }) => (showing ? showing.beat / PULSE : -1));
  const strokes = [...strokesOf(song)];
  const marks = strokeMarks(strokesOf(song));
  const cellWidth = Math.max(
    size.touch,
    Math.floor(width / (2 * beatsInRow(song.beatsPerBar, width))),
  );
  function tap(pulse: number): void {
    const order = TAPS[pulse % 2];
    const next = order[order.indexOf(strokes[pulse]) + 1];
    songActions.setStrum(song.id, strokes.with(pulse, next).join(''));
  }
  return (
    <View
      testID="strum-bar"
      style={styles.bar}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {strokes.map((stroke, pulse) => (
        <Stroke
          key={pulse}
          {...{ pulse, stroke }}
          mark={marks[pulse]}
          width={cellWidth}
          isLit={pulse === sounding}
          onPress={() => tap(pulse)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginVertical: space.xs },
  cell: { flexDirection: 'column', gap: 2, paddingHorizontal: 2 },
  pad: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: size.touch,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: color.divider,
  },
  struck: { backgroundColor: color.accentWash },
  lit: { borderWidth: 2, borderColor: color.accent },
  mark: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
}));
