import { memo, useDeferredValue, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { describeVoicing, formatShape, type ChordSpec, type Voicing } from '../lib/music';
import { size, space, themedStyles } from '../lib/theme';
import { CHORD_BOX, ChordBox } from './fretboard/ChordBox';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';
import { useSize } from './useSize';

const ROW_HEIGHT = CHORD_BOX.height + space.m;

export type GridProps = {
  chord: ChordSpec;
  voicings: Voicing[];
  pitches: readonly number[];
  leftHanded: boolean;
  chosen: number;
  onChoose: (index: number) => void;
};

type BoxProps = Omit<GridProps, 'chosen'> & { index: number; isChosen: boolean; columns: number };

const VoicingBox = memo(function VoicingBox(props: BoxProps): ReactElement {
  const { chord, voicings, pitches, leftHanded, index, isChosen, columns, onChoose } = props;
  const styles = useStyles();
  const voicing = voicings[index];
  const words = describeVoicing(voicing, chord, pitches);
  return (
    <Touchable
      testID="grid-box"
      aria-label={[formatShape(voicing.frets), ...words].join(', ')}
      onPress={() => onChoose(index)}
      style={[styles.box, { width: `${100 / columns}%` }, isChosen && styles.chosen]}
    >
      <ChordBox
        name={words.at(-1)!.split(',')[0]}
        tone="muted"
        isNote
        {...{ voicing, leftHanded }}
      />
    </Touchable>
  );
});

/** Every voicing as a chord box, under a word on what it is. It fills a sheet. */
export function VoicingGrid({ chosen, ...list }: GridProps): ReactElement {
  const room = useRoom();
  const columns = Math.floor((Math.min(room.width, size.column) - 2 * space.l) / CHORD_BOX.width);
  return (
    <FlatList
      key={columns}
      data={list.voicings}
      numColumns={columns}
      renderItem={({ index }) => (
        <VoicingBox {...list} {...{ index, columns }} isChosen={index === chosen} />
      )}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      initialNumToRender={3}
      windowSize={3}
      // A fixed height keeps the family chips above it still.
      style={{ height: room.height * 0.62 }}
    />
  );
}

/** As many boxes as fit in the room that a tablet has left, turning to those around the chosen one. */
export function VoicingShelf(props: GridProps): ReactElement {
  const styles = useStyles();
  const [measured, onLayout] = useSize();
  // The board is drawn first.
  const { chosen, ...list } = useDeferredValue(props);
  const columns = Math.floor((measured?.width ?? 0) / (CHORD_BOX.width + 2));
  const count = columns * Math.floor((measured?.height ?? 0) / ROW_HEIGHT);
  const first = count && Math.max(0, chosen - (chosen % count));
  return (
    <View onLayout={onLayout} style={styles.shelf}>
      <View style={styles.boxes}>
        {list.voicings.slice(first, first + count).map((_, slot) => (
          <VoicingBox
            key={slot}
            {...list}
            index={first + slot}
            columns={columns}
            isChosen={first + slot === chosen}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  box: {
    height: ROW_HEIGHT,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: 'transparent',
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentWash },
  shelf: { flexGrow: 1 },
  boxes: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', flexWrap: 'wrap' },
}));
