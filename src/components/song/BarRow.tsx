import { Fragment, memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { stepIdOf } from '../../lib/music';
import { space, themedStyles } from '../../lib/theme';
import { widthOf, type BarsRow, type ChartCell } from './barRows';
import { spokenChord, useLooks, type RowMarks, type StepLook } from './stepLooks';

/** A cell's padding. Every bar starts from this width, so that bar lines align. */
const CELL_EDGES = space.xs + 2;

type CellProps = Omit<ChartCell, 'chord'> & {
  id: string;
  share: number;
  spoken: string;
  look: StepLook;
  height: number;
  chordsOnly?: boolean;
  onSelect: (id: string, beat: number) => void;
};

/** Bare text, since one edit can shift every cell in view and a `Touchable` is several views. */
const ChordCell = memo(function ChordCell(props: CellProps): ReactElement {
  const { id, text, share, minWidth, fontSize, offset, look, height, chordsOnly, onSelect } = props;
  const isStart = offset === 0;
  const [styles, looks] = [useStyles(), useLooks()];
  const button = {
    testID: isStart ? 'chart-chord' : undefined,
    role: 'button',
    'aria-label': props.spoken,
    onPress: () => onSelect(id, offset),
  } as const;
  return (
    <NativeText
      {...(!chordsOnly && button)}
      numberOfLines={1}
      // Its size is already scaled. A phone would scale the line's height too, past the row's.
      allowFontScaling={false}
      style={[
        styles.cell,
        !isStart && styles.held,
        look && looks[look],
        { flexGrow: share, minWidth, fontSize, height, lineHeight: height - 2 },
      ]}
    >
      {chordsOnly && isStart ? <NativeText {...button}>{text + props.mark}</NativeText> : text}
    </NativeText>
  );
});

const BarLine = memo(function BarLine(): ReactElement {
  return <View style={useStyles().barLine} />;
});

type Props = RowMarks &
  BarsRow & {
    passId: string;
    height: number;
  };

export function BarRow({
  passId,
  bars,
  blanks,
  height,
  lookOf,
  chordsOnly,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {bars.map((cells, bar) => {
        const drawn = cells.map(({ chord, ...cell }, slot) => {
          const id = stepIdOf(passId, chord);
          const look = lookOf(id);
          return (
            <ChordCell
              key={slot}
              {...cell}
              {...{ id, look, height, chordsOnly, onSelect }}
              share={cells.length === 1 ? 1 : cell.beats}
              spoken={spokenChord(chord, cell.mark, look, cell.offset === 0)}
            />
          );
        });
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
  );
}

const useStyles = themedStyles((color) => ({
  row: { flexDirection: 'row' },
  bar: { flexDirection: 'row', flexGrow: 1, flexBasis: CELL_EDGES },
  barLine: {
    zIndex: 1,
    width: 1,
    marginHorizontal: -0.5,
    marginVertical: 9,
    backgroundColor: color.outline,
  },
  cell: {
    flexBasis: CELL_EDGES,
    paddingLeft: CELL_EDGES - 1,
    paddingRight: 1,
    textAlign: 'left',
    fontWeight: '700',
    color: color.text,
    // The selected chord is underlined, since an outline would lie on its bar lines.
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  held: { color: color.muted },
}));
