import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { disableReminders } from '@/features/reminders/services/reminderPreferences';
import { Banner } from '@/shared/components/Banner';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { Chip } from '@/shared/primitives/Chip';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { selectReminderFailure } from '@/shared/store/selectors';
import { reportSaveFailure } from '@/shared/store/toasts';

export function RemindersStoppedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const failure = useStoreState(selectReminderFailure);
  if (failure === null) return null;

  return (
    <Banner message={t(`reminders.stopped.${failure}`)}>
      <Chip label={t('reminders.openSettings')} onPress={() => router.navigate('/settings')} />
      <Chip
        label={t('reminders.dismiss')}
        onPress={() => reportSaveFailure(runtime, disableReminders(runtime))}
      />
    </Banner>
  );
}
