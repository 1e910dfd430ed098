import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { Screen } from './Screen';
import { ToastOverlay } from './ToastOverlay';

interface TabScreenProps {
  /** One scrolling list, which includes the tab's title. */
  children: ReactNode;
}

export function TabScreen({ children }: TabScreenProps): ReactElement {
  return (
    <Screen>
      <View style={layout.fill}>
        {children}
        <ToastOverlay />
      </View>
    </Screen>
  );
}
