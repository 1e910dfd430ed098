// Each command calls one app service, and updates the reference model only if the call resolves.
import { ignoreProgress, startRuntime } from '@dev/headlessServices';
import { buildEntry, buildPatient, NOW } from '@tests/factories';

import { findLoadedEntry, getPartitionId } from '@/domain/partitions';
import { openBackup } from '@/features/backup/helpers/backupReader';
import { restoreBackup } from '@/features/backup/services/restoreBackup';
import { buildBackupArchive } from '@/features/backup/services/saveBackup';
import { addEntry, deleteEntry, updateEntry } from '@/features/entries/services/entries';
import { showUndoToast } from '@/features/entries/services/entryPrompts';
import { addPatient, deletePatient } from '@/features/patients/services/patients';
import { loadInitialData, loadPartitions } from '@/shared/store/loading';

function selectItem(items, index) {
  return items[index % items.length];
}

function getTimestamp(hoursAgo) {
  return new Date(NOW - hoursAgo * 3_600_000).toISOString();
}

function omitById(items, id) {
  return items.filter((item) => item.id !== id);
}

function mergeById(items, additions) {
  return [...items, ...additions.filter(({ id }) => !items.some((item) => item.id === id))];
}

/** Loads an entry's week, as paging the chart does. Returns undefined if that read fails. */
async function openEntry({ runtime, model }, index) {
  const entry = selectItem(model.entries, index);
  if (!entry) return undefined;
  await loadPartitions(runtime, [getPartitionId(entry)]);
  return findLoadedEntry(runtime.store.getState().partitions, entry.id);
}

async function applyEdits(context, index, edits) {
  const entry = await openEntry(context, index);
  if (!entry) return;
  await updateEntry(context.runtime, entry.id, edits);
  context.model.entries = context.model.entries.map((item) =>
    item.id === entry.id ? { ...item, ...edits } : item,
  );
}

export const STORAGE_COMMANDS = {
  async addPatient({ runtime, model }) {
    const patient = buildPatient();
    await addPatient(runtime, patient.id, patient);
    model.patients = [...model.patients, patient];
  },

  async deletePatient({ runtime, model }, { index }) {
    const patient = selectItem(model.patients, index);
    if (!patient) return;
    await deletePatient(runtime, patient.id);
    model.patients = omitById(model.patients, patient.id);
    model.entries = model.entries.filter((entry) => entry.patientId !== patient.id);
  },

  async addEntry(context, { index, amountMl, hoursAgo }) {
    const { runtime, model } = context;
    const patient = selectItem(model.patients, index);
    if (!patient) return;
    const entry = buildEntry(patient, { amountMl, loggedAt: getTimestamp(hoursAgo) });
    showUndoToast(runtime, await addEntry(runtime, entry), { showsTime: false });
    model.entries = [...model.entries, entry];
    context.lastEntryId = entry.id;
  },

  async undoEntry({ runtime, model, lastEntryId }) {
    const { toast } = runtime.store.getState();
    if (!toast) return;
    await toast.action.onPress();
    const hasFailed = runtime.store.getState().toast?.kind === 'error';
    if (!hasFailed) model.entries = omitById(model.entries, lastEntryId);
  },

  editEntry: (context, { index, amountMl }) => applyEdits(context, index, { amountMl }),

  moveEntry: (context, { index, patientIndex, hoursAgo }) =>
    applyEdits(context, index, {
      patientId: selectItem(context.model.patients, patientIndex)?.id,
      loggedAt: getTimestamp(hoursAgo),
    }),

  async deleteEntry(context, { index }) {
    const entry = await openEntry(context, index);
    if (!entry) return;
    await deleteEntry(context.runtime, entry.id);
    context.model.entries = omitById(context.model.entries, entry.id);
  },

  async saveBackup(context) {
    const { bytes, contents } = await buildBackupArchive(context.runtime, ignoreProgress);
    const entries = context.model.entries.filter((entry) => {
      const { missingWeekStarts } = contents.patients.find(
        ({ patient }) => patient.id === entry.patientId,
      );
      return !missingWeekStarts.includes(getPartitionId(entry).weekStart);
    });
    context.backup = { bytes, patients: context.model.patients, entries };
  },

  async restoreBackup({ runtime, model, backup }) {
    if (!backup) return;
    let committedCount = 0;
    try {
      await restoreBackup(
        runtime,
        openBackup(backup.bytes),
        async ({ completed }) => (committedCount = completed),
      );
      committedCount = backup.patients.length;
    } finally {
      // Each patient is one transaction, so those before a failure remain restored.
      for (const patient of backup.patients.slice(0, committedCount)) {
        model.patients = mergeById(model.patients, [patient]);
        model.entries = mergeById(
          model.entries,
          backup.entries.filter((entry) => entry.patientId === patient.id),
        );
      }
    }
  },

  async restartApp(context) {
    const { storage } = context.runtime.platform;
    context.runtime = await startRuntime(storage);
    if (context.runtime.store.getState().load.status === 'ready') return;
    // The caregiver presses Try again, and storage has recovered.
    storage.upcomingFaults = [];
    await loadInitialData(context.runtime);
  },
};
