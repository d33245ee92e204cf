import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { AddToProgression } from '../../components/guitar/AddToProgression';
import { useAfterPaint } from '../../components/hooks/useAfterPaint';
import { useLatest } from '../../components/hooks/useLatest';
import { useWhenSettled } from '../../components/hooks/useWhenSettled';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { Frozen } from '../../components/layout/Frozen';
import { FamilyGrid } from '../../components/voicings/FamilyGrid';
import type { Family } from '../../lib/music';
import { narrow, prepareSearch, useGuitar } from '../../lib/state/lookup';
import { rememberChord } from '../../lib/state/settingsActions';
import type { TabScreen } from '../../navigation/routes';
import { ChordPicker } from './ChordPicker';
import { BoardContext, ChordsPage, type ChordDialog } from './ChordsPage';
import { FilterForm } from './FilterForm';
import { KeptFingerForm } from './KeptFingerForm';
import { useShownChord } from './useShownChord';

/** A chord that stays this long was looked up, and not just passed while typing. */
const DWELL_MS = 2000;

const onFamily = (family: Family | null): void => narrow({ family });

export function ChordsScreen({ navigation }: TabScreen<'Chords'>): ReactElement {
  const { openStrings: pitches } = useGuitar();
  const board = useShownChord();
  const { chord, filters, list, voicing, named, paging, shown } = board;
  const dialog = useDialogs<ChordDialog>();
  // The first shape is drawn alone, and the tools for it follow with the list.
  const hasTools = useAfterPaint(!!chord) ?? !!chord;
  useWhenSettled(prepareSearch);

  const name = chord?.display;
  useEffect(() => {
    const timer = name ? setTimeout(() => rememberChord(name), DWELL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [name]);

  const onSettings = useLatest(() => navigation.navigate('Settings'));
  const onMyShapes = useLatest(() => {
    dialog.close();
    navigation.navigate('MyShapes');
  });
  function choose(page: number): void {
    paging.onChange(page);
    dialog.close();
  }

  return (
    <>
      {/* Behind a dialog, the page waits for the list and is then drawn once. */}
      <Frozen isFrozen={dialog.isOpen && !list.voicings}>
        <BoardContext value={board}>
          <ChordsPage {...{ hasTools, onSettings, onMyShapes }} onOpen={dialog.open} />
        </BoardContext>
      </Frozen>
      <Dialogs
        state={dialog}
        dialogs={{
          pick: [
            'Pick a chord',
            <ScrollView>
              <ChordPicker onPicked={dialog.close} onMyShapes={onMyShapes} />
            </ScrollView>,
          ],
          filter: ['Filter', <FilterForm asked={board.asked} />],
          grid: [
            name ?? '',
            chord && (
              <>
                <FamilyGrid
                  {...{ chord, pitches, onFamily }}
                  voicings={list.voicings}
                  index={paging.index}
                  onChoose={choose}
                  limits={filters}
                  family={filters.family}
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
