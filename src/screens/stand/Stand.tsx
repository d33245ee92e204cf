import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { StepperRow, SwitchRow } from '../../components/controls/Row';
import { Toast } from '../../components/feedback/Toast';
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
import type { Listing, Progression } from '../../lib/model/schema';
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
import { StandPages } from './StandPages';

type Props = {
  listing: Listing;
  /** Missing until it has been read. */
  song: Progression | undefined;
  next: Listing | undefined;
  /** In its set: "2 of 4". */
  place?: string;
  onNext: () => void;
  onPrevious?: () => void;
  onBack: () => void;
};

/** The song alone, to play from. Nothing here can change its chords, shapes or words. */
export function Stand({
  listing,
  song,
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
  function leaveBy(go: () => void): void {
    setPresses([]);
    go();
  }

  function play(): void {
    stopScrolling();
    playThrough();
  }
  const change = next && [
    next.capo !== 0 || listing.capo !== 0 ? capoLabel(next.capo) : '',
    isSameTuning(next.pitches, listing.pitches) ? '' : tuningLabel(next, tunings),
  ];
  const ending = next ? (
    <Button
      label={[`Next: ${next.name}`, ...change!].filter(Boolean).join(', ')}
      variant="active"
      onPress={() => leaveBy(onNext)}
    />
  ) : place ? (
    <Text tone="muted" style={layout.centred}>
      End of the set
    </Text>
  ) : null;
  const musicKey = song && keyOf(song) && `In ${keyName(soundingKey(song))}`;
  const text = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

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
            <Text variant="caption" tone="muted" style={styles.pace} {...text}>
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
            {...{ song, isScrolling, ending, presses }}
            onPressTaken={() => setPresses((waiting) => waiting.slice(1))}
            onScrolledOut={stopScrolling}
            onPast={(direction) => (direction > 0 ? next && onNext() : onPrevious?.())}
          />
        ) : (
          ending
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
        {onPrevious && !isPlaying && (
          <IconButton label="Previous song" icon="left" onPress={() => leaveBy(onPrevious)} />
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
          disabled={listing.stepCount === 0}
          style={styles.play}
          onPress={isPlaying ? stopPlayback : play}
        />
        {next && !isPlaying && (
          <IconButton label="Next song" icon="right" onPress={() => leaveBy(onNext)} />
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
  title: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  name: { flexShrink: 1 },
  pace: { flexShrink: 0 },
  sign: { textAlign: 'right', paddingHorizontal: space.l, paddingVertical: space.xs },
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
