import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../lib/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  action: string;
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({ message, action, onConfirm, ...sheet }: Props): ReactElement {
  const confirm = (): void => {
    sheet.onClose();
    onConfirm();
  };
  return (
    <Sheet {...sheet}>
      <ScrollView>
        <Text tone="muted">{message}</Text>
      </ScrollView>
      <Button label={action} variant="danger" onPress={confirm} style={{ marginTop: space.s }} />
      <Button label="Cancel" onPress={sheet.onClose} />
    </Sheet>
  );
}
