import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Toast } from '../../components/feedback/Toast';
import { CHORD_BOX, ChordBox } from '../../components/fretboard/ChordBox';
import { useSize } from '../../components/hooks/useSize';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { Header } from '../../components/layout/Header';
import { byId } from '../../components/layout/listKeys';
import { Footer } from '../../components/layout/Screen';
import { boxHtml, escaped, type PaperSettings } from '../../components/paper/page';
import { ShareForm } from '../../components/paper/ShareForm';
import { Text } from '../../components/text/Text';
import { strum } from '../../lib/audio/phrases';
import { playPhrase } from '../../lib/audio/player';
import { allTunings, spellTuning } from '../../lib/model/tunings';
import { formatShape, isSameTuning, soundingPitches } from '../../lib/music';
import { currentTuning, useData, useSetting } from '../../lib/state/data';
import { unstar } from '../../lib/state/stars';
import { layout, space } from '../../lib/theme';
import { dotted } from '../../lib/wording';
import type { RootScreen } from '../../navigation/routes';

/** The starred shapes of the tuning in use, in order of their names, then those whose tuning is gone. */
export function MyShapesScreen({ navigation }: RootScreen<'MyShapes'>): ReactElement {
  const { stars, tunings } = useData();
  const tuning = useData(currentTuning);
  const strumMs = useSetting('strumMs');
  const [measured, onLayout] = useSize();
  const dialog = useDialogs<'share'>();
  const shown = useMemo(
    () =>
      stars
        .filter(({ pitches }) => isSameTuning(pitches, tuning.pitches))
        .sort((one, other) => one.chordName.localeCompare(other.chordName)),
    [stars, tuning],
  );
  // No tuning can be chosen to reach these, so they are listed under every one.
  const stranded = stars.filter(
    (star) => !allTunings(tunings).some(({ pitches }) => isSameTuning(pitches, star.pitches)),
  );
  const listed = [...shown, ...stranded];
  const others = stars.length - listed.length;
  const columns = Math.floor(((measured?.width ?? 0) - 2 * space.l) / CHORD_BOX.width);

  const articles = (settings: PaperSettings): string[] => [
    `<h1>My shapes</h1><p>${escaped(dotted(`Tuning: ${spellTuning(tuning.pitches)}`, settings.leftHanded && 'left-handed'))}</p>${shown.map(({ chordName, voicing }) => boxHtml(chordName, '', voicing, settings)).join('')}`,
  ];

  return (
    <SafeAreaView edges={['bottom']} onLayout={onLayout} style={layout.column}>
      <Header title="My shapes" onBack={navigation.goBack} />
      <Text variant="caption" tone="muted" style={styles.inset}>
        {dotted(
          tuning.name,
          listed.length > 0 && 'tap one to hear it',
          others > 0 && `${others} more in other tunings`,
        )}
      </Text>
      {listed.length === 0 || columns < 1 ? (
        <Notice
          title="No shapes yet"
          detail="Star one in Chords, in a song or in Identify, and it comes first from then on."
        />
      ) : (
        <FlatList
          key={columns}
          data={listed}
          keyExtractor={byId}
          numColumns={columns}
          renderItem={({ item: star }) => (
            <View style={[styles.star, { width: `${100 / columns}%` }]}>
              <Touchable
                testID="my-shape"
                aria-label={`Play ${star.chordName}, ${formatShape(star.voicing.frets)}`}
                repeats
                onPress={() =>
                  playPhrase(strum(soundingPitches(star.voicing.frets, star.pitches), strumMs))
                }
              >
                <ChordBox name={star.chordName} voicing={star.voicing} />
              </Touchable>
              {stranded.includes(star) && (
                <Text variant="caption" tone="muted" style={{ textAlign: 'center' }}>
                  {`Old tuning\n${spellTuning(star.pitches)}`}
                </Text>
              )}
              <IconButton
                label={`Unstar ${star.chordName}`}
                icon="starred"
                tone="accent"
                onPress={() => unstar(star)}
              />
            </View>
          )}
          initialNumToRender={5}
          windowSize={3}
          contentContainerStyle={styles.inset}
        />
      )}
      <Toast />
      <Footer>
        <Button
          label="Print or share"
          icon="share"
          disabled={shown.length === 0}
          onPress={() => dialog.open('share')}
          style={layout.fill}
        />
      </Footer>
      <Dialogs
        state={dialog}
        dialogs={{
          share: ['Print or share', <ShareForm name="My shapes" articles={articles} onlyBoxes />],
        }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  star: { alignItems: 'center', paddingTop: space.s },
});
