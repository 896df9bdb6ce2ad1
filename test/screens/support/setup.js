import { configure } from '@testing-library/react-native';

// There is no native side to measure the screen.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// Queues and queries update the screen on their own timers, as they do on a phone, and so outside act().
const logError = console.error;
console.error = (message, ...more) => String(message).includes('not wrapped in act') || logError(message, ...more);
