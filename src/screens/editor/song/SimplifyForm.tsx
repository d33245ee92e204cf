import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/controls/Icon';
import { Row } from '../../../components/controls/Row';
import { Touchable } from '../../../components/controls/Touchable';
import { LiveText } from '../../../components/feedback/LiveText';
import { Notice } from '../../../components/feedback/Notice';
import { ChordBox } from '../../../components/fretboard/ChordBox';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { labelOf } from '../../../lib/model/song/chordNames';
import { choicesLost, hasChoice, lossWords } from '../../../lib/model/song/losses';
import { simplifications, simplify, type Simplification } from '../../../lib/model/song/simplify';
import { formatShape, stepsOf } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { acceptSong } from '../../../lib/state/songEdits';
import { space } from '../../../lib/theme';
import { counted } from '../../../lib/wording';

type Props = { song: Progression; onDone: () => void };

/** Each simpler chord beside the one that it would replace. Nothing changes until the player accepts. */
export function SimplifyForm({ song, onDone }: Props): ReactElement {
  const hand = useHand();
  const [offers] = useState(() => simplifications(song, hand));
  // All are on, but for chords that the player has pinned or given a top note.
  const [chosen, setChosen] = useState(() =>
    offers.filter(
      ({ from }) =>
        !stepsOf(song).some((other) => hasChoice(other) && other.chordName === from.chordName),
    ),
  );
  const preview = useMemo(() => applyEdit(simplify(chosen), song, hand), [chosen, song, hand]);
  if (offers.length === 0)
    return (
      <Notice title="Nothing simpler" detail="Another style or a capo may give easier shapes." />
    );

  const toggle = (offer: Simplification): void =>
    setChosen(
      chosen.includes(offer) ? chosen.filter((other) => other !== offer) : [...chosen, offer],
    );
  const losses = lossWords(choicesLost(song, preview));
  function accept(): void {
    acceptSong(preview);
    onDone();
  }

  return (
    <>
      <ScrollView>
        {offers.map((offer) => {
          const { from, to } = offer;
          const isOn = chosen.includes(offer);
          const voicing = (isOn && stepsOf(preview)[from.position].voicing) || to.voicing;
          return (
            <Row key={from.id + to.name}>
              <Touchable
                role="checkbox"
                aria-checked={isOn}
                aria-label={`${labelOf(from)} to ${to.name}, ${formatShape(voicing.frets)}`}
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
                <ChordBox name={to.name} tone={isOn ? 'accent' : 'muted'} voicing={voicing} />
                <Icon name={isOn ? 'check' : 'plus'} tone={isOn ? 'accent' : 'muted'} />
              </Touchable>
            </Row>
          );
        })}
      </ScrollView>
      {!!losses && (
        <LiveText role="alert" variant="caption" tone="danger">
          {losses}
        </LiveText>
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
