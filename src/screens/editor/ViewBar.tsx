import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Segmented } from '../../components/Segmented';
import { useRoom } from '../../components/useRoom';
import { layout, space } from '../../lib/theme';
import { ShareButton } from './share/ShareButton';

const VIEWS = ['Chart', 'Voicing', 'Transition'] as const;
export type EditorView = (typeof VIEWS)[number];

type Props = {
  id: string;
  view: EditorView;
  onView: (view: EditorView) => void;
  onText: () => void;
  /** Shares the line, where the screen is wide enough. */
  children?: ReactNode;
};

/** Chooses the view. A tablet always shows the chart, so it chooses only what is beside that. */
export const ViewBar = memo(function ViewBar({
  id,
  view,
  onView,
  onText,
  children,
}: Props): ReactElement {
  const { isSideways, isWide } = useRoom();
  return (
    <View style={[styles.bar, isSideways && styles.spaced]}>
      {isWide && <View style={styles.overChart}>{children}</View>}
      <View style={isSideways ? styles.fixed : layout.fill}>
        <Segmented
          label="View"
          options={VIEWS.slice(Number(isWide))}
          value={view}
          onChange={onView}
        />
      </View>
      {isSideways && <View style={styles.middle}>{children}</View>}
      <IconButton label="Edit as text" icon="text" onPress={onText} />
      <ShareButton id={id} />
    </View>
  );
});

export const CHART_PANE = '46%';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.xs },
  overChart: { width: CHART_PANE, paddingRight: space.m, marginRight: space.s },
  spaced: { paddingVertical: space.xs },
  fixed: { minWidth: 230 },
  middle: { flex: 1, paddingLeft: space.m },
});
