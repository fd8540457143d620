import { secondsInHour, secondsInMinute } from 'date-fns/constants';

export interface AttemptLimit {
  key: string;
  maxAttempts: number;
  windowSeconds: number;
}

interface AttemptSource {
  ipAddress: string;
  /** Set when the request holds a device token of the contact's account. */
  deviceId?: string;
}

const PASSWORD_WINDOW_SECONDS = 15 * secondsInMinute;

// A contact has two limits: a tight one for each IP address, and a wider one for all addresses
// together. One address therefore cannot exhaust the attempts that the contact's owner needs.
// Each known device has a limit of its own, which nobody else can exhaust.

/** The keys include the salted `passwordHash`, so a new password starts every count afresh. */
export function getSignInLimits(
  { contact, passwordHash }: { contact: string; passwordHash?: string | null },
  { ipAddress, deviceId }: AttemptSource,
): AttemptLimit[] {
  const windowSeconds = PASSWORD_WINDOW_SECONDS;
  if (deviceId) return [{ key: `sign_in ${deviceId}`, maxAttempts: 10, windowSeconds }];
  return [
    { key: `sign_in ${contact} ${passwordHash} ${ipAddress}`, maxAttempts: 10, windowSeconds },
    { key: `sign_in ${contact} ${passwordHash}`, maxAttempts: 25, windowSeconds },
    // Generous, because a whole campus can share one address.
    { key: `sign_in_from ${ipAddress}`, maxAttempts: 1000, windowSeconds },
  ];
}

/** For the password that a signed-in user gives before a sensitive change. */
export function getPasswordCheckLimit(userId: string): AttemptLimit {
  return {
    key: `password_check ${userId}`,
    maxAttempts: 10,
    windowSeconds: PASSWORD_WINDOW_SECONDS,
  };
}

export function getCodeRequestLimits(
  { purpose, contact }: { purpose: string; contact: string },
  { ipAddress, deviceId }: AttemptSource,
): AttemptLimit[] {
  const windowSeconds = secondsInHour;
  if (deviceId) {
    return [
      { key: `${purpose} ${deviceId}`, maxAttempts: 5, windowSeconds },
      // Each sign-in makes a token, so the owner's devices also share a cap.
      { key: `known_devices ${purpose} ${contact}`, maxAttempts: 12, windowSeconds },
    ];
  }
  return [
    { key: `${purpose} ${contact} ${ipAddress}`, maxAttempts: 5, windowSeconds },
    { key: `${purpose} ${contact}`, maxAttempts: 12, windowSeconds },
    { key: `code_from ${ipAddress}`, maxAttempts: 3000, windowSeconds },
  ];
}

/** For the codes that a signed-in user has sent to contacts of their choice. */
export function getAccountCodeLimit(userId: string): AttemptLimit {
  return { key: `code_by ${userId}`, maxAttempts: 20, windowSeconds: secondsInHour };
}
