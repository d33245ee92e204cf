import type { ReactElement } from 'react';
import { briefCapo, capoLabel } from '../../lib/model/capo';
import { CAPO_RANGE } from '../../lib/music';
import { capitalised } from '../../lib/wording';
import { StepperRow } from '../controls/Row';

export function CapoStepper({
  capo,
  onChange,
}: {
  capo: number;
  onChange: (capo: number) => void;
}): ReactElement {
  return (
    <StepperRow
      label="Capo"
      detail={
        capo < 0
          ? `Tuned a ${capoLabel(capo)}`
          : capo === 0
            ? 'Press − to tune down'
            : 'Frets count from it'
      }
      value={capo}
      text={capo === 0 ? 'None' : capo > 0 ? `Fret ${capo}` : capitalised(briefCapo(capo))}
      range={CAPO_RANGE}
      onChange={onChange}
    />
  );
}
