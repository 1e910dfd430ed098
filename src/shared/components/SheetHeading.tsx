import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../primitives/AppText';
import type { Glyph } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { IconButton } from '../primitives/IconButton';
import { useRuntime } from '../providers/RuntimeContext';
import { defineStyles } from '../theme/defineStyles';
import { layout } from '../theme/layout';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';

export interface SheetHeadingProps {
  title: string;
  subtitle?: string;
  glyph: Glyph;
  onClose: () => void;
}

/** The drag handle and title of a sheet. It takes the screen reader's focus once it is on screen. */
export function SheetHeading({
  title,
  subtitle = '',
  glyph,
  onClose,
}: SheetHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { platform } = useRuntime();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) platform.moveAccessibilityFocus(titleRef.current);
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [platform]);

  return (
    <>
      <View style={styles.handle} />
      <View style={layout.row}>
        <IconBadge glyph={glyph} size={44} />
        <View ref={titleRef} accessible role="heading" style={layout.fill}>
          <AppText preset="heading">{title}</AppText>
          {subtitle !== '' && (
            <AppText preset="secondary" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton label={t('common.close')} glyph="close" onPress={onClose} />
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: palette.divider,
  },
}));
