import { buildDistinctNames } from '@/domain/names';
import { buildReminderSchedule } from '@/domain/reminderSchedule';
import type { ScheduledReminder } from '@/domain/schemas';
import { formatTimestamp } from '@/domain/time';
import { savePreferences } from '@/features/settings/services/preferences';
import type { Runtime } from '@/shared/store/runtime';
import type { ReminderFailure } from '@/shared/store/state';
import { runTransaction } from '@/shared/store/transactions';

import { formatReminderBody } from '../helpers/reminderBody';

/** A trigger closer than this could be in the past by the time the system receives it. */
const MIN_LEAD_TIME_MS = 1_000;

interface RebuildResult {
  reminders: ScheduledReminder[];
  failure: ReminderFailure | null;
}

async function scheduleNotifications(
  { platform, store }: Runtime,
  isSuperseded: () => boolean,
): Promise<ScheduledReminder[]> {
  const { notifier } = platform;
  const schedule = buildReminderSchedule({
    patients: store.getState().patients,
    settings: store.getState().preferences,
    now: new Date(),
    maxPendingCount: notifier.maxPendingCount,
  });

  const distinctNames = buildDistinctNames(store.getState().patients);
  const reminders: ScheduledReminder[] = [];
  for (const { patientId, patients, fireAt } of schedule) {
    if (isSuperseded()) break;
    // Time passes between the calls, and iOS rejects a trigger in the past.
    if (fireAt.getTime() - Date.now() < MIN_LEAD_TIME_MS) continue;

    const body = formatReminderBody(patients.map(({ id, name }) => distinctNames.get(id) ?? name));
    const notificationId = await notifier.schedule(patientId, fireAt, body);
    for (const patient of patients) {
      reminders.push({ notificationId, patientId: patient.id, fireAt: formatTimestamp(fireAt) });
    }
  }
  return reminders;
}

async function replaceNotifications(
  runtime: Runtime,
  isSuperseded: () => boolean,
): Promise<RebuildResult> {
  const { notifier, logError } = runtime.platform;
  const { remindersEnabled } = runtime.store.getState().preferences;
  await notifier.dismissSuperseded().catch(logError);
  try {
    await notifier.cancelAll();
    if (!remindersEnabled) return { reminders: [], failure: null };
    if ((await notifier.getPermissionStatus()) !== 'granted')
      return { reminders: [], failure: 'permissionRevoked' };
    return { reminders: await scheduleNotifications(runtime, isSuperseded), failure: null };
  } catch (error) {
    logError(error);
    await notifier.cancelAll().catch(logError);
    return { reminders: [], failure: remindersEnabled ? 'scheduleFailed' : 'cancelFailed' };
  }
}

/**
 * Replaces the pending notifications with the current schedule, and stops early once isSuperseded
 * returns true. A failure turns reminders off and records the reason. Rejects if a write fails.
 */
export async function rebuildReminders(
  runtime: Runtime,
  isSuperseded: () => boolean,
): Promise<void> {
  const { store } = runtime;
  const { reminders, failure } = await replaceNotifications(runtime, isSuperseded);
  const lastFireAt = reminders.at(-1)?.fireAt;
  // Set before any write, so that the caregiver sees the failure even if storage fails too.
  store.setState({
    unsavedReminderFailure: failure,
    lastReminderAt: lastFireAt === undefined ? null : new Date(lastFireAt),
  });

  if (failure !== null && failure !== 'cancelFailed' && !isSuperseded()) {
    await savePreferences(runtime, { remindersEnabled: false, reminderStopReason: failure });
  }
  await runTransaction(runtime, async () => ({ reminders }));
}
