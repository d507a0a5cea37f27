import '@shopify/flash-list/jestSetup';
import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270107, numRuns: 50 });

// joi's browser build looks for it, and React Native provides it on a phone.
Object.assign(globalThis, { self: globalThis });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

// Reanimated's own mock lacks this hook, which sonner-native calls.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
