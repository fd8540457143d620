-- An email address in lower case, or a phone number without its punctuation and its "(0)".
CREATE FUNCTION normalize_contact(typed text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN CASE WHEN typed LIKE '%@%' THEN lower(regexp_replace(typed, '^\s+|\s+$', '', 'g'))
              ELSE regexp_replace(typed, '\(0\)|[\s().-]', '', 'g') END;

-- "José  O’Neil" and "jose o'neil" are both "joseoneil".
CREATE FUNCTION to_name_key(name text) RETURNS text LANGUAGE sql STABLE
  RETURN regexp_replace(lower(unaccent(name)), '[\s''-]', '', 'g');

CREATE FUNCTION support.find_user(search_text text)
RETURNS TABLE (
  user_id uuid, name text, email text, phone text, school_email text, id_status id_status,
  created_at timestamptz, last_seen_at timestamptz, suspended_at timestamptz
) LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  term text := to_name_key(coalesce(search_text, ''));
  contact text := normalize_contact(search_text);
BEGIN
  IF length(term) < 2 THEN RAISE 'search_text must have at least 2 characters, not %', length(term); END IF;
  RETURN QUERY
    SELECT users.id, users.name, users.email, users.phone, users.school_email, users.id_status,
           users.created_at,
           (SELECT max(last_used_at) FROM sessions WHERE sessions.user_id = users.id),
           users.suspended_at
    FROM users
    WHERE deleted_at IS NULL AND (
      replace(users.id::text, '-', '') = term OR strpos(to_name_key(users.name), term) > 0
      OR contact IN (users.email, users.school_email, users.phone)
      OR (contact ~ '^\d{7,}$' AND users.phone LIKE '%' || right(contact, 9))
    )
    ORDER BY users.created_at DESC LIMIT 50;
END $$;

CREATE FUNCTION support.change_contact(user_id uuid, contact text, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account users;
  new_contact text := normalize_contact(coalesce(contact, ''));
  new_email text := substring(new_contact FROM '^(?:[a-z0-9_''+-]+\.)*[a-z0-9_''+-]+@(?:[a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$');
  new_phone text := substring(new_contact FROM '^\+[1-9][0-9]{7,14}$');
BEGIN
  IF new_email IS NULL AND new_phone IS NULL THEN
    RAISE 'contact must be an email address, or a phone number with + and its country code, not %', quote_nullable(contact);
  END IF;
  SELECT * INTO account FROM users WHERE id = change_contact.user_id AND deleted_at IS NULL FOR UPDATE;
  IF NOT FOUND THEN RAISE 'No account has the id %', change_contact.user_id; END IF;
  IF EXISTS (SELECT FROM users WHERE email = new_email OR phone = new_phone) THEN
    RAISE 'An account already signs in with %', new_contact;
  END IF;

  UPDATE users SET email = coalesce(new_email, email), phone = coalesce(new_phone, phone) WHERE id = account.id;
  INSERT INTO ended_sessions (token_hash, cause, last_used_at)
  SELECT token_hash, 'contact_changed', last_used_at FROM sessions WHERE sessions.user_id = account.id;
  DELETE FROM sessions WHERE sessions.user_id = account.id;
  -- A code that went to the replaced contact must stop working.
  DELETE FROM challenges WHERE challenges.user_id = account.id;
  INSERT INTO support.audit_log (action, subject_id, reason) VALUES ('change_contact', account.id, reason);
  PERFORM enqueue_job('notify_contact_change', json_build_object(
    'formerContacts', json_build_object('email', account.email, 'phone', account.phone),
    'newContact', new_contact));
END $$;

REVOKE EXECUTE ON FUNCTION support.find_user, support.change_contact FROM PUBLIC;
GRANT EXECUTE ON FUNCTION support.find_user, support.change_contact TO semestay_support;
