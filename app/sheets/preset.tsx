export { PresetScreen as default } from '@/features/settings/screens/PresetScreen';
