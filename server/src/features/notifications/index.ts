import { notificationSchema } from '@hunting/core/notifications';
import { sql } from '../../database';
import { listRoute } from '../../http';
import type { Feature } from '../Feature';

const oldestKept = sql`now() - interval '30 days'`;

// The policy decides who may see a row; naming the audiences here lets the indexes find them.
const wanted = sql`
  select n.id, n.topic, n.title, n.body, n.opens, n.record_id, n.created_at
  from (
    select * from notifications where profile_id = (select app.caller_id())
    union all
    select * from notifications where profile_id is null and audience = 'members' and app.is_member()
    union all
    select * from notifications where profile_id is null and audience = 'staff' and app.is_staff()
  ) n
  join profiles me on me.id = (select app.caller_id())
  left join topic_resumptions r on r.profile_id = me.id and r.topic = n.topic
  where n.created_at >= greatest(${oldestKept}, me.created_at, r.resumed_at)
    and case n.topic
      when 'news' then me.notify_news
      when 'competitions' then me.notify_competitions
      else me.notify_incidents end`;

export const notificationsFeature: Feature = {
  lists: [
    {
      name: 'notifications',
      access: 'signed_in',
      item: notificationSchema,
      select: wanted,
    },
  ],
  routes: [
    listRoute({
      url: '/notifications',
      access: 'signed_in',
      summary:
        'The last 30 days of notifications, newest first, on the topics that the profile has switched on',
      item: notificationSchema,
      list: () => ({
        select: wanted,
        orderBy: ['created_at', 'id'],
        descending: true,
        trackedAs: ['notifications', 'profile', 'topic_resumptions'],
      }),
    }),
  ],
  nightly: {
    'forget old notifications': ({ database }) =>
      database.system.rows(
        sql`delete from notifications where created_at < ${oldestKept}`,
      ),
  },
};
