import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { Row, RowLabel } from '../../components/Row';
import { SectionHeading } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { countLine, describeTransition, hardestChanges, type Voicing } from '../../lib/music';
import { layout } from '../../lib/theme';

const HARDEST = 3;

type Props = {
  voiced: { chordName: string | null; voicing: Voicing }[];
  onChoose: (index: number) => void;
};

/** The hardest changes of a song, then each different one in the order that they first come. */
export function ChangeList({ voiced, onChoose }: Props): ReactElement {
  const changes = hardestChanges(voiced.map(({ voicing }) => voicing));
  const sections = [
    { title: 'Hardest', data: changes.slice(0, HARDEST) },
    { title: 'Every different change', data: [...changes].sort((one, other) => one - other) },
  ];
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
      renderItem={({ item: index }) => {
        const [from, to] = [voiced[index], voiced[index + 1]];
        return (
          <Row>
            <Touchable testID="change" onPress={() => onChoose(index)} style={layout.fill}>
              <RowLabel
                label={`${from.chordName} to ${to.chordName}`}
                detail={`Change ${index + 1} · ${countLine(describeTransition(from.voicing, to.voicing))}`}
              />
            </Touchable>
          </Row>
        );
      }}
    />
  );
}
