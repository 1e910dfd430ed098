import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from './types';

const MIN_BOTTOM_MARGIN = 10;

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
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
      // The library's own iOS layout assumes portrait, and a fixed list of iPhone sizes.
      pickerStyleIOS={{ alignItems: 'center' }}
      modalStyleIOS={{ marginBottom: Math.max(bottom, MIN_BOTTOM_MARGIN) }}
      modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
