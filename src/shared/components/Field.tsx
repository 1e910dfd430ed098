import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../primitives/AppText';
import { ErrorText } from '../primitives/ErrorText';

interface FieldProps {
  label: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error = null, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText preset="label" color="muted">
        {label}
      </AppText>
      {children}
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, maxWidth: '100%' },
});
