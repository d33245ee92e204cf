import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChordField } from '../../components/ChordField';
import { fittingSize } from '../../components/textWidth';
import { useRoom } from '../../components/useRoom';
import type { ChordSpec } from '../../lib/music';
import { lookUp, useLookup } from '../../lib/state/lookup';
import { type } from '../../lib/theme';
import { Filter } from './Filter';

/** The margins, Clear and Filter. */
const BESIDE_NAME = 160;
/** Of the screen's width, when the field shares the header. */
const SIDEWAYS_SHARE = 0.38;

/** "C E G B", then any slash bass. */
function spellOut({ tones, bassTone }: ChordSpec): string {
  return tones.map((tone) => tone.note).join('  ') + (bassTone ? `  over ${bassTone.note}` : '');
}

/** The chord's name, with its notes or what is wrong with it. */
export function NameField(): ReactElement {
  const { text, error, readings, chord } = useLookup();
  const { width, isSideways } = useRoom();
  const nameWidth = width * (isSideways ? SIDEWAYS_SHARE : 1) - BESIDE_NAME;
  const fontSize = fittingSize(text || 'Chord name', nameWidth, type.chord.fontSize);
  return (
    <ChordField
      label="Chord name"
      variant="chord"
      allowFontScaling={false}
      style={{ fontSize: Math.max(type.body.fontSize, fontSize) }}
      isInline={isSideways}
      value={text}
      onChangeText={lookUp}
      // The chips spell out what the rest of the message would.
      error={readings.length > 1 ? error!.split(':')[0] : error}
      remedies={readings.map((reading) => (
        <Chip
          key={reading}
          label={reading}
          isOn
          onPress={() => lookUp(reading)}
          style={{ flexShrink: 0 }}
        />
      ))}
      hint={chord ? spellOut(chord) : 'Type a chord, e.g. Cmaj7'}
    >
      {text !== '' && (
        <IconButton label="Clear name" icon="close" tone="muted" onPress={() => lookUp('')} />
      )}
      {!(isSideways && readings.length > 1) && <Filter />}
    </ChordField>
  );
}
