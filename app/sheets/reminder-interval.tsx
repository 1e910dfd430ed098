export { ReminderIntervalScreen as default } from '@/features/settings/screens/ReminderIntervalScreen';
