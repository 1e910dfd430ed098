import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { listPatientDays } from '@/domain/patientOrder';
import { formatEntryCount } from '@/i18n/entryText';
import { formatList, joinWithDots } from '@/i18n/listText';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { TabScreen } from '@/shared/components/TabScreen';
import { TabTitle } from '@/shared/components/TabTitle';
import { UnavailableEntriesBanner } from '@/shared/components/UnavailableEntriesBanner';
import { useCareLog, useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Button } from '@/shared/primitives/Button';
import { Chip } from '@/shared/primitives/Chip';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import { PatientFilter } from '../components/PatientFilter';
import { TimelineRow } from '../components/TimelineRow';
import { buildTimeline } from '../helpers/timeline';

/** In viewport heights. The default of 21 would mount hundreds of swipeable rows. */
const RENDER_WINDOW_SIZE = 5;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const log = useCareLog();
  const now = useNow();
  const [filterId, setFilterId] = useState<string | null>(null);
  // Undefined also when the filtered patient has been deleted, which shows everyone again.
  const filteredPatient = log.patients.find((patient) => patient.id === filterId);

  const patientDays = useMemo(
    () => listPatientDays(filteredPatient ? { ...log, patients: [filteredPatient] } : log, now),
    [log, filteredPatient, now],
  );
  const timeline = useMemo(() => buildTimeline(patientDays), [patientDays]);
  const incompleteDays = patientDays.filter((patientDay) => !patientDay.isComplete);

  const header = (
    <View style={styles.header}>
      <View>
        <TabTitle
          title={t('tabs.today')}
          action={
            <Chip
              label={t('handover.title')}
              glyph="swap-horizontal"
              onPress={() => router.navigate('/handover')}
            />
          }
        />
        <AppText preset="secondary" color="muted">
          {joinWithDots([
            formatter.formatDate(now, 'weekdayMonthDay'),
            formatEntryCount(timeline.length, formatter),
          ])}
        </AppText>
        <PatientFilter selectedId={filteredPatient?.id ?? null} onChange={setFilterId} />
      </View>
      <UnavailableEntriesBanner
        partitions={incompleteDays.flatMap((patientDay) => patientDay.failedPartitions)}
        message={t('today.unavailable', {
          names: formatList(incompleteDays.map(({ patient }) => patient.name)),
        })}
      />
    </View>
  );

  const emptyMessage = filteredPatient ? (
    <StatusMessage
      title={t('today.emptyTitle')}
      message={t('today.emptyFiltered', { name: filteredPatient.name })}
    >
      <Button variant="outlined" label={t('today.showAll')} onPress={() => setFilterId(null)} />
    </StatusMessage>
  ) : (
    <StatusMessage title={t('today.emptyTitle')} message={t('today.emptyMessage')}>
      <Button
        variant="outlined"
        label={t('common.goToPatients')}
        onPress={() => router.navigate('/')}
      />
    </StatusMessage>
  );

  return (
    <TabScreen>
      <FlatList
        data={timeline}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <TimelineRow {...item} />}
        windowSize={RENDER_WINDOW_SIZE}
        ListHeaderComponent={header}
        ListEmptyComponent={incompleteDays.length === 0 ? emptyMessage : null}
        contentContainerStyle={[layout.column, layout.listContent]}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
