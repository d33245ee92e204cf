import { fireEvent, render, screen } from '@testing-library/react-native';
import { disk } from '../../../../jest/sqlite';
import { launch, state } from '../../../../jest/stored';
import { shape, STANDARD } from '../../../../scripts/accuracy/cases';
import { voicingOf } from '../../../lib/music';
import { changeSettings } from '../../../lib/state/settingsActions';
import { useToast } from '../../../lib/state/toast';
import { ScopeQuestion } from './ScopeQuestion';

test.each([
  [0, 'it now comes first'],
  [3, 'It does not come first'],
])('on 12 frets with capo %i, a star at fret 10 says "%s"', async (capo, words) => {
  jest.useFakeTimers();
  await disk.reset();
  await launch();
  await changeSettings({ maxFret: 12 });
  await render(
    <ScopeQuestion
      song={{ pitches: STANDARD, capo }}
      step={{ chordName: 'C', voicing: voicingOf(shape('8-10-10-9-8-8')) }}
      choice={{ question: 'star', ask: jest.fn() }}
    />,
  );
  await fireEvent.press(screen.getByText('In all my songs'));
  expect(useToast.getState().message).toContain(words);
  expect(state().stars).toHaveLength(1);
});
