import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ProgressionsScreen } from '../screens/progressions/ProgressionsScreen';
import type { ProgressionRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ProgressionRoutes>();

export function ProgressionsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="ProgressionList" component={ProgressionsScreen} />
      {/* A wider edge for swiping back would catch drags of the first card. */}
      <Stack.Screen
        name="ProgressionEditor"
        component={EditorScreen}
        options={{ gestureResponseDistance: 16 }}
      />
    </Stack.Navigator>
  );
}
