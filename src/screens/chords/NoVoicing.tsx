import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { FAMILY_NAMES } from '../../components/voicings/FamilyGrid';
import { aboveCapo } from '../../lib/model/capo';
import { RANGES } from '../../lib/model/ranges';
import {
  pitchNameIn,
  relaxLimits,
  toneAt,
  type ChordSpec,
  type Filters,
  type HandLimits,
} from '../../lib/music';
import { useData } from '../../lib/state/data';
import { narrow, NO_NARROWING, useGuitar } from '../../lib/state/lookup';
import { changeSettings } from '../../lib/state/settingsActions';

const LIMITS = { maxFret: RANGES.maxFret.max, maxStretch: RANGES.maxStretch.max };

function relaxTo(limits: HandLimits): void {
  narrow(NO_NARROWING);
  void changeSettings(limits);
}

export function NoVoicing({
  chord,
  filters,
}: {
  chord: ChordSpec;
  filters: Filters;
}): ReactElement {
  const neckLength = useData((data) => data.settings.maxFret);
  const { minFret, maxFret, maxStretch, rootInBass, family, strings, bass, top } = filters;
  const { capo, openStrings: pitches } = useGuitar();
  const relaxed = useMemo(() => {
    const from = aboveCapo({ maxFret: neckLength, maxStretch }, capo);
    const found = relaxLimits(chord, pitches, from, aboveCapo(LIMITS, capo));
    return found && { ...found, maxFret: neckLength + found.maxFret - from.maxFret };
  }, [chord, pitches, neckLength, maxStretch, capo]);
  if (!relaxed) {
    return (
      <Banner
        message={`${chord.display} has no playable voicing in this tuning, whatever the filters. Try it with fewer tones.`}
      />
    );
  }
  const rules = [
    family && ` among ${FAMILY_NAMES[family]} shapes`,
    strings && ' on those strings',
    bass !== null && ` over ${toneAt(chord, bass).note}`,
    rootInBass && ' with the root in the bass',
    top !== null && ` with ${pitchNameIn(chord, top)} on top`,
  ];
  const saved = [
    relaxed.maxFret !== neckLength && `neck length to ${relaxed.maxFret}`,
    relaxed.maxStretch !== maxStretch && `stretch to ${relaxed.maxStretch}`,
  ].filter(Boolean);
  const warning = saved.length > 0 ? `. Relaxing also sets your saved ${saved.join(' and ')}.` : '';
  return (
    <Banner
      message={`No voicing within frets ${minFret}–${maxFret} and span ${maxStretch}${rules.filter(Boolean).join('')}${warning}`}
    >
      <Button label="Relax filters" onPress={() => relaxTo(relaxed)} />
    </Banner>
  );
}
