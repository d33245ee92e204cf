import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useLeaveGuard } from '../../../components/hooks/useLeaveGuard';
import { ConfirmDialog } from '../../../components/layout/ConfirmDialog';
import { Footer } from '../../../components/layout/Screen';
import type { Progression } from '../../../lib/model/schema';
import type { Purpose } from '../../../lib/model/song/entry';
import { offersAfter } from '../../../lib/model/song/keys';
import { stepOf } from '../../../lib/model/song/timeline';
import { stepsOf } from '../../../lib/music';
import { layout } from '../../../lib/theme';
import { RepeatNote } from '../sections/RepeatNote';
import { EntryField } from './EntryField';
import { Preview } from './preview/Preview';
import { actionFor, promptFor } from './prompts';
import { isChanged, type Entry } from './useEntry';

/** The names that come before the place where the text will go. */
function namesBefore(song: Progression, purpose: Purpose): string[] {
  const position = 'step' in purpose ? stepOf(song, purpose.step.id)?.position : undefined;
  return stepsOf(song)
    .slice(0, position === undefined ? undefined : position + Number(purpose.kind === 'after'))
    .flatMap(({ chordName }) => chordName ?? []);
}

type Props = { song: Progression; entry: Entry; canFocus: boolean };

/** The field, or the preview of what it holds. It asks before typed text is thrown away. */
export function EntryPanel({ song, entry, canFocus }: Props): ReactElement {
  const { purpose, redo, review } = entry.draft!;
  const [isAsking, setIsAsking] = useState(false);
  const offers = useMemo(() => offersAfter(song, namesBefore(song, purpose)), [song, purpose]);
  const hasText = isChanged(entry.draft!);
  useLeaveGuard(hasText, () => setIsAsking(true));
  useEffect(() => {
    if (review) Keyboard.dismiss();
  }, [review]);

  return (
    <>
      {'step' in purpose && !purpose.isThroughout && (
        <RepeatNote song={song} step={stepOf(song, purpose.step.id)} />
      )}
      {review ? (
        <>
          <Preview {...{ song, review, entry }} />
          <Footer>
            <Button label="Edit text" onPress={entry.revise} style={layout.grow} />
            <Button
              label={redo ? 'Use this reading' : actionFor(purpose, review.chords)}
              variant="filled"
              onPress={entry.submit}
              style={layout.grow}
            />
          </Footer>
        </>
      ) : (
        <EntryField
          {...{ entry, offers, canFocus }}
          prompt={promptFor(purpose, song)}
          onClose={() => (hasText ? setIsAsking(true) : entry.close())}
        />
      )}
      <ConfirmDialog
        title="Discard what you typed?"
        message="It is not in the song yet."
        action="Discard"
        visible={isAsking}
        onConfirm={entry.close}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
