import { t } from 'i18next';

import type { Runtime } from './runtime';
import type { Toast } from './state';

/** Shows the toast in place of the current one. */
export function showToast({ store }: Runtime, toast: Toast): void {
  store.setState({ toast });
}

/** Awaits a save that has no form to show its error, and shows a toast if it fails. */
export async function reportSaveFailure(runtime: Runtime, save: Promise<void>): Promise<void> {
  try {
    await save;
  } catch (error) {
    runtime.platform.logError(error);
    showToast(runtime, { kind: 'error', message: t('errors.saveFailed') });
  }
}

export function hideToast({ store }: Runtime): void {
  store.setState({ toast: null });
}
