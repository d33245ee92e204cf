import type { ReactElement } from 'react';
import {
  describeVoicing,
  formatShape,
  MAX_SPAN,
  spanOf,
  type ChordSpec,
  type Voicing,
} from '../../lib/music';
import { dotted } from '../../lib/wording';
import { Pager, type Paging } from '../controls/Pager';

type Props = {
  voicing: Voicing;
  /** The chord that the shape is, which an edit can change. Null if it has no name. */
  named: ChordSpec | null;
  pitches: readonly number[];
  paging: Paging;
  /** What a capo makes of the name. `shape` says which chord's shape it is, so no other is named. */
  underCapo?: { shape?: string; sound?: string };
  remark?: string;
  onOpen: () => void;
};

/** "3 / 27" over what the shape is. The count opens the grid. */
export function VoicingPager({
  voicing,
  named,
  pitches,
  paging,
  underCapo,
  remark,
  onOpen,
}: Props): ReactElement {
  const isHard =
    spanOf(voicing.frets) > MAX_SPAN ||
    voicing.frets.some((fret, string) => fret && !voicing.fingers[string]);
  const description = named && !isHard ? describeVoicing(voicing, named, pitches) : undefined;
  const caption = dotted(
    named?.display ?? 'No named chord',
    underCapo?.sound,
    formatShape(voicing.frets),
    isHard && 'too hard for one hand',
    underCapo?.shape ?? [description?.kind, description?.place].filter(Boolean).join(', '),
    description?.bass,
    remark,
  );
  return <Pager noun="voicing" {...{ paging, caption, onOpen }} />;
}
