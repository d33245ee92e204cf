import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { capoLabel } from '../lib/model/capo';
import { counted } from '../lib/model/progression/progression';
import type { Listing, Tuning } from '../lib/model/schema';
import { tuningLabel } from '../lib/model/tunings';
import { space } from '../lib/theme';
import { Text } from './Text';

export const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

type Props = { listing: Listing; tunings: Tuning[]; remark?: string };

/** A song's name, its first chords, and how it is set up. A remark takes the place of the time. */
export function ProgressionLabel({ listing, tunings, remark }: Props): ReactElement {
  const { name, opening, stepCount, capo, updatedAt } = listing;
  const guitar = [tuningLabel(listing, tunings), capo !== 0 && capoLabel(capo)]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.label}>
      <Text>{name}</Text>
      {opening !== '' && (
        <Text variant="action" tone="accent" numberOfLines={1}>
          {opening.replace(/ /g, '  ')}
        </Text>
      )}
      <Text
        variant="caption"
        tone="muted"
      >{`${counted(stepCount, 'chord')} · ${guitar} · ${remark ?? TIME_FORMAT.format(updatedAt)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, gap: 2, paddingVertical: space.s + 2 } });
