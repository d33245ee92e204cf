import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShield } from '../../lib/state/shield';

/** Soaks up the second half of a double tap, whatever kind of control lies beneath. */
export function Shield(): ReactElement | null {
  const over = useShield((shield) => shield.over);
  if (!over) return null;
  const place =
    over === 'screen'
      ? StyleSheet.absoluteFill
      : {
          left: over.left,
          top: over.top,
          width: over.right - over.left,
          height: over.bottom - over.top,
        };
  return <View aria-hidden style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler reaches through a view that has no background.
  shield: { position: 'absolute', backgroundColor: '#00000001', userSelect: 'none' },
});
