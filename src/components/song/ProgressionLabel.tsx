import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { capoLabel } from '../../lib/model/capo';
import { differentChords } from '../../lib/model/listings';
import type { Listing, Tuning } from '../../lib/model/schema';
import { songKeys } from '../../lib/model/song/keys';
import { tuningLabel } from '../../lib/model/tunings';
import { BUILT_IN_TUNINGS, isSameTuning } from '../../lib/music';
import { space } from '../../lib/theme';
import { dotted } from '../../lib/wording';
import { Text } from '../text/Text';

const OPENING_CHORDS = 8;

type Props = { listing: Listing; tunings: Tuning[]; remark?: string };

/** A song's name, its first chords, its artist and key, and a guitar that is not the usual one. */
export function ProgressionLabel({ listing, tunings, remark }: Props): ReactElement {
  const { name, artist, chords, pitches, capo } = listing;
  const key = useMemo(() => songKeys(listing)?.sounding, [listing]);
  const detail = dotted(
    artist,
    key ? `Key ${key}` : 'No chords yet',
    !isSameTuning(pitches, BUILT_IN_TUNINGS[0].pitches) && tuningLabel(listing, tunings),
    capo !== 0 && capoLabel(capo),
  );
  return (
    <View testID="song-label" style={styles.label}>
      <Text>{name}</Text>
      {chords !== '' && (
        <Text variant="action" tone="accent" numberOfLines={1}>
          {differentChords(listing).slice(0, OPENING_CHORDS).join('  ')}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
      {!!remark && <Text variant="caption">{remark}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, gap: 2, paddingVertical: space.s + 2 } });
