import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PULSE, strokeMarks } from '../../lib/audio/patterns';
import type { Showing } from '../../lib/audio/schedule';
import type { Progression } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import { tempoLabel } from '../../lib/model/song/tempo';
import { stepOf } from '../../lib/model/song/timeline';
import { useSession } from '../../lib/state/session';
import { layout, size, themedStyles } from '../../lib/theme';
import { dotted } from '../../lib/wording';
import { Text } from '../text/Text';

const STROKE_SIZES = { usual: 22, crowded: 14 };

function describe(
  song: Progression,
  { soundingId, comingId, stepBeat, count, tempo }: Showing,
): string {
  const [sounding, coming] = [stepOf(song, soundingId), stepOf(song, comingId)];
  const pace = tempo !== null && `${Math.round(tempo)} of ${tempoLabel(song)}`;
  if (!sounding) return dotted(count !== null && `Count-in: ${count}`, pace);
  const bars = Math.ceil(sounding.beats / song.beatsPerBar);
  const bar = 1 + Math.floor(stepBeat / song.beatsPerBar);
  return dotted(
    labelOf(sounding) + (coming ? `, then ${labelOf(coming)}` : ''),
    bars > 1 && !pace && `bar ${bar} of ${bars}`,
    pace,
  );
}

/** What is sounding and what comes next, or the count-in, over the pattern with its stroke lit. */
export function PlayingLine({ song }: { song: Progression }): ReactElement {
  const styles = useStyles();
  const words = useSession(({ showing }) => (showing ? describe(song, showing) : ''));
  const pulse = useSession(({ showing }) =>
    showing && song.pattern !== 'chord' ? showing.beat / PULSE : -1,
  );
  const strokes = useSession(({ showing }) => showing?.strokes ?? '');
  const fontSize = strokes.length > 12 ? STROKE_SIZES.crowded : STROKE_SIZES.usual;
  const text = { numberOfLines: 1, allowFontScaling: false, style: layout.centred };
  return (
    <View style={styles.line}>
      <Text testID="coming" variant="action" {...text}>
        {words}
      </Text>
      {song.pattern !== 'chord' && (
        <View testID="strokes" aria-hidden style={styles.strokes}>
          {strokeMarks(strokes).map((mark, at) => (
            <Text
              key={at}
              tone={at === pulse ? 'background' : 'text'}
              allowFontScaling={false}
              style={[styles.stroke, { fontSize }, at === pulse && styles.lit]}
            >
              {mark}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: size.touch,
    justifyContent: 'center',
  },
  strokes: { flexDirection: 'row', justifyContent: 'center' },
  stroke: {
    width: 28,
    flexShrink: 1,
    minWidth: 0,
    lineHeight: 26,
    fontWeight: '900',
    textAlign: 'center',
    borderRadius: size.radius,
  },
  lit: { backgroundColor: color.accent },
}));
