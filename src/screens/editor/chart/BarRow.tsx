import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { counted, labelOf } from '../../../lib/model/progression/progression';
import { MAX_CONTROL_TEXT_SCALE, size, space, themedStyles } from '../../../lib/theme';
import { BARS_A_ROW, HEADING_HEIGHT, ROW_HEIGHT, type ChartCell, type ChartRow } from './chartRows';

type CellProps = Pick<ChartCell, 'text' | 'beats' | 'minWidth' | 'fontSize' | 'isStart'> & {
  id: string;
  spoken: string;
  isFaulty: boolean;
  isSelected: boolean;
  isSounding: boolean;
  onSelect?: (id: string) => void;
};

const ChordCell = memo(function ChordCell(props: CellProps): ReactElement {
  const { id, text, beats, minWidth, fontSize, isStart, isSelected, isSounding, onSelect } = props;
  const styles = useStyles();
  const tone = isSounding ? 'background' : props.isFaulty ? 'danger' : isStart ? 'text' : 'muted';
  return (
    <Touchable
      testID={isStart ? 'chart-chord' : undefined}
      role={onSelect ? 'button' : undefined}
      focusable={!!onSelect}
      aria-label={props.spoken + (isSounding ? ', playing' : isSelected ? ', selected' : '')}
      repeats
      onPress={() => onSelect?.(id)}
      style={[
        styles.cell,
        { flexGrow: beats, minWidth },
        isSelected && styles.selected,
        isSounding && styles.sounding,
      ]}
    >
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={[styles.name, { fontSize }]}
      >
        {text}
      </Text>
    </Touchable>
  );
});

type Props = {
  row: ChartRow;
  /** Whether a short row leaves its empty bars blank, rather than spreading out. */
  isLast: boolean;
  selectedId?: string;
  soundingId?: string | null;
  isFaulty?: (step: ChartCell['step']) => boolean;
  onSelect?: (id: string) => void;
};

/** One line of the chart, under its section's name if it opens one. */
export function BarRow({
  row: { section, bars },
  isLast,
  selectedId,
  soundingId,
  isFaulty,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID="chart-row">
      {section && (
        <Text
          role="heading"
          variant="section"
          tone="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={styles.heading}
        >
          {section}
        </Text>
      )}
      <View style={styles.row}>
        {bars.map((cells, bar) => (
          <View
            key={bar}
            style={[
              styles.bar,
              { minWidth: cells.reduce((sum, { minWidth }) => sum + minWidth, 0) },
            ]}
          >
            <View style={styles.barLine} />
            {cells.map(({ step, ...cell }, slot) => (
              <ChordCell
                key={slot}
                {...cell}
                id={step.id}
                spoken={`${labelOf(step)}, ${cell.isStart ? counted(step.beats, 'beat') : 'held'}`}
                isFaulty={!!isFaulty?.(step)}
                isSelected={step.id === selectedId}
                isSounding={step.id === soundingId}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
        <View style={{ flexGrow: isLast ? BARS_A_ROW - bars.length : 0 }}>
          <View style={styles.barLine} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  heading: { height: HEADING_HEIGHT, lineHeight: HEADING_HEIGHT + space.xs },
  row: { flexDirection: 'row', height: ROW_HEIGHT },
  bar: { flexDirection: 'row', flexGrow: 1, flexBasis: 0 },
  barLine: {
    position: 'absolute',
    top: 9,
    bottom: 9,
    left: -0.5,
    width: 1,
    backgroundColor: color.outline,
  },
  cell: {
    flexBasis: 0,
    justifyContent: 'flex-start',
    paddingLeft: space.xs,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: 'transparent',
  },
  selected: { borderColor: color.accent, backgroundColor: color.accentWash },
  sounding: { backgroundColor: color.accent },
  name: { fontWeight: '600' },
}));
