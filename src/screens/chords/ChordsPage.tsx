import { createContext, memo, use, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fretboard, useBoardPlace, type PlaceState } from '../../components/fretboard/Fretboard';
import { GuitarChip } from '../../components/guitar/GuitarChip';
import { Frozen } from '../../components/layout/Frozen';
import { Header } from '../../components/layout/Header';
import { Layout } from '../../components/layout/Layout';
import { VoicingGrid } from '../../components/voicings/VoicingGrid';
import { VoicingPager } from '../../components/voicings/VoicingPager';
import { shapeUnderCapo } from '../../lib/model/capo';
import type { LabelMode } from '../../lib/model/ranges';
import { soundingPitches, voicingOf, type Voicing } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { showFrets, useGuitar, useLookup } from '../../lib/state/lookup';
import { space } from '../../lib/theme';
import { ChordActions, LabelControls } from './ChordActions';
import { ChordPicker } from './ChordPicker';
import { NameField } from './NameField';
import { NoVoicing } from './NoVoicing';
import { ShapeStar } from './ShapeStar';
import type { OnBoard } from './useShownChord';

export type ChordDialog = 'pick' | 'filter' | 'grid' | 'fingers' | 'add';

type Opens = { onOpen: (dialog: ChordDialog) => void };

/** Each part reads the chord from here, so that a key does not redraw the layout round them. */
export const BoardContext = createContext<OnBoard>(null!);

/** The shape on the board: the open strings until there is a chord. */
function useDrawn({ chord, voicing }: OnBoard): Voicing | null {
  const { openStrings } = useGuitar();
  const allOpen = useMemo(() => voicingOf(openStrings.map(() => 0)), [openStrings]);
  return chord ? (voicing ?? null) : allOpen;
}

function useLabelMode(): LabelMode {
  const chosen = useLookup((lookup) => lookup.labelMode);
  return useData((data) => chosen ?? data.settings.labelMode);
}

function Name(props: Opens & { canPick: boolean }): ReactElement {
  const board = use(BoardContext);
  return <NameField asked={board.asked} drawn={useDrawn(board)} {...props} />;
}

function ChordBoard({
  onOpen,
  ...props
}: Opens & { hasLegend: boolean; place: PlaceState }): ReactElement {
  const board = use(BoardContext);
  const { chord, named, paging, neckLength } = board;
  const { capo, openStrings: pitches } = useGuitar();
  const labelMode = useLabelMode();
  const ghosts = useLookup(({ showGhosts, labelGhosts }) =>
    showGhosts ? (labelGhosts ? 'labelled' : 'plain') : undefined,
  );
  return (
    <Fretboard
      {...{ pitches, capo, paging, ghosts, ...props }}
      maxFret={neckLength}
      shape={useDrawn(board)}
      chord={named ?? chord}
      tones={chord}
      labelMode={chord ? labelMode : 'notes'}
      onEdit={chord ? showFrets : undefined}
      onHold={() => onOpen('fingers')}
    />
  );
}

function Details({ onOpen, onMyShapes }: Opens & { onMyShapes: () => void }): ReactElement {
  const { chord, filters, list, voicing, named, paging, shown } = use(BoardContext);
  const { capo, openStrings: pitches } = useGuitar();
  const labelMode = useLabelMode();
  return (
    // The first shape is drawn alone, and these follow with the list.
    <Frozen isFrozen={!list.voicings}>
      {chord ? (
        <>
          {voicing && paging.count !== 0 ? (
            <VoicingPager
              {...{ voicing, named, pitches, paging }}
              underCapo={named ? { shape: shapeUnderCapo(named.display, capo) } : undefined}
              onOpen={() => onOpen('grid')}
            />
          ) : (
            <NoVoicing chord={chord} filters={filters} />
          )}
          <View style={styles.tools}>
            <LabelControls labelMode={labelMode} />
            <ShapeStar shown={shown} capo={capo} />
          </View>
        </>
      ) : (
        <ChordPicker onMyShapes={onMyShapes} />
      )}
    </Frozen>
  );
}

function Actions({ onOpen }: Opens): ReactElement {
  const { voicing, shown, list } = use(BoardContext);
  const { openStrings } = useGuitar();
  const notes = voicing ? soundingPitches(voicing.frets, openStrings) : [];
  return <ChordActions {...{ notes, onOpen }} canAdd={!!shown} isFrozen={!list.voicings} />;
}

function Aside(): ReactElement | null {
  const { chord, list, paging } = use(BoardContext);
  const { openStrings: pitches } = useGuitar();
  return (
    chord && (
      <VoicingGrid
        {...{ chord, pitches }}
        voicings={list.voicings}
        index={paging.index}
        onChoose={paging.onChange}
      />
    )
  );
}

type Props = Opens & {
  /** Whether to show what only a chord has: Pick, the board's key, the buttons and a tablet's grid. */
  hasTools: boolean;
  onSettings: () => void;
  onMyShapes: () => void;
};

/** All of the Chords tab but its dialogs, which open and close without redrawing this. */
export const ChordsPage = memo(function ChordsPage({
  hasTools,
  onOpen,
  onSettings,
  onMyShapes,
}: Props): ReactElement {
  const place = useBoardPlace();
  const header = useMemo(
    () => <Header title="Chords" actions={<GuitarChip />} onSettings={onSettings} />,
    [onSettings],
  );
  return (
    <Layout
      header={header}
      lead={<Name canPick={hasTools} onOpen={onOpen} />}
      stage={<ChordBoard hasLegend={hasTools} {...{ place, onOpen }} />}
      details={<Details {...{ onOpen, onMyShapes }} />}
      actions={hasTools && <Actions onOpen={onOpen} />}
      aside={hasTools && <Aside />}
    />
  );
});

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
    marginRight: -space.m,
  },
});
