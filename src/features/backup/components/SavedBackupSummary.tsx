import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRecordCounts } from '@/i18n/backupText';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackScreen } from '@/shared/components/StackScreen';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { Footnote } from '@/shared/primitives/Footnote';

import type { SavedBackup } from '../services/saveBackup';
import { MissingWeeksBanner } from './MissingWeeksBanner';

export function SavedBackupSummary({
  fileName,
  contents: { patients },
  entryCount,
}: SavedBackup): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasMissingWeeks = patients.some(({ missingWeekStarts }) => missingWeekStarts.length > 0);
  return (
    <StackScreen
      title={t('backup.title')}
      footer={<Button label={t('common.done')} onPress={() => router.back()} />}
    >
      <MissingWeeksBanner patients={patients} />
      <StatusMessage
        isCompact
        isAnnounced
        glyph="checkmark"
        title={t(hasMissingWeeks ? 'backup.partialTitle' : 'backup.savedTitle')}
        message={describeRecordCounts(patients.length, entryCount, formatter)}
      />
      <RowGroup>
        <Row glyph="document-outline" label={fileName} />
      </RowGroup>
      <Footnote glyph="lock-open-outline" text={t('backup.privacy')} />
    </StackScreen>
  );
}
