import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDrinkDraft, getTakenMl, validateDrinkDraft, type Drink } from '@/domain/drinkDraft';
import type { FluidType, Patient } from '@/domain/schemas';
import { formatTimestamp } from '@/domain/time';
import { DateTimeDialog } from '@/shared/components/DateTimeDialog';
import { Sheet } from '@/shared/components/Sheet';
import { useSheetSession } from '@/shared/hooks/useSheetSession';
import { useFormatter, useNow, usePreferences } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { ErrorText } from '@/shared/primitives/ErrorText';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { layout } from '@/shared/theme/layout';

import { hasTypedText } from '../helpers/noteChips';
import { useDrinkTime } from '../hooks/useDrinkTime';
import { addEntry } from '../services/entries';
import { showUndoToast } from '../services/entryPrompts';
import { DrinkFields } from './DrinkFields';
import { TotalPreview } from './TotalPreview';

interface QuickAddSheetProps {
  patient: Patient;
  fluidType: FluidType;
}

export function QuickAddSheet({ patient, fluidType }: QuickAddSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const now = useNow();
  const { presetsMl } = usePreferences();
  // Fixed when the sheet opens, so that a retry cannot duplicate the entry.
  const [entryId] = useState(randomUUID);
  const [draft, setDraft] = useState(() =>
    createDrinkDraft({ amountMl: presetsMl[fluidType], offeredMl: null, note: '' }),
  );
  const { pickedTime, isFuture, pickTime } = useDrinkTime();
  const { drink } = validateDrinkDraft(draft, formatter.unit);

  const session = useSheetSession(hasTypedText(draft.note));

  async function logDrink(validDrink: Drink): Promise<void> {
    const loggedAt = formatTimestamp(pickedTime ?? new Date());
    const entry = await addEntry(runtime, {
      id: entryId,
      patientId: patient.id,
      fluidType,
      loggedAt,
      ...validDrink,
    });
    runtime.platform.playHapticTap().catch(runtime.platform.logError);
    await session.close();
    showUndoToast(runtime, entry, { showsTime: pickedTime !== null });
  }

  const preview = (
    <TotalPreview
      patient={patient}
      entryId={entryId}
      day={pickedTime ?? now}
      amountMl={getTakenMl(draft.amount, formatter.unit)}
    />
  );

  const footer = (
    <>
      <ErrorText message={isFuture ? t('validation.futureTime') : null} />
      <View style={layout.wrappingRow}>
        <DateTimeDialog
          mode="time"
          value={pickedTime ?? now}
          onChange={pickTime}
          renderTrigger={(openPicker) => (
            <Button
              variant="tonal"
              glyph="time-outline"
              label={pickedTime ? formatter.formatRecentTime(pickedTime, now) : t('drink.now')}
              accessibilityHint={t('drink.timeHint')}
              isDisabled={session.isPending}
              onPress={openPicker}
            />
          )}
        />
        <Button
          label={t('drink.log')}
          isDisabled={drink === null || isFuture}
          isBusy={session.isPending}
          onPress={() => drink && session.run(() => logDrink(drink))}
          style={styles.logButton}
        />
      </View>
    </>
  );

  return (
    <Sheet
      session={session}
      glyph={fluidType}
      title={t('drink.title', { fluid: t(`fluids.${fluidType}`), name: patient.name })}
      subtitle={patient.cardNote}
      footer={footer}
    >
      {/* Going over a limit must be visible without scrolling, on a small phone too. */}
      {patient.targetType === 'limit' && preview}
      <DrinkFields draft={draft} fluidType={fluidType} onChange={setDraft} />
      {patient.targetType === 'goal' && preview}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  logButton: { flexGrow: 1 },
});
