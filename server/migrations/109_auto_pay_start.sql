-- The day on which the tenant last switched automatic charges on. They cover only rent due after it.
ALTER TABLE bookings ADD COLUMN auto_pay_enabled_on date;
