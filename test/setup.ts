jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./fakePlatform/FakeModal').FakeModal,
}));

// In React Native's own mock, `currentState` is a function.
require('react-native').AppState.currentState = 'active';
