import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/domain/names';
import type { Tone } from '@/domain/progress';

import { useScaledWindowWidth } from '../hooks/useFontScale';
import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

/** Below this scaled width, the name beside the avatar needs its space. */
const MIN_WINDOW_WIDTH = 280;

interface AvatarProps {
  name: string;
  tone?: Tone;
}

export function Avatar({ name, tone = 'neutral' }: AvatarProps): ReactElement | null {
  const { tint } = usePalette().tones[tone];
  const windowWidth = useScaledWindowWidth();
  if (windowWidth < MIN_WINDOW_WIDTH) return null;
  return (
    <View style={[styles.avatar, { backgroundColor: tint }]}>
      <AppText aria-hidden allowFontScaling={false} preset="badge" color={tone}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
