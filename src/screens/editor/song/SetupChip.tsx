import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { briefCapo, capoLabel } from '../../../lib/model/capo';
import { songKeys, namesOf } from '../../../lib/model/progression/progression';
import { isOutOfTune } from '../../../lib/model/progression/setup';
import type { Progression } from '../../../lib/model/schema';
import { spellTuning, tuningLabel } from '../../../lib/model/tunings';
import { isSameTuning } from '../../../lib/music';
import { currentTuning, useData } from '../../../lib/state/data';
import { acceptSong, settled } from '../../../lib/state/songActions';
import { capitalised, dotted } from '../../../lib/wording';

type Props = { song: Progression; onDialog: (dialog: 'setup' | 'revoice') => void };

/** Says what key the song sounds in, with its capo, and its tuning unless that is the player's own. */
export function SetupChip({ song, onDialog }: Props): ReactElement {
  const { capo, steps, pitches } = song;
  const keys = useMemo(() => songKeys(namesOf({ steps }), capo), [capo, steps]);
  const tuning = useData(
    (data) =>
      !isSameTuning(pitches, currentTuning(data).pitches) && tuningLabel(song, data.tunings),
  );
  const key = keys && `${capo === 0 ? 'Key' : 'Sounds in'} ${keys.sounding}`;
  return (
    <Chip
      label={capitalised(
        dotted(
          keys && (capo === 0 && !tuning ? key : keys.sounding),
          (capo !== 0 || !keys) && briefCapo(capo),
          tuning,
        ),
      )}
      aria-label={`Key, capo and tuning: ${dotted(key, capoLabel(capo), tuning)}`}
      isOn={capo !== 0 || !!tuning}
      opensDialog
      onPress={() => onDialog('setup')}
    />
  );
}

export function EmptySong(props: Props): ReactElement {
  return (
    <Notice
      title="No chords yet"
      detail={'Paste a chord sheet, or type a line:\n| Am7 D7 | Gmaj7 | % |'}
    >
      <SetupChip {...props} />
    </Notice>
  );
}

/** Shows after the player changes their own tuning, until they re-voice or dismiss it. */
export function RevoiceBanner({ song, onDialog }: Props): ReactElement | null {
  const { pitches } = useData(currentTuning);
  if (song.steps.length === 0 || !isOutOfTune(song, pitches)) return null;
  return (
    <Banner
      message={`These shapes are for ${spellTuning(song.pitches)}.`}
      onDismiss={() => acceptSong(settled(song))}
    >
      <Button
        label="Re-voice for current tuning"
        variant="plain"
        onPress={() => onDialog('revoice')}
      />
    </Banner>
  );
}
