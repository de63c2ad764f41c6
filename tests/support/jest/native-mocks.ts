// Native packages that screens import directly. The rest reach the app through the fake phone.
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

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
jest.mock('../../../mobile/routes', () => {
  const { getMockContext } = jest.requireActual<typeof import('expo-router/testing-library')>(
    'expo-router/build/testing-library/mock-config',
  );
  return { routes: getMockContext('mobile/app') };
});

// Links need the scheme of a built app.
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `warraq://${path}`,
}));
