import { isSameDay } from 'date-fns/isSameDay';

import type { Runtime } from '@/shared/store/runtime';
import type { StoreState } from '@/shared/store/state';

import { rebuildReminders } from './rebuildReminders';

function requiresRebuild(state: StoreState, previousState: StoreState): boolean {
  return (
    state.patients !== previousState.patients ||
    state.preferences !== previousState.preferences ||
    state.foregroundCount !== previousState.foregroundCount ||
    !isSameDay(state.now, previousState.now)
  );
}

/**
 * Rebuilds reminders now and after every change that affects them. Rebuilds run one at a time,
 * and the last request wins. Returns a function that stops it.
 */
export function startReminderSync(runtime: Runtime): () => void {
  const { platform, store } = runtime;
  let hasPendingRequest = false;

  async function requestRebuild(): Promise<void> {
    hasPendingRequest = true;
    if (store.getState().isSchedulingReminders) return;

    store.setState({ isSchedulingReminders: true });
    while (hasPendingRequest) {
      hasPendingRequest = false;
      await rebuildReminders(runtime, () => hasPendingRequest).catch(platform.logError);
    }
    store.setState({ isSchedulingReminders: false });
  }

  void requestRebuild();
  return store.subscribe((state, previousState) => {
    if (requiresRebuild(state, previousState)) void requestRebuild();
  });
}
