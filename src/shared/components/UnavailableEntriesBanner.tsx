import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailedPartition } from '@/domain/partitions';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { Chip } from '../primitives/Chip';
import { Spinner } from '../primitives/Spinner';
import { useRuntime } from '../providers/RuntimeContext';
import { loadPartitions } from '../store/loading';
import { resetInvalidPartitions } from '../store/recovery';
import { Banner } from './Banner';

interface UnavailableEntriesBannerProps {
  partitions: FailedPartition[];
  message?: string;
  /** Called after a retry or a reset has finished. */
  onAttempted?: () => void;
}

/** Reports partitions that could not be read, with the ways to recover. Empty if there are none. */
export function UnavailableEntriesBanner({
  partitions,
  message,
  onAttempted,
}: UnavailableEntriesBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const action = useAsyncAction();
  if (partitions.length === 0) return null;

  function attemptRecovery(recover: typeof loadPartitions): void {
    void action.run(async () => {
      await recover(runtime, partitions);
      onAttempted?.();
    });
  }

  return (
    <Banner message={action.errorMessage ?? message ?? t('recovery.entriesUnavailable')}>
      <Chip label={t('common.tryAgain')} onPress={() => attemptRecovery(loadPartitions)} />
      {partitions.some((partition) => partition.status === 'invalid') && (
        <Chip
          label={t('recovery.continueWithout')}
          onPress={() => attemptRecovery(resetInvalidPartitions)}
        />
      )}
      {action.isPending && <Spinner />}
    </Banner>
  );
}
