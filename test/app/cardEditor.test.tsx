import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import {
  blurField,
  describeOnAndroid,
  enterText,
  findAncestor,
  getFocusedFieldLabel,
  getHeading,
  listLabels,
  listTexts,
  openNewCardEditor,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  readStoredEndpoints,
  renderApp,
  renderCardDetail,
} from './harness';

const TEXT_FIELD_LABELS = [
  'Route',
  'Owner',
  'Consumers',
  'Compatibility notes',
  'Consumer impact',
  'Fallback plan',
  'Validation proof',
  'Next release action',
];

const TEXTS = {
  Route: '/v2/orders',
  Owner: 'Payments',
  Consumers: '1,200',
  'Compatibility notes': 'Total becomes an object.',
  'Consumer impact': 'Old apps fail.',
  'Fallback plan': 'Turn the flag off.',
  'Validation proof': 'Suite green.',
  'Next release action': 'Tell partners.',
};

const CHOICES = [
  'Method: POST',
  'Change type: Response shape',
  'Risk: High',
  'Backward compatible: No',
  'State: In review',
];

async function renderNewCardEditor(endpoints = []) {
  const services = await renderApp(endpoints, { defaultOwner: 'Checkout' });
  await openNewCardEditor();
  return services;
}

async function renderExistingCardEditor(endpoint) {
  const services = await renderCardDetail(endpoint);
  await pressButton('Edit');
  return services;
}

function resizeViewport(height) {
  return fireEventAsync(screen.getByLabelText('Method'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

async function fillEveryField() {
  for (const [label, text] of Object.entries(TEXTS)) await enterText(label, text);
  for (const name of CHOICES) await pressControl('radio', name);
}

/** In the order of `TEXT_FIELD_LABELS`. */
function listFieldValues() {
  return TEXT_FIELD_LABELS.map((label) => screen.getByLabelText(label).props.value);
}

function listChoices() {
  return listLabels('radio', { checked: true });
}

describe('a new card', () => {
  test('starts with the defaults, and the route focused', async () => {
    await renderNewCardEditor();

    expect(listFieldValues()).toEqual(['', 'Checkout', '0', '', '', '', '', '']);
    expect(listChoices()).toEqual([
      'Method: GET',
      'Change type: Added',
      'Risk: Medium',
      'Backward compatible: Unknown',
      'State: Draft',
    ]);
    expect(getFocusedFieldLabel()).toBe('Route');
  });

  test('saves every field', async () => {
    const services = await renderNewCardEditor();
    await fillEveryField();

    await pressButton('Save');

    expect(readStoredEndpoints(services)).toMatchObject([
      {
        route: '/v2/orders',
        method: 'POST',
        changeType: 'ResponseShape',
        owner: 'Payments',
        consumerCount: 1200,
        risk: 'High',
        state: 'InReview',
        backwardCompatible: 'No',
        compatibilityNotes: 'Total becomes an object.',
        consumerImpact: 'Old apps fail.',
        fallbackPlan: 'Turn the flag off.',
        validationProof: 'Suite green.',
        nextReleaseAction: 'Tell partners.',
      },
    ]);
  });

  test.each(['Save', 'Save and add another'])(
    'a double tap on "%s" creates one card',
    async (name) => {
      const services = await renderNewCardEditor();
      await enterText('Route', '/a');

      await pressButtonTwice(name);

      expect(readStoredEndpoints(services)).toHaveLength(1);
    },
  );

  test.each(['Save', 'Save and add another'])(
    'taps on "%s" at every stage of a save create one card',
    async (name) => {
      const services = await renderNewCardEditor();
      await enterText('Route', '/a');

      await act(async () => {
        // Taps the button, as last rendered, after each of the promises that make up a save.
        for (let tickCount = 0; tickCount < 100; tickCount += 1) {
          const button = screen.queryByRole('button', { name });
          if (button) findAncestor(button, ({ props }) => props.onPress).props.onPress();
          await Promise.resolve();
        }
      });

      expect(readStoredEndpoints(services)).toHaveLength(1);
    },
  );

  test('"Save and add another" keeps the shared fields, and focuses the route', async () => {
    const services = await renderNewCardEditor();
    await fillEveryField();

    await pressButton('Save and add another');

    expect(readStoredEndpoints(services)).toMatchObject([{ route: '/v2/orders' }]);
    expect(listFieldValues()).toEqual([
      '',
      'Payments',
      '1200',
      '',
      '',
      'Turn the flag off.',
      '',
      '',
    ]);
    expect(listChoices()).toEqual([
      'Method: POST',
      'Change type: Response shape',
      'Risk: High',
      'Backward compatible: No',
      'State: Draft',
    ]);
    expect(screen.getByLabelText('Route')).not.toHaveProp('accessibilityHint');
    expect(getFocusedFieldLabel()).toBe('Route');
  });
});

describe('an existing card', () => {
  test('offers its state and the allowed transitions', async () => {
    await renderExistingCardEditor(buildEndpoint({ state: 'InReview' }));

    expect(listLabels('radio', { name: /^State:/ })).toEqual([
      'State: Draft',
      'State: In review',
      'State: Approved',
    ]);
  });

  test('logs the changed fields, and then the state change', async () => {
    await renderExistingCardEditor(buildEndpoint());
    await enterText('Owner', 'Payments');
    await pressControl('radio', 'Risk: Low');
    await pressControl('radio', 'State: In review');

    await pressButton('Save');

    expect(listTexts(/^Edited|→/)).toEqual(['Draft → In review', 'Edited owner, risk']);
  });

  test('a save that changes nothing closes the editor without a write', async () => {
    const { storage } = await renderExistingCardEditor(buildEndpoint());
    await enterText('Owner', ' Checkout ');

    await pressButton('Save');

    expect(getHeading('/v1/orders')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('choosing Shipped warns when the card is not Ready', async () => {
    await renderExistingCardEditor(buildReadyEndpoint({ validationProof: '' }));

    await pressControl('radio', 'State: Shipped');

    expect(
      screen.getByText(/^This card is not Ready: Needs proof \(no validation proof\)/),
    ).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['Route', 'v1/orders', 'Route must start with "/"'],
    ['Route', '/a\n/b', 'Route must be one line; remove the line break'],
    ['Owner', ' ', 'Owner is required'],
    ['Consumers', '1.5', 'Enter a whole number from 0 to 100,000'],
  ])('%s %j shows its error on blur, and not while typing', async (label, text, message) => {
    await renderNewCardEditor();
    await enterText(label, text);
    expect(screen.queryByRole('alert')).toBeNull();

    await blurField(label);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('an error clears as the text is corrected', async () => {
    await renderNewCardEditor();
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Route is required');

    await enterText('Route', '/a');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a refused save focuses the first invalid field', async () => {
    await renderNewCardEditor();
    await enterText('Route', '/a');
    await enterText('Fallback plan', 'a'.repeat(2001));
    await enterText('Consumers', '');

    await pressButton('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(getFocusedFieldLabel()).toBe('Consumers');
  });

  test('a refused save scrolls to just above the invalid field', async () => {
    await renderNewCardEditor();
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_ancestor, onMeasure) => onMeasure(0, 500));

    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 484, animated: false });
  });

  test('the form follows a focused field that grows past the viewport', async () => {
    await renderNewCardEditor();
    await resizeViewport(400);
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_ancestor, onMeasure) => onMeasure(0, 300, 358, 160));

    await fireEventAsync(screen.getByLabelText('Method'), 'contentSizeChange', 390, 1200);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 76, animated: false });
  });

  test('the form does not scroll back to a field that lost focus', async () => {
    await renderNewCardEditor();
    await blurField('Route');
    jest.mocked(View.prototype.measureLayout).mockClear();

    await resizeViewport(400);

    expect(View.prototype.measureLayout).not.toHaveBeenCalled();
  });

  test('a counter appears near the limit', async () => {
    await renderNewCardEditor();
    expect(screen.queryByText(/\/ 60$/)).toBeNull();

    await enterText('Owner', 'a'.repeat(58));

    expect(screen.getByText('58 / 60')).toBeOnTheScreen();
  });

  test('text past the limit is refused, not truncated', async () => {
    await renderNewCardEditor();

    await enterText('Fallback plan', 'a'.repeat(2001));
    await blurField('Fallback plan');

    expect(screen.getByLabelText('Fallback plan')).not.toHaveProp('maxLength');
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Fallback plan must be 2,000 characters or fewer',
    );
  });
});

describe('route', () => {
  test('pasted text is normalized on blur, and selects its method', async () => {
    await renderNewCardEditor();
    await enterText('Route', '- `DELETE /app/installations/{id}`');

    await blurField('Route');

    expect(screen.getByLabelText('Route')).toHaveDisplayValue('/app/installations/{id}');
    expect(screen.getByRole('radio', { name: 'Method: DELETE' })).toBeChecked();
  });

  test('pasted text is normalized on save', async () => {
    const services = await renderNewCardEditor();
    await enterText('Route', 'post /v1/orders');

    await pressButton('Save');

    expect(readStoredEndpoints(services)).toMatchObject([{ method: 'POST', route: '/v1/orders' }]);
  });

  test('a method chosen after pasting overrides the pasted one', async () => {
    const services = await renderNewCardEditor();
    await enterText('Route', 'post /v1/orders');
    await pressControl('radio', 'Method: PUT');

    await pressButton('Save');

    expect(readStoredEndpoints(services)).toMatchObject([{ method: 'PUT', route: '/v1/orders' }]);
  });

  test('a duplicate gets a warning, and can be saved', async () => {
    const services = await renderNewCardEditor([buildEndpoint({ route: '/a/{id}' })]);

    await enterText('Route', '/a/:id');

    expect(screen.getByText(/^An active card already covers GET \/a\/\{id\}/)).toBeOnTheScreen();
    await pressButton('Save');
    expect(readStoredEndpoints(services)).toHaveLength(2);
  });

  test('a card is not a duplicate of itself', async () => {
    await renderExistingCardEditor(buildEndpoint());

    expect(screen.queryByText(/already covers/)).toBeNull();
  });
});

describe('input aids', () => {
  test('the footer shows the resulting impact and gate', async () => {
    await renderNewCardEditor();
    expect(screen.getByLabelText('Result: Low impact, Blocked')).toBeOnTheScreen();

    await enterText('Consumers', '21');
    await enterText('Fallback plan', 'Turn the flag off.');

    expect(screen.getByLabelText('Result: High impact, Needs proof')).toBeOnTheScreen();
  });

  test('an owner in use is filled in with one tap', async () => {
    await renderApp([buildEndpoint({ owner: 'Payments' })]);
    await openNewCardEditor();

    await pressButton('Use owner Payments');

    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('Payments');
  });

  test('owners in use are offered while the field holds a default owner that no card has', async () => {
    await renderNewCardEditor([buildEndpoint({ owner: 'Payments' })]);

    expect(listLabels('button', { name: /^Use owner/ })).toEqual(['Use owner Payments']);
  });

  test.each([
    ['Route', 'Owner'],
    ['Owner', 'Consumers'],
    ['Consumers', 'Compatibility notes'],
  ])('the next key moves from %s to %s', async (label, expectedLabel) => {
    await renderNewCardEditor();

    await fireEventAsync(screen.getByLabelText(label), 'submitEditing');

    expect(getFocusedFieldLabel()).toBe(expectedLabel);
  });
});

describe('closing', () => {
  test('Cancel closes an unchanged form at once', async () => {
    await renderNewCardEditor();

    await pressButton('Cancel');

    expect(getHeading('Routebrief')).toBeOnTheScreen();
  });

  test('"Keep editing" returns to the typed text', async () => {
    await renderNewCardEditor();
    await enterText('Route', '/a');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Route')).toHaveDisplayValue('/a');
  });

  test('Discard closes the editor without a write', async () => {
    const { storage } = await renderNewCardEditor();
    await enterText('Route', '/a');
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(getHeading('Routebrief')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a native dismissal, such as iOS swipe-back, asks before discarding', async () => {
    await renderNewCardEditor();
    await enterText('Route', '/a');
    const nativeScreen = findAncestor(getHeading('New card'), ({ type }) => type === 'RNSScreen');
    expect(nativeScreen).toHaveProp('preventNativeDismiss', true);

    await fireEventAsync(nativeScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  describeOnAndroid('with Android back', () => {
    test('asks before discarding', async () => {
      await renderNewCardEditor();
      await enterText('Route', '/a');

      await pressAndroidBack();

      expect(getHeading('Discard changes?')).toBeOnTheScreen();
    });

    test('a second press returns to the typed text', async () => {
      await renderNewCardEditor();
      await enterText('Route', '/a');
      await pressAndroidBack();

      await pressAndroidBack();

      expect(screen.getByLabelText('Route')).toHaveDisplayValue('/a');
    });
  });
});
