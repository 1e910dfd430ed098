import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAlphabeticalPatients } from '@/shared/hooks/useAlphabeticalPatients';
import { Chip } from '@/shared/primitives/Chip';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

interface PatientFilterProps {
  /** Null selects all patients. */
  selectedId: string | null;
  onChange: (patientId: string | null) => void;
}

export function PatientFilter({ selectedId, onChange }: PatientFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const patients = useAlphabeticalPatients();
  if (patients.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layout.fullBleed}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={t('today.all')}
        isSelected={selectedId === null}
        onPress={() => onChange(null)}
      />
      {patients.map(({ id, shortName }) => (
        <Chip
          key={id}
          label={shortName}
          isSelected={id === selectedId}
          onPress={() => onChange(id === selectedId ? null : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
