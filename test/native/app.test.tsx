// The app loads this late. Compiling it then would use up the test's time.
import '@/app/Navigator';

import { expect, test } from '@jest/globals';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import { testServices } from '@/test/support/services';

const largeTablet = { width: 1366, height: 1024, scale: 2, fontScale: 1 };
Dimensions.set({ window: largeTablet, screen: largeTablet });

const patiently = { timeout: 20_000 };
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, patiently));
const rate = (label, name) =>
  fireEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name }));

test('on iOS the app starts, saves a risk, and still has it after a restart', async () => {
  const services = testServices();
  render(<App services={services} />);

  fireEvent.changeText(await screen.findByLabelText('Organisation', {}, patiently), 'Example Utilities');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Erika Example');
  await press('button', 'Create workspace');

  await press('link', /Risks$/);
  await press('button', 'New risk');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Ransomware');
  rate('Likelihood', '4 Likely');
  rate('Impact', '4 Major');
  await press('button', 'Save');
  expect(await screen.findByText('Risk saved', {}, patiently)).toBeOnTheScreen();

  screen.unmount();
  render(<App services={services} />);
  await press('link', /Risks$/);
  expect(await screen.findByText('Ransomware', {}, patiently)).toBeOnTheScreen();
  expect(screen.getByText('16 High')).toBeOnTheScreen();
  expect(screen.getByText('Assessed')).toBeOnTheScreen();
});
