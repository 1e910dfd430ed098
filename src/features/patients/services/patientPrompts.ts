import { t } from 'i18next';

import type { Patient } from '@/domain/schemas';
import type { Runtime } from '@/shared/store/runtime';
import { selectFormatter } from '@/shared/store/selectors';

import { countPatientEntries } from './patients';

/** Asks whether to delete the patient, stating their entry count over all weeks. */
export async function confirmPatientDeletion(runtime: Runtime, patient: Patient): Promise<boolean> {
  const { readableCount, hasFailedPartitions } = await countPatientEntries(runtime, patient.id);
  const countMessage = t('patientForm.deleteMessage', {
    count: readableCount,
    number: selectFormatter(runtime.store.getState()).formatNumber(readableCount),
  });
  return runtime.platform.confirmAction({
    title: t('patientForm.deleteTitle', { name: patient.name }),
    message: hasFailedPartitions
      ? `${countMessage} ${t('patientForm.deleteUnreadable')}`
      : countMessage,
    confirmLabel: t('common.delete'),
    cancelLabel: t('common.cancel'),
  });
}
