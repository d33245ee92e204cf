import { memo, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { FAMILY_NAMES } from '../../components/voicings/FamilyGrid';
import { toneAt, type ChordSpec } from '../../lib/music';
import { lookUp, useFilters, useLookup, useNeckLength } from '../../lib/state/lookup';
import { space } from '../../lib/theme';
import { dotted } from '../../lib/wording';

/** "C E G B", then any slash bass. */
function spellOut({ tones, bassTone }: ChordSpec): string {
  return tones.map((tone) => tone.note).join('  ') + (bassTone ? `  over ${bassTone.note}` : '');
}

/** Each thing that narrows the list, in a word or two. */
function useNarrowings(): string[] {
  const { minFret, maxFret, rootInBass, family, strings, bass } = useFilters();
  const { chord, narrowing } = useLookup();
  const neckLength = useNeckLength();
  const chosen = narrowing.family;
  return [
    chosen && (family ? FAMILY_NAMES[family] : `${FAMILY_NAMES[chosen]}: none here`),
    (minFret > 0 || maxFret < neckLength) && `frets ${minFret}–${maxFret}`,
    strings && `strings ${narrowing.strings!.join('–')}`,
    chord && bass !== null && `over ${toneAt(chord, bass).note}`,
    rootInBass && 'root in bass',
  ].filter((part) => typeof part === 'string');
}

type Opens = { onOpen: (dialog: 'pick' | 'filter') => void };

const FieldButtons = memo(function FieldButtons({
  canPick,
  isNarrowed,
  onOpen,
}: Opens & { canPick: boolean; isNarrowed: boolean }): ReactElement {
  return (
    <>
      {canPick && (
        <Button
          label="Pick"
          aria-label="Pick a chord"
          variant="plain"
          onPress={() => onOpen('pick')}
        />
      )}
      <Button
        label={isNarrowed ? 'Filter on' : 'Filter'}
        icon="filter"
        variant={isNarrowed ? 'active' : 'plain'}
        onPress={() => onOpen('filter')}
      />
    </>
  );
});

/** The chord's name, over its notes and filters, or what is wrong with it. */
export function NameField({ named, onOpen }: Opens & { named: ChordSpec | null }): ReactElement {
  const { text, error, readings, chord } = useLookup();
  const narrowings = useNarrowings();
  return (
    <Field
      label="Chord name"
      placeholder="Chord name"
      // The root may be typed in either case, and a capital M changes the chord.
      autoCapitalize="none"
      selectTextOnFocus
      variant="chord"
      fits
      value={text}
      onChangeText={lookUp}
      // The chips spell out what the rest of the message would.
      error={readings.length > 1 ? error!.split(':')[0] : error}
      hint={dotted(
        chord ? (named ? spellOut(named) : 'No named chord') : 'Type a chord, e.g. Cmaj7',
        ...narrowings,
      )}
    >
      {/* In the buttons' place, so that the board does not move. */}
      {readings.map((reading) => (
        <Chip
          key={reading}
          label={reading}
          isOn
          onPress={() => lookUp(reading)}
          style={{ marginLeft: space.xs }}
        />
      ))}
      {readings.length === 0 && (
        <FieldButtons canPick={!!chord} isNarrowed={narrowings.length > 0} onOpen={onOpen} />
      )}
    </Field>
  );
}
