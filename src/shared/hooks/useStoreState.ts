import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PatientLog } from '@/domain/daySummaries';
import { getPatientPartitions } from '@/domain/partitions';
import type { CareLog } from '@/domain/patientOrder';
import type { Patient, Preferences } from '@/domain/schemas';
import type { Formatter } from '@/i18n/formatter';

import { useRuntime } from '../providers/RuntimeContext';
import { selectFormatter, selectPatient } from '../store/selectors';
import type { StoreState } from '../store/state';

/** Subscribes to a part of the store. The selector must return a stable reference. */
export function useStoreState<Selected>(selector: (state: StoreState) => Selected): Selected {
  return useStore(useRuntime().store, selector);
}

export function useNow(): Date {
  return useStoreState((state) => state.now);
}

export function usePreferences(): Preferences {
  return useStoreState((state) => state.preferences);
}

export function useFormatter(): Formatter {
  return useStoreState(selectFormatter);
}

export function usePatients(): Patient[] {
  return useStoreState((state) => state.patients);
}

export function usePatient(patientId: string): Patient | undefined {
  return useStoreState((state) => selectPatient(state, patientId));
}

/** Subscribes to one patient's entries only. */
export function usePatientLog(patient: Patient): PatientLog {
  return useStoreState(
    useShallow(({ partitions, preferences }) => ({
      patient,
      partitions: getPatientPartitions(partitions, patient.id),
      unit: preferences.displayUnit,
    })),
  );
}

export function useCareLog(): CareLog {
  return useStoreState(
    useShallow(({ patients, partitions, preferences }) => ({
      patients,
      partitions,
      unit: preferences.displayUnit,
    })),
  );
}
