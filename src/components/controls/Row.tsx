import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../lib/theme';
import { steady } from '../layout/steady';
import { Icon, type IconName } from './Icon';
import { Stepper } from './Stepper';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

type LabelProps = { label: string; detail?: string };

export function RowLabel({ label, detail }: LabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text>{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** One line of a list or form, over a hairline. */
export function Row({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

type ActionProps = LabelProps & TouchableProps & { icon?: IconName };

/** A row that does something when it is tapped. */
export const ActionRow = steady(function ActionRow({
  label,
  detail,
  icon,
  ...touchable
}: ActionProps): ReactElement {
  return (
    <Touchable {...touchable} style={useStyles().row}>
      <RowLabel {...{ label, detail }} />
      {icon && <Icon name={icon} tone="muted" />}
    </Touchable>
  );
});

export const StepperRow = steady(function StepperRow({
  detail,
  ...stepper
}: LabelProps & ComponentProps<typeof Stepper>): ReactElement {
  return (
    <Row>
      <RowLabel label={stepper.label} detail={detail} />
      <Stepper {...stepper} />
    </Row>
  );
});

type SwitchProps = LabelProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, since a switch alone is too small a target. */
export const SwitchRow = steady(function SwitchRow({
  value,
  onChange,
  ...label
}: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      repeats
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...label} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((color) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
  label: { flex: 1, gap: 2, paddingVertical: space.s },
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: color.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.accent, borderColor: color.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: color.muted },
  thumbOn: { backgroundColor: color.background },
}));
