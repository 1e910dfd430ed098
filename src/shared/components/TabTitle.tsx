import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { layout } from '../theme/layout';
import { SPACE } from '../theme/tokens';

interface TabTitleProps {
  title: string;
  action?: ReactNode;
}

export function TabTitle({ title, action }: TabTitleProps): ReactElement {
  return (
    <View style={[layout.splitRow, styles.row]}>
      <AppText role="heading" preset="title" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.sm },
  title: { paddingVertical: 6 },
});
