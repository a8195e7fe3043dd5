// The app loads this late, and the drawer's library warns of a deprecation as it loads.
import '@/app/Navigator';

import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '@/app/App';
import { frame } from '@/app/frame';
import { routes } from '@/constants/routes';
import { demoScenario } from '@/dev/demo/demoScenario';
import type { Scenario } from '@/dev/Scenario';
import { seedDevice } from '@/dev/seedDevice';
import { keysOf } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import { linksTo } from '@/domain/records/links';
import { entryOf, type Kind } from '@/domain/records/types';
import { testServices } from '@/test/support/services';

const services = testServices();
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
let demo: Scenario;

beforeAll(async () => {
  demo = await demoScenario('2027-01-08');
  await seedDevice(services, demo);
  jest.useFakeTimers();
});

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

/** Of the record that most others link to, which has the most to show. */
const busiestId = (kind: Kind) =>
  sortedBy(demo.records.all(kind), (record) => linksTo(entryOf(kind, record), demo.records).length, true)[0]!
    .id;

/** A browser draws these, and a device crashes on them. The test renderer does neither. */
const textsOutsideText = (node, host = ''): string[] =>
  typeof node === 'string'
    ? [node].filter(() => host !== 'Text')
    : node.children.flatMap((child) =>
        textsOutsideText(child, typeof node.type === 'string' ? node.type : host),
      );

const shown = (props: object) =>
  screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      Object.entries(props).every(([name, value]) => node.props[name] === value),
  );

async function expectSoundScreen() {
  await waitFor(() => {
    expect(shown({ role: 'main' }).length).toBe(1);
    expect(shown({ 'aria-label': 'Loading' }).length).toBe(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(20));
  expect(textsOutsideText(screen.root)).toEqual([]);
}

async function open(path: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`bergfried://${path}`);
  render(<App services={services} />);
  await expectSoundScreen();
}

function onDevice(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  beforeAll(() => Dimensions.set({ window: size, screen: size }));
}

describe('on a phone', () => {
  onDevice(390, 844);

  test.each(keysOf(routes))('%s opens with the demo', async (name) => {
    await open(routes[name].path.replace('/:id?', ''));
    expect(within(shown({ role: 'main' })[0]!).getAllByRole('heading')).not.toHaveLength(0);
  });
});

describe('on a large tablet', () => {
  onDevice(1366, 1024);

  test.each(keysOf(frame.registers))('a record of %s shows its whole form and every tab', async (kind) => {
    await open(routes[kind].path.replace(':id?', busiestId(kind)));
    for (const more of screen.queryAllByText('More').slice(-1)) fireEvent.press(more);
    await expectSoundScreen();
    for (const tab of [/^Connections/, /^Evidence/, /^History/]) {
      fireEvent.press(screen.getByRole('tab', { name: tab }));
      await expectSoundScreen();
    }
    expect(shown({ role: 'article' })).not.toHaveLength(0);
  });

  test.each([
    ['the dashboard', () => '', 'Risk heat map'],
    ['the scope', () => 'scope', 'Scope statement'],
    ['a version of the scope', () => `scope?version=${busiestId('scopeVersions')}`, 'Scope statement'],
    ['the reports', () => 'readiness?tab=reports', 'Audit pack'],
    ['a Grundschutz check', () => `grundschutz/${busiestId('requirementChecks')}`, 'Save'],
    ['the workshop’s threats', () => `workshop?step=threats&assets=${busiestId('assets')}`, 'Back'],
    ['the workshop’s ratings', () => `workshop?step=rating&assets=${busiestId('assets')}`, 'Back'],
  ])('%s opens', async (_name, path, text) => {
    await open(path());
    expect(screen.getAllByText(text)).not.toHaveLength(0);
  });
});
