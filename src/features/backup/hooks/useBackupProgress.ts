import { useState } from 'react';
import { AppState } from 'react-native';

import type { BackupProgress, ProgressListener } from '../helpers/backupFormat';

interface ProgressState {
  progress: BackupProgress | null;
  /** Runs task with a listener that updates progress, and clears progress afterwards. */
  trackProgress<Result>(task: (onProgress: ProgressListener) => Promise<Result>): Promise<Result>;
}

export function useBackupProgress(): ProgressState {
  const [progress, setProgress] = useState<BackupProgress | null>(null);

  function handleProgress(nextProgress: BackupProgress): Promise<void> {
    setProgress(nextProgress);
    // Android suspends timers in the background, which would pause the work.
    if (AppState.currentState === 'background') return Promise.resolve();
    // Yields to the event loop, so that the bar renders before the next patient blocks the thread.
    return new Promise((resolve) => setTimeout(resolve));
  }

  return {
    progress,
    trackProgress: (task) => task(handleProgress).finally(() => setProgress(null)),
  };
}
