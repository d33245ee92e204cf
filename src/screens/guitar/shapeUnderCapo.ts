import { capoLabel } from '../../lib/model/capo';
import { transposeNames } from '../../lib/music';

/** For the chord that sounds, the one that the hand plays: D under capo 2 is "C shape, capo 2". */
export function shapeUnderCapo(name: string, capo: number): string | undefined {
  return capo === 0 ? undefined : `${transposeNames([name], -capo)[0]} shape, ${capoLabel(capo)}`;
}
