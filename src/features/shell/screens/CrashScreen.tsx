import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/shared/components/MessageScreen';
import { Button } from '@/shared/primitives/Button';

/** Replaces the app after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  // The error can occur before RootLayout has hidden the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <MessageScreen
      glyph="alert-circle-outline"
      tone="red"
      title={t('recovery.crashTitle')}
      message={t('recovery.crashMessage')}
    >
      <Button label={t('common.tryAgain')} glyph="refresh" onPress={retry} />
    </MessageScreen>
  );
}
