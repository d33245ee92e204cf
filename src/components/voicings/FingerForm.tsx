import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { stringName } from '../../lib/model/tuningRules';
import {
  fingeringRemark,
  fingerName,
  FINGERS,
  withFingers,
  type Finger,
  type Voicing,
} from '../../lib/music';
import { layout, TIGHT_TEXT_SCALE } from '../../lib/theme';
import { ChordBox } from '../fretboard/ChordBox';
import { LiveText } from '../feedback/LiveText';
import { Segmented } from '../controls/Segmented';
import { Text } from '../text/Text';

type Props = {
  name: string;
  voicing: Voicing;
  onChange: (voicing: Voicing) => void;
  /** Goes above the strings. */ children?: ReactNode;
};

/** A finger for each fretted string. Barres follow from them. */
export function FingerForm({ name, voicing, onChange, children }: Props): ReactElement {
  const { frets, fingers } = voicing;
  const remark = fingeringRemark(voicing);
  const fretted = [...frets.keys()].filter((string) => frets[string]).reverse();
  return (
    <ScrollView>
      <View style={layout.row}>
        <ChordBox name={name} voicing={voicing} />
        <LiveText tone={remark ? 'capo' : 'muted'} variant="caption" style={layout.fill}>
          {remark
            ? `${remark}. It is kept as you set it.`
            : 'One finger on several notes of a fret makes a barre. T is the thumb.'}
        </LiveText>
      </View>
      {children}
      {fretted.map((string) => (
        <View key={string} style={styles.string}>
          <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.label}>
            {`${stringName(string, frets.length)}\nfret ${frets[string]}`}
          </Text>
          <View style={layout.fill}>
            <Segmented
              label={`Finger on ${stringName(string, frets.length).toLowerCase()}`}
              options={FINGERS}
              value={fingers[string] as Finger}
              describe={fingerName}
              onChange={(finger) =>
                onChange(withFingers(frets, fingers.toSpliced(string, 1, finger)))
              }
            />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  string: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 64 },
});
