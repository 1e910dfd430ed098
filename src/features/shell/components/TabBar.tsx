import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/primitives/AppText';
import { Icon } from '@/shared/primitives/Icon';
import { Touchable } from '@/shared/primitives/Touchable';
import { defineStyles } from '@/shared/theme/defineStyles';
import { MAX_CONTENT_WIDTH, SPACE } from '@/shared/theme/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.patients', glyph: 'people' },
  { routeName: 'today', labelKey: 'tabs.today', glyph: 'time' },
  { routeName: 'settings', labelKey: 'tabs.settings', glyph: 'settings' },
] as const;

/** Replaces the navigator's bar, whose fixed height clips enlarged labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, glyph }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'default' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon glyph={isSelected ? glyph : `${glyph}-outline`} size={24} color={color} />
              <AppText preset="captionStrong" color={color} style={styles.label}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.cardBackground },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: 6 },
  label: { minWidth: 72, textAlign: 'center' },
}));
