import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useLeaveGuard } from '../../../components/hooks/useLeaveGuard';
import { ConfirmDialog } from '../../../components/layout/ConfirmDialog';
import { Footer } from '../../../components/layout/Screen';
import type { Progression } from '../../../lib/model/schema';
import { chordOf, namesOf } from '../../../lib/model/song/chordNames';
import { stepOf } from '../../../lib/model/song/timeline';
import { chordsOfKey, findKey } from '../../../lib/music';
import { layout } from '../../../lib/theme';
import { RepeatNote } from '../sections/RepeatNote';
import { EntryField } from './EntryField';
import { Preview } from './preview/Preview';
import { actionFor, promptFor } from './prompts';
import { isChanged, type Entry } from './useEntry';

const MAX_CHIPS = 24;

/** The song's own chords, then the rest of its key's. An empty song is offered the key of G. */
function chordsToOffer(song: Progression): string[] {
  const names = namesOf(song);
  const chords = names.flatMap((name) => chordOf(name) ?? []);
  const key = chords.length > 0 ? findKey(chords) : { tonic: 7, isMinor: false };
  return [...new Set([...[...new Set(names)].slice(0, MAX_CHIPS), ...chordsOfKey(key)])];
}

/** The field, or the preview of what it holds. It asks before typed text is thrown away. */
export function EntryPanel({ song, entry }: { song: Progression; entry: Entry }): ReactElement {
  const { purpose, redo, review } = entry.draft!;
  const [isAsking, setIsAsking] = useState(false);
  const chords = useMemo(() => chordsToOffer(song), [song]);
  const hasText = isChanged(entry.draft!);
  useLeaveGuard(hasText, () => setIsAsking(true));
  useEffect(() => {
    if (review) Keyboard.dismiss();
  }, [review]);

  return (
    <>
      {'step' in purpose && <RepeatNote song={song} step={stepOf(song, purpose.step.id)} />}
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
          entry={entry}
          prompt={promptFor(purpose, song)}
          chords={chords}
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
