import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PatientDay } from '@/domain/patientOrder';
import { describeProgress } from '@/i18n/progressText';
import { useAlphabeticalPatients } from '@/shared/hooks/useAlphabeticalPatients';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Touchable } from '@/shared/primitives/Touchable';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import { ProgressRing } from './ProgressRing';

interface RingStripProps {
  patientDays: PatientDay[];
  onSelect: (patientId: string) => void;
}

/** Everyone's percent in alphabetical order, so that a ring never moves when a drink is logged. */
export function RingStrip({ patientDays, onSelect }: RingStripProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const patients = useAlphabeticalPatients();
  const progressById = useMemo(
    () => new Map(patientDays.map(({ patient, progress }) => [patient.id, progress])),
    [patientDays],
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layout.fullBleed}
      contentContainerStyle={styles.content}
    >
      {patients.map(({ id, shortName }) => {
        const progress = progressById.get(id);
        const status = progress ? describeProgress(progress, formatter) : t('common.unavailable');
        return (
          <Touchable
            key={id}
            label={t('patients.showCard', { name: shortName, status })}
            onPress={() => onSelect(id)}
            style={styles.item}
          >
            <ProgressRing percent={progress?.percent ?? null} tone={progress?.tone ?? 'neutral'} />
            <AppText preset="captionStrong">{shortName}</AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  item: { alignItems: 'center', gap: 2, paddingHorizontal: 5 },
});
