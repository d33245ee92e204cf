import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Stepper } from '../../../components/Stepper';
import { stopPlayback } from '../../../lib/audio/player';
import { TEMPO_RANGE } from '../../../lib/music';
import { editSong } from '../../../lib/state/songEdits';
import { layout } from '../../../lib/theme';
import { PracticeForm } from './PracticeForm';
import type { Playing } from './usePractice';

type Props = Playing & { id: string; tempoBpm: number };

/** Play, the tempo, and the sheet of ways to practise. */
export const Transport = memo(function Transport(props: Props): ReactElement {
  const { id, tempoBpm, isPlaying, loop, startBar } = props;
  const [isOpen, setIsOpen] = useState(false);
  const ready = startBar ? `From bar ${startBar}` : loop === 'off' ? 'Play' : `Loop ${loop}`;

  function playFromTop(): void {
    props.startFromTop();
    setIsOpen(false);
  }

  return (
    <View style={styles.transport}>
      <Button
        label={isPlaying ? 'Stop' : ready}
        aria-label={startBar && !isPlaying ? `Play from bar ${startBar}` : undefined}
        icon={isPlaying ? 'stop' : 'play'}
        variant="filled"
        onPress={isPlaying ? stopPlayback : props.start}
        style={layout.fill}
      />
      <Stepper
        label="Tempo"
        value={tempoBpm}
        text={`${tempoBpm} BPM`}
        range={TEMPO_RANGE}
        onChange={(bpm) => editSong(id, (song) => ({ ...song, tempoBpm: bpm }), 'tempo')}
      />
      <IconButton
        label={`Practice: loop ${loop}`}
        icon={loop === 'off' ? 'metronome' : 'loop'}
        tone={loop === 'off' ? 'text' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Practice" visible={isOpen} onClose={() => setIsOpen(false)}>
        <PracticeForm id={id} loop={loop} onLoop={props.setLoop} onPlay={playFromTop} />
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  transport: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
