import { screen } from '@testing-library/react-native';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { buildPaddedEndpoint } from '../storage/storeHelpers';
import {
  enterText,
  getButton,
  getHeading,
  launchApp,
  listLabels,
  listRoutes,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderCardList,
} from './harness';

const blocked = buildEndpoint({ route: '/blocked', risk: 'Critical', consumerCount: 1200 });
const unproven = buildEndpoint({ route: '/unproven', backwardCompatible: 'Yes', owner: 'Search' });
const ready = buildReadyEndpoint({ route: '/ready', consumerCount: 3 });
const shipped = buildReadyEndpoint({ route: '/shipped', state: 'Shipped' });
const rolledBack = buildEndpoint({ route: '/rolled-back', state: 'RolledBack' });
const archived = buildReadyEndpoint({
  route: '/archived',
  risk: 'Critical',
  consumerCount: 50,
  archived: true,
});

describe('tiles', () => {
  test('count active cards only', async () => {
    await renderApp([blocked, ready, archived]);

    expect(listLabels('button', { name: /: [\d,]+$/ })).toEqual([
      'High impact: 1',
      'Ready gates: 1',
      'Consumer total: 1,203',
      'Active cards: 2',
    ]);
  });

  test.each([
    ['High impact: 1', ['/blocked']],
    ['Ready gates: 1', ['/ready']],
    ['Consumer total: 1,203', ['/blocked', '/ready', '/unproven']],
    ['Active cards: 3', ['/blocked', '/ready', '/unproven']],
    ['All cards', ['/blocked', '/ready', '/unproven']],
    ['See all 2', ['/blocked', '/unproven']],
  ])('"%s" opens the list and replaces its search and filters', async (name, expectedRoutes) => {
    await renderCardList([blocked, unproven, ready, archived]);
    await enterText('Search route or owner', 'no match');
    await pressControl('checkbox', 'Archived');
    await openTab('Dashboard');

    await pressButton(name);

    expect(listRoutes()).toEqual(expectedRoutes);
  });

  test('the same tile applies its filter a second time', async () => {
    await renderApp([blocked, ready]);
    await pressButton('Ready gates: 1');
    await enterText('Search route or owner', 'no match');
    await openTab('Dashboard');

    await pressButton('Ready gates: 1');

    expect(listRoutes()).toEqual(['/ready']);
  });
});

describe('release check', () => {
  test.each([
    ['No-go', '1 blocked · 1 needs proof', '1 of 3 cleared', [blocked, unproven, ready]],
    ['Hold', '1 needs proof', '1 of 2 cleared', [unproven, ready]],
    ['Go', '1 ready · 1 released', '2 of 2 cleared', [ready, shipped]],
    ['All shipped', '1 released', '1 of 1 cleared', [shipped, archived]],
  ])('shows %s with the caption "%s"', async (status, caption, ringLabel, endpoints) => {
    await renderApp(endpoints);

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByText(caption)).toBeOnTheScreen();
    expect(screen.getByLabelText(ringLabel)).toBeOnTheScreen();
  });

  test('counts the cards edited after approval', async () => {
    const editedEvent = {
      ...ready.events[0],
      id: 'edit',
      kind: 'Edited',
      toState: null,
      text: 'owner',
    };

    await renderApp([{ ...ready, events: [...ready.events, editedEvent] }]);

    expect(screen.getByText('1 ready · 1 edited after approval')).toBeOnTheScreen();
  });

  test('is not shown without an active card', async () => {
    await renderApp([archived]);

    expect(screen.queryByText('Release check')).toBeNull();
  });

  test('archives the cards once all have shipped', async () => {
    await renderApp([shipped, buildEndpoint({ state: 'Shipped' })]);

    await pressButton('Archive shipped cards');

    expect(screen.getByText('2 cards archived')).toBeOnTheScreen();
    expect(getButton('Active cards: 0')).toBeOnTheScreen();
  });

  test('does not offer to archive while a card has not shipped', async () => {
    await renderApp([shipped, ready]);

    expect(screen.queryByText('Archive shipped cards')).toBeNull();
  });
});

describe('Needs attention', () => {
  test('lists the first three uncleared cards with their next step and owner', async () => {
    const unapproved = buildReadyEndpoint({
      route: '/unapproved',
      state: 'InReview',
      risk: 'High',
    });

    await renderApp([unproven, ready, unapproved, rolledBack, blocked]);

    expect(listLabels('button', { name: /^GET \// })).toEqual([
      'GET /blocked, Blocked, Add a fallback plan, Checkout',
      'GET /rolled-back, Blocked, Move back to Draft, Checkout',
      'GET /unapproved, Needs proof, Get approval, Checkout',
    ]);
  });

  test('is not shown when every card is cleared', async () => {
    await renderApp([ready, shipped]);

    expect(screen.queryByText('Needs attention')).toBeNull();
  });
});

describe('with every card archived', () => {
  test('says so, and links to the archived cards', async () => {
    await renderApp([archived]);
    expect(getHeading('All cards are archived')).toBeOnTheScreen();

    await pressButton('Show 1 archived card');

    expect(listRoutes()).toEqual(['/archived']);
  });

  test('disables the receipt, but not the export', async () => {
    await renderApp([archived]);

    expect(getButton('Copy diff receipt')).toBeDisabled();
    expect(getButton('Export CSV')).toBeEnabled();
  });
});

test('the receipt leaves out archived cards', async () => {
  const { clipboard } = await renderApp([ready, archived]);

  await pressButton('Copy diff receipt');

  expect(clipboard.copiedText.match(/^GET [^:]+/gm)).toEqual(['GET /ready']);
});

describe('storage notice', () => {
  test('is not shown below 80%', async () => {
    await renderApp([buildPaddedEndpoint(1_519_999)]);

    expect(screen.queryByText(/^Storage is/)).toBeNull();
  });

  test('warns from 80%, and links to Settings', async () => {
    await renderApp([buildPaddedEndpoint(1_520_000)]);
    expect(screen.getByText('Storage is 80% full')).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(screen.getByText('1 card, 0 archived · 80% used')).toBeOnTheScreen();
  });
});

describe('corrupt data notice', () => {
  test('appears beside the cards that were recovered', async () => {
    await launchApp(createFakeServices({ endpoints: JSON.stringify([ready, { id: 7 }]) }));

    expect(screen.getByText('Some stored data was damaged')).toBeOnTheScreen();
    expect(getButton('Active cards: 1')).toBeOnTheScreen();
  });

  test('saves the raw value to a file', async () => {
    const { files } = await launchApp(createFakeServices({ endpoints: '[{"id":' }));

    await pressButton('Save to a file');

    expect(files.savedFiles).toMatchObject([{ content: '[{"id":' }]);
    expect(screen.getByText('Damaged data saved')).toBeOnTheScreen();
  });

  test('closes when the copy is deleted', async () => {
    const { storage } = await launchApp(createFakeServices({ endpoints: '[{"id":' }));

    await pressButton('Delete the copy');
    await pressButton('Delete');

    expect(screen.queryByText('Some stored data was damaged')).toBeNull();
    expect(storage.values.has('backup')).toBe(false);
  });
});
