import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import {
  changeState,
  chooseMenuAction,
  countEndpointWrites,
  enterText,
  getHeading,
  getRow,
  listLabels,
  listRoutes,
  openNewCardEditor,
  openStatePicker,
  pressButton,
  pressControl,
  readStoredEndpoints,
  renderCardList,
  swipeRow,
  TAB_ROLE,
} from './harness';

const orders = buildEndpoint({ route: '/orders', risk: 'Critical', consumerCount: 30 });
const refunds = buildReadyEndpoint({ route: '/refunds', owner: 'Payments', risk: 'High' });
const users = buildEndpoint({ route: '/users', state: 'InReview', backwardCompatible: 'Yes' });
const legacy = buildEndpoint({ route: '/legacy', archived: true });

async function applyFilter(name, values) {
  await pressButton(new RegExp(`^${name} filter`));
  for (const value of values) await pressControl('checkbox', value);
  await pressButton('Done');
}

function performAccessibilityAction(route, actionName) {
  return fireEventAsync(getRow(route), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('rows', () => {
  test('show the method, route, change type, state, impact and gate', async () => {
    await renderCardList([{ ...refunds, method: 'POST', changeType: 'ResponseShape' }]);

    const row = within(getRow('/refunds'));
    for (const text of ['POST', '/refunds', 'Response shape · Approved', 'Medium', 'Ready']) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test('sort by impact, then newest first', async () => {
    const newer = buildEndpoint({ route: '/newer', updatedAt: '2027-01-09T08:00:00.000Z' });

    await renderCardList([users, newer, refunds, orders]);

    expect(listRoutes()).toEqual(['/orders', '/refunds', '/newer', '/users']);
  });

  test('are replaced by an empty state that opens the editor', async () => {
    await renderCardList([]);
    expect(getHeading('No endpoint changes yet')).toBeOnTheScreen();

    await fireEventAsync.press(screen.getByText('New card'));

    expect(getHeading('New card')).toBeOnTheScreen();
  });
});

describe('search and filters', () => {
  test('are cleared when the last card is deleted', async () => {
    await renderCardList([orders]);
    await enterText('Search route or owner', 'orders');
    await fireEventAsync.press(getRow('/orders'));
    await chooseMenuAction('Delete');
    await pressButton('Delete');

    await openNewCardEditor();
    await enterText('Route', '/refunds');
    await enterText('Owner', 'Payments');
    await pressButton('Save');
    await pressButton('Back');

    expect(listRoutes()).toEqual(['/refunds']);
  });

  test.each([
    ['route', 'ORD', ['/orders']],
    ['owner', 'payments', ['/refunds']],
  ])('search matches the %s in any case', async (_field, text, expectedRoutes) => {
    await renderCardList([orders, refunds]);

    await enterText('Search route or owner', text);

    expect(listRoutes()).toEqual(expectedRoutes);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test.each([
    ['State', ['Draft', 'In review'], ['/orders', '/users']],
    ['Impact', ['High', 'Medium'], ['/orders', '/refunds']],
    ['Gate', ['Needs proof', 'Ready'], ['/refunds', '/users']],
  ])('the %s filter takes several values', async (name, values, expectedRoutes) => {
    await renderCardList([orders, refunds, users]);

    await applyFilter(name, values);

    expect(listRoutes()).toEqual(expectedRoutes);
  });

  test('Clear removes one filter and keeps the others', async () => {
    await renderCardList([orders, refunds, users]);
    await applyFilter('Impact', ['High', 'Low']);
    await applyFilter('State', ['Draft']);

    await pressButton('State filter: Draft');
    await pressButton('Clear');

    expect(listRoutes()).toEqual(['/orders', '/users']);
  });

  test.each(['Clear search', 'Clear filters'])(
    '"%s" ends a search without matches',
    async (name) => {
      await renderCardList([orders]);
      await enterText('Search route or owner', 'no match');
      expect(getHeading('No matching cards')).toBeOnTheScreen();

      await pressButton(name);

      expect(listRoutes()).toEqual(['/orders']);
    },
  );

  test('the Archived toggle shows only archived cards', async () => {
    await renderCardList([orders, legacy]);

    await pressControl('checkbox', 'Archived');

    expect(listRoutes()).toEqual(['/legacy']);
  });

  test('an empty archive links back to the active cards', async () => {
    await renderCardList([orders]);
    await pressControl('checkbox', 'Archived');

    await pressButton('Show active cards');

    expect(listRoutes()).toEqual(['/orders']);
  });
});

describe('swipes', () => {
  test('left archives the card', async () => {
    await renderCardList([orders, refunds]);

    await swipeRow('/orders', 'left');

    expect(listRoutes()).toEqual(['/refunds']);
    expect(screen.getByText('Card archived')).toBeOnTheScreen();
  });

  test('Undo restores the archived card', async () => {
    await renderCardList([orders, refunds]);
    await swipeRow('/orders', 'left');

    await pressButton('Undo');

    expect(listRoutes()).toEqual(['/orders', '/refunds']);
  });

  test('left restores an archived card', async () => {
    await renderCardList([legacy]);
    await pressControl('checkbox', 'Archived');

    await swipeRow('/legacy', 'left');

    await pressControl('checkbox', 'Archived');
    expect(listRoutes()).toEqual(['/legacy']);
  });

  test('right duplicates the card as a Draft without proof', async () => {
    await renderCardList([refunds]);

    await swipeRow('/refunds', 'right');

    expect(listLabels('link')).toEqual([
      'GET /refunds, Added, Draft, Medium impact, Needs proof',
      'GET /refunds, Added, Approved, Medium impact, Ready',
    ]);
  });

  test('Edit in the toast opens the duplicate, not the original', async () => {
    await renderCardList([refunds]);
    await swipeRow('/refunds', 'right');

    await pressButton('Edit');

    expect(screen.getByLabelText('Route')).toHaveDisplayValue('/refunds');
    expect(screen.getByLabelText('Validation proof')).toHaveDisplayValue('');
  });
});

describe('accessibility actions', () => {
  test.each([
    ['Archive', []],
    ['Duplicate', ['/orders', '/orders']],
  ])('%s acts like its swipe', async (actionName, expectedRoutes) => {
    await renderCardList([orders]);
    expect(getRow('/orders').props.accessibilityActions).toContainEqual({
      name: actionName,
      label: actionName,
    });

    await performAccessibilityAction('/orders', actionName);

    expect(listRoutes()).toEqual(expectedRoutes);
  });

  test('Restore acts like its swipe', async () => {
    const services = await renderCardList([legacy]);
    await pressControl('checkbox', 'Archived');

    await performAccessibilityAction('/legacy', 'Restore');

    expect(readStoredEndpoints(services)).toMatchObject([{ archived: false }]);
  });

  test('activate opens the card', async () => {
    await renderCardList([orders]);

    await performAccessibilityAction('/orders', 'activate');

    expect(getHeading('/orders')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  async function selectAllRows() {
    await pressButton('Select cards');
    await pressButton('Select all');
  }

  test('a long press starts with that row selected', async () => {
    await renderCardList([orders, refunds]);

    await fireEventAsync(getRow('/refunds'), 'longPress');

    expect(listLabels('checkbox', { checked: true })).toEqual([
      'GET /refunds, Added, Approved, Medium impact, Ready',
    ]);
  });

  test('the actions are disabled while nothing is selected', async () => {
    await renderCardList([orders]);

    await pressButton('Select cards');

    expect(listLabels('button', { disabled: true })).toEqual([
      'Copy receipt',
      'Change state',
      'Archive',
    ]);
  });

  test('Select all takes only the filtered rows', async () => {
    await renderCardList([orders, refunds, users]);
    await enterText('Search route or owner', 'checkout');

    await selectAllRows();

    expect(getHeading('2 selected')).toBeOnTheScreen();
  });

  test.each([
    ['search', () => enterText('Search route or owner', '/')],
    ['filter', () => applyFilter('State', ['Draft'])],
  ])('a change of %s clears it', async (_name, changeFilter) => {
    await renderCardList([orders, refunds]);
    await selectAllRows();

    await changeFilter();

    expect(getHeading('0 selected')).toBeOnTheScreen();
  });

  test('the receipt holds the selected cards, without a release check', async () => {
    const { clipboard } = await renderCardList([orders, refunds, users]);
    await selectAllRows();
    await pressControl('checkbox', /\/users/);

    await pressButton('Copy receipt');

    expect(clipboard.copiedText.match(/^GET [^:]+/gm)).toEqual(['GET /orders', 'GET /refunds']);
    expect(clipboard.copiedText).not.toContain('Release check');
  });

  test('a state change is one write', async () => {
    const services = await renderCardList([orders, refunds]);
    await selectAllRows();

    await changeState('In review');

    expect(readStoredEndpoints(services)).toMatchObject([
      { state: 'InReview' },
      { state: 'InReview' },
    ]);
    expect(countEndpointWrites(services)).toBe(1);
  });

  test('archiving is one write', async () => {
    const services = await renderCardList([orders, refunds]);
    await selectAllRows();

    await pressButton('Archive');

    expect(readStoredEndpoints(services)).toMatchObject([{ archived: true }, { archived: true }]);
    expect(countEndpointWrites(services)).toBe(1);
  });

  test('restoring is one write', async () => {
    const services = await renderCardList([legacy, { ...orders, archived: true }]);
    await pressControl('checkbox', 'Archived');
    await selectAllRows();

    await pressButton('Restore');

    expect(readStoredEndpoints(services)).toMatchObject([{ archived: false }, { archived: false }]);
    expect(countEndpointWrites(services)).toBe(1);
  });

  test('the picker offers only the transitions that every card allows', async () => {
    await renderCardList([orders, refunds]);
    await selectAllRows();

    await openStatePicker();

    expect(listLabels('button', { name: /impact/ })).toEqual([
      'In review, 1 high impact, 1 Blocked, 1 Needs proof',
    ]);
  });

  test('the picker explains when the cards share no transition', async () => {
    await renderCardList([orders, users]);
    await selectAllRows();

    await openStatePicker();

    expect(screen.getByText(/no next state in common \(Draft, In review\)/)).toBeOnTheScreen();
  });

  test('the picker warns before shipping a card that is not Ready', async () => {
    await renderCardList([refunds, buildReadyEndpoint({ validationProof: '' })]);
    await selectAllRows();

    await openStatePicker();

    expect(
      screen.getByText(/^1 of 2 cards is not Ready: Needs proof \(no validation proof\)/),
    ).toBeOnTheScreen();
  });

  test.each(['Stop selecting', 'Archive'])(
    '"%s" ends it and shows the tabs again',
    async (name) => {
      await renderCardList([orders]);
      await selectAllRows();
      expect(listLabels(TAB_ROLE, { name: /^(Dashboard|Cards|Settings)$/ })).toEqual([]);

      await pressButton(name);

      expect(listLabels(TAB_ROLE, { name: /^(Dashboard|Cards|Settings)$/ })).toEqual([
        'Dashboard',
        'Cards',
        'Settings',
      ]);
    },
  );
});
