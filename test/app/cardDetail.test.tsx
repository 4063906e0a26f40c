import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import {
  changeState,
  chooseMenuAction,
  enterText,
  getButton,
  getFocusedFieldLabel,
  getHeading,
  getLabel,
  getRow,
  getSection,
  listLabels,
  listRoutes,
  listTexts,
  openStatePicker,
  openTab,
  pressButton,
  pressControl,
  readStoredEndpoints,
  renderApp,
  renderCardDetail,
  suspendAppCalls,
} from './harness';

describe('content', () => {
  test('shows every field and the contract diff', async () => {
    await renderCardDetail(
      buildReadyEndpoint({
        method: 'PATCH',
        changeType: 'ResponseShape',
        consumerCount: 1200,
        risk: 'Critical',
        backwardCompatible: 'Partial',
        compatibilityNotes: 'Total becomes an object.',
        consumerImpact: 'Old apps fail.',
        nextReleaseAction: 'Tell partners.',
      }),
    );

    for (const text of [
      'PATCH',
      '/v1/orders',
      'Response shape',
      'Checkout',
      '1,200',
      'Critical',
      'Partial',
      'Total becomes an object.',
      'Old apps fail.',
      'Turn the flag off.',
      'Contract suite green.',
      'Tell partners.',
      'PATCH /v1/orders: ResponseShape; compat Partial; Total becomes an object.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('State: Approved')).toBeOnTheScreen();
  });

  test.each([
    [
      { consumerCount: 25, risk: 'Medium', state: 'RolledBack' },
      ['25 consumers: +3', 'Medium risk: +1', 'Rolled back: +2', 'Score: = 6'],
    ],
    [
      { consumerCount: 0, risk: 'Low', state: 'Shipped' },
      ['0 consumers: 0', 'Low risk: 0', 'Shipped: −1', 'Score (min. 0): = 0'],
    ],
  ])('breaks down the score of %j', async (fields, expectedTerms) => {
    await renderCardDetail(buildEndpoint(fields));

    expect(within(getSection('Impact')).getAllByLabelText(/: /).map(getLabel)).toEqual(
      expectedTerms,
    );
  });

  test('copies a receipt of this card only, without a release check', async () => {
    const { clipboard } = await renderCardDetail(buildEndpoint(), [buildEndpoint({ route: '/b' })]);

    await pressButton('Copy receipt');

    expect(clipboard.copiedText.match(/^GET [^:]+/gm)).toEqual(['GET /v1/orders']);
    expect(clipboard.copiedText).not.toContain('Release check');
  });
});

describe('gate requirements', () => {
  test.each([
    [
      { backwardCompatible: 'No', validationProof: 'Suite green.' },
      ['Fallback plan, to do. Add', 'Validation proof, done', 'Approval, to do. Change state'],
    ],
    [
      { backwardCompatible: 'Yes', state: 'Approved' },
      ['Validation proof, to do. Add', 'Approval, done'],
    ],
    [{ state: 'RolledBack' }, ['Move back to Draft, to do. Change state']],
  ])('are listed for %j', async (fields, expectedLabels) => {
    await renderCardDetail(buildEndpoint(fields));

    expect(screen.getAllByLabelText(/, (done|to do)/).map(getLabel)).toEqual(expectedLabels);
  });

  test('a missing proof opens the editor at that field', async () => {
    await renderCardDetail(buildEndpoint());

    await pressButton('Validation proof, to do. Add');

    expect(getFocusedFieldLabel()).toBe('Validation proof');
  });

  test.each([
    ['InReview', /^Approval/, ['Approved, Low impact, Ready', 'Draft, Low impact, Needs proof']],
    ['RolledBack', /^Move back to Draft/, ['Draft, Low impact, Needs proof']],
  ])(
    'the open step of a card in %s shows each transition with its result',
    async (state, name, expectedOptions) => {
      await renderCardDetail(buildReadyEndpoint({ state }));

      await pressButton(name);

      expect(listLabels('button', { name: /impact/ })).toEqual(expectedOptions);
    },
  );

  test('an edit after approval is flagged, and the gate stays Ready', async () => {
    await renderCardDetail(buildReadyEndpoint());
    expect(screen.queryByText('Edited after approval')).toBeNull();

    await pressButton('Edit');
    await enterText('Owner', 'Payments');
    await pressButton('Save');

    expect(screen.getByText('Edited after approval')).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });
});

describe('state picker', () => {
  test('warns before shipping a card that is not Ready', async () => {
    await renderCardDetail(buildReadyEndpoint({ fallbackPlan: '' }));

    await openStatePicker();

    expect(
      screen.getByText(/^This card is not Ready: Blocked \(no fallback for breaking change\)/),
    ).toBeOnTheScreen();
  });

  test('the timeline records the gate that a card shipped with', async () => {
    await renderCardDetail(buildReadyEndpoint({ fallbackPlan: '' }));

    await changeState('Shipped');

    expect(
      screen.getByText('Shipped with gate Blocked (no fallback for breaking change)'),
    ).toBeOnTheScreen();
  });

  test('the list shows the new state after going back', async () => {
    await renderCardDetail(buildEndpoint());
    await changeState('In review');

    await pressButton('Back');

    expect(listLabels('link')).toEqual(['GET /v1/orders, Added, In review, Low impact, Blocked']);
  });
});

describe('notes', () => {
  async function renderNoteDialog() {
    const services = await renderCardDetail(buildEndpoint());
    await pressButton('Add note');
    return services;
  }

  test('a note goes to the top of the timeline', async () => {
    await renderCardDetail(buildEndpoint());
    await changeState('In review');
    await pressButton('Add note');
    await enterText('Note', 'QA signed off.');

    await pressButton('Save');

    expect(listTexts(/^QA|→/)).toEqual(['QA signed off.', 'Draft → In review']);
  });

  test('a blank note is refused', async () => {
    const { storage } = await renderNoteDialog();
    await enterText('Note', ' \n');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Note is required');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('Cancel asks before it discards typed text', async () => {
    await renderNoteDialog();
    await enterText('Note', 'QA signed off.');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('QA signed off.');
  });
});

describe('menu', () => {
  test('Archive marks the card as archived', async () => {
    await renderCardDetail(buildEndpoint());

    await chooseMenuAction('Archive');

    expect(screen.getByText('This card is archived')).toBeOnTheScreen();
  });

  test.each([
    ['menu', () => chooseMenuAction('Restore')],
    ['notice', () => pressButton('Restore')],
  ])('the %s restores an archived card', async (_name, restoreCard) => {
    await renderCardDetail(buildEndpoint());
    await chooseMenuAction('Archive');

    await restoreCard();

    expect(screen.queryByText('This card is archived')).toBeNull();
    expect(listTexts(/^(Archived|Restored)$/)).toEqual(['Restored', 'Archived']);
  });

  test('saving an edited duplicate shows the duplicate', async () => {
    const services = await renderCardDetail(buildEndpoint());
    await chooseMenuAction('Duplicate');
    await fireEventAsync.press(screen.getByText('Edit'));
    await enterText('Route', '/v2/orders');

    await pressButton('Save');

    expect(getHeading('/v2/orders')).toBeOnTheScreen();
    expect(readStoredEndpoints(services)).toMatchObject([
      { route: '/v1/orders' },
      { route: '/v2/orders' },
    ]);
  });

  test('the delete confirmation names the route, and Cancel keeps the card', async () => {
    const { storage } = await renderCardDetail(buildEndpoint());
    await chooseMenuAction('Delete');
    expect(screen.getByText(/^This removes GET \/v1\/orders and its timeline/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(getHeading('/v1/orders')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('deleting returns to the list', async () => {
    await renderCardDetail(buildEndpoint(), [buildEndpoint({ route: '/b' })]);
    await chooseMenuAction('Delete');

    await pressButton('Delete');

    expect(listRoutes()).toEqual(['/b']);
    expect(screen.getByText('Card deleted')).toBeOnTheScreen();
  });
});

test('a card that is deleted while its screen is open is replaced by a message', async () => {
  const { storage } = await renderApp([buildEndpoint({ archived: true })]);
  const resumeWrites = suspendAppCalls(storage, 'setItem');
  await openTab('Settings');
  await pressButton(/^Delete archived cards/);
  await pressButton('Delete');
  await pressButton('Cancel');
  await openTab('Cards');
  await pressControl('checkbox', 'Archived');
  await fireEventAsync.press(getRow('/v1/orders'));

  await resumeWrites();

  expect(getHeading('This card was deleted')).toBeOnTheScreen();
  expect(getButton('Back')).toBeEnabled();
});
