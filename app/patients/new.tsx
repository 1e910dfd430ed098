export { NewPatientScreen as default } from '@/features/patients/screens/NewPatientScreen';
