import { secondsInHour, secondsInMinute } from 'date-fns/constants';

export interface AttemptLimit {
  key: string;
  maxAttempts: number;
  windowSeconds: number;
}

interface AttemptSource {
  ipAddress: string;
  /** The request holds a device token of the contact's account. */
  isKnownDevice: boolean;
}

const PASSWORD_WINDOW_SECONDS = 15 * secondsInMinute;

// A contact has two limits: a tight one for each IP address, and a wider one for all addresses
// together. One address therefore cannot exhaust the attempts that the contact's owner needs.
// The account's known devices have a limit of their own, which nobody else can exhaust.

export function getContactSignInLimits(contact: string, ipAddress: string): AttemptLimit[] {
  const windowSeconds = PASSWORD_WINDOW_SECONDS;
  return [
    { key: `sign_in ${contact} ${ipAddress}`, maxAttempts: 10, windowSeconds },
    { key: `sign_in ${contact}`, maxAttempts: 25, windowSeconds },
  ];
}

export function getSignInLimits(
  contact: string,
  { ipAddress, isKnownDevice }: AttemptSource,
): AttemptLimit[] {
  const windowSeconds = PASSWORD_WINDOW_SECONDS;
  if (isKnownDevice) {
    return [{ key: `known_device sign_in ${contact}`, maxAttempts: 10, windowSeconds }];
  }
  return [
    ...getContactSignInLimits(contact, ipAddress),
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
  { ipAddress, isKnownDevice }: AttemptSource,
): AttemptLimit[] {
  const windowSeconds = secondsInHour;
  if (isKnownDevice) {
    return [{ key: `known_device ${purpose} ${contact}`, maxAttempts: 5, windowSeconds }];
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
