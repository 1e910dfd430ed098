import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/domain/progress';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from '../primitives/AppText';
import { Icon, type Glyph } from '../primitives/Icon';
import { layout } from '../theme/layout';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { CarafeIllustration } from './CarafeIllustration';

/** Below this window height the picture shrinks, which keeps the action on screen. */
const SHORT_WINDOW_HEIGHT = 700;

interface StatusMessageProps {
  title: string;
  message: string;
  /** Replaces the carafe illustration. */
  glyph?: Glyph;
  tone?: Tone;
  /** Makes the screen reader speak the title when it appears. */
  isAnnounced?: boolean;
  /** Takes only its own height, so that the content below stays close to it. */
  isCompact?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** A centred picture, title and message for an empty, failed or finished state. */
export function StatusMessage({
  title,
  message,
  glyph,
  tone = 'aqua',
  isAnnounced = false,
  isCompact = false,
  children,
}: StatusMessageProps): ReactElement {
  useAnnouncement(isAnnounced ? title : null);
  const { tint } = usePalette().tones[tone];
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {glyph ? (
        <View style={[styles.circle, { backgroundColor: tint }]}>
          <Icon glyph={glyph} size={44} color={tone} />
        </View>
      ) : (
        <CarafeIllustration size={isShortWindow ? 96 : 176} />
      )}
      <View style={styles.text}>
        <AppText role="heading" preset="figure" style={layout.centeredText}>
          {title}
        </AppText>
        <AppText color="muted" style={layout.centeredText}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
  },
  compactContainer: { flexGrow: 0 },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  text: { width: '100%', maxWidth: 330, gap: SPACE.md, paddingVertical: SPACE.sm },
});
