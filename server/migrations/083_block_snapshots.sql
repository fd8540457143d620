-- A user and their listings as a block freezes them. It holds no photos: they stop being served
-- once their owner removes them.
CREATE FUNCTION snapshot_user(account_id uuid) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'user', user_summary(users)::jsonb || '{"photoId": null}',
    'listings', (
      SELECT jsonb_object_agg(listings.id, jsonb_build_object('title', title, 'city', cities.label))
      FROM listings JOIN cities ON cities.id = city_id
      WHERE provider_id = account_id AND published_at IS NOT NULL
    )
  )
  FROM users WHERE id = account_id
$$;

ALTER TABLE blocks ADD COLUMN blocker_snapshot jsonb;
UPDATE blocks SET blocker_snapshot = snapshot_user(blocker_id);
ALTER TABLE blocks ALTER COLUMN blocker_snapshot SET NOT NULL;

-- NULL unless account_id has blocked viewer_id.
CREATE FUNCTION find_blocker_snapshot(account_id uuid, viewer_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT blocker_snapshot FROM blocks WHERE blocker_id = account_id AND blocked_id = viewer_id);
END $$;

-- What viewer_id may know of account: a blocked viewer learns nothing newer than the block.
CREATE FUNCTION user_summary(account users, viewer_id uuid) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT coalesce((find_blocker_snapshot(account.id, viewer_id) -> 'user')::json, user_summary(account))
$$;

-- The same for a listing. A blocked tenant follows the listing while their booking is live.
CREATE FUNCTION listing_summary(listing listings, viewer_id uuid) RETURNS json
LANGUAGE plpgsql STABLE AS $$
DECLARE
  snapshot jsonb := find_blocker_snapshot(listing.provider_id, viewer_id);
BEGIN
  IF snapshot IS NULL
    OR EXISTS (SELECT FROM bookings WHERE listing_id = listing.id AND tenant_id = viewer_id AND is_live)
  THEN
    RETURN json_build_object(
      'title', listing.title, 'coverId', listing.photo_ids[1], 'status', listing.status,
      'city', (SELECT label FROM cities WHERE id = listing.city_id));
  END IF;
  RETURN '{"title": "Unavailable listing", "coverId": null, "status": "archived", "city": ""}'
    || coalesce(snapshot -> 'listings' -> listing.id::text, '{}');
END $$;
