export { LocalPushService, notificationList } from './LocalPushService';
export type { PushService } from './PushService';
