import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Row, RowLabel, SwitchRow } from '../../../components/controls/Row';
import { Text } from '../../../components/text/Text';
import type { Additions } from '../../../lib/model/appData';
import type { PickedBackup } from '../../../lib/state/backupActions';
import { counted, someOf, TIME_FORMAT } from '../../../lib/wording';

function tally(
  fresh: { name: string }[],
  known: number,
  remark?: string | false,
): string | undefined {
  const parts = [
    fresh.length > 0 && `${fresh.length} new: ${someOf(fresh)}`,
    known > 0 && `${known} already here`,
    remark,
  ];
  return parts.filter(Boolean).join('\n') || undefined;
}

type Props = PickedBackup & { onRestore: (additions: Additions) => void };

/** What a backup holds, and what of it will be added. */
export function RestoreForm({ backup, plan, onRestore }: Props): ReactElement {
  const { versions, tunings, stars } = plan;
  const [addsVersions, setAddsVersions] = useState(true);
  const [addsSettings, setAddsSettings] = useState(true);
  const songs = addsVersions ? [...plan.songs, ...versions] : plan.songs;
  const sets = addsVersions ? plan.sets : plan.setsWithoutVersions;
  const settings = addsSettings ? plan.settings : {};
  const isEmpty = [songs, tunings, sets, stars, Object.keys(settings)].flat().length === 0;
  const replaced =
    Object.keys(settings).length > 0
      ? 'Of what is here, only settings are replaced.'
      : 'Nothing here is replaced.';
  const refingered =
    plan.refingered > 0 &&
    `${plan.refingered} with other fingers than yours: both are kept, and yours come first`;
  const renamed = plan.renamedTunings.map(({ name, here }) => `${name} is here as ${here}`);
  const others = [
    ['set', backup.sets.length, sets],
    [
      'starred shape',
      backup.stars.length,
      stars.map(({ chordName }) => ({ name: chordName })),
      refingered,
    ],
    ['tuning', backup.tunings.length, tunings, renamed.join('\n')],
  ] as const;
  return (
    <>
      <ScrollView>
        <Text tone="muted">{`Made ${TIME_FORMAT.format(backup.createdAt)}. ${replaced}`}</Text>
        {backup.damaged > 0 && (
          <Text tone="danger">{`This backup is damaged, in ${counted(backup.damaged, 'progression')}. The rest can be added.`}</Text>
        )}
        <Row>
          <RowLabel
            label={counted(backup.songs.length, 'progression')}
            detail={tally(plan.songs, backup.songs.length - plan.songs.length - versions.length)}
          />
        </Row>
        {versions.length > 0 && (
          <SwitchRow
            label={`Keep both versions of ${versions.length}`}
            detail={`Changed here or there. ${addsVersions ? `Adds ${someOf(versions)}` : 'Only yours is kept'}`}
            value={addsVersions}
            onChange={setAddsVersions}
          />
        )}
        {others.map(
          ([noun, count, fresh, remark]) =>
            count > 0 && (
              <Row key={noun}>
                <RowLabel
                  label={counted(count, noun)}
                  detail={tally(fresh, count - fresh.length, remark)}
                />
              </Row>
            ),
        )}
        {Object.keys(plan.settings).length > 0 && (
          <SwitchRow
            label="Settings"
            detail="Replaces those that are at their default here"
            value={addsSettings}
            onChange={setAddsSettings}
          />
        )}
      </ScrollView>
      <Button
        label={isEmpty ? 'Nothing to add' : 'Add to this app'}
        variant="filled"
        disabled={isEmpty}
        onPress={() => onRestore({ songs, tunings, sets, stars, settings })}
      />
    </>
  );
}
