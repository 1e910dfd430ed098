export { QuickAddScreen as default } from '@/features/entries/screens/QuickAddScreen';
