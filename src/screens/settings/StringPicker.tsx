import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LiveText } from '../../components/feedback/LiveText';
import { Stepper, STEPPER_WIDTH } from '../../components/controls/Stepper';
import { Text } from '../../components/text/Text';
import { stringName } from '../../lib/model/tuningRules';
import { octaveOf } from '../../lib/music';
import { layout, space, themedStyles } from '../../lib/theme';

/** Octaves 1 to 5, which hold every valid pitch. */
const NOTES = { min: 24, max: 83 };
const OCTAVES = { ...NOTES, step: 12 };

export function PickerHeadings(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.headings}>
      {['Note', 'Octave'].map((heading) => (
        <Text key={heading} variant="section" tone="muted" style={styles.heading}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

type Props = {
  string: number;
  stringCount: number;
  pitch: number;
  note: string;
  fault: string | null;
  onChange: (pitch: number) => void;
};

export function StringPicker({
  string,
  stringCount,
  pitch,
  note,
  fault,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const name = stringName(string, stringCount);
  return (
    <View style={styles.string}>
      <View style={styles.pickers}>
        <Text variant="caption" tone="muted" style={layout.fill}>
          {name}
        </Text>
        <Stepper
          label={`${name} note`}
          value={pitch}
          text={note}
          range={NOTES}
          onChange={onChange}
        />
        <Stepper
          label={`${name} octave`}
          value={pitch}
          text={String(octaveOf(pitch))}
          range={OCTAVES}
          onChange={onChange}
        />
      </View>
      {fault && (
        <LiveText role="alert" variant="caption" tone="danger">
          {fault}
        </LiveText>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  string: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: color.divider },
  headings: { flexDirection: 'row', justifyContent: 'flex-end' },
  heading: { width: STEPPER_WIDTH, textAlign: 'center' },
  pickers: { flexDirection: 'row', alignItems: 'center' },
}));
