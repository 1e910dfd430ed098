import { t } from 'i18next';

import { isDeclined } from '@/domain/entries';
import type { Entry } from '@/domain/schemas';
import { describeEntry } from '@/i18n/entryText';
import { joinWithDots } from '@/i18n/listText';
import type { Runtime } from '@/shared/store/runtime';
import { selectFormatter, selectPatient } from '@/shared/store/selectors';
import { hideToast, showToast } from '@/shared/store/toasts';

import { deleteEntry } from './entries';

function summarizeEntry(
  { store }: Runtime,
  entry: Entry,
  { showsTime }: { showsTime: boolean },
): string {
  const formatter = selectFormatter(store.getState());
  const patientName = selectPatient(store.getState(), entry.patientId)?.name ?? '';
  return joinWithDots([
    describeEntry(entry, patientName, formatter),
    isDeclined(entry) ? t('drink.declined') : null,
    showsTime ? formatter.formatRecentTime(new Date(entry.loggedAt), new Date()) : null,
  ]);
}

/** Shows a toast that names the entry, with an Undo that removes exactly that entry. */
export function showUndoToast(
  runtime: Runtime,
  entry: Entry,
  options: { showsTime: boolean },
): void {
  const message = summarizeEntry(runtime, entry, options);
  const action = { label: t('drink.undo'), onPress: handleUndo };

  async function handleUndo(): Promise<void> {
    hideToast(runtime);
    try {
      await deleteEntry(runtime, entry.id);
    } catch (error) {
      runtime.platform.logError(error);
      showToast(runtime, { kind: 'error', message: t('errors.saveFailed'), action });
    }
  }

  showToast(runtime, { kind: 'success', message, action });
}

export function confirmEntryDeletion(runtime: Runtime, entry: Entry): Promise<boolean> {
  return runtime.platform.confirmAction({
    title: t('entry.deleteTitle'),
    message: summarizeEntry(runtime, entry, { showsTime: true }),
    confirmLabel: t('common.delete'),
    cancelLabel: t('common.cancel'),
  });
}
