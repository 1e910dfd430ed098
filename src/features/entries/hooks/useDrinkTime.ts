import { useState } from 'react';

import { getMinuteOfDay, isInSameMinute, resolvePastTime } from '@/domain/time';

interface DrinkTimeChoice {
  /** Null means the moment at which Log is pressed. */
  pickedTime: Date | null;
  isFuture: boolean;
}

const CURRENT_TIME: DrinkTimeChoice = { pickedTime: null, isFuture: false };

/** The state of Quick-add's time button. */
export function useDrinkTime(): DrinkTimeChoice & { pickTime(pickerValue: Date): void } {
  const [choice, setChoice] = useState(CURRENT_TIME);

  function pickTime(pickerValue: Date): void {
    const now = new Date();
    const pastTime = resolvePastTime(getMinuteOfDay(pickerValue), now);
    if (pastTime === null) setChoice({ pickedTime: pickerValue, isFuture: true });
    else if (isInSameMinute(pastTime, now)) setChoice(CURRENT_TIME);
    else setChoice({ pickedTime: pastTime, isFuture: false });
  }

  return { ...choice, pickTime };
}
