import { useEffect, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Fretboard, useBoardPlace } from '../../components/fretboard/Fretboard';
import { Frozen } from '../../components/layout/Frozen';
import { AddToProgression } from '../../components/guitar/AddToProgression';
import { GuitarChip } from '../../components/guitar/GuitarChip';
import { Header } from '../../components/layout/Header';
import { Layout } from '../../components/layout/Layout';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { StarButton } from '../../components/controls/StarButton';
import { useLatest } from '../../components/hooks/useLatest';
import { FamilyGrid } from '../../components/voicings/FamilyGrid';
import { VoicingGrid } from '../../components/voicings/VoicingGrid';
import { VoicingPager } from '../../components/voicings/VoicingPager';
import { shapeUnderCapo } from '../../lib/model/capo';
import { soundingPitches, voicingOf, type Family } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { keepOnBoard, narrow, showFrets, useGuitar, useLookup } from '../../lib/state/lookup';
import { rememberChord } from '../../lib/state/settingsActions';
import { starrableOf } from '../../lib/state/stars';
import { layout, space } from '../../lib/theme';
import type { TabScreen } from '../../navigation/routes';
import { ChordActions, LabelControls } from './ChordActions';
import { ChordPicker } from './ChordPicker';
import { FilterForm } from './FilterForm';
import { KeptFingerForm } from './KeptFingerForm';
import { NameField } from './NameField';
import { NoVoicing } from './NoVoicing';
import { useShownChord } from './useShownChord';

/** A chord that stays this long was looked up, and not just passed while typing. */
const DWELL_MS = 2000;

export type ChordDialog = 'pick' | 'filter' | 'grid' | 'fingers' | 'add';

const onFamily = (family: Family | null): void => narrow({ family });

export function ChordsScreen({ navigation }: TabScreen<'Chords'>): ReactElement {
  const { showGhosts, labelGhosts, labelMode: chosenLabels } = useLookup();
  const labelMode = useData((data) => chosenLabels ?? data.settings.labelMode);
  const { capo, openStrings: pitches } = useGuitar();
  const board = useShownChord();
  const { chord, filters, list, voicing, named, paging, shown } = board;
  const allOpen = useMemo(() => voicingOf(pitches.map(() => 0)), [pitches]);
  const drawn = chord ? (voicing ?? null) : allOpen;
  const place = useBoardPlace();
  const dialog = useDialogs<ChordDialog>();

  const name = chord?.display;
  useEffect(() => {
    const timer = name ? setTimeout(() => rememberChord(name), DWELL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [name]);

  const openMyShapes = useLatest(() => {
    dialog.close();
    navigation.navigate('MyShapes');
  });
  const header = useMemo(
    () => (
      <Header
        title="Chords"
        actions={<GuitarChip />}
        onSettings={() => navigation.navigate('Settings')}
      />
    ),
    [navigation],
  );
  const grid = chord && {
    ...{ chord, pitches, voicings: list.voicings, index: paging.index },
    onChoose(page: number) {
      paging.onChange(page);
      dialog.close();
    },
  };

  return (
    <>
      <Layout
        header={header}
        lead={<NameField {...{ board, drawn }} onOpen={dialog.open} />}
        stage={
          <Fretboard
            {...{ pitches, capo, paging, place }}
            maxFret={board.neckLength}
            shape={drawn}
            chord={named ?? chord}
            tones={chord}
            labelMode={chord ? labelMode : 'notes'}
            ghosts={showGhosts ? (labelGhosts ? 'labelled' : 'plain') : undefined}
            hasLegend={!!chord}
            onEdit={chord ? showFrets : undefined}
            onHold={() => dialog.open('fingers')}
          />
        }
        details={
          chord ? (
            // The first shape is drawn alone, and these follow with the list.
            <Frozen isFrozen={!list.voicings}>
              {voicing && paging.count !== 0 ? (
                <VoicingPager
                  {...{ voicing, named, pitches, paging }}
                  underCapo={named ? { shape: shapeUnderCapo(named.display, capo) } : undefined}
                  onOpen={() => dialog.open('grid')}
                />
              ) : (
                <NoVoicing chord={chord} filters={filters} />
              )}
              <View style={[layout.row, { flexWrap: 'wrap', gap: 2, marginRight: -space.m }]}>
                <LabelControls labelMode={labelMode} />
                <StarButton
                  shape={shown && starrableOf(shown)}
                  capo={capo}
                  onUnstar={() => shown && keepOnBoard(shown)}
                />
              </View>
            </Frozen>
          ) : (
            <ChordPicker onMyShapes={openMyShapes} />
          )
        }
        actions={
          chord && (
            <ChordActions
              notes={voicing ? soundingPitches(voicing.frets, pitches) : []}
              canAdd={!!shown}
              onOpen={dialog.open}
            />
          )
        }
        aside={grid && <VoicingGrid {...grid} />}
      />
      <Dialogs
        state={dialog}
        dialogs={{
          pick: [
            'Pick a chord',
            <ScrollView>
              <ChordPicker onPicked={dialog.close} onMyShapes={openMyShapes} />
            </ScrollView>,
          ],
          filter: ['Filter', <FilterForm board={board} />],
          grid: [
            name ?? '',
            grid && (
              <>
                <FamilyGrid
                  {...grid}
                  limits={filters}
                  family={filters.family}
                  onFamily={onFamily}
                />
                {voicing && (
                  <Button label="Set the fingers" onPress={() => dialog.open('fingers')} />
                )}
              </>
            ),
          ],
          fingers: ['Fingers', voicing && <KeptFingerForm {...{ named, voicing }} />],
          add: [
            'Add to progression',
            shown && <AddToProgression shown={shown} onDone={dialog.close} />,
          ],
        }}
      />
    </>
  );
}
