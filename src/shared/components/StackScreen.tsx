import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../primitives/IconButton';
import { RowText } from '../primitives/RowText';
import { layout } from '../theme/layout';
import { SPACE } from '../theme/tokens';
import { ActionFooter } from './ActionFooter';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';
import { ToastOverlay } from './ToastOverlay';

interface StackScreenProps {
  title: string;
  /** 'card' suits a body with tonal controls, which are faint on the screen background. */
  background?: 'screen' | 'card';
  /** Controls at the end of the app bar. */
  actions?: ReactNode;
  /** The main action, pinned below the scrolling body. */
  footer?: ReactNode;
  /** A failure of the main action, shown above it. */
  errorMessage?: string | null;
  children: ReactNode;
}

export function StackScreen({
  title,
  background,
  actions,
  footer,
  errorMessage = null,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen background={background}>
      <View style={[layout.column, styles.appBar]}>
        <IconButton
          label={t('common.back')}
          glyph="chevron-back"
          variant="plain"
          onPress={() => router.back()}
        />
        <View style={[layout.splitRow, layout.fill]}>
          <RowText role="heading" preset="heading">
            {title}
          </RowText>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </View>
      <View style={layout.fill}>
        <FormScrollView
          contentContainerStyle={[layout.column, styles.body, !footer && layout.listContent]}
        >
          {children}
        </FormScrollView>
        {!footer && <ToastOverlay bottomInset={bottom} />}
      </View>
      {footer && <ActionFooter errorMessage={errorMessage}>{footer}</ActionFooter>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  appBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  body: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
});
