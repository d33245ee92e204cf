import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  useIsFocused,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/controls/Icon';
import { usePosture } from '../components/layout/Layout';
import { layout, useColors } from '../lib/theme';
import { ChordsScreen } from '../screens/chords/ChordsScreen';
import { IdentifyScreen } from '../screens/identify/IdentifyScreen';
import { ProgressionsNavigator } from './ProgressionsNavigator';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 56;
const LABEL = { fontSize: 12, fontWeight: '600' } as const;
const RAIL = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarLabelStyle: { ...LABEL, fontSize: 11, marginHorizontal: -10, maxWidth: 88 },
  tabBarStyle: { width: 88, minWidth: 0, paddingStart: 0, paddingEnd: 0 },
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

function withIcon(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon name={name} tone={focused ? 'accent' : 'muted'} size={24} />,
  };
}

/** In a browser, a hidden tab's buttons would still take the keyboard's focus. */
function TabContent({ children }: { children: ReactNode }): ReactElement {
  const web: object = { inert: !useIsFocused() };
  return (
    <View {...(Platform.OS === 'web' && web)} style={layout.fill}>
      {children}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const color = useColors();
  const { bottom } = useSafeAreaInsets();
  const { posture, isShort } = usePosture();

  // The stand hides the tabs, and so does the editor on a short screen, to gain height.
  // On its side a phone has width to spare, so the tabs become a rail.
  function placeBar(route: RouteProp<TabRoutes>): BottomTabNavigationOptions {
    const sceneStyle = { paddingBottom: bottom };
    const screen = getFocusedRouteNameFromRoute(route);
    const bar =
      posture === 'sideways'
        ? { sceneStyle, ...RAIL }
        : { tabBarHideOnKeyboard: true, tabBarStyle: { height: BAR_HEIGHT + bottom } };
    const isHidden = screen === 'Stand' || (isShort && screen === 'ProgressionEditor');
    // A tab that hides the bar keeps the rest, since its label shows while another tab is in front.
    return isHidden ? { ...bar, sceneStyle, tabBarStyle: { display: 'none' } } : bar;
  }

  return (
    <Tabs.Navigator
      // The app is already inside the other edges.
      safeAreaInsets={{ top: 0, right: 0, left: 0 }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: color.muted,
        tabBarActiveBackgroundColor: 'transparent',
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: LABEL,
        ...placeBar(route),
      })}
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
