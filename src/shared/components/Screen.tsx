import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../theme/defineStyles';

interface ScreenProps {
  /** Shows the previous route behind this one. */
  isTransparent?: boolean;
  children: ReactNode;
}

/** The root of every route. It clears the status bar, the side insets and the keyboard. */
export function Screen({ isTransparent = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize its window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        isTransparent ? styles.transparent : styles.opaque,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  opaque: { flex: 1, backgroundColor: palette.screenBackground },
  transparent: { flex: 1 },
}));
