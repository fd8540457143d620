-- The most specific row for an email's domain decides. `suffix` is a registry that admits only
-- schools, such as ac.in; `stopped` is a domain that proves no enrolment, such as one for alumni.
CREATE TABLE school_domains (
  domain text PRIMARY KEY CHECK (domain = lower(domain) AND domain !~ '[@\s]'),
  kind text NOT NULL CHECK (kind IN ('school', 'suffix', 'stopped')),
  name text,
  -- The version of the package that the row came from. NULL when support added it.
  list_version text
);

-- NULL unless email is a school address. A school without a listed name is named by its domain.
CREATE FUNCTION find_school_name(email text) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN kind = 'school' THEN coalesce(name, domain)
    WHEN kind = 'suffix' AND first_label > 1 THEN labels[first_label - 1] || '.' || domain
  END
  FROM string_to_array(split_part(email, '@', 2), '.') labels, generate_subscripts(labels, 1) first_label,
    school_domains
  WHERE domain = array_to_string(labels[first_label:], '.')
  ORDER BY first_label LIMIT 1
$$;

CREATE FUNCTION support.add_school(email_domain text, school_name text, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF email_domain !~ '^[[:alnum:]-]+(\.[[:alnum:]-]+)+$' OR btrim(school_name) = '' THEN
    RAISE EXCEPTION 'Expected a domain such as example.edu and a name, got "%" and "%"', email_domain, school_name;
  END IF;
  INSERT INTO school_domains (domain, kind, name) VALUES (lower(email_domain), 'school', school_name)
  ON CONFLICT (domain) DO UPDATE SET kind = 'school', name = school_name, list_version = NULL;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('add_school ' || lower(email_domain), md5(lower(email_domain))::uuid, reason);
END $$;

REVOKE EXECUTE ON FUNCTION support.add_school FROM PUBLIC;
GRANT EXECUTE ON FUNCTION support.add_school TO semestay_support;
