// Stand-ins for the native modules. Everything above them is the phone's own code.
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => require('react-native').View,
);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  MainBundlePath: '/bundle',
  TemporaryDirectoryPath: '/tmp',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(async () => {}),
  readDir: jest.fn(async () => []),
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

// Nothing is laid out here, so the list is told how much room it has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(2000),
    measureFirstChildLayout: sized(2000),
    measureItemLayout: sized(100),
  };
});

jest.mock('../../src/api/database/openDriver', () => ({
  openDriver: jest.fn(),
}));
