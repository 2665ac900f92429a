import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetPhone } from './stand-ins/phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  global.setTimeZone('Europe/London');
  jest.useFakeTimers({
    now: new Date('2027-01-06T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  resetPhone();
  await AsyncStorage.clear();
});
