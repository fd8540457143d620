-- What became of the message that the challenge queued. 'refused' means that no retry can succeed.
ALTER TABLE challenges ADD COLUMN delivery_status text NOT NULL DEFAULT 'pending'
  CHECK (delivery_status IN ('pending', 'sent', 'refused'));
