import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinWithCommas } from '@/i18n/listText';

import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { SPACE } from '../theme/tokens';
import { Field } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface PickerFieldProps {
  label: string;
  valueText: string;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker. It grows to share a wrapping row. */
export function PickerField({
  label,
  valueText,
  isInvalid = false,
  onPress,
}: PickerFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field label={label} style={styles.field}>
      <Touchable
        label={joinWithCommas([label, valueText])}
        onPress={onPress}
        style={[boxStyles.box, styles.box, isInvalid && boxStyles.invalid]}
      >
        <AppText>{valueText}</AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  box: { paddingHorizontal: 14, paddingVertical: SPACE.sm },
});
