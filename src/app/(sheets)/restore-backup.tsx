export { RestoreBackupSheet as default } from '@/components/backup/restore-backup-sheet';
