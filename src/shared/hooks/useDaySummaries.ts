import { useEffect, useMemo } from 'react';

import { summarizeDays, type DaySummary } from '@/domain/daySummaries';
import type { Patient } from '@/domain/schemas';
import { getDayRange } from '@/domain/time';

import { useRuntime } from '../providers/RuntimeContext';
import { loadPatientRange } from '../store/loading';
import { usePatientLog } from './useStoreState';

/** Summarizes the dayCount days that end with lastDay, and loads their weeks on demand. */
export function useDaySummaries(patient: Patient, lastDay: Date, dayCount: number): DaySummary[] {
  const runtime = useRuntime();
  const log = usePatientLog(patient);
  const lastDayMs = getDayRange(lastDay).start.getTime();

  useEffect(() => {
    void loadPatientRange(runtime, patient.id, getDayRange(new Date(lastDayMs), dayCount));
  }, [runtime, patient.id, lastDayMs, dayCount]);

  return useMemo(
    () => summarizeDays(log, new Date(lastDayMs), dayCount),
    [log, lastDayMs, dayCount],
  );
}
