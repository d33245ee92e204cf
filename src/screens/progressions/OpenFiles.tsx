import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ActionRow } from '../../components/controls/Row';
import { useTask } from '../../components/hooks/useTask';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { Text } from '../../components/text/Text';
import type { Alphabet } from '../../lib/device/files/shared';
import type { SongFile } from '../../lib/model/songFile';
import { openFiles, type AlphabetQuestion, type Summary } from '../../lib/state/fileActions';
import { createProgression } from '../../lib/state/progressionActions';
import { layout } from '../../lib/theme';
import { someOf } from '../../lib/wording';
import { FilesSummary } from './FilesSummary';

type Question = AlphabetQuestion & { answer: (alphabet: Alphabet | null) => void };

/** The button, the question about an older file's alphabet, and for several songs what came of them. */
export function OpenFiles({
  onOpen,
}: {
  onOpen: (id: string, file?: SongFile) => void;
}): ReactElement {
  const [summary, setSummary] = useState<Summary>();
  const [question, setQuestion] = useState<Question>();
  const [percent, setPercent] = useState(0);
  const dialog = useDialogs<'summary' | 'alphabet'>();
  const task = useTask(async () => {
    const opened = await openFiles({
      onProgress: (share) => setPercent(Math.round(100 * share)),
      askAlphabet: (asked) =>
        new Promise((answer) => {
          setQuestion({ ...asked, answer });
          dialog.open('alphabet');
        }),
    }).finally(() => setPercent(0));
    if (!opened) return;
    if ('file' in opened) return onOpen(createProgression(opened.name), opened.file);
    setSummary(opened.summary);
    dialog.open('summary');
  }, "Couldn't open the files");

  const alphabets = question && (
    <ScrollView>
      <Text tone="muted">{`Tap the one in which “${someOf(question.files)}” reads right.`}</Text>
      {question.samples.map(([alphabet, sample]) => (
        <ActionRow
          key={alphabet}
          label={alphabet}
          detail={sample}
          icon="right"
          onPress={() => dialog.closeThen(() => question.answer(alphabet))}
        />
      ))}
    </ScrollView>
  );
  return (
    <>
      <Button
        label={percent > 0 ? `Opening… ${percent}%` : 'Open files'}
        icon="file"
        {...task}
        style={layout.fill}
      />
      <Dialogs
        state={{ ...dialog, onHidden: dialog.onHidden ?? (() => question?.answer(null)) }}
        dialogs={{
          alphabet: ['Which alphabet?', alphabets],
          // It stays open behind a song, and so shows again on the way back.
          summary: ['Files opened', summary && <FilesSummary {...{ summary, onOpen }} />],
        }}
      />
    </>
  );
}
