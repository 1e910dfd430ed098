import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageLimitError } from '@/domain/limits';

import { useRuntime } from '../providers/RuntimeContext';
import { useFormatter } from './useStoreState';

export interface AsyncAction {
  isPending: boolean;
  /** The rejection of the last task, or null. */
  error: unknown;
  /** The message for a failed save, or null. */
  errorMessage: string | null;
  /** Runs task, unless one is already running. Never rejects. */
  run(task: () => Promise<unknown>): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const { t } = useTranslation();
  const { platform } = useRuntime();
  const formatter = useFormatter();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second press can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await task();
    } catch (taskError) {
      platform.logError(taskError);
      setError(taskError);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  function describeError(): string | null {
    if (error instanceof StorageLimitError) {
      return t(`errors.${error.limit}`, { maximum: formatter.formatNumber(error.maximum) });
    }
    return error === null ? null : t('errors.saveFailed');
  }

  return { isPending, error, errorMessage: describeError(), run };
}
