import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { App } from '@/app/App';

import { buildStoredValues } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { suspendCalls } from '../fakes/suspendCalls';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const ROW_WIDTH = 390;
const SWIPE_PANEL_WIDTH = 96;
const SWIPE_DISTANCE = 150;

// The fakes resolve in microtasks, so each step below has finished when its promise resolves. Fake
// timers keep toast timeouts and animation frames from firing between steps.
jest.useFakeTimers();

beforeEach(() => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest.mocked(TextInput.prototype.focus).mockClear();
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
});

afterEach(() => jest.clearAllTimers());

/** Declares its tests in the android project only. */
export function describeOnAndroid(name, declareTests) {
  if (Platform.OS === 'android') describe(name, declareTests);
}

export async function launchApp(services) {
  await renderAsync(<App services={services} />);
  return services;
}

/** Launches the app on a storage that holds `endpoints` and `settings`, and returns its services. */
export function renderApp(endpoints = [], settings = {}) {
  return launchApp(createFakeServices(buildStoredValues(endpoints, settings)));
}

export async function restartApp(services) {
  await screen.unmountAsync();
  await launchApp(services);
}

/** Like `suspendCalls`, and the returned function also waits for the app to render. */
export function suspendAppCalls(service, methodName) {
  const resumeCalls = suspendCalls(service, methodName);
  return () => act(async () => resumeCalls());
}

// Queries. They skip what a screen reader skips: covered screens, and the screen behind a dialog.

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getRow(route) {
  return screen.getByRole('link', { name: new RegExp(` ${route},`) });
}

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

export function listLabels(role, options = {}) {
  return screen.queryAllByRole(role, options).map(getLabel);
}

/** The routes in the card list, from top to bottom. */
export function listRoutes() {
  return listLabels('link').map((label) => label.split(/[ ,]/)[1]);
}

/** The label of the field that the app focused last, by `focus()` or else by `autoFocus`. */
export function getFocusedFieldLabel() {
  const field =
    jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) ??
    screen.getAllByLabelText(/./).find(({ props }) => props.autoFocus);
  return field && getLabel(field);
}

export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ children }) => children.join(''));
}

/** The view that holds the heading named `title` and the content below it. */
export function getSection(title) {
  return findAncestor(getHeading(title), ({ type }) => type === 'View');
}

export function getFillColor(element) {
  return element.findByType(Rect).props.fill;
}

export function findAncestor(element, predicate) {
  return predicate(element) ? element : findAncestor(element.parent, predicate);
}

export function readStoredEndpoints({ storage }) {
  return JSON.parse(storage.values.get('endpoints') ?? '[]');
}

export function countEndpointWrites({ storage }) {
  return storage.writtenKeys.filter((key) => key === 'endpoints').length;
}

// Single inputs.

export function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Delivers both presses before the app renders again. */
export function pressButtonTwice(name) {
  const { onPress } = findAncestor(getButton(name), ({ props }) => props.onPress).props;
  return act(async () => {
    onPress();
    onPress();
  });
}

export function enterText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function blurField(label) {
  return fireEventAsync(screen.getByLabelText(label), 'blur');
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function swipeRow(route, direction) {
  const row = getRow(route);
  const { gesture } = findAncestor(
    row,
    ({ type, props }) =>
      type === GestureDetector && props.gesture.handlerName === 'PanGestureHandler',
  ).props;
  const translationX = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;

  // ReanimatedSwipeable measures, in order: left panel end, row start, right panel start.
  for (const pageX of [SWIPE_PANEL_WIDTH, 0, ROW_WIDTH - SWIPE_PANEL_WIDTH]) {
    jest.mocked(measure).mockReturnValueOnce({ pageX });
  }
  await fireEventAsync(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  await act(async () => {
    fireGestureHandler(gesture, [
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
    // Worklets call back to JavaScript through queueMicrotask, which fake timers hold.
    jest.runAllTicks();
  });
}

// Sequences of inputs.

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function openCard(route) {
  await openTab('Cards');
  await fireEventAsync.press(getRow(route));
}

/** The dashboard repeats "New card" while it has no active card. */
export function openNewCardEditor() {
  return fireEventAsync.press(screen.getAllByRole('button', { name: 'New card' })[0]);
}

/** By label, because the approval requirement also shows the text "Change state". */
export function openStatePicker() {
  return fireEventAsync.press(screen.getByLabelText('Change state'));
}

export async function changeState(stateLabel) {
  await openStatePicker();
  await pressButton(new RegExp(`^${stateLabel},`));
}

export async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

export async function renderCardList(endpoints) {
  const services = await renderApp(endpoints);
  await openTab('Cards');
  return services;
}

export async function renderCardDetail(endpoint, otherEndpoints = []) {
  const services = await renderApp([endpoint, ...otherEndpoints]);
  await openCard(endpoint.route);
  return services;
}

export async function renderSettings(endpoints = [], settings = {}) {
  const services = await renderApp(endpoints, settings);
  await openTab('Settings');
  return services;
}
