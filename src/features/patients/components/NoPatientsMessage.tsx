import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '@/shared/components/StatusMessage';
import { Button } from '@/shared/primitives/Button';
import { Footnote } from '@/shared/primitives/Footnote';

export function NoPatientsMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage title={t('patients.emptyTitle')} message={t('patients.emptyMessage')}>
      <Button
        label={t('patients.add')}
        glyph="add"
        onPress={() => router.navigate('/patients/new')}
      />
      <Button
        variant="text"
        label={t('restore.title')}
        onPress={() => router.navigate('/restore')}
      />
      <Footnote glyph="lock-closed-outline" text={t('common.privacyNotice')} />
    </StatusMessage>
  );
}
