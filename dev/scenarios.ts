import { getWeekStart } from '@/domain/weeks';
import type { KeyValueStorage, PlatformServices } from '@/services/platform/types';
import { formatPartitionKey, PATIENTS_KEY, SCHEMA_VERSION_KEY } from '@/services/storage/keys';

import { createFakeNotifier } from './fakeNotifier';
import { createMemoryStorage, type SeedData } from './memoryStorage';
import { buildSample } from './samples/buildSample';
import { FAMILY_PROFILES, LONG_TEXT_PROFILES, WARD_PROFILES } from './samples/profiles';

const SLOW_WRITE_DURATION_MS = 10_000;

function createFamilyStorage(): KeyValueStorage {
  return createMemoryStorage(buildSample(FAMILY_PROFILES));
}

function createStorageWithRawValues(
  seedData: SeedData,
  keys: string[],
  rawValue: string,
): KeyValueStorage {
  const storage = createMemoryStorage(seedData);
  for (const key of keys) void storage.setItem(key, rawValue);
  return storage;
}

function createInvalidWeekStorage(): KeyValueStorage {
  const sample = buildSample(WARD_PROFILES.slice(0, 2));
  const weekStart = getWeekStart(Date.now());
  const keys = sample.patients
    .slice(0, 1)
    .map(({ id }) => formatPartitionKey({ patientId: id, weekStart }));
  return createStorageWithRawValues(sample, keys, '[{"id":');
}

function createSlowStorage(): KeyValueStorage {
  const storage = createFamilyStorage();
  return {
    ...storage,
    async setMany(values) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DURATION_MS));
      await storage.setMany(values);
    },
  };
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Simulated failure'));
}

const SCENARIOS: Record<string, () => Partial<PlatformServices>> = {
  family: () => ({ storage: createFamilyStorage() }),
  ward: () => ({
    storage: createMemoryStorage(buildSample(WARD_PROFILES, { remindersEnabled: true })),
  }),
  'long-text': () => ({
    storage: createMemoryStorage(
      buildSample(LONG_TEXT_PROFILES, {
        caregiverName: 'Alexandria Montgomery de la Cruz Navarro',
      }),
    ),
  }),
  'permission-denied': () => ({
    storage: createFamilyStorage(),
    notifier: createFakeNotifier({ permission: 'denied' }),
  }),
  'permission-revoked': () => ({
    storage: createMemoryStorage(buildSample(FAMILY_PROFILES, { remindersEnabled: true })),
    notifier: createFakeNotifier({ permission: 'denied' }),
  }),
  'slow-save': () => ({ storage: createSlowStorage() }),
  'save-error': () => ({ storage: { ...createFamilyStorage(), setMany: rejectCall } }),
  'load-error': () => ({ storage: { ...createFamilyStorage(), getItem: rejectCall } }),
  'print-error': () => ({ storage: createFamilyStorage(), printHtml: rejectCall }),
  'render-error': () => ({
    DateTimePicker() {
      throw new Error('Simulated render error');
    },
  }),
  'schedule-error': () => ({
    storage: createMemoryStorage(buildSample(FAMILY_PROFILES, { remindersEnabled: true })),
    notifier: { ...createFakeNotifier(), schedule: rejectCall },
  }),
  'invalid-patients': () => ({
    storage: createStorageWithRawValues({}, [PATIENTS_KEY], '[{"id":'),
  }),
  'invalid-week': () => ({ storage: createInvalidWeekStorage() }),
  'newer-schema': () => ({ storage: createStorageWithRawValues({}, [SCHEMA_VERSION_KEY], '99') }),
};

/** Returns the services that the named scenario replaces. */
export function createScenarioServices(scenarioName: string): Partial<PlatformServices> {
  const createServices = SCENARIOS[scenarioName];
  if (!createServices) {
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return createServices();
}
