// Each library's own double for its native half.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Nothing is laid out here, and a list that measures zero draws every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(800),
    measureFirstChildLayout: measuring(800),
    measureItemLayout: measuring(80),
  };
});
