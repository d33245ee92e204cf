import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipChoice } from '../../../components/Chip';
import { SwitchRow } from '../../../components/Row';
import { SectionHeading, Text } from '../../../components/Text';
import { strokesOf } from '../../../lib/audio/patterns';
import { LOOPS, type Loop } from '../../../lib/model/progression/route';
import { PATTERNS, type Pattern } from '../../../lib/model/ranges';
import { useData } from '../../../lib/state/data';
import { changeSettings } from '../../../lib/state/settingsActions';
import { editSong } from '../../../lib/state/songEdits';
import { capitalised } from '../../../lib/wording';

const LOOP_HINTS: Record<Loop, string> = {
  off: 'Tap a chord to play from there to the end.',
  song: 'The whole song, again and again.',
  section: 'The section of the chord that you tap.',
  change: 'The chord that you tap and the next, a bar each.',
};

const PATTERN_NAMES: Record<Pattern, string> = {
  chord: 'Once',
  beat: 'Each beat',
  downUp: 'Down-up',
  picking: 'Picking',
};

function patternHint(pattern: Pattern, beatsPerBar: number): string {
  if (pattern === 'chord') return 'One strum for each chord, held until the next.';
  const strokes = [...strokesOf(pattern, beatsPerBar)].map(
    (stroke) => ({ D: '↓', U: '↑', '.': '·', B: 'bass' })[stroke] ?? stroke,
  );
  return `Each bar: ${strokes.join(' ')}`;
}

type Props = { id: string; loop: Loop; onLoop: (loop: Loop) => void; onPlay: () => void };

export function PracticeForm({ id, loop, onLoop, onPlay }: Props): ReactElement | null {
  const { countIn, click } = useData((data) => data.settings);
  const song = useData((data) => data.opened[id]);
  if (!song) return null;
  return (
    <>
      <ScrollView>
        <SectionHeading>Loop</SectionHeading>
        <ChipChoice
          label="Loop"
          options={LOOPS}
          value={loop}
          describe={capitalised}
          speak={(own) => `Loop ${own}`}
          onChange={onLoop}
        />
        <Text variant="caption" tone="muted">
          {LOOP_HINTS[loop]}
        </Text>
        <SectionHeading>Pattern</SectionHeading>
        <ChipChoice
          label="Pattern"
          options={PATTERNS}
          value={song.pattern}
          describe={(own) => PATTERN_NAMES[own]}
          onChange={(pattern) =>
            editSong(id, (own) => (own.pattern === pattern ? own : { ...own, pattern }), 'pattern')
          }
        />
        <Text variant="caption" tone="muted">
          {patternHint(song.pattern, song.beatsPerBar)}
        </Text>
        <SwitchRow
          label="Count-in"
          value={countIn}
          onChange={(isOn) => changeSettings({ countIn: isOn })}
        />
        <SwitchRow
          label="Click"
          value={click}
          onChange={(isOn) => changeSettings({ click: isOn })}
        />
      </ScrollView>
      <Button label="Play from the top" icon="play" variant="filled" onPress={onPlay} />
    </>
  );
}
