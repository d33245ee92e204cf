import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import type { ThemeChoice } from '../model/ranges';

// The launch screen stays until the app is drawn in the player's theme.
void preventAutoHideAsync();

/** Makes the phone's own parts, such as the keyboard and the share sheet, match the app. */
export function showTheme(choice: ThemeChoice, isDark: boolean): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  // Android styles this bar only once by itself. The style is that of its buttons.
  if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
  hide();
}
