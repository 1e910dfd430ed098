import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../theme/defineStyles';

interface ScreenProps {
  /** 'transparent' shows the previous route behind this one. */
  background?: 'screen' | 'card' | 'transparent';
  children: ReactNode;
}

/** The root of every route. It clears the status bar, the side insets and the keyboard. */
export function Screen({ background = 'screen', children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize its window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles[background], { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.screenBackground },
  card: { flex: 1, backgroundColor: palette.cardBackground },
  transparent: { flex: 1 },
}));
