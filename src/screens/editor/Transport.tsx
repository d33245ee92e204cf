import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { chordBar } from '../../lib/audio/patterns';
import { play, stopPlayback } from '../../lib/audio/player';
import type { Cue } from '../../lib/audio/schedule';
import { keepAwake } from '../../lib/keepAwake';
import { withCapo } from '../../lib/model/capo';
import { positionAfter } from '../../lib/model/progression/steps';
import type { Step } from '../../lib/model/schema';
import { soundingPitches, TEMPO_RANGE } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { editSong } from '../../lib/state/songEdits';
import { layout } from '../../lib/theme';

/** Reads the store afresh, so that edits and tempo changes are heard while it plays. */
function cueAt(id: string, positionIn: (steps: Step[]) => number): Cue | null {
  const { opened, settings } = useData.getState();
  if (!opened[id]) return null;
  const { steps, pitches, capo, tempoBpm } = opened[id];
  const position = positionIn(steps);
  const step = steps.at(position);
  if (!step) return null;
  const notes = soundingPitches(step.voicing?.frets ?? [], withCapo(pitches, capo));
  return {
    id: step.id,
    bar: chordBar(notes, settings.strumMs, tempoBpm, step.beats),
    next: () => cueAt(id, (edited) => positionAfter(edited, steps, position)),
  };
}

type Props = {
  id: string;
  tempoBpm: number;
  /** Playback goes on while the controls make way for the keyboard. */
  isHidden: boolean;
  onPlay: () => void;
  onSounding: (stepId: string | null) => void;
};

export const Transport = memo(function Transport({
  id,
  tempoBpm,
  isHidden,
  onPlay,
  onSounding,
}: Props): ReactElement | null {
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

  if (isHidden) return null;
  return (
    <Footer>
      <Button
        label={isPlaying ? 'Stop' : 'Play'}
        icon={isPlaying ? 'stop' : 'play'}
        variant="filled"
        onPress={isPlaying ? stopPlayback : start}
        style={layout.fill}
      />
      <Stepper
        label="Tempo"
        value={tempoBpm}
        text={`${tempoBpm} BPM`}
        range={TEMPO_RANGE}
        onChange={(bpm) => editSong(id, (song) => ({ ...song, tempoBpm: bpm }), 'tempo')}
      />
    </Footer>
  );
});
