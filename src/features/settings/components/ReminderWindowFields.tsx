import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isValidWindow, type ReminderWindow } from '@/domain/reminderSchedule';
import { formatTimeOfDay, parseTimeOfDay } from '@/domain/time';
import { createReferenceTime } from '@/i18n/formatter';
import { DateTimeDialog } from '@/shared/components/DateTimeDialog';
import { PickerField } from '@/shared/components/PickerField';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useFormatter, usePreferences } from '@/shared/hooks/useStoreState';
import { ErrorText } from '@/shared/primitives/ErrorText';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { layout } from '@/shared/theme/layout';

import { savePreferences } from '../services/preferences';

const WINDOW_FIELDS = [
  { key: 'windowStart', labelKey: 'reminders.from' },
  { key: 'windowEnd', labelKey: 'reminders.until' },
] as const;

export function ReminderWindowFields(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { windowStart, windowEnd, intervalHours } = usePreferences();
  const action = useAsyncAction();
  // An invalid window stays on screen unsaved, so that its other end can be corrected next.
  const [unsavedWindow, setUnsavedWindow] = useState<ReminderWindow | null>(null);
  const shownWindow = unsavedWindow ?? { windowStart, windowEnd };
  const isInvalid = !isValidWindow(shownWindow);

  function handleChange(nextWindow: ReminderWindow): void {
    setUnsavedWindow(nextWindow);
    if (!isValidWindow(nextWindow)) return;
    void action.run(async () => {
      await savePreferences(runtime, nextWindow);
      setUnsavedWindow(null);
    });
  }

  return (
    <>
      <View style={layout.wrappingRow}>
        {WINDOW_FIELDS.map(({ key, labelKey }) => {
          const time = createReferenceTime(parseTimeOfDay(shownWindow[key]));
          return (
            <DateTimeDialog
              key={key}
              mode="time"
              value={time}
              onChange={(pickedTime) =>
                handleChange({ ...shownWindow, [key]: formatTimeOfDay(pickedTime) })
              }
              renderTrigger={(openPicker) => (
                <PickerField
                  label={t(labelKey)}
                  valueText={formatter.formatTime(time)}
                  isInvalid={isInvalid}
                  onPress={openPicker}
                />
              )}
            />
          );
        })}
        <PickerField
          label={t('reminders.every')}
          valueText={t('reminders.hourCount', { count: intervalHours })}
          onPress={() => router.navigate('/sheets/reminder-interval')}
        />
      </View>
      <ErrorText message={isInvalid ? t('validation.window') : action.errorMessage} />
    </>
  );
}
