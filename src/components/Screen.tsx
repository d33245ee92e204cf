import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { color, space } from '../lib/theme';

type Props = { header: ReactNode; children: ReactNode; notice?: ReactNode; footer?: ReactNode };

/** A scrolling page, with its main actions fixed in reach of a thumb. */
export function Screen({ header, children, notice, footer }: Props): ReactElement {
  return (
    <View style={styles.screen}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {notice}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

/** A screen above the tabs, which has no tab bar to keep it clear of the home bar. */
export function PushedScreen(props: Props): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <Screen {...props} />
    </SafeAreaView>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.l },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    backgroundColor: color.ground,
  },
});
