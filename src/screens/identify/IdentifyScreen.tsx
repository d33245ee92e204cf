import { useCallback, useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { tapFeedback } from '../../lib/haptics';
import { RANGES } from '../../lib/model/settings';
import {
  identifyShape,
  soundingPitches,
  spellTogether,
  voicingOf,
  withPlainNotes,
  type IdentifyMatch,
} from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { UNTOUCHED, useIdentify } from '../../lib/state/identify';
import { lookUpShape } from '../../lib/state/lookup';
import { layout } from '../../lib/theme';
import type { TabScreen } from '../../navigation/routes';
import { MatchRow } from './MatchRow';

/** Repeats the best name, because a small phone shows the list only after a scroll. */
function titleFor(best: IdentifyMatch | undefined): string {
  if (!best) return 'Identify';
  return `Identify · ${best.missing.length + best.extra.length > 0 ? 'near ' : ''}${best.display}`;
}

export function IdentifyScreen({ navigation }: TabScreen<'Identify'>): ReactElement {
  const { leftHanded, labelMode } = useData((data) => data.settings);
  const { pitches } = useData(currentTuning);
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
      header={<Header title={titleFor(best)} onSettings={() => navigation.navigate('Settings')} />}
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
        maxFret={RANGES.maxFret.max}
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
        matches.map((match) => <MatchRow key={match.rank} {...{ match, sounding, spelling }} />)}
    </Screen>
  );
}
