import { useMemo, type ReactElement } from 'react';
import { Chip } from '../../../components/controls/Chip';
import { briefCapo, capoLabel } from '../../../lib/model/capo';
import type { Progression } from '../../../lib/model/schema';
import { songKeys } from '../../../lib/model/song/keys';
import { tuningLabel } from '../../../lib/model/tunings';
import { isSameTuning } from '../../../lib/music';
import { currentTuning, useData } from '../../../lib/state/data';
import { capitalised, dotted } from '../../../lib/wording';

type Props = { song: Progression; onDialog: (dialog: 'setup') => void };

/** Says what key the song sounds in, with its capo, and its tuning unless that is the player's own. */
export function SetupChip({ song, onDialog }: Props): ReactElement {
  const { capo, pitches } = song;
  const keys = useMemo(() => songKeys(song), [song]);
  const tuning = useData(
    (data) =>
      !isSameTuning(pitches, currentTuning(data).pitches) && tuningLabel(song, data.tunings),
  );
  const key = keys && `${capo === 0 ? 'Key' : 'Sounds in'} ${keys.sounding}`;
  // In the order that is shown, so that voice control finds the chip by its words.
  const guitar = capo === 0 ? [tuning, capoLabel(capo)] : [capoLabel(capo), tuning];
  return (
    <Chip
      label={capitalised(
        dotted(
          keys ? (capo === 0 && !tuning ? key : keys.sounding) : 'Choose a key',
          capo !== 0 && briefCapo(capo),
          tuning,
        ),
      )}
      aria-label={`Key, capo and tuning: ${dotted(key ?? 'Choose a key', ...guitar)}`}
      isOn={capo !== 0 || !!tuning}
      opensDialog
      onPress={() => onDialog('setup')}
    />
  );
}
