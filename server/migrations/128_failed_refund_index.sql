-- The sweep reads support.failed_refunds every few seconds.
CREATE INDEX failed_refunds ON payments (booking_id) WHERE kind = 'refund' AND status = 'failed';
