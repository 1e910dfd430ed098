import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';

interface FootnoteProps {
  glyph: Glyph;
  text: string;
}

export function Footnote({ glyph, text }: FootnoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} size={15} color="muted" />
      <AppText preset="secondary" color="muted" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
  },
});
