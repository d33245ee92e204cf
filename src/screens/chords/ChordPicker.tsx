import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipChoice, ChipRow, ChipWrap } from '../../components/controls/Chip';
import { SectionHeading } from '../../components/text/Text';
import { plainNoteName } from '../../lib/music';
import { useData, useSetting } from '../../lib/state/data';
import { lookUp } from '../../lib/state/lookup';

const ROOTS = Array.from({ length: 12 }, (_, pitch) => plainNoteName(pitch));
const QUALITIES = ['', 'm', '7', 'm7', 'maj7', 'sus2', 'sus4', 'add9', '5', '6', '9', 'dim'];

/** A common chord in two taps and no keyboard, or a recent one in one. */
export const ChordPicker = memo(function ChordPicker({
  onPicked,
  onMyShapes,
}: {
  onPicked?: () => void;
  onMyShapes: () => void;
}): ReactElement {
  const recent = useSetting('recentChords');
  const hasStars = useData(({ stars }) => stars.length > 0);
  const [root, setRoot] = useState('C');
  function pick(name: string): void {
    lookUp(name);
    onPicked?.();
  }
  return (
    <View testID="keys">
      {(recent.length > 0 || hasStars) && (
        <ChipRow>
          {hasStars && <Chip label="My shapes" isOn onPress={onMyShapes} />}
          {recent.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={`Recent: ${name}`}
              onPress={() => pick(name)}
            />
          ))}
        </ChipRow>
      )}
      <SectionHeading>Root</SectionHeading>
      <ChipChoice
        label="Root"
        options={ROOTS}
        value={root}
        describe={String}
        speak={(note) => `Root ${note}`}
        onChange={setRoot}
      />
      <SectionHeading>Chord</SectionHeading>
      <ChipWrap>
        {QUALITIES.map((quality) => (
          <Chip key={quality} label={root + quality} onPress={() => pick(root + quality)} />
        ))}
      </ChipWrap>
    </View>
  );
});
