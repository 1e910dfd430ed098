import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreState } from '../hooks/useStoreState';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { defineStyles } from '../theme/defineStyles';
import { layout } from '../theme/layout';
import { RADIUS, SPACE } from '../theme/tokens';

interface ToastOverlayProps {
  bottomInset?: number;
}

/** Shows the current toast at the bottom of its parent, while its screen has the focus. */
export function ToastOverlay({ bottomInset = 0 }: ToastOverlayProps): ReactElement | null {
  const styles = useStyles();
  const toast = useStoreState((state) => state.toast);
  const isFocused = useIsFocused();
  if (toast === null || !isFocused) return null;

  return (
    <View style={[layout.column, styles.overlay, { bottom: bottomInset + SPACE.md }]}>
      <View style={styles.toast}>
        <View style={styles.message}>
          <Icon
            glyph={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
            color="inverse"
          />
          <AppText role="status" color="inverse" style={layout.fill}>
            {toast.message}
          </AppText>
        </View>
        {toast.action && (
          <Touchable
            label={toast.action.label}
            onPress={toast.action.onPress}
            style={styles.action}
          >
            <AppText preset="bodyStrong" color="inverse">
              {toast.action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.button,
    backgroundColor: palette.foreground,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 180,
    gap: SPACE.sm,
    minHeight: 52,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  action: { paddingHorizontal: SPACE.lg },
}));
