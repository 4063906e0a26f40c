import { screen } from '@testing-library/react-native';

import { CardDetailScreen } from '@/app/stack/CardDetailScreen';
import { CardEditorScreen } from '@/app/stack/CardEditorScreen';
import { CardListScreen } from '@/app/tabs/CardListScreen';
import { DashboardScreen } from '@/app/tabs/DashboardScreen';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import {
  enterText,
  getFocusedFieldLabel,
  getLabel,
  openCard,
  openNewCardEditor,
  pressButton,
  pressControl,
  readStoredEndpoints,
  renderApp,
  renderCardDetail,
  renderCardList,
} from './harness';

describe('tap counts', () => {
  async function pressButtons(names) {
    for (const name of names) await pressButton(name);
  }

  test('2 taps lead from a Needs attention row to the focused fallback field', async () => {
    await renderApp([buildEndpoint()]);

    await pressButtons([/^GET \/v1\/orders/, 'Fallback plan, to do. Add']);

    expect(getFocusedFieldLabel()).toBe('Fallback plan');
  });

  test('2 taps and its text add a second card of the same kind', async () => {
    const services = await renderApp([], { defaultOwner: 'Checkout' });
    await openNewCardEditor();
    await enterText('Route', 'DELETE /a');
    await pressControl('radio', 'Change type: Removed');

    await pressButton('Save and add another');
    await enterText(getFocusedFieldLabel(), '/b');
    await pressButton('Save');

    expect(readStoredEndpoints(services)).toMatchObject([
      { route: '/a', method: 'DELETE', changeType: 'Removed' },
      { route: '/b', method: 'DELETE', changeType: 'Removed' },
    ]);
  });

  test('5 taps ship all Ready cards, including those beyond the rendered rows', async () => {
    const readyEndpoints = Array.from({ length: 30 }, () => buildReadyEndpoint());
    const services = await renderApp([
      buildReadyEndpoint({ validationProof: '' }),
      ...readyEndpoints,
    ]);

    await pressButtons([
      'Ready gates: 30',
      'Select cards',
      'Select all',
      'Change state',
      /^Shipped/,
    ]);

    expect(readStoredEndpoints(services).map(({ state }) => state)).toEqual([
      'Approved',
      ...Array(30).fill('Shipped'),
    ]);
  });
});

// A render gives the elements that it returns new props objects, so identity detects it.
describe('renders', () => {
  const endpoints = ['/a', '/b', '/c'].map((route) => buildEndpoint({ route }));

  function listRows() {
    return screen.getAllByRole('link', { includeHiddenElements: true });
  }

  function listDescendantProps(screenComponent) {
    return screen
      .UNSAFE_getByType(screenComponent)
      .findAll(() => true)
      .map(({ props }) => props);
  }

  test('editing one card re-renders one list row', async () => {
    await renderCardList(endpoints);
    const previousProps = new Set(listRows().map(({ props }) => props));

    await openCard('/b');
    await pressButton('Edit');
    await enterText('Owner', 'Payments');
    await pressButton('Save');

    const renderedRows = listRows().filter(({ props }) => !previousProps.has(props));
    expect(renderedRows.map(getLabel)).toEqual(['GET /b, Added, Draft, Low impact, Blocked']);
  });

  test.each([
    ['first', []],
    ['second', ['P']],
  ])('the %s keystroke in the editor re-renders no other screen', async (_name, earlierTexts) => {
    const screens = [DashboardScreen, CardListScreen, CardDetailScreen, CardEditorScreen];
    await renderCardDetail(endpoints[0]);
    await pressButton('Edit');
    for (const text of earlierTexts) await enterText('Owner', text);
    const previousProps = new Set(screens.flatMap(listDescendantProps));

    await enterText('Owner', 'Pa');

    const renderedScreens = screens.filter((component) =>
      listDescendantProps(component).some((props) => !previousProps.has(props)),
    );
    expect(renderedScreens.map(({ name }) => name)).toEqual(['CardEditorScreen']);
  });
});
