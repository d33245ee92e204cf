import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { CHORD_BOX, ChordBox } from '../../../components/fretboard/ChordBox';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { useFollow } from '../../../components/hooks/useFollow';
import { byPlace } from '../../../components/layout/listKeys';
import { steady } from '../../../components/layout/steady';
import { labelOf } from '../../../lib/model/song/chordNames';
import { differentShapes, shapeKey } from '../../../lib/model/song/shapes';
import { formatShape, type Step } from '../../../lib/music';
import { size, space, themedStyles } from '../../../lib/theme';

/** The most of the chart's height that boxes take from a long song. */
const SHARE = 0.3;

type BoxProps = {
  name: string;
  voicing: Step['voicing'];
  look?: 'current' | 'coming';
  onPress: () => void;
};

const ShapeBox = steady(function ShapeBox({
  name,
  voicing,
  look,
  onPress,
}: BoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID="chart-box"
      aria-label={`${name}, ${voicing ? formatShape(voicing.frets) : 'no voicing'}`}
      onPress={onPress}
      style={look && styles[look]}
    >
      <ChordBox name={name} voicing={voicing} blank="No voicing" />
    </Touchable>
  );
});

type Props = {
  steps: Step[];
  step: Step | undefined;
  comingId: string | null;
  onOpen: (id: string) => void;
  width: number;
  /** The chart's height, and what its lines leave of that. */
  pane: number;
  spare: number;
};

/** A box for each different shape of a song, on as many rows as there is room for. A tap opens it on the board. */
const Boxes = memo(function Boxes({
  steps,
  step,
  comingId,
  onOpen,
  width,
  mostRows,
}: Omit<Props, 'pane' | 'spare'> & { mostRows: number }): ReactElement {
  const styles = useStyles();
  const shapes = useMemo(() => differentShapes(steps), [steps]);
  const [current, coming] = [step, steps.find(({ id }) => id === comingId)].map((wanted) =>
    shapes.findIndex((shape) => wanted && shapeKey(shape) === shapeKey(wanted)),
  );
  const across = Math.floor(width / CHORD_BOX.width);
  const rows = Math.min(Math.ceil(shapes.length / across), mostRows);
  // A single row scrolls sideways, which shows that there are more.
  const isGrid = rows > 1;
  const [columns, length] = isGrid ? [across, CHORD_BOX.height] : [1, CHORD_BOX.width];
  const { list, onScroll } = useFollow<Step>(
    { start: Math.floor(current / columns) * length, length },
    isGrid ? rows * length : width,
    { viewKey: width + columns },
  );

  return (
    <View style={styles.boxes}>
      <FlatList
        key={columns}
        ref={list}
        horizontal={!isGrid}
        numColumns={columns}
        data={shapes}
        // By place, so that transposing redraws the boxes and does not rebuild them.
        keyExtractor={byPlace}
        renderItem={({ item, index }) => (
          <ShapeBox
            name={labelOf(item)}
            voicing={item.voicing}
            look={index === current ? 'current' : index === coming ? 'coming' : undefined}
            onPress={() => onOpen(((index === current && step) || item).id)}
          />
        )}
        getItemLayout={(_, index) => ({ index, length, offset: index * length })}
        style={{ height: Math.max(1, rows) * CHORD_BOX.height, flexGrow: 0 }}
        contentContainerStyle={!isGrid && { width: shapes.length * length }}
        onScroll={onScroll}
        scrollEventThrottle={16}
        initialNumToRender={isGrid ? rows : across + 1}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
});

/** After an edit, the boxes wait a frame for the lines to be drawn. */
export function ShapeBoxes({ steps, step, pane, spare, ...rest }: Props): ReactElement {
  return (
    <Boxes
      {...rest}
      mostRows={Math.floor(Math.max(spare - space.m, SHARE * pane) / CHORD_BOX.height)}
      steps={useAfterPaint(steps) ?? steps}
      step={useAfterPaint(step) ?? step}
    />
  );
}

const useStyles = themedStyles((color) => ({
  boxes: {
    paddingVertical: space.xs,
    marginLeft: space.l,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
  coming: {
    borderRadius: size.radius,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'dashed',
    outlineColor: color.text,
  },
  current: { borderRadius: size.radius, backgroundColor: color.accentWash },
}));
