import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { BoardWith, Screen } from '../../components/Screen';
import { useRoom } from '../../components/useRoom';
import { strum } from '../../lib/audio/phrases';
import { playPhrase } from '../../lib/audio/player';
import { RANGES } from '../../lib/model/ranges';
import {
  identifyShape,
  soundingPitches,
  spelledLike,
  spellTogether,
  voicingOf,
  withPlainNotes,
  type IdentifyMatch,
} from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { UNTOUCHED, useIdentify } from '../../lib/state/identify';
import { lookUp, showShape, useLookup, useOpenStrings } from '../../lib/state/lookup';
import { layout, space } from '../../lib/theme';
import type { TabScreen } from '../../navigation/routes';
import { AddToProgression } from '../guitar/AddToProgression';
import { GuitarChip } from '../guitar/GuitarChip';
import { shapeUnderCapo } from '../guitar/shapeUnderCapo';
import { MatchRow } from './MatchRow';

/** A longer name would squeeze the tuning out of the header. */
const MAX_TITLE = 9;

/** Repeats the chosen name, because a small phone shows the list only after a scroll. */
function titleFor(best: IdentifyMatch | undefined): string {
  if (!best || best.display.length > MAX_TITLE) return 'Identify';
  return `${best.missing.length + best.extra.length > 0 ? 'near ' : ''}${best.display}`;
}

export function IdentifyScreen({ navigation }: TabScreen<'Identify'>): ReactElement {
  const { leftHanded, labelMode, strumMs } = useData((data) => data.settings);
  const tuning = useData(currentTuning);
  const pitches = useOpenStrings();
  const capo = useLookup((lookup) => lookup.capo);
  const { isNarrow, isSideways } = useRoom();
  const { tapped } = useIdentify();
  const unused = UNTOUCHED.length - pitches.length;
  const frets = useMemo(() => tapped.slice(unused), [tapped, unused]);
  const matches = useMemo(() => identifyShape(frets, pitches), [frets, pitches]);
  const sounding = soundingPitches(frets, pitches);
  const notes = [...new Set(spellTogether(sounding))];
  const [choice, setChoice] = useState({ frets, rank: 1 });
  const best = matches.at(choice.frets === frets ? choice.rank - 1 : 0);
  const spelling = best ? withPlainNotes(matches[0].chord) : null;
  const voicing = voicingOf(frets);

  function openInChords(): void {
    if (!best) return;
    lookUp(best.display);
    showShape(frets, pitches);
    navigation.navigate('Chords');
  }

  const buttons = (
    <>
      <Button
        label="Clear"
        disabled={notes.length === 0}
        onPress={() => useIdentify.setState({ tapped: UNTOUCHED })}
        style={layout.grow}
      />
      <IconButton
        label="Play"
        icon="play"
        repeats
        disabled={sounding.length === 0}
        onPress={() => playPhrase(strum(sounding, strumMs))}
      />
      <AddToProgression
        isSmall
        shown={best ? { name: best.display, voicing, pitches: tuning.pitches, capo } : null}
      />
      <Button
        label={isNarrow ? 'In Chords' : 'Open in Chords'}
        aria-label="Open in Chords"
        variant="filled"
        disabled={!best}
        onPress={openInChords}
        style={layout.grow}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={titleFor(best)}
          actions={
            <>
              {isSideways && <View style={[layout.row, { marginRight: space.s }]}>{buttons}</View>}
              <GuitarChip />
            </>
          }
          onSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={!isSideways && buttons}
    >
      <BoardWith
        board={
          <Fretboard
            pitches={pitches}
            leftHanded={leftHanded}
            maxFret={RANGES.maxFret.max - Math.max(0, capo)}
            capo={capo}
            shape={voicing}
            chord={best && spelling ? spelledLike(best.chord, spelling) : null}
            labelMode={labelMode}
            onEdit={(edited) =>
              useIdentify.setState({ tapped: [...tapped.slice(0, unused), ...edited] })
            }
          />
        }
      >
        {notes.length < 2 && (
          <Notice
            title="Add more notes"
            detail="Tap a fret to place a finger, or beside the nut for an open string."
          />
        )}
        {notes.length >= 2 && !best && <Notice title="No named chord" detail={notes.join('  ')} />}
        {spelling &&
          matches.map((match) => (
            <MatchRow
              key={match.rank}
              {...{ match, sounding, spelling }}
              isChosen={match === best}
              onChoose={() => setChoice({ frets, rank: match.rank })}
              underCapo={shapeUnderCapo(match.display, capo)}
            />
          ))}
      </BoardWith>
    </Screen>
  );
}
