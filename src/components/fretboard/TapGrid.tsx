import { memo, type ReactElement } from 'react';
import { RectButton } from 'react-native-gesture-handler';
import { stringName } from '../../lib/model/tunings';
import { useColors } from '../../lib/theme';
import type { Geometry } from './geometry';

type Props = { geometry: Geometry; onPress: (string: number, fret: number) => void };

/** A button over each string at the nut and at each fret, so that screen readers can tap too. */
export const TapGrid = memo(function TapGrid({ geometry, onPress }: Props): ReactElement {
  const color = useColors();
  const { strings, stringGap: height, x, y } = geometry;
  return (
    <>
      {Array.from({ length: strings }, (_, string) =>
        [0, ...geometry.frets].map((fret, column) => {
          const width = fret === 0 ? geometry.gutter : geometry.fretWidth;
          return (
            <RectButton
              key={column}
              accessible
              accessibilityRole="button"
              accessibilityLabel={`${stringName(string, strings)}, ${fret === 0 ? 'nut' : `fret ${fret}`}`}
              underlayColor={color.text}
              rippleColor={color.outline}
              onPress={() => onPress(string, fret)}
              style={{
                position: 'absolute',
                left: x(fret) - width / 2,
                top: y(string) - height / 2,
                width,
                height,
              }}
            />
          );
        }),
      )}
    </>
  );
});
