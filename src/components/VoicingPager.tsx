import type { ReactElement } from 'react';
import {
  bassOf,
  formatShape,
  soundingPitches,
  toneAt,
  type ChordSpec,
  type Voicing,
} from '../lib/music';
import { Pager, type Paging } from './Pager';

type Props = {
  chord: ChordSpec;
  voicing: Voicing;
  pitches: readonly number[];
  paging: Paging;
  /** What the capo makes of the name: "C shape, capo 2". */
  underCapo?: string;
  remark?: string;
};

/** "3 / 27" over the chord's name, its shape and, for an inversion, its bass. */
export function VoicingPager({
  chord,
  voicing,
  pitches,
  paging,
  underCapo,
  remark,
}: Props): ReactElement {
  const bass = toneAt(chord, Math.min(...soundingPitches(voicing.frets, pitches)));
  const parts = [chord.display, ...(underCapo ? [underCapo] : []), formatShape(voicing.frets)];
  if (bass.pitchClass !== bassOf(chord)) parts.push(`${bass.note} in bass`);
  if (remark) parts.push(remark);
  return <Pager paging={paging} noun="voicing" caption={parts.join(' · ')} />;
}
