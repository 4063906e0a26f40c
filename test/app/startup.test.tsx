import { screen } from '@testing-library/react-native';

import { buildEndpoint, buildStoredValues } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import {
  enterText,
  getButton,
  getHeading,
  launchApp,
  listLabels,
  openCard,
  pressButton,
  renderApp,
  suspendAppCalls,
} from './harness';

function createServicesWithCard() {
  return createFakeServices(buildStoredValues([buildEndpoint()]));
}

function launchWithReadError() {
  const services = createServicesWithCard();
  services.storage.rejectsReads = true;
  return launchApp(services);
}

test('shows a launch screen, and no empty dashboard, until the cards are read', async () => {
  const services = createServicesWithCard();
  const resumeReads = suspendAppCalls(services.storage, 'getItem');

  await launchApp(services);
  expect(screen.getByRole('progressbar', { name: 'Opening Routebrief' })).toBeOnTheScreen();
  expect(screen.queryByText('No endpoint changes yet')).toBeNull();

  await resumeReads();
  expect(getButton('Active cards: 1')).toBeOnTheScreen();
});

test('removes a leftover export file, and no other file', async () => {
  const services = createFakeServices();
  services.files.cacheFiles.set('endpoint-changes-20270109-0900.csv', 'route').set('font.ttf', '');

  await launchApp(services);

  expect([...services.files.cacheFiles.keys()]).toEqual(['font.ttf']);
});

test('data of a newer schema asks for an update, and cannot be overwritten', async () => {
  const { storage } = await launchApp(createFakeServices({ migration: '2', endpoints: '{}' }));

  expect(getHeading('Update Routebrief')).toBeOnTheScreen();
  expect(listLabels('button')).toEqual([]);
  expect(storage.writtenKeys).toEqual([]);
});

describe('after a read error', () => {
  test('shows an error screen, and writes nothing', async () => {
    const { storage } = await launchWithReadError();

    expect(getHeading('Could not open your cards')).toBeOnTheScreen();
    expect(listLabels('button')).toEqual(['Try again', 'Erase all data']);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a successful retry opens the cards', async () => {
    const { storage } = await launchWithReadError();
    storage.rejectsReads = false;

    await pressButton('Try again');

    expect(getButton('Active cards: 1')).toBeOnTheScreen();
  });

  test('a failed retry says so', async () => {
    await launchWithReadError();

    await pressButton('Try again');

    expect(getHeading('Still could not open your cards')).toBeOnTheScreen();
  });

  test('the typed erase opens an empty app', async () => {
    const { storage } = await launchWithReadError();

    await pressButton('Erase all data');
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');

    expect(getHeading('No endpoint changes yet')).toBeOnTheScreen();
    expect(storage.values.size).toBe(0);
  });
});

describe('after a render error', () => {
  /** Card detail reads the clock while it renders. */
  async function causeRenderError() {
    const services = await renderApp([buildEndpoint()]);
    services.getCurrentTime = () => {
      throw new Error('getCurrentTime failed.');
    };
    await openCard('/v1/orders');

    // React logs each error that a boundary catches.
    expect(console.error).toHaveBeenCalledTimes(1);
    jest.mocked(console.error).mockClear();
  }

  test('shows an error screen', async () => {
    await causeRenderError();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('returns to the dashboard with the cards intact', async () => {
    await causeRenderError();

    await pressButton('Back to dashboard');

    expect(getButton('Active cards: 1')).toBeOnTheScreen();
  });
});
