import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { PlatformServices } from '@/services/platform/types';
import { AppProviders } from '@/shared/providers/AppProviders';

const FONTS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  ...Ionicons.font,
  ...MaterialIcons.font,
};

const routeContext = require.context('../app');

// RootLayout hides the splash screen once the stored data has been read.
void preventAutoHideAsync();

interface AppRootProps {
  services: PlatformServices;
}

export function AppRoot({ services }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app remains usable in the system font.
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
