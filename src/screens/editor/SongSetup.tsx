import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CapoStepper } from '../../components/CapoStepper';
import { Chip, ChipChoice } from '../../components/Chip';
import { StepperRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { SectionHeading } from '../../components/Text';
import { useLatest } from '../../components/useLatest';
import { useRoom, useTextScale } from '../../components/useRoom';
import { briefCapo, capoLabel } from '../../lib/model/capo';
import { keysOf } from '../../lib/model/progression/progression';
import { moveCapo, transpose, type CapoKeeps } from '../../lib/model/progression/shapeEdits';
import { setBeatsPerBar } from '../../lib/model/progression/stepEdits';
import type { Progression } from '../../lib/model/schema';
import { BAR_RANGE } from '../../lib/music';
import { editSong } from '../../lib/state/songEdits';
import { layout } from '../../lib/theme';
import { capitalised } from '../../lib/wording';
import { CapoOffers } from './CapoOffers';

/** In points: what else is on the chip's line, and a letter of its label. */
const [BESIDE_CHIP, LETTER_WIDTH] = [185, 8];
const KEEPS = ['sound', 'shapes'] as const;
const EITHER_WAY = { min: -1, max: 1 };
const BAR_LENGTHS = Array.from(
  { length: BAR_RANGE.max - BAR_RANGE.min + 1 },
  (_, at) => BAR_RANGE.min + at,
);

const BarChoice = memo(function BarChoice({
  id,
  beatsPerBar,
}: Pick<Progression, 'id' | 'beatsPerBar'>): ReactElement {
  return (
    <View>
      <SectionHeading>Beats a bar</SectionHeading>
      <ChipChoice
        label="Beats a bar"
        options={BAR_LENGTHS}
        value={beatsPerBar}
        describe={String}
        speak={(beats) => `${beats} beats a bar`}
        onChange={(beats) => editSong(id, setBeatsPerBar(beats))}
      />
    </View>
  );
});

function SetupForm({ song, onDone }: { song: Progression; onDone: () => void }): ReactElement {
  const { id, capo, beatsPerBar } = song;
  const [keeps, setKeeps] = useState<CapoKeeps>('sound');
  const keys = keysOf(song);
  const accept = useLatest((fret: number) => {
    editSong(id, moveCapo(fret, 'sound'));
    onDone();
  });
  // The chart is drawn before the offers.
  const offered = useDeferredValue(song);

  return (
    <ScrollView contentContainerStyle={layout.stack}>
      <CapoOffers song={offered} onAccept={accept} />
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
      <BarChoice id={id} beatsPerBar={beatsPerBar} />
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
