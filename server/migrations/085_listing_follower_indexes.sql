-- Who saved a listing, and who has a thread about it.
CREATE INDEX listing_savers ON swipes (target_id) INCLUDE (user_id)
  WHERE target_type = 'listing' AND direction = 'like';
CREATE INDEX threads_by_listing ON threads (listing_id) WHERE listing_id IS NOT NULL;
