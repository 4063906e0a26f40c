import { act, screen } from '@testing-library/react-native';

import { buildEndpoint, buildStoredValues } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getButton,
  launchApp,
  listTexts,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
  suspendAppCalls,
} from './harness';

const active = buildEndpoint({ route: '/active' });
const archived = buildEndpoint({ route: '/archived', archived: true });

async function renderExport(endpoints) {
  const services = await renderApp(endpoints);
  await pressButton('Export CSV');
  return services;
}

test('previews the active cards by default', async () => {
  await renderExport([active, archived]);

  expect(screen.getByText('1 row')).toBeOnTheScreen();
  expect(screen.getByText('endpoint-changes-20270110-1042.csv')).toBeOnTheScreen();
  expect(listTexts(/^\//)).toEqual(['/active']);
});

test('the "All cards" scope also shares archived cards', async () => {
  const { sharing } = await renderExport([active, archived]);

  await pressControl('radio', /^All cards/);
  await pressButton('Share CSV');

  expect(screen.getByText('2 rows')).toBeOnTheScreen();
  expect(sharing.sharedFiles[0].content.match(/^\/\w+/gm)).toEqual(['/active', '/archived']);
});

test('Share is disabled at 0 rows', async () => {
  await renderExport([archived]);

  expect(screen.getByText('0 rows')).toBeOnTheScreen();
  expect(getButton('Share CSV')).toBeDisabled();
});

test('Share is disabled until the share sheet closes', async () => {
  const { sharing } = await renderExport([active]);
  const closeShareSheet = suspendAppCalls(sharing, 'shareFile');

  await pressButton('Share CSV');
  expect(getButton('Share CSV')).toBeDisabled();

  await closeShareSheet();
  expect(getButton('Share CSV')).toBeEnabled();
});

test('the file exists only until the share sheet closes', async () => {
  const { sharing, files } = await renderExport([active]);
  const closeShareSheet = suspendAppCalls(sharing, 'shareFile');

  await pressButton('Share CSV');
  expect(files.cacheFiles.size).toBe(1);

  await closeShareSheet();
  expect(files.cacheFiles.size).toBe(0);
});

test('a double tap opens one share sheet', async () => {
  const { sharing } = await renderExport([active]);

  await pressButtonTwice('Share CSV');

  expect(sharing.sharedFiles).toHaveLength(1);
});

test.each([
  ['Could not write the CSV file', 'files', 'rejectsWrites'],
  ['Sharing is not available on this phone', 'sharing', 'isUnavailable'],
  ['Could not share the CSV file', 'sharing', 'rejectsShares'],
])('reports "%s" and leaves no file', async (message, serviceName, faultName) => {
  const services = await renderExport([active]);
  services[serviceName][faultName] = true;

  await pressButton('Share CSV');

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
  expect(services.files.cacheFiles.size).toBe(0);
});

test('a successful retry clears the error', async () => {
  const { sharing } = await renderExport([active]);
  sharing.rejectsShares = true;
  await pressButton('Share CSV');
  sharing.rejectsShares = false;

  await pressButton('Share CSV');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(sharing.sharedFiles).toHaveLength(1);
});

test('the previewed filename follows the clock', async () => {
  const services = createFakeServices(buildStoredValues([active]));
  jest.setSystemTime(new Date('2027-01-10T09:42:30Z'));
  await launchApp({ ...services, getCurrentTime: () => new Date() });
  await pressButton('Export CSV');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText('endpoint-changes-20270110-1043.csv')).toBeOnTheScreen();
});
