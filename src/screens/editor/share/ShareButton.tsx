import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useTask } from '../../../components/useTask';
import { print, sharePdf, shareText } from '../../../lib/files';
import type { Printable } from '../../../lib/files/shared';
import { fileName } from '../../../lib/model/names';
import { toShapedChart } from '../../../lib/model/progression/progression';
import { PAPERS } from '../../../lib/model/ranges';
import type { Progression } from '../../../lib/model/schema';
import { writeChordPro } from '../../../lib/music';
import { useData } from '../../../lib/state/data';
import { changeSettings } from '../../../lib/state/settingsActions';
import { layout } from '../../../lib/theme';
import { songPage } from './songPage';

/** It stays open while the phone's own sheet is up: iOS cannot show one from a sheet that is closing. */
function ShareForm({ id }: { id: string }): ReactElement {
  const { settings, tunings, opened } = useData();
  const song = opened[id] as Progression;
  const page = (): Printable => songPage(song, settings, tunings);
  const pdf = useTask(
    () => sharePdf?.(fileName(song.name, 'pdf'), page()),
    "Couldn't share the PDF",
  );
  const paper = useTask(() => print(page()), "Couldn't print");
  const chordPro = useTask(
    () =>
      shareText(
        fileName(song.name, 'cho'),
        writeChordPro(toShapedChart(song)),
        'application/x-chordpro',
      ),
    "Couldn't share the file",
  );
  return (
    <ScrollView contentContainerStyle={layout.stack}>
      <Segmented
        label="Paper"
        options={PAPERS}
        value={settings.paper}
        onChange={(size) => changeSettings({ paper: size })}
      />
      {sharePdf && <Button label="Share as PDF" icon="share" variant="filled" {...pdf} />}
      <Button
        label={sharePdf ? 'Print' : 'Print or save as PDF'}
        icon="print"
        variant={sharePdf ? 'outlined' : 'filled'}
        {...paper}
      />
      <Button label="Share as ChordPro" icon="file" {...chordPro} />
      <Text variant="caption" tone="muted">
        ChordPro opens in this app, with your shapes and fingers, and in other songbooks.
      </Text>
    </ScrollView>
  );
}

export const ShareButton = memo(function ShareButton({ id }: { id: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasChords = useData((data) => !!data.opened[id]?.steps.length);
  return (
    <>
      <IconButton
        label="Print or share"
        icon="share"
        disabled={!hasChords}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Print or share" visible={isOpen} onClose={() => setIsOpen(false)}>
        <ShareForm id={id} />
      </Sheet>
    </>
  );
});
