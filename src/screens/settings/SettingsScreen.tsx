import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { MyTuningList } from '../../components/guitar/TuningList';
import { Header } from '../../components/layout/Header';
import { KeepWarning } from '../../components/feedback/KeepWarning';
import { ActionRow, StepperRow, SwitchRow } from '../../components/controls/Row';
import { PushedScreen } from '../../components/layout/Screen';
import { Segmented } from '../../components/controls/Segmented';
import { SectionHeading, Text } from '../../components/text/Text';
import { LABEL_MODES, RANGES, THEMES } from '../../lib/model/ranges';
import { useData } from '../../lib/state/data';
import { changeSettings } from '../../lib/state/settingsActions';
import { space } from '../../lib/theme';
import type { RootScreen } from '../../navigation/routes';
import { YourData } from './data/YourData';
import { OwnTuningActions } from './OwnTuningActions';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading>{title}</SectionHeading>
      {children}
    </View>
  );
}

export function SettingsScreen({ navigation }: RootScreen<'Settings'>): ReactElement {
  const settings = useData((data) => data.settings);
  // What is stored is the time between strings, which falls as the speed rises.
  function speed(key: 'strumMs' | 'arpMs', label: string): ReactElement {
    const { min, max, step } = RANGES[key];
    const levelOf = (ms: number): number => 1 + Math.round((max - ms) / step);
    return (
      <StepperRow
        label={label}
        detail={`${settings[key]} ms between strings`}
        value={levelOf(settings[key])}
        range={{ min: 1, max: levelOf(min) }}
        onChange={(level) => changeSettings({ [key]: max - (level - 1) * step })}
      />
    );
  }

  return (
    <PushedScreen header={<Header title="Settings" onBack={navigation.goBack} />}>
      <Section title="Your hands">
        <SwitchRow
          label="Left-handed"
          value={settings.leftHanded}
          onChange={(leftHanded) => changeSettings({ leftHanded })}
        />
        <SwitchRow
          label="Thumb"
          detail="It may fret the lowest string, where that is easier"
          value={settings.thumb}
          onChange={(thumb) => changeSettings({ thumb })}
        />
        <ActionRow label="My shapes" icon="right" onPress={() => navigation.navigate('MyShapes')} />
      </Section>
      <Section title="Theme">
        <Segmented
          label="Theme"
          options={THEMES}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </Section>
      <Section title="Tuning">
        <MyTuningList
          ownActions={(tuning) => (
            <OwnTuningActions
              tuning={tuning}
              onEdit={() => navigation.navigate('TuningEditor', { id: tuning.id })}
            />
          )}
        />
        <Button
          label="New tuning"
          icon="plus"
          onPress={() => navigation.navigate('TuningEditor')}
          style={styles.spaced}
        />
      </Section>
      <Section title="Default labels">
        <Segmented
          label="Default labels"
          options={LABEL_MODES}
          value={settings.labelMode}
          onChange={(labelMode) => changeSettings({ labelMode })}
        />
      </Section>
      <Section title="Sound and touch">
        {speed('strumMs', 'Strum speed')}
        {speed('arpMs', 'Arpeggio speed')}
        <SwitchRow
          label="Haptics"
          value={settings.haptics}
          onChange={(haptics) => changeSettings({ haptics })}
        />
      </Section>
      <Section title="Your data">
        <Text variant="caption" tone="muted" style={styles.note}>
          The app sends nothing unless you share it. An iPhone’s own backup includes your data;
          Android’s does not.
        </Text>
        <KeepWarning />
        <YourData />
      </Section>
      <Section title="Credit">
        <Text variant="caption" tone="muted" style={styles.spaced}>
          The guitar was recorded at the University of Iowa and edited by Nicholaus P. Brosowsky for
          tonejs-instruments. The recordings are used under CC BY 3.0
          (creativecommons.org/licenses/by/3.0), and were trimmed for this app.
        </Text>
      </Section>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: space.m },
  note: { marginVertical: space.m },
  spaced: { marginTop: space.m },
});
