import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/schemas';
import { formatCaregiverName } from '@/i18n/entryText';
import { Field } from '@/shared/components/Field';
import { FluidTiles } from '@/shared/components/FluidTiles';
import { StackScreen } from '@/shared/components/StackScreen';
import { TextField } from '@/shared/components/TextField';
import { useFormSession } from '@/shared/hooks/useFormSession';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { Footnote } from '@/shared/primitives/Footnote';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { useEntryDraft } from '../hooks/useEntryDraft';
import { deleteEntry, updateEntry } from '../services/entries';
import { confirmEntryDeletion } from '../services/entryPrompts';
import { DrinkFields } from './DrinkFields';
import { EntryPatientField } from './EntryPatientField';
import { EntryTimeFields } from './EntryTimeFields';

interface EntryEditorProps {
  entry: Entry;
}

export function EntryEditor({ entry }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const now = useNow();
  const { draft, edits, hasChanges, timeError, caregiverNameError, updateDraft, setLoggedAt } =
    useEntryDraft(entry);
  const session = useFormSession({ hasUnsavedChanges: hasChanges });

  async function saveChanges(): Promise<void> {
    // Saving an unchanged entry must not mark it as edited.
    if (edits !== null && hasChanges) await updateEntry(runtime, entry.id, edits);
  }

  async function confirmAndDelete(): Promise<void> {
    if (!(await confirmEntryDeletion(runtime, entry))) return;
    await session.submit(() => deleteEntry(runtime, entry.id));
  }

  return (
    <StackScreen
      title={t('entry.editTitle')}
      background="card"
      errorMessage={session.errorMessage}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={edits === null}
          isBusy={session.isPending}
          onPress={() => session.submit(saveChanges)}
        />
      }
    >
      <EntryPatientField
        patientId={draft.patientId}
        onChange={(patientId) => updateDraft({ patientId })}
      />
      <Field label={t('entry.fluid')}>
        <FluidTiles
          selectedType={draft.fluidType}
          getLabel={(fluidType) => t(`fluids.${fluidType}`)}
          onPress={(fluidType) => updateDraft({ fluidType })}
        />
      </Field>
      <DrinkFields
        draft={draft.drink}
        fluidType={draft.fluidType}
        onChange={(drink) => updateDraft({ drink })}
      />
      <EntryTimeFields value={new Date(draft.loggedAt)} error={timeError} onChange={setLoggedAt} />
      <TextField
        label={t('entry.givenBy')}
        placeholder={t('common.unnamed')}
        value={draft.caregiverName}
        error={caregiverNameError}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(caregiverName) => updateDraft({ caregiverName })}
      />
      {entry.editedBy !== null && entry.editedAt !== null && (
        <Footnote
          glyph="create-outline"
          text={t('entry.editedAt', {
            name: formatCaregiverName(entry.editedBy),
            time: formatter.formatRecentTime(new Date(entry.editedAt), now),
          })}
        />
      )}
      <Button
        variant="destructive"
        glyph="trash-outline"
        label={t('entry.delete')}
        isDisabled={session.isPending}
        onPress={confirmAndDelete}
      />
    </StackScreen>
  );
}
