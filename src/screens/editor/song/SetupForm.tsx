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
import { layout, size } from '../../../lib/theme';
import { CapoOffers } from './CapoOffers';
import { SetupKey } from './SetupKey';
import { useSetup } from './useSetup';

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

  return (
    <>
      <ScrollView contentContainerStyle={layout.stack}>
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
      {/* Its room is kept, or a stepper would move from under the finger. */}
      <View style={[layout.row, hasChoices(song) && { minHeight: size.header }]}>
        {losses.length > 0 && (
          <>
            <View style={layout.fill}>
              <LossWarning losses={losses} />
            </View>
            <Button label="Change it" variant="danger" onPress={agree} />
          </>
        )}
      </View>
    </>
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
