import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMinuteOfDay, setMinuteOfDay } from '@/domain/time';
import { DateTimeDialog } from '@/shared/components/DateTimeDialog';
import { PickerField } from '@/shared/components/PickerField';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { ErrorText } from '@/shared/primitives/ErrorText';
import { layout } from '@/shared/theme/layout';

interface EntryTimeFieldsProps {
  value: Date;
  error: string | null;
  onChange: (value: Date) => void;
}

export function EntryTimeFields({ value, error, onChange }: EntryTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <View style={styles.container}>
      <View style={layout.wrappingRow}>
        <DateTimeDialog
          mode="date"
          value={value}
          maximumDate={endOfDay(now)}
          onChange={(day) => onChange(setMinuteOfDay(day, getMinuteOfDay(value)))}
          renderTrigger={(openPicker) => (
            <PickerField
              label={t('entry.date')}
              valueText={formatter.formatRelativeDay(value, now)}
              onPress={openPicker}
            />
          )}
        />
        <DateTimeDialog
          mode="time"
          value={value}
          onChange={(time) => onChange(setMinuteOfDay(value, getMinuteOfDay(time)))}
          renderTrigger={(openPicker) => (
            <PickerField
              label={t('entry.time')}
              valueText={formatter.formatTime(value)}
              isInvalid={error !== null}
              onPress={openPicker}
            />
          )}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
