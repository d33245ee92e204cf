import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ActionRow, Row, RowLabel } from '../../components/controls/Row';
import { byPlace } from '../../components/layout/listKeys';
import { SectionHeading, Text } from '../../components/text/Text';
import type { SongFile } from '../../lib/model/songFile';
import { useData } from '../../lib/state/data';
import type { Doubt, Summary } from '../../lib/state/fileActions';
import { counted, dotted } from '../../lib/wording';

type Opens = { onOpen: (id: string, file?: SongFile) => void };

function DoubtRow({ id, file, name, doubts, onOpen }: Doubt & Opens): ReactElement {
  const listing = useData(({ listings }) => listings.find((song) => song.id === id));
  if (!listing)
    return (
      <Row>
        <RowLabel label={name} detail={id ? 'Deleted' : `Not added. ${doubts}`} />
      </Row>
    );
  // Once it is edited, reading the file again would lose the player's work.
  const isChecked = listing.updatedAt !== file?.added?.updatedAt;
  return (
    <ActionRow
      label={listing.name}
      detail={isChecked ? 'Checked' : doubts}
      icon={isChecked ? 'check' : 'right'}
      onPress={() => onOpen(listing.id, isChecked ? undefined : file)}
    />
  );
}

/** What came of several songs. One that needs a look opens its preview. */
export function FilesSummary({ summary, onOpen }: { summary: Summary } & Opens): ReactElement {
  const { added, known, unsaved, leftOut, isAllRead, sets, doubts } = summary;
  return (
    <>
      <Text>{dotted(`Added ${counted(added, 'song')}`, known > 0 && `${known} already here`)}</Text>
      {sets.length > 0 && <Text>{sets.join('\n')}</Text>}
      {unsaved > 0 && (
        <Text role="alert" tone="danger">
          {`Couldn't save the other ${counted(unsaved, 'song')}. Open the files again to add only those.`}
        </Text>
      )}
      {leftOut > 0 && (
        <Text variant="caption" tone="muted">
          {`Left out: ${counted(leftOut, 'line')} of page layout or for other programs`}
        </Text>
      )}
      {isAllRead && <SectionHeading>Every line was read</SectionHeading>}
      {doubts.length > 0 && <SectionHeading>{`To look at: ${doubts.length}`}</SectionHeading>}
      <FlatList
        data={doubts}
        keyExtractor={byPlace}
        renderItem={({ item }) => <DoubtRow {...item} onOpen={onOpen} />}
      />
    </>
  );
}
