import { useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { PlatformServices } from '@/services/platform/types';

import { createRuntime } from '../store/runtime';
import { ColorSchemeContext } from '../theme/usePalette';
import { RuntimeContext } from './RuntimeContext';

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const appearance = useStore(runtime.store, (state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
          {children}
        </ColorSchemeContext>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
