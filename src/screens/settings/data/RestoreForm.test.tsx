import { fireEvent, render, screen } from '@testing-library/react-native';
import { NO_ADDITIONS } from '../../../lib/model/appData';
import { RestoreForm } from './RestoreForm';

const backup = { ...NO_ADDITIONS, songs: [{ name: 'Blues' }], createdAt: 0, damaged: 0 };
const show = (plan) =>
  render(
    <RestoreForm
      backup={backup}
      plan={{ ...NO_ADDITIONS, versions: [], setsWithoutVersions: [], renamedTunings: [], ...plan }}
    />,
  );

test('with Keep both versions off, no copy is promised', async () => {
  await show({ versions: [{ name: 'Blues (2027-01-05)' }] });
  expect(screen.getByText(/Adds Blues \(2027-01-05\)/)).toBeTruthy();
  await fireEvent.press(screen.getByText('Keep both versions of 1'));
  expect(screen.queryByText(/Adds/)).toBeNull();
});

test('it says that a setting at its default is replaced, while Settings is on', async () => {
  await show({ settings: { leftHanded: true } });
  expect(screen.getByText(/at their default here/)).toBeTruthy();
  expect(screen.queryByText(/Nothing here is replaced/)).toBeNull();
  await fireEvent.press(screen.getByText('Settings'));
  expect(screen.getByText(/Nothing here is replaced/)).toBeTruthy();
});
