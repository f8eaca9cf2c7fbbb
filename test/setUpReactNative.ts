import { configure } from '@testing-library/react-native';

// A sheet opens, and a draft saves, on real timers.
configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The tab bar and the sheets animate on real timers, and have no native view to measure in Jest.
const LIBRARY_MESSAGE_PATTERN =
  /not wrapped in act\(.*\b(BottomTabView|BottomSheet\w*|PortalProviderComponent)\b|scrollable node handle/s;

for (const level of ['warn', 'error'] as const) {
  const printMessage = console[level];
  console[level] = (...messageParts) => {
    if (!LIBRARY_MESSAGE_PATTERN.test(messageParts.join(' '))) printMessage(...messageParts);
  };
}
