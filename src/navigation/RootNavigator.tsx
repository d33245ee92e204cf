import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { color } from '../lib/theme';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TuningEditorScreen } from '../screens/settings/TuningEditorScreen';
import type { RootRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: color.abalone,
    background: color.ground,
    card: color.ground,
    text: color.pearl,
    border: color.hairline,
  },
};

export function RootNavigator(): ReactElement {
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
