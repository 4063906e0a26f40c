import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { impactColors } from '@/constants/theme';

import { buildEndpoint, buildReadyEndpoint } from '../builders';
import {
  getButton,
  getFillColor,
  getHeading,
  listLabels,
  listTexts,
  pressButton,
  pressControl,
  renderApp,
} from './harness';

const draft = buildEndpoint({ route: '/draft', risk: 'High', consumerCount: 3 });
const rolledBack = buildEndpoint({
  route: '/rolled-back',
  risk: 'High',
  consumerCount: 3,
  state: 'RolledBack',
});
const ready = buildReadyEndpoint({ route: '/ready', risk: 'Low' });
const archived = buildEndpoint({ route: '/archived', risk: 'Critical', archived: true });

async function renderMatrix(endpoints) {
  await renderApp(endpoints);
  await pressButton('Matrix');
}

function listOccupiedCells() {
  return listLabels('button', { name: /consumers: \d/ });
}

test('has a cell for each risk and consumer band', async () => {
  await renderMatrix([draft]);

  expect(listLabels('button', { name: /consumers:/ }).map((label) => label.split(':')[0])).toEqual(
    ['Low', 'Medium', 'High', 'Critical'].flatMap((risk) =>
      ['0', '1–5', '6–20', '21+'].map((band) => `${risk} risk, ${band} consumers`),
    ),
  );
});

test('a cell takes the color of the highest impact among its cards', async () => {
  await renderMatrix([draft, rolledBack]);

  expect(getFillColor(getButton('High risk, 1–5 consumers: 2 cards, High impact'))).toBe(
    impactColors.High,
  );
});

test('the gate summary counts the cards of each gate', async () => {
  await renderMatrix([draft, rolledBack, ready, archived]);

  expect(listTexts(/^\d (Blocked|Needs proof|Ready|Released)$/)).toEqual([
    '2 Blocked',
    '0 Needs proof',
    '1 Ready',
    '0 Released',
  ]);
});

test('archived cards count only once they are included', async () => {
  await renderMatrix([ready, archived]);
  expect(listOccupiedCells()).toEqual(['Low risk, 0 consumers: 1 card, Low impact']);

  await pressControl('switch', 'Include archived cards');

  expect(listOccupiedCells()).toEqual([
    'Low risk, 0 consumers: 1 card, Low impact',
    'Critical risk, 0 consumers: 1 card, Medium impact',
  ]);
});

test('a card listed under its cell opens its detail', async () => {
  await renderMatrix([draft, ready]);
  await pressButton(/^Low risk, 0 consumers/);

  await pressButton(/^GET \/ready/);

  expect(getHeading('/ready')).toBeOnTheScreen();
});

test('selecting a cell scrolls its cards into view', async () => {
  await renderMatrix([ready]);
  await pressButton(/^Low risk, 0 consumers/);

  await fireEventAsync(getHeading('Low risk · 0 consumers'), 'layout', {
    nativeEvent: { layout: { y: 600, height: 40 } },
  });

  const [{ y }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall;
  expect(y).toBeGreaterThan(600);
});

test('an empty cell says that it has no card', async () => {
  await renderMatrix([draft]);

  await pressButton('Low risk, 21+ consumers: no cards');

  expect(screen.getByText('No card has this risk and consumer count.')).toBeOnTheScreen();
});

test('without cards, shows an empty state', async () => {
  await renderMatrix([]);

  expect(getHeading('Impact matrix')).toBeOnTheScreen();
  expect(getHeading('No endpoint changes yet')).toBeOnTheScreen();
});

test('with every card archived, offers to include them', async () => {
  await renderMatrix([archived]);

  await pressButton('Show 1 archived card');

  expect(listOccupiedCells()).toEqual(['Critical risk, 0 consumers: 1 card, Medium impact']);
});
