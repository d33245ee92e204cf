import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/controls/Button';
import { ChipChoice } from '../../../components/controls/Chip';
import { Row, SwitchRow } from '../../../components/controls/Row';
import { Stepper } from '../../../components/controls/Stepper';
import { PART_NAMES } from '../../../components/song/guitarPart';
import { SectionHeading, Text } from '../../../components/text/Text';
import { strokeMarks, strokesOf } from '../../../lib/audio/patterns';
import { clamp, GUITAR_PARTS } from '../../../lib/model/ranges';
import type { Progression } from '../../../lib/model/schema';
import { LOOP_KINDS, loopAt, routeOf, sectionNameOf } from '../../../lib/model/song/route';
import {
  tappedTempo,
  tempoLabel,
  tempoOf,
  tempoRange,
  withTap,
} from '../../../lib/model/song/tempo';
import { beatsPerCount, PATTERNS, stepsOf, timeLabel, type Pattern } from '../../../lib/music';
import { useData } from '../../../lib/state/data';
import { loopOf, playFromTop, setLoop, useSession } from '../../../lib/state/session';
import { changeSettings } from '../../../lib/state/settingsActions';
import { songActions } from '../../../lib/state/songActions';
import { capitalised } from '../../../lib/wording';
import { StrumBar } from './StrumBar';

const PATTERN_NAMES: Record<Pattern, string> = {
  chord: 'Once',
  beat: 'Each beat',
  downUp: 'Down-up',
  picking: 'Picking',
  own: 'Your own',
};

const PATTERN_HINTS: Partial<Record<Pattern, string>> = {
  chord: 'One strum for each chord, held until the next.',
  own: 'Tap a count for a down, an up or a rest.',
};

const patternName = (pattern: Pattern): string => PATTERN_NAMES[pattern];
const partName = (part: keyof typeof PART_NAMES): string => PART_NAMES[part];
const spokenLoop = (kind: string): string => `Loop ${kind}`;

function TempoControls({ song }: { song: Progression }): ReactElement {
  const taps = useRef<number[]>([]);
  const range = tempoRange(song);
  function tap(): void {
    taps.current = withTap(taps.current, Date.now());
    const tempo = tappedTempo(taps.current);
    if (tempo) songActions.setTempo(song.id, clamp(tempo, range));
  }
  return (
    <>
      <Row>
        <Stepper
          label="Tempo"
          value={Math.round(tempoOf(song))}
          text={tempoLabel(song)}
          range={range}
          onChange={(tempo) => songActions.setTempo(song.id, tempo)}
        />
        <Button label="Tap tempo" isTight repeats onPress={tap} />
      </Row>
      {beatsPerCount(song.beatsPerBar) > 1 && (
        <Text
          variant="caption"
          tone="muted"
        >{`In ${timeLabel(song.beatsPerBar)} it counts groups of three eighths.`}</Text>
      )}
    </>
  );
}

function LoopChoice({ song, position }: { song: Progression; position: number }): ReactElement {
  const { kind, label } = useSession(
    useShallow((session) => {
      const route = routeOf(song, loopOf(session));
      return { kind: route.kind, label: route.label };
    }),
  );
  const step = stepsOf(song).at(position);
  const change = routeOf(song, loopAt(song, 'change', position));
  const offers = `Section repeats ${(step && sectionNameOf(song, step)) || 'this part'}.${change.kind === 'off' ? '' : ` Change repeats ${change.label}.`}`;
  return (
    <>
      <SectionHeading>{kind === 'off' ? 'Loop' : `Looping ${label}`}</SectionHeading>
      <ChipChoice
        label="Loop"
        options={LOOP_KINDS}
        value={kind}
        describe={capitalised}
        speak={spokenLoop}
        onChange={setLoop}
      />
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={2}
        style={{ minHeight: 32, lineHeight: 16 }}
      >
        {offers}
      </Text>
    </>
  );
}

type Props = {
  song: Progression;
  /** The step whose section or change a new loop repeats. */ position: number;
  onDone: () => void;
};

export function PracticeForm({ song, position, onDone }: Props): ReactElement {
  const { id, pattern, swing, beatsPerBar } = song;
  const { countIn, click, guitarPart } = useData((data) => data.settings);
  const isPart = useSession(({ loop }) => !['off', 'song'].includes(routeOf(song, loop).kind));
  function choose(option: Pattern): void {
    if (option === 'own' && !song.strum)
      songActions.setStrum(id, strokesOf({ ...song, pattern: option }));
    else songActions.setPattern(id, option);
  }
  function restart(): void {
    playFromTop();
    onDone();
  }
  return (
    <>
      <ScrollView>
        <TempoControls song={song} />
        <LoopChoice {...{ song, position }} />
        <SectionHeading>Pattern</SectionHeading>
        <ChipChoice
          label="Pattern"
          options={PATTERNS}
          value={pattern}
          describe={patternName}
          repeats={false}
          onChange={choose}
        />
        {pattern === 'own' && <StrumBar song={song} />}
        <Text variant="caption" tone="muted">
          {PATTERN_HINTS[pattern] ?? `Each bar: ${strokeMarks(strokesOf(song)).join(' ')}`}
        </Text>
        <SectionHeading>Hear</SectionHeading>
        <ChipChoice
          label="Hear"
          options={GUITAR_PARTS}
          value={guitarPart}
          describe={partName}
          onChange={(part) => changeSettings({ guitarPart: part })}
        />
        {beatsPerCount(beatsPerBar) === 1 && (
          <SwitchRow
            label="Swing"
            value={swing}
            onChange={(isOn) => songActions.setSwing(id, isOn)}
          />
        )}
        <SwitchRow
          label="Count-in"
          value={countIn}
          onChange={(isOn) => changeSettings({ countIn: isOn })}
        />
        {guitarPart === 'all' && (
          <SwitchRow
            label="Click"
            value={click}
            onChange={(isOn) => changeSettings({ click: isOn })}
          />
        )}
      </ScrollView>
      <Button
        label={isPart ? 'Play the loop' : 'Play from the top'}
        icon="play"
        variant="filled"
        onPress={restart}
      />
    </>
  );
}
