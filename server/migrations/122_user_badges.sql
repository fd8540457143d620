CREATE FUNCTION user_badges(account users) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'contactConfirmed', account.email IS NOT NULL OR account.phone IS NOT NULL,
    'confirmedSchool', account.confirmed_school,
    'idVerified', account.id_status = 'verified'
  )
$$;

CREATE OR REPLACE FUNCTION user_summary(account users) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'id', account.id, 'name', account.name, 'photoId', account.photo_id, 'badges', user_badges(account)
  )
$$;
