import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listFireMinutes } from '@/domain/reminderSchedule';
import { formatList } from '@/i18n/listText';
import { useFormatter, usePreferences, useStoreState } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { selectAreRemindersActive } from '@/shared/store/selectors';

/** States the daily fire times, and through which day reminders are pending. */
export function ReminderScheduleText(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isActive = useStoreState(selectAreRemindersActive);
  const isScheduling = useStoreState((state) => state.isSchedulingReminders);
  const lastReminderAt = useStoreState((state) => state.lastReminderAt);
  const fireTimes = listFireMinutes(usePreferences()).map(formatter.formatMinuteOfDay);

  function describeStatus(): string {
    if (!isActive) return t('reminders.off');
    if (lastReminderAt === null)
      return t(isScheduling ? 'reminders.scheduling' : 'reminders.noPatients');
    return t('reminders.scheduledThrough', {
      day: formatter.formatDate(lastReminderAt, 'longWeekday'),
    });
  }

  return (
    <View accessible>
      <AppText preset="label" color={isActive ? 'default' : 'muted'}>
        {t('reminders.fireTimes', { times: formatList(fireTimes) })}
      </AppText>
      <AppText preset="secondary" color="muted">
        {describeStatus()}
      </AppText>
    </View>
  );
}
