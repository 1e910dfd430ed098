export { CaregiverNameScreen as default } from '@/features/settings/screens/CaregiverNameScreen';
