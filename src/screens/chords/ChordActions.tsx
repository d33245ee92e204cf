import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Segmented } from '../../components/controls/Segmented';
import { useLatest } from '../../components/hooks/useLatest';
import { Frozen } from '../../components/layout/Frozen';
import { arpeggio, strum } from '../../lib/audio/phrases';
import { playPhrase } from '../../lib/audio/player';
import { LABEL_MODES, type LabelMode } from '../../lib/model/ranges';
import { useData } from '../../lib/state/data';
import { setLabelMode, showGhosts, useLookup } from '../../lib/state/lookup';
import { layout } from '../../lib/theme';

export const LabelControls = memo(function LabelControls({
  labelMode,
}: {
  labelMode: LabelMode;
}): ReactElement {
  const isShown = useLookup((lookup) => lookup.showGhosts);
  return (
    <>
      <View style={{ flexGrow: 1 }}>
        <Segmented
          label="Dot labels"
          options={LABEL_MODES}
          value={labelMode}
          onChange={setLabelMode}
        />
      </View>
      <Chip
        label="Ghosts"
        aria-label="Ghosts: the ghost map"
        role="switch"
        aria-checked={isShown}
        isOn={isShown}
        repeats
        onPress={() => showGhosts(!isShown)}
      />
    </>
  );
});

type Props = {
  notes: number[];
  canAdd: boolean;
  isFrozen: boolean;
  onOpen: (dialog: 'add') => void;
};

/** `isFrozen` holds back how the buttons look. They always play the latest notes. */
export function ChordActions({ notes, canAdd, isFrozen, onOpen }: Props): ReactElement {
  const onPlay = useLatest((isStrum: boolean) => {
    const { strumMs, arpMs } = useData.getState().settings;
    void playPhrase(isStrum ? strum(notes, strumMs) : arpeggio(notes, arpMs));
  });
  const playing = { disabled: notes.length === 0, repeats: true, isTight: true };
  return (
    <Frozen isFrozen={isFrozen}>
      <View style={[layout.row, { gap: 6 }]}>
        <Button
          label="Strum"
          aria-label="Play Strum"
          icon="play"
          variant="filled"
          onPress={() => onPlay(true)}
          {...playing}
        />
        <Button
          label="Arpeggio"
          aria-label="Play Arpeggio"
          icon="arpeggio"
          onPress={() => onPlay(false)}
          {...playing}
        />
        <Button
          label="Add"
          aria-label="Add to progression"
          icon="plus"
          isTight
          disabled={!canAdd}
          onPress={() => onOpen('add')}
        />
      </View>
    </Frozen>
  );
}
