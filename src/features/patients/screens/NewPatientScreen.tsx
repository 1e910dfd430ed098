import type { ReactElement } from 'react';

import { PatientForm } from '../components/PatientForm';

export function NewPatientScreen(): ReactElement {
  return <PatientForm patient={null} />;
}
