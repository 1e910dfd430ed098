import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import type { Glyph } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { layout } from '../theme/layout';
import { SPACE } from '../theme/tokens';

export interface RowProps {
  label: string;
  description?: string;
  glyph?: Glyph;
  valueText?: string;
  /** A control after the label. Like valueText, it wraps below the label if they do not fit. */
  control?: ReactNode;
  /** An element that stays at the end of the row. */
  trailing?: ReactNode;
}

export function Row({
  label,
  description,
  glyph,
  valueText,
  control,
  trailing,
}: RowProps): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      {glyph && <IconBadge glyph={glyph} />}
      <View style={[layout.splitRow, layout.fill]}>
        <View style={styles.text}>
          <AppText>{label}</AppText>
          {description !== undefined && (
            <AppText preset="secondary" color="muted">
              {description}
            </AppText>
          )}
        </View>
        {valueText !== undefined && <AppText color="muted">{valueText}</AppText>}
        {control}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingHorizontal: SPACE.lg, paddingVertical: 6 },
  text: { flexShrink: 1, paddingVertical: SPACE.xs },
});
