import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useRoom, useTextScale } from '../../components/useRoom';
import { labelOf } from '../../lib/model/progression/progression';
import type { Reach } from '../../lib/model/progression/shapeEdits';
import type { Step } from '../../lib/model/schema';
import { layout, size } from '../../lib/theme';

type Props = { step: Step; coming?: Step; onSpread?: (reach: Reach) => void };

/** Names the chord that is coming, or asks how far a shape that was just chosen should go. */
export function StepPrompt({ step, coming, onSpread }: Props): ReactElement {
  const { isSideways, isCramped } = useRoom();
  const isLargeText = useTextScale() > 1;
  return (
    <View style={[styles.prompt, isSideways && styles.stacked]}>
      {coming && (
        <Text
          testID="coming"
          variant="title"
          tone="muted"
          numberOfLines={isSideways ? 2 : 1}
          allowFontScaling={false}
          style={[layout.grow, layout.centred]}
        >
          <Text variant="title" tone="accent" allowFontScaling={false}>
            {labelOf(step)}
          </Text>
          {`, then ${labelOf(coming)}`}
        </Text>
      )}
      {onSpread && (
        <>
          <Chip
            label={isCramped || isLargeText ? 'Everywhere' : 'Everywhere in this song'}
            isOn
            onPress={() => onSpread('everywhere')}
            style={layout.grow}
          />
          <Chip label="Only here" onPress={() => onSpread('here')} style={layout.grow} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { ...layout.row, minHeight: size.touch },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0, minHeight: 2 * size.touch },
});
