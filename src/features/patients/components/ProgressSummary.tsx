import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isOverLimit, type Progress } from '@/domain/progress';
import { describeBalance, describeProgress, describeTarget } from '@/i18n/progressText';
import { PercentBadge } from '@/shared/components/PercentBadge';
import { ZoneBar } from '@/shared/components/ZoneBar';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Icon } from '@/shared/primitives/Icon';
import { layout } from '@/shared/theme/layout';

interface ProgressSummaryProps {
  progress: Progress;
  lastSip: string;
}

/** Today's total, zone bar, last sip and balance on a patient's card. */
export function ProgressSummary({ progress, lastSip }: ProgressSummaryProps): ReactElement {
  const formatter = useFormatter();
  const isEmphasized = isOverLimit(progress);
  return (
    <>
      <View role="group" aria-label={describeProgress(progress, formatter)} style={layout.splitRow}>
        <AppText preset="figure">
          {formatter.formatAmount(progress.totalMl)}
          <AppText color="muted" isInline>{` / ${describeTarget(progress, formatter)}`}</AppText>
        </AppText>
        <PercentBadge progress={progress} />
      </View>
      <ZoneBar progress={progress} />
      <View style={layout.splitRow}>
        <View style={styles.lastSip}>
          <Icon glyph="time-outline" size={16} color="muted" />
          <AppText preset="secondary" color="muted" style={layout.shrink}>
            {lastSip}
          </AppText>
        </View>
        <AppText
          preset={isEmphasized ? 'label' : 'secondary'}
          color={isEmphasized ? 'red' : 'muted'}
        >
          {describeBalance(progress, formatter)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lastSip: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
});
