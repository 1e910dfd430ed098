import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_INTERVAL_HOURS } from '@/domain/limits';
import { Sheet } from '@/shared/components/Sheet';
import { Tile } from '@/shared/components/Tile';
import { useSheetSession } from '@/shared/hooks/useSheetSession';
import { usePreferences } from '@/shared/hooks/useStoreState';
import { AppText } from '@/shared/primitives/AppText';
import { Button } from '@/shared/primitives/Button';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { layout } from '@/shared/theme/layout';

import { savePreferences } from '../services/preferences';

const HOUR_COUNTS = Array.from({ length: MAX_INTERVAL_HOURS }, (_, index) => index + 1);

export function ReminderIntervalScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const session = useSheetSession();
  const [intervalHours, setIntervalHours] = useState(usePreferences().intervalHours);

  return (
    <Sheet
      session={session}
      glyph="notifications-outline"
      title={t('reminders.intervalTitle')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={session.isPending}
          onPress={() => session.submit(() => savePreferences(runtime, { intervalHours }))}
        />
      }
    >
      <View role="radiogroup" aria-label={t('reminders.intervalTitle')} style={layout.wrappingRow}>
        {HOUR_COUNTS.map((count) => (
          <Tile
            key={count}
            label={t('reminders.hourCount', { count })}
            isSelected={count === intervalHours}
            onPress={() => setIntervalHours(count)}
            style={styles.tile}
          >
            <AppText preset="heading" color={count === intervalHours ? 'inverse' : 'default'}>
              {count}
            </AppText>
          </Tile>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Four to a row, once the gaps are added.
  tile: { flexBasis: '21%' },
});
