import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageLimitError } from '@/domain/limits';
import type { FailedPartition } from '@/domain/partitions';
import { useFormSession } from '@/shared/hooks/useFormSession';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { BackupError, type BackupProgress } from '../helpers/backupFormat';
import type { Backup } from '../helpers/backupReader';
import { UnreadableDeviceDataError, type PatientAddition } from '../services/mergePlanner';
import { inspectBackup, pickBackup, restoreBackup } from '../services/restoreBackup';
import { useBackupProgress } from './useBackupProgress';

export type RestoreStep =
  | { name: 'choose' }
  | { name: 'nothingToAdd' }
  | { name: 'confirm' | 'done'; backup: Backup; additions: PatientAddition[] };

interface RestoreState {
  step: RestoreStep;
  progress: BackupProgress | null;
  isPending: boolean;
  errorMessage: string | null;
  /** The device's own partitions that block the restore. */
  blockingPartitions: FailedPartition[];
  chooseFile(): Promise<void>;
  inspectAgain(): Promise<void>;
  confirmRestore(): Promise<void>;
}

export function useRestore(): RestoreState {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const session = useFormSession();
  const { progress, trackProgress } = useBackupProgress();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });
  const pickedBackupRef = useRef<Backup | null>(null);
  const { error } = session;

  async function inspectPickedBackup(): Promise<void> {
    const backup = pickedBackupRef.current;
    if (backup === null) return;

    const additions = await trackProgress((onProgress) =>
      inspectBackup(runtime, backup, onProgress),
    );
    setStep(
      additions.length === 0 ? { name: 'nothingToAdd' } : { name: 'confirm', backup, additions },
    );
  }

  async function chooseFile(): Promise<void> {
    setStep({ name: 'choose' });
    pickedBackupRef.current = await pickBackup(runtime);
    await inspectPickedBackup();
  }

  async function confirmRestore(): Promise<void> {
    if (step.name !== 'confirm') return;
    const additions = await trackProgress((onProgress) =>
      restoreBackup(runtime, step.backup, onProgress),
    );
    setStep({ ...step, name: 'done', additions });
  }

  function describeError(): string | null {
    if (error === null || error instanceof UnreadableDeviceDataError) return null;
    if (error instanceof BackupError) return t(`restore.errors.${error.code}`);
    if (error instanceof StorageLimitError) return session.errorMessage;
    return t(step.name === 'confirm' ? 'restore.errors.interrupted' : 'restore.errors.unreadable');
  }

  return {
    step,
    progress,
    isPending: session.isPending,
    errorMessage: describeError(),
    blockingPartitions: error instanceof UnreadableDeviceDataError ? error.partitions : [],
    chooseFile: () => session.run(chooseFile),
    inspectAgain: () => session.run(inspectPickedBackup),
    confirmRestore: () => session.run(confirmRestore),
  };
}
