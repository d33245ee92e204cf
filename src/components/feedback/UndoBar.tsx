import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, space, themedStyles } from '../../lib/theme';
import { dotted } from '../../lib/wording';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';
import { LiveText } from './LiveText';

type Props = { message: string; detail?: string; undoLabel: string; onUndo: () => void };

export function UndoBar({ message, detail, undoLabel, onUndo }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.bar]}>
      <View style={layout.fill}>
        <LiveText role="alert" numberOfLines={1} spoken={dotted(message, detail)}>
          {message}
        </LiveText>
        {!!detail && (
          <Text variant="caption" tone="muted" numberOfLines={1} aria-live="polite">
            {detail}
          </Text>
        )}
      </View>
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
