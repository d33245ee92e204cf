import type { ReactElement } from 'react';
import { Fretboard } from '../../../components/fretboard/Fretboard';
import type { Cursor } from '../../../components/song/useSong';
import type { Progression } from '../../../lib/model/schema';
import { chordOf, isMisnamed } from '../../../lib/model/song/chordNames';
import { voicingOf, type Step } from '../../../lib/music';
import { useSetting } from '../../../lib/state/data';
import { useLookup } from '../../../lib/state/lookup';
import { StepCards } from './StepCards';
import type { ShapeChoice } from './useShapeChoice';

type Props = { song: Progression; step: Step; choice: ShapeChoice };

/** A step on the full fretboard, under the song's cards. Paging or tapping chooses its shape, and pins it. */
export function StepBoard({
  song,
  step,
  cursor,
  choice,
  onHold,
}: Props & { cursor: Cursor; onHold: () => void }): ReactElement {
  const { pitches, capo } = song;
  const { chord, filters, paging, choose } = choice;
  const labelMode = useSetting('labelMode');
  const hasLabels = useLookup((lookup) => lookup.labelGhosts);
  return (
    <>
      <StepCards {...{ song, cursor }} />
      <Fretboard
        {...{ pitches, capo, labelMode, paging, onHold }}
        maxFret={filters.maxFret}
        shape={step.voicing}
        chord={isMisnamed(step, pitches) ? chord : chordOf(step.chordName)}
        stripYields
        tones={chord}
        coming={cursor.coming?.voicing}
        ghosts={cursor.coming ? undefined : hasLabels ? 'labelled' : 'plain'}
        onEdit={chord ? (frets) => choose(voicingOf(frets, filters)) : undefined}
      />
    </>
  );
}
