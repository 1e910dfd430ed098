import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { MAX_AMOUNT_ML } from '@/domain/limits';
import { stepVolume, type VolumeError, type VolumeInput } from '@/domain/volume';
import { describeVolumeError } from '@/i18n/phrases';

import { useFontScale } from '../hooks/useFontScale';
import { useFormatter } from '../hooks/useStoreState';
import { AppText } from '../primitives/AppText';
import { ErrorText } from '../primitives/ErrorText';
import { IconButton } from '../primitives/IconButton';
import { defineStyles } from '../theme/defineStyles';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACE, TYPOGRAPHY } from '../theme/tokens';

const STEP_BUTTON_SIZE = 56;
/** A larger amount no longer fits between the buttons, which then move below it. */
const MAX_INLINE_FONT_SCALE = 1.1;

interface AmountStepperProps {
  input: VolumeInput;
  error: VolumeError | null;
  onChange: (input: VolumeInput) => void;
}

/** A large numeric field in the display unit, between a decrease and an increase button. */
export function AmountStepper({ input, error, onChange }: AmountStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const isTextEnlarged = useFontScale() > MAX_INLINE_FONT_SCALE;
  const { unit } = formatter;
  const text = formatter.formatVolumeInput(input);

  function handleStep(direction: 1 | -1): void {
    const nextInput = stepVolume(input, unit, direction);
    onChange(nextInput);
    AccessibilityInfo.announceForAccessibility(`${formatter.formatVolumeInput(nextInput)} ${unit}`);
  }

  const decreaseButton = (
    <IconButton
      label={t('drink.decrease')}
      glyph="remove"
      size={STEP_BUTTON_SIZE}
      onPress={() => handleStep(-1)}
    />
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!isTextEnlarged && decreaseButton}
        <View
          style={[
            styles.field,
            isTextEnlarged && styles.fullWidthField,
            isFocused && styles.focusedField,
            error !== null && styles.invalidField,
          ]}
        >
          <View style={styles.inputBox}>
            {/* An invisible copy of the text sizes the input, which keeps the unit beside it. */}
            <AppText aria-hidden preset="amount" numberOfLines={1} style={styles.sizer}>
              {text === '' ? '0' : text}
            </AppText>
            <TextInput
              aria-label={t('drink.amount')}
              accessibilityHint={unit}
              value={text}
              onChangeText={(typedText) => onChange({ kind: 'typed', text: typedText })}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              inputMode="decimal"
              autoComplete="off"
              returnKeyType="done"
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </View>
          <AppText preset="button" color="muted" style={styles.unit}>
            {unit}
          </AppText>
        </View>
        {isTextEnlarged && decreaseButton}
        <IconButton
          label={t('drink.increase')}
          glyph="add"
          size={STEP_BUTTON_SIZE}
          onPress={() => handleStep(1)}
        />
      </View>
      <ErrorText
        message={error && describeVolumeError(error, { maximumMl: MAX_AMOUNT_ML, unit }, formatter)}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { alignItems: 'center', gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 320,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    flexGrow: 1,
    flexBasis: 0,
    borderBottomWidth: 1.5,
    borderColor: palette.outline,
  },
  fullWidthField: { flexBasis: '100%', flexWrap: 'wrap' },
  focusedField: { borderColor: palette.foreground },
  invalidField: { borderColor: palette.tones.red.text },
  inputBox: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE },
  sizer: { opacity: 0, paddingHorizontal: SPACE.xs },
  input: {
    width: '100%',
    padding: 0,
    textAlign: 'center',
    fontFamily: TYPOGRAPHY.amount.fontFamily,
    fontSize: TYPOGRAPHY.amount.fontSize,
    fontVariant: ['tabular-nums'],
    color: palette.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingLeft: 2, paddingBottom: SPACE.sm },
}));
