import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { arpeggio, strum } from '../../lib/audio/phrases';
import { playPhrase } from '../../lib/audio/player';
import { soundingPitches, type Voicing } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { layout } from '../../lib/theme';

type Props = { voicing: Voicing | undefined; pitches: readonly number[] };

export function PlayButtons({ voicing, pitches }: Props): ReactElement {
  const { strumMs, arpMs } = useData((data) => data.settings);
  const notes = soundingPitches(voicing?.frets ?? [], pitches);
  const shared = { disabled: !voicing, repeats: true, style: layout.fill };
  return (
    <>
      <Button
        label="Play Strum"
        icon="play"
        variant="filled"
        onPress={() => playPhrase(strum(notes, strumMs))}
        {...shared}
      />
      <Button
        label="Play Arpeggio"
        icon="arpeggio"
        onPress={() => playPhrase(arpeggio(notes, arpMs))}
        {...shared}
      />
    </>
  );
}
