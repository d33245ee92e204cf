import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Row, RowLabel } from '../../../components/controls/Row';
import { Touchable } from '../../../components/controls/Touchable';
import { byPlace } from '../../../components/layout/listKeys';
import { SectionHeading } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { changesOf } from '../../../lib/model/song/timeline';
import { countLine, describeTransition, hardestChanges, stepsOf } from '../../../lib/music';
import { coach, selectStep } from '../../../lib/state/session';
import { layout } from '../../../lib/theme';

const HARDEST = 3;

type Props = { song: Progression; onDone: () => void };

/** The hardest changes of a song, then each different one in the order that they first come. */
export function ChangeList({ song, onDone }: Props): ReactElement {
  const steps = stepsOf(song);
  const changes = changesOf(song);
  // Each change leads from the shape that the one before it led to.
  const shapes = [...changes, changes[0]].flatMap((change) =>
    change ? steps[change.from].voicing! : [],
  );
  const different = hardestChanges(shapes);
  const sections = [
    { title: 'Hardest', data: different.slice(0, HARDEST) },
    { title: 'Every different change', data: [...different].sort((one, other) => one - other) },
  ];
  const closing = (act: () => void) => (): void => {
    act();
    onDone();
  };
  return (
    <SectionList
      sections={sections}
      keyExtractor={byPlace}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
      renderItem={({ item: index }) => {
        const [from, to] = [steps[changes[index].from], steps[changes[index].to]];
        const title = `${from.chordName} to ${to.chordName}`;
        return (
          <Row>
            <Touchable
              testID="change"
              onPress={closing(() => selectStep(from.id))}
              style={layout.fill}
            >
              <RowLabel
                label={title}
                detail={`Change ${index + 1} · ${countLine(describeTransition(from.voicing!, to.voicing!))}`}
              />
            </Touchable>
            <Button
              label="Coach"
              aria-label={`Coach ${title}`}
              icon="loop"
              variant="plain"
              onPress={closing(() => coach(changes[index].from))}
            />
          </Row>
        );
      }}
    />
  );
}
