import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState, type ReactElement } from 'react';
import { keepPlace, takePlaceBeforeReload } from '../lib/device/history';
import { renewToast } from '../lib/state/toast';
import { DARK, useColors } from '../lib/theme';
import { MyShapesScreen } from '../screens/settings/MyShapesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TuningEditorScreen } from '../screens/settings/TuningEditorScreen';
import type { RootRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [initialState] = useState(takePlaceBeforeReload);
  useEffect(() => () => keepPlace(null), []);
  function tellBrowser(state = navigation.getRootState()!): void {
    const { canGoBack, goBack } = navigation;
    keepPlace(canGoBack() ? { state, goBack } : null);
  }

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
      ref={navigation}
      initialState={initialState}
      // The navigator knows only the screens that it has drawn, and a song's waits until the songs are read.
      onReady={() => tellBrowser(initialState)}
      onStateChange={() => {
        renewToast();
        tellBrowser();
      }}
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
