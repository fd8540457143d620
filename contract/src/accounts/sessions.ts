import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../core';
import { codeSchema } from './credentials';
import { userSchema } from './user';

export const MAX_DEVICE_NAME_LENGTH = 80;

export const knownDeviceSchema = z.object({
  /**
   * From this device's last sign-in, and void once the password changes.
   * With it, other people's attempts cannot rate-limit the caller.
   */
  deviceToken: z.string().max(100).nullish(),
});
export type KnownDevice = z.infer<typeof knownDeviceSchema>;

/** What a device may say about itself when it signs in. */
export const deviceDetailsSchema = knownDeviceSchema.extend({
  deviceName: createTextSchema({ maxLength: MAX_DEVICE_NAME_LENGTH }).optional(),
  /** When onboarding was finished on the device. Copied to a profile that has no such time. */
  onboardedAt: instantSchema.regex(/^[12]/, 'Check the year of onboardedAt.').nullish(),
});
export type DeviceDetails = z.infer<typeof deviceDetailsSchema>;

export const signInResultSchema = z.object({
  token: z.string(),
  deviceToken: z.string(),
  user: userSchema,
});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const challengeSchema = z.object({ challengeId: idSchema });
export type Challenge = z.infer<typeof challengeSchema>;

export const codeDeliverySchema = z.object({
  /** `refused` is final: the mail server or the SMS vendor will not deliver to this contact. */
  status: z.enum(['pending', 'sent', 'refused']),
});
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const codeAnswerSchema = challengeSchema.extend({ code: codeSchema });
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const deviceSessionSchema = z.object({
  id: z.uuid(),
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
