import { defineEndpoint } from '../core';
import { contactSchema } from './contact';
import { existingPasswordSchema, newPasswordSchema } from './credentials';
import {
  challengeSchema,
  codeAnswerSchema,
  codeDeliverySchema,
  deviceDetailsSchema,
  knownDeviceSchema,
  signInResultSchema,
} from './sessions';

export const authEndpoints = {
  signUp: defineEndpoint({
    method: 'post',
    path: '/auth/signup',
    summary: 'Starts a sign-up and sends its code',
    access: 'public',
    body: contactSchema.safeExtend({ password: newPasswordSchema }),
    response: challengeSchema,
  }),
  confirmSignUp: defineEndpoint({
    method: 'post',
    path: '/auth/verify',
    summary: 'Confirms a sign-up code, creates the account and signs in',
    access: 'public',
    body: codeAnswerSchema.extend(deviceDetailsSchema.shape),
    response: signInResultSchema,
  }),
  resendCode: defineEndpoint({
    method: 'post',
    path: '/auth/resend',
    summary: 'Replaces a challenge with a new one and sends its code',
    access: 'public',
    body: challengeSchema.extend(knownDeviceSchema.shape),
    response: challengeSchema,
  }),
  getCodeDelivery: defineEndpoint({
    method: 'get',
    path: '/auth/delivery',
    summary: 'Whether the code of a challenge could be sent. Not for a password reset',
    access: 'public',
    query: challengeSchema,
    response: codeDeliverySchema,
  }),
  signIn: defineEndpoint({
    method: 'post',
    path: '/auth/login',
    summary: 'Signs in with a contact and a password',
    access: 'public',
    body: contactSchema.safeExtend({
      password: existingPasswordSchema,
      ...deviceDetailsSchema.shape,
    }),
    response: signInResultSchema,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'post',
    path: '/auth/reset/request',
    summary: 'Sends a password reset code, if the contact has an account',
    access: 'public',
    body: contactSchema.safeExtend(knownDeviceSchema.shape),
    response: challengeSchema,
  }),
  confirmPasswordReset: defineEndpoint({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Sets a new password, ends every session and signs in',
    access: 'public',
    body: codeAnswerSchema.extend({ password: newPasswordSchema, ...deviceDetailsSchema.shape }),
    response: signInResultSchema,
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/auth/logout',
    summary: 'Ends the calling session',
    access: 'user',
  }),
};
