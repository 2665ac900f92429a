export { noLock as lock } from '@/models/absent-devices';
