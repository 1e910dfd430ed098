import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorText } from '../primitives/ErrorText';
import { defineStyles } from '../theme/defineStyles';
import { layout } from '../theme/layout';
import { SPACE } from '../theme/tokens';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface ActionFooterProps {
  errorMessage: string | null;
  children: ReactNode;
}

/** Pins the main action, and its failure, above the home indicator or the keyboard. */
export function ActionFooter({ errorMessage, children }: ActionFooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? SPACE.md : bottom + SPACE.md;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[layout.column, styles.content]}>
        <ErrorText message={errorMessage} />
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.cardBackground,
  },
  content: { gap: SPACE.sm },
}));
