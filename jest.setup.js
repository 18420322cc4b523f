jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// A throttled write would overwrite the next test's stored catalogue.
jest.mock('@tanstack/query-async-storage-persister', () => ({
  createAsyncStoragePersister: options =>
    jest
      .requireActual('@tanstack/query-async-storage-persister')
      .createAsyncStoragePersister({ ...options, throttleTime: 0 }),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();
require('./src/testing/fakeWebSocket');

// The library's own cleanup first yields to timers, which then update the app outside `act`.
afterEach(require('@testing-library/react-native/pure').cleanupAsync);
