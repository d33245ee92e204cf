import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ActionRow, StepperRow, SwitchRow } from '../../../components/controls/Row';
import { LiveText } from '../../../components/feedback/LiveText';
import { CapoStepper } from '../../../components/guitar/CapoStepper';
import { TuningList } from '../../../components/guitar/TuningList';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { hasChoices, lossWords, type Loss } from '../../../lib/model/song/losses';
import { withCapoAt, withKey } from '../../../lib/model/song/setup';
import { allTunings, tuningLabel, tuningWith } from '../../../lib/model/tunings';
import { BAR_RANGE } from '../../../lib/music';
import { currentTuning, useData } from '../../../lib/state/data';
import { layout, space, themedStyles } from '../../../lib/theme';
import { CapoOffers } from './CapoOffers';
import { SetupKey } from './SetupKey';
import { useSetup } from './useSetup';

const FOOTER_HEIGHT = 52;

type Props = { song: Progression; onDone: () => void };

function LossWarning({ losses }: { losses: Loss[] }): ReactElement {
  return (
    <LiveText role="alert" tone="danger" variant="caption">
      {`${lossWords(losses)} Nothing has changed yet.`}
    </LiveText>
  );
}

/** A song's key, capo, tuning and time. */
export function SetupForm({ song, onDone }: Props): ReactElement {
  const { base, setup, result, losses, change, agree } = useSetup(song);
  const { capo, beatsPerBar } = setup;
  const [keepsSound, setKeepsSound] = useState(true);
  const tunings = useData((data) => data.tunings);
  // Null while the list of tunings is folded away.
  const [stringCount, setStringCount] = useState<number | null>(null);
  const styles = useStyles();
  const isAsking = losses.length > 0;

  return (
    <View style={styles.form}>
      <ScrollView
        contentContainerStyle={[layout.stack, !isAsking && hasChoices(song) && styles.footerRoom]}
      >
        <SetupKey song={result} onChoose={(key, by) => change(withKey(setup, key, by))} />
        <CapoOffers
          {...{ base, setup, result }}
          onAccept={(fret) => change(withCapoAt(setup, fret, 'sound')) && onDone()}
        />
        <View>
          <CapoStepper
            capo={capo}
            onChange={(fret) => change(withCapoAt(setup, fret, keepsSound ? 'sound' : 'shapes'))}
          />
          <SwitchRow
            label="Keep the sound"
            detail={
              keepsSound ? 'Moving the capo changes the shapes' : 'Moving the capo changes the key'
            }
            value={keepsSound}
            onChange={setKeepsSound}
          />
          <ActionRow
            label={`Tuning: ${tuningLabel(result, tunings)}`}
            detail="Another one re-voices the song"
            icon="down"
            aria-expanded={!!stringCount}
            onPress={() => setStringCount(stringCount ? null : result.pitches.length)}
          />
          {stringCount && (
            <TuningList
              stringCount={stringCount}
              tuningId={tuningWith(result.pitches, allTunings(tunings), result.tuningId)?.id}
              onCount={setStringCount}
              onChoose={(tuning) => change({ ...setup, tuning })}
            />
          )}
          <StepperRow
            label="Beats a bar"
            value={beatsPerBar}
            range={BAR_RANGE}
            onChange={(beats) => change({ ...setup, beatsPerBar: beats })}
          />
        </View>
      </ScrollView>
      {isAsking && (
        <View style={styles.footer}>
          <View style={layout.fill}>
            <LossWarning losses={losses} />
          </View>
          <Button label="Change it" variant="danger" style={styles.agree} onPress={agree} />
        </View>
      )}
    </View>
  );
}

/** Moves a song to the player's own tuning. */
export function RevoiceForm({ song, onDone }: Props): ReactElement {
  const tuning = useData(currentTuning);
  const { losses, agree } = useSetup(song, (setup) => ({ ...setup, tuning }));
  function accept(): void {
    agree();
    onDone();
  }
  return (
    <>
      <Text tone="muted">{`Every chord gets a shape for ${tuning.name}.`}</Text>
      {losses.length > 0 && <LossWarning losses={losses} />}
      <Button label="Re-voice" variant="filled" onPress={accept} />
    </>
  );
}

const useStyles = themedStyles((color) => ({
  form: { flexShrink: 1 },
  // Kept below the last row, or the dialog would grow and move a stepper from under the finger.
  footerRoom: { paddingBottom: FOOTER_HEIGHT },
  footer: {
    // It may cover a stepper, so its button is on the other side, where one tap too many misses it.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.m,
    minHeight: FOOTER_HEIGHT,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: color.outline,
  },
  agree: { paddingHorizontal: space.l },
}));
