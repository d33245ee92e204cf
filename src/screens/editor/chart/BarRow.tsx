import { Fragment, memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Text } from '../../../components/Text';
import { labelOf } from '../../../lib/model/progression/progression';
import { size, space, themedStyles } from '../../../lib/theme';
import { counted } from '../../../lib/wording';
import {
  BARS_A_ROW,
  HEADING_HEIGHT,
  ROW_HEIGHT,
  widthOf,
  type ChartCell,
  type ChartRow,
} from './chartRows';

/** A cell's padding and borders. Every bar starts from this width, so that bar lines align. */
const CELL_EDGES = space.xs + 2;

type CellProps = Omit<ChartCell, 'step'> & {
  id: string;
  share: number;
  spoken: string;
  isFaulty: boolean;
  isSelected: boolean;
  isSounding: boolean;
  onSelect?: (id: string, beat: number) => void;
};

/** Bare text, since one edit can shift every cell in view and a `Touchable` is several views. */
const ChordCell = memo(function ChordCell(props: CellProps): ReactElement {
  const { id, text, share, minWidth, fontSize, isStart, isSelected, isSounding, onSelect } = props;
  const styles = useStyles();
  return (
    <NativeText
      testID={isStart ? 'chart-chord' : undefined}
      role={onSelect && 'button'}
      aria-label={
        onSelect && props.spoken + (isSounding ? ', playing' : isSelected ? ', selected' : '')
      }
      onPress={onSelect && (() => onSelect(id, props.offset))}
      numberOfLines={1}
      // Its size is already scaled. A phone would scale the line's height too, past the row's.
      allowFontScaling={false}
      style={[
        styles.cell,
        !isStart && styles.held,
        props.isFaulty && styles.faulty,
        isSelected && styles.selected,
        isSounding && styles.sounding,
        { flexGrow: share, minWidth, fontSize },
      ]}
    >
      {text}
    </NativeText>
  );
});

const BarLine = memo(function BarLine(): ReactElement {
  return <View style={useStyles().barLine} />;
});

type Props = {
  row: ChartRow;
  /** Whether a short row leaves its empty bars blank, rather than spreading out. */
  isLast: boolean;
  selectedId?: string;
  soundingId?: string | null;
  isFaulty?: (step: ChartCell['step']) => boolean;
  onSelect?: (id: string, beat: number) => void;
};

function isSameRow({ row: one, ...before }: Props, { row: other, ...after }: Props): boolean {
  const [cells, otherCells] = [one.bars.flat(), other.bars.flat()];
  const isSameCell = ({ step, beats, offset, fontSize }: ChartCell, at: number): boolean => {
    const twin = otherCells[at];
    const isMarkedAlike = (mark: 'selectedId' | 'soundingId'): boolean =>
      (before[mark] === step.id) === (after[mark] === step.id);
    return (
      step === twin.step &&
      beats === twin.beats &&
      offset === twin.offset &&
      fontSize === twin.fontSize &&
      isMarkedAlike('selectedId') &&
      isMarkedAlike('soundingId')
    );
  };
  const shape = ({ bars }: ChartRow): string => bars.map(({ length }) => length).join();
  return (
    before.isLast === after.isLast &&
    before.isFaulty === after.isFaulty &&
    shape(one) === shape(other) &&
    cells.every(isSameCell)
  );
}

/** One line of the chart, under its section's name if it opens one. */
export const BarRow = memo(function BarRow({
  row: { section, bars },
  isLast,
  selectedId,
  soundingId,
  isFaulty,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const blanks = isLast ? BARS_A_ROW - bars.length : 0;
  return (
    <View testID="chart-row">
      {section && (
        <Text
          role="heading"
          variant="section"
          tone="accent"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.heading}
        >
          {section}
        </Text>
      )}
      <View style={styles.row}>
        {bars.map((cells, bar) => {
          const drawn = cells.map(({ step, ...cell }, slot) => (
            <ChordCell
              key={slot}
              {...cell}
              share={cells.length === 1 ? 1 : cell.beats}
              id={step.id}
              spoken={`${labelOf(step)}, ${cell.isStart ? counted(step.beats, 'beat') : 'held'}`}
              isFaulty={!!isFaulty?.(step)}
              isSelected={step.id === selectedId}
              isSounding={step.id === soundingId}
              onSelect={onSelect}
            />
          ));
          // Most bars are one chord, which needs no view around it.
          return (
            <Fragment key={bar}>
              <BarLine />
              {cells.length === 1 ? (
                drawn
              ) : (
                <View style={[styles.bar, { minWidth: widthOf(cells) }]}>{drawn}</View>
              )}
            </Fragment>
          );
        })}
        <BarLine />
        {blanks > 0 && <View style={{ flexGrow: blanks, flexBasis: blanks * CELL_EDGES }} />}
      </View>
    </View>
  );
}, isSameRow);

const useStyles = themedStyles((color) => ({
  heading: { height: HEADING_HEIGHT, lineHeight: HEADING_HEIGHT + space.xs },
  row: { flexDirection: 'row', height: ROW_HEIGHT },
  bar: { flexDirection: 'row', flexGrow: 1, flexBasis: CELL_EDGES },
  barLine: { width: 1, marginHorizontal: -0.5, marginVertical: 9, backgroundColor: color.outline },
  cell: {
    flexBasis: CELL_EDGES,
    height: ROW_HEIGHT,
    paddingVertical: 9,
    paddingLeft: space.xs,
    lineHeight: 24,
    textAlign: 'left',
    fontWeight: '700',
    color: color.text,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: 'transparent',
  },
  held: { color: color.muted },
  faulty: { color: color.danger },
  selected: { borderColor: color.accent, backgroundColor: color.accentWash },
  sounding: { color: color.background, backgroundColor: color.accent },
}));
