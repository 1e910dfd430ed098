import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../primitives/Button';
import { MessageScreen } from './MessageScreen';

interface NotFoundScreenProps {
  subject?: 'page' | 'patient' | 'entry';
}

export function NotFoundScreen({ subject = 'page' }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      glyph="search-outline"
      title={t(`notFound.${subject}`)}
      message={t('notFound.message')}
    >
      <Button label={t('common.goToPatients')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
