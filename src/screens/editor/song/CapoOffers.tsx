import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { steady } from '../../../components/layout/steady';
import { hard } from '../../../components/song/wrapWords';
import { SectionHeading } from '../../../components/text/Text';
import { capoLabel } from '../../../lib/model/capo';
import { barresUnder, capoOffers, type SetUpSong } from '../../../lib/model/song/capoOffers';
import { useHand } from '../../../lib/state/data';
import { capitalised, counted, dotted } from '../../../lib/wording';

const PAUSE_MS = 300;
const NAMES_SHOWN = 5;

type Props = SetUpSong & { onAccept: (capo: number) => void };

/** The capos with the easiest shapes for the song's sound. */
export const CapoOffers = steady(function CapoOffers({
  base,
  setup,
  result,
  onAccept,
}: Props): ReactElement {
  // Ranking searches every chord under every capo, so it waits for a pause in the edits.
  const [ranked, setRanked] = useState({ base, setup, result });
  useEffect(() => {
    const timer = setTimeout(() => setRanked({ base, setup, result }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [base, setup, result]);
  const hand = useHand();
  const offers = useMemo(() => capoOffers(ranked.result, hand), [ranked, hand]);
  // Counting voices the song under each capo, so it waits until the dialog is drawn.
  const isDrawn = useAfterPaint(true);
  const counts = useMemo(
    () => offers.map(({ capo }) => (isDrawn ? barresUnder(capo, ranked, hand) : null)),
    [offers, ranked, hand, isDrawn],
  );
  // The song's own capo stays among them, so that their number and the dialog's height hold still.
  return (
    <>
      {offers.length > 0 && <SectionHeading>The same sound, in these shapes</SectionHeading>}
      {offers.map(({ capo, names }, at) => (
        <Button
          key={capo}
          label={dotted(
            `${capitalised(capoLabel(capo))}: ${names.slice(0, NAMES_SHOWN).join(' ')}${names.length > NAMES_SHOWN ? '…' : ''}`,
            counts[at] !== null && hard(counts[at] > 0 ? counted(counts[at], 'barre') : 'no barre'),
          )}
          variant={capo === result.capo ? 'active' : 'outlined'}
          onPress={() => onAccept(capo)}
        />
      ))}
    </>
  );
});
