import type { ReactElement } from 'react';
import { addStar, removeStar, useIsStarred, type Starrable } from '../../lib/state/stars';
import { showToast } from '../../lib/state/toast';
import { Button, IconButton } from './Button';

export function StarButton({
  shape,
  hasLabel,
}: {
  shape: Starrable | null;
  hasLabel?: boolean;
}): ReactElement {
  const isStarred = useIsStarred(shape);
  function toggle(): void {
    if (!shape) return;
    (isStarred ? removeStar : addStar)(shape);
    showToast(
      isStarred ? 'Taken out of My shapes' : `In My shapes: it now leads for ${shape.chordName}`,
    );
  }
  const shared = {
    icon: isStarred ? 'starred' : 'star',
    disabled: !shape,
    onPress: toggle,
  } as const;
  const label = isStarred ? 'Unstar' : 'Star';
  return hasLabel ? (
    <Button {...shared} label={label} aria-label={`${label} this shape`} isTight />
  ) : (
    <IconButton {...shared} label={`${label} this shape`} tone={isStarred ? 'accent' : 'text'} />
  );
}
