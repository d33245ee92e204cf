import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../controls/Chip';
import { Dialog } from '../layout/Dialog';
import { briefCapo, capoLabel } from '../../lib/model/capo';
import { currentTuning, useData } from '../../lib/state/data';
import { setCapo, useLookup } from '../../lib/state/lookup';
import { CapoStepper } from './CapoStepper';
import { MyTuningList } from './TuningList';

/** A long name would crowd the rest of the header out. */
const MAX_WIDTH = 220;

/** Shows the tuning and capo of Chords and Identify, and opens the dialog that changes them. */
export const GuitarChip = memo(function GuitarChip(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = useData(currentTuning);
  const capo = useLookup((lookup) => lookup.capo);
  return (
    <>
      <Chip
        label={name}
        ending={capo === 0 ? undefined : `· ${briefCapo(capo)}`}
        aria-label={`Tuning and capo: ${name}, ${capoLabel(capo)}`}
        isOn={capo !== 0}
        opensDialog
        style={{ maxWidth: MAX_WIDTH }}
        onPress={() => setIsOpen(true)}
      />
      <Dialog title="Tuning and capo" visible={isOpen} onClose={() => setIsOpen(false)}>
        <CapoStepper capo={capo} onChange={setCapo} />
        <ScrollView>
          <MyTuningList />
        </ScrollView>
      </Dialog>
    </>
  );
});
