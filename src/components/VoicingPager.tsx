import { useState, type ReactElement } from 'react';
import {
  describeVoicing,
  formatShape,
  isPlayable,
  type ChordSpec,
  type Voicing,
} from '../lib/music';
import { FamilyChips, type FamilyChoice } from './FamilyChips';
import { Pager, type Paging } from './Pager';
import { Sheet } from './Sheet';
import { VoicingGrid } from './VoicingGrid';

type Props = FamilyChoice & {
  /** The chord that the list is for. */
  chord: ChordSpec;
  voicings: Voicing[];
  voicing: Voicing;
  /** The chord that the shape on the board is, which an edit can change. Null if it has no name. */
  named: ChordSpec | null;
  pitches: readonly number[];
  leftHanded: boolean;
  paging: Paging;
  /** What the capo makes of the name: "C shape, capo 2". */
  underCapo?: string;
  isBeside?: boolean;
};

/** "3 / 27" over what the shape is. The count opens the grid. */
export function VoicingPager({
  chord,
  voicings,
  voicing,
  named,
  pitches,
  leftHanded,
  paging,
  underCapo,
  isBeside,
  ...choice
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const kind = !isPlayable(voicing.frets)
    ? ['too hard for one hand']
    : named
      ? describeVoicing(voicing, named, pitches)
      : [];
  const caption = [
    named?.display ?? 'No named chord',
    underCapo,
    formatShape(voicing.frets),
    ...kind,
  ];

  function choose(index: number): void {
    paging.onChange(index);
    setIsOpen(false);
  }

  return (
    <>
      <Pager
        paging={paging}
        noun="voicing"
        caption={caption.filter(Boolean).join(' · ')}
        isBeside={isBeside}
        onOpen={() => setIsOpen(true)}
      />
      <Sheet title={chord.display} visible={isOpen} onClose={() => setIsOpen(false)}>
        <FamilyChips chord={chord} {...choice} />
        <VoicingGrid
          {...{ chord, voicings, pitches, leftHanded }}
          index={paging.index}
          onChoose={choose}
        />
      </Sheet>
    </>
  );
}
