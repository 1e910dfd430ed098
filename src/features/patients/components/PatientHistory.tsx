import { useState, type ReactElement } from 'react';

import type { Patient } from '@/domain/schemas';
import { shiftDay } from '@/domain/time';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';
import { useNow } from '@/shared/hooks/useStoreState';
import { Card } from '@/shared/primitives/Card';

import { DayEntries } from './DayEntries';
import { WeekChart } from './WeekChart';
import { WeekSummary } from './WeekSummary';

const CHART_DAY_COUNT = 7;

interface PatientHistoryProps {
  patient: Patient;
}

/** A 7-day chart that pages through earlier weeks, and the entries of its selected day. */
export function PatientHistory({ patient }: PatientHistoryProps): ReactElement {
  const now = useNow();
  // Both are relative to today, so that the view rolls over at midnight.
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedDayIndex, setSelectedDayIndex] = useState(CHART_DAY_COUNT - 1);
  const lastDay = shiftDay(now, -pageIndex * CHART_DAY_COUNT);
  const days = useDaySummaries(patient, lastDay, CHART_DAY_COUNT);
  const selectedDay = days[selectedDayIndex];

  return (
    <>
      <Card>
        <WeekSummary
          patient={patient}
          days={days}
          lastDay={lastDay}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
        />
        <WeekChart
          days={days}
          targetMl={patient.targetMl}
          selectedIndex={selectedDayIndex}
          onSelect={setSelectedDayIndex}
        />
      </Card>
      {selectedDay && <DayEntries summary={selectedDay} />}
    </>
  );
}
