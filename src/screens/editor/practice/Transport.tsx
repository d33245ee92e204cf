import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { stopPlayback } from '../../../lib/audio/player';
import {
  barOf,
  routeOf,
  startOf,
  type Bookmark,
  type Loop,
} from '../../../lib/model/progression/route';
import { tempoLabel } from '../../../lib/model/progression/tempo';
import type { Progression } from '../../../lib/model/schema';
import { startPlaying, useSession } from '../../../lib/state/session';
import { layout } from '../../../lib/theme';

type Props = { song: Progression; onDialog: (dialog: 'practice') => void };

/** What Play will do: "Play", "From bar 5" or "Loop G to Am". */
function playLabel(song: Progression, loop: Loop, start: Bookmark | null): string {
  const route = routeOf(song, loop);
  const moment = startOf(song, route, start);
  if (moment.position !== route.first || moment.beat > 0) return `From bar ${barOf(song, moment)}`;
  return route.kind === 'off' ? 'Play' : `Loop ${route.label}`;
}

/** Play or Stop, and the tempo, which opens the ways to practise. */
export function Transport({ song, onDialog }: Props): ReactElement {
  const label = useSession(({ showing, loop, start }) =>
    showing ? 'Stop' : playLabel(song, loop, start),
  );
  const isLooping = useSession(({ loop }) => routeOf(song, loop).kind !== 'off');
  const isPlaying = label === 'Stop';
  return (
    <View style={[layout.row, { gap: 6 }]}>
      <Button
        label={label}
        aria-label={label.replace(/^From/, 'Play from')}
        icon={isPlaying ? 'stop' : 'play'}
        variant="filled"
        isTight
        onPress={isPlaying ? stopPlayback : startPlaying}
        style={layout.fill}
      />
      <Button
        label={tempoLabel(song)}
        aria-label={`Practice: ${tempoLabel(song)}`}
        icon={isLooping ? 'loop' : 'metronome'}
        variant={isLooping ? 'active' : 'outlined'}
        onPress={() => onDialog('practice')}
      />
    </View>
  );
}
