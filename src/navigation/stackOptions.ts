import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens draw their own header. Without `flex`, a browser would scroll the tab bar away. */
export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
