export { HandoverScreen as default } from '@/features/handover/screens/HandoverScreen';
