import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Footer } from '../../../components/Screen';
import { differentNames } from '../../../lib/model/progression/progression';
import type { Progression } from '../../../lib/model/schema';
import { layout } from '../../../lib/theme';
import { EntryField } from './EntryField';
import { Preview } from './Preview';
import { actionFor } from './purposes';
import type { Entry } from './useEntry';

const MAX_CHIPS = 24;

/** The field, or the preview of what it holds. It asks before typed text is thrown away. */
export function EntryPanel({ song, entry }: { song: Progression; entry: Entry }): ReactElement {
  const { purpose, start, text, review } = entry.draft!;
  const [isAsking, setIsAsking] = useState(false);
  const hasText = text.trim() !== start.trim();
  usePreventRemove(hasText, () => setIsAsking(true));
  useEffect(() => {
    if (review) Keyboard.dismiss();
  }, [review]);

  return (
    <>
      {review ? (
        <>
          <Preview
            {...review}
            takesDetails={purpose.kind === 'rewrite' || song.steps.length === 0}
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
          chords={differentNames(song.steps).slice(0, MAX_CHIPS)}
          onClose={() => (hasText ? setIsAsking(true) : entry.close())}
        />
      )}
      <ConfirmSheet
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
