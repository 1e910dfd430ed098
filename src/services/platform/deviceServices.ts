import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Appearance, Linking, PixelRatio, Platform } from 'react-native';

import { confirmWithAlert } from './confirmWithAlert';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFiles } from './deviceFiles';
import { getDeviceLocale } from './deviceLocale';
import { createDeviceNotifier } from './deviceNotifier';
import { printHtml } from './devicePrinter';
import type { PlatformServices } from './types';

const ANDROID_12_API_LEVEL = 31;

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export function createDeviceServices(): PlatformServices {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    storage: createAsyncStorage('carafe'),
    notifier: createDeviceNotifier(),
    files: deviceFiles,
    DateTimePicker: DeviceDateTimePicker,
    confirmAction: confirmWithAlert,
    printHtml,
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
    getDeviceLocale,
    getFontScale: () => PixelRatio.getFontScale(),
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    playHapticTap: () => impactAsync(ImpactFeedbackStyle.Medium),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    reloadApp: () => reloadAppAsync(),
    logError: (error) => console.warn(error),
  };
}
