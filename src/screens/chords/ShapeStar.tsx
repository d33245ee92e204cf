import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StarButton } from '../../components/controls/StarButton';
import type { ShownChord } from '../../lib/model/song/shownChord';
import { keepOnBoard } from '../../lib/state/lookup';
import { starrableOf } from '../../lib/state/stars';
import { useToast } from '../../lib/state/toast';
import { size } from '../../lib/theme';

/** The star of the shape on the board. After an unstar it gives way to Undo. */
export function ShapeStar({
  shown,
  capo,
}: {
  shown: ShownChord | null;
  capo: number;
}): ReactElement {
  const hasUndo = useToast(({ message, undo }) => !!message && !!undo);
  return hasUndo ? (
    <View style={{ width: size.touch }} />
  ) : (
    <StarButton
      shape={shown && starrableOf(shown)}
      capo={capo}
      onUnstar={() => shown && keepOnBoard(shown)}
    />
  );
}
