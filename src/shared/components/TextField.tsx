import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '../primitives/AppText';
import { defineStyles } from '../theme/defineStyles';
import { layout } from '../theme/layout';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACE, TYPOGRAPHY } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Field } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** Text inside the box, after the value. */
  suffix?: string;
  /** A control beside the box. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error = null,
  suffix,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error}>
      <View style={layout.wrappingRow}>
        <View
          style={[
            boxStyles.box,
            styles.box,
            isFocused && boxStyles.focused,
            error !== null && boxStyles.invalid,
          ]}
        >
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? undefined}
            // Autofill would offer patients' names to the system's autofill service.
            autoComplete="off"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={t('common.done')}
            // A multiline field grows instead, so that the form scrolls as a whole.
            scrollEnabled={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={palette.foregroundMuted}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...inputProps}
          />
          {suffix !== undefined && (
            <AppText color="muted" style={styles.suffix}>
              {suffix}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = defineStyles((palette) => ({
  box: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 150 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: palette.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { paddingRight: 14 },
}));
