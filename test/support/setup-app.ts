/* eslint-disable @typescript-eslint/no-require-imports -- a mock factory cannot use imports */
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { hideToast } from '@/stores/toast.store';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// There is no layout in Jest, so FlashList is told that it fills a phone's screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// Timers then fire only while a test waits, so no result depends on the machine's speed.
jest.useFakeTimers();
setUpTests();
configure({ asyncUtilTimeout: 15_000 });

beforeEach(hideToast);
