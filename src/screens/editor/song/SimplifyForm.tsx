import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/controls/Icon';
import { Row } from '../../../components/controls/Row';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { ChordBox } from '../../../components/fretboard/ChordBox';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { identityOf, labelOf } from '../../../lib/model/song/chordNames';
import { simplifications, type Simplification } from '../../../lib/model/song/simplify';
import { countPins } from '../../../lib/model/song/solver';
import { formatShape, stepsOf } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { songActions } from '../../../lib/state/songActions';
import { space } from '../../../lib/theme';
import { counted } from '../../../lib/wording';

type Props = { song: Progression; onDone: () => void };

/** Each simpler chord beside the one that it would replace. Nothing changes until the player accepts. */
export function SimplifyForm({ song, onDone }: Props): ReactElement {
  const hand = useHand();
  const [offers] = useState(() => simplifications(song, hand));
  // All are on, but for chords that the player has pinned.
  const [chosen, setChosen] = useState(() =>
    offers.filter(
      ({ from }) =>
        !stepsOf(song).some((other) => other.pinned && other.chordName === from.chordName),
    ),
  );
  if (offers.length === 0)
    return (
      <Notice title="Nothing simpler" detail="Another style or a capo may give easier shapes." />
    );

  const toggle = (offer: Simplification): void =>
    setChosen(
      chosen.includes(offer) ? chosen.filter((other) => other !== offer) : [...chosen, offer],
    );
  const names = new Set(chosen.map(({ from }) => identityOf(from.chordName)));
  const pins = countPins(stepsOf(song).filter(({ chordName }) => names.has(identityOf(chordName))));
  function accept(): void {
    songActions.simplify(song.id, chosen);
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
