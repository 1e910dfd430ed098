import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from './types';

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode={props.mode}
      isVisible={props.isVisible}
      date={props.initialValue}
      maximumDate={props.maximumDate}
      // iOS ignores is24Hour and takes the hour cycle from the locale.
      locale={`${props.locale}@hours=${props.uses24HourClock ? 'h23' : 'h12'}`}
      is24Hour={props.uses24HourClock}
      isDarkModeEnabled={props.isDark}
      themeVariant={props.isDark ? 'dark' : 'light'}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
