-- The open cases that support has been told of. A sweep keeps it equal to the runbook's views.
CREATE TABLE support_cases (
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  opened_at timestamptz NOT NULL,
  PRIMARY KEY (kind, subject_id)
);

-- With these, the sweep reads only the open cases.
CREATE INDEX ON bookings (id) WHERE state = 'disputed';
CREATE INDEX ON deposit_returns (booking_id) WHERE status = 'contested' OR has_charge_failed;
CREATE INDEX ON payouts (booking_id) WHERE state = 'held' AND escalate_at IS NULL;
