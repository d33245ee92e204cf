import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { StepperRow, SwitchRow } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { Toast } from '../../components/feedback/Toast';
import { useLatest } from '../../components/hooks/useLatest';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { Header } from '../../components/layout/Header';
import { usePartSign } from '../../components/song/guitarPart';
import { PlayingLine } from '../../components/song/PlayingLine';
import { hasBarsView } from '../../components/song/songRows';
import { Text } from '../../components/text/Text';
import { TypefaceGauge } from '../../components/text/useTypeface';
import { stopPlayback } from '../../lib/audio/player';
import { usePedal } from '../../lib/device/pedal';
import { capoLabel } from '../../lib/model/capo';
import { RANGES } from '../../lib/model/ranges';
import type { Listing, Progression, Tuning } from '../../lib/model/schema';
import { keyOf } from '../../lib/model/song/keys';
import { soundingKey } from '../../lib/model/song/setup';
import { tempoLabel } from '../../lib/model/song/tempo';
import { tuningLabel } from '../../lib/model/tunings';
import { isSameTuning, keyName } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { playThrough, useSession } from '../../lib/state/session';
import { changeSettings } from '../../lib/state/settingsActions';
import { songActions } from '../../lib/state/songActions';
import { layout, space, themedStyles, TIGHT_TEXT_SCALE } from '../../lib/theme';
import { capitalised, dotted } from '../../lib/wording';
import { NextButton } from './NextButton';
import { StandPages } from './StandPages';

type Props = {
  listing: Listing;
  /** Missing until it has been read. */
  song: Progression | undefined;
  isUnreadable: boolean;
  next: Listing | undefined;
  /** In its set: "2 of 4". */
  place?: string;
  onNext: () => void;
  onPrevious?: () => void;
  onBack: () => void;
};

/** What must be done to the guitar between two songs. A capo below 0 is a guitar tuned down. */
function changesFor(next: Listing, last: Listing, tunings: Tuning[]): string[] {
  return [
    last.capo < 0 && next.capo >= 0 ? 'tune back up' : '',
    last.capo > 0 && next.capo <= 0 ? capoLabel(0) : '',
    next.capo === 0 ? '' : capoLabel(next.capo),
    isSameTuning(next.pitches, last.pitches) ? '' : tuningLabel(next, tunings),
  ].filter(Boolean);
}

/** The song alone, to play from. Nothing here can change its chords, shapes or words. */
export function Stand({
  listing,
  song,
  isUnreadable,
  next,
  place,
  onNext,
  onPrevious,
  onBack,
}: Props): ReactElement {
  const styles = useStyles();
  const tunings = useData((data) => data.tunings);
  const isPlaying = useSession(({ showing }) => !!showing);
  const partSign = usePartSign();
  const [scrolling, setScrolling] = useState<string | null>(null);
  const dialog = useDialogs<'view'>();
  const key = `${place} ${listing.id}`;
  const isScrolling = scrolling === key && !isPlaying;
  const stopScrolling = useCallback(() => setScrolling(null), []);

  // A press waits here until the song has been read and laid out.
  const [presses, setPresses] = useState<number[]>([]);
  usePedal(useIsFocused() && !dialog.isOpen, (direction) =>
    setPresses((waiting) => [...waiting, direction]),
  );
  const takePress = (): void => setPresses((waiting) => waiting.slice(1));
  // Pedalling back into a song opens its last page, which undoes one press too many.
  const [opensAtEnd, setOpensAtEnd] = useState(false);
  function pedalOut(direction: number): void {
    setOpensAtEnd(direction < 0);
    if (direction < 0) onPrevious?.();
    else if (next) onNext();
  }
  function leaveBy(go?: () => void): void {
    setPresses([]);
    setOpensAtEnd(false);
    go?.();
  }
  const passOver = useLatest((direction: number) => {
    takePress();
    pedalOut(direction);
  });
  useLayoutEffect(() => {
    if (isUnreadable && presses.length > 0) passOver(presses[0]);
  }, [isUnreadable, presses, passOver]);

  function play(): void {
    stopScrolling();
    playThrough();
  }
  const ending = next ? (
    <NextButton
      name={next.name}
      changes={changesFor(next, listing, tunings)}
      onPress={() => leaveBy(onNext)}
    />
  ) : place ? (
    <Text tone="muted" style={layout.centred}>
      End of the set
    </Text>
  ) : null;
  const musicKey = song && keyOf(song) && `In ${keyName(soundingKey(song))}`;
  const text = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

  return (
    <View style={layout.fill}>
      <Header
        onBack={onBack}
        actions={
          <Button
            label="View"
            aria-label="View and speed"
            variant="plain"
            onPress={() => dialog.open('view')}
          />
        }
      >
        <View style={styles.title}>
          <Text role="heading" variant="action" style={styles.name} {...text}>
            {listing.name}
          </Text>
          {song && (
            <Text variant="caption" tone="muted" {...text}>
              {dotted(musicKey || false, tempoLabel(song))}
            </Text>
          )}
        </View>
        <Text variant="action" tone="capo" {...text}>
          {dotted(capitalised(capoLabel(listing.capo)), tuningLabel(listing, tunings), place)}
        </Text>
      </Header>
      <View testID="stand" style={layout.fill}>
        {song ? (
          <StandPages
            key={key}
            {...{ song, isScrolling, ending, presses, opensAtEnd }}
            onPressTaken={takePress}
            onScrolledOut={stopScrolling}
            onPast={pedalOut}
          />
        ) : (
          <View style={styles.blank}>
            {isUnreadable && (
              <Notice title="This song could not be read" detail="A backup may still have it." />
            )}
            {ending}
          </View>
        )}
      </View>
      <TypefaceGauge />
      <Toast />
      {partSign && (
        <Text variant="action" tone="muted" style={styles.sign} {...text}>
          {partSign}
        </Text>
      )}
      <View style={styles.controls}>
        {/* The arrows stay at the ends of a set, so that no other button moves under a finger. */}
        {!!place && !isPlaying && (
          <IconButton
            label="Previous song"
            icon="left"
            disabled={!onPrevious}
            onPress={() => leaveBy(onPrevious)}
          />
        )}
        {song && isPlaying ? (
          <PlayingLine song={song} />
        ) : (
          <Button
            label={isScrolling ? 'Pause' : 'Scroll'}
            icon="scroll"
            variant={isScrolling ? 'active' : 'outlined'}
            isTight
            onPress={() => setScrolling(isScrolling ? null : key)}
          />
        )}
        <Button
          label={isPlaying ? 'Stop' : 'Play'}
          icon={isPlaying ? 'stop' : 'play'}
          isTight={!isPlaying}
          disabled={listing.stepCount === 0 || isUnreadable}
          style={styles.play}
          onPress={isPlaying ? stopPlayback : play}
        />
        {!!place && !isPlaying && (
          <IconButton
            label="Next song"
            icon="right"
            disabled={!next}
            onPress={() => leaveBy(onNext)}
          />
        )}
      </View>
      <Dialogs
        state={dialog}
        dialogs={{ view: ['View and speed', song && <ViewForm song={song} />] }}
      />
    </View>
  );
}

function ViewForm({ song }: { song: Progression }): ReactElement {
  const { standTextSize, showsWords } = useData((data) => data.settings);
  return (
    <ScrollView>
      <StepperRow
        label="Text size"
        value={standTextSize}
        range={RANGES.standTextSize}
        onChange={(points) => changeSettings({ standTextSize: points })}
      />
      <StepperRow
        label="Scroll speed"
        detail="Saved with the song"
        value={song.scrollSpeed}
        range={RANGES.scrollSpeed}
        onChange={(scrollSpeed) => songActions.setScrollSpeed(song.id, scrollSpeed)}
      />
      {hasBarsView(song) && (
        <SwitchRow
          label="Words"
          value={showsWords}
          onChange={(isOn) => changeSettings({ showsWords: isOn })}
        />
      )}
      <Text variant="caption" tone="muted" style={{ paddingTop: space.s }}>
        Tap a chord for its box. Tap anywhere else to turn the page, or near the top to turn back. A
        pedal turns it too.
      </Text>
    </ScrollView>
  );
}

const useStyles = themedStyles((color) => ({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
    paddingTop: space.xs,
  },
  name: { maxWidth: '100%' },
  sign: { textAlign: 'right', paddingHorizontal: space.l, paddingVertical: space.xs },
  blank: { flex: 1, padding: space.l },
  play: { minWidth: 96 },
  controls: {
    ...layout.row,
    gap: 6,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderTopWidth: 1,
    borderColor: color.divider,
  },
}));
