import type { RefusalDefinitions } from '../core';

export const accountRefusals = {
  wrongCredentials: {
    status: 400,
    reason: 'wrong_credentials',
    message: 'Those details don’t match. Check them, or reset your password.',
  },
  wrongPassword: { status: 400, reason: 'wrong_password', message: 'That is not your password.' },
  commonPassword: {
    status: 400,
    reason: 'common_password',
    message: 'That password is too common. A few unrelated words work well.',
  },
  wrongCode: {
    status: 400,
    reason: 'wrong_code',
    message: 'That code is not right. Check it and try again.',
  },
  codeExpired: {
    status: 400,
    reason: 'code_expired',
    message: 'That code has expired or was already used. Ask for a new one.',
  },
  codeAttemptsExhausted: {
    status: 400,
    reason: 'code_attempts_exhausted',
    message: 'Too many wrong tries for this code. Ask for a new one.',
  },
  challengeClosed: {
    status: 400,
    reason: 'challenge_closed',
    message: 'This request is no longer open. Go back and start again.',
  },
  contactUnchanged: {
    status: 400,
    reason: 'contact_unchanged',
    message: 'That is already on your account.',
  },
  unknownSchool: {
    status: 400,
    reason: 'unknown_school',
    message: 'We don’t recognize that as a student address. Use the one your school gave you.',
  },
  unusablePhone: {
    status: 400,
    reason: 'unusable_phone',
    message: 'We can’t text premium-rate or satellite numbers. Use a mobile number.',
  },
  accountDeleted: { status: 401, reason: 'account_deleted', message: 'This account was deleted.' },
  accountSuspended: {
    status: 403,
    reason: 'account_suspended',
    message: 'This account is suspended.',
  },
  contactInUse: {
    status: 409,
    reason: 'contact_in_use',
    message: 'That is already confirmed on another Semestay account.',
  },
  lastContact: {
    status: 409,
    reason: 'last_contact',
    message: 'This is your only way to sign in. Add another before you remove it.',
  },
  exportInProgress: {
    status: 429,
    reason: 'export_in_progress',
    message: 'Your data is already being downloaded. Try again when that has finished.',
  },
  activeBookings: {
    status: 409,
    reason: 'active_bookings',
    message: 'You can’t delete your account while a booking is active.',
  },
  quizChangeLimit: {
    status: 429,
    reason: 'quiz_change_limit',
    message: 'You can change a finished quiz three times in 30 days.',
  },
  resendTooSoon: {
    status: 429,
    reason: 'resend_too_soon',
    message: 'A code was requested a moment ago.',
  },
} as const satisfies RefusalDefinitions;
