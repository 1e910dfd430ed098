export { SaveBackupScreen as default } from '@/features/backup/screens/SaveBackupScreen';
