-- The other of two sublets that a tenant requested back to back.
ALTER TABLE bookings ADD COLUMN other_stay_id uuid REFERENCES bookings;
