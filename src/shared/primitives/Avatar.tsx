import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/domain/names';
import type { Tone } from '@/domain/progress';

import { useIsLargeText } from '../hooks/useFontScale';
import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
}

export function Avatar({ name, tone = 'neutral' }: AvatarProps): ReactElement | null {
  const { tint } = usePalette().tones[tone];
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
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
