-- A marker may wait on a phone for days, and its upkeep counts from when it was made.
grant insert (created_at) on markers to hunting_caller;
