import { memo, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useTask } from '../../components/useTask';
import { isHeldByPins, optimize, revoice } from '../../lib/model/progression/shapeEdits';
import type { Progression } from '../../lib/model/schema';
import { isSameTuning, spellTuning } from '../../lib/model/tunings';
import { currentTuning, useData } from '../../lib/state/data';
import { editSong } from '../../lib/state/songEdits';
import { showToast } from '../../lib/state/toast';
import { counted } from '../../lib/wording';

function optimizeAndReport(id: string): void {
  editSong(id, (song, limits) => {
    const smooth = optimize(song, limits);
    const changed = smooth.steps.filter((step, at) => step !== song.steps[at]).length;
    if (changed > 0) showToast(`Changed ${counted(changed, 'chord')}`);
    else if (isHeldByPins(song, limits))
      showToast('Nothing changed: unpin a chord to get smoother shapes');
    else showToast('Nothing changed: these are already the smoothest');
    return smooth;
  });
}

export const OptimizeButton = memo(function OptimizeButton({
  id,
  disabled,
}: {
  id: string;
  disabled: boolean;
}): ReactElement {
  const press = useTask(() => optimizeAndReport(id), "Couldn't optimize");
  return (
    <Button
      label="Optimize"
      aria-label="Optimize voicings"
      variant="plain"
      disabled={disabled}
      {...press}
    />
  );
});

export function RevoiceBanner({ song }: { song: Progression }): ReactElement | null {
  const tuning = useData(currentTuning);
  const press = useTask(() => editSong(song.id, revoice(tuning)), "Couldn't re-voice");
  if (isSameTuning(song.pitches, tuning.pitches)) return null;
  return (
    <Banner message={`These shapes are for ${spellTuning(song.pitches)}. New ones clear the pins.`}>
      <Button label="Re-voice for current tuning" variant="plain" {...press} />
    </Banner>
  );
}
