import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from '../primitives/AppText';
import { Icon, type Glyph } from '../primitives/Icon';
import { layout } from '../theme/layout';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const BANNER_VARIANTS = {
  error: { tone: 'red', glyph: 'alert-circle' },
  info: { tone: 'aqua', glyph: 'information-circle' },
} as const satisfies Record<string, { tone: string; glyph: Glyph }>;

interface BannerProps {
  kind?: keyof typeof BANNER_VARIANTS;
  message: string;
  /** Chips that act on the message. */
  children?: ReactNode;
}

export function Banner({ kind = 'error', message, children }: BannerProps): ReactElement {
  const { tone, glyph } = BANNER_VARIANTS[kind];
  const { tint } = usePalette().tones[tone];
  useAnnouncement(kind === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <View style={styles.messageRow}>
        <Icon glyph={glyph} color={tone} />
        <AppText preset="control" color={tone} style={layout.fill}>
          {message}
        </AppText>
      </View>
      {children && <View style={layout.chips}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.button },
  messageRow: { flexDirection: 'row', gap: SPACE.sm },
});
