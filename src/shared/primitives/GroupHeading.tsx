import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { SPACE } from '../theme/tokens';
import { AppText } from './AppText';

interface GroupHeadingProps {
  title: string;
  detail?: string;
}

export function GroupHeading({ title, detail }: GroupHeadingProps): ReactElement {
  return (
    <View style={[layout.splitRow, styles.row]}>
      <AppText role="heading" preset="captionStrong" color="muted" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText preset="secondary" color="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
