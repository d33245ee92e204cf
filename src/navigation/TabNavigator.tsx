import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useColors } from '../lib/theme';
import { ChordsScreen } from '../screens/chords/ChordsScreen';
import { IdentifyScreen } from '../screens/identify/IdentifyScreen';
import { ProgressionsNavigator } from './ProgressionsNavigator';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabRoutes>();

function withIcon(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon name={name} tone={focused ? 'accent' : 'muted'} size={24} />,
  };
}

export function TabNavigator(): ReactElement {
  const color = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: color.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12 },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="Chords" component={ChordsScreen} options={withIcon('chords')} />
      <Tabs.Screen
        name="Progressions"
        component={ProgressionsNavigator}
        options={withIcon('progressions')}
      />
      <Tabs.Screen name="Identify" component={IdentifyScreen} options={withIcon('identify')} />
    </Tabs.Navigator>
  );
}
