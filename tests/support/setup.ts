import { NOW } from './factories';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// expo-router's test helper installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

let violations;

beforeEach(() => {
  setTimeZone();
  jest.useFakeTimers({ now: NOW });

  violations = [];
  for (const name of NETWORK_APIS) {
    global[name] = jest.fn(() => {
      violations.push(`${name} was called`);
      throw new Error(`${name} is disabled in tests`);
    });
  }
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => violations.push(`console.${level}: ${values.join(' ')}`));
  }
});

// Every test fails on a network call or console output, even one that the app has caught.
afterEach(() => {
  jest.clearAllMocks();
  expect(violations).toEqual([]);
});
