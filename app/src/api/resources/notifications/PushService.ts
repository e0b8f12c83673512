import type { PushMessage } from '@hunting/core/notifications';

/** `shown` is false when the system did not raise it, so that the app can. */
export type MessageHandler = (message: PushMessage, shown: boolean) => void;

/** How the app hears of news, competitions and incidents, whoever carries the messages. */
export interface PushService {
  /** Asks to show notifications, and starts receiving. */
  register(): Promise<void>;
  unregister(): void;
  /** Called once for each message. Returns the way to stop. */
  onMessage(handler: MessageHandler): () => void;
  setTopics(news: boolean, competitions: boolean, incidents: boolean): void;
}
