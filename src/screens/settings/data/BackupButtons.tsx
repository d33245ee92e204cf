import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { LiveText } from '../../../components/feedback/LiveText';
import { useTask } from '../../../components/hooks/useTask';
import { saveToFolder, shareText } from '../../../lib/device/files';
import { makeBackup, type BackupFile } from '../../../lib/state/backupActions';
import { showToast } from '../../../lib/state/toast';

const TYPE = 'application/json';
const FAILURE = "Couldn't make the backup";

/** If some data cannot be read, the first press says what the file lacks, and the second saves it. */
export function BackupButtons({ label }: { label: string }): ReactElement {
  const [warning, setWarning] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);
  const [ready, setReady] = useState<BackupFile | null>(null);

  async function handOver(deliver: (file: BackupFile) => Promise<void>): Promise<void> {
    const file = await makeBackup();
    const isFault = typeof file === 'string';
    setIsRefused(isFault);
    setWarning(isFault ? file : file.lacks);
    if (!isFault && (!file.lacks || file.lacks === warning)) await deliver(file);
  }

  // Safari shares only straight after a tap, so a file that took long to make waits for another.
  const share = (file: BackupFile): Promise<void> =>
    shareText(file.name, file.text, TYPE).catch((error) => {
      if (ready || error?.name !== 'NotAllowedError') throw error;
      setReady(file);
    });
  const sharing = useTask(() => (ready ? share(ready) : handOver(share)), FAILURE);
  const saving = useTask(
    () =>
      handOver(async ({ name, text }) => {
        if (await saveToFolder!(name, text, TYPE)) showToast(`Saved ${name}`);
      }),
    FAILURE,
  );
  const ending = warning ? ' anyway' : '';
  return (
    <>
      {warning && (
        <LiveText role="alert" tone="danger">
          {warning}
        </LiveText>
      )}
      {!isRefused && (
        <Button
          label={ready ? 'The file is ready: save it' : label + ending}
          icon="share"
          variant="filled"
          {...sharing}
        />
      )}
      {!isRefused && saveToFolder && (
        <Button label={`Save to a folder${ending}`} icon="file" {...saving} />
      )}
    </>
  );
}
