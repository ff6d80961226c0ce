export { BackupCard } from './components/BackupCard';
