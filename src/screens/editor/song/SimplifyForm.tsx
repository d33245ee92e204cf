import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ChordBox } from '../../../components/fretboard/ChordBox';
import { Icon } from '../../../components/controls/Icon';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/controls/Row';
import { Text } from '../../../components/text/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { labelOf } from '../../../lib/model/progression/progression';
import {
  simplifications,
  simplify,
  type Simplification,
} from '../../../lib/model/progression/simplify';
import { identityOf } from '../../../lib/model/progression/steps';
import type { Progression, Step } from '../../../lib/model/schema';
import { formatShape } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { editSong } from '../../../lib/state/songEdits';
import { space } from '../../../lib/theme';
import { counted } from '../../../lib/wording';

type Props = { song: Progression; /** Only this step's chord. */ step?: Step; onDone: () => void };

/** Each simpler chord beside the one that it would replace. Nothing changes until the player accepts. */
export function SimplifyForm({ song, step, onDone }: Props): ReactElement {
  const hand = useHand();
  const [offers] = useState(() => simplifications(song, hand, step));
  // One chord's offers are alternatives. A song's are all on, but for chords that the player has pinned.
  const [chosen, setChosen] = useState(() =>
    step
      ? offers.slice(0, 1)
      : offers.filter(
          ({ from }) =>
            !song.steps.some((other) => other.pinned && other.chordName === from.chordName),
        ),
  );
  if (offers.length === 0)
    return (
      <Notice title="Nothing simpler" detail="The Easy style or a capo may give easier shapes." />
    );

  const toggle = (offer: Simplification): void =>
    setChosen(
      step
        ? [offer]
        : chosen.includes(offer)
          ? chosen.filter((other) => other !== offer)
          : [...chosen, offer],
    );
  const names = new Set(chosen.map(({ from }) => identityOf(from.chordName)));
  const pins = song.steps.filter(
    ({ pinned, chordName }) => pinned && names.has(identityOf(chordName)),
  ).length;
  function accept(): void {
    editSong(song.id, simplify(chosen));
    onDone();
  }

  return (
    <>
      <ScrollView>
        {offers.map((offer) => {
          const { from, to } = offer;
          const isOn = chosen.includes(offer);
          return (
            <Row key={from.id + to.name}>
              <Touchable
                role="checkbox"
                aria-checked={isOn}
                aria-label={`${labelOf(from)} to ${to.name}, ${formatShape(to.voicing.frets)}`}
                repeats
                onPress={() => toggle(offer)}
                style={styles.offer}
              >
                <ChordBox
                  name={labelOf(from)}
                  tone="muted"
                  voicing={from.voicing}
                  blank="No voicing"
                />
                <Icon name="right" tone="muted" />
                <ChordBox name={to.name} tone={isOn ? 'accent' : 'muted'} voicing={to.voicing} />
                <Icon name={isOn ? 'check' : 'plus'} tone={isOn ? 'accent' : 'muted'} />
              </Touchable>
            </Row>
          );
        })}
      </ScrollView>
      {pins > 0 && (
        <Text variant="caption" tone="danger">{`This unpins ${counted(pins, 'chord')}.`}</Text>
      )}
      <Button
        label={`Change ${counted(chosen.length, 'chord')} throughout`}
        variant="filled"
        disabled={chosen.length === 0}
        onPress={accept}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flex: 1, justifyContent: 'space-around', paddingVertical: space.xs },
});
