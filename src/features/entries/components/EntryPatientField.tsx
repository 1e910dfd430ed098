import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlphabeticalPatients } from '@/shared/hooks/useAlphabeticalPatients';
import { AppText } from '@/shared/primitives/AppText';
import { Avatar } from '@/shared/primitives/Avatar';
import { Card } from '@/shared/primitives/Card';
import { Chip } from '@/shared/primitives/Chip';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

interface EntryPatientFieldProps {
  patientId: string;
  onChange: (patientId: string) => void;
}

/** Names the entry's patient. With several patients, it expands to move the entry to another. */
export function EntryPatientField({ patientId, onChange }: EntryPatientFieldProps): ReactElement {
  const { t } = useTranslation();
  const patients = useAlphabeticalPatients();
  const [isExpanded, setIsExpanded] = useState(false);
  const patientName = patients.find(({ id }) => id === patientId)?.name ?? '';

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Avatar name={patientName} />
        <View style={[layout.splitRow, layout.fill]}>
          <AppText preset="heading">{patientName}</AppText>
          {patients.length > 1 && !isExpanded && (
            <Chip label={t('entry.changePatient')} onPress={() => setIsExpanded(true)}>
              {t('entry.change')}
            </Chip>
          )}
        </View>
      </View>
      {isExpanded && (
        <View style={layout.chips}>
          {patients.map(({ id, shortName }) => (
            <Chip
              key={id}
              label={shortName}
              isSelected={id === patientId}
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: 14, paddingVertical: 10 },
});
