import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { RADIUS } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = defineStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.cardBackground,
  },
}));
