import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { TIME_FORMAT } from '../../../components/ProgressionLabel';
import { Row, RowLabel, SwitchRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Additions } from '../../../lib/model/backup/plan';
import { counted } from '../../../lib/model/progression/progression';
import type { Found } from '../../../lib/state/backupActions';

const NAMES_SHOWN = 3;

function some(items: { name: string }[]): string {
  const names = items.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return names.join(', ') + (items.length > NAMES_SHOWN ? '…' : '');
}

function tally(fresh: { name: string }[], known: number): string | undefined {
  const parts = [
    fresh.length > 0 && `${fresh.length} new: ${some(fresh)}`,
    known > 0 && `${known} already here`,
  ];
  return parts.filter(Boolean).join('\n') || undefined;
}

type Props = Found & { onRestore: (additions: Additions) => void };

/** What a backup holds, and what of it will be added. */
export function RestoreForm({ backup, plan, onRestore }: Props): ReactElement {
  const { versions, tunings } = plan;
  const [addsVersions, setAddsVersions] = useState(plan.hasLaterVersion);
  const [addsSettings, setAddsSettings] = useState(true);
  const songs = addsVersions ? [...plan.songs, ...versions] : plan.songs;
  const settings = addsSettings ? plan.settings : {};
  const isEmpty = songs.length + tunings.length + Object.keys(settings).length === 0;
  return (
    <>
      <ScrollView>
        <Text tone="muted">{`Made ${TIME_FORMAT.format(backup.createdAt)}. Nothing here is replaced.`}</Text>
        <Row>
          <RowLabel
            label={counted(backup.songs.length, 'progression')}
            detail={tally(plan.songs, backup.songs.length - plan.songs.length - versions.length)}
          />
        </Row>
        {versions.length > 0 && (
          <SwitchRow
            label={`Keep both versions of ${versions.length}`}
            detail={`Changed here or there. Adds ${some(versions)}`}
            value={addsVersions}
            onChange={setAddsVersions}
          />
        )}
        {backup.tunings.length > 0 && (
          <Row>
            <RowLabel
              label={counted(backup.tunings.length, 'tuning')}
              detail={tally(tunings, backup.tunings.length - tunings.length)}
            />
          </Row>
        )}
        {Object.keys(plan.settings).length > 0 && (
          <SwitchRow
            label="Settings"
            detail="Only those that you have not changed here"
            value={addsSettings}
            onChange={setAddsSettings}
          />
        )}
      </ScrollView>
      <Button
        label={isEmpty ? 'Nothing to add' : 'Add to this app'}
        variant="filled"
        disabled={isEmpty}
        onPress={() => onRestore({ songs, tunings, settings })}
      />
    </>
  );
}
