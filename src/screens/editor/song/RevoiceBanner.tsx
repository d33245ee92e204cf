import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { isOutOfTune } from '../../../lib/model/progression/setup';
import type { Progression } from '../../../lib/model/schema';
import { spellTuning } from '../../../lib/model/tunings';
import { currentTuning, useData } from '../../../lib/state/data';
import { acceptSong, withTuningAccepted } from '../../../lib/state/songActions';

type Props = { song: Progression; onDialog: (dialog: 'revoice') => void };

/** Shows after the player changes their own tuning, until they re-voice or dismiss it. */
export function RevoiceBanner({ song, onDialog }: Props): ReactElement | null {
  const { pitches } = useData(currentTuning);
  if (song.steps.length === 0 || !isOutOfTune(song, pitches)) return null;
  return (
    <Banner
      message={`These shapes are for ${spellTuning(song.pitches)}.`}
      onDismiss={() => acceptSong(withTuningAccepted(song))}
    >
      <Button
        label="Re-voice for current tuning"
        variant="plain"
        onPress={() => onDialog('revoice')}
      />
    </Banner>
  );
}
