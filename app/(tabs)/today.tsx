export { TodayScreen as default } from '@/features/entries/screens/TodayScreen';
