// Native packages that screens import directly. The rest reach the app through the fake phone.
import { jest } from '@jest/globals';
// Importing this also mocks Reanimated, Gesture Handler and expo-linking.
import { getMockContext as mockRoutesIn } from 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// Expo Router imports these for a toolbar that the app lacks. They cost each file over a second.
jest.mock('@expo/ui/jetpack-compose', () => ({}));

// Nothing is laid out here, so lists are told that the screen holds nine rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

// Only Metro has require.context.
jest.mock('../../../mobile/routes', () => ({ routes: mockRoutesIn('mobile/app') }));

// Reanimated's own mock leaves this out.
Object.assign(jest.requireMock<object>('react-native-reanimated'), {
  useReducedMotion: () => false,
});
