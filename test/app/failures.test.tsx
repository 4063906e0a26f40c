import { screen } from '@testing-library/react-native';

import { buildEndpoint } from '../builders';
import { buildPaddedEndpoint } from '../storage/storeHelpers';
import {
  changeState,
  chooseMenuAction,
  enterText,
  getHeading,
  listRoutes,
  openCard,
  openNewCardEditor,
  openTab,
  pressButton,
  readStoredEndpoints,
  renderApp,
  renderCardDetail,
  renderCardList,
  renderSettings,
  swipeRow,
} from './harness';

const SAVE_ERROR = 'Could not save; your edits are kept';

const endpoint = buildEndpoint();

describe('a rejected storage write', () => {
  describe.each([
    [
      'a new card',
      'Route',
      async () => {
        await openNewCardEditor();
        await enterText('Owner', 'Checkout');
      },
    ],
    [
      'an edit',
      'Route',
      async () => {
        await openCard('/v1/orders');
        await pressButton('Edit');
      },
    ],
    [
      'a note',
      'Note',
      async () => {
        await openCard('/v1/orders');
        await pressButton('Add note');
      },
    ],
    [
      'a setting',
      'Owner',
      async () => {
        await openTab('Settings');
        await pressButton(/^Default owner/);
      },
    ],
  ])('of %s', (_name, fieldLabel, openForm) => {
    test('keeps the form and its text, so that a retry saves it', async () => {
      const { storage } = await renderApp([endpoint]);
      await openForm();
      await enterText(fieldLabel, '/typed-text');
      storage.rejectsWrites = true;

      await pressButton('Save');

      expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
      expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('/typed-text');

      storage.rejectsWrites = false;
      await pressButton('Save');

      expect(screen.queryByText(SAVE_ERROR)).toBeNull();
      expect([...storage.values.values()].join().match(/\/typed-text/g)).toHaveLength(1);
    });
  });

  test('of "Save and add another" keeps the text', async () => {
    const { storage } = await renderApp([], { defaultOwner: 'Checkout' });
    await openNewCardEditor();
    await enterText('Route', '/a');
    storage.rejectsWrites = true;

    await pressButton('Save and add another');

    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
    expect(screen.getByLabelText('Route')).toHaveDisplayValue('/a');
  });

  test.each(['left', 'right'])(
    'of a %s swipe is reported, and the list is unchanged',
    async (direction) => {
      const { storage } = await renderCardList([endpoint]);
      storage.rejectsWrites = true;

      await swipeRow('/v1/orders', direction);

      expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
      expect(listRoutes()).toEqual(['/v1/orders']);
    },
  );

  test('of a bulk archive keeps the selection', async () => {
    const { storage } = await renderCardList([endpoint]);
    await pressButton('Select cards');
    await pressButton('Select all');
    storage.rejectsWrites = true;

    await pressButton('Archive');

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getHeading('1 selected')).toBeOnTheScreen();
  });

  test('of a state change is reported, and the card keeps its state', async () => {
    const { storage } = await renderCardDetail(endpoint);
    storage.rejectsWrites = true;

    await changeState('In review');

    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByLabelText('State: Draft')).toBeOnTheScreen();
  });

  test('of a delete is reported, and the card stays', async () => {
    const { storage } = await renderCardDetail(endpoint);
    storage.rejectsWrites = true;

    await chooseMenuAction('Delete');
    await pressButton('Delete');

    expect(screen.getByRole('alert', { name: 'Could not delete' })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getHeading('/v1/orders')).toBeOnTheScreen();
  });

  test('of an erase is reported, and the cards stay', async () => {
    const { storage } = await renderSettings([endpoint]);
    storage.rejectsWrites = true;

    await pressButton(/^Erase all data/);
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');

    expect(screen.getByRole('alert', { name: 'Could not delete' })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByText(/^1 card, 0 archived/)).toBeOnTheScreen();
  });
});

describe('a full storage', () => {
  const paddedEndpoint = buildPaddedEndpoint(1_900_000, { archived: true });

  async function createCard() {
    await openNewCardEditor();
    await enterText('Route', '/new');
    await pressButton('Save');
  }

  test('refuses a new card with the cause and the remedy', async () => {
    await renderApp([paddedEndpoint], { defaultOwner: 'Checkout' });

    await createCard();

    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toHaveTextContent(
      /storage is full.*delete cards/,
    );
    expect(screen.getByLabelText('Route')).toHaveDisplayValue('/new');
  });

  test('accepts a new card once the archived cards are deleted', async () => {
    const services = await renderSettings([paddedEndpoint], { defaultOwner: 'Checkout' });
    await pressButton(/^Delete archived cards/);
    await pressButton('Delete');
    await openTab('Dashboard');

    await createCard();

    expect(readStoredEndpoints(services)).toMatchObject([{ route: '/new' }]);
  });
});

test('a rejected clipboard write shows an error that suggests CSV', async () => {
  const { clipboard } = await renderApp([endpoint]);
  clipboard.rejectsWrites = true;

  await pressButton('Copy diff receipt');

  expect(screen.getByText('Could not copy the receipt')).toBeOnTheScreen();
  expect(screen.getByText(/Export a CSV instead/)).toBeOnTheScreen();
  expect(screen.queryByText('Receipt copied')).toBeNull();
});
