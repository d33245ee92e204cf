import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FamilyChips } from '../../components/FamilyChips';
import { useRoom } from '../../components/useRoom';
import { VoicingPager } from '../../components/VoicingPager';
import type { LabelMode } from '../../lib/model/ranges';
import type { ChordSpec, Family } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { useFilters, useLookup } from '../../lib/state/lookup';
import { layout, space } from '../../lib/theme';
import { AddToProgression } from '../guitar/AddToProgression';
import { shapeUnderCapo } from '../guitar/shapeUnderCapo';
import { GhostButtons, LabelChoice } from './LabelControls';
import { NoVoicing } from './NoVoicing';
import type { useVoicings } from './useVoicings';

const onFamily = (family: Family | null): void => useLookup.setState({ family, page: null });

type Props = ReturnType<typeof useVoicings> & {
  chord: ChordSpec;
  pitches: readonly number[];
  leftHanded: boolean;
  labelMode: LabelMode;
  /** Goes beside the pager. */
  children?: ReactNode;
};

/** All that is under the board while there is a chord. Turned sideways, it takes two lines. */
export function ChordControls({ labelMode, children, ...list }: Props): ReactElement {
  const { chord, voicing, named, pitches } = list;
  const { isSideways, isLandscape } = useRoom();
  const { capo, error } = useLookup();
  const { family } = useFilters();
  const tuning = useData(currentTuning);
  const shown =
    named && voicing && !error
      ? { name: named.display, voicing, pitches: tuning.pitches, capo }
      : null;
  return (
    <View style={styles.controls}>
      <View style={isSideways && layout.row}>
        <View style={isSideways && layout.fill}>
          {voicing ? (
            <VoicingPager
              {...list}
              {...{ voicing, family, onFamily }}
              underCapo={named ? shapeUnderCapo(named.display, capo) : undefined}
            />
          ) : (
            <NoVoicing chord={chord} pitches={pitches} />
          )}
        </View>
        {children && <View style={styles.beside}>{children}</View>}
      </View>
      <View style={isLandscape ? styles.inLine : styles.choices}>
        <View style={isLandscape && layout.fill}>
          <FamilyChips {...{ chord, family, onFamily }} />
        </View>
        <LabelChoice value={labelMode} />
        <View style={[layout.row, !isLandscape && styles.buttons]}>
          <GhostButtons />
          <AddToProgression isSmall={isSideways} shown={shown} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: 'space-between' },
  beside: { ...layout.row, width: '47%' },
  choices: { gap: space.xs },
  inLine: { ...layout.row, gap: space.l, paddingVertical: space.xs },
  buttons: { marginTop: space.xs },
});
