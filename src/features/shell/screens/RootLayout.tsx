import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { use, useEffect, type ReactElement } from 'react';

import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { loadInitialData } from '@/shared/store/loading';
import { ColorSchemeContext, usePalette } from '@/shared/theme/usePalette';

import { RootStack } from '../components/RootStack';
import { LoadFailureScreen } from './LoadFailureScreen';

/** Loads the stored data behind the splash screen, then shows the app or the reason it failed. */
export function RootLayout(): ReactElement | null {
  const runtime = useRuntime();
  const load = useStoreState((state) => state.load);
  const appearance = useStoreState((state) => state.preferences.appearance);
  const colorScheme = use(ColorSchemeContext);
  const { screenBackground } = usePalette();

  useEffect(() => {
    if (load.status === 'loading') void loadInitialData(runtime);
    else hideSplashScreen();
  }, [runtime, load.status]);

  useEffect(() => {
    runtime.platform.setSystemAppearance(appearance);
    setBackgroundColorAsync(screenBackground).catch(runtime.platform.logError);
  }, [runtime, appearance, screenBackground]);

  if (load.status === 'loading') return null;
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {load.status === 'ready' ? <RootStack /> : <LoadFailureScreen failure={load} />}
    </>
  );
}
