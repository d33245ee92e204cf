import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Fretboard, useBoardPlace } from '../../components/fretboard/Fretboard';
import { AddToProgression } from '../../components/guitar/AddToProgression';
import { GuitarChip } from '../../components/guitar/GuitarChip';
import { Header } from '../../components/layout/Header';
import { Layout } from '../../components/layout/Layout';
import { Notice } from '../../components/feedback/Notice';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { StarButton } from '../../components/controls/StarButton';
import { strum } from '../../lib/audio/phrases';
import { playPhrase } from '../../lib/audio/player';
import { shapeUnderCapo } from '../../lib/model/capo';
import { myShapes } from '../../lib/model/hand';
import { RANGES } from '../../lib/model/ranges';
import {
  identifyShape,
  soundingPitches,
  spelledLike,
  spellTogether,
  starredVoicing,
  voicingOf,
  withPlainNotes,
  type IdentifyMatch,
} from '../../lib/music';
import { useData } from '../../lib/state/data';
import { clearTapped, tapIn, useIdentify } from '../../lib/state/identify';
import { showFrets, useGuitar } from '../../lib/state/lookup';
import { starrableOf } from '../../lib/state/stars';
import { layout } from '../../lib/theme';
import { counted } from '../../lib/wording';
import type { TabScreen } from '../../navigation/routes';
import { MatchRow } from './MatchRow';

/** A longer name would squeeze the tuning out of the header. */
const MAX_TITLE = 9;

/** Repeats the chosen name, because a small phone shows the list only after a scroll. */
function titleFor(best: IdentifyMatch | undefined): string {
  if (!best || best.display.length > MAX_TITLE) return 'Identify';
  return `${isExact(best) ? '' : 'near '}${best.display}`;
}

const isExact = ({ missing, extra }: IdentifyMatch): boolean => missing.length + extra.length === 0;

export function IdentifyScreen({ navigation }: TabScreen<'Identify'>): ReactElement {
  const { labelMode, strumMs, thumb } = useData((data) => data.settings);
  const stars = useData((data) => data.stars);
  const { pitches: tuning, openStrings: pitches, capo } = useGuitar();
  const place = useBoardPlace();
  const { tapped } = useIdentify();
  const frets = useMemo(() => tapped.slice(-pitches.length), [tapped, pitches]);
  const matches = useMemo(() => identifyShape(frets, pitches), [frets, pitches]);
  const sounding = soundingPitches(frets, pitches);
  const notes = [...new Set(spellTogether(sounding))];
  // Each new shape starts from its best name, with its guesses folded away.
  const fresh = { frets, rank: 1, isUnfolded: false };
  const [last, setChoice] = useState(fresh);
  const choice = last.frets === frets ? last : fresh;
  const best = matches.at(choice.rank - 1);
  const listed = choice.isUnfolded || !matches.some(isExact) ? matches : matches.filter(isExact);
  const spelling = best ? withPlainNotes(matches[0].chord) : null;
  const starred = best && starredVoicing(frets, best.chord, myShapes(stars, tuning, capo));
  const voicing = starred ?? voicingOf(frets, { thumb });
  // A near name is not what the frets sound, so it cannot be starred or added.
  const shown = !!best &&
    isExact(best) && {
      name: best.display,
      voicing,
      pitches: tuning,
      capo,
      isChosen: true,
      ownFingers: false,
    };
  const dialog = useDialogs<'add'>();

  function openInChords(): void {
    showFrets(frets, best!.chord);
    navigation.navigate('Chords');
  }

  return (
    <>
      <Layout
        header={
          <Header
            title={titleFor(best)}
            actions={<GuitarChip />}
            onSettings={() => navigation.navigate('Settings')}
          />
        }
        stage={
          <Fretboard
            {...{ pitches, capo, labelMode, place }}
            maxFret={RANGES.maxFret.max - Math.max(0, capo)}
            shape={voicing}
            chord={best && spelling ? spelledLike(best.chord, spelling) : null}
            onEdit={tapIn}
          />
        }
        details={
          <View style={layout.grow}>
            <View style={styles.tools}>
              <Button
                label="Open the rest"
                aria-label="Open the rest of the strings"
                variant="plain"
                isTight
                disabled={!frets.includes(null)}
                onPress={() => tapIn(frets.map((fret) => fret ?? 0))}
              />
              <Button
                label="Clear"
                variant="plain"
                isTight
                disabled={notes.length === 0}
                onPress={clearTapped}
              />
              <StarButton shape={shown ? starrableOf(shown) : null} capo={capo} />
            </View>
            {notes.length < 2 && (
              <Notice
                title="Add more notes"
                detail="Tap a fret to place a finger, or beside the nut for an open string."
              />
            )}
            {notes.length >= 2 && !best && (
              <Notice title="No named chord" detail={notes.join('  ')} />
            )}
            {spelling &&
              listed.map((match) => (
                <MatchRow
                  key={match.rank}
                  {...{ match, sounding, spelling }}
                  isChosen={match === best}
                  onChoose={() => setChoice({ ...choice, rank: match.rank })}
                  underCapo={shapeUnderCapo(match.display, capo)}
                />
              ))}
            {listed.length < matches.length && (
              <Button
                label={`Show ${counted(matches.length - listed.length, 'near name')}`}
                variant="plain"
                onPress={() => setChoice({ ...choice, isUnfolded: true })}
              />
            )}
          </View>
        }
        actions={
          <View style={[layout.row, { gap: 6 }]}>
            <Button
              label="Play"
              isTight
              repeats
              disabled={sounding.length === 0}
              onPress={() => playPhrase(strum(sounding, strumMs))}
            />
            <Button
              label="Add"
              aria-label="Add to progression"
              icon="plus"
              isTight
              disabled={!shown}
              onPress={() => dialog.open('add')}
            />
            <Button
              label="Open in Chords"
              variant="filled"
              isTight
              disabled={!best}
              onPress={openInChords}
            />
          </View>
        }
      />
      <Dialogs
        state={dialog}
        dialogs={{
          add: [
            'Add to progression',
            shown ? <AddToProgression shown={shown} onDone={dialog.close} /> : null,
          ],
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', alignItems: 'center' } });
