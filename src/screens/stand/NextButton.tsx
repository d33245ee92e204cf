import type { ReactElement } from 'react';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { layout, MAX_CONTROL_TEXT_SCALE, size, space, themedStyles } from '../../lib/theme';

type Props = { name: string; changes: string[]; onPress: () => void };

/** The next song of a set, over what must be done to the guitar for it, which a long title cannot crowd out. */
export function NextButton({ name, changes, onPress }: Props): ReactElement {
  const styles = useStyles();
  const title = `Next: ${name}`;
  const text = {
    variant: 'action',
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_CONTROL_TEXT_SCALE,
    style: layout.centred,
  } as const;
  return (
    <Touchable aria-label={[title, ...changes].join(', ')} onPress={onPress} style={styles.button}>
      <Text tone="accent" {...text}>
        {/* Without the space, the two lines' words would be read as one. */}
        {`${title} `}
      </Text>
      {changes.length > 0 && (
        <Text tone="capo" {...text}>
          {changes.join(', ')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  button: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 2,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: color.accent,
    backgroundColor: color.accentWash,
  },
}));
