import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AMOUNT_ML } from '@/domain/limits';
import type { FluidType } from '@/domain/schemas';
import { parsePositiveVolume, type VolumeInput } from '@/domain/volume';
import { AmountStepper } from '@/shared/components/AmountStepper';
import { Sheet } from '@/shared/components/Sheet';
import { useSheetSession } from '@/shared/hooks/useSheetSession';
import { usePreferences } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { savePreset } from '../services/preferences';

interface PresetSheetProps {
  fluidType: FluidType;
}

export function PresetSheet({ fluidType }: PresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { presetsMl, displayUnit } = usePreferences();
  const session = useSheetSession();
  const [input, setInput] = useState<VolumeInput>({
    kind: 'exact',
    amountMl: presetsMl[fluidType],
  });
  const { value: amountMl, error } = parsePositiveVolume(input, displayUnit, MAX_AMOUNT_ML);

  function handleSave(): void {
    if (amountMl !== null) void session.submit(() => savePreset(runtime, fluidType, amountMl));
  }

  return (
    <Sheet
      session={session}
      glyph={fluidType}
      title={t(`fluids.${fluidType}`)}
      subtitle={t('settings.presetHint')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={error !== null}
          isBusy={session.isPending}
          onPress={handleSave}
        />
      }
    >
      <AmountStepper input={input} error={error} onChange={setInput} />
    </Sheet>
  );
}
