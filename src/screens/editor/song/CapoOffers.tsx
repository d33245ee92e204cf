import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { steady } from '../../../components/layout/steady';
import { SectionHeading } from '../../../components/text/Text';
import { capoLabel } from '../../../lib/model/capo';
import type { Progression } from '../../../lib/model/schema';
import { capoOffers } from '../../../lib/model/song/capoOffers';
import { useHand } from '../../../lib/state/data';
import { capitalised, counted, dotted } from '../../../lib/wording';

const PAUSE_MS = 300;
const NAMES_SHOWN = 5;

type Props = { song: Progression; onAccept: (capo: number) => void };

/** The capos with the easiest shapes for the song's sound. */
export const CapoOffers = steady(function CapoOffers({ song, onAccept }: Props): ReactElement {
  // Ranking searches every chord under every capo, so it waits for a pause in the edits.
  const [ranked, setRanked] = useState(song);
  useEffect(() => {
    const timer = setTimeout(() => setRanked(song), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [song]);
  const hand = useHand();
  const offers = useMemo(() => capoOffers(ranked, hand), [ranked, hand]);
  // The song's own capo stays among them, so that their number and the dialog's height hold still.
  return (
    <>
      {offers.length > 0 && <SectionHeading>The same sound, in these shapes</SectionHeading>}
      {offers.map(({ capo, names, barres }) => (
        <Button
          key={capo}
          label={dotted(
            `${capitalised(capoLabel(capo))}: ${names.slice(0, NAMES_SHOWN).join(' ')}`,
            barres !== null && (barres > 0 ? counted(barres, 'barre') : 'no barre'),
          )}
          variant={capo === song.capo ? 'active' : 'outlined'}
          onPress={() => onAccept(capo)}
        />
      ))}
    </>
  );
});
