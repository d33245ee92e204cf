import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { CapoStepper } from '../../components/CapoStepper';
import { Chip, ChipChoice } from '../../components/Chip';
import { StepperRow } from '../../components/Row';
import { capitalised, Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRoom, useTextScale } from '../../components/useRoom';
import { briefCapo, capoLabel } from '../../lib/model/capo';
import { bestCapos, shapesUnder } from '../../lib/model/progression/capoOffers';
import { keysOf } from '../../lib/model/progression/progression';
import { moveCapo, transpose, type CapoKeeps } from '../../lib/model/progression/shapeEdits';
import { setBeatsPerBar } from '../../lib/model/progression/stepEdits';
import type { Progression } from '../../lib/model/schema';
import { BAR_RANGE } from '../../lib/music';
import { editSong } from '../../lib/state/songEdits';
import { layout } from '../../lib/theme';

const PAUSE_MS = 300;
/** In points: what else is on the chip's line, and a letter of its label. */
const [BESIDE_CHIP, LETTER_WIDTH] = [185, 8];
const KEEPS = ['sound', 'shapes'] as const;
const EITHER_WAY = { min: -1, max: 1 };
const BAR_LENGTHS = Array.from(
  { length: BAR_RANGE.max - BAR_RANGE.min + 1 },
  (_, at) => BAR_RANGE.min + at,
);

function SetupForm({ song, onDone }: { song: Progression; onDone: () => void }): ReactElement {
  const { id, capo, beatsPerBar } = song;
  const [keeps, setKeeps] = useState<CapoKeeps>('sound');
  const keys = keysOf(song);
  // Ranking searches every chord under every capo, so it waits for a pause in the edits.
  const [settled, setSettled] = useState(song);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(song), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [song]);
  const capos = useMemo(() => bestCapos(settled), [settled]);
  const offers = capos.filter((fret) => fret !== capo);

  function accept(fret: number): void {
    editSong(id, moveCapo(fret, 'sound'));
    onDone();
  }

  return (
    <ScrollView contentContainerStyle={layout.stack}>
      {offers.length > 0 && (
        <Text variant="section" tone="muted">
          The same sound, in these shapes
        </Text>
      )}
      {offers.map((offer) => (
        <Button
          key={offer}
          label={`${capitalised(capoLabel(offer))}: ${shapesUnder(song, offer).join(' ')}`}
          onPress={() => accept(offer)}
        />
      ))}
      <View>
        <CapoStepper capo={capo} onChange={(fret) => editSong(id, moveCapo(fret, keeps), 'capo')} />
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
            onChange={(semitones) => editSong(id, transpose(semitones), 'transpose')}
          />
        )}
      </View>
      <Text variant="section" tone="muted">
        Beats a bar
      </Text>
      <ChipChoice
        label="Beats a bar"
        options={BAR_LENGTHS}
        value={beatsPerBar}
        describe={String}
        speak={(beats) => `${beats} beats a bar`}
        onChange={(beats) => editSong(id, setBeatsPerBar(beats))}
      />
    </ScrollView>
  );
}

/** The chip that says what key the song sounds in, and the sheet for its key, capo and time. */
export function SongSetup({ song }: { song: Progression }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { capo, steps } = song;
  const keys = useMemo(() => keysOf({ capo, steps }), [capo, steps]);
  const key = keys && `${capo === 0 ? 'Key' : 'Sounds in'} ${keys.sounding}`;
  const label = key ? `${key} · ${capoLabel(capo)}` : capitalised(capoLabel(capo));
  const { width, isWide, isSideways } = useRoom();
  const roomyLabel =
    (width / (isWide || isSideways ? 2.1 : 1) - BESIDE_CHIP) / (LETTER_WIDTH * useTextScale());
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        label={keys && label.length > roomyLabel ? `${keys.sounding} · ${briefCapo(capo)}` : label}
        aria-label={`Key, capo and time: ${label}`}
        isOn={capo !== 0}
        opensSheet
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Key, capo and time" visible={isOpen} onClose={close}>
        <SetupForm song={song} onDone={close} />
      </Sheet>
    </>
  );
}
