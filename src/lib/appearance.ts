import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { ThemeChoice } from './model/ranges';

// The launch screen stays until the app is drawn in the player's theme.
void preventAutoHideAsync();

/** Makes the phone's own parts, such as the keyboard and the share sheet, match the app. */
export function showTheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  hide();
}
