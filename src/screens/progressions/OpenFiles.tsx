import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ActionRow, Row, RowLabel } from '../../components/controls/Row';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { SectionHeading, Text } from '../../components/text/Text';
import { useTask } from '../../components/hooks/useTask';
import type { SongFile } from '../../lib/model/songFile';
import { openFiles, type Summary } from '../../lib/state/fileActions';
import { useProgress } from '../../lib/state/progress';
import { createProgression } from '../../lib/state/progressionActions';
import { layout } from '../../lib/theme';
import { counted, dotted } from '../../lib/wording';

/** The button, and for several songs the dialog that says what came of them. */
export function OpenFiles({
  onOpen,
}: {
  onOpen: (id: string, file?: SongFile) => void;
}): ReactElement {
  const [summary, setSummary] = useState<Summary | null>(null);
  const dialog = useDialogs<'summary'>();
  const share = useProgress((progress) => (progress.label ? Math.round(100 * progress.share) : 0));
  const task = useTask(async () => {
    const opened = await openFiles();
    if (!opened) return;
    if ('file' in opened) return onOpen(createProgression(opened.name), opened.file);
    setSummary(opened.summary);
    dialog.open('summary');
  }, "Couldn't open the files");

  function open(id: string): void {
    dialog.close();
    onOpen(id);
  }

  const form = summary && (
    <>
      <Text>
        {dotted(
          `Added ${counted(summary.added, 'song')}`,
          summary.known > 0 && `${summary.known} already here`,
        )}
      </Text>
      <SectionHeading>
        {summary.doubts.length > 0 ? `To look at: ${summary.doubts.length}` : 'Every line was read'}
      </SectionHeading>
      <FlatList
        data={summary.doubts}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: { id, name, doubts } }) =>
          id ? (
            <ActionRow label={name} detail={doubts} icon="right" onPress={() => open(id)} />
          ) : (
            <Row>
              <RowLabel label={name} detail={`Not added. ${doubts}`} />
            </Row>
          )
        }
      />
    </>
  );
  return (
    <>
      <Button
        label={task.busy && share > 0 ? `Opening… ${share}%` : 'Open files'}
        icon="file"
        {...task}
        style={layout.fill}
      />
      <Dialogs state={dialog} dialogs={{ summary: ['Files opened', form] }} />
    </>
  );
}
