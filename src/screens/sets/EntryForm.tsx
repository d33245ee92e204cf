import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { RowLabel } from '../../components/controls/Row';
import { CapoStepper } from '../../components/guitar/CapoStepper';
import { KeyChips } from '../../components/guitar/KeyChips';
import { entryListing, isAsWritten } from '../../lib/model/entryKey';
import type { SetEntry } from '../../lib/model/schema';
import { plainEntry, type SetPlace } from '../../lib/model/sets';
import { keyOf, songKeys } from '../../lib/model/song/keys';
import { nearestShift } from '../../lib/model/song/setup';
import { changeEntry } from '../../lib/state/setActions';
import { layout } from '../../lib/theme';
import { dotted } from '../../lib/wording';

type Props = { setId: string; place: SetPlace };

/** The key and capo of one place in a set. */
export function EntryForm({ setId, place: { slot, entry, listing } }: Props): ReactElement {
  const own = keyOf(listing);
  const shown = entryListing(listing, entry);
  const keys = songKeys(shown);
  const change = (fields: Partial<SetEntry>): void => changeEntry(setId, slot, fields);
  return (
    <ScrollView contentContainerStyle={layout.stack}>
      <RowLabel
        label={listing.name}
        detail={dotted('Only here in this set', keys && `Shapes in ${keys.written}`)}
      />
      {own && (
        <KeyChips
          isMinor={own.isMinor}
          chosen={keys?.sounding}
          onChoose={({ tonic }) =>
            change({ shift: nearestShift(tonic - own.tonic - listing.capo) })
          }
        />
      )}
      <CapoStepper
        capo={shown.capo}
        onChange={(capo) => change({ capo: capo === listing.capo ? null : capo })}
      />
      <Button
        label="As the song has it"
        disabled={isAsWritten(listing, entry)}
        onPress={() => change(plainEntry(listing.id))}
      />
    </ScrollView>
  );
}
