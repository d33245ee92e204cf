import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../lib/theme';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { Text } from '../text/Text';

type Props = {
  title: string;
  message: string;
  action: string;
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmDialog({ message, action, onConfirm, ...dialog }: Props): ReactElement {
  const confirm = (): void => {
    dialog.onClose();
    onConfirm();
  };
  return (
    <Dialog {...dialog}>
      <ScrollView>
        <Text tone="muted">{message}</Text>
      </ScrollView>
      <Button label={action} variant="danger" onPress={confirm} style={{ marginTop: space.s }} />
      <Button label="Cancel" onPress={dialog.onClose} />
    </Dialog>
  );
}
