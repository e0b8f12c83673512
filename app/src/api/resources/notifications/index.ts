export { LocalPushService } from './LocalPushService';
export type { PushService } from './PushService';
