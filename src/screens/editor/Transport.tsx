import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/Stepper';
import { chordBar, type Bar } from '../../lib/audio/patterns';
import { play, stopPlayback } from '../../lib/audio/player';
import { keepAwake } from '../../lib/keepAwake';
import { findProgression } from '../../lib/model/appData';
import { RANGES } from '../../lib/model/settings';
import { soundingPitches } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { changeSettings } from '../../lib/state/settingsActions';
import { layout } from '../../lib/theme';

/** Reads the store afresh, so that edits and tempo changes are heard while it plays. */
function barOf(id: string, position: number): Bar | null {
  const data = useData.getState();
  const { steps, settings } = data;
  const progression = findProgression(data, id);
  const step = steps[id]?.[position];
  if (!progression || !step) return null;
  return chordBar(
    soundingPitches(step.voicing?.frets ?? [], progression.pitches),
    settings.strumMs,
    settings.tempoBpm,
  );
}

type Props = { id: string; isEmpty: boolean; onSounding: (position: number | null) => void };

export function Transport({ id, isEmpty, onSounding }: Props): ReactElement {
  const tempoBpm = useData((data) => data.settings.tempoBpm);
  const [isPlaying, setIsPlaying] = useState(false);
  useFocusEffect(useCallback(() => stopPlayback, []));

  function start(): void {
    const letSleep = keepAwake();
    void play({
      barAt: (position) => barOf(id, position),
      onBar: onSounding,
      onEnd() {
        letSleep();
        onSounding(null);
        setIsPlaying(false);
      },
    });
    setIsPlaying(true);
  }

  return (
    <>
      <Button
        label={isPlaying ? 'Stop' : 'Play'}
        icon={isPlaying ? 'stop' : 'play'}
        variant="filled"
        disabled={isEmpty && !isPlaying}
        onPress={isPlaying ? stopPlayback : start}
        style={layout.fill}
      />
      <Stepper
        label="Tempo"
        value={tempoBpm}
        text={`${tempoBpm} BPM`}
        range={RANGES.tempoBpm}
        onChange={(bpm) => changeSettings({ tempoBpm: bpm })}
      />
    </>
  );
}
