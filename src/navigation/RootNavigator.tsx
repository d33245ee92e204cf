import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { hideToast } from '../lib/state/toast';
import { DARK, useColors } from '../lib/theme';
import { MyShapesScreen } from '../screens/settings/MyShapesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TuningEditorScreen } from '../screens/settings/TuningEditorScreen';
import type { RootRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

/** A browser's Back goes back inside the app. The address never changes, so any static host can serve it. */
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};

export function RootNavigator(): ReactElement {
  const color = useColors();
  const { accent, background, text, divider } = color;
  const colors = { primary: accent, background, card: background, text, border: divider };
  const theme = {
    ...DefaultTheme,
    dark: color === DARK,
    colors: { ...DefaultTheme.colors, ...colors },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      linking={LINKING}
      onStateChange={hideToast}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="MyShapes" component={MyShapesScreen} />
        <Stack.Screen name="TuningEditor" component={TuningEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
