import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TARGET_TYPES, UNITS } from '@/domain/schemas';
import { Field } from '@/shared/components/Field';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TextField } from '@/shared/components/TextField';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { Card } from '@/shared/primitives/Card';

import type { PatientDraftState } from '../hooks/usePatientDraft';

export function PatientFields({
  draft,
  errorMessages,
  updateDraft,
  setTargetType,
}: PatientDraftState): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <TextField
        label={t('patientForm.name')}
        value={draft.name}
        error={errorMessages.name}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => updateDraft({ name })}
      />
      <TextField
        label={t('patientForm.age')}
        value={draft.age}
        error={errorMessages.age}
        inputMode="numeric"
        onChangeText={(age) => updateDraft({ age })}
      />
      <TextField
        label={t('patientForm.target')}
        value={formatter.formatVolumeInput(draft.target, draft.targetUnit)}
        error={errorMessages.target}
        suffix={draft.targetUnit}
        inputMode="decimal"
        onChangeText={(text) => updateDraft({ target: { kind: 'typed', text } })}
        accessory={
          <SegmentedControl
            label={t('patientForm.targetUnit')}
            isCompact
            values={UNITS}
            selectedValue={draft.targetUnit}
            onChange={(targetUnit) => updateDraft({ targetUnit })}
          />
        }
      />
      <Field label={t('patientForm.targetType')}>
        <SegmentedControl
          label={t('patientForm.targetType')}
          values={TARGET_TYPES}
          selectedValue={draft.targetType}
          getLabel={(targetType) => t(`patientForm.${targetType}`)}
          onChange={setTargetType}
        />
      </Field>
      <TextField
        label={t('patientForm.cardNote')}
        placeholder={t('patientForm.cardNoteExample')}
        value={draft.cardNote}
        error={errorMessages.cardNote}
        onChangeText={(cardNote) => updateDraft({ cardNote })}
      />
      <Card>
        <SwitchRow
          label={t('patientForm.reminders')}
          glyph="notifications-outline"
          isOn={draft.remindersEnabled}
          onChange={(remindersEnabled) => updateDraft({ remindersEnabled })}
        />
      </Card>
    </>
  );
}
