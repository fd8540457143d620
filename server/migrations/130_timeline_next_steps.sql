-- A timeline entry says what happened. The next step and its deadline stay in its alert and chat card.
CREATE FUNCTION pg_temp.remove_next_step(wording text) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  wording := regexp_replace(wording,
    ' ?((Answer|Both signatures|Payment) due by|Agreement to be sent by|It lapses on'
    '|(Escrow is released|The whole deposit is returned) automatically on|Deductions can be contested until)'
    ' \w{3} \d+, [^.]+\.$', '');
  wording := regexp_replace(wording, ', (and (sends the agreement|the agreement comes) next|so you both sign the new text)\.', '.');
  RETURN regexp_replace(wording,
    '^\S+ (signs?|pays? \S+ into escrow) next\.$'
    '| (Send the|You both sign the new) agreement next\.$'
    '| ?(It|The agreement) is ready to read and sign\.$', '');
END $$;

-- The deadline is the last sentence, and every next step has one.
UPDATE booking_events
SET tenant_text = pg_temp.remove_next_step(tenant_text),
    provider_text = pg_temp.remove_next_step(provider_text)
WHERE tenant_text ~ '\d:\d\d.[AP]M [^.]+\.$';

DROP FUNCTION pg_temp.remove_next_step;
