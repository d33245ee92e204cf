import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '../../lib/theme';
import { Toast } from '../feedback/Toast';

type Props = { header: ReactNode; children: ReactNode; footer?: ReactNode };

/** Fills the height that is left, and scrolls if that is too little. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling page, with its main actions fixed in reach of a thumb. */
export function Screen({ header, children, footer }: Props): ReactElement {
  return (
    <View style={layout.fill}>
      {header}
      <Page>{children}</Page>
      <Toast />
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

/** A screen above the tabs, which has no tab bar to keep it clear of the home bar. */
export function PushedScreen(props: Props): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={layout.column}>
      <Screen {...props} />
    </SafeAreaView>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = themedStyles((color) => ({
  content: { flexGrow: 1, paddingHorizontal: space.l },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    backgroundColor: color.background,
  },
}));
