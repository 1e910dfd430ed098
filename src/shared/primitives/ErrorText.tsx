import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ErrorTextProps {
  message: string | null;
}

/** An inline error, which the screen reader announces. Renders nothing for null. */
export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View style={styles.row}>
      <Icon glyph="alert-circle" size={17} color="red" />
      <AppText role="alert" preset="label" color="red" style={layout.shrink}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
