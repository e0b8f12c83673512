call app.track_changes('events', 'events', 'app.everyone()');
call app.track_changes('contacts', 'contacts', 'app.everyone()');
call app.track_changes('documents', 'documents', 'app.everyone()');

call app.track_changes('profile', 'profiles', 'id');
call app.track_changes('notifications', 'notifications',
  $$case audience when 'members' then app.members() when 'staff' then app.staff() else profile_id end$$,
  shown_from => 'created_at', shown_until => $$created_at + interval '720 hours 1 microsecond'$$,
  topic => 'topic');
-- No list: it tells app.feed_head to read the caller's topics again.
call app.track_changes('topic_resumptions', 'topic_resumptions', 'profile_id',
  id => 'app.group_of(topic, profile_id)');

call app.track_changes('grounds', 'grounds',
  'case when archived_at is null then coalesce(owner_profile_id, app.members()) end');
call app.track_changes('markers', 'markers', 'profile_id');
call app.track_changes('incidents', 'incidents', 'profile_id');

call app.track_changes('offers', 'offers', 'case when withdrawn_at is null then app.members() end',
  shown_from => 'app.start_of(valid_from)', shown_until => 'app.start_of(valid_to + 1)');
call app.track_changes('offer_uses', 'offer_uses', 'profile_id');

call app.track_changes('competitions', 'competitions', $$case when status <> 'draft' then app.members() end$$);
call app.track_changes('registrations', 'registrations', $$case when status <> 'cancelled' then profile_id end$$);

call app.track_changes('news', 'news', 'app.members()', shown_from => 'published_at');
call app.track_changes('news_reads', 'news_reads', 'profile_id', id => 'news_id');

call app.track_mentions('sponsors', 'sponsors', 'app.members()');
call app.track_mentions('draft_competitions', 'competitions', $$case when status = 'draft' then app.everyone() end$$);
call app.track_mentions('replaced_documents', 'documents', 'app.everyone()', id => 'replaces_id');
call app.track_mentions('archived_grounds', 'grounds', 'case when archived_at is not null then app.members() end');
