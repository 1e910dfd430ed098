import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  isDraftDeclined,
  isFractionSelected,
  selectFraction,
  setAmount,
  toggleDeclined,
  validateDrinkDraft,
  type DrinkDraft,
} from '@/domain/drinkDraft';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { hasPhrase, togglePhrase } from '@/domain/notePhrases';
import type { FluidType } from '@/domain/schemas';
import { AmountStepper } from '@/shared/components/AmountStepper';
import { TextField } from '@/shared/components/TextField';
import { usePreferences } from '@/shared/hooks/useStoreState';
import { Chip } from '@/shared/primitives/Chip';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import { listNotePhrases } from '../helpers/noteChips';
import { PortionPicker } from './PortionPicker';

interface DrinkFieldsProps {
  draft: DrinkDraft;
  fluidType: FluidType;
  onChange: (draft: DrinkDraft) => void;
}

/** The amount, portion and note fields that Quick-add and Entry edit share. */
export function DrinkFields({ draft, fluidType, onChange }: DrinkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { displayUnit, presetsMl } = usePreferences();
  const context = {
    unit: displayUnit,
    presetMl: presetsMl[fluidType],
    declinedPhrase: t('drink.declined'),
  };
  const { amountError, noteError } = validateDrinkDraft(draft, displayUnit);
  const noteMessages = {
    required: t('validation.noteRequired'),
    tooLong: t('validation.tooLong', { maximum: MAX_NOTE_LENGTH }),
  };

  const chips = [
    {
      label: context.declinedPhrase,
      isSelected: isDraftDeclined(draft, context),
      onPress: () => onChange(toggleDeclined(draft, context)),
    },
    ...listNotePhrases().map((phrase) => ({
      label: phrase,
      isSelected: hasPhrase(draft.note, phrase),
      onPress: () => onChange({ ...draft, note: togglePhrase(draft.note, phrase) }),
    })),
  ];

  return (
    <>
      <AmountStepper
        input={draft.amount}
        error={amountError}
        onChange={(amount) => onChange(setAmount(draft, amount, context))}
      />
      <PortionPicker
        offeredMl={draft.offeredMl}
        isSelected={(fraction) => isFractionSelected(draft, fraction, context)}
        onSelect={(fraction) => onChange(selectFraction(draft, fraction, context))}
      />
      <View style={styles.note}>
        <TextField
          label={t('drink.note')}
          value={draft.note}
          error={noteError && noteMessages[noteError]}
          multiline
          submitBehavior="blurAndSubmit"
          onChangeText={(note) => onChange({ ...draft, note })}
        />
        <View style={layout.chips}>
          {chips.map((chip) => (
            <Chip key={chip.label} glyph={chip.isSelected ? 'checkmark' : undefined} {...chip} />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACE.xs },
});
