import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { layout } from '../theme/layout';
import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

/** A StatusMessage that fills the window. It works outside the navigator too. */
export function MessageScreen(props: ComponentProps<typeof StatusMessage>): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={[layout.column, layout.listContent]}>
        <StatusMessage isAnnounced {...props} />
      </ScrollView>
    </Screen>
  );
}
