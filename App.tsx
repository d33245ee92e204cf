import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from './src/components/feedback/Banner';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { LeftHanded } from './src/components/fretboard/orientation';
import { Shield } from './src/components/controls/Shield';
import { showTheme } from './src/lib/device/appearance';
import { workOffline } from './src/lib/device/browser';
import { forgetSharedFiles } from './src/lib/device/files';
import { openData, useData, useSetting } from './src/lib/state/data';
import { resetScreens } from './src/lib/state/resetActions';
import { DARK, LIGHT, size, Theme, themedStyles, useColors } from './src/lib/theme';
import { RootNavigator } from './src/navigation/RootNavigator';

const STORAGE_FAULTS: Record<string, string | undefined> = {
  unreadable:
    "Your saved data couldn't be opened, so changes won't be kept. Restart the app to try again.",
  inUse:
    "The app is open in another tab or window, which has your saved data, so changes here won't be kept. Close that one and reload, or close this one.",
  newer:
    "Your saved data is from a newer version, so changes won't be kept. Update the app to open it.",
};

function Window(): ReactElement {
  const styles = useStyles();
  const fault = useData(({ status }) => STORAGE_FAULTS[status]);
  const isUnsaved = useData((data) => data.isUnsaved);
  const choice = useData((data) => data.settings.theme);
  const isDark = useColors() === DARK;
  useEffect(() => showTheme(choice, isDark), [choice, isDark]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <KeyboardAvoidingView behavior="padding" style={styles.app}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.window}>
          {fault && <Banner message={fault} />}
          {isUnsaved && <Banner message="Couldn't save your last change. Trying again…" />}
          <ErrorBoundary onReset={resetScreens}>
            <RootNavigator />
          </ErrorBoundary>
        </SafeAreaView>
      </KeyboardAvoidingView>
      <Shield />
    </GestureHandlerRootView>
  );
}

export function App(): ReactElement {
  const isReady = useData(({ status }) => status !== 'closed' && status !== 'opening');
  const choice = useData((data) => data.settings.theme);
  const leftHanded = useSetting('leftHanded');
  const system = useColorScheme();
  useEffect(() => {
    void openData();
    workOffline();
    // The cache is also the system's to clear, so a failure loses nothing.
    forgetSharedFiles().catch(() => {});
  }, []);

  return (
    <Theme value={(choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT}>
      {/* Waiting for the settings keeps a player from seeing the wrong theme or hand. */}
      <LeftHanded value={leftHanded}>
        <SafeAreaProvider>{isReady && <Window />}</SafeAreaProvider>
      </LeftHanded>
    </Theme>
  );
}

const useStyles = themedStyles((color) => ({
  window: { flex: 1, backgroundColor: color.background },
  app: { flex: 1, width: '100%', maxWidth: size.maxWidth, alignSelf: 'center', overflow: 'hidden' },
}));
