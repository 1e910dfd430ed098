import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { startReminderSync } from '@/features/reminders/services/reminderSync';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { usePalette } from '@/shared/theme/usePalette';

import { startClock } from '../services/clock';
import { startNotificationRouting } from '../services/notificationRouting';
import { startTimeZoneWatcher } from '../services/timeZoneWatcher';
import { startToastTimer } from '../services/toastTimer';

// A sheet animates itself, so the navigator must not.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** The navigator, and the background work that runs as long as it is mounted. */
export function RootStack(): ReactElement {
  const runtime = useRuntime();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();

  useEffect(() => startClock(runtime), [runtime]);
  useEffect(() => startTimeZoneWatcher(runtime), [runtime]);
  useEffect(() => startToastTimer(runtime), [runtime]);
  useEffect(() => startReminderSync(runtime), [runtime]);
  useEffect(() => startNotificationRouting(runtime), [runtime]);

  const stackOptions: NativeStackNavigationOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: palette.screenBackground },
  };
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('sheets/') ? SHEET_OPTIONS : stackOptions
      }
    />
  );
}
