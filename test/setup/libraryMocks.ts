// Jest has no layout engine, so these two mocks supply the measurements that a phone would.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

// Gesture-handler's mock of RectButton overwrites the accessibility props of its child.
jest.unmock('react-native-gesture-handler/src/components/GestureButtons');
