import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/primitives/AppText';
import { defineStyles } from '@/shared/theme/defineStyles';
import { RADIUS, SPACE } from '@/shared/theme/tokens';

import type { BackupProgress } from '../helpers/backupFormat';

interface BackupProgressBarProps {
  label: string;
  progress: BackupProgress;
}

export function BackupProgressBar({
  label,
  progress: { completed, total },
}: BackupProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
      style={styles.container}
    >
      <AppText preset="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { flexGrow: completed }]} />
        <View style={{ flexGrow: total - completed }} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: palette.divider,
  },
  fill: { minWidth: 10, borderRadius: RADIUS.round, backgroundColor: palette.tones.aqua.solid },
}));
