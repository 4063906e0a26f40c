import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildEndpoint } from '../builders';
import {
  describeOnAndroid,
  enterText,
  getHeading,
  getRow,
  openCard,
  openNewCardEditor,
  openStatePicker,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  renderApp,
  renderCardDetail,
  renderCardList,
} from './harness';

const endpoint = buildEndpoint();

// The insets are those of test/setup/libraryMocks.ts.
describe('safe area', () => {
  /** The values of `styleName` on the views that contain `element`. */
  function listAncestorStyles(element, styleName) {
    if (element === null) return [];
    const value =
      typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[styleName];
    return [...(value ? [value] : []), ...listAncestorStyles(element.parent, styleName)];
  }

  test.each([
    ['Routebrief', 'Settings', async () => {}],
    ['Cards', 'Settings', () => openTab('Cards')],
    ['Settings', 'Dashboard', () => openTab('Settings')],
    ['0 selected', 'Archive', () => openTab('Cards').then(() => pressButton('Select cards'))],
    ['/v1/orders', 'Add note', () => openCard('/v1/orders')],
    ['New card', 'Save', openNewCardEditor],
    ['Impact matrix', 'Include archived cards', () => pressButton('Matrix')],
    ['Export', 'Share CSV', () => pressButton('Export CSV')],
  ])(
    '"%s" clears the status bar, and "%s" the home bar',
    async (heading, bottomLabel, openScreen) => {
      await renderApp([endpoint]);

      await openScreen();

      expect(listAncestorStyles(getHeading(heading), 'paddingTop')).toContain(47);
      expect(listAncestorStyles(screen.getByLabelText(bottomLabel), 'paddingBottom')).toContain(34);
    },
  );

  test('a tab screen leaves the bottom inset to the tab bar', async () => {
    await renderApp([endpoint]);

    expect(listAncestorStyles(getHeading('Routebrief'), 'paddingBottom')).not.toContain(34);
  });
});

test('a double tap on Back closes one screen', async () => {
  await renderCardDetail(endpoint);
  await pressButton('How scores and gates work');

  await pressButtonTwice('Back');

  expect(getHeading('/v1/orders')).toBeOnTheScreen();
});

test('a toast closes by itself', async () => {
  await renderApp([endpoint]);
  await pressButton('Copy diff receipt');
  expect(screen.getByText('Receipt copied')).toBeOnTheScreen();

  await act(() => jest.runAllTimersAsync());

  expect(screen.queryByText('Receipt copied')).toBeNull();
});

describeOnAndroid('Android back', () => {
  test.each(['Change state', 'Add note', 'More actions'])(
    'closes the dialog of "%s" first, and then the screen',
    async (label) => {
      await renderCardDetail(endpoint);
      await fireEventAsync.press(screen.getByLabelText(label));

      await pressAndroidBack();
      expect(getHeading('/v1/orders')).toBeOnTheScreen();

      await pressAndroidBack();
      expect(getHeading('Cards')).toBeOnTheScreen();
    },
  );

  test('asks before it discards the text of a dialog', async () => {
    await renderCardDetail(endpoint);
    await pressButton('Add note');
    await enterText('Note', 'QA signed off.');

    await pressAndroidBack();

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('closes a dialog first, and then ends the selection', async () => {
    await renderCardList([endpoint]);
    await fireEventAsync(getRow('/v1/orders'), 'longPress');
    await openStatePicker();

    await pressAndroidBack();
    expect(getHeading('1 selected')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(getHeading('Cards')).toBeOnTheScreen();
  });
});
