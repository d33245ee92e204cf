import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CHORD_BOX, ChordBox } from '../../../components/fretboard/ChordBox';
import { Touchable } from '../../../components/Touchable';
import { useFollow } from '../../../components/useFollow';
import { useRoom } from '../../../components/useRoom';
import { useSize } from '../../../components/useSize';
import { differentShapes, labelOf, shapeKey } from '../../../lib/model/progression/progression';
import type { Step } from '../../../lib/model/schema';
import { formatShape } from '../../../lib/music';
import { useData } from '../../../lib/state/data';
import { size, space, themedStyles } from '../../../lib/theme';

const GRID_WIDTH = 3 * CHORD_BOX.width;

const ShapeBox = memo(function ShapeBox({
  step,
  look,
  onOpen,
}: {
  step: Step;
  look?: 'current' | 'coming';
  onOpen: (id: string) => void;
}): ReactElement {
  const styles = useStyles();
  const leftHanded = useData((data) => data.settings.leftHanded);
  const { id, voicing } = step;
  return (
    <Touchable
      testID="chart-box"
      aria-label={`${labelOf(step)}, ${voicing ? formatShape(voicing.frets) : 'no voicing'}`}
      onPress={() => onOpen(id)}
      style={look && styles[look]}
    >
      <ChordBox name={labelOf(step)} voicing={voicing} blank="No voicing" leftHanded={leftHanded} />
    </Touchable>
  );
});

type Props = { steps: Step[]; step: Step; comingId: string | null; onOpen: (id: string) => void };

/** A box for each different shape of a song. A tap opens it on the board. */
export const ShapeBoxes = memo(function ShapeBoxes({
  steps,
  step,
  comingId,
  onOpen,
}: Props): ReactElement {
  const styles = useStyles();
  const shapes = useMemo(() => differentShapes(steps), [steps]);
  const [current, coming] = [step, steps.find(({ id }) => id === comingId)].map((wanted) =>
    shapes.findIndex((own) => wanted && shapeKey(own) === shapeKey(wanted)),
  );
  // A line above the bars, or a grid: beside them on a phone that is on its side, and above on a tablet.
  const { isSideways, isWide } = useRoom();
  const [measured, onLayout] = useSize();
  const isGrid = isSideways || isWide;
  const columns = isGrid ? Math.floor((measured?.width ?? GRID_WIDTH) / CHORD_BOX.width) : 1;
  const length = isGrid ? CHORD_BOX.height : CHORD_BOX.width;
  const { list, onScroll } = useFollow<Step>(
    { start: Math.floor(current / columns) * length, length },
    (isGrid ? measured?.height : measured?.width) ?? 0,
    { viewKey: measured?.width },
  );

  return (
    <View
      onLayout={onLayout}
      style={isSideways ? styles.side : [styles.boxes, isWide && styles.grid]}
    >
      <FlatList
        key={columns}
        ref={list}
        horizontal={!isGrid}
        numColumns={columns}
        data={shapes}
        // By place, so that transposing redraws the boxes and does not rebuild them.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <ShapeBox
            step={index === current ? step : item}
            look={index === current ? 'current' : index === coming ? 'coming' : undefined}
            onOpen={onOpen}
          />
        )}
        getItemLayout={(_, index) => ({ index, length, offset: index * length })}
        contentContainerStyle={!isGrid && { width: shapes.length * length }}
        onScroll={onScroll}
        scrollEventThrottle={16}
        initialNumToRender={5}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
});

const useStyles = themedStyles((color) => ({
  boxes: {
    paddingVertical: space.xs,
    marginLeft: space.l,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
  side: { width: GRID_WIDTH, marginLeft: space.l, paddingTop: space.xs },
  grid: { maxHeight: '38%' },
  coming: {
    borderRadius: size.radius,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'dashed',
    outlineColor: color.text,
  },
  current: { borderRadius: size.radius, backgroundColor: color.accentWash },
}));
