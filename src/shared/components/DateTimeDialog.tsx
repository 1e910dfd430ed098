import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/services/platform/types';

import { useFormatter } from '../hooks/useStoreState';
import { useRuntime } from '../providers/RuntimeContext';
import { ColorSchemeContext } from '../theme/usePalette';

interface DateTimeDialogProps extends Pick<DateTimePickerProps, 'mode' | 'maximumDate'> {
  value: Date;
  onChange: (value: Date) => void;
  renderTrigger: (openPicker: () => void) => ReactElement;
}

/** A control and the system date or time picker that it opens. */
export function DateTimeDialog({
  mode,
  maximumDate,
  value,
  onChange,
  renderTrigger,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().platform;
  const { locale, uses24HourClock } = useFormatter();
  const colorScheme = use(ColorSchemeContext);
  const [isVisible, setIsVisible] = useState(false);
  // Captured on opening, because value can follow the minute tick.
  const [initialValue, setInitialValue] = useState(value);

  function openPicker(): void {
    setInitialValue(value);
    setIsVisible(true);
  }

  function handleConfirm(pickedValue: Date): void {
    setIsVisible(false);
    onChange(pickedValue);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      <DateTimePicker
        mode={mode}
        isVisible={isVisible}
        initialValue={initialValue}
        maximumDate={maximumDate}
        locale={locale}
        uses24HourClock={uses24HourClock}
        isDark={colorScheme === 'dark'}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setIsVisible(false)}
      />
    </>
  );
}
