import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/controls/Button';
import { ChipChoice } from '../../../components/controls/Chip';
import { Row, SwitchRow } from '../../../components/controls/Row';
import { PART_NAMES } from '../../../components/song/guitarPart';
import { strokeMarks } from '../../../components/song/PlayingLine';
import { Stepper } from '../../../components/controls/Stepper';
import { SectionHeading, Text } from '../../../components/text/Text';
import { strokesOf } from '../../../lib/audio/patterns';
import { changeSong } from '../../../lib/model/progression/edit';
import { LOOP_KINDS, loopAt, routeOf } from '../../../lib/model/progression/route';
import {
  tappedTempo,
  tempoLabel,
  tempoOf,
  tempoRange,
  withTap,
} from '../../../lib/model/progression/tempo';
import { clamp, GUITAR_PARTS, PATTERNS, type Pattern } from '../../../lib/model/ranges';
import type { Progression } from '../../../lib/model/schema';
import { beatsPerCount, timeLabel } from '../../../lib/music';
import { useData } from '../../../lib/state/data';
import { loopOf, playFromTop, setLoop, useSession } from '../../../lib/state/session';
import { changeSettings } from '../../../lib/state/settingsActions';
import { setTempo } from '../../../lib/state/songActions';
import { editSong } from '../../../lib/state/songEdits';
import { capitalised } from '../../../lib/wording';

const PATTERN_NAMES: Record<Pattern, string> = {
  chord: 'Once',
  beat: 'Each beat',
  downUp: 'Down-up',
  picking: 'Picking',
};

function TempoControls({ song }: { song: Progression }): ReactElement {
  const taps = useRef<number[]>([]);
  const range = tempoRange(song);
  function tap(): void {
    taps.current = withTap(taps.current, Date.now());
    const tempo = tappedTempo(taps.current);
    if (tempo) setTempo(song.id, clamp(tempo, range));
  }
  return (
    <>
      <Row>
        <Stepper
          label="Tempo"
          value={Math.round(tempoOf(song))}
          text={tempoLabel(song)}
          range={range}
          onChange={(tempo) => setTempo(song.id, tempo)}
        />
        <Button label="Tap tempo" isTight repeats onPress={tap} />
      </Row>
      {beatsPerCount(song.beatsPerBar) > 1 && (
        <Text
          variant="caption"
          tone="muted"
        >{`In ${timeLabel(song.beatsPerBar)} it counts dotted quarters.`}</Text>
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
  const section = loopAt(song, 'section', position);
  const change = routeOf(song, loopAt(song, 'change', position));
  const offers = `Here, the section is ${(section.kind === 'section' && section.name) || 'unnamed'}${change.kind === 'off' ? '' : ` and the change is ${change.label}`}.`;
  return (
    <>
      <SectionHeading>{kind === 'off' ? 'Loop' : `Looping ${label}`}</SectionHeading>
      <ChipChoice
        label="Loop"
        options={LOOP_KINDS}
        value={kind}
        describe={capitalised}
        speak={(option) => `Loop ${option}`}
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
          describe={(option) => PATTERN_NAMES[option]}
          onChange={(option) => editSong(id, changeSong({ pattern: option }), 'pattern')}
        />
        <Text variant="caption" tone="muted">
          {pattern === 'chord'
            ? 'One strum for each chord, held until the next.'
            : `Each bar: ${strokeMarks(strokesOf(song)).join(' ')}`}
        </Text>
        <SectionHeading>Hear</SectionHeading>
        <ChipChoice
          label="Hear"
          options={GUITAR_PARTS}
          value={guitarPart}
          describe={(part) => PART_NAMES[part]}
          onChange={(part) => changeSettings({ guitarPart: part })}
        />
        {beatsPerCount(beatsPerBar) === 1 && (
          <SwitchRow
            label="Swing"
            value={swing}
            onChange={(isOn) => editSong(id, changeSong({ swing: isOn }))}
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
      <Button label="Play from the top" icon="play" variant="filled" onPress={restart} />
    </>
  );
}
