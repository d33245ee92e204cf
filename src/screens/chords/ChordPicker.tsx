import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipChoice, ChipRow, ChipWrap } from '../../components/Chip';
import { SectionHeading } from '../../components/Text';
import { useRoom } from '../../components/useRoom';
import { plainNoteName } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { lookUp } from '../../lib/state/lookup';

const ROOTS = Array.from({ length: 12 }, (_, pitch) => plainNoteName(pitch));
const QUALITIES = ['', 'm', '7', 'm7', 'maj7', 'sus2', 'sus4', 'add9', '5', '6', '9', 'dim'];

/** A common chord in two taps and no keyboard, or a recent one in one. */
export const ChordPicker = memo(function ChordPicker(): ReactElement {
  const recent = useData((data) => data.settings.recentChords);
  const [root, setRoot] = useState('C');
  const { isCramped } = useRoom();
  const Holder = isCramped ? ChipRow : ChipWrap;
  return (
    <View>
      {recent.length > 0 && (
        <ChipRow>
          {recent.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={`Recent: ${name}`}
              onPress={() => lookUp(name)}
            />
          ))}
        </ChipRow>
      )}
      {!isCramped && <SectionHeading>Root</SectionHeading>}
      <ChipChoice
        label="Root"
        options={ROOTS}
        value={root}
        describe={String}
        speak={(note) => `Root ${note}`}
        onChange={setRoot}
        Holder={Holder}
      />
      {!isCramped && <SectionHeading>Chord</SectionHeading>}
      <Holder>
        {QUALITIES.map((quality) => (
          <Chip key={quality} label={root + quality} onPress={() => lookUp(root + quality)} />
        ))}
      </Holder>
    </View>
  );
});
