import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from './src/components/Banner';
import { Shield } from './src/components/Shield';
import { Toast } from './src/components/Toast';
import { forgetSharedFiles } from './src/lib/files';
import { openData, useData } from './src/lib/state/data';
import { size, themedStyles } from './src/lib/theme';
import { RootNavigator } from './src/navigation/RootNavigator';

const STORAGE_FAULTS = {
  unreadable:
    "Your saved data couldn't be opened, so changes won't be kept. Restart the app to try again.",
  newer:
    "Your saved data is from a newer version, so changes won't be kept. Update the app to open it.",
};

export function App(): ReactElement {
  const styles = useStyles();
  const status = useData((data) => data.status);
  const isUnsaved = useData((data) => data.isUnsaved);
  useEffect(() => {
    void openData();
    // The cache is also the system's to clear, so a failure loses nothing.
    forgetSharedFiles().catch(() => {});
  }, []);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.app}>
          <SafeAreaView edges={['top']} style={styles.window}>
            {(status === 'unreadable' || status === 'newer') && (
              <Banner message={STORAGE_FAULTS[status]} />
            )}
            {isUnsaved && <Banner message="Couldn't save your last change. Trying again…" />}
            {/* Waiting for the settings keeps a left-handed player from seeing the wrong board. */}
            {status !== 'closed' && status !== 'opening' && <RootNavigator />}
          </SafeAreaView>
        </KeyboardAvoidingView>
        <Toast />
        <Shield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((color) => ({
  window: { flex: 1, backgroundColor: color.background },
  app: { flex: 1, width: '100%', maxWidth: size.maxWidth, alignSelf: 'center', overflow: 'hidden' },
}));
