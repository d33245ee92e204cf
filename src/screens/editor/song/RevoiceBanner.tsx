import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import type { Progression } from '../../../lib/model/schema';
import { isOutOfTune } from '../../../lib/model/song/setup';
import { spellTuning } from '../../../lib/model/tunings';
import { stepsOf } from '../../../lib/music';
import { currentTuning, useData } from '../../../lib/state/data';
import { dismissRevoicing } from '../../../lib/state/songActions';

type Props = { song: Progression; onDialog: (dialog: 'revoice') => void };

/** Shows after the player changes their own tuning, until they re-voice or dismiss it. */
export function RevoiceBanner({ song, onDialog }: Props): ReactElement | null {
  const { pitches } = useData(currentTuning);
  if (stepsOf(song).length === 0 || !isOutOfTune(song, pitches)) return null;
  return (
    <Banner
      message={`These shapes are for ${spellTuning(song.pitches)}.`}
      onDismiss={() => dismissRevoicing(song.id)}
    >
      <Button
        label="Re-voice for current tuning"
        variant="plain"
        onPress={() => onDialog('revoice')}
      />
    </Banner>
  );
}
