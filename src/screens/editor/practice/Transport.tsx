import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/controls/Button';
import { useWhenSettled } from '../../../components/hooks/useWhenSettled';
import { steady } from '../../../components/layout/steady';
import { usePartSign } from '../../../components/song/guitarPart';
import { prepareAudio } from '../../../lib/audio/guitar';
import { stopPlayback } from '../../../lib/audio/player';
import type { Progression } from '../../../lib/model/schema';
import { barOf, routeOf, startOf, type Bookmark, type Loop } from '../../../lib/model/song/route';
import { tempoLabel } from '../../../lib/model/song/tempo';
import { loopOf, startPlaying, useSession } from '../../../lib/state/session';
import { layout } from '../../../lib/theme';

type Props = { song: Progression; onDialog: (dialog: 'practice') => void };

/** What Play will do: "Play", "From bar 5" or "Loop G to Am". */
function playLabels(
  song: Progression,
  loop: Loop,
  start: Bookmark | null,
): { label: string; spoken?: string } {
  const route = routeOf(song, loop);
  const moment = startOf(song, route, start);
  if (moment.position === route.first && moment.beat === 0)
    return { label: route.kind === 'off' ? 'Play' : `Loop ${route.label}` };
  const bar = barOf(song, moment);
  return { label: `From bar ${bar}`, spoken: `Play from bar ${bar}` };
}

/** Play or Stop, and the tempo, which opens the ways to practise. */
export const Transport = steady(function Transport({ song, onDialog }: Props): ReactElement {
  const isPlaying = useSession(({ showing }) => !!showing);
  const { label, spoken = label } = useSession(
    useShallow(({ showing, loop, start }) =>
      showing ? { label: 'Stop' } : playLabels(song, loop, start),
    ),
  );
  const isLooping = useSession((session) => routeOf(song, loopOf(session)).kind !== 'off');
  useWhenSettled(prepareAudio);
  const partSign = usePartSign();
  const lines = [tempoLabel(song), partSign].filter(Boolean);
  return (
    <View style={[layout.row, { gap: 6 }]}>
      <Button
        label={label}
        aria-label={spoken}
        icon={isPlaying ? 'stop' : 'play'}
        variant="filled"
        isTight
        onPress={isPlaying ? stopPlayback : startPlaying}
        style={layout.fill}
      />
      <Button
        label={lines.join('\n')}
        aria-label={`Practice: ${lines.join(', ')}`}
        icon={isLooping ? 'loop' : 'metronome'}
        variant={isLooping ? 'active' : 'outlined'}
        onPress={() => onDialog('practice')}
      />
    </View>
  );
});
