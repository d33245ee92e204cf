import type { ReactElement } from 'react';
import { star, unstar, useIsStarred, type Starrable } from '../../lib/state/stars';
import { Button, IconButton } from './Button';

type Props = {
  shape: Starrable | null;
  capo: number;
  hasLabel?: boolean;
  onUnstar?: () => void;
};

export function StarButton({ shape, capo, hasLabel, onUnstar }: Props): ReactElement {
  const isStarred = useIsStarred(shape);
  function toggle(): void {
    if (!shape) return;
    if (!isStarred) return star(shape, capo);
    onUnstar?.();
    unstar(shape);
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
