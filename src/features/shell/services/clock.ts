import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import { advanceClock } from '@/shared/store/loading';
import type { Runtime } from '@/shared/store/runtime';

/**
 * Advances state.now at the start of every minute, which includes midnight, and on return to the
 * foreground. Returns a function that stops it.
 */
export function startClock(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  function handleTick(): void {
    scheduleTick();
    void advanceClock(runtime);
  }

  handleTick();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    handleTick();
    runtime.store.setState(({ foregroundCount }) => ({
      foregroundCount: foregroundCount + 1,
      deviceLocale: runtime.platform.getDeviceLocale(),
    }));
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
