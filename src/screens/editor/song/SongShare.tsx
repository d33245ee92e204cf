import type { ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { ShareForm } from '../../../components/paper/ShareForm';
import { songArticle } from '../../../components/paper/songPage';
import { useTask } from '../../../components/hooks/useTask';
import { shareText } from '../../../lib/device/files';
import { fileName } from '../../../lib/model/names';
import { toShapedChart } from '../../../lib/model/progression/progression';
import type { Progression } from '../../../lib/model/schema';
import { hasWords, writeChordPro } from '../../../lib/music';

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
      hasWords={hasWords(song.steps)}
      articles={(settings, tunings) => [songArticle(song, settings, tunings)]}
    >
      <Button label="Share as ChordPro" icon="file" {...chordPro} />
    </ShareForm>
  );
}
