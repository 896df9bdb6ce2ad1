import { configure } from '@testing-library/react-native';

// There is no native side to measure the screen.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports its dismissal, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    useEffect(() => {
      if (!visible) onDismiss();
    }, [visible, onDismiss]);
    return children;
  }
  return { __esModule: true, default: jest.fn(Modal) };
});

// Hermes has none of these, so nothing in the app or in its libraries may lean on them.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
])
  delete Intl[name];

configure({ asyncUtilTimeout: 15_000 });

// Queues and queries update the screen on their own timers, as they do on a phone, and so outside act().
const logError = console.error;
console.error = (message, ...more) => String(message).includes('not wrapped in act') || logError(message, ...more);
