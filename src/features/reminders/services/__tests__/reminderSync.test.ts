import { startRuntime } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { buildPatient, buildPatients, buildTimestamp } from '@tests/factories';
import { failNextWrite, readStoredJson, suspendMethod } from '@tests/storage';

import { addPatient, deletePatient, updatePatient } from '@/features/patients/services/patients';
import { savePreferences } from '@/features/settings/services/preferences';
import { advanceClock } from '@/shared/store/loading';
import { selectReminderFailure } from '@/shared/store/selectors';

import { startReminderSync } from '../reminderSync';

const rosa = buildPatient();

async function startWithPatients(patients) {
  const runtime = await startRuntime(
    createMemoryStorage({ patients, preferences: { remindersEnabled: true } }),
  );
  return { runtime, ...runtime.platform };
}

function waitForRebuild() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startSyncAndWait(runtime) {
  startReminderSync(runtime);
  await waitForRebuild();
}

function listDistinctBodies(notifier) {
  return [...new Set(notifier.pending.map(({ body }) => body))];
}

it.each([
  [
    'a rename',
    (runtime) => updatePatient(runtime, rosa.id, { name: 'Rosita' }),
    ['Time to offer Rosita a sip'],
  ],
  ['a deletion', (runtime) => deletePatient(runtime, rosa.id), []],
  [
    'a language change',
    (runtime) => savePreferences(runtime, { language: 'es' }),
    ['Es hora de ofrecer un sorbo a Rosa'],
  ],
])('rebuilds after %s', async (_, applyChange, expectedBodies) => {
  const { runtime, notifier } = await startWithPatients([rosa]);
  await startSyncAndWait(runtime);

  await applyChange(runtime);
  await waitForRebuild();

  expect(listDistinctBodies(notifier)).toEqual(expectedBodies);
});

it('rebuilds after a patient is added', async () => {
  const { runtime, notifier } = await startWithPatients([]);
  await startSyncAndWait(runtime);

  await addPatient(runtime, rosa.id, rosa);
  await waitForRebuild();

  expect(notifier.pendingCount()).toBe(10);
});

it('extends the schedule when the day changes', async () => {
  const { runtime, notifier } = await startWithPatients([rosa]);
  await startSyncAndWait(runtime);

  jest.setSystemTime(new Date(buildTimestamp('00:00', '2027-01-09')));
  await advanceClock(runtime);
  await waitForRebuild();

  expect(notifier.pending.at(-1).fireAt).toEqual(new Date(buildTimestamp('20:00', '2027-01-11')));
});

it('skips a fire time that passes during the rebuild', async () => {
  const { runtime, notifier } = await startWithPatients(buildPatients(2));
  const resumeScheduling = suspendMethod(notifier, 'schedule');
  await startSyncAndWait(runtime);

  jest.setSystemTime(new Date(buildTimestamp('16:00')));
  resumeScheduling();
  await waitForRebuild();

  expect(notifier.pendingCount()).toBe(19);
});

describe('with 12 patients and a limit of 64', () => {
  it('schedules one grouped notification per fire time', async () => {
    const { runtime, notifier } = await startWithPatients(buildPatients(12));

    await startSyncAndWait(runtime);

    expect(notifier.pending).toMatchObject(
      Array(10).fill({
        patientId: null,
        body: 'Time to offer Resident1, Resident2 and 10 others a sip',
      }),
    );
  });

  it('stores a row for every patient at every fire time', async () => {
    const { runtime, storage } = await startWithPatients(buildPatients(12));

    await startSyncAndWait(runtime);

    expect(await readStoredJson(storage, 'reminders')).toHaveLength(120);
  });
});

it('clears the stored rows when reminders are turned off', async () => {
  const { runtime, storage } = await startWithPatients([rosa]);
  await startSyncAndWait(runtime);

  await savePreferences(runtime, { remindersEnabled: false });
  await waitForRebuild();

  expect(await readStoredJson(storage, 'reminders')).toEqual([]);
});

describe('when the second schedule call and the following write both fail', () => {
  let runtime;

  beforeEach(async () => {
    ({ runtime } = await startWithPatients([rosa]));
    const { notifier, storage } = runtime.platform;
    notifier.schedule = jest
      .fn()
      .mockImplementationOnce(notifier.schedule)
      .mockRejectedValue(new Error('Simulated failure'));
    failNextWrite(storage);
    await startSyncAndWait(runtime);
  });

  it('cancels the partial set', () => {
    expect(runtime.platform.notifier.pendingCount()).toBe(0);
  });

  it('still reports the failure', () => {
    expect(selectReminderFailure(runtime.store.getState())).toBe('scheduleFailed');
  });
});

it('stops scheduling when a newer request supersedes the rebuild', async () => {
  const { runtime, notifier } = await startWithPatients([rosa]);
  const schedule = jest.spyOn(notifier, 'schedule');
  const resumeScheduling = suspendMethod(notifier, 'schedule');
  await startSyncAndWait(runtime);

  await savePreferences(runtime, { remindersEnabled: false });
  resumeScheduling();
  await waitForRebuild();

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('reports reminders that could not be cancelled', async () => {
  const { runtime, notifier } = await startWithPatients([rosa]);
  await startSyncAndWait(runtime);
  jest.spyOn(notifier, 'cancelAll').mockRejectedValue(new Error('Simulated failure'));

  await savePreferences(runtime, { remindersEnabled: false });
  await waitForRebuild();

  expect(selectReminderFailure(runtime.store.getState())).toBe('cancelFailed');
});
