import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeDay } from '@/domain/daySummaries';
import type { FluidType, Patient } from '@/domain/schemas';
import { joinWithCommas } from '@/i18n/listText';
import { describeBalance, describeProgress, describeZone } from '@/i18n/progressText';
import { FluidTiles } from '@/shared/components/FluidTiles';
import { UnavailableEntriesBanner } from '@/shared/components/UnavailableEntriesBanner';
import { useFormatter, useNow, usePatientLog } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Avatar } from '@/shared/primitives/Avatar';
import { Card } from '@/shared/primitives/Card';
import { Touchable } from '@/shared/primitives/Touchable';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import { describeLastSip, describePatient } from '../helpers/patientText';
import { ProgressSummary } from './ProgressSummary';

const CARD_PADDING = 14;

interface PatientCardProps {
  patient: Patient;
  /** Makes the card's body open Patient detail. */
  opensDetail?: boolean;
}

/** Memoized, and subscribed to its own patient's entries only: a log renders one card again. */
export const PatientCard = memo(function PatientCard({
  patient,
  opensDetail = false,
}: PatientCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const log = usePatientLog(patient);
  const { progress, failedPartitions } = summarizeDay(log, now);
  const description = describePatient(patient);
  const lastSip = describeLastSip(log.partitions, now, formatter);

  const statusLabels = progress
    ? [
        describeProgress(progress, formatter),
        describeZone(progress),
        lastSip,
        describeBalance(progress, formatter),
      ]
    : [t('common.unavailable')];
  const summaryLabel = joinWithCommas([patient.name, description, ...statusLabels]);

  const summary = (
    <>
      <View style={[layout.row, styles.identity]}>
        <Avatar name={patient.name} tone={progress?.tone} />
        <View style={layout.fill}>
          <AppText preset="heading">{patient.name}</AppText>
          {description !== '' && (
            <AppText preset="secondary" color="muted">
              {description}
            </AppText>
          )}
        </View>
      </View>
      {progress && <ProgressSummary progress={progress} lastSip={lastSip} />}
    </>
  );

  function openQuickAdd(fluidType: FluidType): void {
    router.navigate({
      pathname: '/sheets/quick-add',
      params: { patientId: patient.id, fluidType },
    });
  }

  return (
    <Card testID="patient-card" style={opensDetail && styles.listCard}>
      {opensDetail ? (
        <Touchable
          label={summaryLabel}
          accessibilityHint={t('patients.openHint')}
          onPress={() => router.navigate(`/patients/${patient.id}`)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible role="summary" aria-label={summaryLabel} style={styles.summary}>
          {summary}
        </View>
      )}
      <View style={styles.actions}>
        <UnavailableEntriesBanner partitions={failedPartitions} />
        <FluidTiles
          getLabel={(fluidType) =>
            t('drink.title', { fluid: t(`fluids.${fluidType}`), name: patient.name })
          }
          onPress={openQuickAdd}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // Growing aligns the bars and tiles of two cards that share a row on a tablet.
  listCard: { flexGrow: 1 },
  summary: { flexGrow: 1, gap: SPACE.sm, padding: CARD_PADDING, paddingBottom: 10 },
  identity: { flexGrow: 1 },
  actions: { gap: 10, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
