import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/Stepper';
import { chordBar } from '../../lib/audio/patterns';
import { play, stopPlayback } from '../../lib/audio/player';
import type { Cue } from '../../lib/audio/schedule';
import { keepAwake } from '../../lib/keepAwake';
import { findProgression } from '../../lib/model/appData';
import { positionAfter, type Step } from '../../lib/model/progressions';
import { RANGES } from '../../lib/model/settings';
import { soundingPitches } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { changeSettings } from '../../lib/state/settingsActions';
import { layout } from '../../lib/theme';

/** Reads the store afresh, so that edits and tempo changes are heard while it plays. */
function cueAt(id: string, positionIn: (steps: Step[]) => number): Cue | null {
  const data = useData.getState();
  const { strumMs, tempoBpm } = data.settings;
  const progression = findProgression(data, id);
  const steps = data.steps[id] ?? [];
  const position = positionIn(steps);
  const step = steps.at(position);
  if (!progression || !step) return null;
  return {
    id: step.id,
    bar: chordBar(
      soundingPitches(step.voicing?.frets ?? [], progression.pitches),
      strumMs,
      tempoBpm,
    ),
    next: () => cueAt(id, (edited) => positionAfter(edited, steps, position)),
  };
}

type Props = {
  id: string;
  isEmpty: boolean;
  onPlay: () => void;
  onSounding: (stepId: string | null) => void;
};

export function Transport({ id, isEmpty, onPlay, onSounding }: Props): ReactElement {
  const tempoBpm = useData((data) => data.settings.tempoBpm);
  const [isPlaying, setIsPlaying] = useState(false);
  useFocusEffect(useCallback(() => stopPlayback, []));

  function start(): void {
    const letSleep = keepAwake();
    void play({
      first: () => cueAt(id, () => 0),
      onCue: onSounding,
      onEnd() {
        letSleep();
        onSounding(null);
        setIsPlaying(false);
      },
    });
    setIsPlaying(true);
    onPlay();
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
