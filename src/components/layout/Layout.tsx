import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '../../lib/theme';
import { Page } from './Screen';
import { Toast } from '../feedback/Toast';

export type Posture = 'upright' | 'sideways' | 'wide';

/** A phone held upright, a phone on its side, or a tablet. `isShort` is a small phone, or one on its side. */
export function usePosture(): { posture: Posture; isShort: boolean } {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [width, height] = [window.width - left - right, window.height - top - bottom];
  // A keyboard can make an upright browser wider than it is tall.
  const isSideways = width > height && width >= 520 && height < 520;
  return {
    posture: isSideways ? 'sideways' : width >= 700 ? 'wide' : 'upright',
    isShort: height < 620,
  };
}

type Slots = {
  header?: ReactNode;
  /** Controls that come before the stage. */
  lead?: ReactNode;
  /** The board, or a list that `scrolls` by itself. It gets the room that is left. */
  stage: ReactNode;
  scrolls?: boolean;
  details?: ReactNode;
  /** Always in view, and in reach of a thumb. */
  actions?: ReactNode;
  /** Only a tablet has room for it. */
  aside?: ReactNode;
};

function Stack({ lead, stage, scrolls, details, actions }: Slots): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.fill}>
      <View style={styles.inset}>{lead}</View>
      {scrolls ? (
        stage
      ) : (
        <Page>
          {stage}
          {details}
        </Page>
      )}
      <Toast />
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function Wide(slots: Slots): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {slots.aside && <View style={styles.aside}>{slots.aside}</View>}
      <Stack {...slots} />
    </View>
  );
}

function Sideways({ lead, stage, scrolls, details, actions }: Slots): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={layout.fill}>{scrolls ? stage : <Page>{stage}</Page>}</View>
      <View style={styles.side}>
        <Page>
          {lead}
          {details}
        </Page>
        <Toast />
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

/** Arranges a screen's parts for the room that there is. A turn remounts them, so their state lives above. */
export function Layout(slots: Slots): ReactElement {
  const { posture } = usePosture();
  return (
    <View style={layout.fill}>
      {slots.header}
      {posture === 'upright' && <Stack {...slots} />}
      {posture === 'sideways' && <Sideways {...slots} />}
      {posture === 'wide' && <Wide {...slots} />}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  inset: { paddingHorizontal: space.l },
  panes: { flex: 1, flexDirection: 'row' },
  aside: { width: '44%', borderRightWidth: 1, borderColor: color.divider },
  side: { width: 320, maxWidth: '55%' },
  actions: { gap: 6, paddingVertical: space.xs, paddingHorizontal: space.l },
}));
