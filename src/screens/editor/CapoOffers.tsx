import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/Text';
import { capoLabel } from '../../lib/model/capo';
import { bestCapos, shapesUnder } from '../../lib/model/progression/capoOffers';
import type { Progression } from '../../lib/model/schema';
import { capitalised } from '../../lib/wording';

const PAUSE_MS = 300;

type Props = { song: Progression; onAccept: (capo: number) => void };

/** The capos with the easiest shapes for the song's sound. */
export const CapoOffers = memo(function CapoOffers({ song, onAccept }: Props): ReactElement {
  // Ranking searches every chord under every capo, so it waits for a pause in the edits.
  const [settled, setSettled] = useState(song);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(song), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [song]);
  const offers = useMemo(() => bestCapos(settled), [settled]).filter((fret) => fret !== song.capo);
  return (
    <>
      {offers.length > 0 && <SectionHeading>The same sound, in these shapes</SectionHeading>}
      {offers.map((offer) => (
        <Button
          key={offer}
          label={`${capitalised(capoLabel(offer))}: ${shapesUnder(song, offer).join(' ')}`}
          onPress={() => onAccept(offer)}
        />
      ))}
    </>
  );
});
