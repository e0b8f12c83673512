import {
  notificationSchema,
  type NotificationTopic,
  type PushMessage,
} from '@hunting/core/notifications';
import { QueryObserver } from '@tanstack/react-query';
import { bestEffort } from '../../../helpers/bestEffort';
import { isInForeground } from '../../../helpers/foreground';
import { inTurn } from '../../../helpers/inTurn';
import {
  allowNotifications,
  mayNotify,
  raiseNotification,
} from '../../../helpers/notifications/deviceNotifications';
import { strings, translated } from '../../../i18n';
import { requestWholeList } from '../../transport/client';
import { serverNow } from '../../transport/serverClock';
import {
  readPreference,
  savePreference,
  type Preference,
} from '../../storage/preferences';
import { queryClient, serverKey } from '../../storage/queryClient';
import type { MessageHandler, PushService } from './PushService';

const PATH = '/notifications';
const POLL_MS = 30_000;
/** A phone that has just signed in is told of this much of the past. */
const CATCH_UP_MS = 24 * 60 * 60_000;

/** Null until the first poll on this phone. */
const handledIds: Preference<string[] | null> = {
  name: 'handled-notifications',
  initial: null,
  perAccount: true,
};

/** Polls the server, and raises each message once on the device. */
export class LocalPushService implements PushService {
  private topics: Record<NotificationTopic, boolean> = {
    news: true,
    competitions: true,
    incidents: true,
  };
  private readonly handlers = new Set<MessageHandler>();
  private readonly delivered = new Set<string>();
  private etag: string | null = null;
  private registered = false;
  private stopPolling?: () => void;

  constructor(private readonly accountId: string) {}

  async register(): Promise<void> {
    this.registered = true;
    await bestEffort(allowNotifications(strings.notifications.channels));
    if (!this.registered) return;
    // As a query, it is also asked again on foreground and reconnect.
    this.stopPolling ??= new QueryObserver(queryClient, {
      queryKey: serverKey(this.accountId, PATH),
      queryFn: () => this.poll(),
      refetchInterval: POLL_MS,
      refetchIntervalInBackground: true,
    }).subscribe(() => undefined);
  }

  /** For a background run, which can ask for no permission. */
  async pollOnce(): Promise<void> {
    this.registered = true;
    await this.poll();
  }

  unregister(): void {
    this.registered = false;
    this.stopPolling?.();
    this.stopPolling = undefined;
  }

  onMessage(handler: MessageHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  setTopics(news: boolean, competitions: boolean, incidents: boolean): void {
    this.topics = { news, competitions, incidents };
  }

  /** Every message comes through here, so a test can inject one. */
  async deliver(sent: PushMessage): Promise<void> {
    const message = inOurWords(sent);
    const { id, topic, title, body, opens, record_id } = message;
    if (!this.registered || !this.topics[topic] || this.delivered.has(id))
      return;
    this.delivered.add(id);
    const data = { opens, record_id };
    const shown = await raiseNotification({
      id,
      channel: topic,
      title,
      body,
      data,
    }).catch(() => false);
    this.handlers.forEach((handler) => handler(message, shown));
  }

  /** The open app and a background run take turns, so each finds what the other has handled. */
  private async poll(): Promise<null> {
    await inTurn(`${PATH}/${this.accountId}`, () => this.deliverNew());
    return null;
  }

  private async deliverNew(): Promise<void> {
    // What the system will not show is kept for the app to show.
    if (!isInForeground() && !(await mayNotify())) return;
    const { accountId } = this;
    const changed = await requestWholeList(
      { path: PATH, item: notificationSchema, accountId },
      this.etag,
    );
    if (!changed) return;

    const before = await readPreference(handledIds, accountId);
    const handled = new Set(before);
    const since = before ? 0 : serverNow() - CATCH_UP_MS;
    for (const message of [...changed.value].reverse()) {
      if (!handled.has(message.id) && Date.parse(message.created_at) >= since) {
        await this.deliver(message);
      }
    }
    if (!this.registered) return;
    const listed = changed.value.map(({ id }) => id);
    await bestEffort(savePreference(handledIds, listed, accountId));
    this.etag = changed.etag;
  }
}

/** News is in the words that staff wrote. */
function inOurWords(message: PushMessage): PushMessage {
  const { topic, title, body } = message;
  return topic === 'news'
    ? message
    : { ...message, title: translated(title), body: translated(body) };
}
