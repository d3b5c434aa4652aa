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

// The source, as Metro takes it: in the CommonJS build only some callbacks become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
