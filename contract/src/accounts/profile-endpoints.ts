import { defineEndpoint } from '../core';
import { profilePatchSchema, userSchema } from './user';

export const profileEndpoints = {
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
};
