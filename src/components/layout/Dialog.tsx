import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isShielded } from '../../lib/state/shield';
import { hideToast } from '../../lib/state/toast';
import { MAX_CONTROL_TEXT_SCALE, size, space, themedStyles } from '../../lib/theme';
import { IconButton } from '../controls/Button';
import { Shield } from '../controls/Shield';
import { Frozen } from './Frozen';
import { Text } from '../text/Text';
import { Toast } from '../feedback/Toast';

const ROOMY_HEIGHT = 640;

/** The room for a dialog's content in a window of this width. */
export const dialogWidth = (window: number): number => Math.min(window, size.column) - 2 * space.l;

type Props = {
  title: string;
  visible: boolean;
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
};

function ShownDialog({ title, visible, onClose, onHidden, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isCramped = window.height < ROOMY_HEIGHT;
  // A tap on a dialog that is still sliding would land on whatever passed under the finger.
  const [isInPlace, setIsInPlace] = useState(false);
  return (
    <Modal
      isVisible={visible}
      onModalWillShow={() => {
        Keyboard.dismiss();
        hideToast();
      }}
      // The built-in backdrop reads `element.ref`, which React 19 logs as an error in a browser.
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={({ nativeEvent: { pageX: x, pageY: y } }) =>
            visible && !isShielded({ x, y }) && onClose()
          }
          style={styles.backdrop}
        />
      }
      onModalShow={() => setIsInPlace(true)}
      onModalHide={onHidden}
      onBackButtonPress={onClose}
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionOutTiming={1}
      // In a browser, its own measure of the window goes stale when the screen turns.
      deviceWidth={window.width}
      deviceHeight={window.height}
      backdropOpacity={0.6}
      aria-label={title}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* The modal's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View
          style={[
            styles.dialog,
            isCramped && styles.tall,
            {
              paddingBottom: bottom + (isCramped ? space.s : space.l),
              pointerEvents: visible && isInPlace ? 'auto' : 'none',
            },
          ]}
        >
          {/* Frozen while it slides away, or its own action would change the text in mid-air. */}
          <Frozen isFrozen={!visible}>
            <View style={styles.header}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </View>
          </Frozen>
          {/* The dialog grows upward, so its buttons stay where they are. */}
          {visible && <Toast />}
          <Frozen isFrozen={!visible}>{children}</Frozen>
        </View>
      </KeyboardAvoidingView>
      {/* A modal lies above the app's shield, so it draws its own. */}
      <Shield />
    </Modal>
  );
}

/** A bottom dialog, mounted only while it shows. Content that can grow long brings its own scroll view. */
export function Dialog(props: Props): ReactElement | null {
  const [isShown, setIsShown] = useState(false);
  // A modal would otherwise stay above a screen that opens over its own.
  const visible = useIsFocused() && props.visible;
  if (visible && !isShown) setIsShown(true);
  function onHidden(): void {
    setIsShown(false);
    props.onHidden?.();
  }
  return isShown ? <ShownDialog {...props} {...{ visible, onHidden }} /> : null;
}

const useStyles = themedStyles((color) => ({
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { margin: 0 },
  window: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    maxHeight: '85%',
    gap: space.s,
    paddingTop: space.s,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
  tall: { maxHeight: '94%', gap: space.xs, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 0, paddingVertical: space.xs },
}));
