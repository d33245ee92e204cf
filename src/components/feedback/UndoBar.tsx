import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, space, themedStyles } from '../../lib/theme';
import { Button } from '../controls/Button';
import { LiveText } from './LiveText';

type Props = { message: string; undoLabel: string; onUndo: () => void };

export function UndoBar({ message, undoLabel, onUndo }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.bar]}>
      <LiveText role="alert" numberOfLines={1} style={layout.fill}>
        {message}
      </LiveText>
      <Button label="Undo" aria-label={undoLabel} variant="plain" onPress={onUndo} />
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  bar: {
    marginTop: 1,
    paddingLeft: space.l,
    paddingRight: space.s,
    backgroundColor: color.surface,
  },
}));
