import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { DARK, useColors } from '../lib/theme';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TuningEditorScreen } from '../screens/settings/TuningEditorScreen';
import type { RootRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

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
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="TuningEditor" component={TuningEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
