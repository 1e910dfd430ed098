import { router } from 'expo-router';

import type { Runtime } from '@/shared/store/runtime';
import { selectPatient } from '@/shared/store/selectors';

/**
 * Opens the patient of a tapped reminder, or Patients for a group or a deleted patient. It waits
 * for open forms to close first: a form left underneath could later save stale values. Returns a
 * function that stops it.
 */
export function startNotificationRouting({ platform, store }: Runtime): () => void {
  let pendingPath: string | null = null;

  function openPendingPath(): void {
    if (pendingPath === null || store.getState().openFormCount > 0) return;
    router.navigate(pendingPath);
    pendingPath = null;
  }

  const unsubscribeFromStore = store.subscribe(openPendingPath);
  const unsubscribeFromTaps = platform.notifier.subscribeToTaps((patientId) => {
    const patient = patientId === null ? undefined : selectPatient(store.getState(), patientId);
    pendingPath = patient ? `/patients/${patient.id}` : '/';
    if (router.canDismiss()) router.dismissAll();
    openPendingPath();
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromTaps();
  };
}
