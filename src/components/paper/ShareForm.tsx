import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { print, printTakesPaper, sharePdf } from '../../lib/device/files';
import type { Printable } from '../../lib/device/files/shared';
import { fileName } from '../../lib/model/names';
import { PAPERS } from '../../lib/model/ranges';
import type { Tuning } from '../../lib/model/schema';
import { useData } from '../../lib/state/data';
import { changeSettings } from '../../lib/state/settingsActions';
import { capitalised } from '../../lib/wording';
import { Button } from '../controls/Button';
import { SwitchRow } from '../controls/Row';
import { Segmented } from '../controls/Segmented';
import { useTask } from '../hooks/useTask';
import { pageOf, READERS, type PaperSettings, type Reader } from './page';

type Props = {
  name: string;
  /** Each starts a page. */
  articles: (settings: PaperSettings, tunings: Tuning[]) => string[] | Promise<string[]>;
  hasWords?: boolean;
  /** It is chord boxes alone, so there is no reader to choose. */
  onlyBoxes?: boolean;
  children?: ReactNode;
};

/** It stays open while the phone's own sheet is up: iOS cannot show one from a dialog that is closing. */
export function ShareForm({ name, articles, hasWords, onlyBoxes, children }: Props): ReactElement {
  const { settings, tunings } = useData();
  // Paper has the words unless they are turned off here, however the chart is shown.
  const [showsWords, setShowsWords] = useState(true);
  const [reader, setReader] = useState<Reader>('guitar');
  const chosen = { ...settings, showsWords, reader };
  const title = reader === 'guitar' ? name : `${name} (${capitalised(reader)})`;
  const page = async (): Promise<Printable> =>
    pageOf(title, await articles(chosen, tunings), chosen);
  const pdf = useTask(
    async () => sharePdf?.(fileName(title, 'pdf'), await page()),
    "Couldn't share the PDF",
  );
  const paper = useTask(async () => print(await page()), "Couldn't print");
  const paperChoice = printTakesPaper ? 'Paper' : 'Paper of the PDF';
  return (
    <>
      <ScrollView>
        {/* The dialog grows upwards, so what comes and goes is above the choice that causes it. */}
        {reader === 'guitar' && (
          <SwitchRow
            label="Large chord boxes"
            value={settings.largeBoxes}
            onChange={(largeBoxes) => changeSettings({ largeBoxes })}
          />
        )}
        {hasWords && reader !== 'singer' && (
          <SwitchRow label="With the words" value={showsWords} onChange={setShowsWords} />
        )}
        {!onlyBoxes && (
          <Segmented
            label="Paper for"
            options={READERS.filter((option) => hasWords || option !== 'singer')}
            value={reader}
            onChange={setReader}
          />
        )}
        <Segmented
          label={paperChoice}
          options={PAPERS}
          describe={(option) => capitalised(option) + (printTakesPaper ? '' : ' PDF')}
          value={settings.paper}
          onChange={(option) => changeSettings({ paper: option })}
        />
      </ScrollView>
      {sharePdf && <Button label="Share as PDF" icon="share" variant="filled" {...pdf} />}
      <Button
        label={sharePdf ? 'Print' : 'Print or save as PDF'}
        icon="print"
        variant={sharePdf ? 'outlined' : 'filled'}
        {...paper}
      />
      {children}
    </>
  );
}
