import 'react-native-gesture-handler/jestSetup';

import { createHeadlessServices } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, View } from 'react-native';

import { AppProviders } from '@/shared/providers/AppProviders';

/** Longer than every animation. */
const SETTLE_DURATION_MS = 300;

// The preset's default window is as wide as a tablet.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

function FakeDateTimePicker(props) {
  return props.isVisible ? <View testID="date-time-picker" {...props} /> : null;
}

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes, store and storage layer. Returns the stand-in platform services. */
export async function renderApp({
  patients,
  entries,
  preferences,
  url = '/',
  deviceLocale,
  ...serviceOverrides
} = {}) {
  const headlessServices = createHeadlessServices(
    createMemoryStorage({ patients, entries, preferences }),
  );
  const savedFiles = [];
  const directory = {
    createFile(file) {
      savedFiles.push(file);
      return `${file.baseName}.${file.extension}`;
    },
  };
  const services = {
    ...headlessServices,
    DateTimePicker: FakeDateTimePicker,
    files: { pickDirectory: jest.fn(async () => directory), pickFile: jest.fn(async () => null) },
    confirmAction: jest.fn(async () => true),
    printHtml: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    playHapticTap: jest.fn(async () => {}),
    moveAccessibilityFocus: jest.fn(),
    setSystemAppearance: jest.fn(),
    reloadApp: jest.fn(async () => {}),
    logError: jest.fn(),
    getDeviceLocale: () => ({
      ...headlessServices.getDeviceLocale(),
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      ...deviceLocale,
    }),
    ...serviceOverrides,
  };

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  await advanceTime();
  return { ...services, savedFiles };
}

export function restartApp(storage, options) {
  screen.unmount();
  return renderApp({ storage, ...options });
}

export async function returnToForeground() {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
  await advanceTime();
}
