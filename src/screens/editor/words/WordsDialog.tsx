import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Dialog } from '../../../components/layout/Dialog';
import type { Progression } from '../../../lib/model/schema';
import type { Place } from '../../../lib/model/song/syllables';
import { PlaceChordsForm } from './PlaceChordsForm';

/** `screen` is the key of the route that it is open on, and `opened` is the song as it was then. */
type Placing = { screen?: string; opened?: Progression; place?: Place };

// Not in a component, since turning the phone remounts the chart, as does a tablet's first chord.
const usePlacing = create<Placing>(() => ({}));

export const openWords = (screen: string, opened: Progression, place: Place): void =>
  usePlacing.setState({ screen, opened, place });

export function WordsDialog({ song, screen }: { song: Progression; screen: string }): ReactElement {
  const { screen: openOn, opened, place } = usePlacing();
  return (
    <Dialog
      title="Chords over words"
      visible={openOn === screen}
      onClose={() => usePlacing.setState({ screen: undefined })}
    >
      {place && (
        <PlaceChordsForm
          {...{ song, place }}
          canUndo={song.sections !== opened?.sections}
          onPlace={(next) => usePlacing.setState({ place: next })}
        />
      )}
    </Dialog>
  );
}
