-- The default key mode of add_job runs an UPDATE whose plan, cached while the queue was empty,
-- scans the whole backlog. unsafe_dedupe only inserts, and a random key is never deduplicated.
CREATE FUNCTION enqueue_job(
  job_name text, payload json,
  max_attempts integer DEFAULT NULL, queue_name text DEFAULT NULL, priority integer DEFAULT NULL
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    job_name, payload, max_attempts => max_attempts, queue_name => queue_name, priority => priority,
    job_key => gen_random_uuid()::text, job_key_mode => 'unsafe_dedupe'
  );
END $$;
