import { AccessibilityInfo } from 'react-native';

import type { Runtime } from '@/shared/store/runtime';
import type { Toast } from '@/shared/store/state';
import { hideToast } from '@/shared/store/toasts';

const TOAST_DURATION_MS = 5_000;
/** Reaching Undo takes several gestures with a screen reader. */
const SCREEN_READER_TOAST_DURATION_MS = 30_000;

/** Announces each toast and hides it after its duration. Returns a function that stops it. */
export function startToastTimer(runtime: Runtime): () => void {
  const { platform, store } = runtime;
  let timer: ReturnType<typeof setTimeout>;

  async function handleToast(toast: Toast): Promise<void> {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const hasScreenReader = await platform.isScreenReaderEnabled();
    clearTimeout(timer);
    timer = setTimeout(
      () => hideToast(runtime),
      hasScreenReader ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
  }

  const unsubscribe = store.subscribe(({ toast }, previousState) => {
    if (toast === previousState.toast) return;
    clearTimeout(timer);
    if (toast !== null) handleToast(toast).catch(platform.logError);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
