import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { useTask } from '../../../components/hooks/useTask';
import { ShareForm } from '../../../components/paper/ShareForm';
import { songArticle } from '../../../components/paper/songPage';
import { hasBarsView } from '../../../components/song/songRows';
import { shareText } from '../../../lib/device/files';
import { fileName } from '../../../lib/model/names';
import type { Progression } from '../../../lib/model/schema';
import { toShapedChart } from '../../../lib/model/song/toChart';
import { writeChordPro } from '../../../lib/music';

export function SongShare({ song }: { song: Progression }): ReactElement {
  const chordPro = useTask(
    () =>
      shareText(
        fileName(song.name, 'cho'),
        writeChordPro(toShapedChart(song)),
        'application/x-chordpro',
      ),
    "Couldn't share the file",
  );
  return (
    <ShareForm
      name={song.name}
      hasWords={hasBarsView(song)}
      articles={(settings, tunings) => [songArticle(song, settings, tunings)]}
    >
      <Button label="Share as ChordPro" icon="file" {...chordPro} />
    </ShareForm>
  );
}
