import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { LiveText } from '../../../components/feedback/LiveText';
import { ChordBox } from '../../../components/fretboard/ChordBox';
import { SectionHeading, Text } from '../../../components/text/Text';
import { TopNotes } from '../../../components/voicings/TopNotes';
import { aboveCapo, capoLabel } from '../../../lib/model/capo';
import type { Progression } from '../../../lib/model/schema';
import { chordOf, labelOf } from '../../../lib/model/song/chordNames';
import { stepOf } from '../../../lib/model/song/timeline';
import { missesTop, soundingName } from '../../../lib/model/song/tops';
import { stepsOf, topOf, type Step } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { songActions } from '../../../lib/state/songActions';
import type { Outcome } from '../../../lib/state/songEdits';
import { soundShape } from '../../../lib/state/soundShape';
import { layout, space } from '../../../lib/theme';
import { topTrouble } from './topWords';

type Props = { song: Progression; step: Step; onDone: () => void };

/** Chooses a chord's highest note, between those of its neighbours. Each choice is made and heard at once. */
export function TopNoteForm({ song, step, onDone }: Props): ReactElement {
  const { id, pitches, capo } = song;
  const hand = useHand();
  const chord = chordOf(step.chordName);
  const line = [-1, 0, 1].map((away): Step | undefined => stepsOf(song)[step.position + away]);
  const hint = [
    step.pinned && 'A new name takes the pin off this chord.',
    capo !== 0 && `Notes are named as they sound, with ${capoLabel(capo)}.`,
  ]
    .filter(Boolean)
    .join(' ');

  function sound({ song: changed }: Outcome): void {
    const voicing = stepOf(changed ?? song, step.id)?.voicing;
    if (voicing) soundShape(song, voicing);
  }

  return (
    <>
      <ScrollView>
        <View style={styles.line}>
          {line.map((one, at) => (
            <View key={at} style={styles.chord}>
              {one?.voicing && (
                <>
                  <ChordBox name={labelOf(one)} voicing={one.voicing} blank="" />
                  <Text testID="top-note" variant="action" tone={at === 1 ? 'accent' : 'muted'}>
                    {soundingName(labelOf(one), topOf(one.voicing, pitches), capo)}
                  </Text>
                </>
              )}
            </View>
          ))}
        </View>
        <View style={[layout.row, styles.message]}>
          <LiveText
            variant="caption"
            tone={missesTop(step, song) ? 'text' : 'muted'}
            style={layout.fill}
          >
            {topTrouble(song, step, hand) ??
              (hint || 'A top note stays through Optimize, and moves with the key.')}
          </LiveText>
          {step.pinned && missesTop(step, song) && (
            <Button
              label="Unpin"
              variant="active"
              onPress={() => sound(songActions.unpin(id, step.id))}
            />
          )}
        </View>
        {chord && (
          <>
            <SectionHeading>On top</SectionHeading>
            <TopNotes
              {...{ chord, pitches, capo }}
              limits={aboveCapo(hand, capo)}
              value={step.top ?? null}
              near={step.voicing ? topOf(step.voicing, pitches) : undefined}
              onChange={(top, name) =>
                sound(songActions.setTop(id, step.id, top ?? undefined, name))
              }
            />
          </>
        )}
      </ScrollView>
      <Button label="Done" variant="filled" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  chord: { flex: 1, alignItems: 'center' },
  // A message keeps its room, or the chips would move from under the finger.
  message: { minHeight: 48, marginTop: space.xs },
});
