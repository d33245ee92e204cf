import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIELD_RADIUS, useShield } from '../../lib/state/shield';

/** Soaks up the second half of a double tap, whatever kind of control lies beneath. */
export function Shield(): ReactElement | null {
  const over = useShield((shield) => shield.over);
  if (!over) return null;
  const place =
    over === 'screen'
      ? StyleSheet.absoluteFill
      : [styles.spot, { left: over.x - SHIELD_RADIUS, top: over.y - SHIELD_RADIUS }];
  return <View aria-hidden style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler reaches through a view that has no background.
  shield: { backgroundColor: '#00000001' },
  spot: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    borderRadius: SHIELD_RADIUS,
  },
});
