import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { countChords, isInTuning, type Progression } from '../../lib/model/progressions';
import { spellTuning } from '../../lib/model/tunings';
import { currentTuning, useData } from '../../lib/state/data';
import { optimizeProgression, revoiceProgression } from '../../lib/state/progressionActions';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';

/** Button props that draw a spinner first, since the solver then holds the JavaScript thread. */
function useSlowPress(work: () => void): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);
  function onPress(): void {
    if (busy) return;
    setBusy(true);
    requestAnimationFrame(() =>
      setTimeout(() => {
        work();
        setBusy(false);
      }),
    );
  }
  return { busy, onPress };
}

export function OptimizeButton({ id, disabled }: { id: string; disabled: boolean }): ReactElement {
  const press = useSlowPress(() => {
    const outcome = optimizeProgression(id);
    if (outcome === 'pins') showToast('Nothing changed: unpin a chord to get smoother shapes');
    else if (outcome === 0) showToast('Nothing changed: these are already the smoothest');
    else showToast(`Changed ${countChords(outcome)}`);
  });
  return <Button label="Optimize voicings" disabled={disabled} style={layout.grow} {...press} />;
}

export function RevoiceBanner({ progression }: { progression: Progression }): ReactElement | null {
  const tuning = useData(currentTuning);
  const press = useSlowPress(() => revoiceProgression(progression.id));
  if (isInTuning(progression, tuning.pitches)) return null;
  return (
    <Banner
      message={`These shapes are for ${spellTuning(progression.pitches)}. Re-voicing for ${tuning.name} replaces them and clears the pins.`}
    >
      <Button label="Re-voice for current tuning" {...press} />
    </Banner>
  );
}
