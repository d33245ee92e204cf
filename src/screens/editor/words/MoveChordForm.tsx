import type { ReactElement } from 'react';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { labelOf } from '../../../lib/model/song/chordNames';
import type { Place } from '../../../lib/model/song/syllables';
import { placeOf } from '../../../lib/model/song/wordEdits';
import type { Step } from '../../../lib/music';
import { songActions } from '../../../lib/state/songActions';
import { SyllablePicker } from './SyllablePicker';

type Props = { song: Progression; step: Step; onDone: () => void };

export const movePrompt = (step: Step): string => `Tap the syllable that ${labelOf(step)} moves to`;

/** For a chord over words. */
export function MoveChordForm({ song, step, onDone }: Props): ReactElement {
  function move(place: Place): void {
    songActions.moveToSyllable(song.id, step.id, place);
    onDone();
  }
  return (
    <>
      <Text tone="muted">{movePrompt(step)}</Text>
      <SyllablePicker song={song} place={placeOf(song, step)} onPick={move} />
    </>
  );
}
