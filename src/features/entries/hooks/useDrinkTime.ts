import { useState } from 'react';

import { getMinuteOfDay, isInSameMinute, resolvePastTime, setMinuteOfDay } from '@/domain/time';
import { useNow } from '@/shared/hooks/useStoreState';

interface DrinkTime {
  /** Null means the moment at which Log is pressed. */
  pickedTime: Date | null;
  isFuture: boolean;
  pickTime(pickerValue: Date): void;
}

/** The state of Quick-add's time button. */
export function useDrinkTime(): DrinkTime {
  const now = useNow();
  const [pickedTime, setPickedTime] = useState<Date | null>(null);

  function pickTime(pickerValue: Date): void {
    const minuteOfDay = getMinuteOfDay(pickerValue);
    const time = resolvePastTime(minuteOfDay, now) ?? setMinuteOfDay(now, minuteOfDay);
    setPickedTime(isInSameMinute(time, now) ? null : time);
  }

  return { pickedTime, isFuture: pickedTime !== null && pickedTime > now, pickTime };
}
