import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { LiveText } from '../../../components/feedback/LiveText';
import { Progress } from '../../../components/feedback/Progress';
import { Dialog } from '../../../components/layout/Dialog';
import { Text } from '../../../components/text/Text';
import { useTask } from '../../../components/hooks/useTask';
import { saveToFolder } from '../../../lib/device/files';
import type { Additions } from '../../../lib/model/appData';
import { pickBackup, restore, type PickedBackup } from '../../../lib/state/backupActions';
import { useData } from '../../../lib/state/data';
import { useProgress } from '../../../lib/state/progress';
import { clearAllData } from '../../../lib/state/resetActions';
import { showToast } from '../../../lib/state/toast';
import { layout } from '../../../lib/theme';
import { counted } from '../../../lib/wording';
import { BackupButtons } from './BackupButtons';
import { RestoreForm } from './RestoreForm';

const TITLES = { backUp: 'Back up', restore: 'Restore a backup', clear: 'Clear all data?' };

/** "2 progressions, 1 set, 1 setting" */
function listOf({ songs, sets, stars, tunings, settings }: Additions): string {
  const kinds = {
    progression: songs,
    set: sets,
    'starred shape': stars,
    tuning: tunings,
    setting: Object.keys(settings),
  };
  return Object.entries(kinds)
    .flatMap(([noun, { length }]) => (length > 0 ? counted(length, noun) : []))
    .join(', ');
}

/**
 * Backing up, restoring and clearing. One dialog serves each from start to end: it keeps other edits
 * out meanwhile, and iOS cannot show its picker or share sheet while one of ours opens or closes.
 */
export function YourData(): ReactElement {
  const isStored = useData((data) => data.status === 'stored');
  const isWorking = useProgress(({ label }) => label !== null);
  const [job, setJob] = useState<keyof typeof TITLES>('backUp');
  const [isOpen, setIsOpen] = useState(false);
  const [found, setFound] = useState<PickedBackup | string | null>(null);
  const picking = useTask(async () => setFound(await pickBackup()), "Couldn't read the file");

  function open(wanted: typeof job): void {
    setJob(wanted);
    setIsOpen(true);
  }

  function close(message?: string): void {
    setIsOpen(false);
    setFound(null);
    if (message) showToast(message);
  }

  const add = (additions: Additions): void =>
    void restore(additions).then(
      () => close(`Restored ${listOf(additions)}`),
      () => setFound("The backup couldn't be saved. The phone may be full."),
    );

  async function clear(): Promise<void> {
    close((await clearAllData()) ? 'All data cleared' : "Couldn't clear the data");
  }

  const forms = {
    backUp: (
      <>
        <Text tone="muted">
          One file holds your progressions, sets, shapes, tunings and settings. Keep it somewhere
          other than this phone.
        </Text>
        <BackupButtons label={saveToFolder ? 'Send the file' : 'Save or send the file'} />
      </>
    ),
    restore: (
      <>
        {typeof found === 'string' ? (
          <LiveText role="alert" tone="danger">{`${found} Nothing was changed.`}</LiveText>
        ) : (
          <Text tone="muted">You will see what it holds before anything is added.</Text>
        )}
        <Button label="Choose a file" icon="file" variant="filled" {...picking} />
      </>
    ),
    clear: (
      <>
        <Text tone="muted">
          {isStored
            ? 'This deletes your progressions, sets, shapes and tunings, and restores the default settings. Only a backup can bring them back.'
            : 'This deletes the saved data that could not be opened, with all that is in it, and starts afresh. It cannot be undone.'}
        </Text>
        {isStored && <BackupButtons label="Back up first" />}
        <View style={layout.row}>
          <Button label="Cancel" onPress={() => close()} style={layout.grow} />
          <Button label="Delete everything" variant="danger" onPress={clear} style={layout.grow} />
        </View>
      </>
    ),
  };

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Button label="Back up" icon="share" onPress={() => open('backUp')} style={layout.fill} />
        <Button label="Restore" icon="file" onPress={() => open('restore')} style={layout.fill} />
      </View>
      <Button label="Clear all data" variant="danger" onPress={() => open('clear')} />
      <Dialog title={TITLES[job]} visible={isOpen} onClose={() => isWorking || close()}>
        <Progress />
        {found && typeof found === 'object' ? (
          !isWorking && <RestoreForm {...found} onRestore={add} />
        ) : (
          // Hidden and not removed, so that the backup's buttons keep their warning.
          <ScrollView style={isWorking && layout.hidden} contentContainerStyle={layout.stack}>
            {forms[job]}
          </ScrollView>
        )}
      </Dialog>
    </View>
  );
}
