import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { TextField } from '@/shared/components/TextField';
import { usePreferences } from '@/shared/hooks/useStoreState';
import { Chip } from '@/shared/primitives/Chip';
import { IconButton } from '@/shared/primitives/IconButton';
import { layout } from '@/shared/theme/layout';

import type { IncomingName } from '../hooks/useIncomingName';

interface CaregiverPickerProps {
  incomingName: IncomingName;
  onRemoveName: (name: string) => void;
  onSubmit: () => void;
}

export function CaregiverPicker({
  incomingName,
  onRemoveName,
  onSubmit,
}: CaregiverPickerProps): ReactElement {
  const { t } = useTranslation();
  const { caregiverName, recentCaregiverNames } = usePreferences();
  const [isRemoving, setIsRemoving] = useState(false);
  const { choice, setChoice, error } = incomingName;

  if (choice.kind === 'typed') {
    return (
      <TextField
        label={t('handover.yourName')}
        value={choice.text}
        error={error}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(text) => setChoice({ kind: 'typed', text })}
        onSubmitEditing={onSubmit}
        accessory={
          <IconButton
            label={t('common.cancel')}
            glyph="close"
            onPress={() => setChoice({ kind: 'none' })}
          />
        }
      />
    );
  }

  if (isRemoving) {
    return (
      <Field label={t('handover.removeHint')}>
        <View style={layout.chips}>
          {recentCaregiverNames.map((name) => (
            <Chip
              key={name}
              label={t('handover.removeName', { name })}
              glyph="close"
              onPress={() => onRemoveName(name)}
            >
              {name}
            </Chip>
          ))}
          <IconButton
            variant="primary"
            size={40}
            glyph="checkmark"
            label={t('common.done')}
            onPress={() => setIsRemoving(false)}
          />
        </View>
      </Field>
    );
  }

  function startRemoving(): void {
    setChoice({ kind: 'none' });
    setIsRemoving(true);
  }

  return (
    <Field
      label={
        caregiverName === ''
          ? t('handover.questionUnnamed')
          : t('handover.question', { name: caregiverName })
      }
    >
      <View style={layout.chips}>
        {recentCaregiverNames.map((name) => {
          const isSelected = name === incomingName.name;
          return (
            <Chip
              key={name}
              label={name}
              glyph={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() => setChoice({ kind: 'recent', text: name })}
            />
          );
        })}
        <Chip
          label={t(caregiverName === '' ? 'patients.addName' : 'handover.someoneElse')}
          glyph="add"
          onPress={() => setChoice({ kind: 'typed', text: '' })}
        />
        {recentCaregiverNames.length > 0 && (
          <IconButton
            size={40}
            glyph="ellipsis-horizontal"
            label={t('handover.editNames')}
            onPress={startRemoving}
          />
        )}
      </View>
    </Field>
  );
}
