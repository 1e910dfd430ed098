import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  disableReminders,
  enableReminders,
} from '@/features/reminders/services/reminderPreferences';
import { Banner } from '@/shared/components/Banner';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { Chip } from '@/shared/primitives/Chip';
import { Icon } from '@/shared/primitives/Icon';
import { Touchable } from '@/shared/primitives/Touchable';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { selectAreRemindersActive, selectReminderFailure } from '@/shared/store/selectors';
import { SPACE } from '@/shared/theme/tokens';

import { ReminderScheduleText } from './ReminderScheduleText';
import { ReminderWindowFields } from './ReminderWindowFields';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { notifier, openSystemSettings, openExactAlarmSettings, logError } = runtime.platform;
  const isActive = useStoreState(selectAreRemindersActive);
  const isScheduling = useStoreState((state) => state.isSchedulingReminders);
  const failure = useStoreState(selectReminderFailure);
  const action = useAsyncAction();
  const [wasDenied, setWasDenied] = useState(false);
  const [isGranted, setIsGranted] = useState(false);
  const foregroundCount = useStoreState((state) => state.foregroundCount);
  const isBlocked = !isGranted && (wasDenied || failure === 'permissionRevoked');
  const hasFailed = action.error !== null || (failure !== null && failure !== 'permissionRevoked');

  // The caregiver may return from system settings with the permission granted.
  useEffect(() => {
    notifier.getPermissionStatus().then((status) => setIsGranted(status === 'granted'), logError);
  }, [notifier, logError, foregroundCount]);

  async function setRemindersEnabled(isEnabled: boolean): Promise<void> {
    setWasDenied(false);
    if (isEnabled) setWasDenied((await enableReminders(runtime)) === 'denied');
    else await disableReminders(runtime);
  }

  return (
    <RowGroup title={t('reminders.title')}>
      <SwitchRow
        label={t('reminders.title')}
        glyph="notifications-outline"
        isOn={isActive}
        isBusy={action.isPending || (isActive && isScheduling)}
        onChange={(isEnabled) => action.run(() => setRemindersEnabled(isEnabled))}
      />
      <View style={styles.details}>
        {isBlocked && (
          <Banner message={t('reminders.blocked')}>
            <Chip
              label={t('reminders.openSystemSettings')}
              onPress={() => openSystemSettings().catch(logError)}
            />
          </Banner>
        )}
        {hasFailed && <Banner message={t('errors.saveFailed')} />}
        <ReminderWindowFields />
        <ReminderScheduleText />
      </View>
      {isActive && openExactAlarmSettings && (
        <Touchable
          label={t('reminders.exactAlarms')}
          accessibilityHint={t('reminders.exactAlarmsHint')}
          onPress={() => openExactAlarmSettings().catch(logError)}
        >
          <Row
            glyph="alarm-outline"
            label={t('reminders.exactAlarms')}
            description={t('reminders.exactAlarmsHint')}
            trailing={<Icon glyph="open-outline" size={18} color="muted" />}
          />
        </Touchable>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, paddingHorizontal: SPACE.lg, paddingVertical: 14 },
});
