import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PatientHandover } from '@/domain/handover';
import { joinWithCommas } from '@/i18n/listText';
import { VolumeText } from '@/shared/components/VolumeText';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Avatar } from '@/shared/primitives/Avatar';
import { RowText } from '@/shared/primitives/RowText';
import { Touchable } from '@/shared/primitives/Touchable';
import { layout } from '@/shared/theme/layout';
import { SPACE } from '@/shared/theme/tokens';

import {
  describeCaregivers,
  describeDrinks,
  describeNotes,
  describeTodayStatus,
} from '../helpers/handoverText';

interface HandoverRowProps {
  summary: PatientHandover;
}

export function HandoverRow({ summary }: HandoverRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { patient, isComplete, todayProgress, declinedCount } = summary;
  const total = isComplete ? formatter.formatVolume(summary.totalMl) : null;
  const drinks = isComplete ? describeDrinks(summary, now, formatter) : t('handover.unreadable');
  const todayStatus = todayProgress && describeTodayStatus(todayProgress, formatter);
  const declined = declinedCount > 0 ? t('handover.declinedCount', { count: declinedCount }) : null;
  const caregivers = describeCaregivers(summary.caregiverNames);
  const notes = describeNotes(summary);
  const attribution = caregivers && t('entry.by', { name: caregivers });

  return (
    <Touchable
      label={joinWithCommas([
        summary.distinctName,
        total,
        drinks,
        todayStatus,
        declined,
        notes,
        attribution,
      ])}
      onPress={() => router.navigate(`/patients/${patient.id}`)}
      style={styles.row}
    >
      <Avatar name={patient.name} tone={todayProgress?.tone} />
      <View style={layout.fill}>
        <View style={[layout.splitRow, styles.nameLine]}>
          <RowText preset="bodyStrong">{summary.distinctName}</RowText>
          {isComplete && <VolumeText amountMl={summary.totalMl} />}
        </View>
        <View style={layout.splitRow}>
          <AppText preset="secondary" color={isComplete ? 'muted' : 'red'}>
            {drinks}
          </AppText>
          <AppText preset="label" color={todayProgress?.tone}>
            {todayStatus}
          </AppText>
        </View>
        <View style={styles.details}>
          {declined !== null && (
            <AppText preset="label" color="red">
              {declined}
            </AppText>
          )}
          {notes !== '' && <AppText preset="secondary">{notes}</AppText>}
          {attribution !== '' && (
            <AppText preset="secondary" color="muted">
              {attribution}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nameLine: { alignItems: 'flex-start' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: 14, paddingVertical: SPACE.md },
});
