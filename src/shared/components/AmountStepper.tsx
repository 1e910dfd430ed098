import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { MAX_AMOUNT_ML } from '@/domain/limits';
import { stepVolume, type VolumeError, type VolumeInput } from '@/domain/volume';
import { describeVolumeError } from '@/i18n/validationText';

import { useFontScale } from '../hooks/useFontScale';
import { useFormatter } from '../hooks/useStoreState';
import { AppText } from '../primitives/AppText';
import { ErrorText } from '../primitives/ErrorText';
import { IconButton } from '../primitives/IconButton';
import { defineStyles } from '../theme/defineStyles';
import { MAX_FONT_SCALE, SPACE, TYPOGRAPHY } from '../theme/tokens';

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
          {/* Its size must not follow its text: Android selects all again when the frame changes. */}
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
            inputAccessoryViewButtonLabel={t('common.done')}
            style={[styles.input, isTextEnlarged && styles.enlargedInput]}
          />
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
    justifyContent: 'space-around',
    rowGap: SPACE.sm,
    columnGap: SPACE.xs,
    width: '100%',
    maxWidth: 340,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    flexBasis: 168,
    borderBottomWidth: 1.5,
    borderColor: palette.outline,
  },
  fullWidthField: { flexBasis: '100%' },
  focusedField: { borderColor: palette.foreground },
  invalidField: { borderColor: palette.tones.red.text },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    fontFamily: TYPOGRAPHY.amount.fontFamily,
    fontSize: TYPOGRAPHY.amount.fontSize,
    fontVariant: ['tabular-nums'],
    color: palette.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // At the maximum font scale, this still fits four digits on the narrowest phone.
  enlargedInput: { fontSize: 44 },
  unit: { paddingLeft: 2, paddingBottom: SPACE.sm },
}));
