import { act, screen } from '@testing-library/react-native';

import { buildEndpoint } from '../builders';
import { openTab, pressButton, renderApp } from './harness';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  await renderApp([buildEndpoint()]);
  await pressButton('Copy diff receipt');
  await advanceTime(2000);
});

test('a change of screen does not restart the timeout', async () => {
  await openTab('Settings');
  expect(screen.getByText('Receipt copied')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.queryByText('Receipt copied')).toBeNull();
});

test('a repeated toast restarts the timeout', async () => {
  await pressButton('Copy diff receipt');

  await advanceTime(2000);

  expect(screen.getByText('Receipt copied')).toBeOnTheScreen();
});
