-- A user and their listings as a block freezes them for viewer_id. A listing is kept whole only
-- where the viewer has a live booking. The profile photo is left out: it stops being served once
-- its owner replaces it.
CREATE FUNCTION snapshot_user(account_id uuid, viewer_id uuid) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'user', user_summary(users)::jsonb || '{"photoId": null}',
    'listings', (
      SELECT jsonb_object_agg(id, CASE
        WHEN EXISTS (SELECT FROM bookings WHERE listing_id = listings.id AND tenant_id = viewer_id AND is_live)
          THEN to_jsonb(listings) - 'status' - 'taken_down_at'
        ELSE jsonb_build_object('title', title, 'city_id', city_id)
      END)
      FROM listings WHERE provider_id = account_id AND published_at IS NOT NULL
    )
  )
  FROM users WHERE id = account_id
$$;

ALTER TABLE blocks ADD COLUMN blocker_snapshot jsonb;
UPDATE blocks SET blocker_snapshot = snapshot_user(blocker_id, blocked_id);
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

-- The same for a listing's row. Photos that the provider has since removed are left out.
CREATE FUNCTION get_visible_listing(listing listings, viewer_id uuid) RETURNS listings
LANGUAGE plpgsql STABLE AS $$
DECLARE
  snapshot jsonb := find_blocker_snapshot(listing.provider_id, viewer_id);
  frozen listings;
BEGIN
  IF snapshot IS NULL THEN RETURN listing; END IF;
  frozen := jsonb_populate_record(listing, '{"title": "Unavailable listing", "photo_ids": []}'
    || coalesce(snapshot -> 'listings' -> listing.id::text, '{}'));
  frozen.photo_ids := ARRAY(SELECT id FROM unnest(frozen.photo_ids) id WHERE id = ANY (listing.photo_ids));
  RETURN frozen;
END $$;

CREATE FUNCTION listing_summary(listing listings, viewer_id uuid) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  listing := get_visible_listing(listing, viewer_id);
  RETURN json_build_object(
    'title', listing.title, 'coverId', listing.photo_ids[1], 'status', listing.status,
    'city', (SELECT label FROM cities WHERE id = listing.city_id));
END $$;
