import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipChoice } from '../../../components/controls/Chip';
import { RowLabel, SwitchRow } from '../../../components/controls/Row';
import { KeyChips } from '../../../components/guitar/KeyChips';
import type { Progression } from '../../../lib/model/schema';
import { namesOf } from '../../../lib/model/song/chordNames';
import { songKeys } from '../../../lib/model/song/keys';
import { hasTablature } from '../../../lib/model/song/tablature';
import { soundingKey } from '../../../lib/model/song/setup';
import { moveKey, type Key } from '../../../lib/music';
import { layout } from '../../../lib/theme';

const MODES = [false, true];
const modeName = (isMinor: boolean): string => (isMinor ? 'Minor' : 'Major');

type Props = { song: Progression; onChoose: (key: Key, semitones: number) => void };

/** The key that a song sounds in. Choosing another moves the chords, unless it only corrects a guess. */
export function SetupKey({ song, onChoose }: Props): ReactElement {
  const [transposes, setTransposes] = useState(true);
  const hasChords = namesOf(song).length > 0;
  const moves = hasChords && transposes;
  const keys = songKeys(song);
  const key = soundingKey(song);

  function setMode(isMinor: boolean): void {
    if (isMinor === key.isMinor) return;
    // The chords stay, so C major becomes A minor, which has the same ones.
    onChoose(moveKey({ ...key, isMinor }, !moves ? 0 : isMinor ? -3 : 3), 0);
  }

  return (
    <View>
      <View style={layout.row}>
        <RowLabel
          label="Key"
          detail={keys && song.capo !== 0 ? `Shapes in ${keys.written}` : undefined}
        />
        <ChipChoice
          label="Major or minor"
          options={MODES}
          describe={modeName}
          value={key.isMinor}
          onChange={setMode}
        />
      </View>
      <KeyChips
        isMinor={key.isMinor}
        chosen={keys?.sounding}
        onChoose={(to) => onChoose(to, moves ? to.tonic - key.tonic : 0)}
      />
      {hasChords && (
        <SwitchRow
          label="Transpose"
          detail={
            transposes
              ? `The chords move to the key${hasTablature(song) ? ', but the tablature does not' : ''}`
              : 'The chords stay as they are'
          }
          value={transposes}
          onChange={setTransposes}
        />
      )}
    </View>
  );
}
