import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { steady } from './steady';

const drawn = jest.fn();
const Part = steady(function Part(props: { label: string; onPress?: () => void }): ReactElement {
  drawn(props.label, !!props.onPress);
  return <Text onPress={props.onPress}>{props.label}</Text>;
});

beforeEach(() => drawn.mockClear());

test('a new handler is called without a redraw', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(<Part label="G" onPress={first} />);
  screen.rerender(<Part label="G" onPress={second} />);
  fireEvent.press(screen.getByText('G'));
  expect([drawn, first, second].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1]);
});

test('a new look, or a handler that comes or goes, redraws', () => {
  render(<Part label="G" />);
  screen.rerender(<Part label="C" />);
  screen.rerender(<Part label="C" onPress={jest.fn()} />);
  screen.rerender(<Part label="C" onPress={undefined} />);
  expect(drawn.mock.calls).toEqual([
    ['G', false],
    ['C', false],
    ['C', true],
    ['C', false],
  ]);
});
