import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/tokens';
import { useFormSession, type FormSession } from './useFormSession';

const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export interface SheetSession extends FormSession {
  /** From 0, off screen, to 1, fully open. */
  openFraction: SharedValue<number>;
}

/** A form session whose route slides in when it mounts, and slides out before it closes. */
export function useSheetSession(hasUnsavedChanges = false): SheetSession {
  const openFraction = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    openFraction.set(withTiming(1, SLIDE_TIMING));
  }, [openFraction]);

  function runExitAnimation(): Promise<void> {
    Keyboard.dismiss();
    openFraction.set(withTiming(0, SLIDE_TIMING));
    return new Promise((resolve) => setTimeout(resolve, isMotionReduced ? 0 : MOTION_DURATION_MS));
  }

  return {
    ...useFormSession({ hasUnsavedChanges, onBeforeClose: runExitAnimation }),
    openFraction,
  };
}
