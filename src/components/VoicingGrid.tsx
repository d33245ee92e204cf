import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { describeVoicing, formatShape, type ChordSpec, type Voicing } from '../lib/music';
import { size, space, themedStyles } from '../lib/theme';
import { CHORD_BOX, ChordBox } from './fretboard/ChordBox';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';

const ROW_HEIGHT = CHORD_BOX.height + space.m;

type Props = {
  chord: ChordSpec;
  voicings: Voicing[];
  pitches: readonly number[];
  leftHanded: boolean;
  index: number;
  onChoose: (index: number) => void;
};

/** Every voicing as a chord box, under a word on what it is. */
export function VoicingGrid({
  chord,
  voicings,
  pitches,
  leftHanded,
  index: chosen,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const room = useRoom();
  const columns = Math.floor((Math.min(room.width, size.column) - 2 * space.l) / CHORD_BOX.width);
  return (
    <FlatList
      key={columns}
      data={voicings}
      numColumns={columns}
      renderItem={({ item, index }) => {
        const words = describeVoicing(item, chord, pitches);
        return (
          <Touchable
            testID="grid-box"
            aria-label={[formatShape(item.frets), ...words].join(', ')}
            onPress={() => onChoose(index)}
            style={[styles.box, { width: `${100 / columns}%` }, index === chosen && styles.chosen]}
          >
            <ChordBox
              name={words.at(-1)!.split(',')[0]}
              tone="muted"
              isNote
              voicing={item}
              leftHanded={leftHanded}
            />
          </Touchable>
        );
      }}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      initialNumToRender={3}
      windowSize={3}
      // A fixed height keeps the family chips above it still.
      style={{ height: room.height * 0.62 }}
    />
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
}));
