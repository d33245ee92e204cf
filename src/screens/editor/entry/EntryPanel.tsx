import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useLeaveGuard } from '../../../components/hooks/useLeaveGuard';
import { ConfirmDialog } from '../../../components/layout/ConfirmDialog';
import { Footer } from '../../../components/layout/Screen';
import { namesOf } from '../../../lib/model/progression/progression';
import { chordOf } from '../../../lib/model/progression/steps';
import type { Progression } from '../../../lib/model/schema';
import { chordsOfKey, findKey } from '../../../lib/music';
import { layout } from '../../../lib/theme';
import { EntryField } from './EntryField';
import { Preview } from './Preview';
import { actionFor } from './prompts';
import type { Entry } from './useEntry';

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
  const { purpose, start, text, review } = entry.draft!;
  const [isAsking, setIsAsking] = useState(false);
  const chords = useMemo(() => chordsToOffer(song), [song]);
  const hasText = text.trim() !== start.trim();
  useLeaveGuard(hasText, () => setIsAsking(true));
  useEffect(() => {
    if (review) Keyboard.dismiss();
  }, [review]);

  return (
    <>
      {review ? (
        <>
          <Preview
            song={song}
            review={review}
            takesDetails={
              purpose.kind === 'rewrite' ||
              song.steps.length === 0 ||
              review.chart.steps.length === 0
            }
            onNotation={entry.readAs}
          />
          <Footer>
            <Button label="Edit text" onPress={entry.revise} style={layout.grow} />
            <Button
              label={actionFor(purpose, review.chart.steps.length)}
              variant="filled"
              onPress={entry.submit}
              style={layout.grow}
            />
          </Footer>
        </>
      ) : (
        <EntryField
          entry={entry}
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
