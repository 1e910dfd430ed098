import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/domain/progress';
import { formatPercent } from '@/i18n/progressText';

import { AppText } from '../primitives/AppText';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface PercentBadgeProps {
  progress: Progress;
}

export function PercentBadge({ progress }: PercentBadgeProps): ReactElement {
  const { tint } = usePalette().tones[progress.tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText preset="badge" color={progress.tone}>
        {formatPercent(progress.percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
});
