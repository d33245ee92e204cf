import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ReadingSongs } from '../components/song/ReadingSongs';
import { useData } from '../lib/state/data';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ProgressionsScreen } from '../screens/progressions/ProgressionsScreen';
import { SetScreen } from '../screens/sets/SetScreen';
import { StandScreen } from '../screens/stand/StandScreen';
import type { ProgressionRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ProgressionRoutes>();

export function ProgressionsNavigator(): ReactElement {
  const isListing = useData((data) => data.isListing);
  if (isListing) return <ReadingSongs />;
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="ProgressionList" component={ProgressionsScreen} />
      {/* A wider edge for swiping back would catch drags of the first card. */}
      <Stack.Screen
        name="ProgressionEditor"
        component={EditorScreen}
        options={{ gestureResponseDistance: 16 }}
      />
      <Stack.Screen name="Set" component={SetScreen} />
      <Stack.Screen name="Stand" component={StandScreen} />
    </Stack.Navigator>
  );
}
