import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeLine } from '@/domain/names';
import { describeCaregiverNameError } from '@/i18n/validationText';
import { Sheet } from '@/shared/components/Sheet';
import { TextField } from '@/shared/components/TextField';
import { useSheetSession } from '@/shared/hooks/useSheetSession';
import { usePreferences } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { saveCaregiverName } from '../services/preferences';

export function CaregiverNameScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const savedName = usePreferences().caregiverName;
  const [text, setText] = useState(savedName);
  const name = normalizeLine(text);
  const error = describeCaregiverNameError(name);
  const session = useSheetSession(name !== savedName);

  function handleSave(): void {
    if (error === null) void session.submit(() => saveCaregiverName(runtime, name));
  }

  return (
    <Sheet
      session={session}
      glyph="person-outline"
      title={t('settings.caregiverName')}
      subtitle={t('settings.caregiverNameHint')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={error !== null}
          isBusy={session.isPending}
          onPress={handleSave}
        />
      }
    >
      <TextField
        label={t('handover.yourName')}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        clearButtonMode="while-editing"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}
