import { z } from 'zod';
import { createPageSchema, defineEndpoint, pageQuerySchema } from '../core';
import { contactSchema } from './contact';
import { existingPasswordSchema, newPasswordSchema } from './credentials';
import { emailSchema } from './email';
import { dataExportSchema, deletionBlockerSchema } from './personal-data';
import { challengeSchema, codeAnswerSchema, deviceSessionSchema } from './sessions';
import { profilePatchSchema, userSchema } from './user';

export const meEndpoints = {
  getMe: defineEndpoint({
    method: 'get',
    path: '/me',
    summary: "The caller's account",
    access: 'user',
    response: userSchema,
  }),
  updateMe: defineEndpoint({
    method: 'patch',
    path: '/me',
    summary: 'Changes the given profile fields',
    access: 'user',
    body: profilePatchSchema,
    response: userSchema,
  }),
  deleteMe: defineEndpoint({
    method: 'delete',
    path: '/me',
    summary: 'Deletes the account. Answers 409 while a booking is active',
    access: 'user',
    body: z.object({ password: existingPasswordSchema }),
  }),
  listDeletionBlockers: defineEndpoint({
    method: 'get',
    path: '/me/deletion-blockers',
    summary: 'Every active booking that prevents deletion, in one page',
    access: 'user',
    response: createPageSchema(deletionBlockerSchema),
  }),
  exportMyData: defineEndpoint({
    method: 'get',
    path: '/me/export',
    summary: "A copy of the caller's data",
    access: 'user',
    response: dataExportSchema,
  }),
  changePassword: defineEndpoint({
    method: 'post',
    path: '/me/password',
    summary: 'Changes the password and ends every other session',
    access: 'user',
    body: z.object({ currentPassword: existingPasswordSchema, newPassword: newPasswordSchema }),
  }),
  requestContactChange: defineEndpoint({
    method: 'post',
    path: '/me/contact',
    summary: 'Sends a code to an email address or phone number that is to be added or changed',
    access: 'user',
    body: contactSchema.safeExtend({ password: existingPasswordSchema }),
    response: challengeSchema,
  }),
  confirmContactChange: defineEndpoint({
    method: 'post',
    path: '/me/contact/verify',
    summary: 'Confirms the code and stores the new contact',
    access: 'user',
    body: codeAnswerSchema,
    response: userSchema,
  }),
  removeContact: defineEndpoint({
    method: 'delete',
    path: '/me/contact',
    summary: 'Removes the email address or the phone number. Answers 409 for the only contact',
    access: 'user',
    body: z.object({
      kind: z.enum(['email', 'phone'], 'kind must be email or phone.'),
      password: existingPasswordSchema,
    }),
    response: userSchema,
  }),
  requestSchoolEmail: defineEndpoint({
    method: 'post',
    path: '/me/school-email',
    summary: 'Sends a code to a school email address',
    access: 'user',
    body: z.object({ email: emailSchema }),
    response: challengeSchema,
  }),
  confirmSchoolEmail: defineEndpoint({
    method: 'post',
    path: '/me/school-email/verify',
    summary: 'Confirms the code and grants the student badge',
    access: 'user',
    body: codeAnswerSchema,
    response: userSchema,
  }),
  removeSchoolEmail: defineEndpoint({
    method: 'delete',
    path: '/me/school-email',
    summary: 'Removes the school email address and the student badge',
    access: 'user',
    response: userSchema,
  }),
  listSessions: defineEndpoint({
    method: 'get',
    path: '/me/sessions',
    summary: 'The signed-in devices, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(deviceSessionSchema),
  }),
  endOtherSessions: defineEndpoint({
    method: 'delete',
    path: '/me/sessions',
    summary: 'Signs out every device but the calling one',
    access: 'user',
  }),
  endSession: defineEndpoint({
    method: 'delete',
    path: '/me/sessions/:id',
    summary: 'Signs out one device',
    access: 'user',
  }),
};
