import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NOW } from '@tests/factories';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '../DeviceDateTimePicker';

// The modal library runs unmocked. Only the native view beneath it is replaced.
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));

const PICKED_TIME = new Date('2027-01-08T09:15:00-05:00');

const props = {
  mode: 'time',
  isVisible: true,
  initialValue: NOW,
  locale: 'es-US',
  uses24HourClock: true,
  isDark: true,
  confirmLabel: 'Listo',
  cancelLabel: 'Cancelar',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function emitNativeChange(type, value) {
  act(() => NativePicker.mock.lastCall[0].onChange({ type }, value));
}

// Android's dialog has its own buttons. On iOS the modal library draws them.
const { confirmPicker, cancelPicker } = Platform.select({
  android: {
    confirmPicker: (value) => emitNativeChange('set', value),
    cancelPicker: () => emitNativeChange('dismissed'),
  },
  ios: {
    confirmPicker(value) {
      emitNativeChange('set', value);
      fireEvent.press(screen.getByText('Listo'));
    },
    cancelPicker: () => fireEvent.press(screen.getByText('Cancelar')),
  },
});

it('passes the value, clock format and theme to the native picker', () => {
  render(<DeviceDateTimePicker {...props} />);

  expect(NativePicker.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    value: NOW,
    is24Hour: true,
    themeVariant: 'dark',
  });
});

it('reports a confirmed value once', () => {
  render(<DeviceDateTimePicker {...props} />);

  confirmPicker(PICKED_TIME);

  expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

it('reports a cancellation without a value', () => {
  render(<DeviceDateTimePicker {...props} />);

  cancelPicker();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it('renders no native picker while it is hidden', () => {
  render(<DeviceDateTimePicker {...props} isVisible={false} />);

  expect(NativePicker).not.toHaveBeenCalled();
});
