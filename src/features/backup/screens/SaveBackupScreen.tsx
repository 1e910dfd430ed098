import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLastBackup } from '@/i18n/backupText';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackScreen } from '@/shared/components/StackScreen';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { useFormSession } from '@/shared/hooks/useFormSession';
import { useFormatter, useNow, usePatients, usePreferences } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { Footnote } from '@/shared/primitives/Footnote';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { BackupProgressBar } from '../components/BackupProgressBar';
import { SavedBackupSummary } from '../components/SavedBackupSummary';
import { BackupError } from '../helpers/backupFormat';
import { useBackupProgress } from '../hooks/useBackupProgress';
import { saveBackup, type SavedBackup } from '../services/saveBackup';

export function SaveBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const now = useNow();
  const patientCount = usePatients().length;
  const { lastBackupAt } = usePreferences();
  const session = useFormSession();
  const { progress, trackProgress } = useBackupProgress();
  const [savedBackup, setSavedBackup] = useState<SavedBackup | null>(null);

  async function runBackup(): Promise<void> {
    setSavedBackup(await trackProgress((onProgress) => saveBackup(runtime, onProgress)));
  }

  if (savedBackup) return <SavedBackupSummary {...savedBackup} />;

  const footer = (
    <>
      {progress && (
        <BackupProgressBar label={t('backup.progress', { ...progress })} progress={progress} />
      )}
      <Button
        label={t('backup.action')}
        isDisabled={patientCount === 0}
        isBusy={session.isPending}
        onPress={() => session.run(runBackup)}
      />
    </>
  );
  return (
    <StackScreen
      title={t('backup.title')}
      errorMessage={
        session.error instanceof BackupError ? t('backup.tooLarge') : session.errorMessage
      }
      footer={footer}
    >
      <StatusMessage
        isCompact
        glyph="archive-outline"
        title={t('backup.heading')}
        message={t('backup.message')}
      />
      <RowGroup>
        <Row
          glyph="people-outline"
          label={
            patientCount === 0
              ? t('patients.emptyTitle')
              : t('common.patientCount', { count: patientCount })
          }
        />
        <Row glyph="time-outline" label={describeLastBackup(lastBackupAt, now, formatter)} />
      </RowGroup>
      <Footnote glyph="lock-open-outline" text={t('backup.privacy')} />
    </StackScreen>
  );
}
