import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { listPatientDays, type PatientDay } from '@/domain/patientOrder';
import { TabScreen } from '@/shared/components/TabScreen';
import { useCareLog, useNow } from '@/shared/hooks/useStoreState';
import { layout } from '@/shared/theme/layout';
import { MOTION_DURATION_MS, SPACE } from '@/shared/theme/tokens';

import { NoPatientsMessage } from '../components/NoPatientsMessage';
import { PatientCard } from '../components/PatientCard';
import { PatientsHeader } from '../components/PatientsHeader';
import { RingStrip } from '../components/RingStrip';
import { useScrollToIndex } from '../hooks/useScrollToIndex';

const MIN_RING_STRIP_PATIENT_COUNT = 4;
const MIN_TWO_COLUMN_WIDTH = 700;
const REORDER_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

export function PatientsScreen(): ReactElement {
  const log = useCareLog();
  const now = useNow();
  const { listRef, scrollToIndex, handleScrollFailure } = useScrollToIndex<PatientDay>();
  const patientDays = useMemo(() => listPatientDays(log, now), [log, now]);
  const isGrid = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH && patientDays.length > 1;
  const columnCount = isGrid ? 2 : 1;

  function scrollToPatient(patientId: string): void {
    const cardIndex = patientDays.findIndex(({ patient }) => patient.id === patientId);
    scrollToIndex(Math.floor(cardIndex / columnCount));
  }

  return (
    <TabScreen>
      <Animated.FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        ref={listRef}
        data={patientDays}
        numColumns={columnCount}
        keyExtractor={({ patient }) => patient.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, isGrid && styles.gridCell]}>
            <PatientCard patient={item.patient} opensDetail />
          </View>
        )}
        ListHeaderComponent={
          <PatientsHeader>
            {patientDays.length >= MIN_RING_STRIP_PATIENT_COUNT && (
              <RingStrip patientDays={patientDays} onSelect={scrollToPatient} />
            )}
          </PatientsHeader>
        }
        ListEmptyComponent={NoPatientsMessage}
        // Reanimated animates the items of a single-column list only.
        itemLayoutAnimation={isGrid ? undefined : REORDER_TRANSITION}
        onScrollToIndexFailed={handleScrollFailure}
        columnWrapperStyle={isGrid ? styles.gridRow : undefined}
        contentContainerStyle={[layout.column, layout.listContent, isGrid && styles.gridContent]}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACE.md },
  gridCell: { width: '50%', paddingHorizontal: SPACE.md / 2 },
  gridRow: { marginHorizontal: -SPACE.md / 2 },
  gridContent: { maxWidth: 1040 },
});
