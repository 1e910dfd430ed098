import { Alert } from 'react-native';

import type { Confirmation } from './types';

export function confirmWithAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      // Android's back button and a tap outside the alert call only onDismiss.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
