import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, ChipChoice } from '../../../../components/controls/Chip';
import { SectionHeading, Text } from '../../../../components/text/Text';
import type { Overrules } from '../../../../lib/model/song/entry';
import { OVERRULES, type Overrule } from '../../../../lib/music';
import { space } from '../../../../lib/theme';
import { lastOf, numbersOf, type Block } from './blocks';
import { KIND_NAMES } from './kinds';

type Props = {
  block: Block;
  overrules: Overrules;
  onChoose: (lines: number[], kind?: Overrule) => void;
};

/** What each line of a row is. A staff can also be answered for as a whole. */
export function KindForm({ block, overrules, onChoose }: Props): ReactElement {
  const isStaff = lastOf(block).kind === 'tab' && block.lines.length > 1;
  const parts = [...(isStaff ? [block.lines] : []), ...block.lines.map((line) => [line])];
  return (
    <ScrollView>
      {parts.map((lines) => {
        const [numbers, { kind, text }] = [numbersOf(lines), lines[0]];
        const label = lines.length > 1 ? 'The whole staff' : `Line ${numbers[0]}`;
        const fault = block.unread.find(({ line }) => line === numbers[0]);
        return (
          <View key={label} style={{ gap: space.xs }}>
            <SectionHeading>{label}</SectionHeading>
            {lines.length === 1 && <Text numberOfLines={2}>{text.trim().slice(0, 200)}</Text>}
            {fault && (
              <Text variant="caption" tone="danger">
                {fault.error.slice(0, 160)}
              </Text>
            )}
            <ChipChoice
              label={label}
              options={OVERRULES}
              value={overrules[numbers[0]] ?? kind}
              describe={(option) => KIND_NAMES[option]}
              onChange={(option) => onChoose(numbers, option as Overrule)}
            />
            {numbers.some((number) => overrules[number]) && (
              <Chip
                label="Take back my choice"
                onPress={() => onChoose(numbers)}
                style={{ alignSelf: 'flex-start' }}
              />
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}
