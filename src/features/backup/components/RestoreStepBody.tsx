import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRecordCounts } from '@/i18n/backupText';
import { formatEntryCount } from '@/i18n/entryText';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { useFormatter, useNow, usePatients } from '@/shared/hooks/useStoreState';
import { Footnote } from '@/shared/primitives/Footnote';

import type { RestoreStep } from '../hooks/useRestore';
import { MissingWeeksBanner } from './MissingWeeksBanner';

interface RestoreStepBodyProps {
  step: RestoreStep;
}

export function RestoreStepBody({ step }: RestoreStepBodyProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isDeviceEmpty = usePatients().length === 0;

  if (step.name === 'choose') {
    return (
      <StatusMessage
        glyph="folder-open-outline"
        title={t('restore.heading')}
        message={t('restore.message')}
      >
        <Footnote glyph="lock-open-outline" text={t('backup.privacy')} />
      </StatusMessage>
    );
  }
  if (step.name === 'nothingToAdd') {
    return (
      <StatusMessage
        isAnnounced
        glyph="checkmark-done"
        title={t('restore.nothingTitle')}
        message={t('restore.nothingMessage')}
      />
    );
  }

  const { backup, additions } = step;
  const newPatientCount = additions.filter((addition) => addition.isNewPatient).length;
  const newEntryCount = additions.reduce((count, addition) => count + addition.entryCount, 0);
  const contents = describeRecordCounts(newPatientCount, newEntryCount, formatter);
  if (step.name === 'done') {
    return (
      <StatusMessage
        isAnnounced
        glyph="checkmark"
        title={t('restore.doneTitle')}
        message={t('restore.doneMessage', { contents })}
      />
    );
  }

  return (
    <>
      <StatusMessage
        isAnnounced
        isCompact
        glyph="archive-outline"
        title={t('restore.previewTitle')}
        message={`${t('restore.previewMessage', { contents })} ${t('restore.mergeNotice')}`}
      >
        {isDeviceEmpty && <Footnote glyph="settings-outline" text={t('restore.settingsNotice')} />}
      </StatusMessage>
      <MissingWeeksBanner patients={backup.patients} />
      <RowGroup
        title={t('restore.savedAt', {
          time: formatter.formatDayAndTime(new Date(backup.createdAt), now),
        })}
      >
        {additions.map(({ patient, isNewPatient, entryCount }) => (
          <Row
            key={patient.id}
            label={patient.name}
            description={isNewPatient ? t('restore.newPatient') : undefined}
            valueText={formatEntryCount(entryCount, formatter)}
          />
        ))}
      </RowGroup>
    </>
  );
}
