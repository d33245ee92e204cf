import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { capoLabel } from '../../lib/model/capo';
import { differentChords } from '../../lib/model/listings';
import type { Listing, Tuning } from '../../lib/model/schema';
import { songKeys } from '../../lib/model/song/keys';
import { tuningLabel } from '../../lib/model/tunings';
import { space } from '../../lib/theme';
import { counted, dotted, TIME_FORMAT } from '../../lib/wording';
import { Text } from '../text/Text';

const OPENING_CHORDS = 8;

type Props = { listing: Listing; tunings: Tuning[]; remark?: string };

/** A song's name, its first chords, and how it is set up. A remark takes the place of the time. */
export function ProgressionLabel({ listing, tunings, remark }: Props): ReactElement {
  const { name, chords, stepCount, capo, updatedAt } = listing;
  const guitar = [tuningLabel(listing, tunings), capo !== 0 && capoLabel(capo)]
    .filter(Boolean)
    .join(', ');
  const key = useMemo(() => songKeys(listing)?.sounding, [listing]);
  return (
    <View style={styles.label}>
      <Text>{name}</Text>
      {chords !== '' && (
        <Text variant="action" tone="accent" numberOfLines={1}>
          {differentChords(listing).slice(0, OPENING_CHORDS).join('  ')}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {dotted(
          counted(stepCount, 'chord'),
          key && `Key ${key}`,
          guitar,
          remark ?? TIME_FORMAT.format(updatedAt),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, gap: 2, paddingVertical: space.s + 2 } });
