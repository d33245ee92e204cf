import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { disk } from '../../../jest/sqlite';
import { launch, state } from '../../../jest/stored';
import { shape, STANDARD } from '../../../scripts/accuracy/cases';
import { voicingOf } from '../../lib/music';
import { addStar } from '../../lib/state/stars';
import { MyShapesScreen } from './MyShapesScreen';

jest.mock('../../components/hooks/useSize', () => ({ useSize: () => [{ width: 390 }] }));
jest.mock('../../components/feedback/Toast', () => ({ Toast: () => null }));

const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const withLowString = (pitch) => [pitch, ...STANDARD.slice(1)];

test('a star whose tuning is gone is listed with its notes, and can be unstarred', async () => {
  jest.useFakeTimers();
  await disk.reset();
  await launch();
  addStar({ chordName: 'D', voicing: voicingOf(shape('xx0232')), pitches: withLowString(35) });
  addStar({ chordName: 'Am', voicing: voicingOf(shape('x02210')), pitches: withLowString(38) });
  await render(
    <SafeAreaProvider initialMetrics={{ insets }}>
      <MyShapesScreen navigation={{ goBack: jest.fn() }} />
    </SafeAreaProvider>,
  );
  expect(screen.getByText(/^Old tuning\s+B/)).toBeTruthy();
  expect(screen.getByText(/1 more in other tunings/)).toBeTruthy();
  await fireEvent.press(screen.getByLabelText('Unstar D'));
  expect(state().stars.map(({ chordName }) => chordName)).toEqual(['Am']);
});
