import { useCallback, useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { tapFeedback } from '../../lib/haptics';
import { RANGES } from '../../lib/model/ranges';
import {
  identifyShape,
  soundingPitches,
  spellTogether,
  voicingOf,
  withPlainNotes,
  type IdentifyMatch,
} from '../../lib/music';
import { useData } from '../../lib/state/data';
import { UNTOUCHED, useIdentify } from '../../lib/state/identify';
import { lookUpShape, useLookup, useOpenStrings } from '../../lib/state/lookup';
import { layout } from '../../lib/theme';
import type { TabScreen } from '../../navigation/routes';
import { GuitarChip } from '../guitar/GuitarChip';
import { shapeUnderCapo } from '../guitar/shapeUnderCapo';
import { MatchRow } from './MatchRow';

/** Repeats the best name, because a small phone shows the list only after a scroll. */
function titleFor(best: IdentifyMatch | undefined): string {
  if (!best) return 'Identify';
  return `${best.missing.length + best.extra.length > 0 ? 'near ' : ''}${best.display}`;
}

export function IdentifyScreen({ navigation }: TabScreen<'Identify'>): ReactElement {
  const { leftHanded, labelMode } = useData((data) => data.settings);
  const pitches = useOpenStrings();
  const capo = useLookup((lookup) => lookup.capo);
  const { tapped } = useIdentify();
  const unused = UNTOUCHED.length - pitches.length;
  const frets = useMemo(() => tapped.slice(unused), [tapped, unused]);
  const matches = useMemo(() => identifyShape(frets, pitches), [frets, pitches]);
  const sounding = soundingPitches(frets, pitches);
  const notes = [...new Set(spellTogether(sounding))];
  const best = matches.at(0);
  const spelling = best ? withPlainNotes(best.chord) : null;

  const toggle = useCallback(
    (string: number, fret: number) => {
      tapFeedback();
      useIdentify.setState((before) => ({
        tapped: before.tapped.map((own, at) =>
          at !== string + unused ? own : own === fret ? null : fret,
        ),
      }));
    },
    [unused],
  );

  function openInChords(): void {
    if (best) lookUpShape(best.display, frets, pitches);
    navigation.navigate('Chords');
  }

  return (
    <Screen
      header={
        <Header
          title={titleFor(best)}
          actions={<GuitarChip />}
          onSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <Button
            label="Clear"
            disabled={notes.length === 0}
            onPress={() => useIdentify.setState({ tapped: UNTOUCHED })}
            style={layout.grow}
          />
          <Button
            label="Open in Chords"
            variant="filled"
            disabled={!best}
            onPress={openInChords}
            style={layout.grow}
          />
        </>
      }
    >
      <Fretboard
        pitches={pitches}
        leftHanded={leftHanded}
        maxFret={RANGES.maxFret.max - Math.max(0, capo)}
        capo={capo}
        shape={voicingOf(frets)}
        chord={spelling}
        labelMode={labelMode}
        onPressFret={toggle}
      />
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
            underCapo={shapeUnderCapo(match.display, capo)}
          />
        ))}
    </Screen>
  );
}
