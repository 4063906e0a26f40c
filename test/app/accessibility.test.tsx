import { fireEventAsync, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildEndpoint } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getHeading,
  getLabel,
  launchApp,
  listLabels,
  pressButton,
  renderApp,
  renderSettings,
  TAB_ROLE,
} from './harness';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'switch', 'tab'];
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

const endpoints = [
  buildEndpoint({ route: '/orders' }),
  buildEndpoint({ route: '/legacy', owner: 'Payments', archived: true }),
];

/** Every element that reacts to a touch or takes text, whether or not it has a role. */
function listControls() {
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      (element.type === 'TextInput' ||
        element.props.onClick ||
        element.props.accessibilityActions) &&
      !isHiddenFromAccessibility(element),
  );
}

function listDefects(control) {
  const { type, props } = control;
  const role = props.role ?? props.accessibilityRole;
  const name = getLabel(control);
  const isChecked = props['aria-checked'] ?? props.accessibilityState?.checked;
  return [
    !name && `${role ?? type} has no name`,
    type !== 'TextInput' && !CONTROL_ROLES.includes(role) && `"${name}" has no control role`,
    CHECKABLE_ROLES.includes(role) && isChecked === undefined && `"${name}" has no checked state`,
  ].filter(Boolean);
}

/** Presses the last control with each of `labels`, in order. */
async function pressControls(labels) {
  for (const label of labels) await fireEventAsync.press(screen.getAllByLabelText(label).at(-1));
}

function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

test.each([
  ['Routebrief', []],
  ['Cards', ['Cards']],
  ['Filter by state', ['Cards', /^State filter/]],
  ['0 selected', ['Cards', 'Select cards']],
  ['New card', ['New card']],
  ['Discard changes?', ['New card', 'Risk: Low', 'Cancel']],
  ['/orders', [/^GET/]],
  ['Change state', [/^GET/, 'Change state']],
  ['Add note', [/^GET/, 'Add note']],
  ['Card actions', [/^GET/, 'More actions']],
  ['Delete card', [/^GET/, 'More actions', 'Delete']],
  ['Impact matrix', ['Matrix', /1 card/]],
  ['Export', ['Export CSV']],
  ['Settings', ['Settings']],
  ['Default owner', ['Settings', /^Default owner/]],
  ['Could not restore', ['Settings', /^Restore a backup/]],
  ['Delete archived cards', ['Settings', /^Delete archived cards/]],
  ['Erase all data', ['Settings', /^Erase all data/]],
  ['How scores and gates work', ['Settings', /^How scores/]],
])(
  'each control under the heading "%s" has a role, a name and its state',
  async (heading, labels) => {
    await renderApp(endpoints);

    await pressControls(labels);

    expect(getHeading(heading)).toBeOnTheScreen();
    expect(listControls().length).toBeGreaterThan(0);
    expect(listControls().flatMap(listDefects)).toEqual([]);
  },
);

describe('states', () => {
  test.each([
    [TAB_ROLE, 'Cards', 'selected', []],
    ['checkbox', 'Archived', 'checked', ['Cards']],
    ['checkbox', 'Draft', 'checked', ['Cards', /^State filter/]],
    ['radio', /^All cards/, 'checked', ['Export CSV']],
    ['switch', 'Include archived cards', 'checked', ['Matrix']],
    ['button', /^Low risk, 0 consumers/, 'selected', ['Matrix']],
  ])('the %s %s becomes %s when pressed', async (role, name, stateName, labels) => {
    await renderApp(endpoints);
    await pressControls(labels);

    await fireEventAsync.press(screen.getByRole(role, { name, [stateName]: false }));

    expect(screen.getByRole(role, { name, [stateName]: true })).toBeOnTheScreen();
  });

  test('a dialog hides the screen behind it', async () => {
    await renderSettings();

    await pressButton(/^Default owner/);

    expect(listLabels('button')).toEqual(['Close dialog', 'Cancel', 'Save']);
  });
});

describe('announcements', () => {
  test('a toast is announced each time it appears', async () => {
    await renderApp(endpoints);

    await pressControls(['Copy diff receipt', 'Copy diff receipt']);

    expect(listAnnouncements()).toEqual(['Receipt copied', 'Receipt copied']);
  });

  test('a field error is announced', async () => {
    await renderApp([], { defaultOwner: 'Checkout' });

    await pressControls(['New card', 'Save']);

    expect(listAnnouncements()).toEqual(['Route is required']);
  });

  test('a failed save is announced with its remedy', async () => {
    const { storage } = await renderApp(endpoints);
    storage.rejectsWrites = true;

    await pressControls([/^GET/, 'Edit', 'Risk: Low', 'Save']);

    expect(listAnnouncements()).toEqual([
      'Could not save; your edits are kept. Check that the phone has free space, then try again.',
    ]);
  });

  test('a dialog is announced', async () => {
    await renderApp(endpoints);

    await pressControls([/^GET/, 'Change state']);

    expect(listAnnouncements()).toEqual(['Change state. Move this card from Draft to:']);
  });

  test('a read error at launch is announced', async () => {
    const services = createFakeServices();
    services.storage.rejectsReads = true;

    await launchApp(services);

    expect(listAnnouncements()).toEqual(['Could not open your cards']);
  });
});
