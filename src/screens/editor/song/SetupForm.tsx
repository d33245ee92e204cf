import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ChipChoice } from '../../../components/controls/Chip';
import { ActionRow, StepperRow } from '../../../components/controls/Row';
import { Segmented } from '../../../components/controls/Segmented';
import { LiveText } from '../../../components/feedback/LiveText';
import { CapoStepper } from '../../../components/guitar/CapoStepper';
import { TuningList } from '../../../components/guitar/TuningList';
import { useLatest } from '../../../components/hooks/useLatest';
import { SectionHeading, Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { namesOf } from '../../../lib/model/song/chordNames';
import { songKeys } from '../../../lib/model/song/keys';
import { withCapoAt, type CapoKeeps } from '../../../lib/model/song/setup';
import { allTunings, tuningLabel, tuningWith } from '../../../lib/model/tunings';
import { BAR_RANGE, stepsOf } from '../../../lib/music';
import { currentTuning, useData } from '../../../lib/state/data';
import { layout, size } from '../../../lib/theme';
import { counted } from '../../../lib/wording';
import { CapoOffers } from './CapoOffers';
import { useSetup } from './useSetup';

const KEEPS = ['sound', 'shapes'] as const;
const EITHER_WAY = { min: -1, max: 1 };
const BAR_LENGTHS = Array.from(
  { length: BAR_RANGE.max - BAR_RANGE.min + 1 },
  (_, at) => BAR_RANGE.min + at,
);

type Props = { song: Progression; onDone: () => void };

const BarChoice = memo(function BarChoice({
  value,
  onChange,
}: {
  value: number;
  onChange: (beats: number) => void;
}): ReactElement {
  return (
    <View>
      <SectionHeading>Beats a bar</SectionHeading>
      <ChipChoice
        label="Beats a bar"
        options={BAR_LENGTHS}
        describe={String}
        speak={(beats) => `${beats} beats a bar`}
        {...{ value, onChange }}
      />
    </View>
  );
});

function PinWarning({ count }: { count: number }): ReactElement {
  return (
    <LiveText role="alert" tone="danger" variant="caption">
      {`This unpins ${counted(count, 'chord')}, whose frets would no longer fit. Nothing has changed yet.`}
    </LiveText>
  );
}

/** A song's key, capo, tuning and time. */
export function SetupForm({ song, onDone }: Props): ReactElement {
  const { setup, result, dropping, change, agree } = useSetup(song);
  const { capo, shift, beatsPerBar } = setup;
  const [keeps, setKeeps] = useState<CapoKeeps>('sound');
  const tunings = useData((data) => data.tunings);
  // Null while the list of tunings is folded away.
  const [stringCount, setStringCount] = useState<number | null>(null);
  const keys = songKeys(namesOf(result), capo);
  const acceptCapo = useLatest(
    (fret: number) => change(withCapoAt(setup, fret, 'sound')) && onDone(),
  );
  const setBeats = useLatest((beats: number) => void change({ ...setup, beatsPerBar: beats }));

  return (
    <>
      <ScrollView contentContainerStyle={layout.stack}>
        <CapoOffers song={result} onAccept={acceptCapo} />
        <View>
          <CapoStepper capo={capo} onChange={(fret) => change(withCapoAt(setup, fret, keeps))} />
          <Segmented
            label="Moving the capo"
            options={KEEPS}
            describe={(kept) => `Keep the ${kept}`}
            value={keeps}
            onChange={setKeeps}
          />
          {keys && (
            <StepperRow
              label="Transpose"
              detail={capo === 0 ? 'A semitone at a time' : `The shapes are in ${keys.written}`}
              value={0}
              text={`Key ${keys.sounding}`}
              range={EITHER_WAY}
              onChange={(semitones) => change({ ...setup, shift: shift + semitones })}
            />
          )}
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
        </View>
        <BarChoice value={beatsPerBar} onChange={setBeats} />
      </ScrollView>
      {/* Its room is kept, or a stepper would move from under the finger. */}
      <View
        style={[
          layout.row,
          stepsOf(song).some(({ pinned }) => pinned) && { minHeight: size.header },
        ]}
      >
        {dropping > 0 && (
          <>
            <View style={layout.fill}>
              <PinWarning count={dropping} />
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
  const { dropping, agree } = useSetup(song, (setup) => ({ ...setup, tuning }));
  function accept(): void {
    agree();
    onDone();
  }
  return (
    <>
      <Text tone="muted">{`Every chord gets a shape for ${tuning.name}.`}</Text>
      {dropping > 0 && <PinWarning count={dropping} />}
      <Button label="Re-voice" variant="filled" onPress={accept} />
    </>
  );
}
