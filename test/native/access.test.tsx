// The app loads this late. Compiling it then would use up the test's time.
import '@/app/Navigator';

import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Linking } from 'react-native';

import { App } from '@/app/App';
import type { Shortcut } from '@/constants/shortcuts';
import { Scenario } from '@/dev/Scenario';
import { seedDevice } from '@/dev/seedDevice';
import type { Keyboard } from '@/lib/keyboard/Keyboard';
import { unsavedId } from '@/store/drafts';
import { testServices } from '@/test/support/services';

const patiently = { timeout: 20_000 };
const listen = jest.fn<Keyboard['listen']>(() => () => {});
const pressKey = (key: Shortcut) => act(() => void listen.mock.lastCall![0](key));

async function openOnTablet(path: string, fontScale = 1) {
  const size = { width: 1366, height: 1024, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
  const services = testServices({ keyboard: { label: () => '', listen } });
  await seedDevice(services, new Scenario());
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`bergfried://${path}`);
  render(<App services={services} />);
  await screen.findByText('Save', {}, patiently);
}

test('a digit sets the rating that has the focus or was last pressed', async () => {
  await openOnTablet(`risks/${unsavedId}`);
  const step = (label: string, name: RegExp) =>
    within(screen.getByLabelText(label)).getByRole('radio', { name });

  fireEvent(step('Likelihood', /^1/), 'focus');
  await pressKey('4');
  expect(step('Likelihood', /^4/)).toBeChecked();

  fireEvent.press(step('Impact', /^1/));
  await pressKey('5');
  fireEvent.press(step('Likelihood', /^2/));
  await pressKey('3');
  expect(screen.getByText('15 High')).toBeOnTheScreen();

  fireEvent(step('Likelihood', /^2/), 'blur');
  await pressKey('1');
  expect(step('Likelihood', /^3/)).toBeChecked();
});

test('a screen reader is told of an error, and hears it again at its field', async () => {
  await openOnTablet(`measures/${unsavedId}`);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Patch');
  fireEvent.changeText(screen.getByLabelText('Due date'), 'soon');
  await pressKey('save');

  expect(await screen.findByHintText(/^Enter a date/, {}, patiently)).toHaveDisplayValue('soon');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Not saved.*Due date/),
  );
});

test('with text of twice the size, a large tablet shows one pane at a time', async () => {
  await openOnTablet(`measures/${unsavedId}`, 2);
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
});
