import {
  notificationSchema,
  type NotificationTopic,
  type PushMessage,
} from '@hunting/core/notifications';
import { bestEffort } from '../../../helpers/bestEffort';
import { isInForeground } from '../../../helpers/foreground';
import { byTime } from '../../../helpers/byTime';
import { inTurn } from '../../../helpers/inTurn';
import {
  allowNotifications,
  mayNotify,
  raiseNotification,
} from '../../../helpers/notifications/deviceNotifications';
import { strings, translated } from '../../../i18n';
import { defineList } from '../../storage/cache';
import { openTable } from '../../storage/cache/localCache';
import { pollChanges, refreshStatus } from '../../storage/changes';
import { serverNow } from '../../transport/serverClock';
import {
  readPreference,
  savePreference,
  type Preference,
} from '../../storage/preferences';
import type { MessageHandler, PushService } from './PushService';

export const notificationList = defineList({
  name: 'notifications',
  item: notificationSchema,
  access: 'signed_in',
  order: byTime('created_at'),
});

const POLL_MS = 30_000;
/** A phone that has just signed in is told of this much of the past. */
const CATCH_UP_MS = 24 * 60 * 60_000;

/** Null until the first poll on this phone. */
const handledIds: Preference<string[] | null> = {
  name: 'handled-notifications',
  initial: null,
  perAccount: true,
};

/** Polls for changes, and raises each message that any refresh brings once on the device. */
export class LocalPushService implements PushService {
  private topics: Record<NotificationTopic, boolean> = {
    news: true,
    competitions: true,
    incidents: true,
  };
  private readonly handlers = new Set<MessageHandler>();
  private readonly delivered = new Set<string>();
  private registered = false;
  private stopPolling?: () => void;

  constructor(private readonly accountId: string) {}

  async register(): Promise<void> {
    this.registered = true;
    await bestEffort(allowNotifications(strings.notifications.channels));
    if (!this.registered || this.stopPolling) return;
    const timer = setInterval(() => void bestEffort(pollChanges()), POLL_MS);
    const follow = (): void => {
      const { asking, failure } = refreshStatus.snapshot();
      if (!asking && failure === null) void bestEffort(this.deliverInTurn());
    };
    const stopFollowing = refreshStatus.subscribe(follow);
    this.stopPolling = () => {
      clearInterval(timer);
      stopFollowing();
    };
    follow();
  }

  /** For a background run, which can ask for no permission. */
  async pollOnce(): Promise<void> {
    this.registered = true;
    await pollChanges();
    await this.deliverInTurn();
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
  private deliverInTurn(): Promise<void> {
    return inTurn(`notifications/${this.accountId}`, () => this.deliverNew());
  }

  private async deliverNew(): Promise<void> {
    // What the system will not show is kept for the app to show.
    if (!isInForeground() && !(await mayNotify())) return;
    const { accountId } = this;
    const table = await openTable(notificationList, accountId);
    if (!table?.fetched_at) return;

    const before = await readPreference(handledIds, accountId);
    const handled = new Set(before);
    const since = before ? 0 : serverNow() - CATCH_UP_MS;
    for (const message of table.rows) {
      if (!handled.has(message.id) && Date.parse(message.created_at) >= since) {
        await this.deliver(message);
      }
    }
    if (!this.registered) return;
    const listed = table.rows.map(({ id }) => id);
    if (listed.join() !== before?.join())
      await bestEffort(savePreference(handledIds, listed, accountId));
  }
}

/** News is in the words that staff wrote. */
function inOurWords(message: PushMessage): PushMessage {
  const { topic, title, body } = message;
  return topic === 'news'
    ? message
    : { ...message, title: translated(title), body: translated(body) };
}
