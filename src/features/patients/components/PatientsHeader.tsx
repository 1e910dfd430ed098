import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listLoadedEntries } from '@/domain/partitions';
import { formatCaregiverName } from '@/i18n/entryText';
import { Banner } from '@/shared/components/Banner';
import {
  useFormatter,
  useNow,
  usePatients,
  usePreferences,
  useStoreState,
} from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Chip } from '@/shared/primitives/Chip';
import { IconButton } from '@/shared/primitives/IconButton';
import type { StoreState } from '@/shared/store/state';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';
import { TabTitle } from '@/shared/components/TabTitle';

import { RemindersStoppedBanner } from './RemindersStoppedBanner';

/** The prompt ends with the first drink, so a caregiver who wants no name is not asked again. */
function selectShowsNamePrompt({ patients, preferences, partitions }: StoreState): boolean {
  return (
    patients.length > 0 &&
    preferences.caregiverName === '' &&
    listLoadedEntries(partitions).length === 0
  );
}

interface PatientsHeaderProps {
  children: ReactNode;
}

export function PatientsHeader({ children }: PatientsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const hasPatients = usePatients().length > 0;
  const caregiverName = formatCaregiverName(usePreferences().caregiverName);
  const showsNamePrompt = useStoreState(selectShowsNamePrompt);

  return (
    <View style={styles.header}>
      <View>
        <TabTitle
          title={t('tabs.patients')}
          action={
            <IconButton
              variant="primary"
              glyph="add"
              label={t('patients.add')}
              onPress={() => router.navigate('/patients/new')}
            />
          }
        />
        <View style={layout.splitRow}>
          <Chip
            label={`${t('patients.loggingAs')} ${caregiverName}`}
            glyph="person-circle-outline"
            trailingGlyph="swap-horizontal"
            onPress={() => router.navigate(hasPatients ? '/handover' : '/sheets/caregiver-name')}
          >
            <AppText preset="controlRegular" isInline>
              {t('patients.loggingAs')}
            </AppText>{' '}
            {caregiverName}
          </Chip>
          <AppText preset="secondary" color="muted">
            {formatter.formatDate(now, 'weekdayMonthDay')}
          </AppText>
        </View>
      </View>
      <RemindersStoppedBanner />
      {showsNamePrompt && (
        <Banner kind="info" message={t('patients.namePrompt')}>
          <Chip
            label={t('patients.addName')}
            onPress={() => router.navigate('/sheets/caregiver-name')}
          />
        </Banner>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
