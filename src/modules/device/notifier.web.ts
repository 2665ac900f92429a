export { silentNotifier as notifier } from '@/models/absent-devices';
