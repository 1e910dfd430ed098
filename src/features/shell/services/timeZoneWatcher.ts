import type { Runtime } from '@/shared/store/runtime';

/**
 * Hermes can keep the launch time zone in Date after the device changes zone. This reloads the
 * app in that case, once no form is open. Returns a function that stops it.
 */
export function startTimeZoneWatcher({ platform, store, storageQueue }: Runtime): () => void {
  const launchTimeZone = store.getState().deviceLocale.timeZone;
  const unsubscribe = store.subscribe(({ deviceLocale, openFormCount }) => {
    if (deviceLocale.timeZone === launchTimeZone || openFormCount > 0) return;
    unsubscribe();
    // Queued, so that pending writes finish first.
    storageQueue.enqueue(() => platform.reloadApp()).catch(platform.logError);
  });
  return unsubscribe;
}
