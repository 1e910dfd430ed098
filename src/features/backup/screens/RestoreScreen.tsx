import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/shared/components/StackScreen';
import { UnavailableEntriesBanner } from '@/shared/components/UnavailableEntriesBanner';
import { Button } from '@/shared/primitives/Button';

import { BackupProgressBar } from '../components/BackupProgressBar';
import { RestoreStepBody } from '../components/RestoreStepBody';
import { useRestore } from '../hooks/useRestore';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    step,
    progress,
    isPending,
    errorMessage,
    blockingPartitions,
    chooseFile,
    inspectAgain,
    confirmRestore,
  } = useRestore();
  const mainActions = {
    choose: { label: t('restore.choose'), onPress: chooseFile },
    nothingToAdd: { label: t('restore.chooseAnother'), onPress: chooseFile },
    confirm: { label: t('restore.action'), onPress: confirmRestore },
    done: { label: t('common.done'), onPress: () => router.back() },
  };

  const footer = (
    <>
      {progress && (
        <BackupProgressBar
          label={t(step.name === 'confirm' ? 'restore.progress' : 'restore.checking', {
            ...progress,
          })}
          progress={progress}
        />
      )}
      <Button {...mainActions[step.name]} isBusy={isPending} />
    </>
  );

  return (
    <StackScreen title={t('restore.title')} errorMessage={errorMessage} footer={footer}>
      <UnavailableEntriesBanner
        partitions={blockingPartitions}
        message={t('restore.deviceUnreadable')}
        onAttempted={inspectAgain}
      />
      <RestoreStepBody step={step} />
    </StackScreen>
  );
}
