import { memo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/Segmented';
import { LABEL_MODES, type LabelMode } from '../../lib/model/ranges';
import { useLookup } from '../../lib/state/lookup';
import { layout } from '../../lib/theme';

export const LabelChoice = memo(function LabelChoice({
  value,
}: {
  value: LabelMode;
}): ReactElement {
  return (
    <Segmented
      label="Dot labels"
      options={LABEL_MODES}
      value={value}
      onChange={(labelMode) => useLookup.setState({ labelMode })}
    />
  );
});

export const GhostButtons = memo(function GhostButtons(): ReactElement {
  const isShown = useLookup((lookup) => lookup.showGhosts);
  const isLabelled = useLookup((lookup) => lookup.labelGhosts) && isShown;
  const toggle = (isOn: boolean): object => ({
    role: 'switch',
    repeats: true,
    'aria-checked': isOn,
    variant: isOn ? 'active' : 'outlined',
  });
  return (
    <>
      <Button
        label="Ghost map"
        {...toggle(isShown)}
        onPress={() => useLookup.setState({ showGhosts: !isShown })}
        style={layout.grow}
      />
      <Button
        label="Aa"
        aria-label="Label the ghosts"
        {...toggle(isLabelled)}
        onPress={() => useLookup.setState({ showGhosts: true, labelGhosts: !isLabelled })}
      />
    </>
  );
});
