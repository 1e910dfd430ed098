import { router } from 'expo-router';

import type { Runtime } from '@/shared/store/runtime';
import { selectPatient } from '@/shared/store/selectors';

/**
 * Opens the patient of a tapped reminder, or Patients for a group or a deleted patient. Returns a
 * function that stops it.
 */
export function startNotificationRouting({ platform, store }: Runtime): () => void {
  return platform.notifier.subscribeToTaps((patientId) => {
    if (patientId !== null && selectPatient(store.getState(), patientId)) {
      router.navigate(`/patients/${patientId}`);
    } else if (router.canDismiss()) {
      router.dismissTo('/');
    } else {
      router.navigate('/');
    }
  });
}
