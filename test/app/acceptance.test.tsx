import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { impactColors } from '@/constants/theme';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import {
  changeState,
  chooseMenuAction,
  enterText,
  getButton,
  getFillColor,
  getSection,
  launchApp,
  listLabels,
  listRoutes,
  listTexts,
  openNewCardEditor,
  openStatePicker,
  openTab,
  pressButton,
  pressControl,
  readStoredEndpoints,
  renderApp,
  renderCardDetail,
  renderCardList,
  restartApp,
  swipeRow,
} from './harness';

/** From the dashboard, creates a card and stays on its detail screen. */
async function createCard({ route, risk, consumers, owner = 'Checkout' }) {
  await openNewCardEditor();
  await enterText('Route', route);
  await enterText('Owner', owner);
  await enterText('Consumers', consumers);
  await pressControl('radio', `Risk: ${risk}`);
  await pressButton('Save');
}

async function createOrdersCard() {
  await createCard({ route: '/v1/orders', risk: 'High', consumers: '10' });
}

async function moveCardToReady() {
  await pressButton('Edit');
  await enterText('Fallback plan', 'Turn the flag off.');
  await enterText('Validation proof', 'Contract suite green.');
  await pressButton('Save');
  await changeState('In review');
  await changeState('Approved');
}

function listTiles() {
  return listLabels('button', { name: /: \d+$/ });
}

test('1. Fresh install, dashboard', async () => {
  await launchApp(createFakeServices());

  expect(listTiles()).toEqual([
    'High impact: 0',
    'Ready gates: 0',
    'Consumer total: 0',
    'Active cards: 0',
  ]);
  expect(screen.getByText('No endpoint changes yet')).toBeOnTheScreen();
  expect(getButton('Copy diff receipt')).toBeDisabled();
  expect(getButton('Export CSV')).toBeDisabled();
});

test('2. Create a card', async () => {
  await launchApp(createFakeServices());

  await createOrdersCard();

  expect(screen.getByLabelText('Score: = 4')).toBeOnTheScreen();
  expect(within(getSection('Impact')).getByText('High')).toBeOnTheScreen();
  expect(screen.getByText('Blocked')).toBeOnTheScreen();
  expect(screen.getByText('No fallback for breaking change')).toBeOnTheScreen();
  await pressButton('Back');
  expect(getButton('High impact: 1')).toBeOnTheScreen();
});

test('3. Reach Ready', async () => {
  await launchApp(createFakeServices());
  await createOrdersCard();

  await moveCardToReady();

  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(listTexts(/→/)).toEqual(['In review → Approved', 'Draft → In review']);
  await pressButton('Back');
  expect(getButton('Ready gates: 1')).toBeOnTheScreen();
});

test('4. Ship', async () => {
  await launchApp(createFakeServices());
  await createOrdersCard();
  await moveCardToReady();

  await changeState('Shipped');

  expect(screen.getByLabelText('Score: = 3')).toBeOnTheScreen();
  expect(within(getSection('Impact')).getByText('Medium')).toBeOnTheScreen();
  expect(screen.getByText('Released')).toBeOnTheScreen();
});

test('5. Blocked transition', async () => {
  await renderCardDetail(buildEndpoint({ state: 'Draft' }));

  await openStatePicker();

  expect(listLabels('button', { name: /impact/ })).toEqual(['In review, Low impact, Blocked']);
});

test('6. Bad route', async () => {
  const services = await launchApp(createFakeServices());

  await createCard({ route: 'orders', risk: 'Low', consumers: '0' });

  expect(screen.getByRole('alert', { name: 'Route must start with "/"' })).toBeOnTheScreen();
  expect(services.storage.writtenKeys).toEqual([]);
});

test('7. Matrix', async () => {
  await renderApp([buildEndpoint({ route: '/other' })]);
  for (const route of ['/a', '/b', '/c']) {
    await createCard({ route, risk: 'Critical', consumers: '25' });
    await pressButton('Back');
  }
  await pressButton('Matrix');

  const cell = getButton('Critical risk, 21+ consumers: 3 cards, High impact');
  expect(cell).toHaveTextContent('3');
  expect(getFillColor(cell)).toBe(impactColors.High);
  await fireEventAsync.press(cell);
  expect(listLabels('button', { name: /^GET \// })).toEqual([
    'GET /c, Added, Draft, High impact, Blocked',
    'GET /b, Added, Draft, High impact, Blocked',
    'GET /a, Added, Draft, High impact, Blocked',
  ]);
});

test('8. Receipt', async () => {
  const { clipboard } = await renderApp([
    buildReadyEndpoint({ route: '/v1/refunds', consumerCount: 2 }),
    buildEndpoint({ route: '/v1/orders', risk: 'High', consumerCount: 10 }),
  ]);

  await pressButton('Copy diff receipt');

  expect(clipboard.copiedText.trimEnd().split('\n')).toEqual([
    'Generated 10 Jan 2027, 10:42 (UTC+01:00)',
    '',
    'GET /v1/orders: Added; compat Unknown; no notes',
    'Impact: High (score 4)',
    'Gate: Blocked (no fallback for breaking change)',
    'Consumers: 10',
    'Fallback: none recorded',
    'Proof: none recorded',
    'Next action: none recorded',
    'Owner: Checkout (Draft)',
    '',
    'GET /v1/refunds: Added; compat Unknown; no notes',
    'Impact: Medium (score 2)',
    'Gate: Ready (approved with proof)',
    'Consumers: 2',
    'Fallback: Turn the flag off.',
    'Proof: Contract suite green.',
    'Next action: none recorded',
    'Owner: Checkout (Approved)',
    '',
    'Totals: 2 cards, 1 high impact, 12 consumers. Gates: 1 blocked, 0 needing proof, 1 ready, 0 released. Release check: No-go.',
  ]);
  expect(screen.getByText('Receipt copied')).toBeOnTheScreen();
});

test('9. CSV export', async () => {
  const { sharing } = await renderApp([
    buildEndpoint({ owner: '=SUM(A1)', compatibilityNotes: 'Adds a, b' }),
  ]);

  await pressButton('Export CSV');
  await pressButton('Share CSV');

  expect(sharing.sharedFiles).toEqual([
    {
      filename: 'endpoint-changes-20270110-1042.csv',
      mimeType: 'text/csv',
      content:
        '\uFEFFroute,method,changeType,owner,consumerCount,risk,state,impactLevel,impactScore,contractDiff,gate,backwardCompatible,compatibilityNotes,fallbackPlan,validationProof,nextReleaseAction,updatedAt\r\n' +
        `/v1/orders,GET,Added,'=SUM(A1),0,Medium,Draft,Low,1,"GET /v1/orders: Added; compat Unknown; Adds a, b",Blocked,Unknown,"Adds a, b",,,,2027-01-06T08:14:00.000Z\r\n`,
    },
  ]);
});

test('10. Archive', async () => {
  const { sharing } = await renderCardList([
    buildEndpoint({ route: '/a', consumerCount: 10 }),
    buildEndpoint({ route: '/b', consumerCount: 5 }),
  ]);

  await swipeRow('/a', 'left');

  await openTab('Dashboard');
  expect(listTiles()).toEqual([
    'High impact: 0',
    'Ready gates: 0',
    'Consumer total: 5',
    'Active cards: 1',
  ]);
  await pressButton('Export CSV');
  await pressButton('Share CSV');
  expect(sharing.sharedFiles[0].content.match(/^\/\w+/gm)).toEqual(['/b']);

  await pressButton('Back');
  await openTab('Cards');
  await pressControl('checkbox', 'Archived');
  await swipeRow('/a', 'left');

  await openTab('Dashboard');
  expect(listTiles()).toEqual([
    'High impact: 0',
    'Ready gates: 0',
    'Consumer total: 15',
    'Active cards: 2',
  ]);
});

describe('without a network', () => {
  const originalGlobals = Object.getOwnPropertyDescriptors(globalThis);
  const networkApiNames = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const requestNetwork = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeEach(() => {
    for (const name of networkApiNames) {
      Object.defineProperty(globalThis, name, { value: requestNetwork, configurable: true });
    }
  });

  afterEach(() => {
    for (const name of networkApiNames) {
      Object.defineProperty(globalThis, name, originalGlobals[name] ?? { value: undefined });
    }
  });

  test('11. Airplane mode', async () => {
    const { clipboard, sharing } = await launchApp(createFakeServices());

    await createOrdersCard();
    await moveCardToReady();
    await pressButton('Back');
    await pressButton('Copy diff receipt');
    await pressButton('Export CSV');
    await pressButton('Share CSV');

    expect(clipboard.copiedText).toContain('Fallback: Turn the flag off.');
    expect(sharing.sharedFiles[0].content).toContain('Turn the flag off.');
    expect(screen.queryByText(/could not|network/i)).toBeNull();
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});

test('12. Delete', async () => {
  const otherEndpoint = buildEndpoint({ route: '/other' });
  const services = await renderCardDetail(buildEndpoint(), [otherEndpoint]);
  await changeState('In review');

  await chooseMenuAction('Delete');
  await pressButton('Delete');
  await restartApp(services);

  await openTab('Cards');
  expect(listRoutes()).toEqual(['/other']);
  expect(readStoredEndpoints(services)).toEqual([otherEndpoint]);
});
