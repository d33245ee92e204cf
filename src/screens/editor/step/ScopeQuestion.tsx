import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import type { Progression } from '../../../lib/model/schema';
import { isMisnamed } from '../../../lib/model/song/chordNames';
import type { Scope } from '../../../lib/model/song/pins';
import type { Step } from '../../../lib/music';
import { songActions } from '../../../lib/state/songActions';
import { star } from '../../../lib/state/stars';
import type { ShapeChoice } from './useShapeChoice';

type Props = { song: Progression; step: Step; choice: ShapeChoice };

/** Asks how far a shape that was just chosen should go. */
export function ScopeQuestion({ song, step, choice: { question, ask } }: Props): ReactElement {
  function answer(scope: Scope): void {
    songActions.setScope(song.id, step.id, scope);
    ask(scope === 'everywhere' && !isMisnamed(step, song.pitches) ? 'star' : null);
  }
  function starEverywhere(): void {
    star({ chordName: step.chordName!, voicing: step.voicing!, pitches: song.pitches }, song.capo);
    ask(null);
  }
  return question === 'scope' ? (
    <>
      <Button label="Everywhere in this song" isTight onPress={() => answer('everywhere')} />
      <Button label="Only here" isTight onPress={() => answer('here')} />
    </>
  ) : (
    <>
      <Button label="In all my songs" icon="star" isTight onPress={starEverywhere} />
      <Button label="Just this one" isTight onPress={() => ask(null)} />
    </>
  );
}
